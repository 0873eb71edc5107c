import {createStoredPath, getExtension} from '../../domain/files/paths';
import {copyShow} from '../../domain/imports/copyShow';
import {mergeSharedRecords} from '../../domain/imports/mergeSharedRecords';
import type {ShowContents} from '../../domain/imports/ShowContents';
import type {Show} from '../../domain/patch/records';
import {getFilePaths, mapFilePaths} from '../../domain/records/filePaths';
import type {StoredRecord} from '../../domain/records/StoredRecord';
import type {Task} from '../../domain/tasks/Task';
import type {FileStore} from '../../services/FileStore';
import {saveRecords} from '../records/thunks';
import type {AppThunk} from '../rootReducer';
import {settingsChanged} from '../settings';

/** Returns the stored path of each temporary one. A failure leaves no stored file. */
async function storeFiles(fileStore: FileStore, paths: string[], task: Task) {
  const storedPaths = new Map(
    paths.map(path => [path, createStoredPath(getExtension(path))]),
  );
  try {
    for (const [path, storedPath] of storedPaths) {
      await fileStore.copyFile(path, storedPath);
    }
    await task.yieldIfDue();
  } catch (error) {
    await Promise.all(
      [...storedPaths.values()].map(path => fileStore.deletePath(path)),
    );
    throw error;
  }
  return storedPaths;
}

/**
 * Stores a show that was read from a file, under new ids, and makes it the
 * current show. It stores everything or nothing, and overwrites no record.
 */
export function addImportedShow(
  contents: ShowContents,
  task: Task,
): AppThunk<Promise<Show>> {
  return async (dispatch, getState, {clock, fileStore}) => {
    const shared = mergeSharedRecords(contents, getState().records.tables);
    const {show, plots, ...ownedTables} = await copyShow(
      contents,
      task,
      shared.idMaps,
    );
    const {fixtureTypes} = shared.records;

    // A type that is restored from Recently Deleted keeps its stored file.
    const temporaryPaths = new Set(
      [...contents.fixtureTypes, ...plots].flatMap(getFilePaths),
    );
    const storedPaths = await storeFiles(
      fileStore,
      [...fixtureTypes, ...plots]
        .flatMap(getFilePaths)
        .filter(path => temporaryPaths.has(path)),
      task,
    );
    const applyStoredPaths = <Item extends StoredRecord>(record: Item) =>
      mapFilePaths(record, path => storedPaths.get(path) ?? path);

    dispatch(
      saveRecords({
        ...shared.records,
        ...ownedTables,
        shows: [show],
        plots: plots.map(applyStoredPaths),
        fixtureTypes: fixtureTypes.map(type => ({
          ...applyStoredPaths(type),
          downloadedAt: type.downloadedAt || clock.getTimeMs(),
        })),
      }),
    );
    dispatch(settingsChanged({currentShowId: show.id}));
    return show;
  };
}
