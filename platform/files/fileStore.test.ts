import {createMemoryFileStore} from '../../dev/stand-ins/core/MemoryFileStore';
import type {FileStore} from '../../services/FileStore';
import blobUtil, {
  files,
  resetFileSystem,
} from '../../test/fakes/libraries/blobUtil';
import {fileStore} from './fileStore';

jest.mock('react-native-blob-util', () =>
  require('../../test/fakes/libraries/blobUtil'),
);

const PATH = 'files/a.bin';
const OTHER_PATH = 'cache/new/b.bin';
const BYTES = Uint8Array.of(0, 1, 127, 128, 255);

beforeEach(() => resetFileSystem());

describe.each([
  ['the phone', () => fileStore],
  ['the memory', () => createMemoryFileStore()],
])('the contract of %s FileStore', (_name, createStore) => {
  let store: FileStore;

  beforeEach(async () => {
    store = createStore();
    await store.writeFile(PATH, BYTES);
  });

  test('reads back the bytes and their size', async () => {
    expect(await store.readFile(PATH)).toEqual(BYTES);
    expect(await store.getSize(PATH)).toBe(5);
  });

  test('replaces a file with an empty one', async () => {
    await store.writeFile(PATH, new Uint8Array());

    expect(await store.getSize(PATH)).toBe(0);
  });

  test('writes a file of several megabytes in order', async () => {
    const bytes = new Uint8Array(2_500_000);
    bytes.set(BYTES, 2 ** 21 - 2);

    await store.writeFile(PATH, bytes);

    expect(await store.getSize(PATH)).toBe(2_500_000);
    expect(
      await store.readRange(PATH, {offset: 2 ** 21 - 2, length: 5}),
    ).toEqual(BYTES);
  });

  test('appends to a file, creating it first', async () => {
    await store.appendFile(OTHER_PATH, BYTES.subarray(0, 2));
    await store.appendFile(OTHER_PATH, BYTES.subarray(2));

    expect(await store.readFile(OTHER_PATH)).toEqual(BYTES);
  });

  test('appends one file to another', async () => {
    await store.writeFile(OTHER_PATH, Uint8Array.of(9));

    await store.appendFromFile(OTHER_PATH, PATH);

    expect(await store.readFile(OTHER_PATH)).toEqual(
      Uint8Array.of(9, ...BYTES),
    );
  });

  test.each([
    [{offset: 1, length: 2}, [1, 127]],
    [{offset: 3, length: 100}, [128, 255]],
    [{offset: 5, length: 1}, []],
  ])('reads the range %j', async (range, expected) => {
    expect([...(await store.readRange(PATH, range))]).toEqual(expected);
  });

  test('reads text without its byte order mark', async () => {
    await store.writeText(PATH, '\ufeffŁódź 36°');

    expect(await store.readText(PATH)).toBe('Łódź 36°');
  });

  test('copies a range into a new directory', async () => {
    await store.copyFile(PATH, OTHER_PATH, {offset: 2, length: 2});

    expect([...(await store.readFile(OTHER_PATH))]).toEqual([127, 128]);
  });

  test('copies concurrently into one new directory', async () => {
    await Promise.all(
      ['tmp/1', 'tmp/2'].map(path => store.copyFile(PATH, path)),
    );

    expect(await store.listFiles('tmp')).toHaveLength(2);
  });

  test.each(['copyFile', 'moveFile'] as const)(
    '%s replaces the target',
    async method => {
      await store.writeText(OTHER_PATH, 'old');

      await store[method](PATH, OTHER_PATH);

      expect(await store.readFile(OTHER_PATH)).toEqual(BYTES);
      expect(await store.hasFile(PATH)).toBe(method === 'copyFile');
    },
  );

  test.each(['copyFile', 'moveFile'] as const)(
    '%s keeps the target when the source is missing',
    async method => {
      await expect(store[method](OTHER_PATH, PATH)).rejects.toThrow(
        'No such file',
      );

      expect(await store.readFile(PATH)).toEqual(BYTES);
    },
  );

  test('refuses to move a file onto itself', async () => {
    await expect(store.moveFile(PATH, PATH)).rejects.toThrow(RangeError);

    expect(await store.readFile(PATH)).toEqual(BYTES);
  });

  test.each(['readFile', 'readText', 'getSize'] as const)(
    '%s rejects a missing file',
    async method => {
      await expect(store[method](OTHER_PATH)).rejects.toThrow('No such file');
    },
  );

  test('deletes a directory tree and nothing beside it', async () => {
    await store.writeFile('file/nested/c.bin', BYTES);

    await store.deletePath('file');

    expect(await store.hasFile('file/nested/c.bin')).toBe(false);
    expect(await store.hasFile(PATH)).toBe(true);
  });

  test('treats a missing directory as empty', async () => {
    await store.deletePath('cache');

    expect(await store.listFiles('cache')).toEqual([]);
  });

  test('lists only the files directly inside a directory', async () => {
    await store.writeFile('files/nested/c.bin', BYTES);

    expect(await store.listFiles('files')).toEqual([
      {path: PATH, sizeBytes: 5},
    ]);
  });
});

describe('the phone FileStore', () => {
  test.each(['../secret', 'files/../../secret', '/etc/hosts', ''])(
    'refuses the path "%s"',
    async path => {
      await expect(fileStore.deletePath(path)).rejects.toThrow(RangeError);
    },
  );

  test('leaves no file behind after reading a range', async () => {
    await fileStore.writeFile(PATH, BYTES);

    await fileStore.readRange(PATH, {offset: 1, length: 2});

    expect([...files.keys()]).toEqual(['/container/Documents/files/a.bin']);
  });

  test('deletes the partial target of a failed copy', async () => {
    await fileStore.writeFile(PATH, BYTES);
    jest
      .spyOn(blobUtil.fs, 'cp')
      .mockImplementationOnce(async (_source, target) => {
        files.set(target, Buffer.of(0));
        throw new Error('No space left on device');
      });

    await expect(fileStore.copyFile(PATH, OTHER_PATH)).rejects.toThrow(
      'No space',
    );

    expect(await fileStore.hasFile(OTHER_PATH)).toBe(false);
  });

  test('detects an append that iOS dropped silently', async () => {
    await fileStore.writeFile(PATH, BYTES);
    await fileStore.writeFile(OTHER_PATH, BYTES);
    jest.spyOn(blobUtil.fs, 'appendFile').mockResolvedValueOnce();

    await expect(fileStore.appendFromFile(OTHER_PATH, PATH)).rejects.toThrow(
      'Wrote 5 of 10 bytes',
    );
  });

  test('rejects text that iOS cannot decode', async () => {
    await fileStore.writeFile(PATH, BYTES);

    await expect(fileStore.readText(PATH)).rejects.toMatchObject({
      problem: {kind: 'notUtf8'},
    });
  });

  test('leaves out a file that is deleted while Android lists its directory', async () => {
    await fileStore.writeFile(PATH, BYTES);
    jest.spyOn(blobUtil.fs, 'lstat').mockResolvedValueOnce([null] as never);

    expect(await fileStore.listFiles('files')).toEqual([]);
  });

  test('moves in an external file by its percent-encoded URI', async () => {
    files.set('/container/Inbox/Act 1.mvr', Buffer.from(BYTES));

    await fileStore.moveExternalFile(
      'file:///container/Inbox/Act%201.mvr',
      PATH,
    );

    expect(await fileStore.readFile(PATH)).toEqual(BYTES);
  });
});
