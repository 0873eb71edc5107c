import type {
  CableElement,
  PlotElement,
  RunElement,
  SymbolElement,
} from './elements';
import {
  expandBounds,
  getCorners,
  getPointsBounds,
  getSize,
  type Bounds,
  type Size,
} from './geometry/bounds';
import {
  createArcCenterline,
  createOffsetPath,
  createPolylineCenterline,
  type Centerline,
} from './geometry/centerline';
import {getPathBounds} from './geometry/path';
import {
  addPoints,
  getDirectionDeg,
  getDistance,
  getMidpoint,
  movePoint,
  RADIANS_PER_DEGREE,
  type Point,
} from './geometry/point';
import {RUN_PROFILES} from './runProfiles';
import {getArtworkBounds, getSymbolDefinition} from './symbols/catalog';
import type {Port} from './symbols/SymbolDefinition';

export const MILLIMETERS_PER_METER = 1000;
/** The height of a curved cable's arc, as a fraction of the distance between its ends. */
const CABLE_SAG_RATIO = 0.14;

function getSymbolArtworkBounds(symbol: SymbolElement): Bounds {
  return getArtworkBounds(getSymbolDefinition(symbol.symbolId));
}

/** Returns the unrotated size. The height is the symbol's length from rear to front. */
export function getSymbolSizeMeters(symbol: SymbolElement): Size {
  const {width, height} = getSize(getSymbolArtworkBounds(symbol));
  return {
    width: symbol.widthMeters ?? width / MILLIMETERS_PER_METER,
    height: symbol.lengthMeters ?? height / MILLIMETERS_PER_METER,
  };
}

/** Returns the mapping from a symbol's artwork to plot units. */
export function createSymbolTransform(
  symbol: SymbolElement,
  metersPerUnit: number,
): (point: Point) => Point {
  const artworkSize = getSize(getSymbolArtworkBounds(symbol));
  const sizeMeters = getSymbolSizeMeters(symbol);
  const scaleX = sizeMeters.width / metersPerUnit / artworkSize.width;
  const scaleY = sizeMeters.height / metersPerUnit / artworkSize.height;
  const cos = Math.cos(symbol.rotationDeg * RADIANS_PER_DEGREE);
  const sin = Math.sin(symbol.rotationDeg * RADIANS_PER_DEGREE);
  return ({x, y}) => ({
    x: symbol.x + x * scaleX * cos - y * scaleY * sin,
    y: symbol.y + x * scaleX * sin + y * scaleY * cos,
  });
}

export function getSymbolCorners(
  symbol: SymbolElement,
  metersPerUnit: number,
): Point[] {
  return getCorners(getSymbolArtworkBounds(symbol)).map(
    createSymbolTransform(symbol, metersPerUnit),
  );
}

export function getUnrotatedBounds(
  symbol: SymbolElement,
  metersPerUnit: number,
): Bounds {
  return getPointsBounds(
    getSymbolCorners({...symbol, rotationDeg: 0}, metersPerUnit),
  );
}

export function getPortPosition(
  symbol: SymbolElement,
  port: Port,
  metersPerUnit: number,
): Point {
  const {left, top, right, bottom} = getSymbolArtworkBounds(symbol);
  const transformPoint = createSymbolTransform(symbol, metersPerUnit);
  return transformPoint({
    x: left + port.x * (right - left),
    y: top + port.y * (bottom - top),
  });
}

/** Returns the point between its ends that a cable passes through. */
export function getCableBendPoint({
  points: [start, end],
  route,
  bendOffset,
}: CableElement): Point {
  const midpoint = getMidpoint(start, end);
  if (bendOffset) {
    return addPoints(midpoint, bendOffset);
  }
  if (route !== 'curved') {
    return midpoint;
  }
  const upwardDeg = getDirectionDeg(start, end) + (end.x < start.x ? 90 : -90);
  return movePoint(
    midpoint,
    upwardDeg,
    getDistance(start, end) * CABLE_SAG_RATIO,
  );
}

function getCableCenterline(cable: CableElement): Centerline {
  const [start, end] = cable.points;
  const bend = getCableBendPoint(cable);
  switch (cable.route) {
    case 'curved':
      return createArcCenterline([start, bend, end]);
    case 'straight':
      return createPolylineCenterline([start, bend, end]);
    case 'elbow':
      return createPolylineCenterline([
        start,
        {x: start.x, y: bend.y},
        {x: end.x, y: bend.y},
        end,
      ]);
  }
}

export function getCenterline(element: RunElement | CableElement): Centerline {
  if (element.type === 'cable') {
    return getCableCenterline(element);
  }
  return element.runShape === 'curved'
    ? createArcCenterline(element.points)
    : createPolylineCenterline(element.points);
}

export function getRunWidthUnits(
  run: RunElement,
  metersPerUnit: number,
): number {
  return RUN_PROFILES[run.profileId].widthMeters / metersPerUnit;
}

/** Excludes labels, whose size depends on the output. */
export function getElementBounds(
  element: PlotElement,
  metersPerUnit: number,
): Bounds {
  switch (element.type) {
    case 'symbol':
      return getPointsBounds(getSymbolCorners(element, metersPerUnit));
    case 'label':
      return getPointsBounds([element]);
    default:
      return expandBounds(
        getPathBounds(createOffsetPath(getCenterline(element), 0)),
        element.type === 'run'
          ? getRunWidthUnits(element, metersPerUnit) / 2
          : 0,
      );
  }
}
