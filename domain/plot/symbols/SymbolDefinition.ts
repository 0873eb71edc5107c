import type {Signal} from '../cableTypes';
import type {Point} from '../geometry/point';
import type {Mount} from '../runProfiles';

export const SYMBOL_CATEGORIES = [
  'theatre',
  'touring',
  'film',
  'grip',
  'set',
  'network',
  'power',
  'custom',
] as const;
export type SymbolCategory = (typeof SYMBOL_CATEGORIES)[number];

/** x and y are fractions of the symbol's bounds, from its rear left corner. */
export interface Port extends Point {
  id: string;
  signal: Signal;
  isOutlet?: boolean;
}

/**
 * SVG path data in millimeters, by pen. The origin is the hanging point and
 * the front faces +y. A body hides what is under it, as does a mask, which
 * has no outline.
 */
export type SymbolArtwork = Partial<
  Record<'mask' | 'dashed' | 'body' | 'detail' | 'solid', string>
>;

export interface SymbolDefinition {
  id: string;
  name: string;
  category: SymbolCategory;
  /** Other names that a search should find. */
  keywords?: string;
  artwork: SymbolArtwork;
  ports: Port[];
  mount?: Mount;
  /** A fixture can be linked to the patch. */
  isFixture?: boolean;
  /** Where the body has room for the unit number, in millimeters. */
  unitNumberY?: number;
}

export type SymbolSource = Omit<SymbolDefinition, 'category' | 'ports'> &
  Partial<SymbolDefinition>;

export const FIXTURE_FIELDS = {
  isFixture: true,
  mount: 'rigging',
  ports: [
    {id: 'dataIn', signal: 'data', x: 0.2, y: 0.15},
    {id: 'dataOut', signal: 'data', x: 0.8, y: 0.15},
    {id: 'power', signal: 'power', x: 0.5, y: 0.1},
  ],
} satisfies Partial<SymbolDefinition>;

export function defineSymbols(
  commonFields: Pick<SymbolDefinition, 'category'> & Partial<SymbolDefinition>,
  sources: SymbolSource[],
): SymbolDefinition[] {
  return sources.map(source => ({ports: [], ...commonFields, ...source}));
}
