import minBy from 'lodash-es/minBy';
import {
  getCenterline,
  getRunWidthUnits,
  getUnrotatedBounds,
} from './elementGeometry';
import type {PlotElement, SymbolElement} from './elements';
import {
  containsPoint,
  expandBounds,
  getCenter,
  getCorners,
  getPointsBounds,
  getSize,
  type Bounds,
} from './geometry/bounds';
import {projectPoint} from './geometry/centerline';
import {getDistance, rotatePoint, type Point} from './geometry/point';
import type {Plot} from './records';
import type {Figure, Scene} from './Scene';

/** A line that crosses a symbol larger than this, such as an overhead frame, is picked first. */
const LARGE_SYMBOL_METERS = 1.2;

/** A touch on the plot. tolerance is the hit radius in plot units. */
export interface Touch {
  point: Point;
  tolerance: number;
}

export function isEditable(plot: Plot, element: PlotElement): boolean {
  return plot.layers.some(
    layer => layer.id === element.layerId && !layer.isLocked && !layer.isHidden,
  );
}

export function listFiguresIn(
  figures: readonly Figure[],
  {left, top, right, bottom}: Bounds,
): Figure[] {
  return figures.filter(
    ({bounds}) =>
      bounds.top <= bottom &&
      bounds.bottom >= top &&
      bounds.left <= right &&
      bounds.right >= left,
  );
}

export function listNearbyFigures(
  figures: readonly Figure[],
  {point, tolerance}: Touch,
): Figure[] {
  return listFiguresIn(
    figures,
    expandBounds(getPointsBounds([point]), tolerance),
  );
}

export function isOnSymbol(
  symbol: SymbolElement,
  {point, tolerance}: Touch,
  metersPerUnit: number,
): boolean {
  return containsPoint(
    getUnrotatedBounds(symbol, metersPerUnit),
    rotatePoint(point, -symbol.rotationDeg, symbol),
    tolerance,
  );
}

/** Returns how far the touch is from the figure's center or centerline, or null for a miss. */
function getHitDistance(
  {element, bounds, metersPerUnit}: Figure,
  touch: Touch,
): number | null {
  if (element.type === 'label') {
    return getDistance(element, touch.point);
  }
  if (element.type === 'symbol') {
    return isOnSymbol(element, touch, metersPerUnit)
      ? getDistance(getCenter(bounds), touch.point)
      : null;
  }
  const halfWidth =
    element.type === 'run' ? getRunWidthUnits(element, metersPerUnit) / 2 : 0;
  const {distance} = projectPoint(getCenterline(element), touch.point);
  return distance <= halfWidth + touch.tolerance ? distance : null;
}

/** A small symbol directly under the finger wins over the run that it hangs on. */
function isDirectHit(
  {element, bounds, metersPerUnit}: Figure,
  touch: Touch,
): boolean {
  const {width, height} = getSize(bounds);
  return (
    element.type === 'symbol' &&
    Math.min(width, height) * metersPerUnit < LARGE_SYMBOL_METERS &&
    isOnSymbol(
      element,
      {...touch, tolerance: touch.tolerance / 2},
      metersPerUnit,
    )
  );
}

/** Ignores hidden and locked layers. */
export function findElementAt(
  scene: Scene,
  touch: Touch,
): PlotElement | undefined {
  const hits = listNearbyFigures(scene.figures, touch)
    .filter(figure => isEditable(scene.plot, figure.element))
    .map(figure => ({figure, distance: getHitDistance(figure, touch)}))
    .filter(hit => hit.distance !== null);
  const directHits = hits.filter(hit => isDirectHit(hit.figure, touch));
  return minBy(directHits.length > 0 ? directHits : hits, hit => hit.distance)
    ?.figure.element;
}

/** Lists the symbols and labels whose origin is inside area, and the lines that are wholly inside. */
export function listElementsInside(scene: Scene, area: Bounds): PlotElement[] {
  return scene.figures
    .filter(({element, bounds}) =>
      'points' in element
        ? getCorners(bounds).every(corner => containsPoint(area, corner))
        : containsPoint(area, element),
    )
    .map(figure => figure.element)
    .filter(element => isEditable(scene.plot, element));
}
