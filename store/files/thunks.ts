import {canMoveInto} from '../../domain/files/FolderTree';
import {createTemporaryPath} from '../../domain/files/paths';
import type {Folder, LibraryContents} from '../../domain/files/records';
import {createUniqueName} from '../../domain/files/uniqueNames';
import {findStoredVersions} from '../../domain/records/relations';
import {createBatch, listBatchRecords} from '../../domain/records/tables';
import type {Task} from '../../domain/tasks/Task';
import {BUNDLE_EXTENSION} from '../../formats/bundle/manifest';
import {extractBundle, type Bundle} from '../../formats/bundle/readBundle';
import {writeBundle} from '../../formats/bundle/writeBundle';
import type {NamedFile} from '../../services/FileStore';
import {saveRecords, type Undo} from '../records/thunks';
import type {AppThunk} from '../rootReducer';
import {selectFolderTree} from './selectors';

export function moveEntries(
  {folders, fileItems}: LibraryContents,
  folderId: string | null,
): AppThunk<Undo> {
  return (dispatch, getState) => {
    const destination = selectFolderTree(getState()).get(folderId);
    if (!destination || !canMoveInto(destination, folders)) {
      throw new RangeError(
        `folderId must name a folder outside the moved folders, got ${folderId}`,
      );
    }
    const moved = findStoredVersions(
      getState().records.tables,
      listBatchRecords({folders, fileItems}),
    ).map(({tableName, record}) => ({
      tableName,
      record: {
        ...record,
        ...(tableName === 'folders' ? {parentId: folderId} : {folderId}),
      },
    }));
    return dispatch(saveRecords(createBatch(moved)));
  };
}

/** Writes contents, with everything inside its folders, to a temporary bundle. */
export function exportBundle(
  name: string,
  contents: LibraryContents,
  task: Task,
): AppThunk<Promise<NamedFile>> {
  return async (_dispatch, getState, {fileStore}) => {
    const path = createTemporaryPath(BUNDLE_EXTENSION);
    const tree = selectFolderTree(getState());
    await writeBundle(fileStore, path, {name, contents, tree}, task);
    return {path, name: `${name}.${BUNDLE_EXTENSION}`};
  };
}

/** Adds the bundle as a new top-level folder, all or nothing. */
export function importBundle(
  bundle: Bundle,
  task: Task,
): AppThunk<Promise<Folder>> {
  return async (dispatch, getState) => {
    await extractBundle(bundle, task);
    const siblings = selectFolderTree(getState()).get(null)!.folders;
    const rootFolder = {
      ...bundle.rootFolder,
      name: createUniqueName(bundle.rootFolder.name, siblings),
    };
    dispatch(
      saveRecords({
        folders: [rootFolder, ...bundle.folders],
        fileItems: bundle.fileItems,
      }),
    );
    return rootFolder;
  };
}
