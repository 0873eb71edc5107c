import type {
  CableElement,
  PlotElement,
  RunElement,
  SymbolElement,
} from './elements';
import type {Plot} from './records';

interface PlotIndex {
  elementsById: Map<string, PlotElement>;
  symbolsByRunId: Map<string, SymbolElement[]>;
  cablesBySymbolId: Map<string, CableElement[]>;
}

const indexCache = new WeakMap<PlotElement[], PlotIndex>();

function appendItem<Item>(lists: Map<string, Item[]>, key: string, item: Item) {
  const list = lists.get(key);
  if (list) {
    list.push(item);
  } else {
    lists.set(key, [item]);
  }
}

function createIndex(elements: PlotElement[]): PlotIndex {
  const index: PlotIndex = {
    elementsById: new Map(),
    symbolsByRunId: new Map(),
    cablesBySymbolId: new Map(),
  };
  for (const element of elements) {
    index.elementsById.set(element.id, element);
    if (element.type === 'symbol' && element.attachedRunId) {
      appendItem(index.symbolsByRunId, element.attachedRunId, element);
    } else if (element.type === 'cable') {
      for (const {port} of element.points) {
        if (port) {
          appendItem(index.cablesBySymbolId, port.elementId, element);
        }
      }
    }
  }
  return index;
}

function getIndex({elements}: Plot): PlotIndex {
  let index = indexCache.get(elements);
  if (!index) {
    index = createIndex(elements);
    indexCache.set(elements, index);
  }
  return index;
}

export function findElement(
  plot: Plot,
  elementId: string,
): PlotElement | undefined {
  return getIndex(plot).elementsById.get(elementId);
}

/** Skips an id that the plot lacks. */
export function listElements(
  plot: Plot,
  elementIds: readonly string[],
): PlotElement[] {
  return elementIds.flatMap(id => findElement(plot, id) ?? []);
}

export function findAttachedRun(
  plot: Plot,
  {attachedRunId}: SymbolElement,
): RunElement | undefined {
  const element = attachedRunId ? findElement(plot, attachedRunId) : undefined;
  return element?.type === 'run' ? element : undefined;
}

export function listAttachedSymbols(
  plot: Plot,
  runId: string,
): readonly SymbolElement[] {
  return getIndex(plot).symbolsByRunId.get(runId) ?? [];
}

/** Lists the elements, and the symbols on any run among them. */
export function listWithAttachments(
  plot: Plot,
  elementIds: readonly string[],
): PlotElement[] {
  const attachedSymbols = elementIds.flatMap(id =>
    listAttachedSymbols(plot, id),
  );
  return [...new Set([...listElements(plot, elementIds), ...attachedSymbols])];
}

export function listConnectedCables(
  plot: Plot,
  symbolId: string,
): readonly CableElement[] {
  return getIndex(plot).cablesBySymbolId.get(symbolId) ?? [];
}

/** Lists the elements that an edit added or replaced. After a deletion it also lists those that shifted. */
export function listChangedElements(previous: Plot, next: Plot): PlotElement[] {
  return next.elements.filter(
    (element, index) => element !== previous.elements[index],
  );
}
