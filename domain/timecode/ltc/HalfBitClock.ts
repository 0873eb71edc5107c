import type {SampleHistory} from './SampleHistory';

const PHASE_GAIN = 0.03;
const FREQUENCY_GAIN = 0.0005;
const POWER_SMOOTHING = 1 / 16;
/** Bounds the effect of a click or a jump in level. */
const MAX_TIMING_ERROR = 2;

export type EdgeListener = (edge: number, position: number) => void;

/** A phase-locked loop that measures the signal's edge at every half bit. */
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
    let {position, period, meanPower, earlyEdge} = this;
    while ((limitPosition - position) / period > 1.5) {
      const edge = history.measureEdge(position, period);
      const lateEdge = history.measureEdge(position + period / 2, period);
      onEdge?.(edge, position);

      // Early-late detector: the error is positive when the edge peaks after position.
      meanPower += (edge * edge - meanPower) * POWER_SMOOTHING;
      const rawError =
        meanPower > 0 ? (edge * (lateEdge - earlyEdge)) / meanPower : 0;
      const error = Math.max(
        -MAX_TIMING_ERROR,
        Math.min(MAX_TIMING_ERROR, rawError),
      );
      position += period * (1 + PHASE_GAIN * error);
      period *= 1 + FREQUENCY_GAIN * error;
      earlyEdge = lateEdge;
    }
    Object.assign(this, {position, period, meanPower, earlyEdge});
  }
}
