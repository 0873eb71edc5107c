import {getVisibleScreen, launchApp, press} from '../../test/launchApp';

test.each([
  ['Feet', {lengthUnit: 'feet'}],
  ['Light', {theme: 'light'}],
  ['Percent', {levelDisplay: 'percent'}],
  ['Art-Net 1', {firstArtNetUniverse: 1}],
])('stores the choice %s', async (label, expectedSettings) => {
  const {store} = await launchApp();
  await press('Settings');

  await press(label);

  expect(store.getState().settings).toMatchObject(expectedSettings);
});

test.each([
  'Powered by GDTF',
  'Art-Net™ Designed by and Copyright Artistic Licence',
])('shows the required credit %p', async credit => {
  await launchApp();
  await press('Settings');

  await press('About Trimheight');

  expect(getVisibleScreen().getByText(credit)).toBeOnTheScreen();
});
