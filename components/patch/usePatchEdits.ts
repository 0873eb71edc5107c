import {useIntl} from 'react-intl';
import type {PatchEntry} from '../../domain/patch/records';
import {useShowToast} from '../../helpers/toast';
import {useAppDispatch} from '../../store/hooks';
import {deleteRecords, saveRecords} from '../../store/records/thunks';
import {patchMessages} from './messages';

/** Each edit is one step, and raises a toast with Undo. */
export function usePatchEdits() {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  function createEdit(
    thunk: typeof saveRecords,
    messageKey: 'added' | 'changed' | 'deleted',
  ) {
    return (patchEntries: readonly PatchEntry[]) =>
      showToast({
        message: formatMessage(patchMessages[messageKey], {
          count: patchEntries.length,
        }),
        onUndo: dispatch(thunk({patchEntries})),
      });
  }

  return {
    addEntries: createEdit(saveRecords, 'added'),
    changeEntries: createEdit(saveRecords, 'changed'),
    deleteEntries: createEdit(deleteRecords, 'deleted'),
  };
}
