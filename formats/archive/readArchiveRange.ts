import {ImportError} from '../../domain/imports/ImportError';
import type {Archive} from './Archive';

export type ArchiveFile = Omit<Archive, 'entries'>;

/** Each read or write costs native calls, and converts this much base64 in one step. */
export const FILE_CHUNK_BYTES = 256 * 1024;

/** Reads up to length bytes. offset comes from the archive, so it can lie outside the file. */
export async function readArchiveRange(
  {fileStore, path, sizeBytes}: ArchiveFile,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (offset >= sizeBytes) {
    throw new ImportError({kind: 'truncatedArchive'});
  }
  return fileStore.readRange(path, {
    offset,
    length: Math.min(length, sizeBytes - offset),
  });
}
