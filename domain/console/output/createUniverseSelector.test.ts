import range from 'lodash-es/range';
import {
  createUniverseSelector,
  OCCUPIED_RECHECK_INTERVAL_MS,
} from './createUniverseSelector';

const EXPECTED_UNIVERSES = range(1, 11);

function createSelector(occupiedUniverses: Set<number>) {
  return createUniverseSelector(universes =>
    universes
      .filter(universe => occupiedUniverses.has(universe))
      .map(universe => ({universe, protocol: 'sacn'})),
  );
}

test('leaves an occupied universe unless it is among the first eight', () => {
  const selectUniverses = createSelector(new Set([8, 9]));

  expect(selectUniverses(EXPECTED_UNIVERSES, 0)).toEqual([...range(1, 9), 10]);
});

test('returns to a universe that it left only after the recheck interval', () => {
  const occupiedUniverses = new Set([9]);
  const selectUniverses = createSelector(occupiedUniverses);
  selectUniverses(EXPECTED_UNIVERSES, 0);

  occupiedUniverses.clear();

  expect(
    selectUniverses(EXPECTED_UNIVERSES, OCCUPIED_RECHECK_INTERVAL_MS - 1),
  ).not.toContain(9);
  expect(
    selectUniverses(EXPECTED_UNIVERSES, OCCUPIED_RECHECK_INTERVAL_MS),
  ).toContain(9);
});
