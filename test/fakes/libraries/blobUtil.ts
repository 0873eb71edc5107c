import {isUtf8} from 'node:buffer';
import {posix} from 'node:path';

// Replaces the file system of react-native-blob-util. Where the platforms
// differ, it behaves as the less forgiving one.

type Encoding = 'utf8' | 'base64';

const dirs = {
  DocumentDir: '/container/Documents',
  CacheDir: '/container/Library/Caches',
};

/** By absolute path. */
export const files = new Map<string, Buffer>();
const directories = new Set<string>();

function createDirectories(path: string) {
  if (path !== '/') {
    directories.add(path);
    createDirectories(posix.dirname(path));
  }
}

export function resetFileSystem() {
  files.clear();
  directories.clear();
  Object.values(dirs).forEach(createDirectories);
}
resetFileSystem();

function getContent(path: string): Buffer {
  const content = files.get(path);
  if (!content) {
    throw Object.assign(new Error(`No such file '${path}'`), {code: 'ENOENT'});
  }
  return content;
}

function createFile(path: string, content: Buffer) {
  if (files.has(path) || !directories.has(posix.dirname(path))) {
    throw new Error(`'${path}' exists, or its directory does not`);
  }
  files.set(path, content);
}

function replaceFile(path: string, content: Buffer) {
  createDirectories(posix.dirname(path));
  files.set(path, content);
}

const fs = {
  dirs,
  exists: async (path: string) => files.has(path) || directories.has(path),
  isDir: async (path: string) => directories.has(path),
  stat: async (path: string) => ({size: getContent(path).length}),
  lstat: async (directory: string) =>
    [...directories, ...files.keys()]
      .filter(path => posix.dirname(path) === directory)
      .map(path => ({
        filename: posix.basename(path),
        type: files.has(path) ? 'file' : 'directory',
        size: String(files.get(path)?.length ?? 0),
      })),
  async mkdir(path: string) {
    if (directories.has(path)) {
      throw Object.assign(new Error(`'${path}' already exists`), {
        code: 'EEXIST',
      });
    }
    createDirectories(path);
  },
  async readFile(path: string, encoding: Encoding) {
    const content = getContent(path);
    return encoding === 'utf8' && !isUtf8(content)
      ? undefined
      : content.toString(encoding);
  },
  writeFile: async (path: string, data: string, encoding: Encoding) =>
    replaceFile(path, Buffer.from(data, encoding)),
  async appendFile(path: string, data: string, encoding: Encoding | 'uri') {
    const tail =
      encoding === 'uri' ? getContent(data) : Buffer.from(data, encoding);
    replaceFile(
      path,
      Buffer.concat([files.get(path) ?? Buffer.alloc(0), tail]),
    );
  },
  cp: async (source: string, target: string) =>
    createFile(target, getContent(source)),
  slice: async (source: string, target: string, start: number, end: number) =>
    createFile(target, getContent(source).subarray(start, end)),
  async mv(source: string, target: string) {
    createFile(target, getContent(source));
    files.delete(source);
  },
  async unlink(root: string) {
    for (const path of [...directories, ...files.keys()]) {
      if (path === root || path.startsWith(`${root}/`)) {
        directories.delete(path);
        files.delete(path);
      }
    }
  },
};

export default {fs};
