import chunk from 'lodash-es/chunk';
import isEqual from 'lodash-es/isEqual';
import {listReferencedPaths} from '../files/referencedPaths';
import {getRecordKey} from '../records/tables';
import {SYNC_FORMAT_VERSION, type ChangeSet} from './ChangeSet';
import {
  createChangeSetName,
  getChangeSetDeviceId,
  getRemoteFileName,
} from './remoteNames';
import {
  addIndexEntries,
  getLocalVersion,
  listPendingReferences,
} from './Replica';
import {allowMissingFile} from './SyncError';
import {
  listLocalPaths,
  runTransfers,
  runWithTemporaryPath,
  type SyncSession,
} from './SyncSession';

const VERSIONS_PER_CHANGE_SET = 500;

async function uploadFiles(session: SyncSession, paths: Set<string>) {
  const localPaths = await listLocalPaths(session);
  const pendingPaths = [...paths].filter(
    path =>
      localPaths.has(path) && !session.remoteNames.has(getRemoteFileName(path)),
  );
  await runTransfers(session, pendingPaths, path =>
    session.syncStore.uploadFile(getRemoteFileName(path), path),
  );
}

async function uploadChangeSet(
  session: SyncSession,
  content: Pick<ChangeSet, 'versions' | 'resolvedConflictIds'>,
) {
  const {replica, syncStore, fileStore, task} = session;
  const changeSetName = createChangeSetName(replica.deviceId);
  const changeSet: ChangeSet = {
    formatVersion: SYNC_FORMAT_VERSION,
    deviceName: replica.deviceName,
    ...content,
  };
  await task.yieldIfDue();
  await runWithTemporaryPath(session, async path => {
    await fileStore.writeText(path, JSON.stringify(changeSet));
    await syncStore.uploadFile(changeSetName, path);
  });

  const {index} = replica.getSnapshot();
  replica.applyUpdate({
    entries: addIndexEntries(
      index.entries,
      content.versions.map(version => ({...version, changeSetName})),
    ),
    changeSets: {...index.changeSets, [changeSetName]: 'applied'},
    resolutions: {
      ...index.resolutions,
      ...Object.fromEntries(
        content.resolvedConflictIds.map(id => [id, changeSetName]),
      ),
    },
  });
}

/**
 * Deletes this device's superseded change sets, and the files that it has
 * stopped using. A device that still needs one of them uploads it again.
 */
async function deleteUnusedFiles(
  session: SyncSession,
  referencedPaths: Set<string>,
) {
  const {replica, syncStore, remoteNames} = session;
  const {index} = replica.getSnapshot();
  const usedNames = new Set([
    ...Object.values(index.entries).map(entry => entry.changeSetName),
    ...Object.values(index.resolutions),
  ]);
  const unusedNames = [
    ...Object.keys(index.changeSets).filter(
      name =>
        index.changeSets[name] === 'applied' &&
        getChangeSetDeviceId(name) === replica.deviceId &&
        !usedNames.has(name),
    ),
    ...index.filePaths
      .filter(path => !referencedPaths.has(path))
      .map(getRemoteFileName),
  ];
  await runTransfers(
    session,
    unusedNames.filter(name => remoteNames.has(name)),
    name => allowMissingFile(syncStore.deleteFile(name)),
  );
  const filePaths = [...referencedPaths];
  if (!isEqual(filePaths, index.filePaths)) {
    replica.applyUpdate({filePaths});
  }
}

/** Uploads every pending record but those in heldKeys, each after its files. */
export async function pushChanges(
  session: SyncSession,
  heldKeys: ReadonlySet<string>,
): Promise<void> {
  const {replica} = session;
  const snapshot = replica.getSnapshot();
  const {conflicts, resolutions, changeSets} = snapshot.index;
  // If a crash undid an uploaded edit, the next edit here would claim to build on it.
  await replica.flush();

  const referencedPaths = listReferencedPaths(snapshot.tables, conflicts);
  await uploadFiles(session, referencedPaths);

  const pendingReferences = listPendingReferences(snapshot).filter(
    reference => !heldKeys.has(getRecordKey(reference)),
  );
  for (const references of chunk(pendingReferences, VERSIONS_PER_CHANGE_SET)) {
    const versions = references.map(reference =>
      getLocalVersion(snapshot, reference, replica.deviceId)!,
    );
    await uploadChangeSet(session, {versions, resolvedConflictIds: []});
  }
  const resolvedConflictIds = Object.keys(resolutions).filter(
    id => !changeSets[resolutions[id]],
  );
  if (resolvedConflictIds.length > 0) {
    await uploadChangeSet(session, {versions: [], resolvedConflictIds});
  }

  await replica.flush();
  await deleteUnusedFiles(session, referencedPaths);
}
