import {
  createCenteredBounds,
  getCorners,
  getPointsBounds,
  type Bounds,
} from './bounds';
import {movePoint, RADIANS_PER_DEGREE, type Point} from './point';

/** Absolute SVG commands. M and L take one point, C three and Z none. */
export interface Path {
  commands: string;
  points: Point[];
}

export interface Arc {
  center: Point;
  radius: number;
  startDeg: number;
  /** Positive when clockwise. */
  sweepDeg: number;
}

const COMMAND_POINT_COUNTS: Record<string, number> = {
  M: 1,
  L: 1,
  C: 3,
  Z: 0,
};

/** Keeps a cubic within 0.001% of the radius, and its control points near the arc. */
const MAX_CUBIC_SWEEP_DEG = 45;

export function createPolyline(points: Point[]): Path {
  return {commands: 'M' + 'L'.repeat(points.length - 1), points};
}

export function createPolygon(points: Point[]): Path {
  return {commands: createPolyline(points).commands + 'Z', points};
}

export function createRectangle(bounds: Bounds): Path {
  return createPolygon(getCorners(bounds));
}

/** PDF has no arc operator, so an arc is drawn as cubic segments. */
export function createArcPath({center, radius, startDeg, sweepDeg}: Arc): Path {
  const segmentCount = Math.ceil(Math.abs(sweepDeg) / MAX_CUBIC_SWEEP_DEG);
  const stepDeg = sweepDeg / segmentCount;
  const handleLength =
    (4 / 3) * Math.tan((stepDeg * RADIANS_PER_DEGREE) / 4) * radius;
  const points = [movePoint(center, startDeg, radius)];
  for (let index = 0; index < segmentCount; index++) {
    const fromDeg = startDeg + index * stepDeg;
    const end = movePoint(center, fromDeg + stepDeg, radius);
    points.push(
      movePoint(points[points.length - 1], fromDeg + 90, handleLength),
      movePoint(end, fromDeg + stepDeg - 90, handleLength),
      end,
    );
  }
  return {commands: 'M' + 'C'.repeat(segmentCount), points};
}

export function createRoundedRectangle(bounds: Bounds, radius: number): Path {
  const {left, top, right, bottom} = bounds;
  // The distance from a corner to the control points of a quarter circle.
  const inset = radius * 0.4477;
  // prettier-ignore
  const points = [
    {x: left + radius, y: top},
    {x: right - radius, y: top},
    {x: right - inset, y: top}, {x: right, y: top + inset}, {x: right, y: top + radius},
    {x: right, y: bottom - radius},
    {x: right, y: bottom - inset}, {x: right - inset, y: bottom}, {x: right - radius, y: bottom},
    {x: left + radius, y: bottom},
    {x: left + inset, y: bottom}, {x: left, y: bottom - inset}, {x: left, y: bottom - radius},
    {x: left, y: top + radius},
    {x: left, y: top + inset}, {x: left + inset, y: top}, {x: left + radius, y: top},
  ];
  return {commands: 'MLCLCLCLCZ', points};
}

export function createCircle(center: Point, radius: number): Path {
  return createRoundedRectangle(
    createCenteredBounds(center, {width: 2 * radius, height: 2 * radius}),
    radius,
  );
}

export function joinPaths(paths: readonly Path[]): Path {
  return {
    commands: paths.map(path => path.commands).join(''),
    points: paths.flatMap(path => path.points),
  };
}

export function mapPath(path: Path, mapPoint: (point: Point) => Point): Path {
  return {commands: path.commands, points: path.points.map(mapPoint)};
}

/** Includes control points, so it can exceed a curve. */
export function getPathBounds(path: Path): Bounds {
  return getPointsBounds(path.points);
}

function formatSvgCommand(command: string, operands: string): string {
  return command + operands;
}

/**
 * Returns path data with each coordinate multiplied by resolution and rounded,
 * which keeps the text short and quick to format.
 */
export function formatPath(
  {commands, points}: Path,
  resolution = 1,
  formatCommand = formatSvgCommand,
): string {
  const parts: string[] = [];
  let pointIndex = 0;
  for (let index = 0; index < commands.length; index++) {
    const endIndex = pointIndex + COMMAND_POINT_COUNTS[commands[index]];
    let operands = '';
    for (; pointIndex < endIndex; pointIndex++) {
      const {x, y} = points[pointIndex];
      operands +=
        Math.round(x * resolution) + ' ' + Math.round(y * resolution) + ' ';
    }
    parts.push(formatCommand(commands[index], operands));
  }
  return parts.join('');
}
