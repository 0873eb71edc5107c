import times from 'lodash-es/times';
import {interpolatePairs} from '../math/interpolate';
import {
  MAX_DMX,
  type Curve,
  type CurvePoint,
  type CurveTarget,
} from './records';

/** Each maps a control level in 0..1 to a fraction of the measured span. */
const TARGET_SHAPES: Record<CurveTarget, (level: number) => number> = {
  linear: level => level,
  squareLaw: level => level ** 2,
  sCurve: level => level ** 2 * (3 - 2 * level),
};

export interface CorrectionStep {
  /** The level on the console, in 0..MAX_DMX. */
  inputDmx: number;
  /** The level to send to the fixture. */
  outputDmx: number;
  targetReading: number;
  /** The reading that outputDmx should give. */
  correctedReading: number;
}

export interface CurveAnalysis {
  isFalling: boolean;
  /** The readings that the correction uses. They never change direction. */
  usedPoints: CurvePoint[];
  /** The fewest readings that have to be left out for that. */
  wrongWayPoints: CurvePoint[];
  /** One step per input level. Empty until two usable readings differ. */
  steps: CorrectionStep[];
}

/** Returns the longest subsequence that never moves against direction, which is 1 or -1. Ties keep the outer points. */
function findMonotonicPoints(
  points: readonly CurvePoint[],
  direction: number,
): CurvePoint[] {
  const chains: CurvePoint[][] = [];
  let longestChain: CurvePoint[] = [];
  for (const point of points) {
    const prefix = chains
      .filter(
        (_chain, index) =>
          (point.reading - points[index].reading) * direction >= 0,
      )
      .reduce((best, chain) => (chain.length > best.length ? chain : best), []);
    const chain = [...prefix, point];
    chains.push(chain);
    longestChain = chain.length >= longestChain.length ? chain : longestChain;
  }
  return longestChain;
}

function computeSteps(
  points: CurvePoint[],
  target: CurveTarget,
): CorrectionStep[] {
  const firstReading = points[0]?.reading ?? 0;
  const span = (points[points.length - 1]?.reading ?? 0) - firstReading;
  if (span === 0) {
    return [];
  }
  const response = points.map(({dmx, reading}) => [dmx, reading] as const);
  const inverse = points.map(
    ({dmx, reading}) => [(reading - firstReading) / span, dmx] as const,
  );
  return times(MAX_DMX + 1, inputDmx => {
    const fraction = TARGET_SHAPES[target](inputDmx / MAX_DMX);
    // Zero always stays zero, so that a corrected fixture still goes out.
    const outputDmx =
      inputDmx === 0 ? 0 : Math.round(interpolatePairs(inverse, fraction));
    return {
      inputDmx,
      outputDmx,
      targetReading: firstReading + fraction * span,
      correctedReading: interpolatePairs(response, outputDmx),
    };
  });
}

/** Inverts the measured response. The first reading is the dark level, and a falling response stays falling. */
export function analyzeCurve({
  points,
  target,
}: Pick<Curve, 'points' | 'target'>): CurveAnalysis {
  const risingPoints = findMonotonicPoints(points, 1);
  const fallingPoints = findMonotonicPoints(points, -1);
  // The direction that keeps more readings wins, so that a mistyped end does not reverse the curve.
  const isFalling =
    fallingPoints.length === risingPoints.length
      ? points[points.length - 1]?.reading < points[0]?.reading
      : fallingPoints.length > risingPoints.length;
  const usedPoints = isFalling ? fallingPoints : risingPoints;
  return {
    isFalling,
    usedPoints,
    wrongWayPoints: points.filter(point => !usedPoints.includes(point)),
    steps: computeSteps(usedPoints, target),
  };
}
