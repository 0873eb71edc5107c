import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {createPatch} from '../../domain/patch/Patch';
import {hasSameItems} from '../records/hasSameItems';
import {selectRecords, selectTable} from '../records/selectors';
import type {RootState} from '../rootReducer';

// Each show has its own selector, so that an edit to one show rebuilds no other patch.
const getEntrySelector = weakMapMemoize((showId: string | undefined) =>
  createSelector(
    [(state: RootState) => selectRecords(state, 'patchEntries')],
    entries => entries.filter(entry => entry.showId === showId),
    {memoizeOptions: {resultEqualityCheck: hasSameItems}},
  ),
);

/** The result is stable until an entry of the show or a fixture type changes. */
export const selectPatch = createSelector(
  [
    (state: RootState, showId: string | undefined) =>
      getEntrySelector(showId)(state),
    (state: RootState) => selectTable(state, 'fixtureTypes'),
  ],
  createPatch,
);
