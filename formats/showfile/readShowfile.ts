import uniq from 'lodash-es/uniq';
import {createTemporaryPath, getExtension} from '../../domain/files/paths';
import type {FixtureType} from '../../domain/fixtures/FixtureType';
import {ImportError} from '../../domain/imports/ImportError';
import type {
  ImportedShow,
  ShowContents,
} from '../../domain/imports/ShowContents';
import {getFilePaths, mapFilePaths} from '../../domain/records/filePaths';
import type {StoredRecord} from '../../domain/records/StoredRecord';
import {mapInSteps} from '../../domain/tasks/mapInSteps';
import {createSubtask, type Task} from '../../domain/tasks/Task';
import {
  findEntry,
  getBaseName,
  requireEntry,
  type Archive,
} from '../archive/Archive';
import {extractEntry, verifyEntry} from '../archive/readEntry';
import {readEmbeddedGdtf} from '../gdtf/readEmbeddedGdtf';
import {readRecords} from './readRecords';

/** Every path must name an entry, or a record could refer to a file on this device. */
async function checkFilePaths(
  archive: Archive,
  contents: ShowContents,
  task: Task,
): Promise<void> {
  const {show, fixtureTypes, plots, ...otherTables} = contents;
  const otherRecords = [
    show,
    ...Object.values<readonly StoredRecord[]>(otherTables).flat(),
  ];
  const [strayPath] = (
    await mapInSteps(otherRecords, task, getFilePaths)
  ).flat();
  if (strayPath !== undefined) {
    throw new ImportError({
      kind: 'invalidContent',
      detail: `unexpected file path ${strayPath}`,
    });
  }
  const fileNames = uniq([...fixtureTypes, ...plots].flatMap(getFilePaths))
    .map(getBaseName)
    .filter(name => !findEntry(archive, name));
  if (fileNames.length > 0) {
    throw new ImportError({kind: 'missingFiles', fileNames});
  }
}

async function restoreFixtureType(
  archive: Archive,
  record: FixtureType,
  task: Task,
): Promise<FixtureType> {
  if (getFilePaths(record).length === 0) {
    return record;
  }
  const entryName = getBaseName(record.filePath ?? '');
  try {
    const {modes, channelDefinitions, filePath} = await readEmbeddedGdtf(
      archive,
      requireEntry(archive, entryName),
      task,
    );
    return {
      ...mapFilePaths(record, () => filePath!),
      modes,
      channelDefinitions,
    };
  } catch (error) {
    throw error instanceof ImportError
      ? new ImportError({kind: 'corruptEntry', entryName}, {cause: error})
      : error;
  }
}

async function extractFiles<Item extends StoredRecord>(
  archive: Archive,
  records: readonly Item[],
  task: Task,
): Promise<Item[]> {
  const pathsByName = new Map<string, string>();
  for (const name of uniq(records.flatMap(getFilePaths))) {
    const path = createTemporaryPath(getExtension(name));
    const entry = requireEntry(archive, getBaseName(name));
    await verifyEntry(archive, entry, task);
    await extractEntry(archive, entry, path, task);
    pathsByName.set(name, path);
  }
  return records.map(record =>
    mapFilePaths(record, name => pathsByName.get(name)!),
  );
}

/** Reads a .stshow archive. The records keep the ids that they were exported with. Throws ImportError. */
export async function readShowfile(
  archive: Archive,
  task: Task,
): Promise<ImportedShow> {
  const contents = await readRecords(archive, createSubtask(task, 0, 0.3));
  await checkFilePaths(archive, contents, task);

  const typesTask = createSubtask(task, 0.3, 1);
  const typeCount = contents.fixtureTypes.length;
  const fixtureTypes: FixtureType[] = [];
  for (const [index, record] of contents.fixtureTypes.entries()) {
    const subtask = createSubtask(
      typesTask,
      index / typeCount,
      (index + 1) / typeCount,
    );
    fixtureTypes.push(await restoreFixtureType(archive, record, subtask));
  }
  const plots = await extractFiles(
    archive,
    contents.plots,
    createSubtask(task, 1, 1),
  );
  return {contents: {...contents, fixtureTypes, plots}, unreadableFiles: []};
}
