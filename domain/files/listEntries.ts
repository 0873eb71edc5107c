import sortBy from 'lodash-es/sortBy';
import uniq from 'lodash-es/uniq';
import {sortNaturally} from '../text/naturalOrder';
import {filterByQuery} from '../text/search';
import {listDescendants, type FolderNode, type FolderTree} from './FolderTree';
import type {FileItem, FileKind, Folder, LibraryContents} from './records';

export type FileSortOrder = 'name' | 'newest' | 'largest';
export type LibraryEntry = Folder | FileItem;

export interface FileFilter {
  query: string;
  category: string | null;
  kind: FileKind | null;
  isFavoritesOnly: boolean;
}

export const EMPTY_FILE_FILTER: FileFilter = {
  query: '',
  category: null,
  kind: null,
  isFavoritesOnly: false,
};

export function isFileItem(entry: LibraryEntry): entry is FileItem {
  return 'kind' in entry;
}

export function splitEntries(
  entries: readonly LibraryEntry[],
): LibraryContents {
  return {
    folders: entries.filter((entry): entry is Folder => !isFileItem(entry)),
    fileItems: entries.filter(isFileItem),
  };
}

export function getParentId(entry: LibraryEntry): string | null {
  return isFileItem(entry) ? entry.folderId : entry.parentId;
}

/** Returns undefined when the entries have different parents. */
export function getCommonParentId(entries: readonly LibraryEntry[]) {
  const parentIds = uniq(entries.map(getParentId));
  return parentIds.length === 1 ? parentIds[0] : undefined;
}

/** Drops the entries that lie inside another of them. */
export function omitNestedEntries(
  tree: FolderTree,
  entries: readonly LibraryEntry[],
): LibraryEntry[] {
  const ids = new Set(entries.map(({id}) => id));
  return entries.filter(entry => {
    const {path = []} =
      tree.get(isFileItem(entry) ? entry.folderId : entry.id) ?? {};
    return !path.some(({id}) => id !== entry.id && ids.has(id));
  });
}

/** True when the filter has a condition that no folder can meet. */
export function hasFileCondition({
  category,
  kind,
  isFavoritesOnly,
}: FileFilter): boolean {
  return category !== null || kind !== null || isFavoritesOnly;
}

export function isFilterActive(filter: FileFilter): boolean {
  return filter.query.trim() !== '' || hasFileCondition(filter);
}

function sortFileItems(items: readonly FileItem[], sortOrder: FileSortOrder) {
  return sortOrder === 'name'
    ? sortNaturally(items, ({name}) => name)
    : sortBy(items, item =>
        sortOrder === 'newest' ? -item.createdAt : -item.sizeBytes,
      );
}

/** Returns folders by name, then files. An active filter also looks inside every subfolder. */
export function listEntries(
  tree: FolderTree,
  node: FolderNode,
  filter: FileFilter,
  sortOrder: FileSortOrder,
): LibraryEntry[] {
  const {query, category, kind, isFavoritesOnly} = filter;
  const {folders, fileItems} = isFilterActive(filter)
    ? listDescendants(tree, node)
    : node;
  const matchingItems = filterByQuery(
    fileItems.filter(
      item =>
        (category === null || item.category === category) &&
        (kind === null || item.kind === kind) &&
        (!isFavoritesOnly || item.favorite),
    ),
    query,
    item => `${item.name} ${item.category} ${item.url ?? ''}`,
  );
  return [
    ...filterByQuery(
      hasFileCondition(filter) ? [] : folders,
      query,
      ({name}) => name,
    ),
    ...sortFileItems(matchingItems, sortOrder),
  ];
}
