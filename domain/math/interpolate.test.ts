import {interpolatePairs} from './interpolate';

const PAIRS = [
  [0, 10],
  [2, 20],
  [2, 30],
  [4, 40],
] as const;

test.each([
  ['holds the first value below the range', -1, 10],
  ['is linear between two pairs', 1, 15],
  ['takes the last of the pairs with one x', 2, 30],
  ['holds the last value above the range', 5, 40],
])('%s', (_title, x, expected) => {
  expect(interpolatePairs(PAIRS, x)).toBe(expected);
});
