import {CACHE_DIRECTORY, createTemporaryPath} from '../../domain/files/paths';
import type {LibraryFixture} from '../../domain/fixtures/library';
import type {FileStore} from '../FileStore';

/** Change the number in the name whenever the shape of LibraryFixture changes. */
const CACHE_PATH = `${CACHE_DIRECTORY}/gdtf-share-list-1.json`;

export interface FixtureList {
  fetchedAt: number;
  fixtures: LibraryFixture[];
}

export async function readCachedList(
  fileStore: FileStore,
): Promise<FixtureList | null> {
  return (await fileStore.hasFile(CACHE_PATH))
    ? JSON.parse(await fileStore.readText(CACHE_PATH))
    : null;
}

/** Writes under another name first, so that a crash leaves no truncated cache. */
export async function writeCachedList(
  fileStore: FileStore,
  list: FixtureList,
): Promise<void> {
  const temporaryPath = createTemporaryPath('json');
  await fileStore.writeText(temporaryPath, JSON.stringify(list));
  await fileStore.moveFile(temporaryPath, CACHE_PATH);
}
