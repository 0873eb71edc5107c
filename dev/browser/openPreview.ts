import {existsSync} from 'node:fs';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {chromium, type Browser, type Locator, type Page} from 'playwright-core';
import type {RecordBatch} from '../../domain/records/tables';
import {getPreviewDirectory, type BuildMode} from './buildPreview';

const CHROMIUM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const CHROMIUM_ARGUMENTS = [
  // The preview is read from its build directory, and can reach no host.
  '--allow-file-access-from-files',
  '--host-resolver-rules=MAP * ~NOTFOUND',
  '--no-proxy-server',
  '--disable-gpu',
  '--font-render-hinting=none',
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
  buildMode?: BuildMode;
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
  /** Changes a simulation control while the app runs. */
  setControl(name: string, value: string): Promise<void>;
  /** Adds records to the running app's store. */
  saveRecords(batch: RecordBatch): Promise<void>;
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

export function launchBrowser(extraArguments: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [...CHROMIUM_ARGUMENTS, ...extraArguments],
  });
}

/** Opens the built preview with touch input and an empty database. */
export async function openPreview(
  browser: Browser,
  {size = 'phone', query = {}, buildMode = 'development'}: PreviewOptions = {},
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

  const pageUrl = pathToFileURL(
    path.join(getPreviewDirectory(buildMode), 'phone.html'),
  );
  await page.goto(`${pageUrl}?${new URLSearchParams(query)}`);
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
    setControl: (name, value) =>
      page.evaluate(
        control => window.automation.setControl(control.name, control.value),
        {name, value},
      ),
    // One JSON string crosses to the page much faster than an object tree.
    saveRecords: batch =>
      page.evaluate(
        json => window.automation.saveRecords(JSON.parse(json)),
        JSON.stringify(batch),
      ),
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
