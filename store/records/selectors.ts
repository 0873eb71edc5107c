import {weakMapMemoize} from '@reduxjs/toolkit';
import type {StoredRecord} from '../../domain/records/StoredRecord';
import type {
  RecordTable,
  RecordTypes,
  TableName,
} from '../../domain/records/tables';
import type {RootState} from '../rootReducer';

type ShowTableName =
  'cues' | 'effects' | 'palettes' | 'patchEntries' | 'plots' | 'presets';

const listUndeleted = weakMapMemoize(
  <Item extends StoredRecord>(table: Record<string, Item>) =>
    Object.values(table).filter(record => record.deletedAt === null),
);

const filterByShow = weakMapMemoize(
  <Item extends {showId: string | null}>(
    records: Item[],
    showId: string | undefined,
  ) => records.filter(record => record.showId === showId),
);

/** Includes deleted records, so that a reference to one still resolves. */
export function selectTable<Name extends TableName>(
  state: RootState,
  tableName: Name,
): RecordTable<Name> {
  return state.records.tables[tableName];
}

/** Returns the undeleted records, in no defined order. The array is stable until the table changes. */
export function selectRecords<Name extends TableName>(
  state: RootState,
  tableName: Name,
): RecordTypes[Name][] {
  return listUndeleted(selectTable(state, tableName));
}

/** Returns undefined for a missing or deleted record. */
export function selectRecord<Name extends TableName>(
  state: RootState,
  tableName: Name,
  id: string | null | undefined,
): RecordTypes[Name] | undefined {
  const record = id ? selectTable(state, tableName)[id] : undefined;
  return record?.deletedAt === null ? record : undefined;
}

export function selectShowRecords<Name extends ShowTableName>(
  state: RootState,
  tableName: Name,
  showId: string | undefined,
): RecordTypes[Name][] {
  return filterByShow(selectRecords(state, tableName), showId);
}

export function selectCurrentShow(state: RootState) {
  return selectRecord(state, 'shows', state.settings.currentShowId);
}
