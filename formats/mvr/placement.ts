import type {FixturePlacement} from '../../domain/patch/records';
import type {Matrix} from './matrix';
import type {SceneFixture} from './readScene';

const MILLIMETERS_PER_METER = 1000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const ROUNDING_FACTOR = 1e6;

/** Removes floating-point noise and negative zero, which JSON cannot hold. */
function roundValue(value: number): number {
  return Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR || 0;
}

export function createPlacement({
  uuid,
  matrix,
  layerName,
}: SceneFixture): FixturePlacement {
  const [xMeters, yMeters, zMeters] = matrix.origin.map(value =>
    roundValue(value / MILLIMETERS_PER_METER),
  );
  const axes = matrix.axes.map(axis => axis.map(roundValue));
  const [xAxis] = axes;
  const rotationDeg = roundValue(
    Math.atan2(xAxis[1], xAxis[0]) / RADIANS_PER_DEGREE,
  );
  return {
    xMeters,
    yMeters,
    zMeters,
    rotationDeg,
    layerName,
    source: {uuid, axes},
  };
}

export function createPlacementMatrix(placement: FixturePlacement): Matrix {
  const {xMeters, yMeters, zMeters, rotationDeg, source} = placement;
  const cosine = Math.cos(rotationDeg * RADIANS_PER_DEGREE);
  const sine = Math.sin(rotationDeg * RADIANS_PER_DEGREE);
  return {
    axes: source?.axes ?? [
      [cosine, sine, 0],
      [-sine, cosine, 0],
      [0, 0, 1],
    ],
    origin: [xMeters, yMeters, zMeters].map(
      value => value * MILLIMETERS_PER_METER,
    ),
  };
}
