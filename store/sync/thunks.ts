import sortBy from 'lodash-es/sortBy';
import {
  clearDeletedAt,
  collectDeletedRecords,
} from '../../domain/files/recentlyDeleted';
import {createBatch} from '../../domain/records/tables';
import type {Conflict} from '../../domain/sync/RecordVersion';
import {createShortId} from '../../domain/sync/remoteNames';
import {SyncError} from '../../domain/sync/SyncError';
import {getErrorMessage} from '../../domain/text/getErrorMessage';
import {saveRecords, type Undo} from '../records/thunks';
import type {AppThunk} from '../rootReducer';
import {syncIndexChanged} from './indexSlice';
import {syncRequested, syncStateChanged, type SyncProblem} from './slice';

export function createSyncProblem(error: unknown): SyncProblem {
  return {
    kind:
      error instanceof SyncError && error.reason !== 'missingFile'
        ? error.reason
        : 'failed',
    detail: getErrorMessage(error),
  };
}

/** Signs in, then turns sync on. A failure leaves the switch as it was. */
export function enableSync(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {syncStore}) => {
    try {
      await syncStore.signIn();
      dispatch(syncStateChanged({isEnabled: true, problem: null}));
      dispatch(syncRequested());
    } catch (error) {
      dispatch(syncStateChanged({problem: createSyncProblem(error)}));
    }
  };
}

export function disableSync() {
  return syncStateChanged({isEnabled: false, problem: null});
}

/** Drops losing versions here and, after a sync, on the other devices. */
export function discardConflicts(
  discarded: readonly Conflict[],
): AppThunk<Undo> {
  return (dispatch, getState) => {
    const {conflicts, resolutions} = getState().syncIndex;
    const added = Object.fromEntries(discarded.map(({id}) => [id, '']));
    dispatch(
      syncIndexChanged({
        conflicts: conflicts.filter(({id}) => !(id in added)),
        resolutions: {...resolutions, ...added},
      }),
    );
    return () => {
      // The old ids can already be uploaded as resolved.
      const reopened = discarded.map(conflict => ({
        ...conflict,
        id: createShortId(),
      }));
      dispatch(
        syncIndexChanged({
          conflicts: [...getState().syncIndex.conflicts, ...reopened],
        }),
      );
    };
  };
}

/** Saves losing versions as new edits, and undeletes what is around them. Of several versions of one record, the latest stays. */
export function restoreConflicts(
  restored: readonly Conflict[],
): AppThunk<Undo> {
  return (dispatch, getState) => {
    const undeleted = collectDeletedRecords(
      getState().records.tables,
      restored.filter(({record}) => record.deletedAt === null),
    ).map(clearDeletedAt);
    const versions = sortBy(restored, ({record}) => record.updatedAt);
    const undoSave = dispatch(
      saveRecords(createBatch([...undeleted, ...versions])),
    );
    const undoDiscard = dispatch(discardConflicts(restored));
    return () => {
      undoSave();
      undoDiscard();
    };
  };
}
