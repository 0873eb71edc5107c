import {addElements} from '../edits/addElements';
import {createSymbol, type PlotElement} from '../elements';
import {
  createBounds,
  expandBounds,
  type Bounds,
  type Size,
} from '../geometry/bounds';
import {centerViewport, getFitZoom, type Viewport} from '../geometry/viewport';
import type {PlotContext} from '../PlotContext';
import {createPlot} from '../records';
import {createScene, getSceneBounds, type Scene} from '../Scene';
import {createTemplate} from '../symbols/SymbolTemplate';
import {createDrawList, type DrawList} from './DrawList';
import {drawScene, placeLabels} from './drawScene';
import {createElementLabels} from './elementLabels';

const THUMBNAIL_MARGIN_METERS = 0.3;
const THUMBNAIL_PEN_SCALE = 0.6;
// In points, for a labeled thumbnail of the reference width.
const REFERENCE_WIDTH = 400;
const LABEL_MARGIN = 18;
const LABEL_FONT_SIZE = 6;
/** The labels of a busier plot would cover a thumbnail. */
const MAX_LABELED_COUNT = 60;

/** Fits the whole plot into frame, without labels. */
export function drawThumbnail(scene: Scene, frame: Bounds): DrawList {
  const bounds = getSceneBounds(scene);
  if (!bounds) {
    return createDrawList([]);
  }
  const viewport = centerViewport(
    expandBounds(bounds, THUMBNAIL_MARGIN_METERS / scene.metersPerUnit),
    frame,
  );
  return drawScene(scene, [], {
    viewport,
    penScale: THUMBNAIL_PEN_SCALE,
    medium: 'screen',
  });
}

/** Returns the viewport of drawLabeledThumbnail, or null for an empty scene. */
export function getLabeledViewport(scene: Scene, size: Size): Viewport | null {
  const bounds = getSceneBounds(scene);
  if (!bounds) {
    return null;
  }
  const frame = expandBounds(
    createBounds({x: 0, y: 0, ...size}),
    (-LABEL_MARGIN * size.width) / REFERENCE_WIDTH,
  );
  return centerViewport(
    expandBounds(bounds, THUMBNAIL_MARGIN_METERS / scene.metersPerUnit),
    frame,
  );
}

/** Fits the plot, with its labels, into a box of this size. Everything scales with the box. */
export function drawLabeledThumbnail(scene: Scene, size: Size): DrawList {
  const viewport = getLabeledViewport(scene, size);
  if (!viewport) {
    return createDrawList([]);
  }
  const factor = size.width / REFERENCE_WIDTH;
  const style = {
    viewport,
    medium: 'paper',
    penScale: THUMBNAIL_PEN_SCALE * factor,
    fontSize: LABEL_FONT_SIZE * factor,
  } as const;
  const labeledFigures =
    scene.figures.length > MAX_LABELED_COUNT ? [] : scene.figures;
  const labels = labeledFigures.flatMap(figure =>
    createElementLabels(scene, figure),
  );
  return drawScene(scene, placeLabels(scene, labels, style), {
    ...style,
    medium: 'screen',
  });
}

interface SampleStyle {
  frame: Bounds;
  penScale: number;
  /** Keeps a small symbol from filling frame. */
  maxPointsPerMeter: number;
}

/** Draws one element alone, for a palette or a legend. */
export function drawSample(
  element: PlotElement,
  context: PlotContext,
  {frame, penScale, maxPointsPerMeter}: SampleStyle,
): DrawList {
  const scene = createScene(
    addElements(createPlot({name: ''}), [element]),
    context,
  );
  const {bounds} = scene.figures[0];
  const zoom = Math.min(
    getFitZoom(bounds, frame),
    maxPointsPerMeter * scene.metersPerUnit,
  );
  return drawScene(scene, [], {
    viewport: centerViewport(bounds, frame, zoom),
    penScale,
    medium: 'paper',
  });
}

export function createSampleSymbol(symbolId: string, context: PlotContext) {
  return createSymbol({...createTemplate(symbolId, context), x: 0, y: 0});
}
