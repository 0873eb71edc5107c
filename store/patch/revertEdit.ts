import type {PatchEntry} from '../../domain/patch/records';
import {revertFields} from '../../domain/records/revertFields';
import {selectTable} from '../records/selectors';
import {saveRecords} from '../records/thunks';
import type {AppThunk} from '../rootReducer';

export interface EntryChange {
  /** Undefined when the edit created the entry. */
  before: PatchEntry | undefined;
  after: PatchEntry;
}

/** Restores only the fields that the edit changed, so that a later fixture check survives. */
export function revertEdit(changes: readonly EntryChange[]): AppThunk {
  return (dispatch, getState, {clock}) => {
    const table = selectTable(getState(), 'patchEntries');
    const patchEntries = changes
      .filter(({after}) => after.id in table)
      .map(({before, after}) =>
        before
          ? revertFields(table[after.id], before, after)
          : {...table[after.id], deletedAt: clock.getTimeMs()},
      );
    dispatch(saveRecords({patchEntries}));
  };
}
