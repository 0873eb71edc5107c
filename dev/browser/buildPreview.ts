import {execFileSync} from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Tests use development, to see every warning that `npm run dev` would. Benchmarks use production. */
export type BuildMode = 'development' | 'production';

export function getPreviewDirectory(mode: BuildMode): string {
  return path.join(PROJECT_DIRECTORY, 'build/preview', mode);
}

export function buildPreview(mode: BuildMode): void {
  const options = [
    '--config=dev/vite.config.mts',
    '--logLevel=error',
    `--outDir=${getPreviewDirectory(mode)}`,
  ];
  execFileSync('npx', ['vite', 'build', ...options], {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, NODE_ENV: mode},
    stdio: 'inherit',
  });
}
