import sumBy from 'lodash-es/sumBy';
import {MILLIMETERS_PER_METER} from '../elementGeometry';
import type {Viewport} from '../geometry/viewport';
import type {Figure, Scene} from '../Scene';
import {batchShapes, type BatchGroup, type Shape} from './DrawList';
import {createCableShape, createRunShapes} from './lineShapes';
import {createSymbolBlock, createSymbolShapes} from './symbolShapes';

/** On screen, a symbol smaller than this many points is drawn as a block. */
const MIN_DETAILED_SIZE = 7;
/** On screen, truss has no lacing below this many points per meter. */
const MIN_LACING_SCALE = 8;
/** On screen, layers share their batches when they would otherwise exceed this count. */
const MAX_SCREEN_BATCH_COUNT = 60;

export interface FigureStyle {
  viewport: Viewport;
  penScale: number;
  /** A screen trades detail that is too small to see for speed. Paper never does. */
  medium: 'screen' | 'paper';
}

const detailedShapeCache = new WeakMap<Figure, Shape[]>();
const coarseShapeCache = new WeakMap<Figure, Shape[]>();

function createShapes(figure: Figure, isCoarse: boolean): Shape[] {
  const {element, metersPerUnit} = figure;
  switch (element.type) {
    case 'symbol':
      return isCoarse
        ? [createSymbolBlock(element, metersPerUnit)]
        : createSymbolShapes(element, figure);
    case 'run':
      return createRunShapes(element, metersPerUnit).slice(
        0,
        isCoarse ? 1 : undefined,
      );
    case 'cable':
      return [createCableShape(element)];
    case 'label':
      return [];
  }
}

function isTooSmallForDetail(
  {element, bounds, metersPerUnit}: Figure,
  zoom: number,
): boolean {
  return element.type === 'symbol'
    ? (bounds.right - bounds.left) * zoom < MIN_DETAILED_SIZE &&
        (bounds.bottom - bounds.top) * zoom < MIN_DETAILED_SIZE
    : zoom / metersPerUnit < MIN_LACING_SCALE;
}

export function getShapes(figure: Figure, isCoarse: boolean): Shape[] {
  const cache = isCoarse ? coarseShapeCache : detailedShapeCache;
  let shapes = cache.get(figure);
  if (!shapes) {
    shapes = createShapes(figure, isCoarse);
    cache.set(figure, shapes);
  }
  return shapes;
}

/** Merges the scene's figures into a few batches per layer. */
export function drawFigures(
  {plot, figures, metersPerUnit}: Scene,
  {viewport, penScale, medium}: FigureStyle,
): BatchGroup {
  const isScreen = medium === 'screen';
  const shapesByLayerId = new Map<string, Shape[]>(
    plot.layers.map(layer => [layer.id, []]),
  );
  figures.forEach(figure => {
    const isCoarse = isScreen && isTooSmallForDetail(figure, viewport.zoom);
    const layerShapes = shapesByLayerId.get(figure.element.layerId)!;
    getShapes(figure, isCoarse).forEach(shape => layerShapes.push(shape));
  });
  const shapeLists = [...shapesByLayerId.values()];
  const batchLists = shapeLists.map(batchShapes);
  const hasTooManyBatches =
    isScreen &&
    sumBy(batchLists, batches => batches.length) > MAX_SCREEN_BATCH_COUNT;
  return {
    viewport,
    penScale,
    resolution: metersPerUnit * MILLIMETERS_PER_METER,
    batches: hasTooManyBatches
      ? batchShapes(shapeLists.flat())
      : batchLists.flat(),
  };
}
