import {createNaturalKey} from '../text/naturalOrder';
import {getAbsoluteAddress} from './address';
import {getTypeName, type PatchFixture} from './PatchFixture';
import {sortByKeys} from './sortByInteger';

/** The rank of a fixture that has no value. Every other rank is greater. */
const NO_VALUE_RANK = 0;
const OPTIONAL_INTEGER_PATTERN = /^\d{0,9}$/;

/** Returns an integer for each fixture, whose order is that of the fixtures' values. */
type Ranker = (fixtures: readonly PatchFixture[]) => number[];

function rankTexts(texts: string[]): number[] {
  if (texts.every(text => OPTIONAL_INTEGER_PATTERN.test(text))) {
    return texts.map(text => (text === '' ? NO_VALUE_RANK : Number(text) + 1));
  }
  const keysByText = new Map([['', '']]);
  for (const text of texts) {
    if (!keysByText.has(text)) {
      keysByText.set(text, createNaturalKey(text));
    }
  }
  const ranksByKey = new Map<string, number>();
  [...keysByText.values()]
    .sort()
    .forEach((key, rank) => ranksByKey.set(key, rank));
  return texts.map(text => ranksByKey.get(keysByText.get(text)!)!);
}

function createTextRanker(getText: (fixture: PatchFixture) => string): Ranker {
  return fixtures => rankTexts(fixtures.map(getText));
}

const rankAddresses: Ranker = fixtures =>
  fixtures.map(({entry: {addresses}}) =>
    addresses.length > 0 ? getAbsoluteAddress(addresses[0]) : NO_VALUE_RANK,
  );
const rankNumbers = createTextRanker(({entry}) => entry.fixtureNumber);

/** The second ranker of a key breaks the ties of the first. */
const RANKERS = {
  number: [rankNumbers],
  address: [rankAddresses],
  label: [createTextRanker(({entry}) => entry.label)],
  type: [createTextRanker(getTypeName), rankNumbers],
  position: [
    createTextRanker(({entry}) => entry.positionName),
    createTextRanker(({entry}) => entry.unitNumber),
  ],
  circuit: [createTextRanker(({entry}) => entry.circuit), rankNumbers],
};

export type SortKey = keyof typeof RANKERS;
export const SORT_KEYS = Object.keys(RANKERS) as SortKey[];

export interface SortOrder {
  key: SortKey;
  isDescending?: boolean;
}

function sortByRank(
  fixtures: readonly PatchFixture[],
  ranks: number[],
  isDescending: boolean,
): PatchFixture[] {
  const lastKey = ranks.reduce((max, rank) => Math.max(max, rank), 0) + 1;
  const keys = ranks.map(rank =>
    isDescending || rank === NO_VALUE_RANK ? lastKey - rank : rank,
  );
  return sortByKeys(fixtures, new Uint32Array(keys));
}

/** A stable, natural sort. Fixtures with no value for the key come last in both directions. */
export function sortFixtures(
  fixtures: readonly PatchFixture[],
  {key, isDescending = false}: SortOrder,
): PatchFixture[] {
  return RANKERS[key].reduceRight(
    (sorted, rankFixtures) =>
      sortByRank(sorted, rankFixtures(sorted), isDescending),
    [...fixtures],
  );
}
