import {createSelector} from '@reduxjs/toolkit';
import {createPatch} from '../../domain/patch/Patch';
import {selectShowRecords, selectTable} from '../records/selectors';
import type {RootState} from '../rootReducer';

/** The result is stable until a patch entry or a fixture type changes. */
export const selectPatch = createSelector(
  [
    (state: RootState, showId: string | undefined) =>
      selectShowRecords(state, 'patchEntries', showId),
    (state: RootState) => selectTable(state, 'fixtureTypes'),
  ],
  createPatch,
);
