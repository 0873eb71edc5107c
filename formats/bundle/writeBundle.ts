import {getSharedFileName} from '../../domain/files/fileKinds';
import {sanitizeFileName} from '../../domain/files/fileNames';
import type {FolderTree} from '../../domain/files/FolderTree';
import type {LibraryContents} from '../../domain/files/records';
import type {Task} from '../../domain/tasks/Task';
import type {FileStore} from '../../services/FileStore';
import {writeArchive, type ArchiveSource} from '../archive/writeArchive';
import {
  BUNDLE_FORMAT_VERSION,
  MANIFEST_ENTRY_NAME,
  type Manifest,
} from './manifest';

interface BundleSource {
  name: string;
  /** The bundle's top level. tree supplies what is inside its folders. */
  contents: LibraryContents;
  tree: FolderTree;
}

export function writeBundle(
  fileStore: FileStore,
  path: string,
  {name, contents, tree}: BundleSource,
  task: Task,
): Promise<void> {
  const manifest: Manifest = {
    formatVersion: BUNDLE_FORMAT_VERSION,
    name,
    folders: [],
    items: [],
  };
  const fileSources: ArchiveSource[] = [];

  function addContents(
    {folders, fileItems}: LibraryContents,
    folderIndex: number | null,
  ) {
    for (const item of fileItems) {
      const {kind, category, favorite, url, filePath} = item;
      const source =
        url ??
        `files/${fileSources.length + 1}-${sanitizeFileName(getSharedFileName(item))}`;
      manifest.items.push({
        name: item.name,
        kind,
        folderIndex,
        category,
        favorite,
        source,
      });
      if (filePath) {
        fileSources.push({name: source, sourcePath: filePath});
      }
    }
    for (const folder of folders) {
      manifest.folders.push({name: folder.name, parentIndex: folderIndex});
      addContents(tree.get(folder.id)!, manifest.folders.length - 1);
    }
  }

  addContents(contents, null);
  return writeArchive(
    fileStore,
    path,
    [
      {name: MANIFEST_ENTRY_NAME, text: JSON.stringify(manifest)},
      ...fileSources,
    ],
    task,
  );
}
