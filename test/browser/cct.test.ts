import {dragFingers} from '../../dev/browser/touch';
import {setUpBrowser} from './setUpBrowser';

const openPreview = setUpBrowser();

test('sets 1000 K when a drag reaches the warm end of the gradient', async () => {
  const {page, screen, tap} = await openPreview({query: {data: 'empty'}});
  await tap(/^Colour Temp/);
  const {x, y, width} = (await screen
    .getByTestId('kelvinScale')
    .boundingBox())!;

  await dragFingers(page, [
    {x: x + width / 2, y: y + 25},
    {x, y: y + 25},
  ]);

  expect(await screen.getByRole('textbox', {name: 'Kelvin'}).inputValue()).toBe(
    '1000',
  );
});
