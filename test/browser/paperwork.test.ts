import {readFile} from 'node:fs/promises';
import type {Preview} from '../../dev/browser/openPreview';
import {getCanvas} from '../../dev/browser/plotCanvas';
import {readPdfPages} from '../readPdfPages';
import {setUpBrowser} from './setUpBrowser';

const openPreview = setUpBrowser();

async function shareFile({page, tap}: Preview) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap('Share'),
  ]);
  const bytes = new Uint8Array(await readFile(await download.path()));
  return {name: download.suggestedFilename(), bytes};
}

async function sharePdfText(preview: Preview): Promise<string> {
  const pages = readPdfPages((await shareFile(preview)).bytes);
  return pages.map(({text}) => text).join(' ');
}

test('180 dimmers are patched, hung, changed, printed and opened on another device', async () => {
  const preview = await openPreview({query: {data: 'empty'}});
  const {tap, fillField} = preview;
  const canvas = getCanvas(preview);
  await tap('Create show');
  await fillField('Name', 'Macbeth');
  await tap('Create', 'Patch fixtures', /^Dimmer/, /^8-bit/);
  await fillField('Quantity', '180');
  await tap('Save');

  await tap('Plots', 'New plot', 'Create', 'Scale');
  await canvas.drag([
    [60, 100],
    [160, 100],
  ]);
  await fillField('Real length', '8 m');
  await tap('Set scale', 'Truss', 'Type', 'Steel pipe');
  await fillField('Length', '28.8 m');
  await canvas.tap([195, 250]);
  await tap('Add fixtures');
  await fillField('How many', '45');
  await fillField('Position', 'LX1');
  await tap('Place');
  for (const y of [200, 150, 100]) {
    await canvas.tap([195, y]);
    await tap('Add fixtures', 'Place');
  }

  await tap('Select');
  await canvas.tap([195, 400]);
  await tap('Find');
  await fillField('Channel, address or name', '1-12');
  await tap('Select all 12');
  await tap('Show details');
  await fillField('Colour', 'L201');
  await tap('Drawn as', 'Fresnel');

  await tap('Export');
  expect(await sharePdfText(preview)).toContain('Fresnel 12 Profile 26° 168');
  await tap('Back', 'Export', /^Instrument schedule/);
  const scheduleText = await sharePdfText(preview);
  expect(scheduleText).toMatch(/LX1.+LX2.+LX3.+LX4/s);
  expect(scheduleText.match(/L201/g)).toHaveLength(12);
  expect(scheduleText.match(/Fresnel/g)).toHaveLength(12);

  await tap('Export', /^Showfile/);
  const showfile = await shareFile(preview);
  const otherDevice = await openPreview({query: {data: 'empty'}});
  await otherDevice.pickFile('Import', showfile);
  await otherDevice.tap('Add to Shows', 'Plots', /^Plot 1/, 'Find');
  await otherDevice.fillField('Channel, address or name', '12 Fresnel');
  await otherDevice.tap(/^12 Fresnel/);
  expect(await otherDevice.screen.getByText(/ along/).textContent()).toBe(
    'LX1 · 21.44 m along · 1/12',
  );
});
