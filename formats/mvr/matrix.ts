import chunk from 'lodash-es/chunk';

type Vector = number[];

/** Three axes and an origin in millimeters, relative to the parent. */
export interface Matrix {
  axes: Vector[];
  origin: Vector;
}

const DIMENSION_COUNT = 3;
const VALUE_COUNT = 12;
const DECIMAL_COUNT = 6;

export const IDENTITY_MATRIX: Matrix = {
  axes: [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ],
  origin: [0, 0, 0],
};

/** Parses `{u}{v}{w}{o}`. An absent or malformed matrix is the identity. */
export function parseMatrix(text: string): Matrix {
  const values = (text.match(/[^{},\s]+/g) ?? []).map(Number);
  if (values.length !== VALUE_COUNT || !values.every(Number.isFinite)) {
    return IDENTITY_MATRIX;
  }
  const [xAxis, yAxis, zAxis, origin] = chunk(values, DIMENSION_COUNT);
  return {axes: [xAxis, yAxis, zAxis], origin};
}

/** Uses fixed-point notation, because the schema rejects `e+`. */
export function formatMatrix({axes, origin}: Matrix): string {
  return [...axes, origin]
    .map(
      vector => `{${vector.map(value => value.toFixed(DECIMAL_COUNT)).join()}}`,
    )
    .join('');
}

/** Expresses child, which is relative to parent, in the space that holds parent. */
export function composeMatrices(parent: Matrix, child: Matrix): Matrix {
  const [xAxis, yAxis, zAxis] = parent.axes;
  const rotateVector = ([x, y, z]: Vector) =>
    xAxis.map(
      (_, index) => x * xAxis[index] + y * yAxis[index] + z * zAxis[index],
    );
  return {
    axes: child.axes.map(rotateVector),
    origin: rotateVector(child.origin).map(
      (value, index) => value + parent.origin[index],
    ),
  };
}
