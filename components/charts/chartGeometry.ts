export interface ChartPoint {
  x: number;
  y: number;
}

export interface AxisBounds {
  /** A missing bound is the round number nearest outside the data. */
  min?: number;
  max?: number;
  /** Defaults to round numbers between the bounds. */
  ticks?: readonly number[];
}

export type Scale = (value: number) => number;

const TARGET_INTERVAL_COUNT = 5;
const STEP_FACTORS = [1, 2, 2.5, 5, 10];

function getTickStep(span: number): number {
  const minStep = span / TARGET_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return (
    magnitude *
    (STEP_FACTORS.find(factor => factor * magnitude >= minStep) ?? 10)
  );
}

/** Fills in the bounds and ticks of an axis that shows values. max always exceeds min. */
export function resolveAxis(
  bounds: AxisBounds,
  values: readonly number[],
): Required<AxisBounds> {
  const lowest = bounds.min ?? (values.length > 0 ? Math.min(...values) : 0);
  const dataMax = bounds.max ?? Math.max(...values);
  const highest = dataMax > lowest ? dataMax : lowest + 1;
  const step = getTickStep(highest - lowest);
  const min = bounds.min ?? Math.floor(lowest / step) * step;
  const max =
    bounds.max === undefined ? Math.ceil(highest / step) * step : highest;

  const ticks = [];
  for (let index = Math.ceil(min / step); index * step <= max; index++) {
    ticks.push(Number((index * step).toPrecision(12)));
  }
  return {min, max, ticks: bounds.ticks ?? ticks};
}

/** Maps min..max linearly to startPosition..endPosition. */
export function createScale(
  {min, max}: {min: number; max: number},
  startPosition: number,
  endPosition: number,
): Scale {
  return value =>
    startPosition +
    ((value - min) / (max - min)) * (endPosition - startPosition);
}

/** Returns SVG path data through points. */
export function createLinePath(
  points: readonly ChartPoint[],
  scaleX: Scale,
  scaleY: Scale,
): string {
  return points
    .map(
      ({x, y}, index) =>
        `${index === 0 ? 'M' : 'L'}${scaleX(x).toFixed(1)} ${scaleY(y).toFixed(1)}`,
    )
    .join('');
}
