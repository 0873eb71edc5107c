import type {PlotElement} from '../elements';
import {createLayer, type Layer, type Plot} from '../records';
import {isRigging} from '../runProfiles';
import {getSymbolDefinition} from '../symbols/catalog';
import type {SymbolCategory} from '../symbols/SymbolDefinition';

const CATEGORY_LAYER_NAMES: Partial<Record<SymbolCategory, string>> = {
  grip: 'Camera and grip',
  set: 'Venue',
  network: 'Devices',
  power: 'Devices',
};
/** A new layer with one of these names goes behind the others. */
const BACK_LAYER_NAMES = ['Venue', 'Rigging'];

function getDefaultLayerName(element: PlotElement): string {
  switch (element.type) {
    case 'symbol':
      return (
        CATEGORY_LAYER_NAMES[getSymbolDefinition(element.symbolId).category] ??
        'Fixtures'
      );
    case 'run':
      return isRigging(element) ? 'Rigging' : 'Venue';
    case 'cable':
      return 'Cables';
    case 'label':
      return 'Notes';
  }
}

/**
 * Adds each element to the layer layerId, or else to its own layer, or else to the layer
 * named for its kind. That layer is created or shown if needed, so no new element is invisible.
 */
export function addElements(
  plot: Plot,
  elements: readonly PlotElement[],
  layerId?: string,
): Plot {
  let {layers} = plot;

  function prepareLayer(element: PlotElement): Layer {
    const name = getDefaultLayerName(element);
    const layer =
      layers.find(({id}) => id === layerId) ??
      layers.find(({id}) => id === element.layerId) ??
      layers.find(other => other.name === name) ??
      createLayer(name);
    if (!layers.includes(layer)) {
      layers = BACK_LAYER_NAMES.includes(name)
        ? [layer, ...layers]
        : [...layers, layer];
    } else if (layer.isHidden) {
      layers = layers.map(other =>
        other === layer ? {...layer, isHidden: false} : other,
      );
    }
    return layer;
  }

  const addedElements = elements.map(element => ({
    ...element,
    layerId: prepareLayer(element).id,
  }));
  return {...plot, layers, elements: [...plot.elements, ...addedElements]};
}
