import compact from 'lodash-es/compact';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {createTemporaryPath} from '../../domain/files/paths';
import {ImportError} from '../../domain/imports/ImportError';
import {decodeBase64, encodeBase64} from '../../formats/base64';
import type {FileStore} from '../../services/FileStore';
import {
  convertPathToUri,
  convertUriToPath,
  getAbsolutePath,
} from './absolutePaths';

const {fs} = ReactNativeBlobUtil;

/** Bytes cross to native code as base64, and this much converts without a visible pause. */
const WRITE_CHUNK_BYTES = 1024 * 1024;

async function createDirectory(absolutePath: string): Promise<void> {
  try {
    await fs.mkdir(absolutePath);
  } catch (error) {
    // mkdir rejects a directory that a concurrent call has just created.
    if (!(await fs.isDir(absolutePath))) {
      throw error;
    }
  }
}

/**
 * Runs a native copy or move, which needs an existing parent directory and, on
 * iOS, no existing target. A missing source leaves the target as it was, and
 * any other failure leaves no partial file.
 */
async function transferFile(
  source: string,
  targetPath: string,
  transfer: (source: string, target: string) => Promise<unknown>,
): Promise<void> {
  const target = getAbsolutePath(targetPath);
  const directory = target.slice(0, target.lastIndexOf('/'));
  if (source === target) {
    throw new RangeError(
      `targetPath must differ from the source, got ${targetPath}`,
    );
  }
  const [hasSource, hasTarget, hasDirectory] = await Promise.all(
    [source, target, directory].map(path => fs.exists(path)),
  );
  if (!hasSource) {
    throw new Error(`No such file: ${source}`);
  }
  if (hasTarget) {
    await fs.unlink(target);
  }
  if (!hasDirectory) {
    await createDirectory(directory);
  }
  try {
    await transfer(source, target);
  } catch (error) {
    await fileStore.deletePath(targetPath);
    throw error;
  }
}

// blob-util's writeFile and appendFile create missing directories themselves.
export const fileStore: FileStore = {
  hasFile: async path => fs.exists(getAbsolutePath(path)),

  getSize: async path => Number((await fs.stat(getAbsolutePath(path))).size),

  readFile: async path =>
    decodeBase64(await fs.readFile(getAbsolutePath(path), 'base64')),

  // blob-util can read a range only by copying it to another file.
  async readRange(path, range) {
    const slicePath = createTemporaryPath('bin');
    await fileStore.copyFile(path, slicePath, range);
    try {
      return await fileStore.readFile(slicePath);
    } finally {
      await fs.unlink(getAbsolutePath(slicePath));
    }
  },

  async writeFile(path, bytes) {
    const head = bytes.subarray(0, WRITE_CHUNK_BYTES);
    await fs.writeFile(getAbsolutePath(path), encodeBase64(head), 'base64');
    if (bytes.length > head.length) {
      await fileStore.appendFile(path, bytes.subarray(head.length));
    }
  },

  async appendFile(path, bytes) {
    let offset = 0;
    do {
      const chunk = bytes.subarray(offset, offset + WRITE_CHUNK_BYTES);
      await fs.appendFile(getAbsolutePath(path), encodeBase64(chunk), 'base64');
      offset += chunk.length;
    } while (offset < bytes.length);
  },

  async appendFromFile(path, sourcePath) {
    const expectedSize =
      (await fileStore.getSize(path)) + (await fileStore.getSize(sourcePath));
    await fs.appendFile(
      getAbsolutePath(path),
      getAbsolutePath(sourcePath),
      'uri',
    );
    // On iOS this call ignores write errors, such as a full disk.
    const size = await fileStore.getSize(path);
    if (size !== expectedSize) {
      throw new Error(
        `Wrote ${size} of ${expectedSize} bytes to ${path}; the storage may be full`,
      );
    }
  },

  async readText(path) {
    const text: string | null | undefined = await fs.readFile(
      getAbsolutePath(path),
      'utf8',
    );
    // For invalid UTF-8, iOS resolves with nil and Android substitutes U+FFFD.
    if (typeof text !== 'string') {
      throw new ImportError({kind: 'notUtf8'});
    }
    // Android keeps a byte order mark.
    return text.replace(/^\ufeff/, '');
  },

  async writeText(path, text) {
    await fs.writeFile(getAbsolutePath(path), text, 'utf8');
  },

  copyFile: async (sourcePath, targetPath, range) =>
    transferFile(getAbsolutePath(sourcePath), targetPath, (source, target) =>
      range
        ? fs.slice(source, target, range.offset, range.offset + range.length)
        : fs.cp(source, target),
    ),

  moveFile: async (sourcePath, targetPath) =>
    transferFile(getAbsolutePath(sourcePath), targetPath, fs.mv),

  moveExternalFile: async (sourceUri, targetPath) =>
    transferFile(convertUriToPath(sourceUri), targetPath, fs.mv),

  async deletePath(path) {
    if (await fileStore.hasFile(path)) {
      await fs.unlink(getAbsolutePath(path));
    }
  },

  async listFiles(directory) {
    if (!(await fs.isDir(getAbsolutePath(directory)))) {
      return [];
    }
    const entries = await fs.lstat(getAbsolutePath(directory));
    // Android gives null for a file that is deleted during the listing.
    return compact(entries)
      .filter(entry => entry.type === 'file')
      .map(entry => ({
        path: `${directory}/${entry.filename}`,
        sizeBytes: Number(entry.size),
      }));
  },

  getUri: path => convertPathToUri(getAbsolutePath(path)),
};
