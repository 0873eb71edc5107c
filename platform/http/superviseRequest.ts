import type {Task} from '../../domain/tasks/Task';
import {getErrorMessage} from '../../domain/text/getErrorMessage';

const POLL_INTERVAL_MS = 200;
/** Android has no read timeout on a download to a file. */
export const STALL_TIMEOUT_MS = 60_000;

interface PendingRequest<Response> {
  response: Promise<Response>;
  abort: () => void;
  /** The request has stalled while this stays the same. */
  getProgressEventCount?: () => number;
}

export interface SupervisionOptions {
  task?: Task;
  /** Creates the caller's error for a failed or stalled connection. */
  createConnectionError: (message: string) => Error;
}

/** Waits for a response, and aborts the request when task is canceled or the transfer stalls. */
export function superviseRequest<Response>(
  request: PendingRequest<Response>,
  {task, createConnectionError}: SupervisionOptions,
): Promise<Response> {
  let timer: ReturnType<typeof setInterval>;
  return new Promise<Response>((resolve, reject) => {
    let previousEventCount = 0;
    let stalledMs = 0;

    function abortRequest(reason: unknown) {
      reject(reason);
      request.abort();
    }

    timer = setInterval(() => {
      task?.yieldIfDue().catch(abortRequest);
      const eventCount = request.getProgressEventCount?.() ?? 0;
      stalledMs =
        eventCount === previousEventCount ? stalledMs + POLL_INTERVAL_MS : 0;
      previousEventCount = eventCount;
      if (stalledMs >= STALL_TIMEOUT_MS) {
        abortRequest(
          createConnectionError(
            `No data was transferred for ${STALL_TIMEOUT_MS} ms`,
          ),
        );
      }
    }, POLL_INTERVAL_MS);

    request.response.then(resolve, error =>
      reject(createConnectionError(getErrorMessage(error))),
    );
  }).finally(() => clearInterval(timer));
}
