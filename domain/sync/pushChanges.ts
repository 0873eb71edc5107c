import chunk from 'lodash-es/chunk';
import isEqual from 'lodash-es/isEqual';
import {listReferencedPaths} from '../files/referencedPaths';
import {getRecordKey} from '../records/tables';
import {SYNC_FORMAT_VERSION, type ChangeSet} from './ChangeSet';
import type {RecordVersion} from './RecordVersion';
import {
  createChangeSetName,
  getChangeSetDeviceId,
  getRemoteFileName,
} from './remoteNames';
import {
  addIndexEntries,
  getLocalVersion,
  listPendingReferences,
  type Replica,
} from './Replica';
import {allowMissingFile} from './SyncError';
import {
  listLocalPaths,
  runTransfers,
  runWithTemporaryPath,
  type SyncSession,
} from './SyncSession';
import {partitionByFiles} from './versionFiles';

const VERSIONS_PER_CHANGE_SET = 500;

async function uploadFiles(session: SyncSession, paths: Set<string>) {
  const localPaths = await listLocalPaths(session);
  const pendingPaths = [...paths].filter(
    path =>
      localPaths.has(path) && !session.remoteNames.has(getRemoteFileName(path)),
  );
  await runTransfers(session, pendingPaths, path =>
    session.syncStore.uploadFile(getRemoteFileName(path), path, session.task),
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

/** Resolves to the current snapshot and its pending versions outside heldKeys, once they are durable. */
async function preparePush(replica: Replica, heldKeys: ReadonlySet<string>) {
  const snapshot = replica.getSnapshot();
  // If a crash undid an uploaded edit, the next edit here would claim to build on it.
  await replica.flush();
  const versions = listPendingReferences(snapshot)
    .filter(reference => !heldKeys.has(getRecordKey(reference)))
    .map(reference => getLocalVersion(snapshot, reference, replica.deviceId)!);
  return {snapshot, versions};
}

async function uploadVersions(session: SyncSession, pending: RecordVersion[]) {
  for (const versions of chunk(pending, VERSIONS_PER_CHANGE_SET)) {
    await uploadChangeSet(session, {versions, resolvedConflictIds: []});
  }
}

/** Uploads the pending records outside heldKeys that need no file transfer. */
export async function pushRecords(
  session: SyncSession,
  heldKeys: ReadonlySet<string>,
): Promise<void> {
  const {versions} = await preparePush(session.replica, heldKeys);
  const [readyVersions] = partitionByFiles(versions, path =>
    session.remoteNames.has(getRemoteFileName(path)),
  );
  await uploadVersions(session, readyVersions);
}

/** Uploads the files that the cloud lacks, then every pending record outside heldKeys. */
export async function pushChanges(
  session: SyncSession,
  heldKeys: ReadonlySet<string>,
): Promise<void> {
  const {replica} = session;
  const {snapshot, versions} = await preparePush(replica, heldKeys);
  const {conflicts, resolutions, changeSets} = snapshot.index;
  const referencedPaths = listReferencedPaths(snapshot.tables, conflicts);
  await uploadFiles(session, referencedPaths);
  await uploadVersions(session, versions);

  const resolvedConflictIds = Object.keys(resolutions).filter(
    id => !changeSets[resolutions[id]],
  );
  if (resolvedConflictIds.length > 0) {
    await uploadChangeSet(session, {versions: [], resolvedConflictIds});
  }

  await replica.flush();
  await deleteUnusedFiles(session, referencedPaths);
}
