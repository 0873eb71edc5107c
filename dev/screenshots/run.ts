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

// Usage: npm run screenshots -- [SCENE_PATTERN] [--variant VARIANT_PATTERN]

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const SETTLE_DELAY_MS = 400;

const VARIANTS: Record<string, PreviewOptions> = {
  'phone-dark': {size: 'phone'},
  'phone-light': {size: 'phone', query: {theme: 'light'}},
  'small-dark': {size: 'small'},
  'small-light': {size: 'small', query: {theme: 'light'}},
  'tablet-dark': {size: 'tablet'},
  'tablet-light': {size: 'tablet', query: {theme: 'light'}},
  'large-text': {size: 'small', query: {textScale: '1.5'}},
};

/** Returns the errors that the scene raised. A failed scene is still captured, to show where it stopped. */
async function captureScene(
  browser: Browser,
  scene: Scene,
  variantName: string,
): Promise<string[]> {
  const {size, query} = VARIANTS[variantName];
  const preview = await openPreview(browser, {
    size,
    query: {...query, ...scene.query},
  });
  try {
    await scene.prepare?.(preview);
  } catch (error) {
    preview.errors.push(getErrorMessage(error));
  }
  await preview.page.waitForTimeout(SETTLE_DELAY_MS);
  await preview.page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, variantName, `${scene.name}.png`),
  });
  await preview.page.close();
  return preview.errors;
}

/** Several of these share one queue. */
async function drainCaptures(
  browser: Browser,
  queue: {scene: Scene; variantName: string}[],
) {
  while (queue.length > 0) {
    const {scene, variantName} = queue.shift()!;
    const errors = await captureScene(browser, scene, variantName);
    console.log(
      [`screenshots/${variantName}/${scene.name}.png`, ...errors].join('\n  '),
    );
    if (errors.length > 0) {
      process.exitCode = 1;
    }
  }
}

async function captureScenes() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {variant: {type: 'string', default: ''}},
  });
  const scenePattern = new RegExp(positionals[0] ?? '');
  const variantNames = Object.keys(VARIANTS).filter(name =>
    new RegExp(values.variant).test(name),
  );
  const scenes = readdirSync(SCENE_DIRECTORY)
    .flatMap(
      (fileName): Scene[] =>
        require(path.join(SCENE_DIRECTORY, fileName)).scenes,
    )
    .filter(scene => scenePattern.test(scene.name));

  buildPreview();
  const browser = await launchBrowser();
  const captures = scenes.flatMap(scene =>
    variantNames.map(variantName => ({scene, variantName})),
  );
  try {
    await Promise.all(
      times(availableParallelism(), () => drainCaptures(browser, captures)),
    );
  } finally {
    await browser.close();
  }
}

captureScenes();
