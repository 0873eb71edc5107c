import {createObservable} from '../../domain/events/Observable';
import {createTemporaryPath} from '../../domain/files/paths';
import {LibraryError, searchLibrary} from '../../domain/fixtures/library';
import type {Task} from '../../domain/tasks/Task';
import {readShareList} from '../../formats/gdtf-share/readShareList';
import type {CoreServices} from '../CoreServices';
import type {FixtureLibrary, GdtfShareApi} from './FixtureLibrary';
import {readCachedList, writeCachedList, type FixtureList} from './listCache';

const SESSION_KEY = 'gdtfShareSession';
const MAX_LIST_AGE_MS = 24 * 60 * 60 * 1000;
const TYPICAL_LIST_BYTES = 7_000_000;

interface Session {
  userName: string;
  cookie: string;
}

/** The session, the cached list and search, on top of the API's three calls. */
export function createFixtureLibrary(
  api: GdtfShareApi,
  {clock, fileStore, secretStore}: CoreServices,
): FixtureLibrary {
  const userName = createObservable<string | null | undefined>(undefined);
  const listFetchedAt = createObservable<number | null>(null);
  let list: FixtureList | null = null;

  function setList(nextList: FixtureList | null) {
    list = nextList;
    listFetchedAt.setValue(nextList && nextList.fetchedAt);
  }

  async function readSession(): Promise<Session | null> {
    const json = await secretStore.getSecret(SESSION_KEY);
    return json === null ? null : JSON.parse(json);
  }

  /** Runs transfer with the session cookie and a new temporary path, which it returns. */
  async function downloadFile(
    extension: string,
    transfer: (target: {cookie: string; targetPath: string}) => Promise<void>,
  ): Promise<string> {
    const session = await readSession();
    if (!session) {
      throw new LibraryError('unauthorized', 'The keychain holds no session');
    }
    const targetPath = createTemporaryPath(extension);
    try {
      await transfer({cookie: session.cookie, targetPath});
      return targetPath;
    } catch (error) {
      await fileStore.deletePath(targetPath);
      throw error;
    }
  }

  async function refreshList(task: Task) {
    const path = await downloadFile('json', target =>
      api.downloadList({...target, expectedBytes: TYPICAL_LIST_BYTES, task}),
    );
    const json = await fileStore.readText(path);
    await fileStore.deletePath(path);
    const freshList = {
      fetchedAt: clock.getTimeMs(),
      fixtures: await readShareList(json, task),
    };
    setList(freshList);
    await writeCachedList(fileStore, freshList);
  }

  return {
    userName,
    listFetchedAt,

    async restoreSession() {
      userName.setValue((await readSession())?.userName ?? null);
    },

    async signIn(credentials, task) {
      await api.clearCookies();
      const session: Session = {
        userName: credentials.userName,
        cookie: await api.logIn(credentials, task),
      };
      await secretStore.setSecret(SESSION_KEY, JSON.stringify(session));
      userName.setValue(session.userName);
    },

    async signOut() {
      await secretStore.deleteSecret(SESSION_KEY);
      await api.clearCookies();
      userName.setValue(null);
    },

    async loadList(task) {
      setList(list ?? (await readCachedList(fileStore)));
      if (
        !list ||
        Math.abs(clock.getTimeMs() - list.fetchedAt) >= MAX_LIST_AGE_MS
      ) {
        await refreshList(task);
      }
    },

    search: query => searchLibrary(list?.fixtures ?? [], query),

    get: fixtureId => list?.fixtures.find(({id}) => id === fixtureId),

    download: ({id, sizeBytes}, task) =>
      downloadFile('gdtf', target =>
        api.downloadRevision(id, {...target, expectedBytes: sizeBytes, task}),
      ),
  };
}
