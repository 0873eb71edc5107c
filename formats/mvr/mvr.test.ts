import {unzipSync} from 'fflate';
import {createMemoryFileStore} from '../../dev/stand-ins/core/MemoryFileStore';
import {buildFixtureType} from '../../domain/fixtures/buildFixtureType';
import {GENERIC_FIXTURES} from '../../domain/fixtures/genericFixtures';
import {
  createShowContents,
  type ShowContents,
} from '../../domain/imports/ShowContents';
import {createPatchEntry, createShow} from '../../domain/patch/records';
import {createTask} from '../../domain/tasks/Task';
import {openTestArchive} from '../../test/builders/archives';
import {
  buildFixtureXml,
  buildMatrixXml,
  buildMvr,
  buildProfileGdtf,
  PROFILE_FILE_NAME,
} from '../../test/builders/mvr';
import {writeGdtf} from '../gdtf/writeGdtf';
import {readMvr} from './readMvr';
import {writeMvr} from './writeMvr';

const fileStore = createMemoryFileStore();

async function importMvr(bytes: Uint8Array) {
  return readMvr(await openTestArchive(bytes, fileStore), 'Tour', createTask());
}

async function readFirstEntry(...mvrArguments: Parameters<typeof buildMvr>) {
  return (await importMvr(buildMvr(...mvrArguments))).contents.patchEntries[0];
}

async function exportMvr(contents: ShowContents) {
  await writeMvr(
    fileStore,
    'tmp/out.mvr',
    {contents, appVersion: '1.0'},
    createTask(),
  );
  return fileStore.readFile('tmp/out.mvr');
}

describe('reading', () => {
  test.each([
    [512, [{universe: 1, address: 512}]],
    [513, [{universe: 2, address: 1}]],
    ['1.50', [{universe: 1, address: 50}]],
    [0, []],
  ])('reads the address %s', async (address, addresses) => {
    expect(
      await readFirstEntry([buildFixtureXml({addresses: [address, 0]})]),
    ).toMatchObject({addresses});
  });

  test.each([[[1, 9]], [[1, 0, 0, 9]]])(
    'maps the addresses %j to breaks 1 and 4',
    async addresses => {
      const fixtureType = buildFixtureType({
        name: 'Split',
        modes: [{name: 'Spot', channels: ['Dimmer', 'Pan']}],
      });
      fixtureType.modes[0].channels[1].dmxBreak = 4;

      const entry = await readFirstEntry([buildFixtureXml({addresses})], {
        [PROFILE_FILE_NAME]: writeGdtf(fixtureType),
      });

      expect(entry.addresses).toMatchObject([
        {dmxBreak: 1, address: 1},
        {dmxBreak: 4, address: 9},
      ]);
    },
  );

  test('reads a break that an exporter counts from 1', async () => {
    expect(
      await readFirstEntry([
        buildFixtureXml().replace('break="0"', 'break="1"'),
      ]),
    ).toMatchObject({addresses: [{dmxBreak: 1, address: 1}]});
  });

  test('uses FixtureIDNumeric when FixtureID is empty', async () => {
    expect(
      await readFirstEntry([
        buildFixtureXml({
          fixtureId: '',
          xml: '<FixtureIDNumeric>7</FixtureIDNumeric>',
        }),
      ]),
    ).toMatchObject({fixtureNumber: '7'});
  });

  test('gives a multipatched fixture the number of the fixture that it names', async () => {
    const entry = await readFirstEntry([
      buildFixtureXml({fixtureId: ''}).replace(
        '<Fixture ',
        '<Fixture multipatch="ab-12" ',
      ),
      buildFixtureXml({fixtureId: 101}).replace(
        '<Fixture ',
        '<Fixture uuid="AB-12" ',
      ),
    ]);

    expect(entry.fixtureNumber).toBe('101');
  });

  test('gives one type to specs that differ in extension or case', async () => {
    const specs = [
      PROFILE_FILE_NAME,
      'Acme@Profile 700',
      'ACME@profile 700.GDTF',
    ];

    const {contents} = await importMvr(
      buildMvr(specs.map(gdtfSpec => buildFixtureXml({gdtfSpec}))),
    );

    expect(contents.fixtureTypes).toHaveLength(1);
    expect(contents.patchEntries.map(entry => entry.fixtureTypeId)).toEqual(
      Array(3).fill(contents.fixtureTypes[0].id),
    );
  });

  test('keeps a fixture whose type file is missing', async () => {
    expect(await readFirstEntry([buildFixtureXml()], {})).toMatchObject({
      fixtureTypeId: null,
      missingTypeName: 'Acme@Profile 700',
      modeName: 'Spot',
    });
  });

  test('keeps a fixture whose type file is damaged, and reports the file', async () => {
    const imported = await importMvr(
      buildMvr([buildFixtureXml()], {
        [PROFILE_FILE_NAME]: buildProfileGdtf().subarray(0, 99),
      }),
    );

    expect(imported).toMatchObject({
      contents: {patchEntries: [{fixtureTypeId: null}]},
      unreadableFiles: [
        {name: PROFILE_FILE_NAME, error: {problem: {kind: 'truncatedArchive'}}},
      ],
    });
  });

  test('keeps an unmatched mode verbatim', async () => {
    expect(
      await readFirstEntry([buildFixtureXml({modeName: ' 1.50'})]),
    ).toMatchObject({modeName: ' 1.50'});
  });

  test('places a fixture through the matrices of its ancestors', async () => {
    const group = `<GroupObject><Matrix>{0,1,0}{-1,0,0}{0,0,1}{1000,0,6000}</Matrix>
      <ChildList>${buildFixtureXml({xml: buildMatrixXml(2000, 0)})}</ChildList></GroupObject>`;

    expect((await readFirstEntry([group])).placement).toMatchObject({
      xMeters: 1,
      yMeters: 2,
      zMeters: 6,
      rotationDeg: 90,
      layerName: 'Rig',
    });
  });

  test('makes a plot whose symbols are linked to the patch', async () => {
    const {contents} = await importMvr(
      buildMvr(
        [0, 1000].map(xMm => buildFixtureXml({xml: buildMatrixXml(xMm, 0)})),
      ),
    );

    expect(contents.plots).toMatchObject([
      {elements: contents.patchEntries.map(({id}) => ({patchEntryId: id}))},
    ]);
  });

  test('refuses more than 20,000 fixtures', async () => {
    await expect(
      importMvr(buildMvr(Array(20_001).fill('<Fixture/>'))),
    ).rejects.toMatchObject({problem: {kind: 'tooManyFixtures'}});
  });
});

describe('writing', () => {
  test('embeds an imported fixture file unchanged', async () => {
    const gdtf = buildProfileGdtf();
    const {contents} = await importMvr(
      buildMvr([buildFixtureXml()], {[PROFILE_FILE_NAME]: gdtf}),
    );

    expect(unzipSync(await exportMvr(contents))[PROFILE_FILE_NAME]).toEqual(
      gdtf,
    );
  });

  test('writes a fixture of a generic type so that it reads back', async () => {
    const show = createShow({name: 'Tour'});
    const fields = {
      modeName: 'RGBW',
      addresses: [{dmxBreak: 1, universe: 3, address: 17}],
      fixtureNumber: '12a',
      label: '<Band> & "Choir"',
      positionName: 'LX 1',
      unitNumber: '4',
      notes: 'Spare lamp',
    };
    const patchEntries = [
      createPatchEntry({
        ...fields,
        showId: show.id,
        fixtureTypeId: GENERIC_FIXTURES.rgbw.id,
      }),
    ];

    const bytes = await exportMvr(
      createShowContents({
        show,
        patchEntries,
        fixtureTypes: [GENERIC_FIXTURES.rgbw],
      }),
    );

    const {contents} = await importMvr(bytes);
    expect(contents.patchEntries).toMatchObject([fields]);
    expect(contents.fixtureTypes[0].modes[0]).toMatchObject({
      name: 'RGBW',
      breaks: [{footprint: 4}],
    });
  });
});
