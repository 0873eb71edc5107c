import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium, type Browser, type Locator, type Page} from 'playwright-core';
import {PREVIEW_DIRECTORY} from './buildPreview';

/** Requests are answered from the build directory, so nothing listens here. */
const PREVIEW_ORIGIN = 'http://localhost';
const CHROMIUM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const ACTION_TIMEOUT_MS = 30_000;

export const SCREEN_SIZES = {
  small: {width: 360, height: 640},
  phone: {width: 390, height: 844},
  tablet: {width: 1180, height: 820},
};

export interface PreviewOptions {
  size?: keyof typeof SCREEN_SIZES;
  /** Simulation controls by name. */
  query?: Record<string, string>;
}

export interface Preview {
  page: Page;
  /** The visible screen. Covered screens stay in the page. */
  screen: Locator;
  /** Uncaught errors and console errors so far. */
  errors: string[];
  /** Taps the button, radio, switch, checkbox or tab with each accessible name, in turn. */
  tap(...names: (string | RegExp)[]): Promise<void>;
  fillField(label: string, text: string): Promise<void>;
  /** Taps the named control and answers the file dialog. */
  pickFile(
    controlName: string | RegExp,
    file: {name: string; bytes: Uint8Array},
  ): Promise<void>;
}

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.flatMap(name =>
      directories.map(directory => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`,
    );
  }
  return executablePath;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  });
}

/** Opens the built preview with touch input and an empty database. */
export async function openPreview(
  browser: Browser,
  {size = 'phone', query = {}}: PreviewOptions = {},
): Promise<Preview> {
  const page = await browser.newPage({
    viewport: SCREEN_SIZES[size],
    hasTouch: true,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });
  await page.context().route(/^https?:/, route => {
    const {origin, pathname} = new URL(route.request().url());
    return origin === PREVIEW_ORIGIN
      ? route.fulfill({path: path.join(PREVIEW_DIRECTORY, pathname)})
      : route.abort();
  });

  await page.goto(`${PREVIEW_ORIGIN}/phone.html?${new URLSearchParams(query)}`);
  await page
    .locator('body[data-ready]')
    .waitFor()
    .catch(cause => {
      throw new Error(`The preview did not start: ${errors.join('\n')}`, {
        cause,
      });
    });

  async function tap(...names: (string | RegExp)[]) {
    const roles = ['button', 'radio', 'switch', 'checkbox', 'tab'] as const;
    for (const name of names) {
      await roles
        .map(role => page.getByRole(role, {name, exact: true}))
        .reduce((union, locator) => union.or(locator))
        .first()
        .tap();
    }
  }

  const screen = page.getByRole('main');
  return {
    page,
    screen,
    errors,
    tap,
    fillField: (label, text) =>
      screen.getByRole('textbox', {name: label, exact: true}).fill(text),
    async pickFile(controlName, {name, bytes}) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        tap(controlName),
      ]);
      await chooser.setFiles({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(bytes),
      });
    },
  };
}
