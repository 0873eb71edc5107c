import memoize from 'lodash-es/memoize';
import {mergeBounds, type Bounds} from '../geometry/bounds';
import {parsePath} from '../geometry/parsePath';
import {getPathBounds} from '../geometry/path';
import {drawBox} from './artwork';
import {NETWORK_SYMBOLS, POWER_SYMBOLS} from './equipmentSymbols';
import {FILM_SYMBOLS} from './filmSymbols';
import {GRIP_SYMBOLS} from './gripSymbols';
import {SET_SYMBOLS} from './setSymbols';
import {FIXTURE_FIELDS, type SymbolDefinition} from './SymbolDefinition';
import {THEATRE_SYMBOLS} from './theatreSymbols';
import {TOURING_SYMBOLS} from './touringSymbols';

/** The side of the square that the path of a CustomSymbol spans. */
export const CUSTOM_SYMBOL_EXTENT = 1000;

export const BUILT_IN_SYMBOLS = [
  ...THEATRE_SYMBOLS,
  ...TOURING_SYMBOLS,
  ...FILM_SYMBOLS,
  ...GRIP_SYMBOLS,
  ...SET_SYMBOLS,
  ...NETWORK_SYMBOLS,
  ...POWER_SYMBOLS,
];

/** Every custom symbol has this geometry. The artwork shows only when its record is missing. */
const CUSTOM_DEFINITION: SymbolDefinition = {
  id: 'custom',
  name: 'Custom symbol',
  category: 'custom',
  artwork: {dashed: drawBox(CUSTOM_SYMBOL_EXTENT, CUSTOM_SYMBOL_EXTENT)},
  ...FIXTURE_FIELDS,
};

const definitionsById = new Map(
  BUILT_IN_SYMBOLS.map(definition => [definition.id, definition]),
);

export function getSymbolDefinition(symbolId: string): SymbolDefinition {
  return definitionsById.get(symbolId) ?? CUSTOM_DEFINITION;
}

/** Returns the extent of a definition's artwork, in millimeters. */
export const getArtworkBounds = memoize(
  (definition: SymbolDefinition): Bounds =>
    mergeBounds(
      Object.values(definition.artwork).map(pathData =>
        getPathBounds(parsePath(pathData)),
      ),
    ),
);

/** True for a tungsten theatre fixture, which is patched as the dimmer that powers it. */
export function isDimmerLoad(symbolId: string): boolean {
  return (
    getSymbolDefinition(symbolId).category === 'theatre' &&
    symbolId !== 'ledProfile'
  );
}

export function isPowerSource(symbolId: string): boolean {
  return getSymbolDefinition(symbolId).category === 'power';
}
