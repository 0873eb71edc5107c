import {LibraryError} from '../../domain/fixtures/library';
import type {Task} from '../../domain/tasks/Task';
import {getErrorMessage} from '../../domain/text/getErrorMessage';

const POLL_INTERVAL_MS = 200;
/** Android has no read timeout on a download to a file. */
export const STALL_TIMEOUT_MS = 60_000;

interface PendingRequest<Response> {
  response: Promise<Response>;
  abort: () => void;
  getReceivedBytes?: () => number;
}

/** Waits for a response, and aborts the request when task is canceled or the transfer stalls. */
export function superviseRequest<Response>(
  request: PendingRequest<Response>,
  task: Task,
): Promise<Response> {
  let timer: ReturnType<typeof setInterval>;
  return new Promise<Response>((resolve, reject) => {
    let lastReceivedBytes = 0;
    let stalledMs = 0;

    function abortRequest(reason: unknown) {
      reject(reason);
      request.abort();
    }

    timer = setInterval(() => {
      task.yieldIfDue().catch(abortRequest);
      const receivedBytes = request.getReceivedBytes?.() ?? 0;
      stalledMs =
        receivedBytes === lastReceivedBytes ? stalledMs + POLL_INTERVAL_MS : 0;
      lastReceivedBytes = receivedBytes;
      if (stalledMs >= STALL_TIMEOUT_MS) {
        abortRequest(
          new LibraryError(
            'unreachable',
            `No data arrived for ${STALL_TIMEOUT_MS} ms`,
          ),
        );
      }
    }, POLL_INTERVAL_MS);

    request.response.then(resolve, error =>
      reject(new LibraryError('unreachable', getErrorMessage(error))),
    );
  }).finally(() => clearInterval(timer));
}
