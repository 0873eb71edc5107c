import {strToU8} from 'fflate';
import {parseChangeSet, type ChangeSet} from '../../../domain/sync/ChangeSet';
import {
  createChangeSetName,
  getChangeSetDeviceId,
} from '../../../domain/sync/remoteNames';
import type {CoreServices} from '../../../services/CoreServices';
import type {SyncServices} from '../../../services/sync';
import {defineControl} from '../../preview/controls';
import {addFailures} from './addFailures';
import {createMemorySyncStore} from './MemorySyncStore';

const OTHER_DEVICE_ID = 'tablet';

const cloudControl = defineControl({
  name: 'cloud',
  label: 'Cloud',
  values: [
    'available',
    'conflicting',
    'unreachable',
    'signedOut',
    'storageFull',
  ],
});

/** Returns what a second device would upload after editing the same shows at the same time. */
function createConflictingChangeSet(changeSet: ChangeSet): ChangeSet {
  const versions = changeSet.versions
    .filter(({tableName}) => tableName === 'shows')
    .map(version => {
      const updatedAt = version.updatedAt + 1;
      return {
        ...version,
        updatedAt,
        deviceId: OTHER_DEVICE_ID,
        vector: {[OTHER_DEVICE_ID]: updatedAt},
        record: version.record && {
          ...version.record,
          updatedAt,
          venue: 'Studio 2',
          revision: 'F',
        },
      };
    });
  return {...changeSet, deviceName: 'iPad', versions};
}

export function createSyncStandIns({fileStore}: CoreServices): SyncServices {
  const remoteFiles = new Map<string, Uint8Array>();
  const store = createMemorySyncStore(fileStore, remoteFiles);

  async function uploadFile(name: string, sourcePath: string) {
    await store.uploadFile(name, sourcePath);
    if (
      cloudControl.getValue() === 'conflicting' &&
      getChangeSetDeviceId(name)
    ) {
      const changeSet = createConflictingChangeSet(
        parseChangeSet(await fileStore.readText(sourcePath)),
      );
      remoteFiles.set(
        createChangeSetName(OTHER_DEVICE_ID),
        strToU8(JSON.stringify(changeSet)),
      );
    }
  }

  return {
    syncStore: addFailures({...store, uploadFile}, () => {
      const state = cloudControl.getValue();
      return state === 'available' || state === 'conflicting' ? null : state;
    }),
  };
}
