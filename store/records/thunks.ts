import {
  createBatch,
  getRecordKey,
  listBatchRecords,
  type RecordBatch,
  type RecordReference,
  type RecordTypes,
  type TableName,
  type TableRecord,
} from '../../domain/records/tables';
import type {AppThunk} from '../rootReducer';
import {recordsWritten, type RecordsState} from './slice';

/** Reverts one edit. */
export type Undo = () => void;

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

function writeRecords(
  saved: TableRecord[],
  purged: RecordReference[],
): AppThunk {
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
    const tombstones = purged.map(({tableName, id}) => ({
      tableName,
      id,
      updatedAt: getNextUpdatedAt(records, {tableName, id}, timeMs),
    }));
    dispatch(recordsWritten({batch: createBatch(stampedRecords), tombstones}));
  };
}

/** Creates or replaces records in one action. */
export function saveRecords(batch: RecordBatch): AppThunk<Undo> {
  return (dispatch, getState) => {
    const {tables} = getState().records;
    const saved = listBatchRecords(batch);
    const replaced: TableRecord[] = [];
    const created: RecordReference[] = [];
    for (const {tableName, record} of saved) {
      const previous = tables[tableName][record.id];
      if (previous) {
        replaced.push({tableName, record: previous});
      } else {
        created.push({tableName, id: record.id});
      }
    }
    dispatch(writeRecords(saved, []));
    return () => dispatch(writeRecords(replaced, created));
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

/** Marks records as deleted. The records inside a deleted show or scout stay unchanged. */
export function deleteRecords(batch: RecordBatch): AppThunk<Undo> {
  return (dispatch, _getState, {clock}) => {
    const deletedAt = clock.getTimeMs();
    const deleted = listBatchRecords(batch).map(({tableName, record}) => ({
      tableName,
      record: {...record, deletedAt},
    }));
    return dispatch(saveRecords(createBatch(deleted)));
  };
}

/** Replaces records with tombstones. This cannot be undone. */
export function purgeRecords(references: RecordReference[]): AppThunk {
  return writeRecords([], references);
}
