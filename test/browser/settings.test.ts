import {setUpBrowser} from './setUpBrowser';

const openPreview = setUpBrowser();

test('repaints the screen when the theme changes', async () => {
  const {screen, tap} = await openPreview({query: {data: 'empty'}});
  await tap('Settings');

  await tap('Light');

  const textColor = await screen
    .getByText('About Trimheight')
    .evaluate(element => getComputedStyle(element).color);
  expect(textColor).toBe('rgb(20, 22, 26)');
});
