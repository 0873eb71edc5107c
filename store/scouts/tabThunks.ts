import type {ScoutTab} from '../../domain/scout/records';
import {selectRecord} from '../records/selectors';
import {deleteRecords, updateRecord, type Undo} from '../records/thunks';
import type {AppThunk} from '../rootReducer';
import {selectTabContents} from './selectors';

export function updateTabs(
  scoutId: string,
  getTabs: (tabs: ScoutTab[]) => ScoutTab[],
): AppThunk {
  return (dispatch, getState) => {
    const scout = selectRecord(getState(), 'scouts', scoutId);
    if (scout) {
      dispatch(updateRecord('scouts', scoutId, {tabs: getTabs(scout.tabs)}));
    }
  };
}

/** Deletes the tab at index with its blocks. A scout keeps at least one tab. */
export function deleteTab(scoutId: string, index: number): AppThunk<Undo> {
  return (dispatch, getState) => {
    const contents = selectTabContents(getState(), scoutId);
    if (contents.length < 2) {
      throw new RangeError(
        `scout ${scoutId} must have at least 2 tabs, got ${contents.length}`,
      );
    }
    const {tab, blocks} = contents[index];
    const restoreBlocks = dispatch(deleteRecords({scoutBlocks: blocks}));
    dispatch(updateTabs(scoutId, tabs => tabs.filter(({id}) => id !== tab.id)));
    return () => {
      dispatch(
        updateTabs(scoutId, tabs => [
          ...tabs.slice(0, index),
          tab,
          ...tabs.slice(index),
        ]),
      );
      restoreBlocks();
    };
  };
}
