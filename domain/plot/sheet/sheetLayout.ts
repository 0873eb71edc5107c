import clamp from 'lodash-es/clamp';
import type {SceneStyle} from '../drawing/drawScene';
import {
  createBounds,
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
  type Viewport,
} from '../geometry/viewport';
import {isToScale} from '../scale';
import type {Scene} from '../Scene';
import type {Column} from './Block';
import type {Plan} from './Plan';
import {getPrintZoom, listStandardDenominators} from './printScale';

// In points, on A4. The column grows more slowly than the paper.
const A4_LONG_SIDE = 842;
const BORDER_MARGIN = 24;
const COLUMN_WIDTH = 156;
const COLUMN_FONT_SIZE = 6.5;
const DRAWING_MARGIN = 16;
const SCALE_BAR_HEIGHT = 20;

// Fixture data prints 2.5 mm high down to 1:50, and shrinks to 1.8 mm below that.
const LABEL_FONT_SIZE = 7.1;
const FULL_SIZE_DENOMINATOR = 50;
const MIN_LABEL_FACTOR = 0.72;
/** For a plot whose labels would overlap at that size. */
const DENSE_LABEL_FACTORS = [0.52, 0.36];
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

/** From largest to smallest. Relative to the symbols, no label is smaller than at 1:50. */
export function listPaperStyles(
  {plot, metersPerUnit}: Scene,
  viewport: Viewport,
): SceneStyle[] {
  const scaleFactor =
    viewport.zoom / getPrintZoom(FULL_SIZE_DENOMINATOR, metersPerUnit);
  const preferredFactor = clamp(
    scaleFactor,
    MIN_LABEL_FACTOR,
    plot.kind === 'network' ? DIAGRAM_LABEL_FACTOR : 1,
  );
  return [
    preferredFactor,
    ...DENSE_LABEL_FACTORS.filter(factor => factor >= scaleFactor),
  ].map(factor => ({
    viewport,
    medium: 'paper',
    penScale: factor,
    fontSize: LABEL_FONT_SIZE * factor,
  }));
}

function insetForLabels(
  {scene, bounds, labelGroups}: Plan,
  area: Bounds,
): Bounds {
  const [{viewport, fontSize}] = listPaperStyles(
    scene,
    centerViewport(bounds, area),
  );
  const inner = toOutputBounds(viewport, bounds);
  const outer = mergeBounds([
    inner,
    ...labelGroups.map(({box, anchorBounds}) => {
      const anchors = toOutputBounds(viewport, anchorBounds);
      return {
        left: anchors.left + box.left * fontSize,
        top: anchors.top + box.top * fontSize,
        right: anchors.right + box.right * fontSize,
        bottom: anchors.bottom + box.bottom * fontSize,
      };
    }),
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

/** pageSize is in points. */
export function layOutSheet(plan: Plan, pageSize: Size): SheetLayout {
  const factor = Math.sqrt(
    Math.max(pageSize.width, pageSize.height) / A4_LONG_SIDE,
  );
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
  return {
    border,
    column,
    bounds: plan.bounds,
    frame: insetForLabels(plan, area),
  };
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
