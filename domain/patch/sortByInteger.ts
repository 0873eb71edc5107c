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
  for (let index = 0; index < itemCount; index++) {
    packedKeys[index] = (getKey(items[index]) >>> 0) * itemCount + index;
  }
  packedKeys.sort();
  return items.map((_, index) => items[packedKeys[index] % itemCount]);
}
