import round from 'lodash-es/round';
import uniq from 'lodash-es/uniq';
import type {PatchFixture} from '../../patch/PatchFixture';
import {sumFixtures} from '../../patch/totals';
import {mapInSteps} from '../../tasks/mapInSteps';
import type {Task} from '../../tasks/Task';
import type {Report, ReportCell, ReportSection} from '../Report';
import {describeType} from './columns';
import {
  convertWeight,
  createHeading,
  groupFixtures,
  type FixtureGroup,
  type PatchReportSource,
  type WeightUnit,
} from './summaries';

function createCells(
  {name, fixtures}: FixtureGroup,
  weightUnit: WeightUnit,
): ReportCell[] {
  const weight = sumFixtures(fixtures, 'weightKg');
  const power = sumFixtures(fixtures, 'powerWatts');
  const unitWeights = uniq(
    fixtures.map(({fixtureType}) => fixtureType?.weightKg ?? null),
  );
  const weightsKg = [
    unitWeights.length === 1 ? unitWeights[0] : null,
    weight.value,
  ];
  const omissions = [
    weight.unknownCount > 0 && `${weight.unknownCount} with no weight`,
    power.unknownCount > 0 && `${power.unknownCount} with no power`,
  ];
  return [
    name,
    fixtures.length,
    ...weightsKg.map(weightKg =>
      weightKg === null ? null : convertWeight(weightKg, weightUnit),
    ),
    power.value === null ? null : round(power.value),
    omissions.filter(Boolean).join(', '),
  ];
}

/** Quantity, weight and power of the whole rig, and by type, position and circuit. */
export async function createEquipmentCount(
  source: PatchReportSource,
  task: Task,
): Promise<Report> {
  const {patch, weightUnit} = source;

  async function createSections(
    title: string,
    unnamedLabel: string,
    getName: (fixture: PatchFixture) => string,
  ): Promise<ReportSection[]> {
    await task.yieldIfDue();
    const groups = groupFixtures(patch.fixtures, getName);
    const rows = await mapInSteps(groups, task, group => ({
      cells: [
        title,
        ...createCells(
          {...group, name: group.name || unnamedLabel},
          weightUnit,
        ),
      ],
    }));
    return groups.some(({name}) => name !== '') ? [{title, rows}] : [];
  }

  return {
    ...createHeading('Equipment count', source),
    columns: [
      {heading: 'Group', medium: 'spreadsheet'},
      {heading: 'Item', isKey: true},
      {heading: 'Quantity'},
      {heading: `Each (${weightUnit})`, decimalCount: 1},
      {heading: `Weight (${weightUnit})`, decimalCount: 1},
      {heading: 'Power (W)'},
      {heading: 'Totals leave out'},
    ],
    sections: [
      ...(await createSections('Total', '', () => 'All fixtures')),
      ...(await createSections('By type', 'No type', describeType)),
      ...(await createSections(
        'By position',
        'No position',
        ({entry}) => entry.positionName,
      )),
      ...(await createSections(
        'By circuit',
        'No circuit',
        ({entry}) => entry.circuit,
      )),
    ],
    notes: [
      'Weight and power are the figures of each fixture type, or those typed on a plot. They leave out clamps, cable, accessories and truss, and are not a rigging or electrical calculation.',
    ],
  };
}
