const DIGIT_BITS = 9;
const DIGIT_MASK = 2 ** DIGIT_BITS - 1;

/** One stable counting pass. Returns indexes, ordered by the digit of their key at shift. */
function sortByDigit(
  indexes: Uint32Array,
  keys: Uint32Array,
  shift: number,
): Uint32Array {
  const count = keys.length;
  const offsets = new Uint32Array(DIGIT_MASK + 2);
  for (let index = 0; index < count; index++) {
    offsets[((keys[index] >>> shift) & DIGIT_MASK) + 1]++;
  }
  for (let digit = 1; digit <= DIGIT_MASK; digit++) {
    offsets[digit] += offsets[digit - 1];
  }
  const sortedIndexes = new Uint32Array(count);
  for (let position = 0; position < count; position++) {
    const index = indexes[position];
    sortedIndexes[offsets[(keys[index] >>> shift) & DIGIT_MASK]++] = index;
  }
  return sortedIndexes;
}

/** Returns the indexes of keys in ascending order of key. It is a stable radix sort, in linear time. */
export function sortIndexesByKey(keys: Uint32Array): Uint32Array {
  const count = keys.length;
  let indexes: Uint32Array = new Uint32Array(count);
  let isSorted = true;
  let maxKey = 0;
  for (let index = 0; index < count; index++) {
    indexes[index] = index;
    if (keys[index] < maxKey) {
      isSorted = false;
    } else {
      maxKey = keys[index];
    }
  }
  for (let shift = 0; !isSorted && 2 ** shift <= maxKey; shift += DIGIT_BITS) {
    indexes = sortByDigit(indexes, keys, shift);
  }
  return indexes;
}

/** keys holds the key of each item. */
export function sortByKeys<Item>(
  items: readonly Item[],
  keys: Uint32Array,
): Item[] {
  const indexes = sortIndexesByKey(keys);
  return items.map((_, position) => items[indexes[position]]);
}

/** A stable sort by an unsigned 32-bit key. A comparator is about ten times slower on Hermes. */
export function sortByInteger<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number,
): Item[] {
  const count = items.length;
  const keys = new Uint32Array(count);
  for (let index = 0; index < count; index++) {
    keys[index] = getKey(items[index]);
  }
  return sortByKeys(items, keys);
}
