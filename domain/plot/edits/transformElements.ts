import {getCenterline} from '../elementGeometry';
import type {CableEnd, PlotElement, SymbolElement} from '../elements';
import {projectPoint} from '../geometry/centerline';
import {
  addPoints,
  normalizeAngle,
  rotatePoint,
  type Point,
} from '../geometry/point';
import {findAttachedRun, listWithAttachments} from '../plotIndex';
import type {Plot} from '../records';
import {attachSymbol, detachSymbol} from './attachments';
import {replaceElements} from './replaceElements';

/** Absorbs rounding in the test of whether a symbol is still on its run. */
const ON_RUN_TOLERANCE_UNITS = 1e-6;

interface RigidTransform {
  mapPoint(point: Point): Point;
  angleDeg: number;
}

/** Keeps the attachment of a symbol that moved without its run only if it is still on that run. */
function updateAttachment(plot: Plot, symbol: SymbolElement): SymbolElement {
  const run = findAttachedRun(plot, symbol);
  if (!run) {
    return symbol;
  }
  const {offset, distance} = projectPoint(getCenterline(run), symbol);
  return distance < ON_RUN_TOLERANCE_UNITS
    ? attachSymbol(symbol, run, offset)
    : detachSymbol(symbol);
}

function listTransformedElements(
  plot: Plot,
  elementIds: readonly string[],
  {mapPoint, angleDeg}: RigidTransform,
): PlotElement[] {
  const movedIds = new Set(elementIds);
  const mapCableEnd = (end: CableEnd) => (end.port ? end : mapPoint(end));

  return listWithAttachments(plot, elementIds).map(element => {
    switch (element.type) {
      case 'symbol': {
        const symbol = {
          ...element,
          ...mapPoint(element),
          rotationDeg: normalizeAngle(element.rotationDeg + angleDeg),
        };
        return movedIds.has(symbol.attachedRunId ?? '')
          ? symbol
          : updateAttachment(plot, symbol);
      }
      case 'label':
        return {...element, ...mapPoint(element)};
      case 'run':
        return {...element, points: element.points.map(mapPoint)};
      case 'cable':
        return {
          ...element,
          points: [
            mapCableEnd(element.points[0]),
            mapCableEnd(element.points[1]),
          ],
          bendOffset:
            element.bendOffset && rotatePoint(element.bendOffset, angleDeg),
        };
    }
  });
}

/** Returns the moved elements, including the symbols on moved runs. */
export function listMovedElements(
  plot: Plot,
  elementIds: readonly string[],
  offset: Point,
): PlotElement[] {
  return listTransformedElements(plot, elementIds, {
    mapPoint: point => addPoints(point, offset),
    angleDeg: 0,
  });
}

export function moveElements(
  plot: Plot,
  elementIds: readonly string[],
  offset: Point,
): Plot {
  return replaceElements(plot, listMovedElements(plot, elementIds, offset));
}

export function rotateElements(
  plot: Plot,
  elementIds: readonly string[],
  {center, angleDeg}: {center: Point; angleDeg: number},
): Plot {
  return replaceElements(
    plot,
    listTransformedElements(plot, elementIds, {
      mapPoint: point => rotatePoint(point, angleDeg, center),
      angleDeg,
    }),
  );
}
