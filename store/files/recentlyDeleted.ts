import {createSelector} from '@reduxjs/toolkit';
import {
  clearDeletedAt,
  collectDeletedRecords,
  collectPurgedRecords,
  countDaysLeft,
  listDeletions,
  type Deletion,
} from '../../domain/files/recentlyDeleted';
import {getFilePaths} from '../../domain/records/filePaths';
import {getParentReference} from '../../domain/records/relations';
import {
  createBatch,
  getRecordKey,
  type TableRecord,
} from '../../domain/records/tables';
import {purgeRecords, saveRecords, type Undo} from '../records/thunks';
import type {AppThunk, RootState} from '../rootReducer';
import {filesStateChanged} from './slice';

export const selectDeletions = createSelector(
  [(state: RootState) => state.records.tables],
  listDeletions,
);

export function restoreDeletion({records}: Deletion): AppThunk<Undo> {
  return (dispatch, getState) => {
    const restored = collectDeletedRecords(
      getState().records.tables,
      records,
    ).map(clearDeletedAt);
    return dispatch(saveRecords(createBatch(restored)));
  };
}

function createPurge({tableName, record}: TableRecord) {
  const parent = record.deletedAt === null && getParentReference(record);
  return {
    tableName,
    id: record.id,
    ...(parent && {parentKey: getRecordKey(parent)}),
  };
}

/** Returns false when it kept a fixture type or symbol that is still in use. */
export function purgeDeletions(
  deletions: readonly Deletion[],
): AppThunk<boolean> {
  return (dispatch, getState) => {
    // A sync can restore a record while the confirmation is open.
    const keys = new Set(deletions.map(({key}) => key));
    const roots = selectDeletions(getState())
      .filter(({key}) => keys.has(key))
      .flatMap(({records}) => records);
    const purged = collectPurgedRecords(getState().records.tables, roots);
    if (purged.length > 0) {
      dispatch(purgeRecords(purged.map(createPurge)));
      dispatch(
        filesStateChanged({
          releasedPaths: purged.flatMap(({record}) => getFilePaths(record)),
        }),
      );
    }
    const purgedRecords = new Set(purged.map(({record}) => record));
    return roots.every(({record}) => purgedRecords.has(record));
  };
}

/** A deletion does not expire while it, or a record inside it, has an unresolved conflict. */
export function purgeExpiredDeletions(): AppThunk {
  return (dispatch, getState, {clock}) => {
    const {records, syncIndex} = getState();
    const retainedRecords = new Set(
      collectDeletedRecords(records.tables, syncIndex.conflicts).map(
        ({record}) => record,
      ),
    );
    const expired = selectDeletions(getState()).filter(
      deletion =>
        countDaysLeft(deletion, clock.getTimeMs()) === 0 &&
        !deletion.records.some(({record}) => retainedRecords.has(record)),
    );
    if (expired.length > 0) {
      dispatch(purgeDeletions(expired));
    }
  };
}
