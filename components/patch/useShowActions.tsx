import CheckCircleOutlined from '@ant-design/icons-svg/es/asn/CheckCircleOutlined';
import CopyOutlined from '@ant-design/icons-svg/es/asn/CopyOutlined';
import DeleteOutlined from '@ant-design/icons-svg/es/asn/DeleteOutlined';
import EditOutlined from '@ant-design/icons-svg/es/asn/EditOutlined';
import InfoCircleOutlined from '@ant-design/icons-svg/es/asn/InfoCircleOutlined';
import compact from 'lodash-es/compact';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import type {Show} from '../../domain/patch/records';
import {commonMessages} from '../../helpers/messages';
import {useShowToast} from '../../helpers/toast';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {duplicateShow} from '../../store/imports/duplicateShow';
import {selectCurrentShow} from '../../store/records/selectors';
import {deleteRecords, updateRecord} from '../../store/records/thunks';
import {settingsChanged} from '../../store/settings';
import {NameSheet} from '../forms/NameSheet';
import type {Action} from '../sheets/ActionSheet';
import {ShowDetailsSheet} from './ShowDetailsSheet';
import {showMessages} from './showMessages';

/** The actions on a whole show. Render sheet. */
export function useShowActions(onDeleted?: () => void) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const guardAction = useEntitlementGuard();
  const currentShow = useAppSelector(selectCurrentShow);
  const [form, setForm] = useState<{
    kind: 'name' | 'details';
    show: Show;
  } | null>(null);
  const closeForm = () => setForm(null);

  function makeCurrent({id, name}: Show) {
    dispatch(settingsChanged({currentShowId: id}));
    showToast({message: formatMessage(showMessages.madeCurrent, {name})});
  }

  function copyShow(show: Show) {
    const name = formatMessage(showMessages.copyName, {name: show.name});
    dispatch(duplicateShow(show.id, name));
    showToast({message: formatMessage(showMessages.duplicated, {name})});
  }

  function deleteShow(show: Show) {
    const onUndo = dispatch(deleteRecords({shows: [show]}));
    showToast({
      message: formatMessage(commonMessages.deleted, {name: show.name}),
      onUndo,
    });
    onDeleted?.();
  }

  const listActions = (show: Show): Action[] =>
    compact([
      show.id !== currentShow?.id && {
        label: formatMessage(showMessages.makeCurrent),
        description: formatMessage(showMessages.makeCurrentHint),
        icon: CheckCircleOutlined,
        onPress: () => makeCurrent(show),
      },
      {
        label: formatMessage(commonMessages.rename),
        icon: EditOutlined,
        onPress: () => setForm({kind: 'name', show}),
      },
      {
        label: formatMessage(showMessages.details),
        description: formatMessage(showMessages.detailsHint),
        icon: InfoCircleOutlined,
        onPress: () => setForm({kind: 'details', show}),
      },
      {
        label: formatMessage(commonMessages.duplicate),
        icon: CopyOutlined,
        onPress: guardAction(() => copyShow(show)),
      },
      {
        label: formatMessage(commonMessages.delete),
        icon: DeleteOutlined,
        isDestructive: true,
        onPress: () => deleteShow(show),
      },
    ]);

  const sheet =
    form?.kind === 'name' ? (
      <NameSheet
        title={formatMessage(commonMessages.rename)}
        initialName={form.show.name}
        onSubmit={name => dispatch(updateRecord('shows', form.show.id, {name}))}
        onClose={closeForm}
      />
    ) : (
      form && <ShowDetailsSheet show={form.show} onClose={closeForm} />
    );
  return {listActions, sheet};
}
