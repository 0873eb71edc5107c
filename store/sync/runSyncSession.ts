import {createBatch} from '../../domain/records/tables';
import {pullChanges, type PullResult} from '../../domain/sync/pullChanges';
import {pushChanges} from '../../domain/sync/pushChanges';
import type {RecordVersion} from '../../domain/sync/RecordVersion';
import {createShortId} from '../../domain/sync/remoteNames';
import type {Replica} from '../../domain/sync/Replica';
import type {Task} from '../../domain/tasks/Task';
import type {SecretStore} from '../../services/device';
import {recordsWritten, type RecordWrite} from '../records/slice';
import type {StoreContext} from '../StoreContext';
import {syncIndexChanged} from './indexSlice';
import {selectSnapshot} from './selectors';

const DEVICE_ID_KEY = 'syncDeviceId';

/** It is in the keychain, so that a backup restored to a second device does not share it. */
async function getDeviceId(secretStore: SecretStore): Promise<string> {
  let deviceId = await secretStore.getSecret(DEVICE_ID_KEY);
  if (deviceId === null) {
    deviceId = createShortId();
    await secretStore.setSecret(DEVICE_ID_KEY, deviceId);
  }
  return deviceId;
}

function createRecordWrite(versions: readonly RecordVersion[]): RecordWrite {
  return {
    batch: createBatch(
      versions.flatMap(({tableName, record}) =>
        record ? [{tableName, record}] : [],
      ),
    ),
    tombstones: versions.flatMap(({tableName, id, updatedAt, record}) =>
      record ? [] : [{tableName, id, updatedAt}],
    ),
  };
}

async function createReplica({
  services,
  store,
  persistence,
}: StoreContext): Promise<Replica> {
  return {
    deviceId: await getDeviceId(services.secretStore),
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
): Promise<PullResult> {
  const {syncStore, fileStore} = context.services;
  const session = {
    replica: await createReplica(context),
    remoteNames: new Set(await syncStore.listNames()),
    syncStore,
    fileStore,
    task,
  };
  const result = await pullChanges(session);
  await pushChanges(session, result.newerFormatKeys);
  await syncStore.checkUploads?.();
  return result;
}
