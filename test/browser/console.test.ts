import {strFromU8, unzipSync} from 'fflate';
import countBy from 'lodash-es/countBy';
import {readFileSync} from 'node:fs';
import type {Locator} from 'playwright-core';
import {dragControl} from '../../dev/browser/dragControl';
import type {Preview} from '../../dev/browser/openPreview';
import {RECORDS_ENTRY_NAME} from '../../formats/showfile/layout';
import {setUpBrowser} from './setUpBrowser';

const CUE_COUNT = 10;

const openPreview = setUpBrowser();

function getFader({screen}: Preview, name: string): Locator {
  return screen.getByRole('slider', {name, exact: true});
}

async function readPercent(preview: Preview, name: string): Promise<number> {
  const text = await getFader(preview, name).getAttribute('aria-valuetext');
  return parseInt(text!, 10);
}

/** The selected fixture is a moving head with CMY mixing. */
async function openSampleConsole(...controlNames: string[]): Promise<Preview> {
  const preview = await openPreview();
  await preview.tap(/^Console/, ...controlNames);
  return preview;
}

test('a fader follows the distance of a drag, not its position', async () => {
  const preview = await openSampleConsole('Channels');

  await dragControl(getFader(preview, 'Channel 1'), 0, 0.25);

  const percent = await readPercent(preview, 'Channel 1');
  expect(percent).toBeGreaterThanOrEqual(18);
  expect(percent).toBeLessThanOrEqual(25);
});

test('a sloping swipe across the faders moves none', async () => {
  const preview = await openSampleConsole('Channels');

  await dragControl(getFader(preview, 'Channel 1'), 3.5, 0.2);

  expect(await readPercent(preview, 'Channel 1')).toBe(0);
});

test('the pan and tilt pad moves both axes with the finger', async () => {
  const preview = await openSampleConsole('Position');

  await dragControl(preview.screen.getByLabel('Pan and tilt pad'), 0.4, -0.2);

  expect(await readPercent(preview, 'Pan')).toBeGreaterThan(55);
  expect(await readPercent(preview, 'Tilt')).toBeLessThan(45);
});

test('the hue pad mixes the color under the finger', async () => {
  const preview = await openSampleConsole('Colour picker');

  // Pure blue is two thirds along the top edge.
  await dragControl(preview.page.getByLabel('Hue and saturation'), 1 / 6, 0.6);
  await preview.tap('Close');

  expect(await readPercent(preview, 'Cyan')).toBeGreaterThan(95);
  expect(await readPercent(preview, 'Magenta')).toBeGreaterThan(95);
  expect(await readPercent(preview, 'Yellow')).toBe(0);
});

async function patchSmallShow({tap, fillField}: Preview) {
  await tap('Create show');
  await fillField('Name', 'Cabaret');
  await tap('Create', 'Patch fixtures', /^Moving Head/, /^Wash/);
  await fillField('Quantity', '4');
  await tap('Save', 'Looks', 'Open Console');
}

async function programSmallShow(preview: Preview) {
  const {tap} = preview;
  await tap(/^1 /, 'All', 'Select 4');
  await dragControl(getFader(preview, 'Dimmer'), 0, 0.5);
  await tap('Pure blue', 'Looks', 'Record preset', 'Record');
  await tap('Effects', 'New effect', 'Save', 'Effect 1', 'Cues');
  for (let index = 0; index < CUE_COUNT; index++) {
    await tap('Record cue', 'Save');
  }
}

test('a small show is programmed and run, and still exports after the trial', async () => {
  // This rig's consoles unicast, so the output finds no other source.
  const query = {data: 'empty', rig: 'healthyUnicast'};
  const preview = await openPreview({query});
  const {page, screen, tap} = preview;
  await patchSmallShow(preview);
  await programSmallShow(preview);

  await tap('Output', 'Go 1', 'Go 2');
  await dragControl(getFader(preview, 'Grand master'), -0.4, 0);
  await screen.getByText(/^Output is live · Master \d+%$/).waitFor();
  await tap('Blackout');
  await screen.getByText('Output is live · Blackout').waitFor();
  await tap('Release');
  await page.getByRole('dialog').getByRole('button', {name: 'Release'}).tap();
  await screen.getByText('No levels yet').waitFor();

  await page.goto(`${page.url()}&entitlement=expired`);
  await tap(/^Current show/, 'Export', /^Showfile/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap('Share'),
  ]);

  const entries = unzipSync(readFileSync(await download.path()));
  const lines = strFromU8(entries[RECORDS_ENTRY_NAME]).trim().split('\n');
  expect(countBy(lines, line => JSON.parse(line).table)).toMatchObject({
    presets: 1,
    effects: 1,
    cues: CUE_COUNT,
  });
});
