import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const OUTPUT_DIRECTORY = 'build/native-check';
const GENERATED_PATH_PATTERN = /(^|\/)(build|node_modules|Pods)\//;

export function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

export function runReactNative(args: string[]): string {
  return runCommand('npx', ['react-native', ...args]);
}

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** Lists the files below directories whose path matches pattern, leaving out build output. */
export function findFiles(directories: string[], pattern: RegExp): string[] {
  return directories.filter(existsSync).flatMap(directory =>
    readdirSync(directory, {recursive: true, encoding: 'utf8'})
      .filter(name => pattern.test(name) && !GENERATED_PATH_PATTERN.test(name))
      .map(name => path.join(directory, name)),
  );
}

export function readAllText(directories: string[], pattern: RegExp): string {
  return findFiles(directories, pattern).map(readText).join('\n');
}
