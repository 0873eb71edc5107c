import {useState} from 'react';
import type {PatchFixture} from '../../domain/patch/PatchFixture';

export type PatchSelection = ReturnType<typeof usePatchSelection>;

/** Only listed fixtures count as selected, so an edit never reaches one that a filter hides. */
export function usePatchSelection(listedFixtures: readonly PatchFixture[]) {
  // Null outside selection mode.
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const isSelected = ({entry}: PatchFixture) => ids?.has(entry.id) ?? false;
  return {
    isActive: ids !== null,
    fixtures: listedFixtures.filter(isSelected),
    isSelected,
    selectFixtures: (fixtures: readonly PatchFixture[]) =>
      setIds(new Set(fixtures.map(({entry}) => entry.id))),
    toggleFixture({entry}: PatchFixture) {
      const nextIds = new Set(ids);
      if (!nextIds.delete(entry.id)) {
        nextIds.add(entry.id);
      }
      setIds(nextIds);
    },
    startSelection: () => setIds(new Set()),
    endSelection: () => setIds(null),
  };
}
