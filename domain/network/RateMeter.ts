const WINDOW_MS = 1000;
/** Packets closer than this were queued, and delivered in one burst. */
const BURST_INTERVAL_MS = 4;
/** The first packets queue up while the screen mounts. */
const START_DELAY_MS = 400;

export type RateMeter = ReturnType<typeof createRateMeter>;

/** A stall of the JavaScript thread delays all but the last packet of a burst, so only that one bounds a window. */
export function createRateMeter() {
  let firstTimeMs: number | null = null;
  let previousTimeMs = Infinity;
  let windowStartMs: number | null = null;
  let packetCount = 0;

  return {
    /** Returns packets per second when a window has ended, and otherwise null. */
    countPacket(timeMs: number): number | null {
      let packetsPerSecond: number | null = null;
      firstTimeMs ??= timeMs;
      if (
        timeMs - previousTimeMs >= BURST_INTERVAL_MS &&
        previousTimeMs - firstTimeMs >= START_DELAY_MS
      ) {
        windowStartMs ??= previousTimeMs;
        const elapsedMs = previousTimeMs - windowStartMs;
        if (elapsedMs >= WINDOW_MS) {
          packetsPerSecond = (packetCount * 1000) / elapsedMs;
          windowStartMs = previousTimeMs;
          packetCount = 0;
        }
      }
      if (windowStartMs !== null) {
        packetCount += 1;
      }
      previousTimeMs = timeMs;
      return packetsPerSecond;
    },
  };
}
