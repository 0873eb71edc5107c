import {setUpBrowser} from './setUpBrowser';

const openPreview = setUpBrowser();

test('pdf.js renders the last page of a patch sheet with no request', async () => {
  const {page, screen, tap} = await openPreview();
  await tap(/^Current show/);
  await tap('Export');
  await tap(/^Patch sheet/);
  const requestedUrls: string[] = [];
  page.on(
    'request',
    request =>
      request.frame() !== page.mainFrame() && requestedUrls.push(request.url()),
  );

  await tap('Preview');
  const lastPage = screen.frameLocator('iframe').locator('section').nth(3);
  await lastPage.scrollIntoViewIfNeeded();

  expect(await lastPage.locator('canvas:not(:empty)').textContent()).toContain(
    'Page 4 of 4',
  );
  expect(requestedUrls).toEqual([]);
});
