import {NativeModules} from 'react-native';
import {TEST_LOGIN} from '../../dev/stand-ins/fixture-library/sampleShareApi';
import {CanceledError, createTask} from '../../domain/tasks/Task';
import {createFixtureLibrary} from '../../services/fixture-library/createFixtureLibrary';
import {createCoreFakes} from '../../test/fakes/core';
import {
  SERVED_FILE_TEXT,
  startShareServer,
} from '../../test/fakes/fixture-library/startShareServer';
import {resetFileSystem} from '../../test/fakes/libraries/blobUtil';
import {fileStore} from '../files/fileStore';
import {createGdtfShareApi} from './gdtfShareApi';

jest.mock('react-native-blob-util', () =>
  require('../../test/fakes/libraries/blobUtilHttp'),
);

const DAY_MS = 24 * 60 * 60 * 1000;

let server: Awaited<ReturnType<typeof startShareServer>>;
let core: ReturnType<typeof createCoreFakes>;

beforeEach(async () => {
  resetFileSystem();
  NativeModules.Networking.clearCookies = jest.fn(callback => callback(true));
  core = {...createCoreFakes(), fileStore};
  server = await startShareServer();
});

afterEach(() => server.stop());

function createLibrary() {
  return createFixtureLibrary(createGdtfShareApi(server.baseUrl), core);
}

async function openLibrary() {
  const library = createLibrary();
  await library.signIn(TEST_LOGIN, createTask());
  await library.loadList(createTask());
  return {library, revision: library.search('spot')[0].revisions[0]};
}

test('stores the session cookie and never the password', async () => {
  await createLibrary().signIn(TEST_LOGIN, createTask());

  expect([...core.secretStore.secrets.values()]).toEqual([
    '{"userName":"crew","cookie":"PHPSESSID=second"}',
  ]);
});

test('rejects a wrong password as unauthorized', async () => {
  await expect(
    createLibrary().signIn({...TEST_LOGIN, password: 'wrong'}, createTask()),
  ).rejects.toMatchObject({failure: 'unauthorized'});
});

test('restores the session after a restart', async () => {
  await openLibrary();
  const library = createLibrary();

  await library.restoreSession();

  expect(library.userName.getValue()).toBe('crew');
});

test('clears the keychain and the platform cookies on sign-out', async () => {
  const {library} = await openLibrary();
  NativeModules.Networking.clearCookies.mockClear();

  await library.signOut();

  expect(core.secretStore.secrets.size).toBe(0);
  expect(NativeModules.Networking.clearCookies).toHaveBeenCalled();
});

test.each([
  [0.9, 1],
  [1.1, 2],
])(
  'after %p days has requested the list %i times',
  async (dayCount, requestCount) => {
    await openLibrary();
    jest
      .spyOn(core.clock, 'getTimeMs')
      .mockReturnValue(Date.now() + dayCount * DAY_MS);

    await createLibrary().loadList(createTask());

    expect(server.state.listRequestCount).toBe(requestCount);
  },
);

test('keeps a stale list searchable when its refresh fails', async () => {
  await openLibrary();
  jest.spyOn(core.clock, 'getTimeMs').mockReturnValue(Date.now() + 2 * DAY_MS);
  server.state.isSessionValid = false;
  const library = createLibrary();

  await expect(library.loadList(createTask())).rejects.toMatchObject({
    failure: 'unauthorized',
  });

  expect(library.search('acme')).toHaveLength(1);
});

test('downloads a revision', async () => {
  const {library, revision} = await openLibrary();

  const path = await library.download(revision, createTask());

  expect(await fileStore.readText(path)).toBe(SERVED_FILE_TEXT);
});

test.each([
  ['unauthorized', {isSessionValid: false}, 7],
  ['notFound', {}, 8],
  ['unreachable', {transfer: 'interrupted'}, 7],
])('leaves no file after the failure %s', async (failure, serverState, id) => {
  const {library, revision} = await openLibrary();
  Object.assign(server.state, serverState);

  await expect(
    library.download({...revision, id}, createTask()),
  ).rejects.toMatchObject({failure});

  expect(await fileStore.listFiles('tmp')).toEqual([]);
});

test('cancels a stalled download', async () => {
  const {library, revision} = await openLibrary();
  server.state.transfer = 'stalled';
  const controller = new AbortController();
  const download = library.download(
    revision,
    createTask({signal: controller.signal}),
  );

  controller.abort();

  await expect(download).rejects.toBeInstanceOf(CanceledError);
});
