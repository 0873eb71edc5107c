import type {SampleHistory} from './SampleHistory';

const PHASE_GAIN = 0.03;
const FREQUENCY_GAIN = 0.0005;
const POWER_SMOOTHING = 1 / 16;
/** Bounds the effect of a click or a jump in level. */
const MAX_TIMING_ERROR = 2;

type EdgeListener = (edge: number, position: number) => void;

/**
 * A phase-locked loop that measures the signal's edge at every half bit. An edge is the sum of the
 * half bit after a position, less that of the one before it. This matched filter also rejects DC and hum.
 */
export class HalfBitClock {
  private meanPower = 0;
  private earlyEdge = 0;

  /** period is in samples. A negative period runs backward through history. */
  constructor(
    private readonly history: SampleHistory,
    private position: number,
    private period: number,
  ) {}

  /** Returns a clock that runs the other way, from the last half bit measured. */
  createReversed(): HalfBitClock {
    const clock = new HalfBitClock(
      this.history,
      this.position - this.period,
      -this.period,
    );
    clock.meanPower = this.meanPower;
    clock.earlyEdge = this.earlyEdge;
    return clock;
  }

  /** Measures every half bit that needs no sample beyond limitPosition. */
  advanceTo(limitPosition: number, onEdge?: EdgeListener): void {
    const {history} = this;
    // Half a period apart. Index 2 is at position.
    const integrals = [0, 0, 0, 0, 0, 0];
    let {position, period, meanPower, earlyEdge} = this;
    while ((limitPosition - position) / period > 1.5) {
      history.readIntegrals(position - period, period / 2, integrals);
      const edge = integrals[0] - 2 * integrals[2] + integrals[4];
      const lateEdge = integrals[1] - 2 * integrals[3] + integrals[5];
      onEdge?.(edge, position);

      // Early-late detector: the error is positive when the edge peaks after position.
      meanPower += (edge * edge - meanPower) * POWER_SMOOTHING;
      let error =
        meanPower > 0 ? (edge * (lateEdge - earlyEdge)) / meanPower : 0;
      if (error > MAX_TIMING_ERROR || error < -MAX_TIMING_ERROR) {
        error = Math.sign(error) * MAX_TIMING_ERROR;
      }
      position += period * (1 + PHASE_GAIN * error);
      period *= 1 + FREQUENCY_GAIN * error;
      earlyEdge = lateEdge;
    }
    Object.assign(this, {position, period, meanPower, earlyEdge});
  }
}
