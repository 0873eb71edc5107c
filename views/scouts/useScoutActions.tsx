import DeleteOutlined from '@ant-design/icons-svg/es/asn/DeleteOutlined';
import EditOutlined from '@ant-design/icons-svg/es/asn/EditOutlined';
import ExportOutlined from '@ant-design/icons-svg/es/asn/ExportOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import type {Action} from '../../components/sheets/ActionSheet';
import type {Scout} from '../../domain/scout/records';
import {commonMessages} from '../../helpers/messages';
import {useShowToast} from '../../helpers/toast';
import {useAppDispatch} from '../../store/hooks';
import {deleteRecords, updateRecord} from '../../store/records/thunks';
import {messages} from './messages';
import {ScoutDetailsSheet} from './ScoutDetailsSheet';
import {ScoutExportSheet} from './ScoutExportSheet';

/** What the list and the editor both offer for a scout. Render sheets. */
export function useScoutActions(scout: Scout, onDeleted?: () => void) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [openSheet, setOpenSheet] = useState<'details' | 'export'>();
  const closeSheet = () => setOpenSheet(undefined);

  const detailsAction: Action = {
    label: formatMessage(messages.editDetails),
    icon: EditOutlined,
    onPress: () => setOpenSheet('details'),
  };
  const exportAction: Action = {
    label: formatMessage(messages.exportPdf),
    icon: ExportOutlined,
    onPress: () => setOpenSheet('export'),
  };
  const deleteAction: Action = {
    label: formatMessage(commonMessages.delete),
    icon: DeleteOutlined,
    isDestructive: true,
    onPress() {
      onDeleted?.();
      showToast({
        message: formatMessage(commonMessages.deleted, {name: scout.title}),
        onUndo: dispatch(deleteRecords({scouts: [scout]})),
      });
    },
  };

  const sheets = (
    <>
      {openSheet === 'details' && (
        <ScoutDetailsSheet
          scout={scout}
          onSubmit={details =>
            dispatch(updateRecord('scouts', scout.id, details))
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'export' && (
        <ScoutExportSheet scout={scout} onClose={closeSheet} />
      )}
    </>
  );
  return {detailsAction, exportAction, deleteAction, sheets};
}
