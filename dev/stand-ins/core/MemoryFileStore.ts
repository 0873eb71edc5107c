import {strFromU8, strToU8} from 'fflate';
import type {ByteRange, FileStore} from '../../../services/FileStore';

/** A FileStore over a map. onChange receives undefined for a deleted file. */
export function createMemoryFileStore(
  files = new Map<string, Uint8Array>(),
  onChange?: (path: string, bytes: Uint8Array | undefined) => Promise<void>,
): FileStore {
  function getBytes(path: string, range?: ByteRange): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) {
      throw new Error(`No such file: ${path}`);
    }
    return range
      ? bytes.subarray(range.offset, range.offset + range.length)
      : bytes;
  }

  async function setBytes(path: string, bytes: Uint8Array) {
    await onChange?.(path, bytes);
    files.set(path, bytes);
  }

  const fileStore: FileStore = {
    hasFile: async path => files.has(path),
    getSize: async path => getBytes(path).length,
    readFile: async path => getBytes(path).slice(),
    readRange: async (path, range) => getBytes(path, range).slice(),
    writeFile: (path, bytes) => setBytes(path, new Uint8Array(bytes)),
    appendFile(path, bytes) {
      const head = files.get(path) ?? new Uint8Array();
      const joined = new Uint8Array(head.length + bytes.length);
      joined.set(head);
      joined.set(bytes, head.length);
      return setBytes(path, joined);
    },
    appendFromFile: async (path, sourcePath) =>
      fileStore.appendFile(path, getBytes(sourcePath)),
    readText: async path => strFromU8(getBytes(path)),
    writeText: (path, text) => setBytes(path, strToU8(text)),
    copyFile: async (sourcePath, targetPath, range) =>
      setBytes(targetPath, getBytes(sourcePath, range).slice()),
    async moveFile(sourcePath, targetPath) {
      if (sourcePath === targetPath) {
        throw new RangeError(
          `targetPath must differ from the source, got ${targetPath}`,
        );
      }
      await setBytes(targetPath, getBytes(sourcePath));
      await fileStore.deletePath(sourcePath);
    },
    // An external file is any key of the map.
    moveExternalFile: (sourceUri, targetPath) =>
      fileStore.moveFile(sourceUri, targetPath),
    async deletePath(path) {
      for (const filePath of [...files.keys()]) {
        if (filePath === path || filePath.startsWith(`${path}/`)) {
          files.delete(filePath);
          await onChange?.(filePath, undefined);
        }
      }
    },
    listFiles: async directory =>
      [...files]
        .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directory)
        .map(([path, bytes]) => ({path, sizeBytes: bytes.length})),
    getUri: path => `file:///memory/${path}`,
  };
  return fileStore;
}
