import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {SyncError} from '../../../domain/sync/SyncError';
import type {FileStore} from '../../../services/FileStore';
import type {SyncStore} from '../../../services/sync/SyncStore';

/** The cloud as a directory on disk, which the first upload creates. Synchronous calls suit fake timers. */
export function createDirectorySyncStore(
  fileStore: FileStore,
  getDirectory: () => string,
): SyncStore {
  function findFile(name: string): string {
    const filePath = path.join(getDirectory(), name);
    if (!existsSync(filePath)) {
      throw new SyncError('missingFile', `No remote file is named ${name}`);
    }
    return filePath;
  }

  return {
    provider: 'iCloud',
    signIn: () => Promise.resolve(),
    listNames: async () =>
      existsSync(getDirectory()) ? readdirSync(getDirectory()) : [],
    async uploadFile(name, sourcePath) {
      const bytes = await fileStore.readFile(sourcePath);
      mkdirSync(getDirectory(), {recursive: true});
      writeFileSync(path.join(getDirectory(), name), bytes);
    },
    downloadFile: async (name, targetPath) =>
      fileStore.writeFile(targetPath, readFileSync(findFile(name))),
    deleteFile: async name => rmSync(findFile(name)),
  };
}
