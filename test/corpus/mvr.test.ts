import keyBy from 'lodash-es/keyBy';
import omit from 'lodash-es/omit';
import {createMemoryFileStore} from '../../dev/stand-ins/core/MemoryFileStore';
import {findMode} from '../../domain/fixtures/FixtureType';
import type {ShowContents} from '../../domain/imports/ShowContents';
import {createPatch} from '../../domain/patch/Patch';
import {createTask} from '../../domain/tasks/Task';
import {openArchive} from '../../formats/archive/openArchive';
import {readMvr} from '../../formats/mvr/readMvr';
import {writeMvr} from '../../formats/mvr/writeMvr';
import {readShowfile} from '../../formats/showfile/readShowfile';
import {writeShowfile} from '../../formats/showfile/writeShowfile';
import {openTestArchive, readZipText} from '../builders/archives';
import {readCorpusFile, readCorpusJson} from './corpus';
import {validateXml} from './validateXml';

interface ExpectedRow {
  uuid: string;
  name: string;
  fixtureId: string | null;
  mode: string | null;
  addresses: {universe: number | null; address: number | null}[];
  gdtfEntry: string | null;
  footprints: Record<string, number> | null;
  layer: string;
  position: string | null;
  worldPositionMm: number[];
}

/** These exporters generate a fixture file for every type. */
const PLACEHOLDER_SCENE_PATTERN = /^(capture|depence|wysiwyg)/;

const expectedScenes =
  readCorpusJson<Record<string, {rows: ExpectedRow[]}>>('mvr/expected.json');

function listFixtures({patchEntries, fixtureTypes}: ShowContents) {
  return createPatch(patchEntries, keyBy(fixtureTypes, 'id')).fixtures;
}

function describePatch(contents: ShowContents) {
  return listFixtures(contents).map(({entry, typeIssue, footprint}) => ({
    ...omit(entry, 'id', 'showId'),
    typeIssue,
    footprint,
  }));
}

describe.each(Object.entries(expectedScenes))('%s', (fileName, {rows}) => {
  const fileStore = createMemoryFileStore();
  const task = createTask();
  let contents: ShowContents;

  beforeAll(async () => {
    const archive = await openTestArchive(
      readCorpusFile(`mvr/${fileName}`),
      fileStore,
    );
    ({contents} = await readMvr(archive, fileName, task));
  });
  afterAll(() => fileStore.deletePath('tmp'));

  test('has the expected rows', () => {
    expect(contents.patchEntries).toMatchObject(
      rows.map(row => ({
        label: row.name,
        fixtureNumber: [null, '0', 'None'].includes(row.fixtureId)
          ? ''
          : row.fixtureId,
        fixtureTypeId: row.gdtfEntry && expect.any(String),
        modeName: row.mode ?? '',
        addresses: row.addresses
          .filter(({address}) => address)
          .map(({universe, address}) => ({universe, address})),
        positionName: row.position ?? '',
        placement: {
          source: {uuid: row.uuid},
          layerName: row.layer,
          xMeters: expect.closeTo(row.worldPositionMm[0] / 1000, 4),
          yMeters: expect.closeTo(row.worldPositionMm[1] / 1000, 4),
          zMeters: expect.closeTo(row.worldPositionMm[2] / 1000, 4),
        },
      })),
    );
  });

  test('has the expected footprints', () => {
    const footprints = listFixtures(contents).map(({entry, fixtureType}) => {
      const breaks = findMode(fixtureType, entry.modeName)?.breaks;
      return breaks
        ? Object.fromEntries(
            breaks.map(({dmxBreak, footprint}) => [dmxBreak, footprint]),
          )
        : null;
    });

    expect(footprints).toEqual(rows.map(row => row.footprints));
  });

  test('marks the generated fixture files as placeholders', () => {
    const isGenerated = (manufacturer: string) =>
      PLACEHOLDER_SCENE_PATTERN.test(fileName) || manufacturer === 'Custom';

    expect(
      contents.fixtureTypes.map(({name, source}) => [name, source]),
    ).toEqual(
      contents.fixtureTypes.map(({name, manufacturer}) => [
        name,
        isGenerated(manufacturer) ? 'placeholder' : 'file',
      ]),
    );
  });

  test('exports a scene that is valid against the schema', async () => {
    await writeMvr(fileStore, 'tmp/a.mvr', {contents, appVersion: '1.0'}, task);

    const scene = readZipText(
      await fileStore.readFile('tmp/a.mvr'),
      'GeneralSceneDescription.xml',
    );
    expect(validateXml(scene, 'mvr.xsd')).toBe('- validates');
  });

  test('has an equal patch after a showfile and then an MVR export', async () => {
    await writeShowfile(fileStore, 'tmp/b.stshow', contents, task);
    const showfile = await readShowfile(
      await openArchive(fileStore, 'tmp/b.stshow', task),
      task,
    );
    await writeMvr(
      fileStore,
      'tmp/b.mvr',
      {contents: showfile.contents, appVersion: '1.0'},
      task,
    );

    const mvr = await readMvr(
      await openArchive(fileStore, 'tmp/b.mvr', task),
      fileName,
      task,
    );

    expect(describePatch(mvr.contents)).toEqual(describePatch(contents));
  });
});
