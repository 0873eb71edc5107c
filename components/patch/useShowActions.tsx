import CheckCircleOutlined from '@ant-design/icons-svg/es/asn/CheckCircleOutlined';
import CopyOutlined from '@ant-design/icons-svg/es/asn/CopyOutlined';
import EditOutlined from '@ant-design/icons-svg/es/asn/EditOutlined';
import InfoCircleOutlined from '@ant-design/icons-svg/es/asn/InfoCircleOutlined';
import compact from 'lodash-es/compact';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {createUniqueName} from '../../domain/files/uniqueNames';
import type {Show} from '../../domain/patch/records';
import {commonMessages} from '../../helpers/messages';
import {useShowToast} from '../../helpers/toast';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import {useTask} from '../../helpers/useTask';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {duplicateShow} from '../../store/imports/duplicateShow';
import {selectCurrentShow, selectRecords} from '../../store/records/selectors';
import {updateRecord} from '../../store/records/thunks';
import {settingsChanged} from '../../store/settings';
import {NameSheet} from '../forms/NameSheet';
import type {Action} from '../sheets/ActionSheet';
import {TaskSheet} from '../sheets/TaskSheet';
import {useDeleteAction} from '../sheets/useDeleteAction';
import {ShowDetailsSheet} from './ShowDetailsSheet';
import {showMessages} from './showMessages';

/** The actions on a whole show. Render sheet. */
export function useShowActions(onDeleted?: () => void) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const guardAction = useEntitlementGuard();
  const currentShow = useAppSelector(selectCurrentShow);
  const shows = useAppSelector(state => selectRecords(state, 'shows'));
  const createDeleteAction = useDeleteAction('shows');
  const runner = useTask();
  const [form, setForm] = useState<{
    kind: 'name' | 'details';
    show: Show;
  } | null>(null);
  const closeForm = () => setForm(null);

  function makeCurrent({id, name}: Show) {
    dispatch(settingsChanged({currentShowId: id}));
    showToast({message: formatMessage(showMessages.madeCurrent, {name})});
  }

  async function saveDuplicate(show: Show) {
    const name = createUniqueName(
      formatMessage(showMessages.copyName, {name: show.name}),
      shows,
    );
    if (
      await runner.run(task => dispatch(duplicateShow(show.id, name, task)))
    ) {
      showToast({message: formatMessage(showMessages.duplicated, {name})});
    }
  }

  function createClosingDeleteAction(show: Show): Action {
    const action = createDeleteAction(show);
    return {
      ...action,
      onPress() {
        action.onPress();
        onDeleted?.();
      },
    };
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
        onPress: guardAction(() => saveDuplicate(show)),
      },
      createClosingDeleteAction(show),
    ]);

  const sheet = (
    <>
      {form?.kind === 'name' && (
        <NameSheet
          title={formatMessage(commonMessages.rename)}
          initialName={form.show.name}
          onSubmit={name =>
            dispatch(updateRecord('shows', form.show.id, {name}))
          }
          onClose={closeForm}
        />
      )}
      {form?.kind === 'details' && (
        <ShowDetailsSheet show={form.show} onClose={closeForm} />
      )}
      <TaskSheet
        runner={runner}
        title={formatMessage(showMessages.duplicating)}
        failureTitle={formatMessage(showMessages.duplicateFailed)}
      />
    </>
  );

  return {listActions, sheet};
}
