import pick from 'lodash-es/pick';
import {createBatch, getRecordKey} from '../../domain/records/tables';
import {getOrCreateSecret} from '../../domain/secrets/getOrCreateSecret';
import {pullFiles} from '../../domain/sync/pullFiles';
import {listUnappliedNames, pullRecords} from '../../domain/sync/pullRecords';
import {pushChanges, pushRecords} from '../../domain/sync/pushChanges';
import type {RecordVersion} from '../../domain/sync/RecordVersion';
import {createShortId} from '../../domain/sync/remoteNames';
import type {Replica} from '../../domain/sync/Replica';
import type {Task} from '../../domain/tasks/Task';
import {recordsWritten, type RecordWrite} from '../records/slice';
import type {StoreContext} from '../StoreContext';
import {syncIndexChanged} from './indexSlice';
import {selectSnapshot} from './selectors';

/** The id is in the keychain, so that a backup restored to a second device does not share it. */
const DEVICE_ID_KEY = 'syncDeviceId';

export interface SessionResult {
  /** True when a newer version of the app has changed a record. */
  hasNewerFormat: boolean;
  /** True when a change set is unreadable, or waits for a file. */
  isIncomplete: boolean;
}

function createRecordWrite(versions: readonly RecordVersion[]): RecordWrite {
  return {
    batch: createBatch(
      versions.flatMap(({tableName, record}) =>
        record ? [{tableName, record}] : [],
      ),
    ),
    tombstones: versions
      .filter(({record}) => !record)
      .map(version =>
        pick(version, 'tableName', 'id', 'updatedAt', 'parentKey'),
      ),
  };
}

async function createReplica({
  services,
  store,
  persistence,
}: StoreContext): Promise<Replica> {
  return {
    deviceId: await getOrCreateSecret(
      services.secretStore,
      DEVICE_ID_KEY,
      createShortId,
    ),
    deviceName: services.deviceInfo.getDeviceName(),
    getSnapshot: () => selectSnapshot(store.getState()),
    // Actions of one tick reach the storage in one transaction.
    applyUpdate(indexChanges, versions = []) {
      store.dispatch(syncIndexChanged(indexChanges));
      if (versions.length > 0) {
        store.dispatch(recordsWritten(createRecordWrite(versions)));
      }
    },
    async flush() {
      if (!(await persistence.flush())) {
        throw new Error('The state cannot be written to this device');
      }
    },
  };
}

/** Downloads the other devices' changes, then uploads this device's. */
export async function runSyncSession(
  context: StoreContext,
  task: Task,
): Promise<SessionResult> {
  const {syncStore, fileStore} = context.services;
  const session = {
    replica: await createReplica(context),
    remoteNames: new Set(await syncStore.listNames()),
    syncStore,
    fileStore,
    task,
  };
  // Records go first, so that a large or failing file transfer delays no other edit.
  const {newerFormatKeys, blockedVersions} = await pullRecords(session);
  await pushRecords(
    session,
    new Set([...newerFormatKeys, ...blockedVersions.map(getRecordKey)]),
  );
  await pullFiles(session, blockedVersions);
  await pushChanges(session, newerFormatKeys);
  await syncStore.checkUploads?.();
  return {
    hasNewerFormat: newerFormatKeys.size > 0,
    isIncomplete: listUnappliedNames(session).length > 0,
  };
}
