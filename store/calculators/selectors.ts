import {createSelector} from '@reduxjs/toolkit';
import {findGels, GELS, type Gel} from '../../domain/gels/gels';
import {
  createFixtureProfile,
  listCatalogProfiles,
  type Profile,
} from '../../domain/photometrics/profiles';
import {sortNaturally} from '../../domain/text/naturalOrder';
import {selectRecords} from '../records/selectors';
import type {RootState} from '../rootReducer';

/** The user's own profiles and fixtures by name, then the catalog. */
export const selectProfiles = createSelector(
  [
    (state: RootState) => selectRecords(state, 'photometricProfiles'),
    (state: RootState) => selectRecords(state, 'fixtureTypes'),
  ],
  (ownProfiles, fixtureTypes): Profile[] => {
    const fixtureProfiles = fixtureTypes.flatMap(
      fixtureType => createFixtureProfile(fixtureType) ?? [],
    );
    return [
      ...sortNaturally(
        [...ownProfiles, ...fixtureProfiles],
        profile => profile.name,
      ),
      ...listCatalogProfiles(),
    ];
  },
);

export function selectProfile(
  state: RootState,
  profileId: string | null | undefined,
): Profile | undefined {
  return selectProfiles(state).find(profile => profile.id === profileId);
}

export const selectCustomModifiers = createSelector(
  [(state: RootState) => selectRecords(state, 'customModifiers')],
  modifiers => sortNaturally(modifiers, modifier => modifier.name),
);

export const selectAvailableModifiers = createSelector(
  [selectCustomModifiers],
  (modifiers): Gel[] => [
    ...modifiers.map(({id, name, stopLoss, miredShift}): Gel => ({
      id,
      name,
      miredShift,
      brand: null,
      category: 'custom',
      transmission: 2 ** -stopLoss,
    })),
    ...GELS,
  ],
);

export const selectModifierStack = createSelector(
  [
    (state: RootState) => state.calculators.modifiers.modifierIds,
    selectAvailableModifiers,
  ],
  findGels,
);
