import intersection from 'lodash-es/intersection';
import isEqual from 'lodash-es/isEqual';
import {STORED_DIRECTORY} from '../../domain/files/paths';
import {listReferencedPaths} from '../../domain/files/referencedPaths';
import {hasQuarantinedRows} from '../persistence/valueStore';
import {watchState, type StoreContext} from '../StoreContext';
import {purgeExpiredDeletions} from './recentlyDeleted';
import {filesStateChanged} from './slice';

function filterUnreferenced(
  {store}: StoreContext,
  paths: readonly string[],
): string[] {
  const {records, syncIndex} = store.getState();
  const referencedPaths = listReferencedPaths(
    records.tables,
    syncIndex.conflicts,
  );
  return paths.filter(path => !referencedPaths.has(path));
}

/** Deletes those of paths that neither the durable nor the current state refers to. */
async function deleteUnreferenced(
  context: StoreContext,
  paths: readonly string[],
) {
  const {fileStore, stateStorage} = context.services;
  // A quarantined row can refer to any file.
  if (paths.length === 0 || (await hasQuarantinedRows(stateStorage))) {
    return;
  }
  const candidates = filterUnreferenced(context, paths);
  if (await context.persistence.flush()) {
    await Promise.all(
      filterUnreferenced(context, candidates).map(path =>
        fileStore.deletePath(path),
      ),
    );
  }
}

/**
 * A file is written before its record, so an unreferenced one can belong to an
 * import in progress. It is deleted only when two launches in a row find it.
 */
async function sweepStoredFiles(context: StoreContext) {
  const {store, services} = context;
  const files = await services.fileStore.listFiles(STORED_DIRECTORY);
  const unreferencedPaths = filterUnreferenced(
    context,
    files.map(({path}) => path),
  );
  const previousPaths = store.getState().files.unreferencedPaths;
  if (!isEqual(unreferencedPaths, previousPaths)) {
    store.dispatch(filesStateChanged({unreferencedPaths}));
  }
  await deleteUnreferenced(
    context,
    intersection(unreferencedPaths, previousPaths),
  );
}

/** Resolves when the launch's sweep has ended. A file that cannot be deleted stays for the next sweep. */
export async function startFileCleanup(context: StoreContext): Promise<void> {
  const {store} = context;
  watchState(
    store,
    state => state.files.releasedPaths,
    paths => Promise.allSettled([deleteUnreferenced(context, paths)]),
  );

  // With sync on, the purge waits to learn whether another device has restored a record.
  watchState(
    store,
    state => state.sync.lastSyncedAt,
    () => {
      if (store.getState().sync.problem === null) {
        store.dispatch(purgeExpiredDeletions());
      }
    },
  );
  if (!store.getState().sync.isEnabled) {
    store.dispatch(purgeExpiredDeletions());
  }

  await Promise.allSettled([sweepStoredFiles(context)]);
}
