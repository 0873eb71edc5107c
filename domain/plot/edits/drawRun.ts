import minBy from 'lodash-es/minBy';
import {getCenterline} from '../elementGeometry';
import {createRun, isRun, type RunElement} from '../elements';
import {getCenter} from '../geometry/bounds';
import {
  getDirectionDeg,
  getDistance,
  movePoint,
  ORIGIN,
  type Point,
} from '../geometry/point';
import {formatElementLength} from '../handles';
import {isEditable, type Touch} from '../hitTest';
import type {Preview} from '../Preview';
import type {Scene} from '../Scene';
import {constrainSegment, findRunEnd} from '../snapping';
import {addElements} from './addElements';
import {createPointSnap} from './dragElements';
import {createRunGeometry, getRunEnds, reshapeRun} from './reshapeRun';

interface RunStyle extends Pick<RunElement, 'id' | 'profileId' | 'runShape'> {
  /** Null leaves the length to the drag. */
  lengthMeters: number | null;
  layerId?: string;
}

/** A bent run starts as one straight section. */
function createGeometry(ends: [Point, Point], {runShape}: RunStyle) {
  return createRunGeometry(ends, runShape === 'bent' ? 'straight' : runShape);
}

/** Returns the distance between the ends of a new run that is lengthMeters long. */
function getChordUnits(
  scene: Scene,
  style: RunStyle,
  lengthMeters: number,
): number {
  const unitRun = createRun(createGeometry([ORIGIN, {x: 1, y: 0}], style));
  return lengthMeters / scene.metersPerUnit / getCenterline(unitRun).length;
}

/** Moves a touch onto the vertical through the middle of a run within tolerance, so that pipes share a center line. */
function snapToRunCenter(
  {runFigures}: Scene,
  {point, tolerance}: Touch,
): Point {
  const getGap = (x: number) => Math.abs(x - point.x);
  const centerXs = runFigures
    .map(({bounds}) => getCenter(bounds).x)
    .filter(x => getGap(x) <= tolerance);
  return {x: minBy(centerXs, getGap) ?? point.x, y: point.y};
}

/** Creates a run of a typed length across the page: centered on the touch, or from the run end under it. */
export function createRunAt(
  scene: Scene,
  style: RunStyle & {lengthMeters: number},
  touch: Touch,
): RunElement {
  const chordUnits = getChordUnits(scene, style, style.lengthMeters);
  const start =
    findRunEnd(scene, touch) ??
    movePoint(snapToRunCenter(scene, touch), 0, -chordUnits / 2);
  return createRun({
    profileId: style.profileId,
    ...createGeometry([start, movePoint(start, 0, chordUnits)], style),
  });
}

function findExtendedRun(
  {plot}: Scene,
  style: RunStyle,
  start: Point,
): RunElement | undefined {
  return style.runShape === 'bent'
    ? plot.elements
        .filter(isRun)
        .find(
          run =>
            run.profileId === style.profileId &&
            run.runShape !== 'curved' &&
            getRunEnds(run).includes(start) &&
            isEditable(plot, run),
        )
    : undefined;
}

/** Previews a dragged run. With the bent shape, a drag from the end of a run adds a section to it. */
export function drawRun(
  scene: Scene,
  style: RunStyle,
  [startTouch, touch]: [Touch, Touch],
): Preview {
  const start = findRunEnd(scene, startTouch) ?? startTouch.point;
  if (getDistance(start, touch.point) <= touch.tolerance) {
    return {};
  }
  const runEnd =
    style.lengthMeters === null ? findRunEnd(scene, touch) : undefined;
  const aimPoint = runEnd ?? constrainSegment(scene, start, touch);
  const end =
    style.lengthMeters === null
      ? aimPoint
      : movePoint(
          start,
          getDirectionDeg(start, aimPoint),
          getChordUnits(scene, style, style.lengthMeters),
        );
  const snapPoint = runEnd ?? (start === startTouch.point ? undefined : start);

  const extendedRun = findExtendedRun(scene, style, start);
  const run = extendedRun
    ? {
        ...extendedRun,
        points:
          extendedRun.points[0] === start
            ? [end, ...extendedRun.points]
            : [...extendedRun.points, end],
      }
    : createRun({
        id: style.id,
        profileId: style.profileId,
        ...createGeometry([start, end], style),
      });
  return {
    plot: extendedRun
      ? reshapeRun(scene.plot, extendedRun, {points: run.points})
      : addElements(scene.plot, [run], style.layerId),
    selectedIds: [run.id],
    snap: snapPoint && createPointSnap(snapPoint),
    readout: formatElementLength(scene, run),
  };
}
