import {useState} from 'react';
import type {FolderTree} from '../../domain/files/FolderTree';
import {
  omitNestedEntries,
  type LibraryEntry,
} from '../../domain/files/listEntries';

export type Selection = ReturnType<typeof useSelection>;

/** Only listed entries count as selected, so an action never reaches one that a filter hides. */
export function useSelection(tree: FolderTree, listedEntries: LibraryEntry[]) {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const entries = ids ? listedEntries.filter(({id}) => ids.has(id)) : [];
  const isComplete = entries.length === listedEntries.length;
  return {
    isActive: ids !== null,
    isComplete,
    count: entries.length,
    /** Without the entries that go with a selected folder. */
    entries: omitNestedEntries(tree, entries),
    hasEntry: ({id}: LibraryEntry) => ids?.has(id),
    startSelecting: () => setIds(new Set()),
    stopSelecting: () => setIds(null),
    toggleAll: () =>
      setIds(new Set(isComplete ? [] : listedEntries.map(({id}) => id))),
    toggleEntry({id}: LibraryEntry) {
      const nextIds = new Set(ids);
      if (!nextIds.delete(id)) {
        nextIds.add(id);
      }
      setIds(nextIds);
    },
  };
}
