import {getPortPosition} from '../elementGeometry';
import {
  isCable,
  type CableElement,
  type CableEnd,
  type PlotElement,
} from '../elements';
import {listElements, substituteElements} from '../plotIndex';
import type {Plot} from '../records';
import {getMetersPerUnit} from '../scale';
import {getSymbolDefinition} from '../symbols/catalog';

/**
 * Replaces elements by id. Cables follow the ports of replaced symbols, and
 * come loose from a port that a replacement lacks.
 */
export function replaceElements(
  plot: Plot,
  replacements: readonly PlotElement[],
): Plot {
  const replacementsById = new Map(
    replacements.map(element => [element.id, element]),
  );

  function followPort(end: CableEnd): CableEnd {
    const symbol = end.port && replacementsById.get(end.port.elementId);
    if (symbol?.type !== 'symbol') {
      return end;
    }
    const port = getSymbolDefinition(symbol.symbolId).ports.find(
      ({id}) => id === end.port?.portId,
    );
    return port
      ? {...end, ...getPortPosition(symbol, port, getMetersPerUnit(plot))}
      : {x: end.x, y: end.y};
  }

  const isOnReplacement = ({port}: CableEnd) =>
    port && replacementsById.has(port.elementId);
  const nextPlot = substituteElements(plot, replacements);
  const movedCables = nextPlot.elements
    .filter(isCable)
    .filter(cable => cable.points.some(isOnReplacement))
    .map((cable): CableElement => ({
      ...cable,
      points: [followPort(cable.points[0]), followPort(cable.points[1])],
    }));
  return substituteElements(nextPlot, movedCables);
}

/** Applies changes to the plot's current versions of elements. */
export function updateElements<Element extends PlotElement>(
  plot: Plot,
  elements: readonly Element[],
  changes: Partial<Element>,
): Plot {
  const currentElements = listElements(
    plot,
    elements.map(({id}) => id),
  );
  return replaceElements(
    plot,
    currentElements.map(element => ({...element, ...changes})),
  );
}
