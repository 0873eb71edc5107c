import clamp from 'lodash-es/clamp';
import memoize from 'lodash-es/memoize';
import type {SceneStyle} from '../drawing/drawScene';
import {createElementLabels} from '../drawing/elementLabels';
import {createItemCache} from '../drawing/itemCache';
import {getMaxExtent, stackLines} from '../drawing/layoutLabels';
import {
  containsPoint,
  createBounds,
  createCenteredBounds,
  expandBounds,
  getSize,
  mergeBounds,
  type Bounds,
  type Size,
} from '../geometry/bounds';
import {ORIGIN} from '../geometry/point';
import {
  centerViewport,
  getFitZoom,
  toOutputBounds,
  toOutputPoint,
  type Viewport,
} from '../geometry/viewport';
import {isToScale} from '../scale';
import {getSceneBounds, type Scene} from '../Scene';
import type {Column} from './Block';
import {getPrintZoom, listStandardDenominators} from './printScale';

// In points, on A4. The column grows more slowly than the paper.
const A4_WIDTH = 842;
const BORDER_MARGIN = 24;
const COLUMN_WIDTH = 156;
const COLUMN_FONT_SIZE = 6.5;
const DRAWING_MARGIN = 16;
const SCALE_BAR_HEIGHT = 20;

// Fixture data prints 2.5 mm high down to 1:50, and shrinks to 1.8 mm below that.
const LABEL_FONT_SIZE = 7.1;
const FULL_SIZE_DENOMINATOR = 50;
const MIN_LABEL_FACTOR = 0.72;
/** Device names print 3.5 mm high. */
const DIAGRAM_LABEL_FACTOR = 1.4;
/** Limits how far a small drawing that is not to scale is enlarged. */
const MIN_FIT_DENOMINATOR = 15;
const MAX_OVERHANG_FRACTION = 0.25;

export interface SheetLayout {
  border: Bounds;
  column: Column;
  /** The extent of the drawing, in plot units. */
  bounds: Bounds;
  /** Where those bounds may lie on the page, leaving room for the labels around them. */
  frame: Bounds;
}

export const listSceneLabels = memoize((scene: Scene) =>
  scene.figures.flatMap(figure => createElementLabels(scene, figure)),
);
listSceneLabels.cache = new WeakMap();

export function getPaperStyle(
  {plot, metersPerUnit}: Scene,
  viewport: Viewport,
): SceneStyle {
  const factor = clamp(
    viewport.zoom / getPrintZoom(FULL_SIZE_DENOMINATOR, metersPerUnit),
    MIN_LABEL_FACTOR,
    plot.kind === 'network' ? DIAGRAM_LABEL_FACTOR : 1,
  );
  return {
    viewport,
    medium: 'paper',
    penScale: factor,
    fontSize: LABEL_FONT_SIZE * factor,
  };
}

function insetForLabels(scene: Scene, bounds: Bounds, area: Bounds): Bounds {
  const layout = {
    ...getPaperStyle(scene, centerViewport(bounds, area)),
    obstacles: [],
  };
  const inner = toOutputBounds(layout.viewport, bounds);
  const edgeLabels = listSceneLabels(scene).filter(
    label =>
      !containsPoint(
        inner,
        toOutputPoint(layout.viewport, label.anchor),
        -getMaxExtent(label, layout.fontSize),
      ),
  );
  const outer = mergeBounds([
    inner,
    ...edgeLabels.flatMap(label =>
      stackLines(label, layout, 0).map(line => line.box),
    ),
  ]);
  const getInset = (side: keyof Bounds) =>
    Math.min(
      Math.abs(outer[side] - inner[side]),
      getSize(area).height * MAX_OVERHANG_FRACTION,
    );
  return {
    left: area.left + getInset('left'),
    top: area.top + getInset('top'),
    right: area.right - getInset('right'),
    bottom: area.bottom - getInset('bottom'),
  };
}

function computeLayout(scene: Scene, pageSize: Size): SheetLayout {
  const factor = Math.sqrt(pageSize.width / A4_WIDTH);
  const column = {
    width: COLUMN_WIDTH * factor,
    fontSize: COLUMN_FONT_SIZE * factor,
  };
  const border = expandBounds(
    createBounds({...ORIGIN, ...pageSize}),
    -BORDER_MARGIN,
  );
  const area = expandBounds(
    {
      ...border,
      right: border.right - column.width,
      bottom: border.bottom - SCALE_BAR_HEIGHT * factor,
    },
    -DRAWING_MARGIN,
  );
  // The margin gives a lone label or a straight line some area.
  const bounds = expandBounds(
    getSceneBounds(scene) ??
      createCenteredBounds(ORIGIN, {width: 0, height: 0}),
    0.05 / scene.metersPerUnit,
  );
  return {border, column, bounds, frame: insetForLabels(scene, bounds, area)};
}

const getCachedLayout = createItemCache<Size, SheetLayout>();

/** pageSize is a landscape sheet, in points. An export reuses the layout from choosing its paper. */
export function layOutSheet(scene: Scene, pageSize: Size): SheetLayout {
  return getCachedLayout(pageSize, [scene], () =>
    computeLayout(scene, pageSize),
  );
}

/** Lists the standard scales at which the drawing fits, largest first. Empty for a plot with no scale. */
export function listFittingDenominators(
  scene: Scene,
  {bounds, frame}: SheetLayout,
): number[] {
  return listStandardDenominators(scene.context.lengthUnit).filter(
    denominator =>
      isToScale(scene.plot) &&
      getPrintZoom(denominator, scene.metersPerUnit) <=
        getFitZoom(bounds, frame),
  );
}

/** A null denominator fits the drawing to the page. */
export function getSheetViewport(
  {metersPerUnit}: Scene,
  {bounds, frame}: SheetLayout,
  denominator: number | null,
): Viewport {
  const zoom =
    denominator === null
      ? Math.min(
          getFitZoom(bounds, frame),
          getPrintZoom(MIN_FIT_DENOMINATOR, metersPerUnit),
        )
      : getPrintZoom(denominator, metersPerUnit);
  return centerViewport(bounds, frame, zoom);
}
