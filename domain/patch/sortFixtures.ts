import {createNaturalKey} from '../text/naturalOrder';
import {getAbsoluteAddress} from './address';
import {getTypeName, type PatchFixture} from './PatchFixture';

/** Null sorts last in both directions. */
type SortValue = string | number | null;

function createTextValue(text: string, tieBreaker = ''): SortValue {
  return text === '' ? null : createNaturalKey(`${text}\u0000${tieBreaker}`);
}

const SORT_VALUE_GETTERS = {
  number: ({entry}) => createTextValue(entry.fixtureNumber),
  address: ({entry}) =>
    entry.addresses.length > 0 ? getAbsoluteAddress(entry.addresses[0]) : null,
  label: ({entry}) => createTextValue(entry.label),
  type: fixture =>
    createTextValue(getTypeName(fixture), fixture.entry.fixtureNumber),
  position: ({entry}) => createTextValue(entry.positionName, entry.unitNumber),
  circuit: ({entry}) => createTextValue(entry.circuit, entry.fixtureNumber),
} satisfies Record<string, (fixture: PatchFixture) => SortValue>;

export type SortKey = keyof typeof SORT_VALUE_GETTERS;

export const SORT_KEYS = Object.keys(SORT_VALUE_GETTERS) as SortKey[];

export interface SortOrder {
  key: SortKey;
  isDescending?: boolean;
}

/** A stable, natural sort. Fixtures with no value for the key come last. */
export function sortFixtures(
  fixtures: readonly PatchFixture[],
  {key, isDescending}: SortOrder,
): PatchFixture[] {
  const direction = isDescending ? -1 : 1;

  function compareValues(first: SortValue, second: SortValue): number {
    if (first === second) {
      return 0;
    }
    if (first === null || second === null) {
      return first === null ? 1 : -1;
    }
    return first < second ? -direction : direction;
  }

  return fixtures
    .map((fixture, index) => ({
      fixture,
      index,
      value: SORT_VALUE_GETTERS[key](fixture),
    }))
    .sort(
      (first, second) =>
        compareValues(first.value, second.value) || first.index - second.index,
    )
    .map(({fixture}) => fixture);
}
