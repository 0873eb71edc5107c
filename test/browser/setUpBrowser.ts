import type {Browser} from 'playwright-core';
import {
  launchBrowser,
  openPreview,
  type Preview,
  type PreviewOptions,
} from '../../dev/browser/openPreview';

/** Shares one browser across a test file. A page error fails the test that caused it. */
export function setUpBrowser(): (options?: PreviewOptions) => Promise<Preview> {
  let browser: Browser;
  const previews: Preview[] = [];

  beforeAll(async () => {
    browser = await launchBrowser();
  });

  afterEach(async () => {
    const openPreviews = previews.splice(0);
    await Promise.all(openPreviews.map(({page}) => page.close()));
    expect(openPreviews.flatMap(({errors}) => errors)).toEqual([]);
  });

  afterAll(() => browser.close());

  return async options => {
    const preview = await openPreview(browser, options);
    previews.push(preview);
    return preview;
  };
}
