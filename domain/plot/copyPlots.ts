import {createRecordFields} from '../records/StoredRecord';
import {isSymbol, type SymbolElement} from './elements';
import type {Plot} from './records';
import {getSymbolDefinition} from './symbols/catalog';

type IdMap = ReadonlyMap<string, string>;

/** Each map goes from an old id to a new one. */
export interface PlotIdMaps {
  showId: string;
  /** A link to an entry that this lacks is removed. */
  patchEntryIds: IdMap;
  /** An id that these lack is kept. */
  fixtureTypeIds?: IdMap;
  customSymbolIds?: IdMap;
}

function remapSymbol(symbol: SymbolElement, maps: PlotIdMaps): SymbolElement {
  const {symbolId, patchEntryId, fixture} = symbol;
  const fixtureTypeId = maps.fixtureTypeIds?.get(fixture?.fixtureTypeId ?? '');
  return {
    ...symbol,
    symbolId: maps.customSymbolIds?.get(symbolId) ?? symbolId,
    patchEntryId: patchEntryId && maps.patchEntryIds.get(patchEntryId),
    fixture: fixtureTypeId ? {...fixture, fixtureTypeId} : fixture,
  };
}

/** Copies plots into another show. The copies share the immutable background files. */
export function copyPlots(plots: readonly Plot[], maps: PlotIdMaps): Plot[] {
  return plots.map(plot => ({
    ...plot,
    ...createRecordFields(),
    showId: maps.showId,
    elements: plot.elements.map(element =>
      isSymbol(element) ? remapSymbol(element, maps) : element,
    ),
  }));
}

/** Lists the records outside a show that its plots refer to. */
export function listPlotDependencies(plots: readonly Plot[]) {
  const symbols = plots.flatMap(plot => plot.elements.filter(isSymbol));
  return {
    customSymbolIds: new Set(
      symbols
        .map(symbol => symbol.symbolId)
        .filter(id => getSymbolDefinition(id).category === 'custom'),
    ),
    fixtureTypeIds: new Set(
      symbols.flatMap(symbol => symbol.fixture?.fixtureTypeId ?? []),
    ),
    deviceIds: new Set(symbols.flatMap(symbol => symbol.deviceId ?? [])),
  };
}
