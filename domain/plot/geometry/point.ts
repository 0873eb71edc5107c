export interface Point {
  x: number;
  y: number;
}

export const ORIGIN: Point = {x: 0, y: 0};
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function addPoints(first: Point, second: Point): Point {
  return {x: first.x + second.x, y: first.y + second.y};
}

export function subtractPoints(first: Point, second: Point): Point {
  return {x: first.x - second.x, y: first.y - second.y};
}

export function scalePoint(point: Point, factor: number): Point {
  return {x: point.x * factor, y: point.y * factor};
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function getMidpoint(first: Point, second: Point): Point {
  return {x: (first.x + second.x) / 2, y: (first.y + second.y) / 2};
}

/** Returns the direction from start to end, clockwise from the x axis. */
export function getDirectionDeg(start: Point, end: Point): number {
  return Math.atan2(end.y - start.y, end.x - start.x) / RADIANS_PER_DEGREE;
}

export function movePoint(
  point: Point,
  directionDeg: number,
  distance: number,
): Point {
  const radians = directionDeg * RADIANS_PER_DEGREE;
  return {
    x: point.x + Math.cos(radians) * distance,
    y: point.y + Math.sin(radians) * distance,
  };
}

/** Rotates clockwise, as y grows down the page. */
export function rotatePoint(
  point: Point,
  angleDeg: number,
  center = ORIGIN,
): Point {
  const cos = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const sin = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const x = point.x - center.x;
  const y = point.y - center.y;
  return {x: center.x + x * cos - y * sin, y: center.y + x * sin + y * cos};
}

/** Returns the same angle in 0..360, excluding 360. */
export function normalizeAngle(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}
