import {waitFor} from '@testing-library/react-native';
import {strToU8} from 'fflate';
import {readFileSync} from 'node:fs';
import {createCurve} from '../../domain/curves/records';
import {createFileItem, createFolder} from '../../domain/files/records';
import {GENERIC_FIXTURES} from '../../domain/fixtures/genericFixtures';
import {createDevice} from '../../domain/network/records';
import {createPatchEntry, createShow} from '../../domain/patch/records';
import {createPlot} from '../../domain/plot/records';
import {createScout, createTab} from '../../domain/scout/scouts';
import type {RouteArguments} from '../../helpers/navigation';
import type {ScreenName} from '../../services/screens';
import {buildProfileGdtf} from '../builders/mvr';
import {getVisibleScreen, launchApp, press} from '../launchApp';

type AnyRoute = {[Name in ScreenName]: RouteArguments<Name>}[ScreenName];
type Controls = (string | RegExp)[];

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
  'a.pdf': strToU8('%PDF-1.7'),
};

const getImportRoute = (name: keyof typeof INPUT_FILES): AnyRoute => [
  'Import',
  {file: {name, path: `cache/${name}`}},
];

/** The last control must open the paywall. */
const LOCKED_ACTIONS: [string, AnyRoute, Controls][] = [
  ['create a show', ['Shows'], ['Create show']],
  ['duplicate a show', ['Shows'], ['Actions for Gala', /^Duplicate/]],
  ['import a show', getImportRoute('a.stshow'), ['Add to Shows']],
  ['patch fixtures', ['Show', {showId}], ['Patch fixtures']],
  ['start console output', ['Console'], ['Output']],
  ['record a cue', ['Console', {initialPane: 'cues'}], ['Record cue']],
  ['record a look', ['Console', {initialPane: 'looks'}], ['Record preset']],
  ['generate timecode', ['Timecode'], ['Generate', 'Start']],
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
  ['create a fixture type', ['Fixtures'], ['Downloads', 'New fixture']],
  ['import a fixture type', getImportRoute('a.gdtf'), ['See plans']],
  ['add a photometric profile', ['Photometrics'], ['Profiles', 'Add profile']],
  ['create a modifier', ['Photometrics'], ['Modifiers', 'New custom']],
  ['create a folder', ['Files'], ['New folder']],
  ['add a file or link', ['Files'], ['Add']],
  ['save an incoming file', getImportRoute('a.pdf'), ['Save']],
  ['add a bundle', getImportRoute('a.stbundle'), ['Add to Files']],
];

/** Each must end with this text on the screen. */
const OPEN_ACTIONS: [string, AnyRoute, Controls, string | RegExp][] = [
  ['view a patch', ['Show', {showId}], [], 'Key light'],
  ['view a plot', ['PlotEditor', {plotId: 'plot'}], [], 'Truss'],
  ['view a scout', ['ScoutEditor', {scoutId: 'scout'}], [], 'Kitchen'],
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
const EXPORTS: [string, AnyRoute, Controls][] = [
  ['csv', ['Show', {showId}], ['Export', /^Patch sheet/, /^CSV/, 'Share']],
  ['csv', ['Curve', {curveId: 'curve'}], ['Export', 'Share']],
  ['stbundle', ['Files', {folderId: 'folder'}], ['Share as bundle']],
];

async function runAfterExpiry(route: AnyRoute, controls: Controls) {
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
  for (const control of controls) {
    await press(control);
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
  async (_name, route, controls) => {
    const {services, screenId, hasChangedRecords} = await runAfterExpiry(
      route,
      controls,
    );

    expect(screenId).toMatch(/^Paywall/);
    expect(hasChangedRecords).toBe(false);
    expect(services.transport.sentPackets).toEqual([]);
  },
);

test.each(OPEN_ACTIONS)(
  'an expired user can %s',
  async (_name, route, controls, expectedText) => {
    const {screenId} = await runAfterExpiry(route, controls);

    expect(screenId).toMatch(route[0]);
    expect(getVisibleScreen().queryAllByText(expectedText)).not.toHaveLength(0);
  },
);

test.each(EXPORTS)(
  'an expired user can export %s from %j',
  async (extension, route, controls) => {
    const {services} = await runAfterExpiry(route, controls);

    await waitFor(() =>
      expect(services.sharing.sharedFiles[0]?.name).toMatch(`.${extension}`),
    );
  },
);
