import {fireEvent} from '@testing-library/react-native';
import times from 'lodash-es/times';
import {deleteRecords} from '../../store/records/thunks';
import {fillField, getVisibleScreen, press} from '../../test/launchApp';
import {buildMemo, buildPhoto, buildText} from '../../test/scouts/buildScout';
import {openEditor} from '../../test/scouts/openEditor';
import * as drawingModule from './markup/useDrawing';

// Compiled exports are read-only, and a spy needs a writable copy.
jest.mock('./markup/useDrawing', () => ({
  __esModule: true,
  ...jest.requireActual('./markup/useDrawing'),
}));

const BACKSPACE_EVENT = {nativeEvent: {key: 'Backspace'}, preventDefault() {}};

afterEach(() => jest.restoreAllMocks());

describe('a scout with 200 photos', () => {
  const openLargeScout = () =>
    openEditor({
      Kitchen: [buildText('Day'), ...times(200, () => buildPhoto())],
    });

  test('mounts only the blocks near the viewport', async () => {
    await openLargeScout();

    expect(getVisibleScreen().getAllByTestId(/^picture:/).length).toBeLessThan(
      30,
    );
  });

  test('renders only the edited block on a keystroke', async () => {
    const {blocks} = await openLargeScout();
    await press('Edit note');
    // Every kind of block calls this hook once per render.
    const hookSpy = jest.spyOn(drawingModule, 'useDrawing');

    await fillField('Note text', 'Day interior');

    expect(hookSpy.mock.calls.map(([block]) => block.id)).toEqual([
      blocks[0].id,
    ]);
  });
});

describe('text', () => {
  test('saves a checklist as it is typed', async () => {
    const {listBlocks} = await openEditor({Kitchen: []});
    await press('Text');

    await fillField('Note text', 'Ramps');
    await press('Checklist');
    await fillField('Note text', 'Ramps\n');

    expect(listBlocks()).toMatchObject([{body: '☐ Ramps\n☐ '}]);
  });

  test('shows no prefix while a heading is edited', async () => {
    await openEditor({Kitchen: [buildText('# Power')]});

    await press('Edit note');

    expect(getVisibleScreen().getByLabelText('Note text')).toHaveDisplayValue(
      'Power',
    );
  });

  test('keeps a bullet when Android reports Backspace after deleting its last character', async () => {
    const {services, listBlocks} = await openEditor({
      Kitchen: [buildText('• a')],
    });
    services.clock.getMonotonicTimeMs = () => 0;
    await press('Edit note');

    await fillField('Note text', '');
    fireEvent(
      getVisibleScreen().getByLabelText('Note text'),
      'keyPress',
      BACKSPACE_EVENT,
    );

    expect(listBlocks()).toMatchObject([{body: '• '}]);
  });

  test('keeps a bullet on Backspace in an input that has reported no selection', async () => {
    const {listBlocks} = await openEditor({Kitchen: [buildText('• ab\n• c')]});
    await press('Edit note');
    const input = getVisibleScreen().getByDisplayValue('ab');

    fireEvent(input, 'focus');
    fireEvent(input, 'keyPress', BACKSPACE_EVENT);

    expect(listBlocks()).toMatchObject([{body: '• ab\n• c'}]);
  });

  test('lists a deleted note without its line prefixes', async () => {
    const {store, blocks, openScreen} = await openEditor({
      Kitchen: [buildText('# Power\n• 200 A')],
    });
    store.dispatch(deleteRecords({scoutBlocks: blocks}));

    await openScreen('RecentlyDeleted');

    expect(getVisibleScreen().getByText('Power · 200 A')).toBeOnTheScreen();
  });

  test('checks an item without entering the editor', async () => {
    const {listBlocks} = await openEditor({
      Kitchen: [buildText('☐ Keys\n☐ Ramps')],
    });

    await press('Ramps');

    expect(listBlocks()).toMatchObject([{body: '☐ Keys\n✓ Ramps'}]);
  });

  test('discards a note that was left blank', async () => {
    const {listBlocks} = await openEditor({Kitchen: []});
    await press('Text');

    await press('Done');

    expect(listBlocks()).toEqual([]);
  });
});

describe('Make notes', () => {
  async function openDraft() {
    const editor = await openEditor({
      Kitchen: [
        buildMemo('Panel is two hundred amps. Mind the dog. Nice view.'),
        buildPhoto(),
      ],
    });
    await press('Make notes');
    return editor;
  }

  test('inserts nothing when the draft is canceled', async () => {
    const {listBlocks} = await openDraft();

    await press('Cancel');

    expect(listBlocks()).toHaveLength(2);
  });

  test('inserts the edited, regrouped and checked notes below the memo', async () => {
    const {listBlocks} = await openDraft();

    await press('Include Nice view');
    await fillField('Note 2', 'Shut the dog in');
    await press('Change group of Shut the dog in');
    await press('To do');
    await press('Insert 2 notes');

    expect(listBlocks()[1].body).toBe(
      '# Power\n• Panel is 200 A\n# To do\n☐ Shut the dog in',
    );
  });
});
