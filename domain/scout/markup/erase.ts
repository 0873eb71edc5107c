import range from 'lodash-es/range';
import {
  expandBounds,
  getPointsBounds,
  intersectsBounds,
} from '../../plot/geometry/bounds';
import {
  getDirectionDeg,
  getDistance,
  movePoint,
  type Point,
} from '../../plot/geometry/point';
import type {Mark} from './Mark';
import {
  getDistanceToBox,
  getSurfacePoints,
  type MarkupSurface,
} from './surface';

const ERASER_RADIUS_UNITS = 0.025;

/** Returns points along a polyline, at most maxSpacing apart. */
function samplePolyline(points: readonly Point[], maxSpacing: number): Point[] {
  return points.flatMap((start, index) => {
    const end = points[index + 1] ?? start;
    const directionDeg = getDirectionDeg(start, end);
    const distances = range(maxSpacing, getDistance(start, end), maxSpacing);
    return [
      start,
      ...distances.map(distance => movePoint(start, directionDeg, distance)),
    ];
  });
}

/** Removes each mark that the path through points touches. */
export function eraseMarks(
  markup: readonly Mark[],
  points: readonly Point[],
  surface: MarkupSurface,
): Mark[] {
  const radius = ERASER_RADIUS_UNITS * surface.unitLength;
  const eraserPoints = samplePolyline(points, radius);

  function isTouched(mark: Mark): boolean {
    if (mark.kind === 'textHighlight') {
      return surface.words
        .filter(word => word.end > mark.start && word.start < mark.end)
        .some(word =>
          eraserPoints.some(point => getDistanceToBox(point, word) === 0),
        );
    }
    const maxDistance = radius + (mark.width * surface.unitLength) / 2;
    const strokePoints = getSurfacePoints(mark, surface);
    return (
      intersectsBounds(
        getPointsBounds(strokePoints),
        expandBounds(getPointsBounds(points), maxDistance),
      ) &&
      samplePolyline(strokePoints, radius).some(strokePoint =>
        eraserPoints.some(
          point => getDistance(point, strokePoint) <= maxDistance,
        ),
      )
    );
  }

  return markup.filter(mark => !isTouched(mark));
}
