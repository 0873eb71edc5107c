import {createSearchKey, splitSearchTerms} from '../../text/search';

const LEADING_WORD_COUNT = 4;

/** Returns text from shortly before the first word that matches query. */
export function getExcerpt(text: string, query: string): string {
  const terms = splitSearchTerms(query);
  const words = text.split(' ');
  const matchIndex = words.findIndex(word =>
    terms.some(term => createSearchKey(word).includes(term)),
  );
  return matchIndex > LEADING_WORD_COUNT
    ? `…${words.slice(matchIndex - LEADING_WORD_COUNT).join(' ')}`
    : text;
}
