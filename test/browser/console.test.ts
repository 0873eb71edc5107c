import {dragFingers} from '../../dev/browser/touch';
import {setUpBrowser} from './setUpBrowser';

const openPreview = setUpBrowser();

/** Drags from the middle of the first raw fader by fractions of its height, and returns its percentage. */
async function dragFader(rightFraction: number, upFraction: number) {
  const {page, screen, tap} = await openPreview({query: {data: 'empty'}});
  await tap(/^Console/);
  await tap('Channels');
  const fader = screen.getByRole('slider', {name: 'Channel 1', exact: true});
  const {x, y, width, height} = (await fader.boundingBox())!;
  const start = {x: x + width / 2, y: y + height / 2};
  await dragFingers(page, [
    start,
    {x: start.x + rightFraction * height, y: start.y - upFraction * height},
  ]);
  return parseInt((await fader.getAttribute('aria-valuetext'))!, 10);
}

test('a fader follows the distance of a drag, not its position', async () => {
  const percent = await dragFader(0, 0.25);

  expect(percent).toBeGreaterThanOrEqual(18);
  expect(percent).toBeLessThanOrEqual(25);
});

test('a sloping swipe across the faders moves none', async () => {
  expect(await dragFader(0.5, 0.2)).toBe(0);
});
