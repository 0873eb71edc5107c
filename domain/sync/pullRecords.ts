import pickBy from 'lodash-es/pickBy';
import {findRecord} from '../records/relations';
import {getRecordKey, parseRecordKey} from '../records/tables';
import {applyVersions, completeChangeSets} from './applyVersions';
import {parseChangeSet, SYNC_FORMAT_VERSION, type ChangeSet} from './ChangeSet';
import type {RemoteVersion} from './RecordVersion';
import {getChangeSetDeviceId} from './remoteNames';
import {allowMissingFile} from './SyncError';
import {
  listLocalPaths,
  runTransfers,
  runWithTemporaryPath,
  type SyncSession,
} from './SyncSession';
import {partitionByFiles} from './versionFiles';

interface PulledRecords {
  /** Keys of the records that a newer version of the app has changed. */
  newerFormatKeys: Set<string>;
  /** The versions that wait for pullFiles. */
  blockedVersions: RemoteVersion[];
}

/**
 * Forgets the change sets that have vanished, so that their records become pending,
 * and those that hold a record whose row was damaged here, so that they are applied again.
 */
function forgetChangeSets({replica, remoteNames}: SyncSession) {
  const {tables, tombstones, index} = replica.getSnapshot();
  const validNames = new Set(remoteNames);
  for (const key of Object.keys(index.entries)) {
    const reference = parseRecordKey(key);
    if (!findRecord(tables, reference) && !tombstones[key]) {
      validNames.delete(index.entries[key].changeSetName);
    }
  }
  if (Object.keys(index.changeSets).some(name => !validNames.has(name))) {
    replica.applyUpdate({
      changeSets: pickBy(index.changeSets, (_state, name) =>
        validNames.has(name),
      ),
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
    const [result] = await Promise.allSettled([
      session.fileStore.readText(path).then(parseChangeSet),
    ]);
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

/** Lists the change sets that are new, are unreadable, or wait for a file. */
export function listUnappliedNames({
  replica,
  remoteNames,
}: SyncSession): string[] {
  const {changeSets} = replica.getSnapshot().index;
  return [...remoteNames].filter(
    name => getChangeSetDeviceId(name) && changeSets[name] !== 'applied',
  );
}

/** Downloads the new change sets, and applies the versions that need no file transfer. */
export async function pullRecords(
  session: SyncSession,
): Promise<PulledRecords> {
  forgetChangeSets(session);

  const changeSets = new Map<string, ChangeSet>();
  const newerFormatKeys = new Set<string>();
  await runTransfers(session, listUnappliedNames(session), async name => {
    const changeSet = await downloadChangeSet(session, name);
    if (changeSet?.formatVersion === SYNC_FORMAT_VERSION) {
      changeSets.set(name, changeSet);
    } else {
      changeSet?.versions.forEach(version =>
        newerFormatKeys.add(getRecordKey(version)),
      );
    }
  });
  if (changeSets.size === 0) {
    return {newerFormatKeys, blockedVersions: []};
  }

  const localPaths = await listLocalPaths(session);
  await session.task.yieldIfDue();
  const [readyVersions, blockedVersions] = partitionByFiles(
    [...changeSets].flatMap(([changeSetName, {versions}]) =>
      versions.map(version => ({...version, changeSetName})),
    ),
    path => localPaths.has(path),
  );
  registerChangeSets(session, changeSets);
  applyVersions(session.replica, readyVersions);
  completeChangeSets(session.replica, [...changeSets.keys()], blockedVersions);
  return {newerFormatKeys, blockedVersions};
}
