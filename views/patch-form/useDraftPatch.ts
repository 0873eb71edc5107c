import {useState} from 'react';
import {applyDrafts} from '../../domain/patch/draftPatch';
import type {PatchEntry} from '../../domain/patch/records';
import {useAppSelector} from '../../store/hooks';
import {selectPatch} from '../../store/patch/selectors';
import {selectTable} from '../../store/records/selectors';

export type DraftPatch = ReturnType<typeof useDraftPatch>;

/** The patch is the one at mount. Otherwise saved drafts would overlap themselves while the form closes. */
export function useStoredPatch(showId: string) {
  const [storedPatch] = useState(
    useAppSelector(state => selectPatch(state, showId)),
  );
  return {
    storedPatch,
    fixtureTypes: useAppSelector(state => selectTable(state, 'fixtureTypes')),
  };
}

/** The show's patch as it is stored, and the universes of drafts as they would be once saved. */
export function useDraftPatch(showId: string, drafts: readonly PatchEntry[]) {
  const {storedPatch, fixtureTypes} = useStoredPatch(showId);
  return {
    storedPatch,
    fixtureTypes,
    drafts,
    draftIds: new Set(drafts.map(({id}) => id)),
    patch: applyDrafts(storedPatch, drafts, fixtureTypes),
  };
}
