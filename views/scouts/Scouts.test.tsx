import {act, fireEvent, waitFor} from '@testing-library/react-native';
import times from 'lodash-es/times';
import type {NewBlock} from '../../domain/scout/scouts';
import {TranscriptionError} from '../../domain/scout/TranscriptionError';
import {selectScouts, selectTabContents} from '../../store/scouts/selectors';
import {FAKE_MEMO_DURATION_MS} from '../../test/fakes/media/memos';
import {createTestPhoto} from '../../test/fakes/media/testPhoto';
import {
  fillField,
  flushUpdates,
  getVisibleScreen,
  launchApp,
  press,
  selectTab,
} from '../../test/launchApp';
import {
  buildMemo,
  buildPhoto,
  buildScout,
  buildText,
  PHOTO_PATH,
} from '../../test/scouts/buildScout';
import {drawOnPicture} from '../../test/scouts/gestures';
import {readPdfDrawings} from '../../test/scouts/readPdfPictures';
import * as drawingModule from './markup/useDrawing';

async function openEditor(blocksByTab: Record<string, NewBlock[]>) {
  const {scout, blocks, records} = buildScout(blocksByTab);
  const app = await launchApp({records});
  await app.openScreen('ScoutEditor', {scoutId: scout.id});
  const listBlocks = (tabIndex = 0) =>
    selectTabContents(app.store.getState(), scout.id)[tabIndex].blocks;
  return {...app, scout, blocks, listBlocks};
}

afterEach(() => jest.restoreAllMocks());

test('opens a search result at the tab whose transcript matches', async () => {
  await launchApp({
    records: buildScout({
      Kitchen: [],
      Power: [buildMemo('panel in the basement')],
    }).records,
  });
  await selectTab('Scouts');

  await fillField('Search titles, notes and memos', 'basement');
  await press(/^Mill Street Loft/);

  expect(
    getVisibleScreen().getByRole('button', {name: 'Power'}),
  ).toBeSelected();
});

test('opens the paywall instead of the camera after expiry', async () => {
  const {services} = await openEditor({Kitchen: []});
  await act(async () => services.billing.setStatus('expired'));

  await press('Photo');

  expect(services.navigator.visibleScreenId.getValue()).toMatch('Paywall');
});

test('saves a date that was picked from the calendar', async () => {
  const {store} = await openEditor({Kitchen: []});
  await press('More');
  await press('Edit details');
  await press('Choose a date');

  fireEvent(
    getVisibleScreen().getByTestId('date picker'),
    'change',
    '2027-06-21',
  );
  await press('Done');
  await press('Save');

  expect(selectScouts(store.getState())[0].date).toBe('2027-06-21');
});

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
    await fillField('Note text', '☐ Ramps\n');

    expect(listBlocks()).toMatchObject([{body: '☐ Ramps\n☐ '}]);
  });

  test('ticks an item without entering the editor', async () => {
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

describe('blocks and tabs', () => {
  test('moves a block to another tab', async () => {
    const {listBlocks} = await openEditor({
      Kitchen: [buildPhoto('Panel')],
      Power: [],
    });

    await press('Actions for Panel');
    await press('Move to tab');
    await press('Power');

    expect(listBlocks(1)).toMatchObject([{body: 'Panel'}]);
  });

  test('restores a deleted block on Undo', async () => {
    const {listBlocks} = await openEditor({Kitchen: [buildPhoto('Panel')]});
    await press('Actions for Panel');
    await press('Delete');
    expect(listBlocks()).toEqual([]);

    await press('Undo');

    expect(listBlocks()).toMatchObject([{body: 'Panel'}]);
  });

  test('renames a tab', async () => {
    const {store} = await openEditor({Notes: []});
    await press('More');
    await press('Edit tabs');

    await press('Actions for Notes');
    await press('Rename');
    await fillField('Name', 'Kitchen');
    await press('Save');

    expect(selectScouts(store.getState())[0].tabs).toMatchObject([
      {name: 'Kitchen'},
    ]);
  });

  test('undoes the last stroke only', async () => {
    const {blocks, listBlocks} = await openEditor({Kitchen: [buildPhoto()]});
    await press('Markup');
    await drawOnPicture(blocks[0].id, {x: 0, y: 0}, {x: 100, y: 50});
    await press('Arrow');
    await drawOnPicture(blocks[0].id, {x: 0, y: 50}, {x: 100, y: 0});

    await press('Undo');

    expect(listBlocks()[0].markup).toMatchObject([{kind: 'pen'}]);
  });

  test('shares a marked photo with its stroke', async () => {
    const {blocks, services} = await openEditor({
      Kitchen: [buildPhoto('Panel')],
    });
    await services.fileStore.writeFile(PHOTO_PATH, createTestPhoto());
    await press('Markup');
    await drawOnPicture(blocks[0].id, {x: 0, y: 0}, {x: 100, y: 50});
    await press('Done');

    await press('Actions for Panel');
    await press('Share');

    await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1), {
      timeout: 50_000,
    });
    expect(
      readPdfDrawings(services.sharing.sharedFiles[0].bytes),
    ).toMatchObject({
      pictures: [{left: 0, top: 360, right: 720}],
      strokes: [
        {
          points: [
            [0, 360],
            [360, 180],
          ],
        },
      ],
    });
  });

  test('keeps the earlier picks and explains when the disk fills', async () => {
    const {services, listBlocks} = await openEditor({Kitchen: []});
    const {resizeImage} = services.imageProcessor;
    jest
      .spyOn(services.imageProcessor, 'resizeImage')
      .mockRejectedValue(new Error('write failed: ENOSPC'))
      .mockImplementationOnce(resizeImage);
    services.mediaPicker.nextPhotos.push(createTestPhoto(), createTestPhoto());

    await press('Library');

    expect(getVisibleScreen().getByRole('alert')).toHaveTextContent(
      /1 of 2 added. This device is out of storage/,
    );
    expect(listBlocks()).toHaveLength(1);
  });

  test('attaches a file under its own name', async () => {
    const {services, listBlocks} = await openEditor({Kitchen: []});
    services.filePicker.nextFiles.push({
      name: 'Permit.pdf',
      bytes: new Uint8Array(3),
    });

    await press('Attach');
    await press(/^File/);

    expect(listBlocks()).toMatchObject([
      {kind: 'file', body: 'Permit.pdf', sizeBytes: 3},
    ]);
  });
});

describe('camera', () => {
  test('stays open for repeated photos', async () => {
    const {listBlocks} = await openEditor({Kitchen: []});
    await press('Photo');

    await press('Take photo');
    await press('Take photo');

    expect(listBlocks()).toMatchObject([{kind: 'photo'}, {kind: 'photo'}]);
  });

  test('resizes one photo at a time', async () => {
    const {services} = await openEditor({Kitchen: []});
    const resizeSpy = jest
      .spyOn(services.imageProcessor, 'resizeImage')
      .mockReturnValue(new Promise(() => {}));
    await press('Photo');

    await press('Take photo');
    await press('Take photo');

    expect(resizeSpy).toHaveBeenCalledTimes(1);
  });

  test('saves the video when the app goes to the background', async () => {
    const {services, listBlocks} = await openEditor({Kitchen: []});
    await press('Video');
    await press('Start recording');

    act(() => services.lifecycle.isForeground.setValue(false));
    await flushUpdates();

    expect(listBlocks()).toMatchObject([{kind: 'video', durationMs: 12_000}]);
  });

  test('links to Settings when the camera is denied', async () => {
    const {services} = await openEditor({Kitchen: []});
    services.permissions.deniedNames.add('camera');

    await press('Photo');
    await press('Open Settings');

    expect(services.links.openAppSettings).toHaveBeenCalled();
  });
});

describe('voice memo', () => {
  test('is saved and transcribed after a call interrupts it', async () => {
    const {services, listBlocks} = await openEditor({Kitchen: []});
    await press('Memo');

    act(() => services.memoRecorder.listener!.onInterrupted());
    await flushUpdates();

    expect(listBlocks()).toMatchObject([
      {
        kind: 'memo',
        durationMs: FAKE_MEMO_DURATION_MS,
        body: 'the panel is in the basement',
      },
    ]);
  });

  test('is saved once, and does not restart, after a trip to the background', async () => {
    const {services, listBlocks} = await openEditor({Kitchen: []});
    await press('Memo');

    // Android renders nothing between these two events.
    act(() => [false, true].forEach(services.lifecycle.isForeground.setValue));
    await flushUpdates();

    expect([listBlocks().length, services.memoRecorder.listener]).toEqual([
      1,
      null,
    ]);
  });

  test('says why it has no transcript, and takes a typed one', async () => {
    const {services, listBlocks} = await openEditor({Kitchen: []});
    services.transcriber.transcribeFile.mockRejectedValue(
      new TranscriptionError('unsupportedDevice'),
    );
    await press('Memo');
    await press('Stop and save');
    expect(getVisibleScreen().getByRole('alert')).toHaveTextContent(
      /needs Android 13/,
    );

    await press('Type it');
    await fillField('Transcript', 'No lift');

    expect(listBlocks()).toMatchObject([{kind: 'memo', body: 'No lift'}]);
  });

  test('stops playing when another screen opens', async () => {
    const {services} = await openEditor({Kitchen: [buildMemo()]});
    await press('Play memo');
    expect(services.memoPlayer.activePlaybacks.size).toBe(1);

    await press('Photo');

    expect(services.memoPlayer.activePlaybacks.size).toBe(0);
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

  test('inserts the edited, regrouped and ticked notes below the memo', async () => {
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

test('shows the sunset at pasted coordinates in their own time zone', async () => {
  const {scout, records} = buildScout({Kitchen: []}, {date: '2027-12-21'});
  const {openScreen} = await launchApp({records});
  await openScreen('ScoutSun', {scoutId: scout.id});

  await fillField('Coordinates', '40°42′46″N 74°00′22″W');

  // The almanac's sunset for New York at midwinter.
  expect(getVisibleScreen().getByText('16:32')).toBeOnTheScreen();
});

test('does not keep the valid prefix of invalid coordinates', async () => {
  const {scout, store, openScreen} = await openEditor({Kitchen: []});
  await openScreen('ScoutSun', {scoutId: scout.id});

  await fillField('Coordinates', '51.5, 19');
  await fillField('Coordinates', '51.5, 190');

  expect(selectScouts(store.getState())[0].coordinates).toBeNull();
});
