import clamp from 'lodash-es/clamp';
import {createArcPath, createPolyline, type Arc, type Path} from './path';
import {
  getDirectionDeg,
  getDistance,
  movePoint,
  normalizeAngle,
  RADIANS_PER_DEGREE,
  subtractPoints,
  type Point,
} from './point';

/** The line that a run or a cable follows: an arc, or else a polyline. */
export interface Centerline {
  points: Point[];
  arc: Arc | null;
  length: number;
}

interface Pose extends Point {
  directionDeg: number;
}

interface Projection {
  /** Along the centerline, from its start. */
  offset: number;
  /** From the centerline to the projected point. */
  distance: number;
}

/** Three points count as collinear below this sine of the angle between them. */
const MIN_ARC_SINE = 1e-4;
/** Limits the miter of a sharp corner to 4 times the offset. */
const MIN_MITER_COSINE = 0.25;

export function createPolylineCenterline(points: Point[]): Centerline {
  let length = 0;
  for (let index = 1; index < points.length; index++) {
    length += getDistance(points[index - 1], points[index]);
  }
  return {points, arc: null, length};
}

/** Returns the circular arc through three points, or a line if they are collinear. */
export function createArcCenterline(points: Point[]): Centerline {
  const [start, middle, end] = points;
  const toMiddle = subtractPoints(middle, start);
  const toEnd = subtractPoints(end, start);
  const middleSquare = toMiddle.x ** 2 + toMiddle.y ** 2;
  const endSquare = toEnd.x ** 2 + toEnd.y ** 2;
  const cross = toMiddle.x * toEnd.y - toMiddle.y * toEnd.x;
  if (Math.abs(cross) <= MIN_ARC_SINE * Math.sqrt(middleSquare * endSquare)) {
    return createPolylineCenterline([start, end]);
  }
  const center = {
    x:
      start.x + (toEnd.y * middleSquare - toMiddle.y * endSquare) / (2 * cross),
    y:
      start.y + (toMiddle.x * endSquare - toEnd.x * middleSquare) / (2 * cross),
  };
  const radius = getDistance(center, start);
  const startDeg = getDirectionDeg(center, start);
  const clockwiseDeg = normalizeAngle(getDirectionDeg(center, end) - startDeg);
  const sweepDeg = cross > 0 ? clockwiseDeg : clockwiseDeg - 360;
  return {
    points,
    arc: {center, radius, startDeg, sweepDeg},
    length: Math.abs(sweepDeg) * RADIANS_PER_DEGREE * radius,
  };
}

/** An offset outside 0..length continues the arc or the nearest segment. */
export function getPose(
  {points, arc, length}: Centerline,
  offset: number,
): Pose {
  if (arc) {
    const angleDeg = arc.startDeg + (arc.sweepDeg * offset) / length;
    const {x, y} = movePoint(arc.center, angleDeg, arc.radius);
    return {x, y, directionDeg: angleDeg + Math.sign(arc.sweepDeg) * 90};
  }
  let index = 0;
  let remainder = offset;
  for (; index < points.length - 2; index++) {
    const segmentLength = getDistance(points[index], points[index + 1]);
    if (remainder <= segmentLength) {
      break;
    }
    remainder -= segmentLength;
  }
  const directionDeg = getDirectionDeg(points[index], points[index + 1]);
  const {x, y} = movePoint(points[index], directionDeg, remainder);
  return {x, y, directionDeg};
}

function getArcFraction(arc: Arc, point: Point): number {
  const sweepDeg = Math.abs(arc.sweepDeg);
  const angleDeg = normalizeAngle(
    (getDirectionDeg(arc.center, point) - arc.startDeg) *
      Math.sign(arc.sweepDeg),
  );
  const isBeforeStart = angleDeg > (sweepDeg + 360) / 2;
  return isBeforeStart ? 0 : Math.min(angleDeg / sweepDeg, 1);
}

/** Finds the position on centerline that is nearest to point. */
export function projectPoint(centerline: Centerline, point: Point): Projection {
  const {points, arc, length} = centerline;
  if (arc) {
    const offset = getArcFraction(arc, point) * length;
    return {offset, distance: getDistance(getPose(centerline, offset), point)};
  }
  let nearest = {offset: 0, distance: getDistance(points[0], point)};
  let startOffset = 0;
  for (let index = 1; index < points.length; index++) {
    const segment = subtractPoints(points[index], points[index - 1]);
    const {x, y} = subtractPoints(point, points[index - 1]);
    const segmentLength = Math.hypot(segment.x, segment.y);
    if (segmentLength > 0) {
      const dot = x * segment.x + y * segment.y;
      const fraction = clamp(dot / segmentLength ** 2, 0, 1);
      const distance = Math.hypot(
        x - segment.x * fraction,
        y - segment.y * fraction,
      );
      if (distance < nearest.distance) {
        nearest = {offset: startOffset + fraction * segmentLength, distance};
      }
      startOffset += segmentLength;
    }
  }
  return nearest;
}

/** Returns a parallel path. A positive distance lies to the right of the direction of travel. */
export function createOffsetPath(
  {points, arc}: Centerline,
  distance: number,
): Path {
  if (arc) {
    const radius = arc.radius - Math.sign(arc.sweepDeg) * distance;
    return createArcPath({...arc, radius});
  }
  const directions = points
    .slice(1)
    .map((point, index) => getDirectionDeg(points[index], point));
  return createPolyline(
    points.map((point, index) => {
      const beforeDeg = directions[index - 1] ?? directions[index];
      const afterDeg = directions[index] ?? beforeDeg;
      const halfTurnDeg =
        (normalizeAngle(afterDeg - beforeDeg + 180) - 180) / 2;
      const cosine = Math.cos(halfTurnDeg * RADIANS_PER_DEGREE);
      return movePoint(
        point,
        beforeDeg + halfTurnDeg + 90,
        distance / Math.max(cosine, MIN_MITER_COSINE),
      );
    }),
  );
}
