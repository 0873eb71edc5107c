import type {PlotElement, PortReference} from './elements';
import type {Plot} from './records';
import {getSymbolDefinition} from './symbols/catalog';

/** Describes each reference inside a plot that does not resolve. A valid plot has none. */
export function findDanglingReferences(plot: Plot): string[] {
  const layerIds = new Set(plot.layers.map(layer => layer.id));
  const elementsById = new Map(
    plot.elements.map(element => [element.id, element]),
  );

  function hasPort({elementId, portId}: PortReference): boolean {
    const element = elementsById.get(elementId);
    return (
      element?.type === 'symbol' &&
      getSymbolDefinition(element.symbolId).ports.some(({id}) => id === portId)
    );
  }

  function findInvalidField(element: PlotElement): string | undefined {
    if (elementsById.get(element.id) !== element) {
      return 'id';
    }
    if (!layerIds.has(element.layerId)) {
      return 'layerId';
    }
    if (element.type === 'symbol' && element.attachedRunId !== undefined) {
      const isAttached =
        elementsById.get(element.attachedRunId)?.type === 'run' &&
        element.runOffsetUnits !== undefined;
      return isAttached ? undefined : 'attachedRunId';
    }
    if (
      element.type === 'cable' &&
      element.points.some(({port}) => port && !hasPort(port))
    ) {
      return 'port';
    }
    return undefined;
  }

  return plot.elements.flatMap(element => {
    const field = findInvalidField(element);
    return field ? `${field} of element ${element.id} does not resolve` : [];
  });
}
