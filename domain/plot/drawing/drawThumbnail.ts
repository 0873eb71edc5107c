import {addElements} from '../edits/addElements';
import {createSymbol, type PlotElement} from '../elements';
import {expandBounds, type Bounds} from '../geometry/bounds';
import {centerViewport, getFitZoom} from '../geometry/viewport';
import type {PlotContext} from '../PlotContext';
import {createPlot} from '../records';
import {createScene, getSceneBounds, type Scene} from '../Scene';
import {createTemplate} from '../symbols/SymbolTemplate';
import {createDrawList, type DrawList} from './DrawList';
import {drawScene} from './drawScene';

const THUMBNAIL_MARGIN_METERS = 0.3;
const THUMBNAIL_PEN_SCALE = 0.6;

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
