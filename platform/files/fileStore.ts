import ReactNativeBlobUtil from 'react-native-blob-util';
import {createTemporaryPath} from '../../domain/files/paths';
import {decodeBase64, encodeBase64} from '../../formats/base64';
import type {FileStore} from '../../services/FileStore';
import {
  convertPathToUri,
  convertUriToPath,
  getAbsolutePath,
} from './absolutePaths';

const {fs} = ReactNativeBlobUtil;

/** Creates the parent directory of path, and returns the absolute path. */
async function createParent(path: string): Promise<string> {
  const absolutePath = getAbsolutePath(path);
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  try {
    await fs.mkdir(directory);
  } catch (error) {
    // mkdir rejects an existing directory.
    if (!(await fs.isDir(directory))) {
      throw error;
    }
  }
  return absolutePath;
}

/** iOS refuses to copy or move onto an existing file. */
async function clearTarget(path: string): Promise<string> {
  await fileStore.deletePath(path);
  return createParent(path);
}

export const fileStore: FileStore = {
  hasFile: async path => fs.exists(getAbsolutePath(path)),

  getSize: async path => Number((await fs.stat(getAbsolutePath(path))).size),

  readFile: async path =>
    decodeBase64(await fs.readFile(getAbsolutePath(path), 'base64')),

  // blob-util can read a range only by copying it to another file.
  async readRange(path, range) {
    const slicePath = createTemporaryPath('bin');
    try {
      await fileStore.copyFile(path, slicePath, range);
      return await fileStore.readFile(slicePath);
    } finally {
      await fileStore.deletePath(slicePath);
    }
  },

  async writeFile(path, bytes) {
    await fs.writeFile(await createParent(path), encodeBase64(bytes), 'base64');
  },

  async appendFile(path, bytes) {
    await fs.appendFile(
      await createParent(path),
      encodeBase64(bytes),
      'base64',
    );
  },

  readText: async path => fs.readFile(getAbsolutePath(path), 'utf8'),

  async writeText(path, text) {
    await fs.writeFile(await createParent(path), text, 'utf8');
  },

  async copyFile(sourcePath, targetPath, range) {
    const source = getAbsolutePath(sourcePath);
    const target = await clearTarget(targetPath);
    await (range
      ? fs.slice(source, target, range.offset, range.offset + range.length)
      : fs.cp(source, target));
  },

  moveFile: async (sourcePath, targetPath) =>
    fileStore.moveExternalFile(getAbsolutePath(sourcePath), targetPath),

  async moveExternalFile(sourceUri, targetPath) {
    await fs.mv(convertUriToPath(sourceUri), await clearTarget(targetPath));
  },

  async deletePath(path) {
    if (await fileStore.hasFile(path)) {
      await fs.unlink(getAbsolutePath(path));
    }
  },

  async listFiles(directory) {
    if (!(await fileStore.hasFile(directory))) {
      return [];
    }
    const entries = await fs.lstat(getAbsolutePath(directory));
    return entries
      .filter(entry => entry.type === 'file')
      .map(entry => ({
        path: `${directory}/${entry.filename}`,
        sizeBytes: Number(entry.size),
      }));
  },

  getUri: path => convertPathToUri(getAbsolutePath(path)),
};
