import {weakMapMemoize} from '@reduxjs/toolkit';
import {useIntl} from 'react-intl';
import {useStore} from 'react-redux';
import {createObservable} from '../../domain/events/Observable';
import {useShowToast} from '../../helpers/toast';
import {useObservable} from '../../helpers/useObservable';
import {useAppDispatch} from '../../store/hooks';
import {revertEdit, type EntryChange} from '../../store/patch/revertEdit';
import {patchMessages} from './messages';

const MAX_EDIT_COUNT = 50;

interface PatchEdit {
  showId: string;
  description: string;
  changes: EntryChange[];
}

// Outside Redux, where it would be persisted.
const getHistory = weakMapMemoize((_store: object) =>
  createObservable<PatchEdit[]>([]),
);

/** The patch edits since launch that can still be undone. */
export function usePatchHistory() {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const history = getHistory(useStore());
  const edits = useObservable(history);
  return {
    findLastEdit: (showId: string) =>
      edits.filter(edit => edit.showId === showId).at(-1),
    recordEdit(edit: PatchEdit) {
      history.setValue([...history.getValue(), edit].slice(-MAX_EDIT_COUNT));
    },
    undoEdit(edit: PatchEdit) {
      history.setValue(history.getValue().filter(other => other !== edit));
      dispatch(revertEdit(edit.changes));
      showToast({
        message: formatMessage(patchMessages.undone, {
          description: edit.description,
        }),
      });
    },
  };
}
