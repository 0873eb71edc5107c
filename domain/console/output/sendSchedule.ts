/** E1.31 and Art-Net both ask for a repeat every 800 to 1000 ms. */
export const KEEP_ALIVE_INTERVAL_MS = 850;
/** A change is sent this many times in a row, in case a packet is lost. */
const CHANGE_SEND_COUNT = 4;

function createWordView({buffer, byteOffset, length}: Uint8Array): Int32Array {
  return new Int32Array(buffer, byteOffset, length / 4);
}

function areWordsEqual(first: Int32Array, second: Int32Array): boolean {
  for (let index = first.length - 1; index >= 0; index--) {
    if (first[index] !== second[index]) {
      return false;
    }
  }
  return true;
}

/** Returns a function that takes each frame's 512 slots and says whether to send them. It keeps slots. */
export function createSendSchedule() {
  let previousWords: Int32Array | null = null;
  let sendCount = 0;
  let lastSendTimeMs = 0;

  return function shouldSend(slots: Uint8Array, timeMs: number): boolean {
    const words = createWordView(slots);
    if (!previousWords || !areWordsEqual(words, previousWords)) {
      previousWords = words;
      sendCount = 0;
    }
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
