import {createId} from '../records/StoredRecord';

/** Files that records refer to. They sync, and are deleted when unreferenced. */
export const STORED_DIRECTORY = 'files';
/** Picked files and exports in progress. Emptied at every launch. */
export const TEMPORARY_DIRECTORY = 'tmp';
/** Data that can be fetched or computed again. */
export const CACHE_DIRECTORY = 'cache';

const EXTENSION_PATTERN = /\.([a-z0-9]{1,10})$/i;

/** Returns the lower-case extension without its dot, or 'bin' if there is none. */
export function getExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[1].toLowerCase() ?? 'bin';
}

/** A stored file never changes: new content gets a new path. */
export function createStoredPath(extension: string): string {
  return `${STORED_DIRECTORY}/${createId()}.${extension}`;
}

export function createTemporaryPath(extension: string): string {
  return `${TEMPORARY_DIRECTORY}/${createId()}.${extension}`;
}
