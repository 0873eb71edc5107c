/** The latest samples as a running sum, so that any span integrates in constant time. */
export class SampleHistory {
  /** The number of samples written so far. Positions count samples from the first. */
  endPosition = 0;
  private readonly sums: Float64Array;
  private readonly indexMask: number;

  constructor(minCapacity: number) {
    this.sums = new Float64Array(2 ** Math.ceil(Math.log2(minCapacity)));
    this.indexMask = this.sums.length - 1;
  }

  writeSamples(samples: Float32Array): void {
    const {sums, indexMask} = this;
    const sampleCount = samples.length;
    const startIndex = this.endPosition & indexMask;
    // One NaN or infinite sample must not affect every later sum.
    let sum = Number.isFinite(sums[startIndex]) ? sums[startIndex] : 0;
    for (let index = 0; index < sampleCount; index++) {
      sum += samples[index];
      sums[(startIndex + index + 1) & indexMask] = sum;
    }
    this.endPosition += sampleCount;
  }

  /** Fills integrals with the sum of all samples before each fractional position, startPosition + n * step. */
  readIntegrals(
    startPosition: number,
    step: number,
    integrals: number[],
  ): void {
    const {sums, indexMask} = this;
    const integralCount = integrals.length;
    // A small positive position is truncated by `| 0`, which on Hermes is much faster than Math.floor.
    let position = (startPosition % (indexMask + 1)) + 2 * (indexMask + 1);
    for (let index = 0; index < integralCount; index++) {
      const sampleIndex = position | 0;
      const sum = sums[sampleIndex & indexMask];
      integrals[index] =
        sum +
        (position - sampleIndex) * (sums[(sampleIndex + 1) & indexMask] - sum);
      position += step;
    }
  }
}
