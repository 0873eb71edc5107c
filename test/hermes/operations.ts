import '../../platform/intlPolyfills';
import {findGelMatches} from '../../domain/cct/gelMatches';
import {createConsoleEngine} from '../../domain/console/ConsoleEngine';
import {setFaderLevel} from '../../domain/console/fixtureActions';
import {GENERIC_FIXTURES} from '../../domain/fixtures/genericFixtures';
import {mergeSources} from '../../domain/network/merge';
import {createSurvey} from '../../domain/network/survey/Survey';
import {createShow} from '../../domain/patch/records';
import {listCatalogProfiles} from '../../domain/photometrics/profiles';
import {encodeSacnData} from '../../domain/sacn/encode';
import {SACN_PORT} from '../../domain/sacn/layout';
import {makeNotes} from '../../domain/scout/notes/makeNotes';
import {getErrorMessage} from '../../domain/text/getErrorMessage';
import {FRAME_RATES} from '../../domain/timecode/frameRates';
import {LtcDecoder} from '../../domain/timecode/ltc/LtcDecoder';
import {renderLtc} from '../../domain/timecode/ltc/renderLtc';
import {readWav} from '../../formats/wav/readWav';
import {writeWav} from '../../formats/wav/writeWav';
import {systemClock} from '../../services/systemClock';
import {selectRecords} from '../../store/records/selectors';
import {saveRecords} from '../../store/records/thunks';
import {createTestRig} from '../console/testRig';
import {createStoreServices} from '../fakes/createStoreServices';
import {SimulatedDevice} from '../sync/SimulatedDevice';
import {formatOperations} from './formatOperations';

const SAMPLE_RATE = 48000;

const engineOperations = {
  plurals: () => [1, 2].map(count => new Intl.PluralRules('en').select(count)),

  receiver() {
    const survey = createSurvey();
    const packet = encodeSacnData({
      cid: new Uint8Array(16).fill(1),
      sourceName: 'Régie',
      universe: 1,
      sequence: 0,
      slots: [1, 2, 3],
    });
    survey.receivePacket(SACN_PORT, packet, '192.0.2.1', 0);
    const [sources] = survey.receiver.table.listUniverses();
    return [sources[0].name, ...mergeSources(sources).levels];
  },

  console() {
    const rig = createTestRig({spot: [GENERIC_FIXTURES.movingHead, '1/1']});
    const engine = createConsoleEngine(systemClock, {rig, effects: []});
    engine.apply(
      setFaderLevel(
        {fixtures: rig.fixtures, name: 'Dimmer', cellName: null},
        1,
      ),
    );
    return [...engine.renderFrame().get(1)!.values];
  },

  'timecode and WAV'() {
    const samples = new Float32Array(SAMPLE_RATE / 2);
    renderLtc(
      {
        frameRate: FRAME_RATES['25'],
        sampleRate: SAMPLE_RATE,
        userBits: 0,
        startFramePosition: 90000,
      },
      0,
      samples,
    );
    const {channels} = readWav(writeWav(samples, SAMPLE_RATE));
    return new LtcDecoder(SAMPLE_RATE)
      .decodeSamples(channels[0])
      .map(({timecode}) => timecode);
  },

  async sync() {
    const remoteFiles = new Map<string, Uint8Array>();
    const [phone, tablet] = ['phone', 'tablet'].map(
      id =>
        new SimulatedDevice(id, {
          remoteFiles,
          stateStorage: createStoreServices().stateStorage,
          getTimeMs: Date.now,
          chooseFault: () => null,
          filterListing: names => names,
        }),
    );
    (await phone.launchApp()).store.dispatch(
      saveRecords({shows: [createShow({name: 'Łódź'})]}),
    );
    const {store} = await tablet.launchApp();
    await phone.runSession();
    await tablet.runSession();
    return selectRecords(store.getState(), 'shows')[0].name;
  },

  notes: () => makeNotes('two hundred amp three phase in the basement'),

  catalogs: () => [findGelMatches(95, 'LEE'), listCatalogProfiles().length],
};

export const operations: Record<string, () => unknown> = {
  ...engineOperations,
  ...formatOperations,
};

/** Returns each operation's result, or its error message. */
export async function runWorkload(): Promise<Record<string, unknown>> {
  const results: Record<string, unknown> = {};
  for (const name of Object.keys(operations)) {
    try {
      results[name] = await operations[name]();
    } catch (error) {
      results[name] = {error: getErrorMessage(error)};
    }
  }
  return results;
}
