/** Short enough to follow the drift between two clocks, and a loss of samples. */
const WINDOW_MS = 2000;

/**
 * Estimates when an audio stream's first sample occurred on another clock.
 * Events are only ever late, so the least delayed recent one is the best.
 */
export class StreamStartEstimator {
  private observations: {timeMs: number; startTimeMs: number}[] = [];

  /** At timeMs, the stream had reached elapsedMs. */
  addObservation(timeMs: number, elapsedMs: number): void {
    const startTimeMs = timeMs - elapsedMs;
    // An older observation with a later start can never be the minimum again.
    this.observations = this.observations.filter(
      older =>
        older.timeMs > timeMs - WINDOW_MS && older.startTimeMs < startTimeMs,
    );
    this.observations.push({timeMs, startTimeMs});
  }

  /** Requires at least one observation. */
  getStartTimeMs(): number {
    return this.observations[0].startTimeMs;
  }
}
