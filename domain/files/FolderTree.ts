import compact from 'lodash-es/compact';
import uniq from 'lodash-es/uniq';
import type {RecordTable} from '../records/tables';
import {sortNaturally} from '../text/naturalOrder';
import type {FileItem, Folder, LibraryContents} from './records';

export interface FolderNode extends LibraryContents {
  /** The folders from the top level down to this one. Empty for the top level. */
  path: Folder[];
}

/** What is not deleted, by folder id, each folder before its subfolders. The top level has the key null. */
export type FolderTree = Map<string | null, FolderNode>;

/** Sync can deliver a folder before its parent, or two moves that form a cycle. Both show at the top level. */
function getEffectiveParentId(
  table: RecordTable<'folders'>,
  {id, parentId}: Folder,
): string | null {
  const ancestorIds = new Set<string>();
  let ancestorId = parentId;
  while (ancestorId && table[ancestorId] && !ancestorIds.has(ancestorId)) {
    ancestorIds.add(ancestorId);
    ancestorId = table[ancestorId].parentId;
  }
  return ancestorIds.size === 0 || ancestorIds.has(id) ? null : parentId;
}

export function createFolderTree(
  folderTable: RecordTable<'folders'>,
  fileItems: readonly FileItem[],
): FolderTree {
  const contentsById = new Map<string | null, LibraryContents>(
    [null, ...Object.keys(folderTable)].map(id => [
      id,
      {folders: [], fileItems: []},
    ]),
  );
  const getContents = (id: string | null) =>
    contentsById.get(id) ?? contentsById.get(null)!;

  for (const folder of sortNaturally(
    Object.values(folderTable),
    ({name}) => name,
  )) {
    if (folder.deletedAt === null) {
      getContents(getEffectiveParentId(folderTable, folder)).folders.push(
        folder,
      );
    }
  }
  for (const item of fileItems) {
    getContents(item.folderId).fileItems.push(item);
  }

  const tree: FolderTree = new Map();
  function addNode(id: string | null, path: Folder[]) {
    tree.set(id, {...getContents(id), path});
    for (const folder of getContents(id).folders) {
      addNode(folder.id, [...path, folder]);
    }
  }
  addNode(null, []);
  return tree;
}

/** Returns everything inside node, at any depth. */
export function listDescendants(
  tree: FolderTree,
  node: FolderNode,
): LibraryContents {
  const nested = node.folders.map(({id}) =>
    listDescendants(tree, tree.get(id)!),
  );
  return {
    folders: [node, ...nested].flatMap(({folders}) => folders),
    fileItems: [node, ...nested].flatMap(({fileItems}) => fileItems),
  };
}

/** False when the destination is one of movedFolders or lies inside one. */
export function canMoveInto(
  destination: FolderNode,
  movedFolders: readonly Folder[],
): boolean {
  return !destination.path.some(({id}) =>
    movedFolders.some(folder => folder.id === id),
  );
}

/** Returns the categories that are in use inside node, sorted. */
export function listCategories(tree: FolderTree, node: FolderNode): string[] {
  const categories = listDescendants(tree, node).fileItems.map(
    item => item.category,
  );
  return sortNaturally(compact(uniq(categories)), category => category);
}
