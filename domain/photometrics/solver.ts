import {getIlluminance, getThrowDistance} from './illuminance';
import type {LightOutput} from './LightOutput';

const RADIANS_PER_DEGREE = Math.PI / 180;

export type DimmerCurve = 'linear' | 'squareLaw';

/** The quantity to solve for is null. */
interface Problem {
  output: LightOutput | null;
  distanceMeters: number | null;
  lux: number | null;
  /** Between the beam's axis and the surface's normal, in 0..90 exclusive. */
  incidenceDeg: number;
  /** The positive fraction of light that the modifiers pass. */
  transmission: number;
}

export interface Solution {
  output: LightOutput;
  distanceMeters: number;
  lux: number;
  incidenceDeg: number;
  /** The fraction of the bare, square-on level that remains. */
  levelFactor: number;
}

/** Returns null unless two of output, distanceMeters and lux are known. */
export function solveProblem({
  output,
  distanceMeters,
  lux,
  incidenceDeg,
  transmission,
}: Problem): Solution | null {
  const levelFactor =
    transmission * Math.cos(incidenceDeg * RADIANS_PER_DEGREE);
  const conditions = {incidenceDeg, levelFactor};
  if (output && distanceMeters) {
    return {
      ...conditions,
      output,
      distanceMeters,
      lux: getIlluminance(output, distanceMeters) * levelFactor,
    };
  }
  if (output && lux) {
    return {
      ...conditions,
      output,
      lux,
      distanceMeters: getThrowDistance(output, lux / levelFactor),
    };
  }
  if (distanceMeters && lux) {
    return {
      ...conditions,
      distanceMeters,
      lux,
      output: {candela: (lux / levelFactor) * distanceMeters ** 2},
    };
  }
  return null;
}

/** Returns the width of a cone, square to its axis, in the unit of distance. */
export function getBeamDiameter(
  angleDeg: number,
  distance: number,
): number | null {
  return angleDeg < 180
    ? 2 * distance * Math.tan((angleDeg / 2) * RADIANS_PER_DEGREE)
    : null;
}

/** Returns the length of the pool on an inclined surface, or null when the far edge never meets it. */
export function getPoolLength(
  angleDeg: number,
  distance: number,
  incidenceDeg: number,
): number | null {
  const halfAngle = (angleDeg / 2) * RADIANS_PER_DEGREE;
  const incidence = incidenceDeg * RADIANS_PER_DEGREE;
  return incidenceDeg + angleDeg / 2 < 90
    ? distance *
        Math.cos(incidence) *
        (Math.tan(incidence + halfAngle) - Math.tan(incidence - halfAngle))
    : null;
}

export function getDimmerTransmission(
  levelPercent: number,
  curve: DimmerCurve,
): number {
  return (levelPercent / 100) ** (curve === 'squareLaw' ? 2 : 1);
}
