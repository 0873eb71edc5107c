import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Repeats assertion until it stops throwing. After timeoutMs it throws the last error. */
export async function waitUntil(
  assertion: () => unknown,
  timeoutMs = 20_000,
): Promise<void> {
  const deadlineMs = Date.now() + timeoutMs;
  for (;;) {
    try {
      await assertion();
      return;
    } catch (error) {
      if (Date.now() > deadlineMs) {
        throw error;
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
