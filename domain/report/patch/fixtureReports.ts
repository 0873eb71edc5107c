import sumBy from 'lodash-es/sumBy';
import {SLOT_COUNT} from '../../patch/address';
import {listFreeRanges} from '../../patch/freeAddresses';
import type {Patch} from '../../patch/Patch';
import type {PatchFixture} from '../../patch/PatchFixture';
import {countSlots, listUniverseSpans} from '../../patch/slotSpans';
import {sortFixtures} from '../../patch/sortFixtures';
import type {Report, ReportSection} from '../Report';
import {
  COLUMNS,
  createAddressColumns,
  describeConflicts,
  type FixtureColumn,
} from './columns';
import {
  createHeading,
  describeCount,
  describeLoad,
  groupFixtures,
  type PatchReportSource,
} from './summaries';

const TYPE_COLUMNS = [COLUMNS.manufacturer, COLUMNS.type, COLUMNS.printedType];

interface FixtureSection extends Omit<ReportSection, 'rows'> {
  fixtures: readonly PatchFixture[];
}

function limitToSpreadsheet(column: FixtureColumn): FixtureColumn {
  return {...column, medium: 'spreadsheet'};
}

function createTable(
  patch: Patch,
  sections: FixtureSection[],
  columns: FixtureColumn[],
): Pick<Report, 'columns' | 'sections' | 'notes'> {
  const unknownCount = patch.fixtures.filter(
    fixture => fixture.footprint === null,
  ).length;
  return {
    columns,
    sections: sections.map(({fixtures, ...section}) => ({
      ...section,
      rows: fixtures.map(fixture => ({
        cells: columns.map(column => column.getCell(fixture, patch)),
        warning: describeConflicts(fixture, patch),
      })),
    })),
    notes:
      unknownCount > 0
        ? [
            `The footprint of ${describeCount(unknownCount, 'fixture')} is unknown. Only their start addresses are checked for conflicts.`,
          ]
        : [],
  };
}

/** By universe and address, with unpatched fixtures last. */
export function createPatchSheet(source: PatchReportSource): Report {
  const {patch} = source;
  const groups = groupFixtures(
    sortFixtures(patch.fixtures, {key: 'address'}),
    ({entry}) => String(entry.addresses[0]?.universe ?? ''),
  );
  const sections = groups.map(({name, fixtures}) => {
    const count = describeCount(fixtures.length, 'fixture');
    const freeCount = sumBy(
      listFreeRanges(listUniverseSpans(patch.fixturesByUniverse, Number(name))),
      countSlots,
    );
    const isUsageKnown =
      name !== '' && fixtures.every(fixture => fixture.footprint !== null);
    return {
      fixtures,
      title: name ? `Universe ${name}` : 'Unpatched',
      summary: isUsageKnown
        ? `${count} · ${SLOT_COUNT - freeCount} of ${SLOT_COUNT} slots`
        : count,
    };
  });
  return {
    ...createHeading('Patch sheet', source),
    ...createTable(patch, sections, [
      COLUMNS.fixtureNumber,
      COLUMNS.printedNumber,
      ...createAddressColumns(patch),
      COLUMNS.endAddress,
      COLUMNS.printedEnd,
      COLUMNS.footprint,
      COLUMNS.printedFootprint,
      COLUMNS.label,
      ...TYPE_COLUMNS,
      COLUMNS.mode,
      COLUMNS.printedMode,
      COLUMNS.position,
      COLUMNS.unit,
      ...[COLUMNS.color, COLUMNS.circuit, COLUMNS.notes, COLUMNS.check].map(
        limitToSpreadsheet,
      ),
      COLUMNS.warnings,
    ]),
  };
}

/** By channel, which is the fixture number. */
export function createChannelHookup(source: PatchReportSource): Report {
  const {patch} = source;
  const sections = [{fixtures: sortFixtures(patch.fixtures, {key: 'number'})}];
  return {
    ...createHeading('Channel hookup', source),
    ...createTable(patch, sections, [
      COLUMNS.channel,
      ...createAddressColumns(patch),
      COLUMNS.position,
      COLUMNS.unit,
      ...TYPE_COLUMNS,
      COLUMNS.watts,
      COLUMNS.label,
      COLUMNS.color,
      COLUMNS.circuit,
      COLUMNS.warnings,
    ]),
  };
}

/** By position and unit. */
export function createInstrumentSchedule(source: PatchReportSource): Report {
  const {patch, weightUnit} = source;
  const groups = groupFixtures(
    sortFixtures(patch.fixtures, {key: 'position'}),
    ({entry}) => entry.positionName,
  );
  const sections = groups.map(({name, fixtures}) => ({
    fixtures,
    title: name || 'No position',
    summary: describeLoad(fixtures, weightUnit),
  }));
  return {
    ...createHeading('Instrument schedule', source),
    ...createTable(patch, sections, [
      limitToSpreadsheet(COLUMNS.position),
      {...COLUMNS.unit, isKey: true},
      ...TYPE_COLUMNS,
      COLUMNS.mode,
      COLUMNS.printedMode,
      COLUMNS.watts,
      COLUMNS.label,
      COLUMNS.color,
      COLUMNS.circuit,
      ...createAddressColumns(patch),
      COLUMNS.channel,
      COLUMNS.check,
      COLUMNS.notes,
      COLUMNS.warnings,
    ]),
  };
}
