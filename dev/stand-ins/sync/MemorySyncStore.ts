import {SyncError} from '../../../domain/sync/SyncError';
import type {FileStore} from '../../../services/FileStore';
import type {SyncStore} from '../../../services/sync/SyncStore';

/** Devices that share remoteFiles sync with each other. */
export function createMemorySyncStore(
  fileStore: FileStore,
  remoteFiles = new Map<string, Uint8Array>(),
): SyncStore {
  return {
    provider: 'iCloud',
    signIn: () => Promise.resolve(),
    listNames: async () => [...remoteFiles.keys()],
    async uploadFile(name, sourcePath) {
      remoteFiles.set(name, await fileStore.readFile(sourcePath));
    },
    async downloadFile(name, targetPath) {
      const bytes = remoteFiles.get(name);
      if (!bytes) {
        throw new SyncError('missingFile', `No remote file is named ${name}`);
      }
      await fileStore.writeFile(targetPath, bytes);
    },
    async deleteFile(name) {
      remoteFiles.delete(name);
    },
  };
}
