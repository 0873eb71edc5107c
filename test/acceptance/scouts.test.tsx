import {waitFor} from '@testing-library/react-native';
import {selectScouts, selectTabContents} from '../../store/scouts/selectors';
import {createTestPhoto} from '../fakes/media/testPhoto';
import {fillField, launchApp, press, selectTab} from '../launchApp';
import {drag, drawOnPicture} from '../scouts/gestures';
import {readPdfPictures} from '../scouts/readPdfPictures';

test('acceptance 6: after a reorder, the PDF shows the markup on the same photo', async () => {
  const {services, store} = await launchApp();
  await selectTab('Scouts');
  await press('New scout');
  await fillField('Title', 'Loft');
  await press('Create');
  services.mediaPicker.nextPhotos.push(createTestPhoto(1), createTestPhoto(6));
  await press('Library');
  const [scout] = selectScouts(store.getState());
  const [, portraitPhoto] = selectTabContents(store.getState(), scout.id)[0]
    .blocks;
  await press('Markup');
  await drawOnPicture(portraitPhoto.id, {x: 50, y: 40}, {x: 150, y: 240});
  await press('Done');

  await press('More');
  await press('Reorder this tab');
  await drag('reorder', {x: 20, y: 100}, {x: 20, y: 10});
  await press('Done');
  await press('Export PDF');
  await press('Share');

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1), {
    timeout: 50_000,
  });
  expect(readPdfPictures(services.sharing.sharedFiles[0].bytes)).toMatchObject([
    {
      quadrants: 'BRWG',
      aspectRatio: 0.5,
      strokes: [
        [
          [0.25, 0.1],
          [0.75, 0.6],
        ],
      ],
    },
    {quadrants: 'RGBW', aspectRatio: 2, strokes: []},
  ]);
});
