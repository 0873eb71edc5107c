import sum from 'lodash-es/sum';
import type {PatchFixture} from './PatchFixture';

export interface Total {
  /** Null when no fixture has a value. */
  value: number | null;
  /** The fixtures that value leaves out. */
  unknownCount: number;
}

export function sumFixtures(
  fixtures: readonly PatchFixture[],
  field: 'weightKg' | 'powerWatts',
): Total {
  const values = fixtures
    .map(({fixtureType}) => fixtureType?.[field] ?? null)
    .filter(value => value !== null);
  return {
    value: values.length > 0 ? sum(values) : null,
    unknownCount: fixtures.length - values.length,
  };
}
