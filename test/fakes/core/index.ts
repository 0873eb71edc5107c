import {createPreviewNavigator} from '../../../dev/preview/createPreviewNavigator';
import {createMemoryFileStore} from '../../../dev/stand-ins/core/MemoryFileStore';
import {createCountedLock} from '../../../domain/events/createCountedLock';
import {createObservable} from '../../../domain/events/Observable';
import {createTemporaryPath, getExtension} from '../../../domain/files/paths';
import type {CoreServices} from '../../../services/CoreServices';
import type {FileStore, NamedFile} from '../../../services/FileStore';
import type {Navigator} from '../../../services/Navigator';
import type {PermissionName} from '../../../services/Permissions';
import {systemClock} from '../../../services/systemClock';
import {createFakeStateStorage} from './FakeStateStorage';

interface FileContent {
  name: string;
  bytes: Uint8Array;
}

function createFakeFilePicker(fileStore: FileStore) {
  /** What the user chooses in the next dialog. */
  const nextFiles: FileContent[] = [];
  return {
    nextFiles,
    pickFiles: () =>
      Promise.all(
        nextFiles.splice(0).map(async ({name, bytes}) => {
          const path = createTemporaryPath(getExtension(name));
          await fileStore.writeFile(path, bytes);
          return {path, name};
        }),
      ),
  };
}

function createFakeSharing(fileStore: FileStore) {
  const sharedFiles: (FileContent & {mimeType: string})[] = [];
  return {
    sharedFiles,
    async shareFile({path, name}: NamedFile, mimeType: string) {
      sharedFiles.push({name, mimeType, bytes: await fileStore.readFile(path)});
      return true;
    },
  };
}

function createFakePermissions() {
  const deniedNames = new Set<PermissionName>();
  const getStatus = async (name: PermissionName) =>
    deniedNames.has(name) ? ('denied' as const) : ('granted' as const);
  return {deniedNames, check: getStatus, request: jest.fn(getStatus)};
}

function createFakeSecretStore() {
  const secrets = new Map<string, string>();
  return {
    secrets,
    getSecret: async (key: string) => secrets.get(key) ?? null,
    async setSecret(key: string, value: string) {
      secrets.set(key, value);
    },
    async deleteSecret(key: string) {
      secrets.delete(key);
    },
  };
}

export function createCoreFakes(
  navigator: Navigator = createPreviewNavigator(),
) {
  const fileStore = createMemoryFileStore();
  return {
    clock: {...systemClock},
    deviceInfo: {
      getDeviceName: () => 'Test Phone',
      getAppVersion: () => '1.2.3',
    },
    filePicker: createFakeFilePicker(fileStore),
    fileStore,
    haptics: {play: jest.fn()},
    lifecycle: {isForeground: createObservable(true)},
    links: {
      openUrl: jest.fn(),
      openAppSettings: jest.fn(),
      openNetworkSettings: jest.fn(),
    },
    navigator,
    permissions: createFakePermissions(),
    secretStore: createFakeSecretStore(),
    sharing: createFakeSharing(fileStore),
    stateStorage: createFakeStateStorage(),
    wakeLock: createCountedLock(),
  } satisfies CoreServices;
}
