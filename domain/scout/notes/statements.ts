import findLast from 'lodash-es/findLast';
import findLastIndex from 'lodash-es/findLastIndex';
import range from 'lodash-es/range';
import {classifyStatement, isTopicTerm} from './groups';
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
  REFERRING_PRONOUNS,
  SUBJECT_PRONOUNS,
} from './vocabulary';

// Every function here takes lower-case words without punctuation.

const MIN_STATEMENT_LENGTH = 2;
const MIN_VERBLESS_LENGTH = 3;
const MAX_SUBJECT_LENGTH = 6;
const OPENING_PHRASE_PATTERN =
  /^(?:there (?:is|are|was|isn't|aren't|will)|you (?:can|can't|need|have)|make sure|note to self|(?:don't|do not) forget|no (?!longer|more|later|earlier|higher|problem)|nothing)\b/;
/** These open a statement only where the words before them cannot be their subject. */
const SUBJECTLESS_PHRASE_PATTERN =
  /^(?:need|don't|do not|can't|cannot|never|must|got to)\b/;
const QUANTITY_END_PATTERN =
  /(?:\d (?:a|v|kva|kw|[cm]?m|ft|kg|[ap]m)|\d"|-phase)$/;
const COMPOUND_NOUN_PATTERN = /^(?:load|tie|get) (?:in|out)$/;

function isVerb(word: string): boolean {
  return (
    FINITE_VERBS.has(word) ||
    CONTRACTED_VERBS.has(word) ||
    IMPERATIVE_VERBS.has(word)
  );
}

/** Drops the conjunction that joins a statement to the next. */
function trimConjunction(words: string[]): string[] {
  return words.slice(
    0,
    findLastIndex(words, word => !/^(?:and|then|also|plus)$/.test(word)) + 1,
  );
}

function isComplete(words: string[]): boolean {
  const trimmedWords = trimConjunction(words);
  const ending = trimmedWords.slice(-2).join(' ');
  return (
    trimmedWords.length >= MIN_STATEMENT_LENGTH &&
    (!INCOMPLETE_ENDINGS.has(trimmedWords[trimmedWords.length - 1]) ||
      QUANTITY_END_PATTERN.test(ending) ||
      COMPOUND_NOUN_PATTERN.test(ending)) &&
    !/^(?:tell|told|remind) |^to self$/.test(ending)
  );
}

function opensStatement(previousWords: string[], nextWords: string[]): boolean {
  const [word, followingWord] = nextWords;
  const phrase = nextWords.join(' ');
  const previousWord = previousWords[previousWords.length - 1];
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
      !FINITE_VERBS.has(followingWord)
    );
  }
  if (SUBJECTLESS_PHRASE_PATTERN.test(phrase)) {
    return previousWords.some(other => isVerb(other) || other === 'no');
  }
  // A list of facts without verbs: "ceiling 3 m parking for 2 trucks".
  const previousText = previousWords.join(' ');
  return (
    QUANTITY_END_PATTERN.test(previousText) &&
    !/^\d/.test(previousText) &&
    !previousWords.slice(-4).some(other => other === 'the' || isVerb(other)) &&
    isTopicTerm(word) &&
    classifyStatement(word) !== classifyStatement(previousText)
  );
}

/** words run from the start of a statement up to a verb. Returns where that verb's subject starts, if it begins a new statement. */
function findSubjectStart(words: string[]): number | undefined {
  const lastIndex = findLastIndex(words, word => !ADVERBS.has(word));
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
    const previousWords = words.slice(0, index);
    const nextWords = words.slice(index, index + 3);
    const isOpening =
      nextWords.length > 1 &&
      opensStatement(previousWords, nextWords) &&
      isComplete(previousWords);
    const subjectStart = FINITE_VERBS.has(words[index])
      ? findSubjectStart(previousWords)
      : undefined;
    const start = isOpening ? index : subjectStart;
    if (start !== undefined && awaitsMainClause) {
      awaitsMainClause = false;
    } else if (start !== undefined && canSplitAt(start)) {
      return start;
    }
  }
  return words.length;
}

/** Splits a run of speech into statements. With isPunctuated, it splits only after a comma or "and". */
export function splitStatements(text: string, isPunctuated: boolean): string[] {
  const tokens = text.split(' ');
  const words = tokens.map(token => token.toLowerCase().replace(/[,:?]+$/, ''));
  const statements: string[] = [];
  while (tokens.length > 0) {
    const length = measureStatement(
      words,
      index => !isPunctuated || /,$|^and$/.test(tokens[index - 1]),
    );
    const keptLength = trimConjunction(words.splice(0, length)).length;
    statements.push(
      tokens
        .splice(0, length)
        .slice(0, tokens.length > 0 ? keptLength : length)
        .join(' '),
    );
  }
  return statements;
}
