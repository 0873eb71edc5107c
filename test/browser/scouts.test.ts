import {unzipSync} from 'fflate';
import {readFileSync} from 'node:fs';
import type {Locator} from 'playwright-core';
import {holdAndDrag} from '../../dev/browser/longPress';
import {SCREEN_SIZES, type Preview} from '../../dev/browser/openPreview';
import {getCanvas} from '../../dev/browser/plotCanvas';
import {dragFingers} from '../../dev/browser/touch';
import {readPdfPages} from '../readPdfPages';
import {setUpBrowser} from './setUpBrowser';

const openPreview = setUpBrowser();

async function getCenter(locator: Locator) {
  const {x, y, width, height} = (await locator.boundingBox())!;
  return {x: x + width / 2, y: y + height / 2};
}

/** Moves the report into a new folder, and returns the files in that folder's bundle. */
async function shareReportAsBundle({page, tap, fillField}: Preview) {
  await tap('Files', /^Actions for Loft/, 'Move', 'New folder');
  await fillField('Name', 'Crew pack');
  await tap('Create');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(/^Crew pack/, 'Share as bundle'),
  ]);
  return Object.values(unzipSync(readFileSync(await download.path())));
}

test('takes a scout from an empty app to a report in a bundle', async () => {
  const preview = await openPreview({query: {data: 'empty'}});
  const {page, screen, tap, fillField} = preview;
  await tap('Scouts', 'New scout');
  await fillField('Title', 'Loft');
  await tap('Create', 'Photo', 'Take photo', 'Done', 'Add caption');
  await fillField('Caption', 'Stairs');
  await tap('Markup', 'Arrow');
  const center = await getCenter(screen.getByTestId(/^picture:/));
  await dragFingers(page, [center, {x: center.x + 80, y: center.y - 60}]);
  await screen.getByTestId('stroke').waitFor();
  await tap('Done', 'Memo');
  await screen.getByText('Recording', {exact: true}).waitFor();
  await tap('Stop and save', 'Make notes', /^Insert/);

  await tap('Attach', /^Plot/, 'New overhead', 'Symbol', 'Fresnel');
  await getCanvas(preview).tap([200, 120]);
  await tap('Back', 'More', /^Photometrics/, 'Modifiers', 'Add modifier');
  await fillField('Name or number', '216');
  await tap(/^L216/);
  await screen.getByText('36% of the light gets through').waitFor();
  await tap('Solver', 'Add to scout', 'Export PDF', 'Save to Files');
  await screen.getByRole('toolbar').waitFor();
  await tap('Back');
  const files = await shareReportAsBundle(preview);

  const report = files.find(bytes => Buffer.from(bytes).indexOf('%PDF') === 0)!;
  expect(
    readPdfPages(report)
      .map(({text}) => text)
      .join(' '),
  ).toMatch(/Stairs.*2 × 20 A circuits.*Plot · Loft overhead.*L216/);
});

test('keeps a highlight on the words under the finger when the text reflows', async () => {
  const {page, screen, tap} = await openPreview();
  await tap('Scouts', /^Mill Street Loft/, 'Markup', 'Highlight');

  await dragFingers(page, [
    await getCenter(screen.getByText('looks.')),
    await getCenter(screen.getByText('through')),
  ]);
  await tap('Done');
  await page.setViewportSize(SCREEN_SIZES.tablet);

  expect(await screen.getByTestId('highlight').first().textContent()).toBe(
    'looks. Key through',
  );
});

test('moves the cursor between lines on Return and Backspace', async () => {
  const {page, screen, tap, fillField} = await openPreview({
    query: {data: 'empty'},
  });
  await tap('Scouts', 'New scout');
  await fillField('Title', 'Loft');
  await tap('Create', 'Text', 'Heading');

  await page.keyboard.type('Power\n- Tie\n\nin');
  for (const key of ['Home', 'Backspace', '-']) {
    await page.keyboard.press(key, {delay: 50});
  }

  const inputs = await screen.getByRole('textbox').all();
  expect(await Promise.all(inputs.map(input => input.inputValue()))).toEqual([
    'Power',
    'Tie-in',
  ]);
});

test('reorders a block by a long press and a drag', async () => {
  const {screen, tap} = await openPreview();
  await tap('Scouts', /^Mill Street Loft/);

  const liftFinger = await holdAndDrag(
    screen.getByLabel('Open South wall'),
    screen.getByTestId('drag overlay'),
    -70,
  );
  await liftFinger();

  expect(await screen.getByRole('alert').textContent()).toBe(
    'Moved to position 1 of 3',
  );
});
