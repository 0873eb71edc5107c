import type {Spec} from '@trimheight/drive-auth';
import {SyncError, type SyncErrorReason} from '../../domain/sync/SyncError';
import type {Task} from '../../domain/tasks/Task';
import {getErrorMessage} from '../../domain/text/getErrorMessage';
import type {FileStore} from '../../services/FileStore';
import {
  sendRequest,
  type HttpRequest,
  type HttpResponse,
} from '../http/sendRequest';

const MAX_ERROR_TEXT_LENGTH = 300;

interface DriveRequest extends HttpRequest {
  task?: Task;
}

function createUnreachableSyncError(message: string) {
  return new SyncError('unreachable', message);
}

// The body is searched as text, because a proxy's error page is not JSON.
function getErrorReason({status, text}: HttpResponse): SyncErrorReason | null {
  if (status === 401 || text.includes('insufficientPermissions')) {
    return 'signedOut';
  }
  if (text.includes('storageQuotaExceeded')) {
    return 'storageFull';
  }
  if (status === 429 || status >= 500 || /rateLimitExceeded/i.test(text)) {
    return 'unreachable';
  }
  return status === 404 ? 'missingFile' : null;
}

/** Sends authorized requests. It renews a rejected token once, and rejects on an error status. */
export function createDriveClient(authModule: Spec, fileStore: FileStore) {
  let token: string | null = null;

  async function requestToken(isInteractive: boolean): Promise<string> {
    token = await authModule.requestToken(isInteractive).catch(error => {
      throw createUnreachableSyncError(getErrorMessage(error));
    });
    if (!token) {
      throw new SyncError('signedOut', 'Drive access has not been granted');
    }
    return token;
  }

  async function sendWithToken(
    {task, ...request}: DriveRequest,
    accessToken: string,
  ) {
    const headers = {
      ...request.headers,
      Authorization: `Bearer ${accessToken}`,
    };
    const response = await sendRequest(
      {...request, headers},
      {task, createConnectionError: createUnreachableSyncError},
    );
    return request.responsePath && response.status >= 400
      ? {...response, text: await fileStore.readText(request.responsePath)}
      : response;
  }

  async function sendAuthorized(request: DriveRequest): Promise<HttpResponse> {
    const firstToken = token ?? (await requestToken(false));
    let response = await sendWithToken(request, firstToken);
    if (response.status === 401) {
      await authModule.clearToken(firstToken);
      response = await sendWithToken(request, await requestToken(false));
    }
    if (response.status < 400) {
      return response;
    }
    const reason = getErrorReason(response);
    const message = `Drive answered ${response.status}: ${response.text.slice(0, MAX_ERROR_TEXT_LENGTH)}`;
    throw reason ? new SyncError(reason, message) : new Error(message);
  }

  return {requestToken, sendAuthorized};
}
