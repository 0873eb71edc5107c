import {act, fireEvent} from '@testing-library/react-native';
import {strFromU8} from 'fflate';
import {Navigation} from 'react-native-navigation';
import {CONFIRM_DELAY_MS} from '../../components/output/DelayedSheetButtons';
import {GENERIC_FIXTURES} from '../../domain/fixtures/genericFixtures';
import {createShow} from '../../domain/patch/records';
import type {RecordBatch} from '../../domain/records/tables';
import type {ScreenProps} from '../../services/screens';
import {
  selectConsoleRecords,
  type ConsoleTableName,
} from '../../store/console/selectors';
import {
  listSentData,
  listSentLevels,
  startOtherSource,
} from '../../test/console/packets';
import {
  advanceTime,
  dragFaderUp,
  pressEach,
  readNextFrame,
  turnOutputOn,
  typeLevel,
} from '../../test/console/screenActions';
import {
  createTestCue,
  createTestEntry,
  SPOT_TYPE,
  TEST_SHOW_ID,
} from '../../test/console/testRig';
import {
  fillField,
  getVisibleScreen,
  launchApp,
  press,
  pressBack,
} from '../../test/launchApp';
import * as levelControl from './controls/useLevelControl';

const {rgb} = GENERIC_FIXTURES;
/** The par is on slots 1-3. The spot's dimmer is slot 4, its gobo 9 and its control 10. */
const SHOW_RECORDS = {
  shows: [createShow({id: TEST_SHOW_ID, name: 'Gala'})],
  fixtureTypes: [rgb, SPOT_TYPE],
  patchEntries: [
    createTestEntry(rgb, '1/1', {id: 'par', fixtureNumber: '1', label: 'Par'}),
    createTestEntry(SPOT_TYPE, '1/4', {
      id: 'spot',
      fixtureNumber: '2',
      label: 'Key',
      positionName: 'FOH',
    }),
  ],
};
const CUES = [0.2, 1].map((Dimmer, sortIndex) =>
  createTestCue({
    name: `Scene ${sortIndex + 1}`,
    sortIndex,
    levels: {par: {Dimmer}},
  }),
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
});

async function openConsole(
  records: RecordBatch = SHOW_RECORDS,
  props: ScreenProps['Console'] = {},
) {
  const app = await launchApp({records});
  await app.openScreen('Console', props);
  const {transport} = app.services;
  return {
    ...app,
    transport,
    readSlots: (slotCount: number) => readNextFrame(transport, slotCount),
    listRecords: <Name extends ConsoleTableName>(tableName: Name) =>
      selectConsoleRecords(app.store.getState(), tableName, TEST_SHOW_ID),
  };
}

/** The selected fixture is located, and the output is live. */
async function openLiveConsole(...parameters: Parameters<typeof openConsole>) {
  const app = await openConsole(...parameters);
  await press('Locate');
  await turnOutputOn();
  return app;
}

/** The output is live with no levels. Opening on the pane skips rendering the faders. */
async function openLivePane(initialPane: 'looks' | 'cues') {
  const records = {...SHOW_RECORDS, presets: [CUES[0]], cues: CUES};
  const app = await openConsole(records, {initialPane});
  await turnOutputOn();
  return app;
}

type App = Awaited<ReturnType<typeof openConsole>>;

function expectText(text: string | RegExp) {
  expect(getVisibleScreen().getByText(text)).toBeOnTheScreen();
}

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

describe('fixtures', () => {
  test('a fader moves relative to the touch, and is sent in the next frame', async () => {
    const {readSlots} = await openLiveConsole();

    dragFaderUp('Green', -32);

    expect(await readSlots(3)).toEqual([255, 204, 255]);
  });

  test('a fader move dispatches nothing and renders no other fader', async () => {
    const {store} = await openLiveConsole();
    const onDispatch = jest.fn();
    store.subscribe(onDispatch);
    const onRender = jest.spyOn(levelControl, 'useLevelControl');

    dragFaderUp('Green', -32);
    await advanceTime(200);

    expect(onDispatch).not.toHaveBeenCalled();
    expect(onRender.mock.calls.map(([{label}]) => label)).toEqual(['Green']);
    onRender.mockRestore();
  });

  test('selects the fixtures of a position', async () => {
    await openConsole();

    await pressEach(/^1 Par/, 'FOH', 'Select 1');

    expectText('2 Key');
  });

  test('one fader drives fixtures of different types', async () => {
    const {readSlots} = await openLiveConsole();
    await pressEach(/^1 Par/, 'All', 'Select 2');

    await typeLevel('Dimmer', '20');

    expect(await readSlots(4)).toEqual([51, 51, 51, 51]);
  });

  test('a reset is sent only after it is confirmed', async () => {
    const {readSlots} = await openLiveConsole(SHOW_RECORDS, {
      patchEntryId: 'spot',
    });

    await pressEach('Control', 'Control: Idle', 'Reset');
    await advanceTime(CONFIRM_DELAY_MS);
    expect((await readSlots(10))[9]).toBe(0);
    await press('Send');

    expect((await readSlots(10))[9]).toBe(124);
  });

  test('a double tap on Reset does not confirm it', async () => {
    const {readSlots} = await openLiveConsole(SHOW_RECORDS, {
      patchEntryId: 'spot',
    });

    await pressEach('Control', 'Control: Idle', 'Reset', 'Send');

    expect((await readSlots(10))[9]).toBe(0);
  });

  test('controls a fixture at a typed address with no show', async () => {
    const {readSlots} = await openConsole({});
    await pressEach('Fixture at an address', 'Fixture', /^Dimmer/, /^8-bit/);
    await fillField('Address', '1.3');
    await pressEach('Use fixture', 'Locate');

    await turnOutputOn();

    expect(await readSlots(3)).toEqual([0, 0, 255]);
  });
});

describe('channels', () => {
  test('1 Thru 12 At 50 skips the reset channel and says so', async () => {
    const {readSlots} = await openLiveConsole();

    await pressEach(
      'Channels',
      'Keypad',
      '1',
      'Thru',
      '1',
      '2',
      'At',
      '5',
      '0',
      'Enter',
    );

    expect(await readSlots(13)).toEqual([
      ...Array(9).fill(128),
      0,
      128,
      128,
      0,
    ]);
    expectText('Set 11 channels, skipped 1 reset or lamp channel');
  });

  test('the channel check raises one channel at a time', async () => {
    const {readSlots} = await openConsole({});
    await turnOutputOn();

    await pressEach(
      'Channels',
      'Channel check',
      'Start check',
      'Next',
      'Next',
      'Previous',
    );

    expect(await readSlots(3)).toEqual([0, 255, 0]);
  });
});

describe('fixture check', () => {
  test('Pass brings up the next fixture alone', async () => {
    const {readSlots} = await openLiveConsole();

    await pressEach('Check', 'Start check', 'Pass');

    expect(await readSlots(4)).toEqual([0, 0, 0, 255]);
  });

  test('exports a fault with its note', async () => {
    const {services} = await openConsole();
    await pressEach(
      'Check',
      'Start check',
      'Pass',
      'Fault',
      'No light',
      'Save',
    );

    await pressEach('Export fault list', 'CSV', 'Share');

    const rows = strFromU8(services.sharing.sharedFiles[0].bytes)
      .trim()
      .split('\r\n');
    expect(rows.slice(1)).toEqual(['2,Key,Spot,FOH,,1,4,,No light']);
  });
});

describe('looks and cues', () => {
  test('recalls a recorded preset with one tap', async () => {
    const {readSlots} = await openLiveConsole();
    await pressEach(
      'Pure blue',
      'Looks',
      'Record preset',
      'Record',
      'Fixtures',
      'Pure red',
    );

    await pressEach('Looks', 'Preset 1');

    expect(await readSlots(3)).toEqual([0, 0, 255]);
  });

  test('updates a preset from the stage', async () => {
    const {listRecords} = await openConsole({
      ...SHOW_RECORDS,
      presets: [CUES[0]],
    });
    await typeLevel('Dimmer', '70');

    await pressEach('Looks', 'Actions for Scene 1', 'Update from stage');

    expect(listRecords('presets')[0].levels).toEqual({par: {Dimmer: 0.7}});
  });

  test('renames a preset', async () => {
    await openConsole({...SHOW_RECORDS, presets: [CUES[0]]});
    await pressEach('Looks', 'Actions for Scene 1', 'Rename');

    await fillField('Name', 'Walk-in');
    await press('Save');

    expectText('Walk-in');
  });

  test('deleting a recalled preset leaves the stage as it is', async () => {
    const {readSlots} = await openLivePane('looks');

    await pressEach('Scene 1', 'Actions for Scene 1', 'Delete');

    expectText('No presets yet');
    expect(await readSlots(1)).toEqual([51]);
  });

  test('a color palette leaves intensity alone', async () => {
    const {readSlots} = await openLiveConsole();
    await pressEach(
      'Pure blue',
      'Looks',
      'Colour',
      'Record colour',
      'Record',
      'Fixtures',
      'Pure red',
    );
    await typeLevel('Dimmer', '20');

    await pressEach('Looks', 'Colour', 'Colour 1');

    expect(await readSlots(3)).toEqual([0, 0, 51]);
  });

  test('runs a new effect on the selected fixture', async () => {
    const {transport} = await openLiveConsole();

    await pressEach(
      'Looks',
      'Effects',
      'New effect',
      'Step',
      'Save',
      'Effect 1',
    );
    await advanceTime(2000);

    expect(
      new Set(listSentLevels(transport).map(({slots}) => slots[0])),
    ).toEqual(new Set([255, 128]));
  });

  test('Go and Back step through the cues', async () => {
    const {readSlots} = await openLivePane('cues');

    await pressEach('Go 1', 'Go 2', 'Back');

    expect(await readSlots(1)).toEqual([51]);
  });

  test('a tap on a cue stands it by without changing the stage', async () => {
    const {readSlots} = await openLivePane('cues');

    await pressEach('Go 1', 'Go 2', 'Scene 1');

    expect(await readSlots(1)).toEqual([255]);
    expectText('Go 1');
  });

  test('a cue stays on standby after a visit to another pane', async () => {
    await openConsole({...SHOW_RECORDS, cues: CUES}, {initialPane: 'cues'});

    await pressEach('Scene 2', 'Looks', 'Cues');

    expectText('Go 2');
  });

  test('records a cue into the middle of the list', async () => {
    const {listRecords} = await openConsole(
      {...SHOW_RECORDS, cues: CUES},
      {initialPane: 'cues'},
    );
    await press('Record cue');
    await fillField('Fade time', '2,5');
    await fillField('Number in the list', '2');

    await press('Save');

    expect(listRecords('cues')).toMatchObject([
      {name: 'Scene 1'},
      {name: 'Cue 3', fadeSeconds: 2.5},
      {name: 'Scene 2'},
    ]);
  });

  test('moves a cue up', async () => {
    const {listRecords} = await openConsole(
      {...SHOW_RECORDS, cues: CUES},
      {initialPane: 'cues'},
    );

    await pressEach(/^Actions for.*Scene 2/, 'Move up');

    expect(listRecords('cues').map(cue => cue.name)).toEqual([
      'Scene 2',
      'Scene 1',
    ]);
  });

  test('a screen reader can lower the grand master', async () => {
    const {readSlots} = await openLiveConsole();
    await press('Looks');

    fireEvent(
      getVisibleScreen().getByLabelText('Grand master'),
      'accessibilityAction',
      {
        nativeEvent: {actionName: 'decrement'},
      },
    );

    expect(await readSlots(1)).toEqual([242]);
  });
});
