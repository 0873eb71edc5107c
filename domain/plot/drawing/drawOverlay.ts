import partition from 'lodash-es/partition';
import {getUnrotatedBounds} from '../elementGeometry';
import {isSymbol, type PlotElement} from '../elements';
import {expandBounds, mergeBounds, type Bounds} from '../geometry/bounds';
import {
  createCircle,
  createPolyline,
  createRectangle,
  createRoundedRectangle,
  mapPath,
  type Path,
} from '../geometry/path';
import {rotatePoint, type Point} from '../geometry/point';
import {
  toOutputBounds,
  toOutputPoint,
  type Viewport,
} from '../geometry/viewport';
import {listHandles} from '../handles';
import {
  listChangedElements,
  listElements,
  listWithAttachments,
} from '../plotIndex';
import type {Preview} from '../Preview';
import {createScene, type Scene} from '../Scene';
import {listPortEnds, SNAP_DISTANCE} from '../snapping';
import {drawFigures} from './drawFigures';
import {drawLabels} from './drawLabels';
import {
  createDrawList,
  createShape,
  mergeDrawLists,
  type DrawList,
  type Shape,
} from './DrawList';
import {getBackgroundImage} from './drawScene';
import {cullScene, getScreenStyle, placeScreenLabels} from './drawScreen';
import type {PlacedLabel} from './layoutLabels';

// In screen points.
const HANDLE_RADIUS = 6.5;
const PORT_RADIUS = 2.5;
const FRAME_MARGIN = 5;
const MAX_LINE_COUNT = 30;
/** With more figures in view, their ports are too close together to tell apart. */
const MAX_PORTED_FIGURE_COUNT = 120;

interface Overlay {
  preview: Preview;
  selectedIds: readonly string[];
  hasHandles: boolean;
  viewport: Viewport;
  /** In plot units. Elements outside it are not drawn. */
  area: Bounds;
  /** The labels of the stored plot, as drawn under the overlay. */
  labels: readonly PlacedLabel[];
}

function createFrames(
  scene: Scene,
  element: PlotElement,
  {viewport, labels}: Overlay,
): Path[] {
  if (element.type === 'symbol') {
    const bounds = getUnrotatedBounds(element, scene.metersPerUnit);
    const frame = createRoundedRectangle(
      expandBounds(toOutputBounds(viewport, bounds), FRAME_MARGIN),
      FRAME_MARGIN,
    );
    return [
      mapPath(frame, point =>
        rotatePoint(
          point,
          element.rotationDeg,
          toOutputPoint(viewport, element),
        ),
      ),
    ];
  }
  return labels
    .filter(label => element.type === 'label' && label.elementId === element.id)
    .map(label =>
      createRoundedRectangle(
        expandBounds(
          mergeBounds(label.lines.map(line => line.box)),
          FRAME_MARGIN,
        ),
        FRAME_MARGIN,
      ),
    );
}

function listSelectionMarks(scene: Scene, overlay: Overlay): Shape[] {
  const toScreen = (point: Point) => toOutputPoint(overlay.viewport, point);
  const selection = listElements(scene.plot, overlay.selectedIds);
  const framedElements =
    selection.length === 1
      ? selection
      : selection.filter(element => element.type === 'label');
  const handles = overlay.hasHandles
    ? listHandles(scene, selection, overlay.viewport.zoom)
    : [];
  return [
    ...framedElements
      .flatMap(element => createFrames(scene, element, overlay))
      .map(path => createShape('chord', 'selected', path)),
    ...handles.flatMap(({position, stemStart}) => {
      const circle = createCircle(toScreen(position), HANDLE_RADIUS);
      return stemStart
        ? [
            createShape(
              'chord',
              'selected',
              createPolyline([stemStart, position].map(toScreen)),
            ),
            createShape('solid', 'selected', circle),
          ]
        : createShape('body', 'selected', circle);
    }),
  ];
}

function listGuides(
  visibleScene: Scene,
  {preview, viewport}: Overlay,
): Shape[] {
  const {snap, marquee, referenceLine, portSignal} = preview;
  const createMarker = (point: Point, radius: number) =>
    createCircle(toOutputPoint(viewport, point), radius);
  const shapes: Shape[] = [];
  if (snap) {
    shapes.push(
      createShape(
        'border',
        'selected',
        createMarker(snap.point, SNAP_DISTANCE),
      ),
    );
  }
  if (marquee) {
    shapes.push(
      createShape(
        'ethernet',
        'selected',
        createRectangle(toOutputBounds(viewport, marquee)),
      ),
    );
  }
  if (referenceLine) {
    shapes.push(
      createShape(
        'feeder',
        'selected',
        createPolyline(
          referenceLine.map(point => toOutputPoint(viewport, point)),
        ),
      ),
      ...referenceLine.map(point =>
        createShape('border', 'selected', createMarker(point, SNAP_DISTANCE)),
      ),
    );
  }
  if (portSignal && visibleScene.figures.length <= MAX_PORTED_FIGURE_COUNT) {
    const ports = visibleScene.figures.flatMap(({element}) =>
      isSymbol(element) ? listPortEnds(visibleScene, element, portSignal) : [],
    );
    shapes.push(
      ...ports.map(port =>
        createShape('solid', portSignal, createMarker(port, PORT_RADIUS)),
      ),
    );
  }
  return shapes;
}

/** Draws only what a drag changes, the selection and the tool's guides. visibleScene holds the stored plot. */
export function drawOverlay(visibleScene: Scene, overlay: Overlay): DrawList {
  const {plot = visibleScene.plot, selectedIds = overlay.selectedIds} =
    overlay.preview;
  const style = getScreenStyle(visibleScene, overlay.viewport);
  const createPartScene = (elements: PlotElement[]) =>
    cullScene(createScene(plot, visibleScene.context, elements), overlay.area);
  const changedElements = listChangedElements(visibleScene.plot, plot);
  const drawnElements = [
    ...new Set([...changedElements, ...listWithAttachments(plot, selectedIds)]),
  ];
  const selectedIdSet = new Set(selectedIds);
  const [selection, others] = partition(drawnElements, ({id}) =>
    selectedIdSet.has(id),
  );
  const selectionGroup = drawFigures(createPartScene(selection), style);

  // A redrawn body covers its unit number, so that is drawn again.
  const drawnIds = new Set(drawnElements.map(({id}) => id));
  const isDragging = changedElements.length > 0;
  const labels = isDragging
    ? placeScreenLabels(createPartScene(changedElements), style, MAX_LINE_COUNT)
    : overlay.labels.filter(label => drawnIds.has(label.elementId));
  const drawnLabels = isDragging
    ? labels
    : labels.filter(label => label.isInsideBody).slice(0, MAX_LINE_COUNT);

  return mergeDrawLists([
    {
      image:
        plot.background === visibleScene.plot.background
          ? undefined
          : getBackgroundImage(plot, overlay.viewport),
      groups: [
        {
          ...selectionGroup,
          batches: selectionGroup.batches.map(batch => ({
            ...batch,
            ink: 'selected' as const,
          })),
        },
        drawFigures(createPartScene(others), style),
      ].filter(group => group.batches.length > 0),
      texts: [],
    },
    drawLabels(drawnLabels, style.penScale),
    createDrawList([
      ...listSelectionMarks(createPartScene([]), {
        ...overlay,
        selectedIds,
        labels,
      }),
      ...listGuides(visibleScene, overlay),
    ]),
  ]);
}
