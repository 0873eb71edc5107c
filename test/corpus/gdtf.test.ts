import {createMemoryFileStore} from '../../dev/stand-ins/core/MemoryFileStore';
import type {FixtureMode, ModeBreak} from '../../domain/fixtures/FixtureType';
import {GENERIC_FIXTURES} from '../../domain/fixtures/genericFixtures';
import {createTask} from '../../domain/tasks/Task';
import {readGdtf} from '../../formats/gdtf/readGdtf';
import {writeGdtf} from '../../formats/gdtf/writeGdtf';
import {readZipText} from '../builders/archives';
import {readCorpusFile, readCorpusJson} from './corpus';
import {validateXml} from './validateXml';

interface ExpectedFixture {
  fixtureTypeId: string;
  manufacturer: string;
  name: string;
  modes: {
    name: string;
    footprints: Record<string, number>;
    firstOffsets?: Record<string, number>;
  }[];
}

const PLACEHOLDER_NAME_PATTERN = /capture|depence|vectorworks|wysiwyg/;

const expectedFixtures =
  readCorpusJson<Record<string, ExpectedFixture>>('gdtf/expected.json');

function mapBreaks(mode: FixtureMode, field: keyof ModeBreak) {
  return Object.fromEntries(
    mode.breaks.map(modeBreak => [modeBreak.dmxBreak, modeBreak[field]]),
  );
}

describe.each(Object.entries(expectedFixtures))('%s', (fileName, expected) => {
  let fixtureType: Awaited<ReturnType<typeof readGdtf>>;

  beforeAll(async () => {
    const fileStore = createMemoryFileStore(
      new Map([[fileName, readCorpusFile(`gdtf/${fileName}`)]]),
    );
    fixtureType = await readGdtf(fileStore, fileName, createTask());
  });

  test('has the expected identity', () => {
    expect(fixtureType).toMatchObject({
      gdtfUuid: expected.fixtureTypeId.toLowerCase(),
      manufacturer: expected.manufacturer,
      name: expected.name,
    });
  });

  test('has the expected footprints', () => {
    const modes = fixtureType.modes.map(mode => ({
      name: mode.name,
      footprints: mapBreaks(mode, 'footprint'),
      firstOffsets: mapBreaks(mode, 'firstOffset'),
    }));

    expect(modes).toEqual(
      expected.modes.map(({name, footprints, firstOffsets}) => ({
        name,
        footprints,
        firstOffsets: firstOffsets ?? expect.anything(),
      })),
    );
  });

  test('is a placeholder only if a visualizer generated it', () => {
    expect(fixtureType.source).toBe(
      PLACEHOLDER_NAME_PATTERN.test(fileName) ? 'placeholder' : 'file',
    );
  });
});

test.each(Object.values(GENERIC_FIXTURES))(
  'the file written for the generic $name is valid against the schema',
  fixtureType => {
    const beam = {
      beamAngleDeg: 12,
      fieldAngleDeg: 20,
      luminousFluxLumens: null,
      colorTemperatureKelvin: 3200,
    };

    const bytes = writeGdtf({
      ...fixtureType,
      weightKg: 5,
      powerWatts: 200,
      beam,
    });

    expect(validateXml(readZipText(bytes, 'description.xml'), 'gdtf.xsd')).toBe(
      '- validates',
    );
  },
);
