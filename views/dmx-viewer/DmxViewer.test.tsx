import {act} from '@testing-library/react-native';
import {createSample} from '../../dev/samples/show.sample';
import {
  ETHERNET_INTERFACE,
  WIFI_INTERFACE,
} from '../../dev/stand-ins/network/interfaces';
import {intl} from '../../helpers/intl';
import {
  createArtDmxPacket,
  createCid,
  createSacnPacket,
} from '../../test/fakes/network/packets';
import {
  fillField,
  getVisibleScreen,
  press,
  pressBack,
} from '../../test/launchApp';
import {
  advanceTime,
  expectText,
  getCell,
  limitRenderedRows,
  openTool,
} from '../../test/network/openTool';

// The Toolbox stays covered, and rendering it is a third of each test's time.
jest.mock('../toolbox/Toolbox', () => ({Toolbox: () => null}));

limitRenderedRows();

beforeEach(() => {
  jest.useFakeTimers().clearAllTimers();
});

describe('DMX Viewer', () => {
  test('shows a dash where there is no source', async () => {
    await openTool('DmxViewer');

    expect(getCell(1)).toHaveTextContent('1–');
  });

  test('renders only the cell that changed', async () => {
    const {sendLevels} = await openTool('DmxViewer');
    await sendLevels({24: 0});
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

  test('names the range of a tapped cell', async () => {
    const {sendLevels} = await openTool('DmxViewer', {records: createSample()});
    await sendLevels({9: 100});

    await press(/^Channel 9,/);

    expectText('Strobe');
  });

  test('names the range of a live value in the fixture view', async () => {
    const {sendLevels} = await openTool('DmxViewer', {records: createSample()});
    await sendLevels({9: 100});

    await press('More');
    await press(/^Fixture view/);

    expect(
      getVisibleScreen().getAllByRole('button', {name: 'Shutter'})[0],
    ).toHaveTextContent(/Strobe$/);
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

  test("suggests the other protocol's number for the same show universe first", async () => {
    const {replayPackets} = await openTool('DmxViewer');
    await advanceTime(2100);

    await replayPackets(
      ...[1, 0].map(portAddress => createArtDmxPacket({portAddress})),
    );

    expect(getVisibleScreen().getAllByText(/^Art-Net \d/)[0]).toHaveTextContent(
      'Art-Net 0 (universe 1)',
    );
  });

  test('offers Wi-Fi when nothing arrives on Ethernet', async () => {
    await openTool('DmxViewer', {
      prepare: ({showNetwork}) =>
        showNetwork.setInterfaces([WIFI_INTERFACE, ETHERNET_INTERFACE]),
    });
    await advanceTime(2100);

    await press(/^The other connection/);

    expectText(/^Still listening on Wi-Fi/);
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
  async function recordFlicker() {
    const tool = await openTool('DmxViewer', {records: createSample()});
    await tool.sendLevels({24: 204});
    await press('Find flicker');
    await tool.sendLevels({24: 12}, {24: 204});
    return tool;
  }

  test('exports a flicker of one packet and the loss of its source', async () => {
    const {shareCsv} = await recordFlicker();
    await advanceTime(3000);

    await press('Export log');
    const csv = await shareCsv();

    expect(csv).toContain(
      'Channel total,24,102 Spot SL · Dimmer,204,,12,204,1',
    );
    expect(csv).toContain('Main was lost');
  });

  test('keeps its log through a Wi-Fi dropout', async () => {
    const {showNetwork} = (await recordFlicker()).services;

    await act(async () => showNetwork.setInterfaces([]));
    await act(async () => showNetwork.setInterfaces([WIFI_INTERFACE]));

    expectText('1/24 · 102 Spot SL · Dimmer');
  });

  test('shows the likely causes when the universe has no source', async () => {
    await openTool('DmxViewer');

    await press('Find flicker');
    await advanceTime(2100);

    expectText('Nothing heard on sACN universe 1');
  });

  test('reports no levels when it starts after the source is lost', async () => {
    const {sendLevels} = await openTool('DmxViewer');
    await sendLevels({1: 10});
    await advanceTime(3000);

    await press('Find flicker');

    expectText('No levels to watch');
  });

  test('restarts from the present levels', async () => {
    const {sendLevels} = await recordFlicker();
    await sendLevels({24: 50});

    await press('Restart from these levels');
    await press('Clear and restart');
    await sendLevels({24: 51});

    expectText(/^Was 50 · min 50 · max 51/);
  });

  test('asks before Back discards its log', async () => {
    await recordFlicker();

    await pressBack();

    expectText('Close the flicker finder?');
  });
});
