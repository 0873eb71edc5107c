import DeleteOutlined from '@ant-design/icons-svg/es/asn/DeleteOutlined';
import {useIntl} from 'react-intl';
import type {RecordTypes} from '../../domain/records/tables';
import {commonMessages} from '../../helpers/messages';
import {useShowToast} from '../../helpers/toast';
import {useAppDispatch} from '../../store/hooks';
import {deleteRecords} from '../../store/records/thunks';
import type {Action} from './ActionSheet';

/** The returned function creates the action that deletes a record and offers to undo it. */
export function useDeleteAction<Name extends keyof RecordTypes>(
  tableName: Name,
) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  return (record: RecordTypes[Name] & {name: string}): Action => ({
    label: formatMessage(commonMessages.delete),
    icon: DeleteOutlined,
    isDestructive: true,
    onPress: () =>
      showToast({
        message: formatMessage(commonMessages.deleted, {name: record.name}),
        onUndo: dispatch(deleteRecords({[tableName]: [record]})),
      }),
  });
}
