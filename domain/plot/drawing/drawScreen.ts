import clamp from 'lodash-es/clamp';
import range from 'lodash-es/range';
import sumBy from 'lodash-es/sumBy';
import takeWhile from 'lodash-es/takeWhile';
import {chooseRoundLength} from '../../units/roundLength';
import type {PlotElement} from '../elements';
import {expandBounds, type Bounds} from '../geometry/bounds';
import {createPolyline} from '../geometry/path';
import {toOutputBounds, type Viewport} from '../geometry/viewport';
import {listFiguresIn} from '../hitTest';
import {findAttachedRun} from '../plotIndex';
import type {LabelField} from '../records';
import {isToScale} from '../scale';
import type {Figure, Scene} from '../Scene';
import {getSymbolProperties} from '../symbolProperties';
import {isPowerSource} from '../symbols/catalog';
import {
  createDrawList,
  createShape,
  mergeDrawLists,
  type DrawList,
} from './DrawList';
import {drawScene, placeLabels, type SceneStyle} from './drawScene';
import {createElementLabels} from './elementLabels';
import {createItemCache} from './itemCache';
import type {Label} from './Label';
import type {PlacedLabel} from './layoutLabels';

/** Each line of text is a native view. */
const MAX_SCREEN_LINE_COUNT = 280;
const MIN_GRID_SPACING = 24;

// In points per meter. Zooming in adds, in turn, the labels of runs, the
// channels and names of symbols, and the other fields of numbered fixtures.
const RUN_LABEL_SCALE = 12;
const SYMBOL_LABEL_SCALE = 22;
const FULL_LABEL_SCALE = 50;
const COMPACT_FIELDS: LabelField[] = ['fixtureNumber', 'unitNumber'];

interface ScreenDrawing {
  drawList: DrawList;
  labels: PlacedLabel[];
}

export function getScreenStyle(scene: Scene, viewport: Viewport): SceneStyle {
  const pointsPerMeter = viewport.zoom / scene.metersPerUnit;
  return {
    viewport,
    medium: 'screen',
    penScale: clamp(pointsPerMeter / 30, 0.6, 1.25),
    fontSize: clamp(7 + pointsPerMeter / 14, 9, 12),
  };
}

function createScreenLabels(
  scene: Scene,
  figure: Figure,
  isCompact: boolean,
): Label[] {
  const {plot, context} = scene;
  const {element} = figure;
  const isNumbered =
    element.type === 'symbol' &&
    plot.labelFields.includes('fixtureNumber') &&
    getSymbolProperties(element, context).fixtureNumber !== '';
  if (!isCompact || !isNumbered) {
    return createElementLabels(scene, figure);
  }
  const labelFields = plot.labelFields.filter(field =>
    COMPACT_FIELDS.includes(field),
  );
  return createElementLabels(
    {...scene, plot: {...plot, labelFields}},
    figure,
  ).filter(label => label.bodyWidth || label.lines[0].container);
}

const getFullLabels = createItemCache<Figure, Label[]>();
const getCompactLabels = createItemCache<Figure, Label[]>();

/** Lists what the labels of element show besides its own fields. */
function listLabelDependencies(
  {plot, context}: Scene,
  element: PlotElement,
): unknown[] {
  if (element.type === 'label') {
    return [];
  }
  if (element.type === 'cable') {
    return [plot.labelFields, isToScale(plot), context.lengthUnit];
  }
  return element.type === 'symbol' && !isPowerSource(element.symbolId)
    ? [
        context.patchEntries[element.patchEntryId ?? ''],
        context.devices[element.deviceId ?? ''],
        context.fixtureTypes,
        plot.labelFields,
        findAttachedRun(plot, element)?.profileId,
      ]
    : [plot, context];
}

function createLabels(scene: Scene, isCompact: boolean): Label[] {
  const getLabels = isCompact ? getCompactLabels : getFullLabels;
  return scene.figures.flatMap(figure =>
    getLabels(figure, listLabelDependencies(scene, figure.element), () =>
      createScreenLabels(scene, figure, isCompact),
    ),
  );
}

/** Shows less text as the view zooms out or fills up, and never more than maxLineCount lines. */
export function placeScreenLabels(
  scene: Scene,
  style: SceneStyle,
  maxLineCount = MAX_SCREEN_LINE_COUNT,
): PlacedLabel[] {
  const pointsPerMeter = style.viewport.zoom / scene.metersPerUnit;
  let {figures} = scene;
  if (pointsPerMeter < RUN_LABEL_SCALE) {
    figures = figures.filter(({element}) => element.type === 'label');
  } else if (
    pointsPerMeter < SYMBOL_LABEL_SCALE ||
    figures.filter(({element}) => element.type === 'symbol').length >
      maxLineCount
  ) {
    figures = figures.filter(
      ({element}) => element.type === 'label' || element.type === 'run',
    );
  }
  const labeledScene = {...scene, figures};
  const isCompact = pointsPerMeter < FULL_LABEL_SCALE;
  let labels = createLabels(labeledScene, isCompact);
  if (sumBy(labels, label => label.lines.length) > maxLineCount) {
    labels = (isCompact ? labels : createLabels(labeledScene, true)).filter(
      label => !label.bodyWidth,
    );
  }
  let lineCount = 0;
  return takeWhile(placeLabels(scene, labels, style), label => {
    lineCount += label.lines.length;
    return lineCount <= maxLineCount;
  });
}

function drawGrid(
  {metersPerUnit, context}: Scene,
  viewport: Viewport,
  area: Bounds,
): DrawList {
  const pointsPerMeter = viewport.zoom / metersPerUnit;
  const spacing =
    chooseRoundLength(MIN_GRID_SPACING / pointsPerMeter, context.lengthUnit) *
    pointsPerMeter;
  const {left, top, right, bottom} = toOutputBounds(viewport, area);
  const listPositions = (start: number, end: number, origin: number) =>
    range(
      origin + Math.ceil((start - origin) / spacing) * spacing,
      end,
      spacing,
    );
  const lines = [
    ...listPositions(left, right, viewport.offsetX).map(x => [
      {x, y: top},
      {x, y: bottom},
    ]),
    ...listPositions(top, bottom, viewport.offsetY).map(y => [
      {x: left, y},
      {x: right, y},
    ]),
  ];
  return createDrawList(
    lines.map(line => createShape('grid', 'grid', createPolyline(line))),
  );
}

export function cullScene(scene: Scene, area: Bounds): Scene {
  return {
    ...scene,
    figures: listFiguresIn(scene.figures, area),
  };
}

interface ScreenView {
  viewport: Viewport;
  /** In plot units. */
  visibleArea: Bounds;
  /** How far past visibleArea to draw, in points, so that a pan reveals no gap. */
  overscan: number;
}

export function drawScreen(
  scene: Scene,
  {viewport, visibleArea, overscan}: ScreenView,
): ScreenDrawing {
  const style = getScreenStyle(scene, viewport);
  const margin = overscan / viewport.zoom;
  const area = expandBounds(visibleArea, margin);
  const culledScene = cullScene(scene, area);
  const labels = placeScreenLabels(
    cullScene(culledScene, expandBounds(visibleArea, margin / 3)),
    style,
  );
  return {
    drawList: mergeDrawLists([
      // Grid lines would read as part of a background plan.
      scene.plot.backgroundFilePath
        ? createDrawList([])
        : drawGrid(scene, viewport, area),
      drawScene(culledScene, labels, style),
    ]),
    labels,
  };
}
