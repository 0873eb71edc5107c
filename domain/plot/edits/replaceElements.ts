import {getPortPosition} from '../elementGeometry';
import type {CableElement, CableEnd, PlotElement} from '../elements';
import {listElements} from '../plotIndex';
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

  function followPorts(cable: CableElement): CableElement {
    const start = followPort(cable.points[0]);
    const end = followPort(cable.points[1]);
    return start === cable.points[0] && end === cable.points[1]
      ? cable
      : {...cable, points: [start, end]};
  }

  const elements = plot.elements.map(previous => {
    const element = replacementsById.get(previous.id) ?? previous;
    return element.type === 'cable' ? followPorts(element) : element;
  });
  return {...plot, elements};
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
