import {setUpBrowser} from './setUpBrowser';

const openPreview = setUpBrowser();

const FAULTY_SCREEN_HTML = `
  <div role="button" style="position: fixed; left: 300px; top: 0; width: 44px; height: 44px"></div>
  <div role="button" aria-label="Small" style="width: 44px; height: 30px"></div>
  <div style="width: 20px; overflow: hidden"><div dir="auto">Clipped</div></div>
  <div dir="auto" style="width: 20px; overflow-wrap: break-word">Wrapped</div>
  <div dir="auto">Under</div>
  <div dir="auto" style="margin-top: -1em">Over</div>
  <div style="width: 20px; overflow: auto"><div dir="auto">Scrollable</div></div>
`;

test('the screenshot layout check reports each kind of problem', async () => {
  const {page, screen} = await openPreview({query: {data: 'empty'}});
  await screen.evaluate((element, html) => {
    element.insertAdjacentHTML(
      'afterbegin',
      `<div role="dialog">${html}</div>`,
    );
  }, FAULTY_SCREEN_HTML);

  expect(
    await page.evaluate(() => window.automation.findLayoutProblems()),
  ).toEqual([
    'Control at 300, 0 has no label',
    'Control "Small" is 44 x 30 pt',
    'Text "Clipped" overflows its container',
    'Word "Wrapped" wraps across lines',
    'Text "Under" overlaps "Over"',
  ]);
});
