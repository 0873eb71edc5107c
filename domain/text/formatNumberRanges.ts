/** Returns "1–4, 6" for the integers 1, 2, 3, 4 and 6, in any order and with any repeats. */
export function formatNumberRanges(numbers: readonly number[]): string {
  const ranges: {first: number; last: number}[] = [];
  for (const number of [...new Set(numbers)].sort((a, b) => a - b)) {
    const range = ranges[ranges.length - 1];
    if (range?.last === number - 1) {
      range.last = number;
    } else {
      ranges.push({first: number, last: number});
    }
  }
  return ranges
    .map(({first, last}) => (first === last ? first : `${first}–${last}`))
    .join(', ');
}
