import {act} from '@testing-library/react-native';
import {strFromU8} from 'fflate';
import {Navigation} from 'react-native-navigation';
import {SAMPLE_DEVICES} from '../../dev/samples/devices.sample';
import {createSample} from '../../dev/samples/show.sample';
import {
  ETHERNET_INTERFACE,
  WIFI_INTERFACE,
} from '../../dev/stand-ins/network/interfaces';
import type {UdpPacket} from '../../dev/stand-ins/network/MemoryTransport';
import {
  SCENARIOS,
  type Scenario,
} from '../../dev/stand-ins/network/rig/scenarios';
import {startSimulatedRig} from '../../dev/stand-ins/network/rig/startSimulatedRig';
import {encodeArtPoll} from '../../domain/artnet/encode';
import {intl} from '../../helpers/intl';
import {darkColors} from '../../helpers/tokens';
import {selectRecords} from '../../store/records/selectors';
import {
  createArtDmxPacket,
  createCid,
  createSacnPacket,
} from '../fakes/network/packets';
import {
  fillField,
  flushUpdates,
  getVisibleScreen,
  launchApp,
  press,
  pressBack,
} from '../launchApp';

type Tool = 'DmxViewer' | 'NetworkDevices' | 'ProtocolDetector' | 'RigCheck';

const SCAN_DURATION_MS = 11_000;
/** Lets the one-off timers of navigation and storage finish. */
const SETTLING_DURATION_MS = 8000;

const advanceTime = (durationMs: number) =>
  act(async () => jest.advanceTimersByTime(durationMs));
const getCell = (slot: number) =>
  getVisibleScreen().getByLabelText(new RegExp(`^Channel ${slot},`));
const expectText = (text: string | RegExp) =>
  expect(getVisibleScreen().getByText(text)).toBeOnTheScreen();

function createSlots(levelsBySlot: Record<number, number>) {
  return Array.from({length: 512}, (_, index) => levelsBySlot[index + 1] ?? 0);
}

async function openTool(
  tool: Tool,
  options: Parameters<typeof launchApp>[0] = {},
) {
  const app = await launchApp(options);
  const {transport, sharing} = app.services;
  await app.openScreen(tool);
  let sequence = 0;

  async function replayPackets(...packets: UdpPacket[]) {
    transport.replay(packets.map((packet, timeMs) => ({...packet, timeMs})));
    await advanceTime(100);
  }

  return {
    ...app,
    transport,
    replayPackets,
    /** Sends one packet on sACN universe 1 for each argument. */
    sendLevels: (...frames: Record<number, number>[]) =>
      replayPackets(
        ...frames.map(frame =>
          createSacnPacket({sequence: sequence++, slots: createSlots(frame)}),
        ),
      ),
    async scanRig(scenario: Scenario) {
      const stopRig = startSimulatedRig(transport, () => scenario);
      await press('Scan');
      await advanceTime(SCAN_DURATION_MS);
      stopRig();
    },
    async shareCsv() {
      await press(/^CSV/);
      await press('Share');
      await advanceTime(100);
      return strFromU8(sharing.sharedFiles[0].bytes);
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers().clearAllTimers();
});

test('acceptance 7: the DMX Viewer shows the offline message in airplane mode', async () => {
  await openTool('DmxViewer', {
    prepare: ({showNetwork}) => showNetwork.setInterfaces([]),
  });

  expectText('Connect to the show network');
});

test('acceptance 8: channel 10 at 255 on universe 1 shows 255 highlighted in cell 10', async () => {
  const {sendLevels} = await openTool('DmxViewer');

  await sendLevels({10: 255});

  expect(getCell(10)).toHaveTextContent(/255$/);
  expect(getCell(10)).toHaveStyle({backgroundColor: darkColors.accentFill});
  expect(getCell(9)).toHaveStyle({backgroundColor: darkColors.surface});
});

describe('DMX Viewer', () => {
  test('shows a dash where there is no source', async () => {
    await openTool('DmxViewer');

    expect(getCell(1)).toHaveTextContent('1–');
  });

  test('renders only the cell that changed', async () => {
    const {sendLevels} = await openTool('DmxViewer');
    await sendLevels({});
    const formatMessage = jest.spyOn(intl, 'formatMessage');

    await sendLevels({24: 1});

    const cellCalls = formatMessage.mock.calls.filter(
      ([{id}]) => id === 'dmxViewer.cell',
    );
    formatMessage.mockRestore();
    expect(cellCalls).toMatchObject([[{}, {slot: 24}]]);
  });

  test('freezes the display until it is resumed', async () => {
    const {sendLevels} = await openTool('DmxViewer');
    await sendLevels({1: 10});

    await press('Pause');
    await sendLevels({1: 20});
    expect(getCell(1)).toHaveTextContent(/10$/);

    await press('Resume');
    expect(getCell(1)).toHaveTextContent(/20$/);
  });

  test('names the fixture and attribute of a tapped cell', async () => {
    const {sendLevels} = await openTool('DmxViewer', {records: createSample()});
    await sendLevels({24: 204});

    await press(/^Channel 24,/);

    expectText('1/24 · 204 (80%)');
    expectText('102 Spot SL · Dimmer');
  });

  test('names the range of a live value in the fixture view', async () => {
    const {sendLevels} = await openTool('DmxViewer', {records: createSample()});
    await sendLevels({9: 100});

    await press('More');
    await press(/^Fixture view/);

    expect(
      getVisibleScreen().getByLabelText('Shutter, Strobe'),
    ).toBeOnTheScreen();
  });

  test('opens an Art-Net universe typed as net, subnet and universe', async () => {
    const {replayPackets} = await openTool('DmxViewer');

    await press('Art-Net');
    await press(/^Art-Net 0/);
    await fillField('Net', '1');
    await fillField('Subnet', '2');
    await fillField('Universe', '3');
    await press('View');
    await replayPackets(createArtDmxPacket({portAddress: 291, slots: [77]}));

    expect(getCell(1)).toHaveTextContent(/77$/);
  });

  test('shows the levels of one chosen source', async () => {
    const {replayPackets} = await openTool('DmxViewer');
    await replayPackets(
      createSacnPacket({slots: [10]}),
      createSacnPacket({
        cid: createCid(2),
        sourceName: 'Backup',
        priority: 90,
        slots: [20],
      }),
    );

    await press(/Priority 100/);
    await press(/^Backup/);

    expect(getCell(1)).toHaveTextContent(/20$/);
  });

  test("gives the phone's address and the other protocol when nothing arrives", async () => {
    const {replayPackets} = await openTool('DmxViewer');

    await advanceTime(2100);
    await replayPackets(createArtDmxPacket());

    expectText('Nothing heard on sACN universe 1');
    expectText('Art-Net 0 (universe 1)');
    expectText(/Add 10\.101\.50\.12 as a destination/);
  });

  test('shows a failed join', async () => {
    const {transport} = await openTool('DmxViewer');

    transport.setFailure(5568, 'join', 'ENOBUFS');
    await advanceTime(100);

    expectText('Can’t join multicast');
  });

  test('opens no socket when local network access is denied', async () => {
    const {transport} = await openTool('DmxViewer', {
      prepare: ({permissions}) => permissions.deniedNames.add('localNetwork'),
    });

    expectText('Allow local network access');
    expect(transport.listOpenPorts()).toEqual([]);
  });
});

describe('flicker finder', () => {
  async function catchFlicker() {
    const tool = await openTool('DmxViewer', {records: createSample()});
    await tool.sendLevels({24: 204});
    await press('Find flicker');
    await tool.sendLevels({24: 12}, {24: 204});
    return tool;
  }

  test('exports a flicker of one packet and the loss of its source', async () => {
    const {shareCsv} = await catchFlicker();
    await advanceTime(3000);

    await press('Export log');
    const csv = await shareCsv();

    expect(csv).toContain(
      'Channel total,24,102 Spot SL · Dimmer,204,,12,204,1',
    );
    expect(csv).toContain('Main was lost');
  });

  test('keeps its log through a Wi-Fi dropout', async () => {
    const {showNetwork} = (await catchFlicker()).services;

    await act(async () => showNetwork.setInterfaces([]));
    await act(async () => showNetwork.setInterfaces([WIFI_INTERFACE]));

    expectText('1/24 · 102 Spot SL · Dimmer');
  });

  test('asks before Back discards its log', async () => {
    await catchFlicker();

    await pressBack();

    expectText('Close the flicker finder?');
  });
});

describe('Network Devices', () => {
  const records = {devices: SAMPLE_DEVICES};

  test('sends nothing until Scan is pressed', async () => {
    const {transport} = await openTool('NetworkDevices');

    await advanceTime(SCAN_DURATION_MS);

    expect(transport.sentPackets).toEqual([]);
  });

  test('keeps silent devices as not answering', async () => {
    const {scanRig} = await openTool('NetworkDevices', {records});

    await scanRig(SCENARIOS.healthyUnicast);

    expectText('Online · 5');
    expectText('Not answering · 2');
  });

  test('opens the port of a Rig Check finding in the viewer', async () => {
    const {scanRig} = await openTool('NetworkDevices', {
      records: createSample(),
    });
    await scanRig(SCENARIOS.noData);

    await press(/^1 thing to check/);
    await press(/^Truss 2 SL has no data on universe 5/);
    await press(/^Port 3/);

    expectText('0:0:4 · Universe 5');
  });

  test('adds a switch by hand and exports it in the schedule', async () => {
    const {shareCsv} = await openTool('NetworkDevices');

    await press('More');
    await press(/^Add device/);
    await fillField('Name', 'Stage switch');
    await fillField('IP address', '10,101,1,3');
    await press('Save');
    await press('More');
    await press('Export network schedule');

    expect(await shareCsv()).toContain('Stage switch,Switch,10.101.1.3');
  });

  test('renames a device from its detail', async () => {
    await openTool('NetworkDevices', {records});

    await press('Truss 1 SL');
    await press('Edit');
    await fillField('Name', 'LX1 node');
    await press('Save');
    await pressBack();

    expectText('LX1 node');
  });

  test('forgets a device', async () => {
    await openTool('NetworkDevices', {records});

    await press('Actions for Spare Node');
    await press('Forget');

    expect(getVisibleScreen().queryByText('Spare Node')).toBeNull();
  });

  test('sends one symbol per device to a network plot', async () => {
    const {store} = await openTool('NetworkDevices', {records});

    await press('Send to Quick Plot');

    const [{kind, elements}] = selectRecords(store.getState(), 'plots');
    expect(kind).toBe('network');
    expect(elements.filter(({type}) => type === 'symbol')).toHaveLength(
      SAMPLE_DEVICES.length,
    );
  });

  test('switches from Ethernet to Wi-Fi', async () => {
    const {services} = await openTool('NetworkDevices', {
      prepare: ({showNetwork}) =>
        showNetwork.setInterfaces([WIFI_INTERFACE, ETHERNET_INTERFACE]),
    });

    await press('More');
    await press(/^This phone’s connection/);
    await press('en0 · 10.101.50.12 · mask 255.255.0.0');

    expect(services.showNetwork.activeInterface.getValue()).toEqual(
      WIFI_INTERFACE,
    );
  });
});

test('the detector hears other protocols when one port cannot be bound', async () => {
  const {replayPackets} = await openTool('ProtocolDetector', {
    prepare: ({transport}) => transport.setFailure(319, 'bind', 'EACCES'),
  });

  await replayPackets(createArtDmxPacket(), {
    ...createArtDmxPacket(),
    port: 2501,
  });
  await advanceTime(1000);

  const getRow = (name: RegExp) =>
    getVisibleScreen().getByRole('button', {name});
  expect(getRow(/^Art-Net/)).toHaveTextContent(/Signature$/);
  expect(getRow(/^ShowNet/)).toHaveTextContent(/Port only$/);
  expect(getRow(/^PTP/)).toHaveTextContent(/Can’t listen$/);
});

test.each(['DmxViewer', 'ProtocolDetector'] as const)(
  '%s sends nothing, even when it is polled',
  async tool => {
    const {transport, replayPackets} = await openTool(tool);

    await advanceTime(3000);
    await replayPackets(
      {...createArtDmxPacket(), bytes: encodeArtPoll()},
      createSacnPacket(),
    );
    await advanceTime(SCAN_DURATION_MS);
    await pressBack();

    expect(transport.sentPackets).toEqual([]);
  },
);

describe.each(['DmxViewer', 'ProtocolDetector', 'RigCheck'] as const)(
  '%s',
  tool => {
    type App = Awaited<ReturnType<typeof launchApp>>;

    test.each([
      ['leaving the screen', pressBack],
      [
        'switching tab',
        ({services}: App) =>
          act(async () =>
            Navigation.mergeOptions(
              services.navigator.visibleScreenId.getValue()!,
              {bottomTabs: {currentTabIndex: 4}},
            ),
          ),
      ],
      [
        'going to the background',
        ({services}: App) =>
          act(async () => services.lifecycle.isForeground.setValue(false)),
      ],
    ])(
      'releases its sockets, groups and timers on %s',
      async (_, leaveTool) => {
        const app = await launchApp();
        const {transport} = app.services;
        await advanceTime(SETTLING_DURATION_MS);
        const idleTimerCount = jest.getTimerCount();
        await app.openScreen(tool);
        expect(transport.listJoinedGroups()).not.toEqual([]);

        await leaveTool(app);
        await flushUpdates();
        expect(transport.listOpenPorts()).toEqual([]);
        expect(transport.listJoinedGroups()).toEqual([]);

        await advanceTime(SETTLING_DURATION_MS);
        expect(jest.getTimerCount()).toBe(idleTimerCount);
      },
    );
  },
);
