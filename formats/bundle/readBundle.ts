import noop from 'lodash-es/noop';
import sumBy from 'lodash-es/sumBy';
import {createStoredPath, getExtension} from '../../domain/files/paths';
import {
  createFileItem,
  createFolder,
  type Folder,
  type LibraryContents,
} from '../../domain/files/records';
import {ImportError} from '../../domain/imports/ImportError';
import {MAX_ARCHIVE_BYTES} from '../../domain/imports/limits';
import {createSubtask, type Task} from '../../domain/tasks/Task';
import type {FileStore} from '../../services/FileStore';
import {
  requireEntry,
  type Archive,
  type ArchiveEntry,
} from '../archive/Archive';
import {openArchive} from '../archive/openArchive';
import {extractEntry, readEntryJson, verifyEntry} from '../archive/readEntry';
import {MANIFEST_ENTRY_NAME, parseManifest} from './manifest';

/** New records for a bundle's contents. Their files exist only after extractBundle. */
export interface Bundle extends LibraryContents {
  /** Named after the bundle. It holds the rest, and is not in folders. */
  rootFolder: Folder;
  sizeBytes: number;
  archive: Archive;
  entriesByPath: Map<string, ArchiveEntry>;
}

/** Reads the manifest alone, and writes nothing. */
export async function readBundle(
  fileStore: FileStore,
  path: string,
  task: Task,
): Promise<Bundle> {
  const archive = await openArchive(fileStore, path, task);
  const manifestEntry = requireEntry(archive, MANIFEST_ENTRY_NAME);
  const manifest = await parseManifest(
    await readEntryJson(archive, manifestEntry, task),
    task,
  );

  const rootFolder = createFolder({name: manifest.name});
  const folders: Folder[] = [];
  const getFolderId = (index: number | null) =>
    index === null ? rootFolder.id : folders[index].id;
  for (const {name, parentIndex} of manifest.folders) {
    folders.push(createFolder({name, parentId: getFolderId(parentIndex)}));
  }

  // Zipping an unpacked bundle again moves everything into a directory.
  const directoryPrefix = manifestEntry.name.slice(
    0,
    -MANIFEST_ENTRY_NAME.length,
  );
  const entriesByName = new Map(
    archive.entries.map(entry => [entry.name, entry]),
  );
  const entriesByPath = new Map<string, ArchiveEntry>();
  const missingNames: string[] = [];
  const fileItems = manifest.items.flatMap(
    ({name, kind, category, favorite, folderIndex, source}) => {
      const fields = {
        name,
        kind,
        category,
        favorite,
        folderId: getFolderId(folderIndex),
      };
      if (kind === 'link') {
        return createFileItem({...fields, url: source});
      }
      const entry = entriesByName.get(directoryPrefix + source);
      if (!entry) {
        missingNames.push(name);
        return [];
      }
      const filePath = createStoredPath(getExtension(source));
      entriesByPath.set(filePath, entry);
      return createFileItem({...fields, filePath, sizeBytes: entry.sizeBytes});
    },
  );

  if (missingNames.length > 0) {
    throw new ImportError({kind: 'missingFiles', fileNames: missingNames});
  }
  const sizeBytes = sumBy(fileItems, item => item.sizeBytes);
  if (sizeBytes > MAX_ARCHIVE_BYTES) {
    throw new ImportError({kind: 'archiveTooLarge'});
  }
  return {rootFolder, folders, fileItems, sizeBytes, archive, entriesByPath};
}

/** Verifies and writes every file. A failure or a cancellation leaves none. */
export async function extractBundle(
  {archive, entriesByPath, sizeBytes}: Bundle,
  task: Task,
): Promise<void> {
  const unreportedTask = {...task, reportProgress: noop};
  let fraction = 0;
  try {
    for (const [path, entry] of entriesByPath) {
      const endFraction = fraction + entry.sizeBytes / Math.max(1, sizeBytes);
      await verifyEntry(
        archive,
        entry,
        createSubtask(task, fraction, endFraction),
      );
      await extractEntry(archive, entry, path, unreportedTask);
      await task.yieldIfDue();
      fraction = endFraction;
    }
  } catch (error) {
    await Promise.all(
      [...entriesByPath.keys()].map(path => archive.fileStore.deletePath(path)),
    );
    throw error;
  }
}
