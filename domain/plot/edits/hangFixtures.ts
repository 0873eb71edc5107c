import keyBy from 'lodash-es/keyBy';
import uniqBy from 'lodash-es/uniqBy';
import {incrementText} from '../../patch/numbering';
import type {PatchEntry} from '../../patch/records';
import {createSymbol, type RunElement} from '../elements';
import {ORIGIN} from '../geometry/point';
import {createEntryTemplate} from '../patchLinks';
import {listRepositionedEntries} from '../patchSymbols';
import {listAttachedSymbols} from '../plotIndex';
import type {Scene} from '../Scene';
import {getSymbolProperties, isConventional} from '../symbolProperties';
import type {SymbolTemplate} from '../symbols/SymbolTemplate';
import {addElements} from './addElements';
import {attachSymbol} from './attachments';
import {updateElements} from './replaceElements';

interface HangRequest {
  run: RunElement;
  /** Becomes the name of the run, and the position of its patched fixtures. */
  positionName: string;
  /** One for each fixture, in numbering order. */
  offsets: number[];
  /** Patched fixtures, at least one for each offset. Empty when the symbols are new. */
  entries: PatchEntry[];
  /** Draws new symbols and conventional fixtures. */
  template: SymbolTemplate;
  firstChannel: string;
  rotationDeg: number;
  layerId?: string;
}

/** Returns the integer after the highest one that starts any of texts. */
export function getNextNumber(texts: readonly string[]): number {
  return (
    1 +
    texts.reduce(
      (highest, text) => Math.max(highest, parseInt(text, 10) || 0),
      0,
    )
  );
}

/** Adds symbols along a run, and numbers those without a unit number. Returns the changed records. */
export function hangFixtures({plot, context}: Scene, request: HangRequest) {
  const {run, offsets, template, rotationDeg} = request;
  const placedEntries = request.entries.slice(0, offsets.length);
  const attachedProperties = listAttachedSymbols(plot, run.id).map(symbol =>
    getSymbolProperties(symbol, context),
  );
  let nextUnit = getNextNumber(
    [...attachedProperties, ...placedEntries].map(({unitNumber}) => unitNumber),
  );
  const numberedEntries = placedEntries
    .filter(entry => entry.unitNumber === '')
    .map(entry => ({...entry, unitNumber: String(nextUnit++)}));

  function createSymbolTemplate(index: number): SymbolTemplate {
    const entry = placedEntries[index];
    if (entry) {
      return isConventional(entry)
        ? {...template, fixture: undefined, patchEntryId: entry.id}
        : createEntryTemplate(entry, context);
    }
    const fixtureNumber = incrementText(request.firstChannel, index);
    const unitNumber = String(nextUnit + index);
    return {
      ...template,
      fixture: {...template.fixture, fixtureNumber, unitNumber},
    };
  }

  const symbols = offsets.map((offset, index) =>
    attachSymbol(
      createSymbol({...createSymbolTemplate(index), ...ORIGIN, rotationDeg}),
      run,
      offset,
    ),
  );
  const nextPlot = addElements(
    updateElements(plot, [run], {text: request.positionName}),
    symbols,
    request.layerId,
  );
  const repositionedEntries = listRepositionedEntries(plot, nextPlot, {
    ...context,
    patchEntries: {...context.patchEntries, ...keyBy(numberedEntries, 'id')},
  });
  return {
    plot: nextPlot,
    patchEntries: uniqBy([...repositionedEntries, ...numberedEntries], 'id'),
    addedIds: symbols.map(({id}) => id),
  };
}
