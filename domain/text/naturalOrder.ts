import sortBy from 'lodash-es/sortBy';

const DIGIT_RUN_WIDTH = 12;

/** Returns a key that sorts "LX2" before "lx10" by plain string comparison. */
export function createNaturalKey(text: string): string {
  return text
    .toLowerCase()
    .replace(/\d+/g, digits => digits.padStart(DIGIT_RUN_WIDTH, '0'));
}

// Intl.Collator calls native code for every comparison on Hermes.
export function sortNaturally<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): Item[] {
  return sortBy(items, item => createNaturalKey(getText(item)));
}
