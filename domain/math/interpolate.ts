import sortedLastIndexBy from 'lodash-es/sortedLastIndexBy';

/** Interpolates linearly between [x, y] pairs whose x never falls, and holds the end values outside them. */
export function interpolatePairs(
  pairs: readonly (readonly [number, number])[],
  x: number,
): number {
  const upperIndex = sortedLastIndexBy(pairs, [x, 0], pair => pair[0]);
  if (upperIndex === 0 || upperIndex === pairs.length) {
    return pairs[upperIndex === 0 ? 0 : pairs.length - 1][1];
  }
  const [lowerX, lowerY] = pairs[upperIndex - 1];
  const [upperX, upperY] = pairs[upperIndex];
  return lowerY + ((x - lowerX) / (upperX - lowerX)) * (upperY - lowerY);
}
