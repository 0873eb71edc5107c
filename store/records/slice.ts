import {createAction, type UnknownAction} from '@reduxjs/toolkit';
import type {StoredRecord} from '../../domain/records/StoredRecord';
import {
  createEmptyTables,
  getRecordKey,
  listBatchRecords,
  type RecordBatch,
  type RecordTables,
  type TableName,
  type Tombstone,
} from '../../domain/records/tables';

export interface RecordsState {
  tables: RecordTables;
  /** By record key. A key has a record or a tombstone, never both. */
  tombstones: Record<string, Tombstone>;
}

export interface RecordWrite {
  batch?: RecordBatch;
  tombstones?: Tombstone[];
}

/** Stores records verbatim. Edits go through the thunks, which assign updatedAt. */
export const recordsWritten = createAction<RecordWrite>('records/written');

const initialState: RecordsState = {
  tables: createEmptyTables(),
  tombstones: {},
};

function applyWrite(state: RecordsState, write: RecordWrite): RecordsState {
  const tables: Record<TableName, Record<string, StoredRecord>> = {
    ...state.tables,
  };
  let tombstones = state.tombstones;

  function getTableCopy(tableName: TableName) {
    if (tables[tableName] === state.tables[tableName]) {
      tables[tableName] = {...tables[tableName]};
    }
    return tables[tableName];
  }

  function getTombstonesCopy() {
    if (tombstones === state.tombstones) {
      tombstones = {...tombstones};
    }
    return tombstones;
  }

  for (const {tableName, record} of listBatchRecords(write.batch ?? {})) {
    getTableCopy(tableName)[record.id] = record;
    const key = getRecordKey({tableName, id: record.id});
    if (key in tombstones) {
      delete getTombstonesCopy()[key];
    }
  }
  for (const tombstone of write.tombstones ?? []) {
    delete getTableCopy(tombstone.tableName)[tombstone.id];
    getTombstonesCopy()[getRecordKey(tombstone)] = tombstone;
  }
  return {tables: tables as RecordTables, tombstones};
}

// A plain reducer: Immer would walk and freeze every channel of every fixture.
export function recordsReducer(
  state = initialState,
  action: UnknownAction,
): RecordsState {
  return recordsWritten.match(action)
    ? applyWrite(state, action.payload)
    : state;
}
