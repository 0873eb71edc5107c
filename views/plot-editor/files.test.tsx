import {waitFor} from '@testing-library/react-native';
import {strToU8} from 'fflate';
import {createTestPhoto} from '../../test/fakes/media/testPhoto';
import {fillField, press} from '../../test/launchApp';
import {openPlotEditor, tapCanvas} from '../../test/plotCanvas';

test('stores a photo as the background', async () => {
  const {getPlot, services} = await openPlotEditor();
  services.mediaPicker.nextPhotos.push(createTestPhoto());
  await press('Image');

  await press('Photos');

  expect(await services.fileStore.hasFile(getPlot().backgroundFilePath!)).toBe(
    true,
  );
});

test('offers the settings when the camera is denied', async () => {
  const {services} = await openPlotEditor();
  services.permissions.deniedNames.add('camera');
  await press('Image');
  await press('Camera');

  await press(/open settings/i);

  expect(services.links.openAppSettings).toHaveBeenCalled();
});

test('places a symbol imported from SVG at its typed size', async () => {
  const {getPlot, services} = await openPlotEditor();
  services.filePicker.nextFiles.push({
    name: 'Fan.svg',
    bytes: strToU8('<svg><rect width="40" height="20"/></svg>'),
  });
  await press('Symbol');
  await press('Import SVG');
  await fillField('Longest side', '80 cm');
  await press('Save');

  await tapCanvas([0, 0]);

  expect(getPlot().elements).toMatchObject([
    {widthMeters: 0.8, lengthMeters: 0.4},
  ]);
});

test.each([
  ['Landscape', {width: 3600, height: 2544}],
  ['Portrait', {width: 2544, height: 3600}],
])('shares a %s PNG of %j pixels', async (orientation, expectedSize) => {
  const {services} = await openPlotEditor();
  await press('Export');
  await press('PNG');
  await press(orientation);

  await press('Share');

  await waitFor(() =>
    expect(services.sharing.sharedFiles).toMatchObject([
      {name: 'Test plot.png'},
    ]),
  );
  expect(services.svgCapture.capturedSizes).toEqual([expectedSize]);
});
