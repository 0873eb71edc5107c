import type {SymbolElement} from '../elements';
import type {PlotContext} from '../PlotContext';

/** What the user picks in the palette: a symbol before it has a position. */
export type SymbolTemplate = Pick<
  SymbolElement,
  'symbolId' | 'widthMeters' | 'lengthMeters' | 'fixture' | 'patchEntryId'
>;

/** A custom symbol's size is copied to its elements, so that geometry never needs its record. */
export function createTemplate(
  symbolId: string,
  {customSymbols}: Pick<PlotContext, 'customSymbols'>,
): SymbolTemplate {
  return {
    symbolId,
    widthMeters: customSymbols[symbolId]?.widthMeters,
    lengthMeters: customSymbols[symbolId]?.lengthMeters,
  };
}
