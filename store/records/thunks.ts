import {findStoredVersions} from '../../domain/records/relations';
import {revertFields} from '../../domain/records/revertFields';
import type {StoredRecord} from '../../domain/records/StoredRecord';
import {
  createBatch,
  getRecordKey,
  listBatchRecords,
  type RecordBatch,
  type RecordReference,
  type RecordTypes,
  type TableName,
  type TableRecord,
  type Tombstone,
} from '../../domain/records/tables';
import type {AppThunk} from '../rootReducer';
import {recordsWritten, type RecordsState} from './slice';

/** Reverts the fields that one edit changed. */
export type Undo = () => void;

type Purge = Omit<Tombstone, 'updatedAt'>;

/** An edit is later than the version that it replaces, even on a slow clock. */
function getNextUpdatedAt(
  records: RecordsState,
  reference: RecordReference,
  timeMs: number,
): number {
  const previous =
    records.tables[reference.tableName][reference.id] ??
    records.tombstones[getRecordKey(reference)];
  return previous ? Math.max(timeMs, previous.updatedAt + 1) : timeMs;
}

function writeRecords(saved: TableRecord[], purged: Purge[]): AppThunk {
  return (dispatch, getState, {clock}) => {
    const {records} = getState();
    const timeMs = clock.getTimeMs();
    const stampedRecords = saved.map(({tableName, record}) => {
      const updatedAt = getNextUpdatedAt(
        records,
        {tableName, id: record.id},
        timeMs,
      );
      return {tableName, record: {...record, updatedAt}};
    });
    const tombstones = purged.map(purge => ({
      ...purge,
      updatedAt: getNextUpdatedAt(records, purge, timeMs),
    }));
    dispatch(recordsWritten({batch: createBatch(stampedRecords), tombstones}));
  };
}

interface Replacement {
  tableName: TableName;
  before: StoredRecord;
  after: StoredRecord;
}

function revertSave(replaced: Replacement[], created: Purge[]): AppThunk {
  return (dispatch, getState) => {
    const {tables} = getState().records;
    const reverted = replaced.map(({tableName, before, after}) => ({
      tableName,
      record: revertFields(tables[tableName][after.id] ?? after, before, after),
    }));
    dispatch(writeRecords(reverted, created));
  };
}

/** Creates or replaces records in one action. */
export function saveRecords(batch: RecordBatch): AppThunk<Undo> {
  return (dispatch, getState) => {
    const {tables} = getState().records;
    const saved = listBatchRecords(batch);
    const replaced: Replacement[] = [];
    const created: RecordReference[] = [];
    for (const {tableName, record} of saved) {
      const before = tables[tableName][record.id];
      if (before) {
        replaced.push({tableName, before, after: record});
      } else {
        created.push({tableName, id: record.id});
      }
    }
    dispatch(writeRecords(saved, []));
    return () => dispatch(revertSave(replaced, created));
  };
}

/** Applies changes to the stored version. A purged record stays purged. */
export function updateRecord<Name extends TableName>(
  tableName: Name,
  id: string,
  changes: Partial<RecordTypes[Name]>,
): AppThunk<Undo> {
  return (dispatch, getState) => {
    const record = getState().records.tables[tableName][id];
    return dispatch(
      saveRecords(record ? {[tableName]: [{...record, ...changes}]} : {}),
    );
  };
}

/** Marks the stored versions as deleted. The records inside a deleted show or scout stay unchanged. */
export function deleteRecords(batch: RecordBatch): AppThunk<Undo> {
  return (dispatch, getState, {clock}) => {
    const deletedAt = clock.getTimeMs();
    const stored = findStoredVersions(
      getState().records.tables,
      listBatchRecords(batch),
    );
    const deleted = stored.map(({tableName, record}) => ({
      tableName,
      record: {...record, deletedAt},
    }));
    return dispatch(saveRecords(createBatch(deleted)));
  };
}

/** Replaces records with tombstones. This cannot be undone. */
export function purgeRecords(purged: Purge[]): AppThunk {
  return writeRecords([], purged);
}
