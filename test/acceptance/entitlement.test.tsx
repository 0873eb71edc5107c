import {act, waitFor} from '@testing-library/react-native';
import {strToU8} from 'fflate';
import {readFileSync} from 'node:fs';
import {SAMPLE_IES_TEXT} from '../../dev/samples/sampleIes';
import {TEST_LOGIN} from '../../dev/stand-ins/fixture-library/sampleShareApi';
import {createCurve} from '../../domain/curves/records';
import {createFileItem, createFolder} from '../../domain/files/records';
import {GENERIC_FIXTURES} from '../../domain/fixtures/genericFixtures';
import {createDevice} from '../../domain/network/records';
import {createPatchEntry, createShow} from '../../domain/patch/records';
import {createPlot} from '../../domain/plot/records';
import {createScout, createTab} from '../../domain/scout/scouts';
import {createTask} from '../../domain/tasks/Task';
import type {RouteArguments} from '../../helpers/navigation';
import type {ScreenName} from '../../services/screens';
import {buildProfileGdtf} from '../builders/mvr';
import type {FakeServices} from '../fakes/createFakeServices';
import {fillField, getVisibleScreen, launchApp, press} from '../launchApp';
import {createLtcSamples, SAMPLE_RATE} from '../timecode/signals';

type AnyRoute = {[Name in ScreenName]: RouteArguments<Name>}[ScreenName];
/** A name is pressed, and a function is run. */
type Steps = (string | RegExp | ((services: FakeServices) => unknown))[];

const showId = 'show';
const {dimmer} = GENERIC_FIXTURES;

const RECORDS = {
  shows: [
    createShow({id: showId, name: 'Gala'}),
    createShow({name: 'Old tour', deletedAt: Date.now()}),
  ],
  fixtureTypes: [dimmer],
  patchEntries: [
    createPatchEntry({
      showId,
      label: 'Key light',
      fixtureTypeId: dimmer.id,
      modeName: dimmer.modes[0].name,
      addresses: [{dmxBreak: 1, universe: 1, address: 1}],
    }),
  ],
  plots: [createPlot({id: 'plot', name: 'Stage', showId})],
  curves: [
    createCurve({
      id: 'curve',
      name: 'Par',
      points: [
        {dmx: 0, reading: 0},
        {dmx: 255, reading: 900},
      ],
    }),
  ],
  devices: [createDevice({name: 'Node', ip: '10.101.0.5'})],
  scouts: [
    createScout({
      id: 'scout',
      title: 'Loft',
      tabs: [createTab('Kitchen')],
      createdAt: 0,
    }),
  ],
  folders: [createFolder({id: 'folder', name: 'Tour pack'})],
  fileItems: [
    createFileItem({
      name: 'Node page',
      kind: 'link',
      url: 'http://10.101.0.5',
      folderId: 'folder',
    }),
  ],
};

const INPUT_FILES = {
  'a.stshow': readFileSync('test/inputs/version-1.stshow'),
  'a.stbundle': readFileSync('test/inputs/version-1.stbundle'),
  'a.gdtf': buildProfileGdtf(),
  'a.ies': strToU8(SAMPLE_IES_TEXT),
  'a.pdf': strToU8('%PDF-1.7'),
};

const getImportRoute = (name: keyof typeof INPUT_FILES): AnyRoute => [
  'Import',
  {file: {name, path: `cache/${name}`}},
];

async function searchGdtfShare({fixtureLibrary}: FakeServices) {
  await act(() => fixtureLibrary.signIn(TEST_LOGIN, createTask()));
  await fillField('Search GDTF Share', 'profile 1200');
}

async function receiveTimecode({audioStreams}: FakeServices) {
  audioStreams.input?.onSamples(
    [createLtcSamples({durationSeconds: 2})],
    SAMPLE_RATE,
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
}

/** The last step must open the paywall. */
const LOCKED_ACTIONS: [string, AnyRoute, Steps][] = [
  ['create a show', ['Shows'], ['Create show']],
  ['duplicate a show', ['Shows'], ['Actions for Gala', /^Duplicate/]],
  ['import a show', getImportRoute('a.stshow'), ['Add to Shows']],
  ['patch fixtures', ['Show', {showId}], ['Patch fixtures']],
  ['start console output', ['Console'], ['Output']],
  ['record a cue', ['Console', {initialPane: 'cues'}], ['Record cue']],
  ['record a look', ['Console', {initialPane: 'looks'}], ['Record preset']],
  ['generate timecode', ['Timecode'], ['Generate', 'Start']],
  [
    'send jammed timecode',
    ['Timecode'],
    ['Jam', 'Jam to input', receiveTimecode, 'Send jammed code'],
  ],
  ['create a curve', ['Curves'], ['Close', 'New curve']],
  ['add a curve reading', ['Curve', {curveId: 'curve'}], ['Add reading']],
  ['take curve readings', ['Curve', {curveId: 'curve'}], ['Take readings']],
  ['add a device', ['NetworkDevices'], ['More', /^Add device/]],
  ['send a scan to a plot', ['NetworkDevices'], ['Send to Quick Plot']],
  ['create a plot', ['Plots'], ['New plot']],
  ['create a plot in a show', ['Show', {showId}], ['Plots', 'New plot']],
  ['duplicate a plot', ['Plots'], ['Actions for Stage', 'Duplicate']],
  ['scan a room', ['Plots'], ['Room scan']],
  ['draw on a plot', ['PlotEditor', {plotId: 'plot'}], ['Truss']],
  ['create a scout', ['Scouts'], ['New scout']],
  ['add to a scout', ['ScoutEditor', {scoutId: 'scout'}], ['Text']],
  ['mark up a scout', ['ScoutEditor', {scoutId: 'scout'}], ['Markup']],
  ['create a fixture type', ['Fixtures'], ['Downloads', 'New fixture']],
  ['import a fixture type', getImportRoute('a.gdtf'), ['See plans']],
  [
    'download from GDTF Share',
    ['Fixtures'],
    ['GDTF Share', searchGdtfShare, /Profile 1200/, 'Download'],
  ],
  ['import an IES file', getImportRoute('a.ies'), ['See plans']],
  ['add a photometric profile', ['Photometrics'], ['Profiles', 'Add profile']],
  ['create a modifier', ['Photometrics'], ['Modifiers', 'New custom']],
  ['create a folder', ['Files'], ['New folder']],
  [
    'create a folder during a move',
    ['Files'],
    ['Actions for Tour pack', 'Move', 'New folder'],
  ],
  ['add a file or link', ['Files'], ['Add']],
  ['save an incoming file', getImportRoute('a.pdf'), ['Save']],
  ['add a bundle', getImportRoute('a.stbundle'), ['Add to Files']],
];

/** Each must end with this text on the screen. */
const OPEN_ACTIONS: [string, AnyRoute, Steps, string | RegExp][] = [
  ['view a patch', ['Show', {showId}], [], 'Key light'],
  ['view a plot', ['PlotEditor', {plotId: 'plot'}], [], 'Truss'],
  ['view a scout', ['ScoutEditor', {scoutId: 'scout'}], [], 'Kitchen'],
  [
    'choose the tabs of a scout PDF',
    ['ScoutEditor', {scoutId: 'scout'}],
    ['Export PDF'],
    'Tabs to include',
  ],
  [
    'choose the paper of a plot',
    ['PlotEditor', {plotId: 'plot'}],
    ['Export'],
    'Export plot',
  ],
  ['scan the network', ['NetworkDevices'], ['Scan'], 'Stop'],
  ['view DMX', ['DmxViewer'], ['Pause'], 'Resume'],
  ['detect protocols', ['ProtocolDetector'], [], 'Protocol Detector'],
  ['receive timecode', ['Timecode'], ['Receive'], 'Input'],
  ['use the DIP calculator', ['Dip', {address: 5}], [], /^DIP/],
  ['use the CCT converter', ['Cct'], [], /mired/i],
  ['use the photometric solver', ['Photometrics'], [], 'Solver'],
  [
    'restore a deleted show',
    ['RecentlyDeleted'],
    [/^Old tour/, 'Restore'],
    'Nothing deleted',
  ],
];

/** Each must share a file with this extension. */
const EXPORTS: [string, AnyRoute, Steps][] = [
  ['csv', ['Show', {showId}], ['Export', /^Patch sheet/, /^CSV/, 'Share']],
  ['csv', ['Curve', {curveId: 'curve'}], ['Export', 'Share']],
  ['mvr', ['Show', {showId}], ['Export', /^MVR/, 'Share']],
  ['stshow', ['Show', {showId}], ['Export', /^Showfile/, 'Share']],
  ['stbundle', ['Files', {folderId: 'folder'}], ['Share as bundle']],
];

async function runAfterExpiry(route: AnyRoute, steps: Steps) {
  const {services, store, openScreen} = await launchApp({
    records: RECORDS,
    async prepare({billing, fileStore}) {
      billing.setStatus('expired');
      for (const [name, bytes] of Object.entries(INPUT_FILES)) {
        await fileStore.writeFile(`cache/${name}`, bytes);
      }
    },
  });
  const initialRecords = store.getState().records;
  await (openScreen as (...args: AnyRoute) => Promise<void>)(...route);
  for (const step of steps) {
    await (typeof step === 'function' ? step(services) : press(step));
  }
  return {
    services,
    screenId: services.navigator.visibleScreenId.getValue(),
    hasChangedRecords: store.getState().records !== initialRecords,
  };
}

beforeEach(() => jest.useFakeTimers());

test.each(LOCKED_ACTIONS)(
  'an expired user cannot %s',
  async (_name, route, steps) => {
    const {services, screenId, hasChangedRecords} = await runAfterExpiry(
      route,
      steps,
    );

    expect(screenId).toMatch(/^Paywall/);
    expect(hasChangedRecords).toBe(false);
    expect(services.transport.sentPackets).toEqual([]);
    expect(services.audioStreams.output).toBeNull();
  },
);

test.each(OPEN_ACTIONS)(
  'an expired user can %s',
  async (_name, route, steps, expectedText) => {
    const {screenId} = await runAfterExpiry(route, steps);

    expect(screenId).toMatch(route[0]);
    expect(getVisibleScreen().queryAllByText(expectedText)).not.toHaveLength(0);
  },
);

test.each(EXPORTS)(
  'an expired user can export %s from %j',
  async (extension, route, steps) => {
    const {services} = await runAfterExpiry(route, steps);

    await waitFor(() =>
      expect(services.sharing.sharedFiles[0]?.name).toMatch(`.${extension}`),
    );
  },
);
