import truncate from 'lodash-es/truncate';
import {createSearchKey, splitSearchTerms} from '../../text/search';
import type {ScoutBlock} from '../records';
import {getPlainText} from './lines';

const LEADING_WORD_COUNT = 4;
const MAX_TITLE_LENGTH = 60;

/** Returns the start of a block's text, on one line. */
export function getBlockTitle(block: ScoutBlock): string {
  return truncate(getPlainText(block), {
    length: MAX_TITLE_LENGTH,
    omission: '…',
    separator: ' ',
  });
}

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
