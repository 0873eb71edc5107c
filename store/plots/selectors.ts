import {createSelector} from '@reduxjs/toolkit';
import sortBy from 'lodash-es/sortBy';
import type {PlotContext} from '../../domain/plot/PlotContext';
import {selectRecords, selectTable} from '../records/selectors';
import type {RootState} from '../rootReducer';

/** The result is stable across edits to plots. */
export const selectPlotContext = createSelector(
  [
    (state: RootState) => selectTable(state, 'customSymbols'),
    (state: RootState) => selectTable(state, 'devices'),
    (state: RootState) => selectTable(state, 'fixtureTypes'),
    (state: RootState) => selectTable(state, 'patchEntries'),
    (state: RootState) => selectTable(state, 'shows'),
    (state: RootState) => state.settings.lengthUnit,
  ],
  (
    customSymbols,
    devices,
    fixtureTypes,
    patchEntries,
    shows,
    lengthUnit,
  ): PlotContext => ({
    customSymbols,
    devices,
    fixtureTypes,
    patchEntries,
    shows,
    lengthUnit,
  }),
);

/** Most recently changed first. The plots of a deleted show go and return with it. */
export const selectListedPlots = createSelector(
  [
    (state: RootState) => selectRecords(state, 'plots'),
    (state: RootState) => selectTable(state, 'shows'),
  ],
  (plots, shows) =>
    sortBy(
      plots.filter(({showId}) => showId === null || !shows[showId]?.deletedAt),
      plot => -plot.updatedAt,
    ),
);
