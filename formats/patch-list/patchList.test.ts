import fc from 'fast-check';
import Papa from 'papaparse';
import {GENERIC_FIXTURES} from '../../domain/fixtures/genericFixtures';
import {createPatch} from '../../domain/patch/Patch';
import {createPatchEntry, createShow} from '../../domain/patch/records';
import {createPatchSheet} from '../../domain/report/patch/fixtureReports';
import {createTask} from '../../domain/tasks/Task';
import {writeReportCsv} from '../csv/writeCsv';
import {recognizeColumns} from './columns';
import {createListShow} from './createListShow';
import {listTypeGroups, matchTypes} from './matchTypes';
import {parseListAddresses} from './parseListAddresses';
import {readListRows} from './readListRows';
import {parseTable} from './readTable';

const CLEAN_CSV =
  'Channel,Instrument Type,Address\n1,Fresnel,1/1\n2,Profile 26°,2/5\n';

async function readList(text: string) {
  const table = await parseTable(text, createTask());
  return readListRows(table, recognizeColumns(table), createTask());
}

async function importList(text: string) {
  const {rows} = await readList(text);
  const matches = matchTypes(
    listTypeGroups(rows),
    Object.values(GENERIC_FIXTURES),
  );
  return (await createListShow({name: 'Tour', rows, matches}, createTask()))
    .contents;
}

test.each([
  ['commas', CLEAN_CSV],
  ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
  [
    'tabs and CR line ends',
    CLEAN_CSV.replaceAll(',', '\t').replaceAll('\n', '\r'),
  ],
  ['a byte order mark and CRLF', `\ufeff${CLEAN_CSV.replaceAll('\n', '\r\n')}`],
  ['title rows', `Hamlet; Act 1; Rev B\n\n${CLEAN_CSV}`],
  ['blank rows', CLEAN_CSV.replaceAll('\n', '\n,,\n\n')],
  ['padded cells', CLEAN_CSV.replaceAll(',', ' , ')],
  ['a subheading and a total', `${CLEAN_CSV}FOH truss\nTotal,2\n`],
  ['a total in the address column', `${CLEAN_CSV}Total,,2\n`],
  ['repeated headings', `${CLEAN_CSV}Channel,Instrument Type,Address\n`],
])('reads a list with %s', async (_name, text) => {
  expect((await importList(text)).patchEntries).toMatchObject([
    {
      fixtureNumber: '1',
      missingTypeName: 'Fresnel',
      addresses: [{universe: 1, address: 1}],
    },
    {
      fixtureNumber: '2',
      missingTypeName: 'Profile 26°',
      addresses: [{universe: 2, address: 5}],
    },
  ]);
});

test('keeps the unquoted inch marks of a tab-separated list', async () => {
  const {rows} = await readList(
    'Channel\tType\n1\t6" Fresnel\n2\t"Big" Par\n3\tScoop',
  );

  expect(rows.map(row => row.listedType.typeName)).toEqual([
    '6" Fresnel',
    '"Big" Par',
    'Scoop',
  ]);
});

test('reads quoted cells wherever a parsing step ends', async () => {
  const cells = fc
    .string({unit: fc.constantFrom(...'a,"\n'), maxLength: 30})
    .map(text => `<${text.repeat(200)}>`);

  await fc.assert(
    fc.asyncProperty(
      fc.array(cells, {minLength: 40, maxLength: 60}),
      async notes => {
        const text = Papa.unparse([
          ['Channel', 'Notes'],
          ...notes.map(note => ['1', note]),
        ]);
        expect(
          (await readList(text)).rows.map(row => row.fields.notes),
        ).toEqual(notes);
      },
    ),
    {seed: 1, numRuns: 15},
  );
});

test('keeps the first row of a list that has no headings', async () => {
  expect(
    await parseTable('1,Fresnel,1/1\n2,Par,1/2', createTask()),
  ).toMatchObject({
    headings: ['', '', ''],
    rows: [{rowNumber: 1}, {rowNumber: 2}],
  });
});

test.each([
  [{kind: 'noRows'}, 'Channel,Address\n'],
  [{kind: 'notUtf8'}, 'Channel,Type\n1,Profile 26\ufffd'],
  [{kind: 'unclosedQuote', rowNumber: 3}, 'Channel,Type\n1,Par\n2,"Par\n3,Par'],
  [{kind: 'tooManyFixtures'}, `Channel,Type\n${'1,Par\n'.repeat(20_001)}`],
])('reports %j', async (problem, text) => {
  await expect(readList(text)).rejects.toMatchObject({problem});
});

test.each([
  [
    'an Eos export',
    'START_LEVELS\nTARGET_TYPE,CHANNEL,LEVEL\nCue,1,100\nEND_LEVELS\nSTART_CHANNELS\nCHANNEL,FIXTURE_TYPE,ADDRESS\n1,Spot,513<528\n2,Spot,3/120<135\nEND_CHANNELS\nSTART_FIXTURES\nSpot,Pan,1\n',
  ],
  [
    'a padded universe and address with a hyphen',
    'Head No,DMX\n1,02-001\n2,03-120',
  ],
  [
    'dotted addresses that a spreadsheet saved as decimals',
    'FID,Patch\n1,2.001\n2,3.12',
  ],
  [
    'addresses that are protected from a spreadsheet',
    'Channel,Address\n1,="2/1"\n2,="3/120"',
  ],
  [
    'a subheading per universe',
    'Universe 2\nChannel,Address\n1,1\nUniverse 3: FOH\n2,120',
  ],
  [
    'the word Universe in each cell',
    'Channel,Universe,Address\n1,Universe 2,1\n2,Universe 3,120',
  ],
  ['a Channel column of DMX slots', 'Fixture,Universe,Channel\n1,2,1\n2,3,120'],
  ['a Fixture column of numbers', 'Fixture,Address\n1,2/1\n2,3/120'],
  ['a Dimmer column of addresses', 'Channel,Dimmer\n1,2/1\n2,3/120'],
  ['channels in parentheses', 'Channel,Address\n(1),2/1\n(2),3/120'],
])('reads the numbers and addresses of %s', async (_name, text) => {
  expect((await importList(text)).patchEntries).toMatchObject([
    {fixtureNumber: '1', addresses: [{universe: 2, address: 1}]},
    {fixtureNumber: '2', addresses: [{universe: 3, address: 120}]},
  ]);
});

test('numbers the rows of an Eos export as they are in the whole file', async () => {
  const {rows} = await readList(
    'START_LEVELS\nEND_LEVELS\nSTART_CHANNELS\nCHANNEL,ADDRESS\n1,1',
  );

  expect(rows).toMatchObject([{rowNumber: 5}]);
});

describe('addresses', () => {
  test.each([
    ['1.5\n2,1.50', [5, 50]],
    ['1.5\n2,1.12', [5, 12]],
    ['1.005\n2,1.12\n3,1.040', [5, 12, 40]],
  ])('adds no zeros to the dotted column %j', async (text, expected) => {
    const {rows} = await readList(`Channel,Address\n1,${text}`);

    expect(rows.map(row => row.addresses[0].address)).toEqual(expected);
  });

  test('does not read a blank universe cell as universe 1', async () => {
    const {rows} = await readList('Channel,Universe,Address\n1,2,1\n2,,17');

    expect(rows[1]).toMatchObject({addresses: [], invalidAddress: '? / 17'});
  });

  test.each([
    ['7/001', '', [[7, 1]]],
    ['7 / 1-15', '', [[7, 1]]],
    ['517', '', [[2, 5]]],
    ['5.0', '2.0', [[2, 5]]],
    ['5.0E+00', '２', [[2, 5]]],
    ['517', '2', [[2, 5]]],
    ['5-20', 'U2', [[2, 5]]],
    [
      '1/17, 2/1',
      '',
      [
        [1, 17],
        [2, 1],
      ],
    ],
    ['0/0', '', []],
    ['', '3', []],
  ])(
    'reads "%s" with the universe "%s"',
    (addressText, universeText, expected) => {
      expect(parseListAddresses(addressText, universeText)).toEqual(
        expected.map(([universe, address]) => ({universe, address})),
      );
    },
  );

  test.each([
    ['1,025', ''],
    ['1-49', ''],
    ['01-Jan', ''],
    ['1/513', ''],
    ['2/5', '3'],
    ['5', '0'],
  ])(
    'does not guess at "%s" with the universe "%s"',
    (addressText, universeText) => {
      expect(parseListAddresses(addressText, universeText)).toBeNull();
    },
  );

  test('keeps a row whose address is invalid, and reports the text', async () => {
    expect((await readList('Channel,Address\n1,Jan-49')).rows).toMatchObject([
      {rowNumber: 2, addresses: [], invalidAddress: 'Jan-49'},
    ]);
  });
});

describe('types', () => {
  test.each([
    ['generic moving-head,WASH,', 'Wash'],
    ['Moving Head,,16', 'Spot'],
    ['Moving Head,,', ''],
    ['Moving Head,Extended,', 'Extended'],
  ])(
    'matches "%s" to a stored type in the mode "%s"',
    async (row, modeName) => {
      expect(
        (await importList(`Type,Mode,Footprint,Channel\n${row},1`))
          .patchEntries,
      ).toMatchObject([
        {fixtureTypeId: GENERIC_FIXTURES.movingHead.id, modeName},
      ]);
    },
  );

  test('builds one custom type from the footprints of an unknown fixture', async () => {
    const {fixtureTypes} = await importList(
      'Type,Mode,Footprint\nTube,CCT,3\nTube,RGB,9\nTube,RGB,9',
    );

    expect(fixtureTypes).toMatchObject([
      {
        name: 'Tube',
        source: 'custom',
        modes: [
          {name: 'CCT', breaks: [{footprint: 3}]},
          {name: 'RGB', breaks: [{footprint: 9}]},
        ],
      },
    ]);
  });
});

test('reads the app’s own patch sheet back to an equal patch', async () => {
  const show = createShow({name: 'Tour'});
  const fields = [
    {
      fixtureTypeId: GENERIC_FIXTURES.rgbw.id,
      modeName: 'RGBW',
      addresses: [{dmxBreak: 1, universe: 2, address: 5}],
      fixtureNumber: '101',
      label: '=SUM(A1), "Łuk"',
      positionName: 'LX 1',
      unitNumber: '3',
      color: 'L201',
      circuit: 'A4',
      notes: 'Line one\nLine two',
    },
    {
      missingTypeName: 'Pixel Bar',
      addresses: [
        {dmxBreak: 1, universe: 3, address: 1},
        {dmxBreak: 2, universe: 9, address: 33},
      ],
    },
    {missingTypeName: 'Hazer', addresses: []},
  ];
  const entries = fields.map(entry =>
    createPatchEntry({...entry, showId: show.id}),
  );
  const patch = createPatch(entries, {
    [GENERIC_FIXTURES.rgbw.id]: GENERIC_FIXTURES.rgbw,
  });

  const task = createTask();
  const report = await createPatchSheet({show, patch, weightUnit: 'kg'}, task);
  const contents = await importList(await writeReportCsv(report, task));

  expect(contents.patchEntries).toMatchObject(fields);
});
