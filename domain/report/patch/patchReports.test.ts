import zipObject from 'lodash-es/zipObject';
import {
  buildPatch,
  TEST_SHOW,
  type EntrySpec,
} from '../../../test/patchBuilders';
import {createTask} from '../../tasks/Task';
import {getSpreadsheetRows} from '../Report';
import {createEquipmentCount} from './equipmentCount';
import {
  createChannelHookup,
  createInstrumentSchedule,
  createPatchSheet,
} from './fixtureReports';
import type {PatchReportSource} from './summaries';

const task = createTask();

function createSource(...specs: EntrySpec[]): PatchReportSource {
  return {show: TEST_SHOW, patch: buildPatch(...specs), weightUnit: 'kg'};
}

async function listRecords(
  createReport: typeof createPatchSheet,
  source: PatchReportSource,
) {
  const [headings, ...rows] = await getSpreadsheetRows(
    await createReport(source, task),
    task,
  );
  return rows.map(row => zipObject(headings as string[], row));
}

describe('patch sheet', () => {
  test('groups by universe, with unpatched fixtures last', async () => {
    const {sections} = await createPatchSheet(
      createSource('', '10/1', '2/1'),
      task,
    );

    expect(sections.map(({title}) => title)).toEqual([
      'Universe 2',
      'Universe 10',
      'Unpatched',
    ]);
  });

  test('gives universe, address, end and footprint as separate numbers', async () => {
    expect(
      await listRecords(createPatchSheet, createSource('2/17')),
    ).toMatchObject([
      {Universe: 2, Address: 17, 'End address': 32, Footprint: 16},
    ]);
  });

  test('keeps a fixture with two breaks on one row', async () => {
    const records = await listRecords(
      createPatchSheet,
      createSource(['1/1 3/5', {fixtureTypeId: 'twoBreak'}]),
    );

    expect(records).toMatchObject([
      {Universe: 1, 'Break 2 universe': 3, 'Break 2 address': 5},
    ]);
  });

  test('omits the footprint of a placeholder', async () => {
    const records = await listRecords(
      createPatchSheet,
      createSource(['1/1', {fixtureTypeId: 'placeholder'}]),
    );

    expect(records).toMatchObject([
      {
        Footprint: null,
        'End address': null,
        Warnings: 'Placeholder type, footprint unknown',
      },
    ]);
  });

  test('describes conflicts in words', async () => {
    const records = await listRecords(
      createPatchSheet,
      createSource('1/490', '1/500'),
    );

    expect(records[1].Warnings).toBe(
      'Ends at 515, past the 512 limit; Overlaps 1 Light 1 on 1/500–505',
    );
  });

  test('describes an overlap between the breaks of one fixture', async () => {
    const [record] = await listRecords(
      createPatchSheet,
      createSource(['1/5 1/1', {fixtureTypeId: 'twoBreak'}]),
    );

    expect(record.Warnings).toBe('Its breaks overlap on 1/11–14');
  });
});

test('the channel hookup is ordered by fixture number', async () => {
  const records = await listRecords(
    createChannelHookup,
    createSource(['1/1', {fixtureNumber: '10'}], '1/17'),
  );

  expect(records.map(record => record.Channel)).toEqual(['2', '10']);
});

describe('load reports', () => {
  const source = createSource(
    ['1/1', {positionName: 'LX 1', unitNumber: '10', circuit: 'A'}],
    ['1/17', {positionName: 'LX 1', unitNumber: '9', circuit: 'B'}],
    [
      '1/33',
      {
        positionName: 'LX 1',
        unitNumber: '11',
        circuit: 'B',
        fixtureTypeId: null,
      },
    ],
    ['1/49', {circuit: 'A'}],
  );

  async function findEquipmentItem(
    name: string,
    weightUnit = source.weightUnit,
  ) {
    const records = await listRecords(createEquipmentCount, {
      ...source,
      weightUnit,
    });
    return records.find(record => record.Item === name);
  }

  test('the schedule is ordered by position and unit', async () => {
    const records = await listRecords(createInstrumentSchedule, source);

    expect(records.map(record => record.Channel)).toEqual(['2', '1', '3', '4']);
  });

  test('a position total says how many fixtures it leaves out', async () => {
    const {sections} = await createInstrumentSchedule(source, task);

    expect(sections[0].summary).toBe(
      '3 fixtures · 40 kg (leaves out 1) · 1000 W (leaves out 1)',
    );
  });

  test.each([
    ['All fixtures', 4, 60, 1500, '1 with no weight, 1 with no power'],
    ['Acme Spot 500', 3, 60, 1500, ''],
    ['(type missing)', 1, null, null, '1 with no weight, 1 with no power'],
    ['LX 1', 3, 40, 1000, '1 with no weight, 1 with no power'],
    ['A', 2, 40, 1000, ''],
  ])(
    'the equipment count totals %p',
    async (name, quantity, weightKg, powerWatts, omissions) => {
      expect(await findEquipmentItem(name)).toMatchObject({
        Quantity: quantity,
        'Weight (kg)': weightKg,
        'Power (W)': powerWatts,
        'Totals leave out': omissions,
      });
    },
  );

  test('the equipment count converts weights to pounds', async () => {
    expect(await findEquipmentItem('A', 'lb')).toMatchObject({
      'Each (lb)': 44.1,
      'Weight (lb)': 88.2,
    });
  });
});
