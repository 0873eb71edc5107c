import deburr from 'lodash-es/deburr';

// ASCII and typographic punctuation and spaces. Letters of every script stay.
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~\u00a0-\u00bf\u2010-\u2035\u2122]+/g;

/** Removes case, accents, punctuation and spaces. Compute it once per item. */
export function createSearchKey(text: string): string {
  return deburr(text).toLowerCase().replace(SEPARATOR_PATTERN, '');
}

export function splitSearchTerms(query: string): string[] {
  return query.split(/\s+/).map(createSearchKey).filter(Boolean);
}

/** Keeps the items whose text has every word of query, in any order. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) {
    return items;
  }
  return items.filter(item => {
    const searchKey = createSearchKey(getText(item));
    return terms.every(term => searchKey.includes(term));
  });
}
