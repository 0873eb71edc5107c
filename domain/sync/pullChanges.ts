import partition from 'lodash-es/partition';
import pickBy from 'lodash-es/pickBy';
import uniqBy from 'lodash-es/uniqBy';
import {listReferencedPaths} from '../files/referencedPaths';
import {getFilePaths} from '../records/filePaths';
import type {StoredRecord} from '../records/StoredRecord';
import {getRecordKey} from '../records/tables';
import {settlePromise} from '../tasks/settlePromise';
import {parseChangeSet, SYNC_FORMAT_VERSION, type ChangeSet} from './ChangeSet';
import {mergeVersions} from './mergeVersions';
import {compareVersions, type RemoteVersion} from './RecordVersion';
import {getChangeSetDeviceId, getRemoteFileName} from './remoteNames';
import {addIndexEntries, getLocalVersion} from './Replica';
import {allowMissingFile} from './SyncError';
import {
  listLocalPaths,
  runTransfers,
  runWithTemporaryPath,
  type SyncSession,
} from './SyncSession';

export interface PullResult {
  /** Keys of the records that a newer version of the app has changed. */
  newerFormatKeys: Set<string>;
  /** True when a change set is unreadable, or waits for a file. */
  isIncomplete: boolean;
}

function listVersionPaths({record}: {record: StoredRecord | null}): string[] {
  return record ? getFilePaths(record) : [];
}

/** The records of a vanished change set become pending again. Nothing is deleted. */
function forgetMissingChangeSets({replica, remoteNames}: SyncSession) {
  const {changeSets} = replica.getSnapshot().index;
  if (Object.keys(changeSets).some(name => !remoteNames.has(name))) {
    replica.applyUpdate({
      changeSets: pickBy(changeSets, (_state, name) => remoteNames.has(name)),
    });
  }
}

/** Resolves to undefined for a missing or damaged change set. The next session tries it again. */
function downloadChangeSet(
  session: SyncSession,
  name: string,
): Promise<ChangeSet | undefined> {
  return runWithTemporaryPath(session, async path => {
    if (!(await allowMissingFile(session.syncStore.downloadFile(name, path)))) {
      return undefined;
    }
    const result = await settlePromise(
      session.fileStore.readText(path).then(parseChangeSet),
    );
    return result.status === 'fulfilled' ? result.value : undefined;
  });
}

function registerChangeSets(
  {replica}: SyncSession,
  changeSets: Map<string, ChangeSet>,
) {
  const {index} = replica.getSnapshot();
  const states = {...index.changeSets};
  const deviceNames = {
    ...index.deviceNames,
    [replica.deviceId]: replica.deviceName,
  };
  const resolutions = {...index.resolutions};
  changeSets.forEach((changeSet, name) => {
    states[name] = 'partial';
    deviceNames[getChangeSetDeviceId(name)!] = changeSet.deviceName;
    for (const id of changeSet.resolvedConflictIds) {
      resolutions[id] ||= name;
    }
  });
  replica.applyUpdate({
    changeSets: states,
    deviceNames,
    resolutions,
    conflicts: index.conflicts.filter(({id}) => !(id in resolutions)),
  });
}

/** Downloads the files that the merge will need, and any that a local record has lost. */
async function downloadFiles(session: SyncSession, versions: RemoteVersion[]) {
  const {replica, syncStore, fileStore, remoteNames} = session;
  const snapshot = replica.getSnapshot();
  const {winners, conflicts} = mergeVersions(
    snapshot,
    versions,
    replica.deviceId,
  );
  const paths = listReferencedPaths(snapshot.tables, [
    ...snapshot.index.conflicts,
    ...conflicts,
  ]);
  winners.flatMap(listVersionPaths).forEach(path => paths.add(path));
  const localPaths = await listLocalPaths(session);
  const missingPaths = [...paths].filter(
    path => !localPaths.has(path) && remoteNames.has(getRemoteFileName(path)),
  );
  await runTransfers(session, missingPaths, path =>
    runWithTemporaryPath(session, async temporaryPath => {
      const download = syncStore.downloadFile(
        getRemoteFileName(path),
        temporaryPath,
      );
      if (await allowMissingFile(download)) {
        await fileStore.moveFile(temporaryPath, path);
      }
    }),
  );
}

/** Synchronous, so that no edit falls between the merge and its result. */
function applyVersions({replica}: SyncSession, versions: RemoteVersion[]) {
  const snapshot = replica.getSnapshot();
  const {index} = snapshot;
  const {winners, duplicates, conflicts} = mergeVersions(
    snapshot,
    versions,
    replica.deviceId,
  );
  // A valid entry keeps its change set. Two devices would otherwise each delete their own copy.
  const confirmations = duplicates.filter(version => {
    const entry = index.entries[getRecordKey(version)];
    return (
      entry?.updatedAt !== version.updatedAt ||
      !index.changeSets[entry.changeSetName]
    );
  });
  replica.applyUpdate(
    {
      entries: addIndexEntries(index.entries, [...winners, ...confirmations]),
      conflicts: uniqBy([...index.conflicts, ...conflicts], 'id'),
    },
    winners,
  );
}

/** Marks change sets as applied, except those with a deferred version that would still win. */
function completeChangeSets(
  {replica}: SyncSession,
  names: string[],
  deferredVersions: RemoteVersion[],
) {
  const snapshot = replica.getSnapshot();
  const changeSets = {...snapshot.index.changeSets};
  for (const name of names) {
    changeSets[name] = 'applied';
  }
  for (const version of deferredVersions) {
    const local = getLocalVersion(snapshot, version, replica.deviceId);
    if (!local || compareVersions(version, local) < 0) {
      changeSets[version.changeSetName] = 'partial';
    }
  }
  replica.applyUpdate({changeSets});
}

export async function pullChanges(session: SyncSession): Promise<PullResult> {
  const listUnappliedNames = () =>
    [...session.remoteNames].filter(
      name =>
        getChangeSetDeviceId(name) &&
        session.replica.getSnapshot().index.changeSets[name] !== 'applied',
    );
  forgetMissingChangeSets(session);

  const changeSets = new Map<string, ChangeSet>();
  const newerFormatKeys = new Set<string>();
  await runTransfers(session, listUnappliedNames(), async name => {
    const changeSet = await downloadChangeSet(session, name);
    if (changeSet?.formatVersion === SYNC_FORMAT_VERSION) {
      changeSets.set(name, changeSet);
    } else {
      changeSet?.versions.forEach(version =>
        newerFormatKeys.add(getRecordKey(version)),
      );
    }
  });

  const versions = [...changeSets].flatMap(([changeSetName, changeSet]) =>
    changeSet.versions.map(version => ({...version, changeSetName})),
  );
  await downloadFiles(session, versions);

  if (changeSets.size > 0) {
    // A record appears only once its files are here.
    const localPaths = await listLocalPaths(session);
    const [readyVersions, deferredVersions] = partition(versions, version =>
      listVersionPaths(version).every(path => localPaths.has(path)),
    );
    registerChangeSets(session, changeSets);
    applyVersions(session, readyVersions);
    completeChangeSets(session, [...changeSets.keys()], deferredVersions);
  }
  return {newerFormatKeys, isIncomplete: listUnappliedNames().length > 0};
}
