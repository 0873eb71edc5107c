import compact from 'lodash-es/compact';
import type {
  OwnedRecords,
  ShowContents,
} from '../../domain/imports/ShowContents';
import {sortByInteger} from '../../domain/patch/sortByInteger';
import {listPlotDependencies} from '../../domain/plot/copyPlots';
import type {RecordTypes, TableName} from '../../domain/records/tables';
import {selectShowRecords, selectTable} from '../records/selectors';
import type {RootState} from '../rootReducer';

// These selectors build new objects on every call. Use them in thunks, not in components.

export function selectOwnedRecords(
  state: RootState,
  showId: string,
): OwnedRecords {
  const show = selectTable(state, 'shows')[showId];
  if (!show) {
    throw new RangeError(`showId must name a stored show, got ${showId}`);
  }
  return {
    show,
    patchEntries: sortByInteger(
      selectShowRecords(state, 'patchEntries', showId),
      entry => entry.sortIndex,
    ),
    palettes: selectShowRecords(state, 'palettes', showId),
    presets: selectShowRecords(state, 'presets', showId),
    effects: selectShowRecords(state, 'effects', showId),
    cues: selectShowRecords(state, 'cues', showId),
    plots: selectShowRecords(state, 'plots', showId),
  };
}

/** Includes a deleted record, since the show still uses it. */
function selectReferenced<Name extends TableName>(
  state: RootState,
  tableName: Name,
  ids: Iterable<string>,
): RecordTypes[Name][] {
  const table = selectTable(state, tableName);
  return [...new Set(ids)]
    .filter(id => table[id])
    .map(id => ({...table[id], deletedAt: null}));
}

export function selectShowContents(
  state: RootState,
  showId: string,
): ShowContents {
  const owned = selectOwnedRecords(state, showId);
  const {fixtureTypeIds, customSymbolIds, deviceIds} = listPlotDependencies(
    owned.plots,
  );
  return {
    ...owned,
    fixtureTypes: selectReferenced(state, 'fixtureTypes', [
      ...compact(owned.patchEntries.map(entry => entry.fixtureTypeId)),
      ...fixtureTypeIds,
    ]),
    customSymbols: selectReferenced(state, 'customSymbols', customSymbolIds),
    devices: selectReferenced(state, 'devices', deviceIds),
  };
}
