import {act} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';
import {CONFIRM_DELAY_MS} from '../../components/output/DelayedSheetButtons';
import {
  expectText,
  openConsole,
  openLiveConsole,
  openLivePane,
} from '../../test/console/openConsole';
import {
  listSentData,
  listSentLevels,
  startOtherSource,
} from '../../test/console/packets';
import {
  advanceTime,
  pressEach,
  turnOutputOn,
} from '../../test/console/screenActions';
import {fillField, press, pressBack} from '../../test/launchApp';

type App = Awaited<ReturnType<typeof openConsole>>;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
});

describe('leaving', () => {
  test.each<[string, (app: App) => Promise<unknown>]>([
    ['Back', () => pressBack().then(() => press('Stop and leave'))],
    [
      'a tab switch',
      ({services}) =>
        act(async () =>
          Navigation.mergeOptions(
            services.navigator.visibleScreenId.getValue()!,
            {bottomTabs: {currentTabIndex: 1}},
          ),
        ),
    ],
    ['a pushed screen', ({openScreen}) => openScreen('About')],
    ['a modal', ({openScreen}) => openScreen('Paywall')],
    [
      'the background',
      ({services}) =>
        act(async () => services.lifecycle.isForeground.setValue(false)),
    ],
  ])(
    '%s ends the stream with three terminated packets',
    async (_name, leave) => {
      const app = await openLiveConsole();

      await leave(app);
      await advanceTime(3000);

      const flags = listSentData(app.transport).map(
        packet => packet.isTerminated,
      );
      expect(flags.slice(-4)).toEqual([false, true, true, true]);
      expect(app.transport.listOpenPorts()).toEqual([]);
    },
  );

  test('output does not resume after the background, and says why it stopped', async () => {
    const {services, transport} = await openLiveConsole();
    await act(async () => services.lifecycle.isForeground.setValue(false));
    transport.sentPackets.length = 0;

    await act(async () => services.lifecycle.isForeground.setValue(true));
    await advanceTime(3000);

    expect(transport.sentPackets).toEqual([]);
    expectText('Output stopped when you left this screen.');
  });

  test('canceling Back keeps the output live', async () => {
    await openLivePane('looks');

    await pressBack();
    await press('Cancel');

    expectText('Output is live');
  });

  test('the back swipe is off and the screen stays awake while live', async () => {
    const mergeOptions = jest.spyOn(Navigation, 'mergeOptions');

    const {services} = await openLivePane('looks');

    expect(mergeOptions.mock.lastCall?.[1]).toMatchObject({popGesture: false});
    expect(services.wakeLock.holderCount).toBe(1);
    mergeOptions.mockRestore();
  });

  test('network loss stops the output and says so', async () => {
    const {services, transport} = await openLivePane('looks');

    await act(async () => services.showNetwork.setInterfaces([]));

    expect(transport.listOpenPorts()).toEqual([]);
    expectText('Output stopped because the show network was lost.');
  });
});

describe('output', () => {
  test('names another source and its outcome before sending', async () => {
    const {transport} = await openConsole();
    startOtherSource(transport, {priority: 150});
    await press('Locate');

    await turnOutputOn();

    expectText('FOH Console');
    expectText(/^It outranks your priority 100/);
    expect(transport.sentPackets).toEqual([]);
  });

  test('a tap as the conflict appears does not accept it', async () => {
    const {transport} = await openConsole();
    startOtherSource(transport, {priority: 150});
    await press('Locate');
    await turnOutputOn();

    await press('Send anyway');
    await advanceTime(CONFIRM_DELAY_MS);

    expect(transport.sentPackets).toEqual([]);
  });

  test('uses the priority from the settings', async () => {
    const {transport} = await openConsole();
    await pressEach('Locate', /^Output is off/);
    await fillField('Priority', '200');
    await press('Save');

    await turnOutputOn();

    expect(listSentLevels(transport)[0].priority).toBe(200);
  });

  test('blackout sends zeros', async () => {
    const {readSlots} = await openLiveConsole();

    await press('Blackout');

    expect(await readSlots(3)).toEqual([0, 0, 0]);
  });

  test('release clears the levels and turns the output off', async () => {
    await openLiveConsole();

    await pressEach('Release', 'Release');

    expectText('Output is off');
    expectText('sACN · No levels yet · Priority 100');
  });

  test('expiry locks the toggle', async () => {
    const {services, transport} = await openConsole();
    await press('Locate');
    await act(async () => services.billing.setStatus('expired'));

    await turnOutputOn();

    expect(services.navigator.visibleScreenId.getValue()).toMatch('Paywall');
    expect(transport.sentPackets).toEqual([]);
  });

  test('expiry does not cut a running output, even on a locked action', async () => {
    const {services} = await openLivePane('cues');

    await act(async () => services.billing.setStatus('expired'));
    await press('Record cue');

    expectText('Output is live');
  });
});
