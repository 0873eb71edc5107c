import sumBy from 'lodash-es/sumBy';
import {SLOT_COUNT} from '../../patch/address';
import {listFreeRanges} from '../../patch/freeAddresses';
import type {Patch} from '../../patch/Patch';
import type {PatchFixture} from '../../patch/PatchFixture';
import {countSlots, listUniverseSpans} from '../../patch/slotSpans';
import {sortFixtures} from '../../patch/sortFixtures';
import {mapInSteps} from '../../tasks/mapInSteps';
import type {Task} from '../../tasks/Task';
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

async function createTable(
  {
    patch,
    sections,
    task,
  }: {patch: Patch; sections: FixtureSection[]; task: Task},
  columns: FixtureColumn[],
): Promise<Pick<Report, 'columns' | 'sections' | 'notes'>> {
  const reportSections: ReportSection[] = [];
  for (const {fixtures, ...section} of sections) {
    const rows = await mapInSteps(fixtures, task, fixture => ({
      cells: columns.map(column => column.getCell(fixture, patch)),
      warning: describeConflicts(fixture, patch),
    }));
    reportSections.push({...section, rows});
  }
  const unknownCount = patch.fixtures.filter(
    fixture => fixture.footprint === null,
  ).length;
  return {
    columns,
    sections: reportSections,
    notes:
      unknownCount > 0
        ? [
            `The footprint of ${describeCount(unknownCount, 'fixture')} is unknown. Only their start addresses are checked for conflicts.`,
          ]
        : [],
  };
}

/** By universe and address, with unpatched fixtures last. */
export async function createPatchSheet(
  source: PatchReportSource,
  task: Task,
): Promise<Report> {
  const {patch} = source;
  const groups = groupFixtures(
    sortFixtures(patch.fixtures, {key: 'address'}),
    ({entry}) => String(entry.addresses[0]?.universe ?? ''),
  );
  const sections = await mapInSteps(groups, task, ({name, fixtures}) => {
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
    ...(await createTable({patch, sections, task}, [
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
    ])),
  };
}

/** By channel, which is the fixture number. */
export async function createChannelHookup(
  source: PatchReportSource,
  task: Task,
): Promise<Report> {
  const {patch} = source;
  const sections = [{fixtures: sortFixtures(patch.fixtures, {key: 'number'})}];
  return {
    ...createHeading('Channel hookup', source),
    ...(await createTable({patch, sections, task}, [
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
    ])),
  };
}

/** By position and unit. */
export async function createInstrumentSchedule(
  source: PatchReportSource,
  task: Task,
): Promise<Report> {
  const {patch, weightUnit} = source;
  const groups = groupFixtures(
    sortFixtures(patch.fixtures, {key: 'position'}),
    ({entry}) => entry.positionName,
  );
  const sections = await mapInSteps(groups, task, ({name, fixtures}) => ({
    fixtures,
    title: name || 'No position',
    summary: describeLoad(fixtures, weightUnit),
  }));
  return {
    ...createHeading('Instrument schedule', source),
    ...(await createTable({patch, sections, task}, [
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
    ])),
  };
}
