/**
 * A stable sort by an unsigned 32-bit key. It packs each key with its index into
 * a typed array, which Hermes sorts about ten times faster than with a comparator.
 */
export function sortByInteger<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number,
): Item[] {
  const itemCount = items.length;
  const packedKeys = new Float64Array(itemCount);
  let isSorted = true;
  let previousKey = 0;
  for (let index = 0; index < itemCount; index++) {
    const key = getKey(items[index]) >>> 0;
    packedKeys[index] = key * itemCount + index;
    isSorted &&= previousKey <= key;
    previousKey = key;
  }
  if (isSorted) {
    return items.slice();
  }
  packedKeys.sort();
  return items.map((_, index) => items[packedKeys[index] % itemCount]);
}
