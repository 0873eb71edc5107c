import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {
  OUTPUT_DIRECTORY,
  readText,
  runCommand,
  runReactNative,
} from './project';

const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const TOOLING_PATH_PATTERN =
  /^(bench|dev|test)\/|^node_modules\/react-(dom|native-web)\/|\.test\.tsx?$/;

/** The release bundle compiles to Hermes bytecode and holds no development code. */
export function checkBundle(platform: 'android' | 'ios'): string[] {
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  ]);
  runCommand(HERMES_COMPILER, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);

  const {sources}: {sources: string[]} = JSON.parse(
    readText(`${bundlePath}.map`),
  );
  return sources
    .map(source => path.relative('.', source))
    .filter(source => TOOLING_PATH_PATTERN.test(source))
    .map(source => `The ${platform} bundle contains ${source}`);
}
