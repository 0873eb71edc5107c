import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';

/** Files from other products. They are read in place and never committed. */
export const CORPUS_DIRECTORY =
  process.env.CORPUS_DIRECTORY ??
  path.resolve(__dirname, '../../../shared/corpus');

export function hasCorpus(): boolean {
  return existsSync(CORPUS_DIRECTORY);
}

export function readCorpusFile(relativePath: string): Uint8Array {
  return new Uint8Array(
    readFileSync(path.join(CORPUS_DIRECTORY, relativePath)),
  );
}

export function readCorpusJson<Content>(relativePath: string): Content {
  return JSON.parse(
    readFileSync(path.join(CORPUS_DIRECTORY, relativePath), 'utf8'),
  );
}
