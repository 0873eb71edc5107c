import {execFileSync} from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/preview');

/** Builds in development mode, so that tests see every warning that `npm run dev` would. */
export function buildPreview(): void {
  execFileSync(
    'npx',
    ['vite', 'build', '--config', 'dev/vite.config.mts', '--logLevel', 'error'],
    {
      cwd: PROJECT_DIRECTORY,
      env: {...process.env, NODE_ENV: 'development'},
      stdio: 'inherit',
    },
  );
}
