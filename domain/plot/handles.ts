import {formatLength} from '../units/length';
import {CABLE_DEFINITIONS} from './cableTypes';
import {getPivot} from './edits/alignElements';
import {createPointSnap} from './edits/dragElements';
import {replaceElements} from './edits/replaceElements';
import {reshapeRun} from './edits/reshapeRun';
import {rotateElements} from './edits/transformElements';
import {
  getCableBendPoint,
  getElementBounds,
  getUnrotatedBounds,
} from './elementGeometry';
import type {CableElement, PlotElement, RunElement} from './elements';
import {mergeBounds} from './geometry/bounds';
import {
  getDirectionDeg,
  getDistance,
  getMidpoint,
  movePoint,
  normalizeAngle,
  roundToStep,
  subtractPoints,
  type Point,
} from './geometry/point';
import type {Touch} from './hitTest';
import {getCableLengthMeters, getRunLengthMeters} from './loads';
import type {Preview} from './Preview';
import {isToScale} from './scale';
import type {Scene} from './Scene';
import {constrainSegment, findRunEnd, snapToPort} from './snapping';

const ROTATION_STEP_DEG = 5;
/** In screen points, from the edge of the selection. */
const ROTATION_HANDLE_GAP = 34;

/** A control point of the selection. */
interface Handle {
  position: Point;
  /** Set on the rotation handle, which has a stem towards the selection. */
  stemStart?: Point;
  /** touch is where the handle has been dragged to. */
  drag(touch: Touch): Preview;
}

export function formatElementLength(
  {plot, context}: Scene,
  element: RunElement | CableElement,
): string | undefined {
  const meters =
    element.type === 'run'
      ? getRunLengthMeters(plot, element)
      : getCableLengthMeters(plot, element);
  return isToScale(plot) ? formatLength(meters, context.lengthUnit) : undefined;
}

function createRotationHandle(
  {plot, metersPerUnit}: Scene,
  selection: readonly PlotElement[],
  zoom: number,
): Handle {
  const center = getPivot(selection);
  const symbol =
    selection.length === 1 && selection[0].type === 'symbol'
      ? selection[0]
      : undefined;
  const startDeg = symbol?.rotationDeg ?? 0;
  const {bottom} = symbol
    ? getUnrotatedBounds(symbol, metersPerUnit)
    : mergeBounds(
        selection.map(element => getElementBounds(element, metersPerUnit)),
      );
  const stemStart = movePoint(center, startDeg + 90, bottom - center.y);
  return {
    stemStart,
    position: movePoint(stemStart, startDeg + 90, ROTATION_HANDLE_GAP / zoom),
    drag({point}) {
      const endDeg = normalizeAngle(
        roundToStep(getDirectionDeg(center, point) - 90, ROTATION_STEP_DEG),
      );
      return {
        plot: rotateElements(
          plot,
          selection.map(({id}) => id),
          {center, angleDeg: endDeg - startDeg},
        ),
        readout: `${endDeg}°`,
      };
    },
  };
}

/** A corner that is dropped on its neighbor is removed. */
function dragRunPoint(
  scene: Scene,
  run: RunElement,
  index: number,
  touch: Touch,
): Preview {
  const neighbors = [run.points[index - 1], run.points[index + 1]].filter(
    Boolean,
  );
  const isEnd = neighbors.length === 1;
  if (
    neighbors.some(
      neighbor => getDistance(neighbor, touch.point) <= touch.tolerance,
    )
  ) {
    const points = run.points.filter((_point, other) => other !== index);
    return run.runShape === 'bent'
      ? {plot: reshapeRun(scene.plot, run, {points})}
      : {};
  }
  const runEnd = isEnd ? findRunEnd(scene, touch, [run.id]) : undefined;
  const isOnArc = run.runShape === 'curved';
  const position =
    runEnd ??
    (isOnArc ? touch.point : constrainSegment(scene, neighbors[0], touch));
  const points = run.points.map((point, other) =>
    other === index ? position : point,
  );
  return {
    plot: reshapeRun(scene.plot, run, {points}),
    snap: runEnd && createPointSnap(runEnd),
    readout: formatElementLength(scene, {...run, points}),
  };
}

function listCableHandles(scene: Scene, cable: CableElement): Handle[] {
  const {signal} = CABLE_DEFINITIONS[cable.cableType];
  const previewCable = (changes: Partial<CableElement>): Preview => ({
    plot: replaceElements(scene.plot, [{...cable, ...changes}]),
    readout: formatElementLength(scene, {...cable, ...changes}),
  });
  const endHandles = cable.points.map((position, index): Handle => ({
    position,
    drag(touch) {
      const otherEnd = cable.points[1 - index];
      const end = snapToPort(scene, touch, {
        signal,
        isStart: index === 0,
        otherEnd,
      });
      return {
        ...previewCable({
          points: index === 0 ? [end, otherEnd] : [otherEnd, end],
        }),
        snap: end.port && createPointSnap(end),
      };
    },
  }));
  const bendHandle: Handle = {
    position: getCableBendPoint(cable),
    drag: ({point}) =>
      previewCable({
        bendOffset: subtractPoints(point, getMidpoint(...cable.points)),
      }),
  };
  return [...endHandles, bendHandle];
}

export function listHandles(
  scene: Scene,
  selection: readonly PlotElement[],
  zoom: number,
): Handle[] {
  const [element] = selection;
  if (selection.length > 1 || element?.type === 'symbol') {
    return [createRotationHandle(scene, selection, zoom)];
  }
  if (element?.type === 'run') {
    const pointHandles = element.points.map((position, index): Handle => ({
      position,
      drag: touch => dragRunPoint(scene, element, index, touch),
    }));
    return [...pointHandles, createRotationHandle(scene, selection, zoom)];
  }
  return element?.type === 'cable' ? listCableHandles(scene, element) : [];
}
