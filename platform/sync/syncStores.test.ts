import {randomBytes} from 'node:crypto';
import {createMemorySyncStore} from '../../dev/stand-ins/sync/MemorySyncStore';
import {CanceledError, createTask} from '../../domain/tasks/Task';
import type {SyncStore} from '../../services/sync/SyncStore';
import {files, resetFileSystem} from '../../test/fakes/libraries/blobUtil';
import {createFakeICloudModule} from '../../test/fakes/libraries/icloud';
import {createErrorReply, DriveServer} from '../../test/fakes/sync/DriveServer';
import {getAbsolutePath} from '../files/absolutePaths';
import {fileStore} from '../files/fileStore';
import {STALL_TIMEOUT_MS} from '../http/superviseRequest';
import {createDriveStore, UPLOAD_CHUNK_BYTES} from './driveStore';
import {createICloudStore, ICLOUD_TIMEOUT_MS} from './iCloudStore';

jest.mock('react-native-blob-util', () =>
  require('../../test/fakes/libraries/blobUtilHttp'),
);

const SOURCE_PATH = 'files/source.bin';
const TARGET_PATH = 'tmp/target.bin';

let server: DriveServer;
let drive: SyncStore;
let iCloud: ReturnType<typeof createFakeICloudModule>;
let iCloudStore: SyncStore;

beforeEach(async () => {
  resetFileSystem();
  await fileStore.writeText(SOURCE_PATH, 'content');
  server = new DriveServer();
  await server.start();
  drive = createDriveStore(server.authModule, fileStore, server.origin);
  iCloud = createFakeICloudModule();
  iCloudStore = createICloudStore(iCloud.module);
});
afterEach(() => {
  jest.useRealTimers();
  server.stop();
});

describe.each([
  ['Drive', () => drive],
  ['iCloud', () => iCloudStore],
  ['memory', () => createMemorySyncStore(fileStore)],
])('the %s store', (_name, getStore) => {
  test.each(['content', ''])(
    'returns the uploaded content %p',
    async content => {
      const store = getStore();
      await fileStore.writeText(SOURCE_PATH, content);
      await store.uploadFile('a', SOURCE_PATH);
      await store.listNames();

      await store.downloadFile('a', TARGET_PATH);

      expect(await fileStore.readText(TARGET_PATH)).toBe(content);
    },
  );

  test('lists each name once, across pages', async () => {
    const store = getStore();
    for (const name of 'abcdea') {
      await store.uploadFile(name, SOURCE_PATH);
    }

    expect(await store.listNames()).toEqual([...'abcde']);
  });

  test('deletes a name that was uploaded twice', async () => {
    const store = getStore();
    await store.uploadFile('a', SOURCE_PATH);
    await store.uploadFile('a', SOURCE_PATH);
    await store.listNames();

    await store.deleteFile('a');

    expect(await store.listNames()).toEqual([]);
  });

  test('reports a missing file', async () => {
    await expect(
      getStore().downloadFile('a', TARGET_PATH),
    ).rejects.toMatchObject({reason: 'missingFile'});
  });
});

describe('Drive', () => {
  test('continues a large upload from what the server stored', async () => {
    const content = randomBytes(UPLOAD_CHUNK_BYTES + 1000);
    files.set(getAbsolutePath(SOURCE_PATH), content);
    server.maxStoredBytesPerChunk = UPLOAD_CHUNK_BYTES / 2;

    await drive.uploadFile('a', SOURCE_PATH);

    expect([...server.files.values()][0].content.equals(content)).toBe(true);
  });

  test('stops an upload when its task is canceled', async () => {
    const task = createTask({signal: {aborted: true}});

    await expect(
      drive.uploadFile('a', SOURCE_PATH, task),
    ).rejects.toBeInstanceOf(CanceledError);
  });

  test('renews an expired token', async () => {
    await drive.uploadFile('a', SOURCE_PATH);

    server.expireTokens();

    expect(await drive.listNames()).toEqual(['a']);
  });

  test('is signed out, without a dialog, once access is revoked', async () => {
    await drive.signIn();
    server.hasConsent = false;
    server.expireTokens();

    await expect(drive.listNames()).rejects.toMatchObject({
      reason: 'signedOut',
    });
  });

  test.each([
    [403, 'storageQuotaExceeded', 'storageFull'],
    [403, 'userRateLimitExceeded', 'unreachable'],
    [429, 'rateLimitExceeded', 'unreachable'],
    [503, 'backendError', 'unreachable'],
    [403, 'insufficientPermissions', 'signedOut'],
  ])('maps %d %s to %s', async (status, driveReason, reason) => {
    server.injectedReplies.push(createErrorReply(status, driveReason));

    await expect(drive.uploadFile('a', SOURCE_PATH)).rejects.toMatchObject({
      reason,
    });
  });

  test.each([
    [createErrorReply(404, 'notFound'), 'missingFile'],
    [{status: 200, body: 'cont'}, 'unreachable'],
  ])('never takes the reply %j as the file', async (reply, reason) => {
    await drive.uploadFile('a', SOURCE_PATH);
    await drive.listNames();
    server.injectedReplies.push(reply);

    await expect(drive.downloadFile('a', TARGET_PATH)).rejects.toMatchObject({
      reason,
    });
  });

  test('cancels a stalled request', async () => {
    await drive.signIn();
    jest.useFakeTimers({doNotFake: ['nextTick']});

    const listing = drive.listNames();
    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    await expect(listing).rejects.toMatchObject({reason: 'unreachable'});
  });
});

describe('iCloud', () => {
  test('reports a device with no account', async () => {
    iCloud.state.isSignedIn = false;

    await expect(iCloudStore.signIn()).rejects.toMatchObject({
      reason: 'signedOut',
    });
  });

  test.each([
    [4354, 'storageFull'],
    [4355, 'unreachable'],
  ])('reports the background upload error %d as %s', async (code, reason) => {
    await iCloudStore.uploadFile('a', SOURCE_PATH);
    iCloud.state.uploadErrorCode = code;
    await iCloudStore.listNames();

    await expect(iCloudStore.checkUploads!()).rejects.toMatchObject({reason});
  });

  test('gives up on a read that blocks', async () => {
    jest.useFakeTimers();
    iCloud.module.downloadFile = () => new Promise(() => {});

    const download = iCloudStore.downloadFile('a', TARGET_PATH);
    jest.advanceTimersByTime(ICLOUD_TIMEOUT_MS);

    await expect(download).rejects.toMatchObject({reason: 'unreachable'});
  });
});
