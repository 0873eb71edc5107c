import times from 'lodash-es/times';
import {readdirSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';
import type {Browser} from 'playwright-core';
import {getErrorMessage} from '../../domain/text/getErrorMessage';
import {buildPreview, PROJECT_DIRECTORY} from '../browser/buildPreview';
import {
  launchBrowser,
  openPreview,
  type PreviewOptions,
} from '../browser/openPreview';
import type {Scene} from './Scene';

// Usage: npm run screenshots -- [SCENE_PATTERN] [--variant VARIANT_PATTERN] [--workers COUNT]

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const SETTLE_DELAY_MS = 400;
const MAX_REPORTED_ERROR_COUNT = 10;

interface Layout extends PreviewOptions {
  /** The variants of one layout share a page, and differ only in theme. */
  variants: {name: string; theme: 'dark' | 'light'}[];
}

const LAYOUTS: Layout[] = [
  ...(['phone', 'small', 'tablet'] as const).map(size => ({
    size,
    variants: (['dark', 'light'] as const).map(theme => ({
      name: `${size}-${theme}`,
      theme,
    })),
  })),
  {
    size: 'small',
    query: {textScale: '1.5'},
    variants: [{name: 'large-text', theme: 'dark'}],
  },
];

/** Returns the scene's errors and layout problems. A failed scene is still captured, to show where it stopped. */
async function captureScene(
  browser: Browser,
  scene: Scene,
  {size, query, variants}: Layout,
): Promise<string[]> {
  const preview = await openPreview(browser, {
    size,
    query: {...query, ...scene.query},
  });
  const {page, errors} = preview;
  try {
    await scene.prepare?.(preview);
  } catch (error) {
    errors.push(getErrorMessage(error));
  }
  for (const {name, theme} of variants) {
    await page.evaluate(changes => window.automation.changeSettings(changes), {
      theme,
    });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, name, `${scene.name}.png`),
    });
  }
  const layoutProblems = await page.evaluate(() =>
    window.automation.findLayoutProblems(),
  );
  await page.close();
  return [...errors, ...layoutProblems].slice(0, MAX_REPORTED_ERROR_COUNT);
}

/** Several of these share one queue. */
async function drainCaptures(
  browser: Browser,
  queue: {scene: Scene; layout: Layout}[],
) {
  while (queue.length > 0) {
    const {scene, layout} = queue.shift()!;
    const errors = await captureScene(browser, scene, layout);
    const variantNames = layout.variants.map(({name}) => name).join(', ');
    console.log([`${scene.name} (${variantNames})`, ...errors].join('\n  '));
    if (errors.length > 0) {
      process.exitCode = 1;
    }
  }
}

async function captureScenes() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      variant: {type: 'string', default: ''},
      workers: {type: 'string', default: String(availableParallelism())},
    },
  });
  const scenePattern = new RegExp(positionals[0] ?? '');
  const variantPattern = new RegExp(values.variant);
  const layouts = LAYOUTS.map(layout => ({
    ...layout,
    variants: layout.variants.filter(({name}) => variantPattern.test(name)),
  })).filter(({variants}) => variants.length > 0);
  const scenes = readdirSync(SCENE_DIRECTORY)
    .flatMap(
      (fileName): Scene[] =>
        require(path.join(SCENE_DIRECTORY, fileName)).scenes,
    )
    .filter(scene => scenePattern.test(scene.name));

  buildPreview('development');
  const browser = await launchBrowser();
  const captures = scenes.flatMap(scene =>
    layouts.map(layout => ({scene, layout})),
  );
  try {
    await Promise.all(
      times(Number(values.workers), () => drainCaptures(browser, captures)),
    );
  } finally {
    await browser.close();
  }
}

captureScenes();
