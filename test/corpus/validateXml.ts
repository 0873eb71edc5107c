import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {CORPUS_DIRECTORY} from './corpus';

/** Returns xmllint's verdict on xml, which is "- validates" for a valid document. */
export function validateXml(
  xml: string,
  schemaName: 'gdtf.xsd' | 'mvr.xsd',
): string {
  const schemaPath = path.join(CORPUS_DIRECTORY, 'mvr/schema', schemaName);
  const {error, stderr} = spawnSync(
    'xmllint',
    ['--noout', '--nonet', '--schema', schemaPath, '-'],
    {
      input: xml,
      encoding: 'utf8',
    },
  );
  if (error) {
    throw new Error('Cannot run xmllint, which libxml2-utils provides', {
      cause: error,
    });
  }
  return stderr.trim();
}
