import mapKeys from 'lodash-es/mapKeys';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {SyncError} from '../../domain/sync/SyncError';
import {getErrorMessage} from '../../domain/text/getErrorMessage';
import type {FileStore} from '../../services/FileStore';
import {getAbsolutePath} from '../files/absolutePaths';

/** On Android, a download to a file has no read timeout of its own. */
export const STALL_TIMEOUT_MS = 60_000;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  bodyText?: string;
  /** FileStore paths. Their content never passes through JavaScript. */
  bodyPath?: string;
  responsePath?: string;
}

export interface HttpResponse {
  status: number;
  /** With lower-case names. */
  headers: Record<string, string | undefined>;
  /** Empty after a successful download. */
  text: string;
}

/** Resolves for every HTTP status. A failed or stalled connection rejects with SyncError. */
export async function sendRequest(
  fileStore: FileStore,
  {method, url, headers, bodyText, bodyPath, responsePath}: HttpRequest,
): Promise<HttpResponse> {
  const request = ReactNativeBlobUtil.config({
    // A resumable upload answers a chunk with 308, which is not a redirect.
    followRedirect: method === 'GET',
    ...(responsePath && {path: getAbsolutePath(responsePath)}),
  }).fetch(
    method,
    url,
    headers,
    bodyPath ? ReactNativeBlobUtil.wrap(getAbsolutePath(bodyPath)) : bodyText,
  );

  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  function restartStallTimer() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => request.cancel(), STALL_TIMEOUT_MS);
  }
  restartStallTimer();
  request.progress(restartStallTimer).uploadProgress(restartStallTimer);

  const response = await request
    .catch(error => {
      throw new SyncError('unreachable', getErrorMessage(error));
    })
    .finally(() => clearTimeout(stallTimer));

  const {status, headers: responseHeaders} = response.info();
  let text = '';
  if (!responsePath) {
    text = await response.text();
  } else if (status >= 400) {
    // The library saves an error's body as the file.
    text = await fileStore.readText(responsePath);
  }
  return {
    status,
    headers: mapKeys(responseHeaders, (_value, name) => name.toLowerCase()),
    text,
  };
}
