import type {Device} from '../network/records';
import type {PatchEntry} from '../patch/records';
import type {RecordBatch} from '../records/tables';
import {replaceElements} from './edits/replaceElements';
import {isSymbol, type SymbolElement} from './elements';
import type {PlotContext} from './PlotContext';
import {listElements} from './plotIndex';
import type {Plot} from './records';
import {getSymbolProperties, type FixtureTextField} from './symbolProperties';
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
  } = getSymbolProperties(symbol, context);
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

interface TextChange {
  elementIds: readonly string[];
  field: FixtureTextField;
  text: string;
}

/** Sets a field of each symbol in the one record that holds it, and returns those records. */
export function setSymbolText(
  plot: Plot,
  {elementIds, field, text}: TextChange,
  context: PlotContext,
): RecordBatch {
  const patchEntries: PatchEntry[] = [];
  const devices: Device[] = [];
  const symbols: SymbolElement[] = [];
  for (const symbol of listElements(plot, elementIds).filter(isSymbol)) {
    const {entry, device} = getSymbolProperties(symbol, context);
    if (entry) {
      patchEntries.push({...entry, [field]: text});
    } else if (device && field === 'label') {
      devices.push({...device, name: text || device.name});
    } else if (field === 'label') {
      symbols.push({...symbol, text});
    } else {
      symbols.push({...symbol, fixture: {...symbol.fixture, [field]: text}});
    }
  }
  const plots = symbols.length > 0 ? [replaceElements(plot, symbols)] : [];
  return {patchEntries, devices, plots};
}

/** Redraws symbols as template. They keep their numbers, and a linked symbol keeps its fixture type. */
export function applyTemplate(
  plot: Plot,
  elementIds: readonly string[],
  {symbolId, widthMeters, lengthMeters, fixture}: SymbolTemplate,
): Plot {
  const symbols = listElements(plot, elementIds).filter(isSymbol);
  return replaceElements(
    plot,
    symbols.map(symbol => ({
      ...symbol,
      symbolId,
      widthMeters,
      lengthMeters,
      fixture: symbol.patchEntryId
        ? undefined
        : {...symbol.fixture, ...fixture},
    })),
  );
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
