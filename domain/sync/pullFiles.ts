import partition from 'lodash-es/partition';
import {listReferencedPaths} from '../files/referencedPaths';
import {applyVersions, completeChangeSets} from './applyVersions';
import {mergeVersions} from './mergeVersions';
import {compareVersions, type RemoteVersion} from './RecordVersion';
import {getRemoteFileName} from './remoteNames';
import {getLocalVersion} from './Replica';
import {allowMissingFile} from './SyncError';
import {
  listLocalPaths,
  runTransfers,
  runWithTemporaryPath,
  type SyncSession,
} from './SyncSession';
import {listVersionPaths} from './versionFiles';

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
        session.task,
      );
      if (await allowMissingFile(download)) {
        await fileStore.moveFile(temporaryPath, path);
      }
    }),
  );
}

/** Downloads missing files, then applies those of blockedVersions whose files have arrived. */
export async function pullFiles(
  session: SyncSession,
  blockedVersions: RemoteVersion[],
): Promise<void> {
  const {replica, task} = session;
  await downloadFiles(session, blockedVersions);
  if (blockedVersions.length === 0) {
    return;
  }

  const localPaths = await listLocalPaths(session);
  await task.yieldIfDue();
  const [readyVersions, deferredVersions] = partition(
    blockedVersions,
    version => listVersionPaths(version).every(path => localPaths.has(path)),
  );
  applyVersions(replica, readyVersions);
  completeChangeSets(
    replica,
    blockedVersions.map(version => version.changeSetName),
    // The files of a superseded version may never arrive.
    deferredVersions.filter(version => {
      const local = getLocalVersion(
        replica.getSnapshot(),
        version,
        replica.deviceId,
      );
      return !local || compareVersions(version, local) < 0;
    }),
  );
}
