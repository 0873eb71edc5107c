import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {selectScouts} from '../../store/scouts/selectors';
import {createTestPhoto} from '../../test/fakes/media/testPhoto';
import {
  fillField,
  getVisibleScreen,
  launchApp,
  press,
  selectTab,
} from '../../test/launchApp';
import {
  buildMemo,
  buildPhoto,
  buildScout,
  PHOTO_PATH,
} from '../../test/scouts/buildScout';
import {drawOnPicture} from '../../test/scouts/gestures';
import {openEditor} from '../../test/scouts/openEditor';
import {readPdfDrawings} from '../../test/scouts/readPdfPictures';

test('opens a search result at the tab whose transcript matches', async () => {
  await launchApp({
    records: buildScout({
      Kitchen: [],
      Power: [buildMemo('panel in the basement')],
    }).records,
  });
  await selectTab('Scouts');

  await fillField('Search scouts', 'basement');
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
