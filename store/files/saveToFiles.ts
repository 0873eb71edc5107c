import {detectFileKind, SIGNATURE_LENGTH} from '../../domain/files/fileKinds';
import {createStoredPath, getExtension} from '../../domain/files/paths';
import {createFileItem, type FileItem} from '../../domain/files/records';
import {createUniqueName} from '../../domain/files/uniqueNames';
import {createTask, type Task} from '../../domain/tasks/Task';
import type {FileStore, NamedFile} from '../../services/FileStore';
import {selectRecords} from '../records/selectors';
import {saveRecords} from '../records/thunks';
import type {AppThunk} from '../rootReducer';

interface SaveOptions {
  folderId?: string | null;
  category?: string;
  task?: Task;
}

export async function inspectFile(fileStore: FileStore, path: string) {
  const head = await fileStore.readRange(path, {
    offset: 0,
    length: SIGNATURE_LENGTH,
  });
  return {kind: detectFileKind(head), sizeBytes: await fileStore.getSize(path)};
}

/** Copies files into the Files tab, all or none. A name that is in use gets a number. */
export function saveToFiles(
  files: readonly NamedFile[],
  {folderId = null, category = '', task = createTask()}: SaveOptions = {},
): AppThunk<Promise<FileItem[]>> {
  return async (dispatch, getState, {fileStore, clock}) => {
    const siblings = selectRecords(getState(), 'fileItems').filter(
      item => item.folderId === folderId,
    );
    const fileItems: FileItem[] = [];
    try {
      for (const file of files) {
        const {kind, sizeBytes} = await inspectFile(fileStore, file.path);
        const filePath = createStoredPath(
          kind === 'pdf' ? 'pdf' : getExtension(file.name),
        );
        await fileStore.copyFile(file.path, filePath);
        fileItems.push(
          createFileItem({
            name: createUniqueName(file.name, [...siblings, ...fileItems]),
            createdAt: clock.getTimeMs(),
            kind,
            sizeBytes,
            filePath,
            folderId,
            category,
          }),
        );
        task.reportProgress(fileItems.length / files.length);
        await task.yieldIfDue();
      }
    } catch (error) {
      // Copies that filled the storage would otherwise block every later write.
      await Promise.all(
        fileItems.map(item => fileStore.deletePath(item.filePath!)),
      );
      throw error;
    }
    dispatch(saveRecords({fileItems}));
    return fileItems;
  };
}
