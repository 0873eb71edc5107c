import groupBy from 'lodash-es/groupBy';
import memoize from 'lodash-es/memoize';
import {
  isCable,
  isRun,
  isSymbol,
  type CableElement,
  type PlotElement,
  type RunElement,
  type SymbolElement,
} from './elements';
import type {Plot} from './records';

// Each lookup table is built on first use, and lives as long as its list of elements.

const getIndexesById = memoize(
  (elements: PlotElement[]) =>
    new Map(elements.map(({id}, index) => [id, index])),
);
getIndexesById.cache = new WeakMap();

const getSymbolsByRunId = memoize((elements: PlotElement[]) =>
  groupBy(elements.filter(isSymbol), symbol => symbol.attachedRunId),
);
getSymbolsByRunId.cache = new WeakMap();

const getCablesByEndId = memoize((elements: PlotElement[]) => {
  const cables = elements.filter(isCable);
  return [0, 1].map(endIndex =>
    groupBy(cables, cable => cable.points[endIndex].port?.elementId),
  );
});
getCablesByEndId.cache = new WeakMap();

export function findElement(
  {elements}: Plot,
  elementId: string,
): PlotElement | undefined {
  const index = getIndexesById(elements).get(elementId);
  return index === undefined ? undefined : elements[index];
}

/** Swaps in elements by id. The order stays, so the result shares the plot's lookup table by id. */
export function substituteElements(
  plot: Plot,
  replacements: readonly PlotElement[],
): Plot {
  const indexesById = getIndexesById(plot.elements);
  const elements = plot.elements.slice();
  for (const element of replacements) {
    const index = indexesById.get(element.id);
    if (index !== undefined) {
      elements[index] = element;
    }
  }
  getIndexesById.cache.set(elements, indexesById);
  return {...plot, elements};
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
  return getSymbolsByRunId(plot.elements)[runId] ?? [];
}

/** Lists the elements, and the symbols on any run among them. */
export function listWithAttachments(
  plot: Plot,
  elementIds: readonly string[],
): PlotElement[] {
  const elements = listElements(plot, elementIds);
  const attachedSymbols = elements
    .filter(isRun)
    .flatMap(run => listAttachedSymbols(plot, run.id));
  return [...new Set([...elements, ...attachedSymbols])];
}

export function listConnectedCables(
  plot: Plot,
  symbolId: string,
): readonly CableElement[] {
  return getCablesByEndId(plot.elements).flatMap(
    cablesById => cablesById[symbolId] ?? [],
  );
}

/** Lists the elements that an edit added or replaced. After a deletion it also lists those that shifted. */
export function listChangedElements(previous: Plot, next: Plot): PlotElement[] {
  return next.elements.filter(
    (element, index) => element !== previous.elements[index],
  );
}
