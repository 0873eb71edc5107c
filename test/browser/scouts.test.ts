import type {Locator} from 'playwright-core';
import {SCREEN_SIZES} from '../../dev/browser/openPreview';
import {dragFingers} from '../../dev/browser/touch';
import {setUpBrowser} from './setUpBrowser';

const openPreview = setUpBrowser();

async function getCenter(locator: Locator) {
  const {x, y, width, height} = (await locator.boundingBox())!;
  return {x: x + width / 2, y: y + height / 2};
}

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
