import {createSelector} from '@reduxjs/toolkit';
import {listPendingReferences, type Snapshot} from '../../domain/sync/Replica';
import type {RootState} from '../rootReducer';

export const selectSnapshot = createSelector(
  [(state: RootState) => state.records, (state: RootState) => state.syncIndex],
  (records, index): Snapshot => ({...records, index}),
);

export const selectPendingCount = createSelector(
  [selectSnapshot],
  snapshot => listPendingReferences(snapshot).length,
);

export const selectConflicts = (state: RootState) => state.syncIndex.conflicts;
