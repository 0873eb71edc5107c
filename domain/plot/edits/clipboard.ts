import {createId} from '../../records/StoredRecord';
import {
  isCable,
  isSymbol,
  type PlotElement,
  type SymbolElement,
} from '../elements';
import {
  addPoints,
  scalePoint,
  subtractPoints,
  type Point,
} from '../geometry/point';
import {unlinkSymbol} from '../patchLinks';
import type {PlotContext} from '../PlotContext';
import {listWithAttachments} from '../plotIndex';
import type {Plot} from '../records';
import {getMetersPerUnit} from '../scale';
import {getPivot} from './alignElements';
import {remapReferences} from './deleteElements';

export interface Clipboard {
  /** Never empty. */
  elements: PlotElement[];
  metersPerUnit: number;
  showId: string | null;
}

/** Copies the elements, the symbols on copied runs, and the cables between copied symbols. */
export function copyElements(
  plot: Plot,
  elementIds: readonly string[],
): Clipboard {
  const copiedIds = new Set(
    listWithAttachments(plot, elementIds).map(({id}) => id),
  );
  return {
    elements: plot.elements.filter(
      element =>
        copiedIds.has(element.id) ||
        (isCable(element) &&
          element.points.every(
            ({port}) => port && copiedIds.has(port.elementId),
          )),
    ),
    metersPerUnit: getMetersPerUnit(plot),
    showId: plot.showId,
  };
}

function convertGeometry(
  element: PlotElement,
  factor: number,
  offset: Point,
): PlotElement {
  const convertPoint = <Item extends Point>(item: Item): Item => ({
    ...item,
    ...addPoints(scalePoint(item, factor), offset),
  });
  const labelOffset =
    element.labelOffset && scalePoint(element.labelOffset, factor);
  switch (element.type) {
    case 'label':
      return convertPoint(element);
    case 'symbol':
      return {
        ...convertPoint(element),
        labelOffset,
        runOffsetUnits:
          element.runOffsetUnits && element.runOffsetUnits * factor,
      };
    case 'run':
      return {
        ...element,
        labelOffset,
        points: element.points.map(convertPoint),
      };
    case 'cable':
      return {
        ...element,
        labelOffset,
        points: [
          convertPoint(element.points[0]),
          convertPoint(element.points[1]),
        ],
        bendOffset:
          element.bendOffset && scalePoint(element.bendOffset, factor),
      };
  }
}

/**
 * Returns copies for plot, at their real size and centered on center. A patch
 * entry appears once per plot, so a second copy is an unnumbered fixture of its type.
 */
export function createPastedElements(
  plot: Plot,
  {clipboard, center}: {clipboard: Clipboard; center: Point},
  context: PlotContext,
): PlotElement[] {
  const factor = clipboard.metersPerUnit / getMetersPerUnit(plot);
  const offset = subtractPoints(
    center,
    scalePoint(getPivot(clipboard.elements), factor),
  );
  const newIds = new Map(clipboard.elements.map(({id}) => [id, createId()]));
  const placedEntryIds = new Set(
    plot.elements.filter(isSymbol).map(symbol => symbol.patchEntryId),
  );

  function resolveLink(symbol: SymbolElement): SymbolElement {
    const unlinkedSymbol = unlinkSymbol(symbol, context);
    if (placedEntryIds.has(symbol.patchEntryId)) {
      return {
        ...unlinkedSymbol,
        fixture: {...unlinkedSymbol.fixture, fixtureNumber: '', unitNumber: ''},
      };
    }
    return clipboard.showId === plot.showId ? symbol : unlinkedSymbol;
  }

  return clipboard.elements.map(element => {
    const copy = {
      ...remapReferences(convertGeometry(element, factor, offset), id =>
        newIds.get(id),
      ),
      id: newIds.get(element.id)!,
    };
    return isSymbol(copy) && copy.patchEntryId ? resolveLink(copy) : copy;
  });
}
