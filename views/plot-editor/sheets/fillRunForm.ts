import groupBy from 'lodash-es/groupBy';
import {object, string} from 'yup';
import {createNumberSchema} from '../../../components/forms/schemas';
import {createLengthSchema} from '../../../components/plot/lengthRule';
import {incrementText} from '../../../domain/patch/numbering';
import {getTypeName, resolveFixture} from '../../../domain/patch/PatchFixture';
import type {PatchEntry} from '../../../domain/patch/records';
import {attachSymbol} from '../../../domain/plot/edits/attachments';
import {listRunOffsets} from '../../../domain/plot/edits/fillRun';
import {
  createSymbol,
  isSymbol,
  type RunElement,
  type SymbolElement,
} from '../../../domain/plot/elements';
import {ORIGIN} from '../../../domain/plot/geometry/point';
import {getRunLengthMeters} from '../../../domain/plot/loads';
import {createEntryTemplate} from '../../../domain/plot/patchLinks';
import {listAttachedSymbols} from '../../../domain/plot/plotIndex';
import type {Scene} from '../../../domain/plot/Scene';
import {getSymbolFacts} from '../../../domain/plot/symbolFacts';
import {getSymbolDefinition} from '../../../domain/plot/symbols/catalog';
import {
  createTemplate,
  type SymbolTemplate,
} from '../../../domain/plot/symbols/SymbolTemplate';
import {sortNaturally} from '../../../domain/text/naturalOrder';
import {formatLength, parseLength} from '../../../domain/units/length';
import {intl} from '../../../helpers/intl';
import {sheetMessages} from './messages';

const MAX_COUNT = 200;
const DEFAULT_COUNT = 6;

export interface FillValues {
  /** Patched fixtures to place. Empty when the symbols are new. */
  entries: PatchEntry[];
  template: SymbolTemplate;
  count: string;
  spacing: string;
  firstChannel: string;
  isReversed: boolean;
  rotationDeg: number;
}

/** Groups the tray by position, in unit order. A fixture with no position goes by its type. */
export function groupEntries(
  {context}: Scene,
  entries: PatchEntry[],
): [name: string, entries: PatchEntry[]][] {
  return Object.entries(
    groupBy(
      sortNaturally(entries, entry => entry.unitNumber),
      entry =>
        entry.positionName ||
        getTypeName(resolveFixture(entry, context.fixtureTypes)),
    ),
  );
}

function getNextNumber(
  {context}: Scene,
  symbols: readonly SymbolElement[],
  field: 'fixtureNumber' | 'unitNumber',
): number {
  return (
    symbols.reduce(
      (highest, symbol) =>
        Math.max(
          highest,
          parseInt(getSymbolFacts(symbol, context)[field], 10) || 0,
        ),
      0,
    ) + 1
  );
}

export function createInitialValues(
  scene: Scene,
  nextPatchNumber: number,
): FillValues {
  const fixtures = scene.plot.elements
    .filter(isSymbol)
    .filter(symbol => getSymbolDefinition(symbol.symbolId).isFixture);
  const {symbolId = 'profile26', rotationDeg = 180} =
    fixtures[fixtures.length - 1] ?? {};
  return {
    entries: [],
    template: createTemplate(symbolId, scene.context),
    count: String(DEFAULT_COUNT),
    spacing: '',
    firstChannel: String(
      Math.max(
        nextPatchNumber,
        getNextNumber(scene, fixtures, 'fixtureNumber'),
      ),
    ),
    isReversed: false,
    rotationDeg: (Math.round(rotationDeg / 90) % 4) * 90,
  };
}

function listOffsets(
  {plot, context}: Scene,
  run: RunElement,
  {count, spacing = '', isReversed}: FillValues,
) {
  return listRunOffsets(plot, run, {
    count: Number(count),
    spacingMeters: parseLength(spacing, context.lengthUnit),
    isReversed,
  });
}

export function createFillSchema(scene: Scene, run: RunElement) {
  const unit = scene.context.lengthUnit;
  const length = formatLength(getRunLengthMeters(scene.plot, run), unit);
  return object({
    count: string().when('entries', ([entries]) =>
      createNumberSchema({
        min: 1,
        max: Math.min(MAX_COUNT, entries?.length || MAX_COUNT),
        isInteger: true,
      }),
    ),
    spacing: createLengthSchema({unit, isOptional: true}).test(
      'fits',
      intl.formatMessage(sheetMessages.doesNotFit, {length}),
      (_spacing, {parent}) =>
        Number(parent.count) > MAX_COUNT ||
        listOffsets(scene, run, parent) !== null,
    ),
  });
}

/** values must satisfy createFillSchema. */
export function createRunSymbols(
  scene: Scene,
  run: RunElement,
  values: FillValues,
): SymbolElement[] {
  const {entries, template, rotationDeg} = values;
  const firstUnit = getNextNumber(
    scene,
    listAttachedSymbols(scene.plot, run.id),
    'unitNumber',
  );
  return listOffsets(scene, run, values)!.map((offset, index) => {
    const numbers = {
      fixtureNumber: incrementText(values.firstChannel.trim(), index),
      unitNumber: String(firstUnit + index),
    };
    const fields =
      entries.length > 0
        ? createEntryTemplate(entries[index], scene.context)
        : {...template, fixture: {...template.fixture, ...numbers}};
    return attachSymbol(
      createSymbol({...fields, ...ORIGIN, rotationDeg}),
      run,
      offset,
    );
  });
}
