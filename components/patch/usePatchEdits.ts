import {useIntl} from 'react-intl';
import type {PatchEntry} from '../../domain/patch/records';
import {useShowToast} from '../../helpers/toast';
import {useServices} from '../../services/useServices';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectTable} from '../../store/records/selectors';
import {saveRecords} from '../../store/records/thunks';
import {patchMessages} from './messages';
import {usePatchHistory} from './usePatchHistory';

/** Each function takes entries of one show. It makes one undo step, and raises a toast. */
export function usePatchEdits() {
  const {formatMessage} = useIntl();
  const {clock} = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {recordEdit, undoEdit} = usePatchHistory();
  const storedEntries = useAppSelector(state =>
    selectTable(state, 'patchEntries'),
  );

  function saveEdit(
    kind: 'added' | 'changed' | 'deleted',
    patchEntries: readonly PatchEntry[],
  ) {
    if (patchEntries.length === 0) {
      return;
    }
    const edit = {
      showId: patchEntries[0].showId,
      description: formatMessage(patchMessages[kind], {
        count: patchEntries.length,
      }),
      changes: patchEntries.map(after => ({
        before: storedEntries[after.id],
        after,
      })),
    };
    dispatch(saveRecords({patchEntries}));
    recordEdit(edit);
    showToast({message: edit.description, onUndo: () => undoEdit(edit)});
  }

  return {
    addEntries: (entries: readonly PatchEntry[]) => saveEdit('added', entries),
    changeEntries: (entries: readonly PatchEntry[]) =>
      saveEdit('changed', entries),
    deleteEntries(entries: readonly PatchEntry[]) {
      const deletedAt = clock.getTimeMs();
      saveEdit(
        'deleted',
        entries.map(entry => ({...entry, deletedAt})),
      );
    },
  };
}
