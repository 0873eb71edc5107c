import findLastIndex from 'lodash-es/findLastIndex';
import {isTopicTerm, mentionsTopic} from './groups';
import {NEGATIONS} from './vocabulary';

/** "None of the steel" can precede its head noun. */
const MIN_NEGATED_PHRASE_LENGTH = 5;
const NEGATIVE_SUBJECT_PATTERN = /^(?:none|nothing|neither)$/;
const NEGATED_STATE_PATTERN =
  /^(?:not|isn't|aren't|wasn't|weren't|hasn't|haven't|doesn't|won't)$/;

/**
 * Tells whether a negation in words may extend to the words after them, as in
 * "we can't assume". Splitting there would reverse a statement, so a negation
 * counts as closed only once it has a clear subject or object.
 */
export function hasOpenNegation(words: string[]): boolean {
  const index = findLastIndex(words, word => NEGATIONS.has(word));
  if (index === -1) {
    return false;
  }
  if (
    NEGATIVE_SUBJECT_PATTERN.test(words[index]) &&
    words.length - index < MIN_NEGATED_PHRASE_LENGTH
  ) {
    return true;
  }
  const hasSubject =
    NEGATED_STATE_PATTERN.test(words[index]) &&
    words.slice(0, index).some(isTopicTerm);
  const negatedText = words.slice(index).join(' ');
  const hasObject =
    mentionsTopic(negatedText) || /\b(?:it|them|there)\b/.test(negatedText);
  return !hasSubject && !hasObject;
}
