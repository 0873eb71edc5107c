import {watchState, type StoreContext} from '../StoreContext';
import {createSessionTask} from './createSessionTask';
import {runSyncSession, type SessionResult} from './runSyncSession';
import {syncStateChanged, type SyncProblem} from './slice';
import {createSyncProblem} from './thunks';

export const EDIT_DELAY_MS = 10_000;
const POLL_INTERVAL_MS = 120_000;
const FIRST_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 900_000;

function getSessionProblem({
  hasNewerFormat,
  isIncomplete,
}: SessionResult): SyncProblem | null {
  if (hasNewerFormat) {
    return {kind: 'newerFormat'};
  }
  return isIncomplete ? {kind: 'incomplete'} : null;
}

/**
 * While sync is on, runs one session at a time: after edits, on request, periodically,
 * and with backoff after a failure. None runs while a live tool is on screen, where
 * it would delay packets and could replace the patch that is being output.
 */
export function startSyncScheduler(context: StoreContext): void {
  const {store} = context;
  const {clock, lifecycle, wakeLock} = context.services;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueTimeMs = Infinity;
  let failureCount = 0;
  let controller: AbortController | undefined;

  /** Only ever brings the next session forward. */
  function scheduleSession(delayMs: number) {
    const timeMs = clock.getMonotonicTimeMs();
    dueTimeMs = Math.min(dueTimeMs, timeMs + delayMs);
    clearTimeout(timer);
    if (
      controller ||
      wakeLock.isHeld.getValue() ||
      !store.getState().sync.isEnabled
    ) {
      return;
    }
    // Android stops timers in the background, so a due session starts without one.
    if (dueTimeMs <= timeMs) {
      runSession();
    } else {
      timer = setTimeout(runSession, dueTimeMs - timeMs);
    }
  }

  async function runSession() {
    controller = new AbortController();
    const {signal} = controller;
    dueTimeMs = Infinity;
    store.dispatch(syncStateChanged({isRunning: true}));
    let outcome;
    try {
      const result = await runSyncSession(
        context,
        createSessionTask(lifecycle, signal),
      );
      outcome = {
        problem: getSessionProblem(result),
        lastSyncedAt: clock.getTimeMs(),
      };
      failureCount = 0;
    } catch (error) {
      outcome = {problem: createSyncProblem(error)};
      failureCount += signal.aborted ? 0 : 1;
    }
    store.dispatch(
      syncStateChanged({isRunning: false, ...(signal.aborted ? {} : outcome)}),
    );
    controller = undefined;
    scheduleSession(
      failureCount === 0
        ? POLL_INTERVAL_MS
        : Math.min(
            MAX_RETRY_DELAY_MS,
            FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
          ),
    );
  }

  watchState(
    store,
    state => state.sync.requestCount,
    () => scheduleSession(0),
  );
  watchState(
    store,
    state => state.records,
    () => {
      if (failureCount === 0) {
        scheduleSession(EDIT_DELAY_MS);
      }
    },
  );
  watchState(
    store,
    state => state.sync.isEnabled,
    isEnabled => {
      if (!isEnabled) {
        clearTimeout(timer);
        controller?.abort();
      }
    },
  );
  wakeLock.isHeld.subscribe(isHeld => {
    if (isHeld && controller) {
      controller.abort();
      scheduleSession(0);
    } else {
      scheduleSession(POLL_INTERVAL_MS);
    }
  });
  // Leaving the app sends the last edits, and returning fetches the other devices'.
  lifecycle.isForeground.subscribe(() => scheduleSession(0));

  store.dispatch(syncStateChanged({isRunning: false}));
  scheduleSession(0);
}
