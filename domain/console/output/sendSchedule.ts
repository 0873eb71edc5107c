/** E1.31 and Art-Net both ask for a repeat every 800 to 1000 ms. */
const KEEP_ALIVE_INTERVAL_MS = 850;
/** A change is sent this many times in a row, in case a packet is lost. */
const CHANGE_SEND_COUNT = 4;

function createWordView({buffer, byteOffset, length}: Uint8Array): Int32Array {
  return new Int32Array(buffer, byteOffset, length / 4);
}

function areSlotsEqual(first: Uint8Array, second: Uint8Array): boolean {
  if (first === second) {
    return true;
  }
  const firstWords = createWordView(first);
  const secondWords = createWordView(second);
  for (let index = firstWords.length - 1; index >= 0; index--) {
    if (firstWords[index] !== secondWords[index]) {
      return false;
    }
  }
  return true;
}

/** Returns a function that takes each frame's 512 slots and says whether to send them. It keeps slots. */
export function createSendSchedule() {
  let previousSlots: Uint8Array | null = null;
  let sendCount = 0;
  let lastSendTimeMs = 0;

  return function shouldSend(slots: Uint8Array, timeMs: number): boolean {
    if (!previousSlots || !areSlotsEqual(slots, previousSlots)) {
      sendCount = 0;
    }
    previousSlots = slots;
    const isDue =
      sendCount < CHANGE_SEND_COUNT ||
      timeMs - lastSendTimeMs >= KEEP_ALIVE_INTERVAL_MS;
    if (isDue) {
      sendCount += 1;
      lastSendTimeMs = timeMs;
    }
    return isDue;
  };
}

/** Returns a function that is true on its first call, and then once every intervalMs. */
export function createIntervalSchedule(intervalMs: number) {
  let nextTimeMs = -Infinity;
  return function isDue(timeMs: number): boolean {
    if (timeMs < nextTimeMs) {
      return false;
    }
    nextTimeMs = timeMs + intervalMs;
    return true;
  };
}
