import {getPointsBounds, getSize} from '../geometry/bounds';
import {
  createCircle,
  createPolygon,
  createPolyline,
  createRectangle,
  type Path,
} from '../geometry/path';
import {getDistance, roundToStep, type Point} from '../geometry/point';

export const SKETCH_SHAPES = ['box', 'circle', 'line', 'freehand'] as const;
export type SketchShape = (typeof SKETCH_SHAPES)[number];

/** In screen points. Every shape but freehand snaps to it. */
export const SKETCH_GRID_SPACING = 20;

function snapToGrid({x, y}: Point): Point {
  return {
    x: roundToStep(x, SKETCH_GRID_SPACING),
    y: roundToStep(y, SKETCH_GRID_SPACING),
  };
}

/** A stroke that ends near its start is closed. */
function createFreehandPath(stroke: Point[]): Path | null {
  const {width, height} = getSize(getPointsBounds(stroke));
  if (Math.max(width, height) < SKETCH_GRID_SPACING / 2) {
    return null;
  }
  const isClosed =
    getDistance(stroke[0], stroke[stroke.length - 1]) < SKETCH_GRID_SPACING / 2;
  return isClosed ? createPolygon(stroke) : createPolyline(stroke);
}

/** Turns a finger stroke into a shape. Null when the stroke is too short to make one. */
export function createSketchPath(
  shape: SketchShape,
  stroke: Point[],
): Path | null {
  if (stroke.length < 2) {
    return null;
  }
  if (shape === 'freehand') {
    return createFreehandPath(stroke);
  }
  const [start, end] = [stroke[0], stroke[stroke.length - 1]].map(snapToGrid);
  const length = getDistance(start, end);
  if (length === 0) {
    return null;
  }
  switch (shape) {
    case 'line':
      return createPolyline([start, end]);
    case 'box':
      return createRectangle(getPointsBounds([start, end]));
    case 'circle':
      return createCircle(start, length);
  }
}
