import {FRAME_BIT_COUNT} from './frameBits';

/** 0 is the mean middle edge of a bit's own value, and 1 is that of the other value. */
const CONFLICT_THRESHOLD = 0.7;
/** Filters and echoes shift every middle edge, so a conflict must also exceed this multiple of the mean deviation. */
const OUTLIER_RATIO = 3;

/** Returns the log odds that the weakest edge has its true sign, assuming Gaussian noise. */
export function getConfidence(boundaryEdges: Float64Array): number {
  const edgeCount = boundaryEdges.length;
  let sum = 0;
  let squareSum = 0;
  let minMagnitude = Infinity;
  for (let index = 0; index < edgeCount; index++) {
    const magnitude = Math.abs(boundaryEdges[index]);
    sum += magnitude;
    squareSum += magnitude * magnitude;
    minMagnitude = Math.min(minMagnitude, magnitude);
  }
  const mean = sum / edgeCount;
  const variance = Math.max(0, squareSum / edgeCount - mean * mean);
  return (2 * mean * minMagnitude) / variance;
}

/**
 * Checks each data bit against the edge at its middle, given relative to the
 * bit's polarity. Dimmer buzz repeats in step with 25 and 30 fps and can invert
 * the same boundary in every frame, which neither neighbors nor parity reveal.
 */
export function hasConflictingBit(
  bits: Uint8Array,
  middleEdges: Float64Array,
): boolean {
  const sums = [0, 0];
  const counts = [0, 0];
  for (let index = 0; index < FRAME_BIT_COUNT; index++) {
    sums[bits[index]] += middleEdges[index];
    counts[bits[index]] += 1;
  }
  const means = [sums[0] / counts[0], sums[1] / counts[1]];
  let deviationSum = 0;
  let maxDeviation = 0;
  for (let index = 0; index < FRAME_BIT_COUNT; index++) {
    const bit = bits[index];
    const deviation =
      (middleEdges[index] - means[bit]) / (means[1 - bit] - means[bit]);
    deviationSum += Math.abs(deviation);
    maxDeviation = Math.max(maxDeviation, deviation);
  }
  return (
    maxDeviation >
    Math.max(
      CONFLICT_THRESHOLD,
      (OUTLIER_RATIO * deviationSum) / FRAME_BIT_COUNT,
    )
  );
}
