import {getExtension} from '../../domain/files/paths';
import type {ShowContents} from '../../domain/imports/ShowContents';
import {mapFilePaths} from '../../domain/records/filePaths';
import {mapInSteps} from '../../domain/tasks/mapInSteps';
import type {Task} from '../../domain/tasks/Task';
import type {FileStore} from '../../services/FileStore';
import {createEntryNamer} from '../archive/createEntryNamer';
import {writeArchive} from '../archive/writeArchive';
import {getGdtfStem} from '../gdtf/getGdtfStem';
import {
  MANIFEST_ENTRY_NAME,
  RECORDS_ENTRY_NAME,
  SHOWFILE_FORMAT,
  SHOWFILE_TABLES,
  SHOWFILE_VERSION,
} from './layout';

/** Replaces each FileStore path with the name of the entry that will hold the file. */
function embedFiles(contents: ShowContents) {
  const createEntryName = createEntryNamer();
  const entryNamesByPath = new Map<string, string>();

  function addFile(path: string, directory: string, stem: string): string {
    const name =
      entryNamesByPath.get(path) ??
      `${directory}/${createEntryName(stem, getExtension(path))}`;
    entryNamesByPath.set(path, name);
    return name;
  }

  const fixtureTypes = contents.fixtureTypes.map(type =>
    type.filePath
      ? {
          ...type,
          filePath: addFile(type.filePath, 'fixtures', getGdtfStem(type)),
          // The reader takes these from the file.
          modes: [],
          channelDefinitions: [],
        }
      : type,
  );
  const plots = contents.plots.map(plot =>
    mapFilePaths(plot, path => addFile(path, 'backgrounds', plot.name)),
  );
  const devices = contents.devices.map(device => ({
    ...device,
    report: undefined,
  }));
  return {
    records: {...contents, fixtureTypes, plots, devices},
    files: [...entryNamesByPath].map(([sourcePath, name]) => ({
      name,
      sourcePath,
    })),
  };
}

export async function writeShowfile(
  fileStore: FileStore,
  path: string,
  contents: ShowContents,
  task: Task,
): Promise<void> {
  const {records, files} = embedFiles(contents);
  const manifest = {
    format: SHOWFILE_FORMAT,
    version: SHOWFILE_VERSION,
    show: contents.show,
  };
  const lines = await mapInSteps(
    SHOWFILE_TABLES.flatMap(table =>
      records[table].map(record => ({table, record})),
    ),
    task,
    line => `${JSON.stringify(line)}\n`,
  );
  const documents = [
    {name: MANIFEST_ENTRY_NAME, text: JSON.stringify(manifest)},
    {name: RECORDS_ENTRY_NAME, text: lines.join('')},
  ];
  await writeArchive(fileStore, path, [...documents, ...files], task);
}
