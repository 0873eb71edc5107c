import mapKeys from 'lodash-es/mapKeys';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {getAbsolutePath} from '../files/absolutePaths';
import {superviseRequest, type SupervisionOptions} from './superviseRequest';

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  bodyText?: string;
  /** FileStore paths. Their content never passes through JavaScript. */
  bodyPath?: string;
  responsePath?: string;
  /** totalBytes is -1 for a compressed or chunked response. */
  onDownloadProgress?: (receivedBytes: number, totalBytes: number) => void;
}

export interface HttpResponse {
  status: number;
  /** With lower-case names. */
  headers: Record<string, string | undefined>;
  /** Empty when the body went to responsePath, which receives it for every status. */
  text: string;
}

/** Resolves for every HTTP status. */
export async function sendRequest(
  request: HttpRequest,
  options: SupervisionOptions,
): Promise<HttpResponse> {
  const {method, url, bodyText, bodyPath, responsePath} = request;
  const transfer = ReactNativeBlobUtil.config({
    // A resumable upload answers a chunk with 308, which is not a redirect.
    followRedirect: method === 'GET',
    ...(responsePath && {path: getAbsolutePath(responsePath)}),
  }).fetch(
    method,
    url,
    request.headers,
    bodyPath ? ReactNativeBlobUtil.wrap(getAbsolutePath(bodyPath)) : bodyText,
  );

  // Android reports 0 bytes throughout a response of unknown length, so events are counted.
  let progressEventCount = 0;
  transfer
    .uploadProgress(() => {
      progressEventCount++;
    })
    .progress((byteCount, totalBytes) => {
      progressEventCount++;
      request.onDownloadProgress?.(byteCount, totalBytes);
    });
  const response = await superviseRequest(
    {
      response: transfer,
      abort: () => transfer.cancel(),
      getProgressEventCount: () => progressEventCount,
    },
    options,
  );

  const {status, headers} = response.info();
  return {
    status,
    headers: mapKeys(headers, (_value, name) => name.toLowerCase()),
    text: responsePath ? '' : await response.text(),
  };
}
