import type {CableEnd, PlotElement} from '../elements';
import type {Plot} from '../records';
import {detachSymbol} from './attachments';

/** Points an element's references at mapId's results, and drops those that map to undefined. */
export function remapReferences(
  element: PlotElement,
  mapId: (id: string) => string | undefined,
): PlotElement {
  function remapEnd(end: CableEnd): CableEnd {
    const elementId = end.port && mapId(end.port.elementId);
    if (!end.port || elementId === end.port.elementId) {
      return end;
    }
    return elementId
      ? {...end, port: {...end.port, elementId}}
      : {x: end.x, y: end.y};
  }

  if (element.type === 'symbol' && element.attachedRunId) {
    const attachedRunId = mapId(element.attachedRunId);
    if (attachedRunId !== element.attachedRunId) {
      return attachedRunId
        ? {...element, attachedRunId}
        : detachSymbol(element);
    }
  }
  if (element.type === 'cable') {
    const [start, end] = element.points.map(remapEnd);
    if (start !== element.points[0] || end !== element.points[1]) {
      return {...element, points: [start, end]};
    }
  }
  return element;
}

/** Fixtures on a deleted run, and cables to a deleted symbol, stay where they are. */
export function deleteElements(
  plot: Plot,
  elementIds: readonly string[],
): Plot {
  const deletedIds = new Set(elementIds);
  const mapId = (id: string) => (deletedIds.has(id) ? undefined : id);
  return {
    ...plot,
    elements: plot.elements
      .filter(element => !deletedIds.has(element.id))
      .map(element => remapReferences(element, mapId)),
  };
}
