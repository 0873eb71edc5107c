import {createTemporaryPath} from '../../domain/files/paths';
import type {FixtureType} from '../../domain/fixtures/FixtureType';
import {createSubtask, type Task} from '../../domain/tasks/Task';
import type {Archive, ArchiveEntry} from '../archive/Archive';
import {extractEntry} from '../archive/readEntry';
import {readGdtf} from './readGdtf';

/** Extracts a .gdtf entry to a temporary file and reads it. */
export async function readEmbeddedGdtf(
  archive: Archive,
  entry: ArchiveEntry,
  task: Task,
): Promise<FixtureType> {
  const path = createTemporaryPath('gdtf');
  await extractEntry(archive, entry, path, createSubtask(task, 0, 0.5));
  return readGdtf(archive.fileStore, path, createSubtask(task, 0.5, 1));
}
