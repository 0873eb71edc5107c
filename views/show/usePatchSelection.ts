import range from 'lodash-es/range';
import {useState} from 'react';
import type {PatchFixture} from '../../domain/patch/PatchFixture';

export type PatchSelection = ReturnType<typeof usePatchSelection>;

/** Only listed fixtures count as selected, so an edit never reaches one that a filter hides. */
export function usePatchSelection(listedFixtures: readonly PatchFixture[]) {
  // Null outside selection mode.
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const isSelected = ({entry}: PatchFixture) => ids?.has(entry.id) ?? false;

  function toggleFixture({entry}: PatchFixture) {
    const nextIds = new Set(ids);
    if (!nextIds.delete(entry.id)) {
      nextIds.add(entry.id);
    }
    setIds(nextIds);
  }

  /** Adds the listed fixtures from the one last selected through lastFixture. */
  function extendSelection(lastFixture: PatchFixture) {
    const listedIds = listedFixtures.map(({entry}) => entry.id);
    const selectedIds = [...(ids ?? [])];
    const endIndex = listedIds.indexOf(lastFixture.entry.id);
    const anchorIndex = listedIds.indexOf(selectedIds.at(-1) ?? '');
    const indexes = anchorIndex === -1 ? [] : range(anchorIndex, endIndex);
    const addedIds = [...indexes, endIndex].map(index => listedIds[index]);
    setIds(new Set([...selectedIds, ...addedIds]));
  }

  return {
    isActive: ids !== null,
    fixtures: listedFixtures.filter(isSelected),
    isSelected,
    selectFixtures: (fixtures: readonly PatchFixture[]) =>
      setIds(new Set(fixtures.map(({entry}) => entry.id))),
    toggleFixture,
    extendSelection,
    startSelection: () => setIds(new Set()),
    endSelection: () => setIds(null),
  };
}
