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

  /** Returns the sum of all samples before a fractional position. */
  getIntegral(position: number): number {
    const {sums, indexMask} = this;
    const index = Math.floor(position);
    const sum = sums[index & indexMask];
    return sum + (position - index) * (sums[(index + 1) & indexMask] - sum);
  }

  /**
   * Returns the sum of width samples after position, less the sum of those
   * before it. This matched filter for a transition also rejects DC and hum.
   */
  measureEdge(position: number, width: number): number {
    return (
      this.getIntegral(position + width) -
      2 * this.getIntegral(position) +
      this.getIntegral(position - width)
    );
  }
}
