import {PDFDocument} from '@cantoo/pdf-lib';
import {openNewPlot} from '../../dev/browser/plotCanvas';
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

test('pdf.js turns the chosen page into a plot background', async () => {
  const pdf = await PDFDocument.create();
  pdf.addPage([200, 400]);
  pdf.addPage([400, 100]);
  const preview = await openPreview({query: {data: 'empty'}});
  await openNewPlot(preview);
  await preview.tap('Image');

  await preview.pickFile('File or PDF', {
    name: 'Ground plan.pdf',
    bytes: await pdf.save(),
  });
  await preview.tap('Next page', 'Use page');

  const {width, height} = (await preview.screen
    .locator('image')
    .first()
    .boundingBox())!;
  expect(width / height).toBeCloseTo(4, 1);
});
