import {weakMapMemoize} from '@reduxjs/toolkit';
import sortBy from 'lodash-es/sortBy';
import {DEFAULT_OUTPUT_SETTINGS} from '../../domain/console/output/OutputSettings';
import type {ConsoleRecords} from '../../domain/console/records';
import type {RecordTypes} from '../../domain/records/tables';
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

export function selectOutputSettings(state: RootState) {
  return state.console.outputSettings ?? DEFAULT_OUTPUT_SETTINGS;
}

export function selectLevelUnit(state: RootState) {
  return state.console.levelUnit;
}
