import {strToU8} from 'fflate';
import times from 'lodash-es/times';
import {writeGdtf} from '../../../formats/gdtf/writeGdtf';
import {
  buildFixtureXml,
  buildMatrixXml,
  buildMvr,
} from '../../../test/builders/mvr';
import type {Preview} from '../../browser/openPreview';
import {SAMPLE_FIXTURE_TYPES} from '../../samples/sampleFixtureTypes';
import {createScene, type Scene, type Step} from '../Scene';

type PickedFile = Parameters<Preview['pickFile']>[1];

const {profile, wash, bar} = SAMPLE_FIXTURE_TYPES;
const RIG_TYPES = [profile, wash, bar];

function buildRig(otherFixtures: string[]): Uint8Array {
  const fixtures = RIG_TYPES.flatMap((type, row) =>
    times(8, index =>
      buildFixtureXml({
        name: `${type.name} ${index + 1}`,
        fixtureId: (row + 1) * 100 + index + 1,
        gdtfSpec: type.name,
        modeName: type.modes[0].name,
        addresses: [`${row + 1}.${index * 50 + 1}`],
        xml: buildMatrixXml(index * 1500, row * 3000, 7000),
      }),
    ),
  );
  const files = Object.fromEntries(
    RIG_TYPES.map(type => [`${type.name}.gdtf`, writeGdtf(type)]),
  );
  return buildMvr([...fixtures, ...otherFixtures], files);
}

const CLEAN_RIG = {name: 'Summer Festival.mvr', bytes: buildRig([])};
const FAULTY_RIG = {
  name: 'Summer Festival Main Stage Lighting Rev F (final) (2).mvr',
  bytes: buildRig([
    buildFixtureXml({
      fixtureId: 109,
      gdtfSpec: profile.name,
      modeName: profile.modes[0].name,
      addresses: [10],
    }),
    buildFixtureXml({
      fixtureId: 901,
      gdtfSpec: 'Acme@Hazer Pro',
      modeName: 'Standard',
      addresses: [],
    }),
  ]),
};
const HOOKUP = {
  name: 'Hamlet hookup.csv',
  bytes:
    strToU8(`Channel,Position,Unit#,Instrument Type,Footprint,Purpose,Address,Color
    1,FOH,1,Ellipsoidal 26°,1,Front wash SL,1/1,R02
    2,FOH,2,Ellipsoidal 26°,1,Front wash SR,1/2,R02
    Moving lights
    101,LX 1,1,Moving Head,16,Ghost special,2/1,
    102,LX 1,2,Moving Head,16,Throne,17-Feb,
    201,Cyc pipe,1,Cyc Batten 72 with an exceptionally long product name,,Cyc top,3/1,
    901,Deck,,Hazer,,Haze,,`),
};

const EMPTY = {data: 'empty'};

function importFile(file: PickedFile): Step {
  return async ({pickFile, page}) => {
    await pickFile('Import', file);
    await page
      .getByRole('button', {
        name: /^(Add to Shows|Open fixture|Continue with [1-9]|Choose another)/,
      })
      .waitFor();
  };
}

export const scenes: Scene[] = [
  createScene('import-mvr', [importFile(CLEAN_RIG)], EMPTY),
  createScene('import-mvr-attention', [importFile(FAULTY_RIG)], EMPTY),
  createScene(
    'import-error',
    [importFile({...CLEAN_RIG, bytes: CLEAN_RIG.bytes.subarray(0, 900)})],
    EMPTY,
  ),
  createScene(
    'import-gdtf',
    [importFile({name: 'Profile 700.gdtf', bytes: writeGdtf(profile)})],
    EMPTY,
  ),
  createScene('import-list', [importFile(HOOKUP)], EMPTY),
  createScene('import-list-column', [importFile(HOOKUP), /^Address/], EMPTY),
  createScene('import-list-types', [importFile(HOOKUP), 'Types'], EMPTY),
  createScene('import-list-preview', [importFile(HOOKUP), 'Preview'], EMPTY),
];
