import type {Intensity, LightOutput, Reading} from './LightOutput';

export const LUX_PER_FOOT_CANDLE = 10.76391;

/** Inverse square is within 1% from this multiple of a uniform source's largest dimension. */
const FAR_FIELD_SIZE_FACTOR = 5;
/** The catalog's measured tables depart from inverse square only below this distance. */
const DEFAULT_FAR_FIELD_METERS = 3;
/** A narrower beam comes from a lens or reflector, which is not a uniform source. */
const MIN_DIFFUSE_BEAM_ANGLE_DEG = 90;

/** How a level at some distance was obtained. */
type Basis = 'measured' | 'inverseSquare' | 'tooNear' | 'measuredTooNear';

/** An intensity in candela equals the lux at one meter. */
function getReadings(intensity: Intensity): Reading[] {
  return 'readings' in intensity
    ? intensity.readings
    : [{distanceMeters: 1, lux: intensity.candela}];
}

/**
 * Returns the power law, lux = reading.lux * (distance / reading.distanceMeters) ** exponent,
 * that holds just before the first reading that isBeyond accepts. It is inverse square outside the table.
 */
function findFalloff(
  intensity: Intensity,
  isBeyond: (reading: Reading) => boolean,
) {
  const readings = getReadings(intensity);
  const farIndex = readings.findIndex(isBeyond);
  if (farIndex <= 0) {
    return {
      reading: readings[farIndex === 0 ? 0 : readings.length - 1],
      exponent: -2,
    };
  }
  const [near, far] = readings.slice(farIndex - 1);
  return {
    reading: far,
    exponent:
      Math.log(far.lux / near.lux) /
      Math.log(far.distanceMeters / near.distanceMeters),
  };
}

/** Returns the lux on a surface that faces the light. */
export function getIlluminance(
  intensity: Intensity,
  distanceMeters: number,
): number {
  const {reading, exponent} = findFalloff(
    intensity,
    other => other.distanceMeters >= distanceMeters,
  );
  return reading.lux * (distanceMeters / reading.distanceMeters) ** exponent;
}

/** The inverse of getIlluminance. */
export function getThrowDistance(intensity: Intensity, lux: number): number {
  const {reading, exponent} = findFalloff(intensity, other => other.lux <= lux);
  return reading.distanceMeters * (lux / reading.lux) ** (1 / exponent);
}

/** For a table, returns the intensity that its farthest reading implies. */
export function getCandela(intensity: Intensity): number {
  const {lux, distanceMeters} = getReadings(intensity).at(-1)!;
  return lux * distanceMeters ** 2;
}

export function getFarFieldMeters({
  sizeMeters,
  beamAngleDeg,
}: LightOutput): number {
  if (!sizeMeters) {
    return DEFAULT_FAR_FIELD_METERS;
  }
  const isFocused =
    beamAngleDeg !== undefined && beamAngleDeg < MIN_DIFFUSE_BEAM_ANGLE_DEG;
  return Math.max(
    FAR_FIELD_SIZE_FACTOR * sizeMeters,
    isFocused ? DEFAULT_FAR_FIELD_METERS : 0,
  );
}

export function getBasis(output: LightOutput, distanceMeters: number): Basis {
  const farFieldMeters = getFarFieldMeters(output);
  if (
    'readings' in output &&
    distanceMeters >= output.readings[0].distanceMeters
  ) {
    const farthestMeters = output.readings.at(-1)!.distanceMeters;
    if (distanceMeters <= farthestMeters) {
      return 'measured';
    }
    return farthestMeters < farFieldMeters
      ? 'measuredTooNear'
      : 'inverseSquare';
  }
  return distanceMeters < farFieldMeters ? 'tooNear' : 'inverseSquare';
}

export function isLevelReliable(
  output: LightOutput,
  distanceMeters: number,
): boolean {
  const basis = getBasis(output, distanceMeters);
  return basis === 'measured' || basis === 'inverseSquare';
}

/** True when another reading has the same distance, or is nearer and no brighter. */
export function contradictsReadings(
  reading: Reading,
  otherReadings: readonly Reading[],
): boolean {
  return otherReadings.some(
    other =>
      other.distanceMeters === reading.distanceMeters ||
      (other.distanceMeters < reading.distanceMeters &&
        other.lux <= reading.lux),
  );
}
