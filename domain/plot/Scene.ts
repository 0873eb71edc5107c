import {getElementBounds} from './elementGeometry';
import type {PlotElement} from './elements';
import {createBounds, mergeBounds, type Bounds} from './geometry/bounds';
import type {PlotContext} from './PlotContext';
import type {CustomSymbol, Plot} from './records';
import {getMetersPerUnit} from './scale';

/** An element with everything that its shape depends on. It stays the same object until one of them changes. */
export interface Figure {
  element: PlotElement;
  metersPerUnit: number;
  customSymbol: CustomSymbol | undefined;
  bounds: Bounds;
}

/** A plot prepared for drawing, hit tests and snapping. */
export interface Scene {
  plot: Plot;
  context: PlotContext;
  metersPerUnit: number;
  /** Excludes hidden layers. */
  figures: Figure[];
  /** The runs among them, which most snapping searches. */
  runFigures: Figure[];
}

const figureCache = new WeakMap<PlotElement, Figure>();

function getFigure(
  element: PlotElement,
  metersPerUnit: number,
  context: PlotContext,
): Figure {
  const customSymbol =
    element.type === 'symbol'
      ? context.customSymbols[element.symbolId]
      : undefined;
  let figure = figureCache.get(element);
  if (
    figure?.metersPerUnit !== metersPerUnit ||
    figure.customSymbol !== customSymbol
  ) {
    figure = {
      element,
      metersPerUnit,
      customSymbol,
      bounds: getElementBounds(element, metersPerUnit),
    };
    figureCache.set(element, figure);
  }
  return figure;
}

/** Pass elements to limit the scene to a part of the plot. */
export function createScene(
  plot: Plot,
  context: PlotContext,
  elements: readonly PlotElement[] = plot.elements,
): Scene {
  const metersPerUnit = getMetersPerUnit(plot);
  const hiddenLayerIds = new Set(
    plot.layers.filter(layer => layer.isHidden).map(layer => layer.id),
  );
  const visibleElements =
    hiddenLayerIds.size > 0
      ? elements.filter(element => !hiddenLayerIds.has(element.layerId))
      : elements;
  const figures = visibleElements.map(element =>
    getFigure(element, metersPerUnit, context),
  );
  const runFigures = figures.filter(({element}) => element.type === 'run');
  return {plot, context, metersPerUnit, figures, runFigures};
}

/** Covers the visible elements and the background. Null when there are none. */
export function getSceneBounds({plot, figures}: Scene): Bounds | null {
  const boundsList = figures.map(figure => figure.bounds);
  if (plot.background) {
    boundsList.push(createBounds(plot.background));
  }
  return boundsList.length > 0 ? mergeBounds(boundsList) : null;
}
