import minBy from 'lodash-es/minBy';
import {dragElements} from '../../../domain/plot/edits/dragElements';
import {updateElements} from '../../../domain/plot/edits/replaceElements';
import {
  getElementOrigin,
  type PlotElement,
} from '../../../domain/plot/elements';
import {
  containsPoint,
  getCenter,
  getPointsBounds,
} from '../../../domain/plot/geometry/bounds';
import {
  addPoints,
  getDistance,
  subtractPoints,
  type Point,
} from '../../../domain/plot/geometry/point';
import {
  toOutputPoint,
  toPlotPoint,
} from '../../../domain/plot/geometry/viewport';
import {listHandles} from '../../../domain/plot/handles';
import {
  findElementAt,
  isEditable,
  listElementsInside,
  type Touch,
} from '../../../domain/plot/hitTest';
import {findElement} from '../../../domain/plot/plotIndex';
import type {Plot} from '../../../domain/plot/records';
import {isRigging} from '../../../domain/plot/runProfiles';
import {getSymbolDefinition} from '../../../domain/plot/symbols/catalog';
import type {Drag, Editor} from '../Editor';

// In screen points.
export const HANDLE_HIT_RADIUS = 22;
const LABEL_HIT_SLOP = 3;

interface Target {
  element: PlotElement;
  /** Set when the touch is on the element's label. In plot units. */
  labelCenter?: Point;
}

export function findTarget(
  {scene, plot, camera, labelsRef}: Editor,
  touch: Touch,
): Target | undefined {
  const position = toOutputPoint(camera.viewport, touch.point);
  const label = labelsRef.current.find(
    ({isInsideBody, lines}) =>
      !isInsideBody &&
      lines.some(({box}) => containsPoint(box, position, LABEL_HIT_SLOP)),
  );
  const owner = label && findElement(plot, label.elementId);
  if (owner && isEditable(plot, owner)) {
    return {
      element: owner,
      labelCenter: toPlotPoint(camera.viewport, getCenter(label.lines[0].box)),
    };
  }
  const element = findElementAt(scene, touch);
  return element && {element};
}

function createHandleDrag(
  {scene, selection, camera}: Editor,
  start: Touch,
): Drag | undefined {
  const {zoom} = camera.viewport;
  const handle = minBy(listHandles(scene, selection, zoom), ({position}) =>
    getDistance(position, start.point),
  );
  if (
    !handle ||
    getDistance(handle.position, start.point) > HANDLE_HIT_RADIUS / zoom
  ) {
    return undefined;
  }
  const handleOffset = subtractPoints(handle.position, start.point);
  return {
    getPreview: touch =>
      handle.drag({...touch, point: addPoints(touch.point, handleOffset)}),
  };
}

/** Scenery and cables move only once selected, so that a finger can pan across them. */
function isMovableUnselected(element: PlotElement): boolean {
  switch (element.type) {
    case 'symbol':
      return getSymbolDefinition(element.symbolId).category !== 'set';
    case 'run':
      return isRigging(element);
    default:
      return element.type === 'label';
  }
}

function createLabelOffsetDrag(
  plot: Plot,
  {element, labelCenter}: Required<Target>,
  start: Touch,
): Drag {
  const startOffset = subtractPoints(labelCenter, getElementOrigin(element));
  return {
    getPreview: ({point}) => ({
      plot: updateElements(plot, [element], {
        labelOffset: addPoints(startOffset, subtractPoints(point, start.point)),
      }),
    }),
  };
}

function createTargetDrag(
  {scene, plot, selectedIds, toolName}: Editor,
  {element, labelCenter}: Target,
  start: Touch,
): Drag | null {
  const isSelected = selectedIds.includes(element.id);
  if (labelCenter && element.type !== 'label') {
    return isSelected || toolName === 'label'
      ? createLabelOffsetDrag(plot, {element, labelCenter}, start)
      : null;
  }
  const elementIds = isSelected ? selectedIds : [element.id];
  const getPreview = (touch: Touch) => ({
    ...dragElements(scene, {
      elementIds,
      anchorElement: element,
      offset: subtractPoints(touch.point, start.point),
      tolerance: touch.tolerance,
    }),
    selectedIds: elementIds,
  });
  return isSelected || isMovableUnselected(element) ? {getPreview} : null;
}

/** Drags a handle, a label or the elements under the finger. Null over empty space. */
export function createSelectionDrag(editor: Editor, start: Touch): Drag | null {
  const target = findTarget(editor, start);
  return (
    createHandleDrag(editor, start) ??
    (target ? createTargetDrag(editor, target, start) : null)
  );
}

/** Drags the selection from a selected element, and a box that adds to it from anywhere else. */
export function createMultipleSelectionDrag(
  editor: Editor,
  start: Touch,
): Drag | null {
  const target = findTarget(editor, start);
  if (target && editor.selectedIds.includes(target.element.id)) {
    return createSelectionDrag(editor, start);
  }
  return (
    createHandleDrag(editor, start) ?? {
      getPreview: ({point}) => ({
        marquee: getPointsBounds([start.point, point]),
      }),
      onFinish({marquee}) {
        const enclosedIds = marquee
          ? listElementsInside(editor.scene, marquee).map(({id}) => id)
          : [];
        editor.select([...new Set([...editor.selectedIds, ...enclosedIds])]);
      },
    }
  );
}
