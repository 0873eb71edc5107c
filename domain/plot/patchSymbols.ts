import pick from 'lodash-es/pick';
import sortBy from 'lodash-es/sortBy';
import {SLOT_COUNT, type DmxAddress} from '../patch/address';
import {assignAddresses, countRunSlots} from '../patch/addressing';
import {
  findNearestFreeAddress,
  findNextFreeAddress,
} from '../patch/freeAddresses';
import {getNextFixtureNumber} from '../patch/numbering';
import type {Patch} from '../patch/Patch';
import {resolveFixture, type PatchFixture} from '../patch/PatchFixture';
import {createPatchEntry, type PatchEntry} from '../patch/records';
import {createNaturalKey} from '../text/naturalOrder';
import {replaceElements} from './edits/replaceElements';
import {isSymbol, type SymbolElement} from './elements';
import {linkSymbol} from './patchLinks';
import type {PlotContext} from './PlotContext';
import {
  findAttachedRun,
  findElement,
  listChangedElements,
  listWithAttachments,
} from './plotIndex';
import type {Plot} from './records';
import {FIXTURE_TEXT_FIELDS, getSymbolProperties} from './symbolProperties';

export interface SymbolPatchRequest extends Pick<
  PatchEntry,
  'showId' | 'fixtureTypeId' | 'modeName'
> {
  symbols: readonly SymbolElement[];
  /** Null takes the next free address. */
  start: DmxAddress | null;
}

/** Numbered symbols come first, in order. The others follow from stage left. */
function sortSymbols(symbols: readonly SymbolElement[]): SymbolElement[] {
  return sortBy(symbols, [
    symbol => !symbol.fixture?.fixtureNumber,
    symbol => createNaturalKey(symbol.fixture?.fixtureNumber ?? ''),
    symbol => -symbol.x,
  ]);
}

/** Finds room for all of fixtures in one universe, or else after the last universe in use. */
function findFreeStart(
  patch: Patch,
  fixtures: PatchFixture[],
): DmxAddress | null {
  const slotCount = countRunSlots(fixtures, null) ?? Infinity;
  return slotCount > SLOT_COUNT
    ? findNearestFreeAddress(
        patch.fixtures,
        {universe: 1, address: 1},
        slotCount,
      )
    : findNextFreeAddress(patch.fixtures, 1, slotCount);
}

/** Creates a patch entry from each symbol's fields, and links the symbol to it. */
export function patchSymbols(
  plot: Plot,
  {symbols: unsortedSymbols, start, ...entryFields}: SymbolPatchRequest,
  {patch, context}: {patch: Patch; context: PlotContext},
): {plot: Plot; entries: PatchEntry[]} {
  const symbols = sortSymbols(unsortedSymbols);
  const firstSortIndex =
    (patch.fixtures[patch.fixtures.length - 1]?.entry.sortIndex ?? 0) + 1;
  const fixtures = symbols.map((symbol, index) => {
    const entry = createPatchEntry({
      ...entryFields,
      ...pick(getSymbolProperties(symbol, context), FIXTURE_TEXT_FIELDS),
      positionName: findAttachedRun(plot, symbol)?.text ?? '',
      sortIndex: firstSortIndex + index,
    });
    return resolveFixture(entry, context.fixtureTypes);
  });
  const firstAddress = start ?? findFreeStart(patch, fixtures);
  const addressedEntries = firstAddress
    ? assignAddresses(fixtures, {
        start: firstAddress,
        step: null,
        wrapsUniverse: true,
      })
    : fixtures.map(fixture => fixture.entry);
  let nextNumber = getNextFixtureNumber([...patch.fixtures, ...fixtures]);
  const entries = addressedEntries.map(entry => ({
    ...entry,
    fixtureNumber: entry.fixtureNumber || String(nextNumber++),
  }));
  const linkedSymbols = symbols.map((symbol, index) =>
    linkSymbol(symbol, entries[index].id),
  );
  return {
    plot: {...replaceElements(plot, linkedSymbols), showId: entryFields.showId},
    entries,
  };
}

/** Moves the first break only. Null unpatches the fixture. */
export function setFirstAddress(
  entry: PatchEntry,
  start: DmxAddress | null,
  {fixtureTypes}: PlotContext,
): PatchEntry {
  const [first, ...others] = entry.addresses;
  if (!start) {
    return {...entry, addresses: []};
  }
  return first
    ? {...entry, addresses: [{...first, ...start}, ...others]}
    : assignAddresses([resolveFixture(entry, fixtureTypes)], {
        start,
        step: null,
        wrapsUniverse: true,
      })[0];
}

/** Returns the entries whose symbols an edit put on a named run, with that name as their position. */
export function listRepositionedEntries(
  previous: Plot,
  next: Plot,
  context: PlotContext,
): PatchEntry[] {
  const getRunName = (plot: Plot, symbolId: string) => {
    const symbol = findElement(plot, symbolId);
    return symbol && isSymbol(symbol)
      ? findAttachedRun(plot, symbol)?.text
      : undefined;
  };
  const changedIds = listChangedElements(previous, next)
    .filter(element => findElement(previous, element.id) !== element)
    .map(({id}) => id);
  return listWithAttachments(next, changedIds)
    .filter(isSymbol)
    .flatMap(symbol => {
      const {entry} = getSymbolProperties(symbol, context);
      const positionName = getRunName(next, symbol.id);
      const isRepositioned =
        positionName !== getRunName(previous, symbol.id) &&
        positionName !== entry?.positionName;
      return entry && positionName && isRepositioned
        ? {...entry, positionName}
        : [];
    });
}
