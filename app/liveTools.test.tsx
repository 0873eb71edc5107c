import {act} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';
import {encodeArtPoll} from '../domain/artnet/encode';
import {
  createArtDmxPacket,
  createSacnPacket,
} from '../test/fakes/network/packets';
import {
  flushUpdates,
  getVisibleScreen,
  launchApp,
  pressBack,
} from '../test/launchApp';
import {
  advanceTime,
  limitRenderedRows,
  openTool,
  SCAN_DURATION_MS,
} from '../test/network/openTool';

// The Toolbox stays covered, and rendering it is a third of each test's time.
jest.mock('../views/toolbox/Toolbox', () => ({Toolbox: () => null}));

/** Lets the one-off timers of navigation and storage finish. */
const SETTLING_DURATION_MS = 8000;

beforeEach(() => {
  jest.useFakeTimers().clearAllTimers();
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

describe.each(['DmxViewer', 'ProtocolDetector'] as const)('%s', tool => {
  limitRenderedRows();

  test('sends nothing, even when it is polled', async () => {
    const {transport, replayPackets} = await openTool(tool);

    await advanceTime(3000);
    await replayPackets(
      {...createArtDmxPacket(), bytes: encodeArtPoll()},
      createSacnPacket(),
    );
    await advanceTime(SCAN_DURATION_MS);
    await pressBack();

    expect(transport.sentPackets).toEqual([]);
  });
});

describe.each(['DmxViewer', 'ProtocolDetector', 'RigCheck'] as const)(
  '%s',
  tool => {
    limitRenderedRows();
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
