import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import sortBy from 'lodash-es/sortBy';
import {DEFAULT_OUTPUT_SETTINGS} from '../../domain/console/output/OutputSettings';
import type {ConsoleRecords} from '../../domain/console/records';
import {buildRig} from '../../domain/console/Rig';
import {sortFixtures} from '../../domain/patch/sortFixtures';
import type {RecordTypes} from '../../domain/records/tables';
import {selectPatch} from '../patch/selectors';
import {selectShowRecords} from '../records/selectors';
import type {RootState} from '../rootReducer';

export type ConsoleTableName = keyof ConsoleRecords;

// The id breaks a tie in the same way on every synced device.
const sortRecords = weakMapMemoize(
  <Item extends {id: string; sortIndex: number}>(records: Item[]) =>
    sortBy(records, ['sortIndex', 'id']),
);

/** Returns a show's palettes, presets, effects or cues in list order. */
export function selectConsoleRecords<Name extends ConsoleTableName>(
  state: RootState,
  tableName: Name,
  showId: string | undefined,
): RecordTypes[Name][] {
  return sortRecords(selectShowRecords(state, tableName, showId));
}

/** Returns the controllable fixtures of a show, ordered by fixture number. */
export const selectRig = createSelector([selectPatch], patch =>
  buildRig(sortFixtures(patch.fixtures, {key: 'number'})),
);

export function selectOutputSettings(state: RootState) {
  return state.console.outputSettings ?? DEFAULT_OUTPUT_SETTINGS;
}

export function selectLevelUnit(state: RootState) {
  return state.console.levelUnit;
}
