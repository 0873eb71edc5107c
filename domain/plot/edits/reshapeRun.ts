import isEqual from 'lodash-es/isEqual';
import {getCenterline} from '../elementGeometry';
import type {RunElement, RunShape} from '../elements';
import {getPose} from '../geometry/centerline';
import {
  addPoints,
  getDirectionDeg,
  getDistance,
  getMidpoint,
  movePoint,
  normalizeAngle,
  scalePoint,
  subtractPoints,
  type Point,
} from '../geometry/point';
import {listAttachedSymbols} from '../plotIndex';
import type {Plot} from '../records';
import {RUN_PROFILES, type RunProfileId} from '../runProfiles';
import {getMetersPerUnit} from '../scale';
import {attachSymbol, detachSymbol} from './attachments';
import {replaceElements} from './replaceElements';

/** The depth of a new bend or curve, as a fraction of the distance between the ends. */
const DEFAULT_BEND_RATIO = 0.15;

type RunGeometry = Pick<RunElement, 'points' | 'runShape'>;

export function getRunEnds({points}: RunGeometry): [Point, Point] {
  return [points[0], points[points.length - 1]];
}

export function createRunGeometry(
  [start, end]: [Point, Point],
  runShape: RunShape,
): RunGeometry {
  const middle = movePoint(
    getMidpoint(start, end),
    getDirectionDeg(start, end) + 90,
    getDistance(start, end) * DEFAULT_BEND_RATIO,
  );
  return {
    runShape,
    points: runShape === 'straight' ? [start, end] : [start, middle, end],
  };
}

/**
 * When one end moves, symbols keep their distance from the other end. If they
 * would fall off, or if both ends stay, they keep their fraction of the length.
 */
function mapRunOffsets(
  offsets: number[],
  previous: RunElement,
  next: RunElement,
): number[] {
  const previousLength = getCenterline(previous).length;
  const nextLength = getCenterline(next).length;
  const [isStartFixed, isEndFixed] = getRunEnds(previous).map((end, index) =>
    isEqual(end, getRunEnds(next)[index]),
  );
  const shift = isStartFixed ? 0 : nextLength - previousLength;
  const shiftedOffsets = offsets.map(offset => offset + shift);
  const canShift =
    isStartFixed !== isEndFixed &&
    shiftedOffsets.every(offset => offset >= 0 && offset <= nextLength);
  return canShift || previousLength === 0
    ? shiftedOffsets
    : offsets.map(offset => (offset * nextLength) / previousLength);
}

/** Attached symbols stay on the run, and turn as it turns under them. */
export function reshapeRun(
  plot: Plot,
  run: RunElement,
  geometry: Partial<RunGeometry>,
): Plot {
  const nextRun = {...run, ...geometry};
  if (nextRun.runShape !== 'curved') {
    nextRun.runShape = nextRun.points.length > 2 ? 'bent' : 'straight';
  }
  const symbols = listAttachedSymbols(plot, run.id);
  const offsets = symbols.map(symbol => symbol.runOffsetUnits ?? 0);
  const nextOffsets = mapRunOffsets(offsets, run, nextRun);
  const nextSymbols = symbols.map((symbol, index) => {
    const turnDeg =
      getPose(getCenterline(nextRun), nextOffsets[index]).directionDeg -
      getPose(getCenterline(run), offsets[index]).directionDeg;
    const rotationDeg = normalizeAngle(symbol.rotationDeg + turnDeg);
    return attachSymbol({...symbol, rotationDeg}, nextRun, nextOffsets[index]);
  });
  return replaceElements(plot, [nextRun, ...nextSymbols]);
}

/** Scales the run about its start, so that it keeps its shape. */
export function setRunLength(
  plot: Plot,
  run: RunElement,
  lengthMeters: number,
): Plot {
  const {length} = getCenterline(run);
  if (length === 0) {
    return plot;
  }
  const factor = lengthMeters / getMetersPerUnit(plot) / length;
  const [start] = run.points;
  const points = run.points.map(point =>
    addPoints(start, scalePoint(subtractPoints(point, start), factor)),
  );
  return reshapeRun(plot, run, {points});
}

/** A run with one bend or a curve keeps its middle point when it changes to the other. */
export function setRunShape(
  plot: Plot,
  run: RunElement,
  runShape: RunShape,
): Plot {
  const keepsPoints =
    runShape === run.runShape ||
    (runShape !== 'straight' && run.points.length === 3);
  return reshapeRun(
    plot,
    run,
    keepsPoints ? {runShape} : createRunGeometry(getRunEnds(run), runShape),
  );
}

/** Clears the typed self-weight of the former profile, and detaches symbols that the new one cannot hold. */
export function setRunProfile(
  plot: Plot,
  run: RunElement,
  profileId: RunProfileId,
): Plot {
  if (profileId === run.profileId) {
    return plot;
  }
  const detachedSymbols =
    RUN_PROFILES[profileId].mount === RUN_PROFILES[run.profileId].mount
      ? []
      : listAttachedSymbols(plot, run.id).map(detachSymbol);
  return replaceElements(plot, [
    {...run, profileId, kgPerMeter: undefined},
    ...detachedSymbols,
  ]);
}

/** Adds a point in the middle of the longest section. */
export function addRunCorner(plot: Plot, run: RunElement): Plot {
  const points = [...run.points];
  const lengths = points
    .slice(1)
    .map((point, index) => getDistance(points[index], point));
  const endIndex = lengths.indexOf(Math.max(...lengths)) + 1;
  points.splice(
    endIndex,
    0,
    getMidpoint(points[endIndex - 1], points[endIndex]),
  );
  return reshapeRun(plot, run, {points});
}
