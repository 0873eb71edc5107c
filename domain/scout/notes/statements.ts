import dropRightWhile from 'lodash-es/dropRightWhile';
import findLast from 'lodash-es/findLast';
import findLastIndex from 'lodash-es/findLastIndex';
import range from 'lodash-es/range';
import {classifyStatement, isTopicTerm} from './groups';
import {hasOpenNegation} from './negation';
import {
  ADVERBS,
  CONDITION_WORDS,
  CONTRACTED_VERBS,
  DETERMINERS,
  FINITE_VERBS,
  IMPERATIVE_VERBS,
  INCOMPLETE_ENDINGS,
  MODIFIERS,
  NEGATIONS,
  PARTICLES,
  PLURAL_VERBS,
  REFERRING_PRONOUNS,
  SUBJECT_PRONOUNS,
} from './vocabulary';

// A word here is in lower case with no punctuation. A number and its unit are one word.

const MIN_STATEMENT_LENGTH = 2;
const MIN_VERBLESS_LENGTH = 3;
const MAX_SUBJECT_LENGTH = 6;
const LOOKAHEAD_LENGTH = 3;
const SHORT_CLAUSE_LENGTH = 5;
/** Keeps the time linear in speech that has no recognizable statement. */
const LOOKBEHIND_LENGTH = 60;
const TOKEN_PATTERN = /\d\S* (?:[AVWK]|kVA|kW|[cm]?m|ft|kg|[ap]m)\b\S*|\S+/g;
const OPENING_PHRASE_PATTERN =
  /^(?:there (?:is|are|was|isn't|aren't|will)|you (?:can|can't|need|have)|they've got|make sure|note to self|(?:don't|do not) forget|no (?!longer|more|later|earlier|higher|lower|closer|further|less|problem|wait\b|sorry)|nothing|none)\b/;
const TRAILING_PHRASE_PATTERN = /^i (?:think|guess|reckon|believe|hope)$/;
/** These open a statement only where the words before them cannot be their subject. */
const SUBJECTLESS_PHRASE_PATTERN =
  /^(?:need|don't|do not|can't|cannot|never|must|got to)\b/;
const HEADING_PHRASE_PATTERN =
  /^(?:parking|power|access|rigging|cable run|load in|sunrise|sunset) (?:on|in|at|for|from|through|via|off)\b|^ceiling height\b/;
/** Two words that need a third, such as "tell Sam" or "the ninth". */
const INCOMPLETE_PHRASE_PATTERN =
  /^(?:tell|told|remind) |^to self$|^(?:the|an?) (?:first|second|third|(?:four|fif|six|seven|eigh|nin|ten|\d+)th|\w{3,}ed)$/;
const QUANTITY_PATTERN = /\d |\d"|-phase$/;
const COMPOUND_NOUN_PATTERN = /^(?:load|tie|get) (?:in|out)$/;
/** "Ceiling's 3 m" has a verb, and "owner's dog" has none. */
const CONTRACTED_IS_PATTERN =
  /'s (?:\d|(?:an?|the|in|on|at|by|not|no|only|about|maybe|too|all|fine|good)$)/;

function isVerb(word: string): boolean {
  return (
    FINITE_VERBS.has(word) ||
    CONTRACTED_VERBS.has(word) ||
    IMPERATIVE_VERBS.has(word)
  );
}

function mayBeSubject(word: string, nextWord: string): boolean {
  return PLURAL_VERBS.has(nextWord)
    ? word.endsWith('s')
    : FINITE_VERBS.has(nextWord) ||
        CONTRACTED_IS_PATTERN.test(`${word} ${nextWord}`);
}

/** Drops the conjunction that joins a statement to the next. */
function trimConjunction(words: string[]): string[] {
  return words.slice(
    0,
    findLastIndex(words, word => !/^(?:and|then|also|plus)$/.test(word)) + 1,
  );
}

function isComplete(words: string[]): boolean {
  const trimmedWords = dropRightWhile(trimConjunction(words), word =>
    ADVERBS.has(word),
  );
  const ending = trimmedWords.slice(-2).join(' ');
  return (
    trimmedWords.length >= MIN_STATEMENT_LENGTH &&
    (!INCOMPLETE_ENDINGS.has(trimmedWords[trimmedWords.length - 1]) ||
      COMPOUND_NOUN_PATTERN.test(ending)) &&
    !INCOMPLETE_PHRASE_PATTERN.test(ending)
  );
}

/** Finds the next item in a list of facts without verbs: "ceiling 3 m parking for 2 trucks". */
function opensListItem(previousWords: string[], nextWords: string[]): boolean {
  const previousWord = previousWords[previousWords.length - 1];
  const followsQuantity =
    QUANTITY_PATTERN.test(previousWord) &&
    !/^\d/.test(previousWords[0]) &&
    !previousWords
      .slice(-4)
      .some(word => DETERMINERS.has(word) || isVerb(word)) &&
    isTopicTerm(nextWords[0]) &&
    classifyStatement(previousWord) !== classifyStatement(nextWords[0]);
  const hasHeading =
    HEADING_PHRASE_PATTERN.test(nextWords.join(' ')) &&
    !MODIFIERS.has(previousWord) &&
    !isVerb(previousWord);
  if (!followsQuantity && !hasHeading) {
    return false;
  }
  const previousGroup = classifyStatement(previousWords.join(' '));
  return (
    previousGroup !== 'other' &&
    previousGroup !== classifyStatement(nextWords.join(' '))
  );
}

function opensStatement(previousWords: string[], nextWords: string[]): boolean {
  const [word, secondWord, thirdWord] = nextWords;
  const phrase = nextWords.join(' ');
  const previousWord = previousWords[previousWords.length - 1];
  if (secondWord === undefined || TRAILING_PHRASE_PATTERN.test(phrase)) {
    return false;
  }
  if (SUBJECT_PRONOUNS.has(word) || OPENING_PHRASE_PATTERN.test(phrase)) {
    return true;
  }
  if (IMPERATIVE_VERBS.has(word)) {
    // In "don't call and ask", the negation covers both verbs.
    const sharesNegation =
      previousWord === 'and' &&
      previousWords.some(other => NEGATIONS.has(other));
    return (
      !sharesNegation &&
      previousWord !== 'crew' &&
      !FINITE_VERBS.has(secondWord)
    );
  }
  if (SUBJECTLESS_PHRASE_PATTERN.test(phrase)) {
    return (
      previousWords.some(other => isVerb(other) || other === 'no') ||
      (IMPERATIVE_VERBS.has(thirdWord) && !mayBeSubject(previousWord, word))
    );
  }
  return opensListItem(previousWords, nextWords);
}

/** words end before a verb. Returns the index of that verb's subject, if the subject begins a new statement. */
function findSubjectStart(words: string[]): number | undefined {
  const lastIndex = findLastIndex(
    words,
    word => !ADVERBS.has(word) && word !== 'never',
  );
  const isCompound = COMPOUND_NOUN_PATTERN.test(
    words.slice(lastIndex - 1, lastIndex + 1).join(' '),
  );
  const nounIndex = isCompound ? lastIndex - 1 : lastIndex;
  const noun = words[nounIndex];
  const verbIndex = findLastIndex(words.slice(0, nounIndex), isVerb);
  const hasVerb = verbIndex !== -1;
  if (
    REFERRING_PRONOUNS.has(noun) ||
    (INCOMPLETE_ENDINGS.has(noun) && !isCompound) ||
    (!hasVerb && DETERMINERS.has(words[0]))
  ) {
    return undefined;
  }
  const minIndex = Math.max(
    hasVerb ? verbIndex + 1 : MIN_VERBLESS_LENGTH,
    nounIndex - MAX_SUBJECT_LENGTH,
  );
  const starts = range(minIndex, nounIndex + 1, 1).filter(index =>
    isComplete(words.slice(0, index)),
  );
  const hasOnlyModifiers = (index: number) =>
    words.slice(index, nounIndex).every(word => MODIFIERS.has(word));
  // In "outside the window panel is", "the window" is an object and no part of the subject.
  const mayStartObject = (index: number) =>
    index === verbIndex + 1 || PARTICLES.has(words[index - 1]);
  return (
    findLast(
      starts,
      index =>
        DETERMINERS.has(words[index]) &&
        (!mayStartObject(index) || hasOnlyModifiers(index + 1)),
    ) ?? starts.find(hasOnlyModifiers)
  );
}

/** Returns the index at which a new statement begins, if the word at index reveals one. */
function findStatementStart(
  words: string[],
  index: number,
): number | undefined {
  const offset = Math.max(0, index - LOOKBEHIND_LENGTH);
  const previousWords = words.slice(offset, index);
  const subjectStart = mayBeSubject(words[index - 1], words[index])
    ? findSubjectStart(previousWords)
    : undefined;
  const hasClearSubject =
    subjectStart !== undefined && DETERMINERS.has(previousWords[subjectStart]);
  if (
    !hasClearSubject &&
    opensStatement(
      previousWords,
      words.slice(index, index + LOOKAHEAD_LENGTH),
    ) &&
    isComplete(previousWords)
  ) {
    return index;
  }
  return subjectStart === undefined ? undefined : offset + subjectStart;
}

/** A clause such as "and we can't dim them" means nothing without the one before it. */
function refersBack(words: string[], start: number): boolean {
  return (
    words[start - 1] === 'and' &&
    words
      .slice(start, start + SHORT_CLAUSE_LENGTH)
      .some(word => word === 'it' || word === 'them')
  );
}

/** Returns the number of words in the first statement. */
function measureStatement(
  words: string[],
  canSplitAt: (index: number) => boolean,
): number {
  // "If it rains we need a tent" and "in the kitchen we need a lamp" are each one statement.
  let awaitsMainClause =
    CONDITION_WORDS.has(words[0]) ||
    /^(?:in|on|at|for|after|before)$/.test(words[0]);
  for (let index = MIN_STATEMENT_LENGTH; index < words.length; index++) {
    const start = findStatementStart(words, index);
    if (start !== undefined && awaitsMainClause) {
      awaitsMainClause = false;
    } else if (
      start !== undefined &&
      canSplitAt(start) &&
      !refersBack(words, start) &&
      !hasOpenNegation(words.slice(0, start))
    ) {
      return start;
    }
  }
  return words.length;
}

/** Splits a run of speech into statements. With isPunctuated, it splits only after a comma or "and". */
export function splitStatements(text: string, isPunctuated: boolean): string[] {
  const tokens = [...(text.match(TOKEN_PATTERN) ?? [])];
  const words = tokens.map(token => token.toLowerCase().replace(/[,:?]+$/, ''));
  const statements: string[] = [];
  while (tokens.length > 0) {
    const length = measureStatement(
      words,
      index => !isPunctuated || /,$|^and$/.test(tokens[index - 1]),
    );
    const statementTokens = tokens.splice(0, length);
    const statementWords = words.splice(0, length);
    const keptLength =
      tokens.length > 0 ? trimConjunction(statementWords).length : length;
    statements.push(statementTokens.slice(0, keptLength).join(' '));
  }
  return statements;
}
