/** Just under 15 paints a second. */
export const PAINT_INTERVAL_MS = 67;
/** Above the interval by more than the display frame to which timers are aligned. */
const LATE_TICK_MS = 100;
const MAX_BACKOFF_MS = 500;

/** After a paint that delays the next tick, it skips paints for as long again, so that touches and packets are handled. */
export function createPaintThrottle() {
  /** Null unless the previous tick painted. */
  let paintTimeMs: number | null = null;
  let backoffEndMs = -Infinity;

  return {
    /** Call it once per tick, with the monotonic time. */
    shouldPaint(timeMs: number): boolean {
      const elapsedMs = timeMs - (paintTimeMs ?? timeMs);
      if (elapsedMs > LATE_TICK_MS) {
        backoffEndMs = timeMs + Math.min(elapsedMs, MAX_BACKOFF_MS);
      }
      paintTimeMs = timeMs >= backoffEndMs ? timeMs : null;
      return paintTimeMs !== null;
    },
  };
}
