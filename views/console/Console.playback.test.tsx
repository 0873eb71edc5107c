import {act, fireEvent} from '@testing-library/react-native';
import {
  CUES,
  expectText,
  openConsole,
  openLiveConsole,
  openLivePane,
  SHOW_RECORDS,
} from '../../test/console/openConsole';
import {listSentLevels} from '../../test/console/packets';
import {
  advanceTime,
  pressEach,
  typeLevel,
} from '../../test/console/screenActions';
import {createTestEffect} from '../../test/console/testRig';
import {fillField, getVisibleScreen, press} from '../../test/launchApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
});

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

  await pressEach('Looks', 'Effects', 'New effect', 'Step', 'Save', 'Effect 1');
  await advanceTime(2000);

  expect(new Set(listSentLevels(transport).map(({slots}) => slots[0]))).toEqual(
    new Set([255, 128]),
  );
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

test('returns to the cue list after a network loss', async () => {
  const {
    services: {showNetwork},
  } = await openConsole({...SHOW_RECORDS, cues: CUES}, {initialPane: 'looks'});
  await press('Cues');
  const interfaces = showNetwork.interfaces.getValue();

  await act(async () => showNetwork.setInterfaces([]));
  await act(async () => showNetwork.setInterfaces(interfaces));

  expectText('Go 1');
});

test('does not move an effect to fixtures that lack its attribute', async () => {
  const effects = [
    createTestEffect({target: 'position', patchEntryIds: ['spot']}),
  ];
  const {listRecords} = await openConsole(
    {...SHOW_RECORDS, effects},
    {initialPane: 'looks'},
  );

  await pressEach('Effects', 'Actions for Effect', 'Use the selected fixtures');

  expect(listRecords('effects')[0].patchEntryIds).toEqual(['spot']);
});

test('says so when the selection has nothing to update a palette with', async () => {
  const palettes = [{...CUES[0], kind: 'position' as const}];
  await openConsole({...SHOW_RECORDS, palettes}, {initialPane: 'looks'});

  await pressEach(
    'Position',
    'Actions for Scene 1',
    'Update from selected fixtures',
  );

  expectText('Select patched fixtures that have these attributes first.');
});
