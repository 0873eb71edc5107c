import {
  clear,
  createStore,
  del,
  delMany,
  entries,
  get,
  getMany,
  keys,
  set,
  setMany,
} from 'idb-keyval';
import memoize from 'lodash-es/memoize';
import zipObject from 'lodash-es/zipObject';
import {TEMPORARY_DIRECTORY} from '../../../domain/files/paths';
import type {SecretStore} from '../../../services/device';
import type {FileStore} from '../../../services/FileStore';
import type {StateStorage} from '../../../services/StateStorage';
import {defineControl} from '../../preview/controls';
import {createMemoryFileStore} from './MemoryFileStore';

const TABLE_NAMES = ['files', 'secrets', 'state'] as const;

/** Each value has its own database, which survives a reload. */
export const dataControl = defineControl({
  name: 'data',
  label: 'Data',
  values: ['sample', 'empty'],
  needsReload: true,
});
const storageControl = defineControl({
  name: 'storage',
  label: 'Device storage',
  values: ['working', 'full', 'unreadable'],
});

const getTable = memoize((name: (typeof TABLE_NAMES)[number]) =>
  createStore(`trimheight-${dataControl.getValue()}-${name}`, name),
);

export async function clearBrowserData(): Promise<void> {
  await Promise.all(TABLE_NAMES.map(name => clear(getTable(name))));
}

function assertFreeSpace() {
  if (storageControl.getValue() === 'full') {
    throw new Error('No space left on device');
  }
}

export const browserStateStorage: StateStorage = {
  async getAllKeys() {
    if (storageControl.getValue() === 'unreadable') {
      throw new Error('Disk I/O error');
    }
    return keys<string>(getTable('state'));
  },
  getMany: async rowKeys =>
    zipObject(
      rowKeys,
      await getMany<string>(rowKeys, getTable('state')),
    ) as Record<string, string>,
  async setMany(rows) {
    assertFreeSpace();
    await setMany(Object.entries(rows), getTable('state'));
  },
  removeMany: rowKeys => delMany(rowKeys, getTable('state')),
};

export const browserSecretStore: SecretStore = {
  getSecret: async key => (await get<string>(key, getTable('secrets'))) ?? null,
  setSecret: (key, value) => set(key, value, getTable('secrets')),
  deleteSecret: key => del(key, getTable('secrets')),
};

export async function openBrowserFileStore(): Promise<FileStore> {
  const table = getTable('files');
  const files = new Map(await entries<string, Uint8Array>(table));
  const getObjectUrl = memoize((bytes: Uint8Array | undefined) =>
    URL.createObjectURL(new Blob(bytes ? [bytes.slice()] : [])),
  );

  async function persistFile(path: string, bytes: Uint8Array | undefined) {
    if (bytes) {
      assertFreeSpace();
    }
    if (!path.startsWith(`${TEMPORARY_DIRECTORY}/`)) {
      await (bytes ? set(path, bytes, table) : del(path, table));
    }
  }

  return {
    ...createMemoryFileStore(files, persistFile),
    getUri: path => getObjectUrl(files.get(path)),
  };
}
