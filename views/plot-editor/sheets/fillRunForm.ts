import groupBy from 'lodash-es/groupBy';
import pick from 'lodash-es/pick';
import {object, string} from 'yup';
import {createNumberSchema} from '../../../components/forms/schemas';
import {createLengthSchema} from '../../../components/plot/lengthRule';
import {incrementText} from '../../../domain/patch/numbering';
import {getTypeName, resolveFixture} from '../../../domain/patch/PatchFixture';
import type {PatchEntry} from '../../../domain/patch/records';
import {listRunOffsets} from '../../../domain/plot/edits/fillRun';
import {getNextNumber} from '../../../domain/plot/edits/hangFixtures';
import {isRun, isSymbol, type RunElement} from '../../../domain/plot/elements';
import {getRunLengthMeters} from '../../../domain/plot/loads';
import {findElement, listAttachedSymbols} from '../../../domain/plot/plotIndex';
import type {Plot} from '../../../domain/plot/records';
import type {Scene} from '../../../domain/plot/Scene';
import {getSymbolProperties} from '../../../domain/plot/symbolProperties';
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

export type EntryGroup = [name: string, entries: PatchEntry[]];

export interface FillValues {
  positionName: string;
  /** Used when the chosen entries have no position. */
  defaultPositionName: string;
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
): EntryGroup[] {
  return Object.entries(
    groupBy(
      sortNaturally(entries, entry => entry.unitNumber),
      entry =>
        entry.positionName ||
        getTypeName(resolveFixture(entry, context.fixtureTypes)),
    ),
  );
}

/** Returns the values that follow from choosing entries: a whole position is placed at once, under its name. */
export function applyEntries(
  values: FillValues,
  entries: PatchEntry[],
  run: RunElement,
): FillValues {
  const {positionName = ''} = entries[0] ?? {};
  const getDefaultName = ([entry]: PatchEntry[]) =>
    entry?.positionName || values.defaultPositionName;
  const isNamedByUser =
    run.text !== '' || values.positionName !== getDefaultName(values.entries);
  const takesAll =
    positionName !== '' ||
    (entries.length > 0 && entries.length < Number(values.count));
  return {
    ...values,
    entries,
    positionName: isNamedByUser ? values.positionName : getDefaultName(entries),
    count: takesAll ? String(entries.length) : values.count,
  };
}

/** Returns LX2 for the run LX1. Empty when that name has no number, or the next one is in use. */
function getNextPositionName(plot: Plot, runId: string): string {
  const previousName = findElement(plot, runId)?.text ?? '';
  const name = /\d$/.test(previousName) ? incrementText(previousName, 1) : '';
  return plot.elements.filter(isRun).some(run => run.text === name) ? '' : name;
}

/** Repeats the previous run, with the patched fixtures of this position or else those without one. */
export function createInitialValues(
  {plot, context}: Scene,
  run: RunElement,
  {groups, nextPatchNumber}: {groups: EntryGroup[]; nextPatchNumber: number},
): FillValues {
  const fixtures = plot.elements
    .filter(isSymbol)
    .filter(symbol => getSymbolDefinition(symbol.symbolId).isFixture);
  const {
    symbolId = 'profile26',
    rotationDeg = 180,
    attachedRunId = '',
    fixture,
  } = fixtures[fixtures.length - 1] ?? {};
  const nextPlotNumber = getNextNumber(
    fixtures.map(symbol => getSymbolProperties(symbol, context).fixtureNumber),
  );
  const findEntries = (positionName: string) =>
    groups.find(([, [entry]]) => entry.positionName === positionName)?.[1];
  const name = run.text || getNextPositionName(plot, attachedRunId);
  const values = {
    positionName: name,
    defaultPositionName: name,
    entries: [],
    template: {
      ...createTemplate(symbolId, context),
      fixture: pick(fixture, 'fixtureTypeId', 'modeName'),
    },
    count: String(
      listAttachedSymbols(plot, attachedRunId).length || DEFAULT_COUNT,
    ),
    spacing: '',
    firstChannel: String(Math.max(nextPatchNumber, nextPlotNumber)),
    isReversed: false,
    rotationDeg: (Math.round(rotationDeg / 90) % 4) * 90,
  };
  return applyEntries(values, findEntries(name) ?? findEntries('') ?? [], run);
}

export function listOffsets(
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
