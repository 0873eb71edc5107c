import minBy from 'lodash-es/minBy';
import {chooseRoundLength} from '../units/roundLength';
import type {Signal} from './cableTypes';
import {attachSymbol, detachSymbol} from './edits/attachments';
import {getRunEnds} from './edits/reshapeRun';
import {
  getCenterline,
  getPortPosition,
  getRunWidthUnits,
} from './elementGeometry';
import {isRun, isSymbol, type CableEnd, type SymbolElement} from './elements';
import {projectPoint} from './geometry/centerline';
import {
  getDirectionDeg,
  getDistance,
  movePoint,
  roundToStep,
  type Point,
} from './geometry/point';
import {isOnSymbol, listNearbyFigures, type Touch} from './hitTest';
import {isOutlet} from './loads';
import {listElements} from './plotIndex';
import {RUN_PROFILES} from './runProfiles';
import type {Figure, Scene} from './Scene';
import {getSymbolDefinition} from './symbols/catalog';

/** In screen points, at any zoom. */
export const SNAP_DISTANCE = 12;
const DIRECTION_STEP_DEG = 45;
/** A dragged length changes in round steps of at least this fraction of the snap distance. */
const LENGTH_STEP_FRACTION = 1 / 8;

export function createTouch(point: Point, zoom: number): Touch {
  return {point, tolerance: SNAP_DISTANCE / zoom};
}

function listNearbyElements(figures: Figure[], touch: Touch) {
  return listNearbyFigures(figures, touch).map(figure => figure.element);
}

/** Attaches symbol to the nearest run that can hold it within tolerance, or else detaches it. */
export function snapToRun(
  scene: Scene,
  symbol: SymbolElement,
  tolerance: number,
): SymbolElement {
  const {mount} = getSymbolDefinition(symbol.symbolId);
  const candidates = listNearbyElements(scene.runFigures, {
    point: symbol,
    tolerance,
  })
    .filter(isRun)
    .filter(run => mount && RUN_PROFILES[run.profileId].mount === mount)
    .map(run => ({run, ...projectPoint(getCenterline(run), symbol)}))
    .filter(
      ({run, distance}) =>
        distance <= tolerance + getRunWidthUnits(run, scene.metersPerUnit) / 2,
    );
  const nearest = minBy(candidates, candidate => candidate.distance);
  return nearest
    ? attachSymbol(symbol, nearest.run, nearest.offset)
    : detachSymbol(symbol);
}

export function findRunEnd(
  scene: Scene,
  touch: Touch,
  excludedIds: readonly string[] = [],
): Point | undefined {
  const ends = listNearbyElements(scene.runFigures, touch)
    .filter(isRun)
    .filter(run => !excludedIds.includes(run.id))
    .flatMap(getRunEnds)
    .filter(end => getDistance(end, touch.point) <= touch.tolerance);
  return minBy(ends, end => getDistance(end, touch.point));
}

interface PortRequest {
  signal: Signal;
  /** True for the end that the cable was drawn from. */
  isStart?: boolean;
  otherEnd?: CableEnd;
}

function findEndSymbol({plot}: Scene, {port}: CableEnd) {
  return port && listElements(plot, [port.elementId]).find(isSymbol);
}

function isInOutlet(scene: Scene, end: CableEnd): boolean {
  const symbol = findEndSymbol(scene, end);
  return symbol !== undefined && isOutlet(symbol, end.port!);
}

/**
 * Returns a port of the touched symbol, or of the symbol with a port within
 * tolerance, or else a loose end. A power cable carries a load only from an
 * outlet to an inlet, so that pairing wins over the nearest port.
 */
export function snapToPort(
  scene: Scene,
  touch: Touch,
  {signal, isStart = false, otherEnd}: PortRequest,
): CableEnd {
  const findNearest = (candidates: CableEnd[]) =>
    minBy(candidates, end => getDistance(end, touch.point));
  const ends = listNearbyElements(scene.figures, touch)
    .filter(isSymbol)
    .filter(symbol => symbol.id !== otherEnd?.port?.elementId)
    .flatMap(symbol => {
      const isTouched = isOnSymbol(
        symbol,
        {...touch, tolerance: 0},
        scene.metersPerUnit,
      );
      return listPortEnds(scene, symbol, signal).filter(
        end => isTouched || getDistance(end, touch.point) <= touch.tolerance,
      );
    });
  const nearestEnd = findNearest(ends) ?? touch.point;
  const target = findEndSymbol(scene, nearestEnd);
  const needsOutlet = otherEnd?.port ? !isInOutlet(scene, otherEnd) : isStart;
  const pairedEnds = (target ? listPortEnds(scene, target, signal) : []).filter(
    end => isInOutlet(scene, end) === needsOutlet,
  );
  return findNearest(pairedEnds) ?? nearestEnd;
}

/** Where either symbol could be the supply, power runs in the direction of the drag. */
export function snapCableEnds(
  scene: Scene,
  [startTouch, endTouch]: [Touch, Touch],
  signal: Signal,
): [CableEnd, CableEnd] {
  const snapStart = (otherEnd?: CableEnd) =>
    snapToPort(scene, startTouch, {signal, isStart: true, otherEnd});
  const end = snapToPort(scene, endTouch, {signal, otherEnd: snapStart()});
  return [snapStart(end), end];
}

export function listPortEnds(
  scene: Scene,
  symbol: SymbolElement,
  signal: Signal,
): CableEnd[] {
  return getSymbolDefinition(symbol.symbolId)
    .ports.filter(port => port.signal === signal)
    .map(port => ({
      ...getPortPosition(symbol, port, scene.metersPerUnit),
      port: {elementId: symbol.id, portId: port.id},
    }));
}

/** Gives the segment from start a round length, and squares it up when it is nearly so. */
export function constrainSegment(
  scene: Scene,
  start: Point,
  {point, tolerance}: Touch,
): Point {
  const {metersPerUnit, context} = scene;
  const stepMeters = chooseRoundLength(
    tolerance * LENGTH_STEP_FRACTION * metersPerUnit,
    context.lengthUnit,
  );
  const distance = getDistance(start, point);
  const directionDeg = getDirectionDeg(start, point);
  const squaredDeg = roundToStep(directionDeg, DIRECTION_STEP_DEG);
  const isNearlySquare =
    getDistance(movePoint(start, squaredDeg, distance), point) <= tolerance;
  return movePoint(
    start,
    isNearlySquare ? squaredDeg : directionDeg,
    roundToStep(distance, stepMeters / metersPerUnit),
  );
}
