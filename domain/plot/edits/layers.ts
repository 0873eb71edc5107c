import clamp from 'lodash-es/clamp';
import sortBy from 'lodash-es/sortBy';
import {listElements} from '../plotIndex';
import type {Layer, Plot} from '../records';
import {replaceElements} from './replaceElements';

export function addLayer(plot: Plot, layer: Layer): Plot {
  return {...plot, layers: [...plot.layers, layer]};
}

export function updateLayer(
  plot: Plot,
  layerId: string,
  changes: Partial<Layer>,
): Plot {
  return {
    ...plot,
    layers: plot.layers.map(layer =>
      layer.id === layerId ? {...layer, ...changes} : layer,
    ),
  };
}

/** A positive indexOffset brings the layer forward. */
export function moveLayer(
  plot: Plot,
  layerId: string,
  indexOffset: number,
): Plot {
  const layers = [...plot.layers];
  const index = layers.findIndex(layer => layer.id === layerId);
  const [movedLayer] = layers.splice(index, 1);
  layers.splice(clamp(index + indexOffset, 0, layers.length), 0, movedLayer);
  return {...plot, layers};
}

export function moveToLayer(
  plot: Plot,
  elementIds: readonly string[],
  layerId: string,
): Plot {
  return replaceElements(
    plot,
    listElements(plot, elementIds).map(element => ({...element, layerId})),
  );
}

/** The layer's elements move to the nearest visible layer, if there is one. The only layer cannot be removed. */
export function removeLayer(plot: Plot, layerId: string): Plot {
  const index = plot.layers.findIndex(layer => layer.id === layerId);
  const [neighbor] = sortBy(
    plot.layers.filter(layer => layer.id !== layerId),
    [
      layer => layer.isHidden,
      layer => Math.abs(plot.layers.indexOf(layer) - index),
    ],
  );
  if (!neighbor) {
    return plot;
  }
  return {
    ...plot,
    layers: plot.layers.filter(layer => layer.id !== layerId),
    elements: plot.elements.map(element =>
      element.layerId === layerId
        ? {...element, layerId: neighbor.id}
        : element,
    ),
  };
}
