import {act, waitFor} from '@testing-library/react-native';
import {strFromU8} from 'fflate';
import {CONFIRM_DELAY_MS} from '../../components/output/DelayedSheetButtons';
import {buildFixtureType} from '../../domain/fixtures/buildFixtureType';
import {
  expectText,
  openConsole,
  openLiveConsole,
  SHOW_RECORDS,
} from '../../test/console/openConsole';
import {
  advanceTime,
  dragFaderUp,
  pressEach,
  turnOutputOn,
  typeLevel,
} from '../../test/console/screenActions';
import {createTestEntry} from '../../test/console/testRig';
import {fillField, getVisibleScreen, press} from '../../test/launchApp';
import * as levelControl from './controls/useLevelControl';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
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

  test('Intensity has a fader for each selected fixture', async () => {
    const {readSlots} = await openLiveConsole();
    await pressEach(/^1 Par/, 'All', 'Select 2', 'Intensity');

    await typeLevel('2 Key', '20');

    expect(await readSlots(4)).toEqual([255, 255, 255, 51]);
  });

  test('the dimmer of one cell leaves the other cells of a selection dark', async () => {
    const blinder = buildFixtureType({
      name: 'Blinder',
      modes: [{name: 'Split', channels: ['Dimmer', 'Dimmer']}],
    });
    const {readSlots} = await openConsole({
      ...SHOW_RECORDS,
      fixtureTypes: [blinder],
      patchEntries: [
        createTestEntry(blinder, '1/1', {fixtureNumber: '1'}),
        createTestEntry(blinder, '1/3', {fixtureNumber: '2'}),
      ],
    });
    await pressEach(/^1 Blinder/, 'All', 'Select 2', 'All cells', /^Cell 2/);

    await typeLevel('Dimmer', '20');
    await turnOutputOn();

    expect(await readSlots(4)).toEqual([0, 51, 0, 51]);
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
    await pressEach('Fixture at an address', /^Dimmer/, /^8-bit/);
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

  test('cannot be started without a network', async () => {
    const {services} = await openConsole();
    await act(async () => services.showNetwork.setInterfaces([]));

    await press('Check');

    expectText('Connect to the show network to check more fixtures.');
    expect(getVisibleScreen().queryByText('Start check')).toBeNull();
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

    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
    const rows = strFromU8(services.sharing.sharedFiles[0].bytes)
      .trim()
      .split('\r\n');
    expect(rows.slice(1)).toEqual(['2,Key,Spot,FOH,,1,4,,No light']);
  });
});
