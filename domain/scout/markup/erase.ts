import clamp from 'lodash-es/clamp';
import times from 'lodash-es/times';
import type {Mark, Point} from './Mark';
import {
  getDistanceToBox,
  getSurfacePoints,
  type MarkupSurface,
} from './surface';

const ERASER_RADIUS_UNITS = 0.025;

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function getDistanceToSegment(point: Point, [start, end]: Point[]): number {
  const dotProduct =
    (point.x - start.x) * (end.x - start.x) +
    (point.y - start.y) * (end.y - start.y);
  const fraction = clamp(
    dotProduct / (getDistance(start, end) ** 2 || 1),
    0,
    1,
  );
  return getDistance(point, interpolatePoint(start, end, fraction));
}

function listSegments(points: readonly Point[]): Point[][] {
  return points.map((point, index) => [point, points[index + 1] ?? point]);
}

/** A quick finger reports points far apart, so the gaps are filled. */
function samplePath(points: readonly Point[], maxSpacing: number): Point[] {
  return listSegments(points).flatMap(([start, end]) => {
    const stepCount = Math.max(
      1,
      Math.ceil(getDistance(start, end) / maxSpacing),
    );
    return times(stepCount, step =>
      interpolatePoint(start, end, step / stepCount),
    );
  });
}

/** Removes each mark that the path through points touches. */
export function eraseMarks(
  markup: readonly Mark[],
  points: readonly Point[],
  surface: MarkupSurface,
): Mark[] {
  const radius = ERASER_RADIUS_UNITS * surface.unitLength;
  const samples = samplePath(points, radius);

  function isTouched(mark: Mark): boolean {
    if (mark.kind === 'textHighlight') {
      return surface.words
        .filter(word => word.end > mark.start && word.start < mark.end)
        .some(word =>
          samples.some(point => getDistanceToBox(point, word) === 0),
        );
    }
    const maxDistance = radius + (mark.width * surface.unitLength) / 2;
    return listSegments(getSurfacePoints(mark, surface)).some(segment =>
      samples.some(
        point => getDistanceToSegment(point, segment) <= maxDistance,
      ),
    );
  }

  return markup.filter(mark => !isTouched(mark));
}
