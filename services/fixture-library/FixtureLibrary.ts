import type {Observable} from '../../domain/events/Observable';
import type {
  LibraryFixture,
  LibraryRevision,
} from '../../domain/fixtures/library';
import type {Task} from '../../domain/tasks/Task';

export interface Credentials {
  userName: string;
  password: string;
}

/** GDTF Share. A failed call rejects with LibraryError. */
export interface FixtureLibrary {
  /** Null when signed out, and undefined until restoreSession has finished. */
  userName: Observable<string | null | undefined>;
  /** When the loaded list was fetched, in Unix milliseconds. Null with no list. */
  listFetchedAt: Observable<number | null>;
  restoreSession(): Promise<void>;
  signIn(credentials: Credentials, task: Task): Promise<void>;
  signOut(): Promise<void>;
  /** Loads the cached list, then replaces it if it is over a day old. */
  loadList(task: Task): Promise<void>;
  /** Searches the loaded list on the device. */
  search(query: string): LibraryFixture[];
  get(fixtureId: string): LibraryFixture | undefined;
  /** Resolves to the temporary path of the .gdtf file. A failure leaves no file. */
  download(revision: LibraryRevision, task: Task): Promise<string>;
}

export interface ShareDownload {
  /** The value of the Cookie header. */
  cookie: string;
  targetPath: string;
  /** Measures progress when the server states no length. */
  expectedBytes: number;
  task: Task;
}

/** The three calls of the GDTF Share API. */
export interface GdtfShareApi {
  /** Resolves to the session cookie. */
  logIn(credentials: Credentials, task: Task): Promise<string>;
  downloadList(download: ShareDownload): Promise<void>;
  downloadRevision(revisionId: number, download: ShareDownload): Promise<void>;
  /** Removes any copy of the session from the platform's cookie store. */
  clearCookies(): Promise<void>;
}
