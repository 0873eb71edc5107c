import {TurboModuleRegistry, type TurboModule} from 'react-native';
import {LibraryError, type LibraryFailure} from '../../domain/fixtures/library';
import type {
  GdtfShareApi,
  ShareDownload,
} from '../../services/fixture-library/FixtureLibrary';
import {sendRequest} from '../http/sendRequest';
import {superviseRequest} from '../http/superviseRequest';

const STATUS_FAILURES: Record<number, LibraryFailure> = {
  401: 'unauthorized',
  404: 'notFound',
};
// fetch joins Set-Cookie headers with commas. A date in Expires has a comma too, but no "=" after it.
const COOKIE_PAIR_PATTERN = /(?:^|,)\s*([^\s=;,]+)=([^;,]*)/g;

interface NetworkingModule extends TurboModule {
  clearCookies(callback: () => void): void;
}

function createConnectionError(message: string) {
  return new LibraryError('unreachable', message);
}

function assertSuccess(url: string, status: number) {
  if (status !== 200) {
    throw new LibraryError(
      STATUS_FAILURES[status] ?? 'invalidResponse',
      `${url} answered with status ${status}`,
    );
  }
}

/** The last value of a repeated name wins, as when a server replaces the session id on login. */
function createCookieHeader(setCookieHeader: string): string {
  const pairs = new Map(
    [...setCookieHeader.matchAll(COOKIE_PAIR_PATTERN)].map(
      ([, name, value]) => [name, `${name}=${value}`],
    ),
  );
  return [...pairs.values()].join('; ');
}

async function downloadToFile(
  url: string,
  {cookie, targetPath, expectedBytes, task}: ShareDownload,
) {
  const {status} = await sendRequest(
    {
      method: 'GET',
      url,
      headers: {Cookie: cookie},
      responsePath: targetPath,
      onDownloadProgress: (received, total) =>
        task.reportProgress(
          received / Math.max(total > 0 ? total : expectedBytes, received, 1),
        ),
    },
    {task, createConnectionError},
  );
  assertSuccess(url, status);
}

/** baseUrl ends with a slash. */
export function createGdtfShareApi(baseUrl: string): GdtfShareApi {
  return {
    async logIn({userName, password}, task) {
      const url = `${baseUrl}login.php`;
      const controller = new AbortController();
      const pendingResponse = fetch(url, {
        method: 'POST',
        headers: {'Content-Type': 'application/json'},
        body: JSON.stringify({user: userName, password}),
        // Keeps the session out of the platform's cookie store.
        credentials: 'omit',
        signal: controller.signal,
      });
      const response = await superviseRequest(
        {response: pendingResponse, abort: () => controller.abort()},
        {task, createConnectionError},
      );
      assertSuccess(url, response.status);
      const cookie = createCookieHeader(
        response.headers.get('set-cookie') ?? '',
      );
      if (cookie === '') {
        throw new LibraryError('invalidResponse', `${url} set no cookie`);
      }
      return cookie;
    },

    downloadList: download => downloadToFile(`${baseUrl}getList.php`, download),

    downloadRevision: (revisionId, download) =>
      downloadToFile(`${baseUrl}downloadFile.php?rid=${revisionId}`, download),

    clearCookies: () =>
      new Promise(resolve =>
        TurboModuleRegistry.getEnforcing<NetworkingModule>(
          'Networking',
        ).clearCookies(() => resolve()),
      ),
  };
}
