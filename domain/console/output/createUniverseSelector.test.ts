import range from 'lodash-es/range';
import {createUniverseSelector} from './createUniverseSelector';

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

  expect(selectUniverses(EXPECTED_UNIVERSES)).toEqual([...range(1, 9), 10]);
});

test('does not rejoin a universe after its source has expired', () => {
  const occupiedUniverses = new Set([9]);
  const selectUniverses = createSelector(occupiedUniverses);
  selectUniverses(EXPECTED_UNIVERSES);

  occupiedUniverses.clear();

  expect(selectUniverses(EXPECTED_UNIVERSES)).not.toContain(9);
});

test('selects at most 64 universes', () => {
  const selectUniverses = createSelector(new Set());

  expect(selectUniverses(range(1, 200))).toEqual(range(1, 65));
});
