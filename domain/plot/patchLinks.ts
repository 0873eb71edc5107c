import type {PatchEntry} from '../patch/records';
import type {RecordBatch} from '../records/tables';
import {replaceElements, updateElements} from './edits/replaceElements';
import {isSymbol, type SymbolElement} from './elements';
import type {PlotContext} from './PlotContext';
import type {Plot} from './records';
import {getSymbolFacts, type FixtureTextField} from './symbolFacts';
import {chooseSymbolId} from './symbols/chooseSymbolId';
import type {SymbolTemplate} from './symbols/SymbolTemplate';

export function linkSymbol(
  symbol: SymbolElement,
  patchEntryId: string,
): SymbolElement {
  return {...symbol, patchEntryId, fixture: undefined, text: ''};
}

/** Removes the link to the patch. The symbol keeps what its label showed, except the address. */
export function unlinkSymbol(
  symbol: SymbolElement,
  context: PlotContext,
): SymbolElement {
  const {
    label,
    fixtureType,
    modeName,
    fixtureNumber,
    unitNumber,
    color,
    circuit,
  } = getSymbolFacts(symbol, context);
  return {
    ...symbol,
    patchEntryId: undefined,
    text: label,
    fixture: {
      fixtureTypeId: fixtureType?.id,
      modeName,
      fixtureNumber,
      unitNumber,
      color,
      circuit,
    },
  };
}

/** Attaches a plot to another show, or to none. Links to the former show's patch end. */
export function setPlotShow(
  plot: Plot,
  showId: string | null,
  context: PlotContext,
): Plot {
  if (showId === plot.showId) {
    return plot;
  }
  const unlinkedSymbols = plot.elements
    .filter(isSymbol)
    .filter(symbol => symbol.patchEntryId)
    .map(symbol => unlinkSymbol(symbol, context));
  return {...replaceElements(plot, unlinkedSymbols), showId};
}

/** Returns the one record that holds a field of the symbol, with that field changed. */
export function setSymbolText(
  plot: Plot,
  {
    symbol,
    field,
    text,
  }: {symbol: SymbolElement; field: FixtureTextField; text: string},
  context: PlotContext,
): RecordBatch {
  const {entry, device} = getSymbolFacts(symbol, context);
  if (entry) {
    return {patchEntries: [{...entry, [field]: text}]};
  }
  if (device) {
    return {devices: [{...device, name: text || device.name}]};
  }
  const changes =
    field === 'label' ? {text} : {fixture: {...symbol.fixture, [field]: text}};
  return {plots: [updateElements(plot, [symbol], changes)]};
}

export function listUnplacedEntries(
  plot: Plot,
  entries: readonly PatchEntry[],
): PatchEntry[] {
  const placedIds = new Set(
    plot.elements.filter(isSymbol).map(symbol => symbol.patchEntryId),
  );
  return entries.filter(entry => !placedIds.has(entry.id));
}

export function createEntryTemplate(
  entry: PatchEntry,
  {fixtureTypes}: PlotContext,
): SymbolTemplate {
  const fixtureType = fixtureTypes[entry.fixtureTypeId ?? ''] ?? {
    name: entry.missingTypeName,
    channelDefinitions: [],
  };
  return {symbolId: chooseSymbolId(fixtureType), patchEntryId: entry.id};
}
