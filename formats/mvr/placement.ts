import type {FixturePlacement} from '../../domain/patch/records';
import {composeMatrices, IDENTITY_MATRIX, type Matrix} from './matrix';
import type {SceneFixture} from './readScene';

const MILLIMETERS_PER_METER = 1000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const ROUNDING_FACTOR = 1e6;

/** Removes floating-point noise and negative zero, which JSON cannot hold. */
function roundValue(value: number): number {
  return Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR || 0;
}

function getRotationDeg([xAxis]: Matrix['axes']): number {
  return roundValue(Math.atan2(xAxis[1], xAxis[0]) / RADIANS_PER_DEGREE);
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
  const rotationDeg = getRotationDeg(axes);
  return {
    xMeters,
    yMeters,
    zMeters,
    rotationDeg,
    layerName,
    source: {uuid, axes},
  };
}

/** An imported fixture keeps its tilt, and turns about Z to placement.rotationDeg. */
export function createPlacementMatrix(placement: FixturePlacement): Matrix {
  const {xMeters, yMeters, zMeters, rotationDeg, source} = placement;
  const axes = source?.axes ?? IDENTITY_MATRIX.axes;
  const angleRad = (rotationDeg - getRotationDeg(axes)) * RADIANS_PER_DEGREE;
  const cosine = roundValue(Math.cos(angleRad));
  const sine = roundValue(Math.sin(angleRad));
  const transform = {
    axes: [
      [cosine, sine, 0],
      [-sine, cosine, 0],
      [0, 0, 1],
    ],
    origin: [xMeters, yMeters, zMeters].map(
      value => value * MILLIMETERS_PER_METER,
    ),
  };
  return composeMatrices(transform, {axes, origin: IDENTITY_MATRIX.origin});
}
