import memoize from 'lodash-es/memoize';
import {createSymbolTransform, getSymbolCorners} from '../elementGeometry';
import type {SymbolElement} from '../elements';
import {parsePath} from '../geometry/parsePath';
import {createPolygon, mapPath} from '../geometry/path';
import type {CustomSymbol} from '../records';
import type {Figure} from '../Scene';
import {getSymbolDefinition} from '../symbols/catalog';
import type {
  SymbolArtwork,
  SymbolDefinition,
} from '../symbols/SymbolDefinition';
import {createShape, type Shape} from './DrawList';
import type {Ink} from './pens';

function getInk({category}: SymbolDefinition): Ink {
  return category === 'set' ? 'structure' : 'primary';
}

function parseArtwork(artwork: SymbolArtwork, ink: Ink): Shape[] {
  return Object.entries(artwork)
    .filter(([, pathData]) => pathData !== '')
    .map(([pen, pathData]) =>
      createShape(pen as keyof SymbolArtwork, ink, parsePath(pathData)),
    );
}

const getBuiltInShapes = memoize((definition: SymbolDefinition) =>
  parseArtwork(definition.artwork, getInk(definition)),
);

/** Closed outlines hide what is under them, and open strokes are details. */
const getCustomShapes = memoize(({svg}: CustomSymbol) => {
  const subpaths = svg.split(/(?=M)/);
  return parseArtwork(
    {
      body: subpaths.filter(subpath => subpath.includes('Z')).join(''),
      detail: subpaths.filter(subpath => !subpath.includes('Z')).join(''),
    },
    'primary',
  );
});
getCustomShapes.cache = new WeakMap();

export function createSymbolShapes(
  symbol: SymbolElement,
  {metersPerUnit, customSymbol}: Figure,
): Shape[] {
  const transformPoint = createSymbolTransform(symbol, metersPerUnit);
  const shapes = customSymbol
    ? getCustomShapes(customSymbol)
    : getBuiltInShapes(getSymbolDefinition(symbol.symbolId));
  return shapes.map(shape => ({
    ...shape,
    path: mapPath(shape.path, transformPoint),
  }));
}

/** Stands in for a symbol that is too small on screen to show its outline. */
export function createSymbolBlock(
  symbol: SymbolElement,
  metersPerUnit: number,
): Shape {
  const ink = getInk(getSymbolDefinition(symbol.symbolId));
  return createShape(
    'body',
    ink,
    createPolygon(getSymbolCorners(symbol, metersPerUnit)),
  );
}
