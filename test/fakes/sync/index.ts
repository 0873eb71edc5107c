import {randomUUID} from 'node:crypto';
import {rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {addFailures} from '../../../dev/stand-ins/sync/addFailures';
import type {SyncErrorReason} from '../../../domain/sync/SyncError';
import type {CoreServices} from '../../../services/CoreServices';
import {createDirectorySyncStore} from './DirectorySyncStore';

export function createSyncFakes({fileStore}: CoreServices) {
  const cloud = {
    /** Devices with the same directory sync with each other. */
    directory: path.join(tmpdir(), `trimheight-sync-${randomUUID()}`),
    failure: null as SyncErrorReason | null,
    /** A test that syncs calls this when it ends. */
    eraseFiles: () => rmSync(cloud.directory, {recursive: true, force: true}),
  };
  const store = createDirectorySyncStore(fileStore, () => cloud.directory);
  return {syncStore: {...addFailures(store, () => cloud.failure), cloud}};
}
