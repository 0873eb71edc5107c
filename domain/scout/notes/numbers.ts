const SMALL_NUMBERS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const DIGIT = `(?:${SMALL_NUMBERS.slice(1, 10).join('|')})\\b`;
const ANY_DIGIT = `(?:${DIGIT}|oh\\b|zero\\b)`;
// In "sixty three phase" and "two hundred three phase", the three belongs to the phase.
const LAST_DIGIT = `(?!three[ -]phase)${DIGIT}`;
const BELOW_HUNDRED = `(?:(?:${TENS.join('|')})(?:[ -]${LAST_DIGIT})?|${SMALL_NUMBERS.slice(10).join('|')}|${LAST_DIGIT})\\b`;
const HUNDREDS = `(?:(?:${BELOW_HUNDRED}|a) )?hundred\\b(?: (?!${DIGIT} ${DIGIT})(?:and )?${BELOW_HUNDRED}(?! hundred))?`;
const BELOW_THOUSAND = `(?:${HUNDREDS}|${BELOW_HUNDRED})`;
const THOUSANDS = `(?:(?:${BELOW_THOUSAND}|a) )?thousand\\b(?: (?:and )?${BELOW_THOUSAND}(?! thousand))?`;
const NUMBER_PATTERN = new RegExp(
  `\\b(${THOUSANDS}|${BELOW_THOUSAND}|zero\\b)(?: point((?: ${ANY_DIGIT})+| ${BELOW_HUNDRED}))?`,
  'gi',
);

/** "A couple of 100 ft" would read as two lengths. */
const VAGUE_COUNT_PATTERN =
  /(?:few|several|couple|couple of) (?:hundred|thousand)$/i;
const VAGUE_COUNT_LENGTH = 'couple of '.length;

function getWordValue(word: string): number {
  const tensIndex = TENS.indexOf(word);
  return tensIndex === -1
    ? Math.max(0, SMALL_NUMBERS.indexOf(word))
    : (tensIndex + 2) * 10;
}

function parseInteger(words: string): number {
  let thousands = 0;
  let remainder = 0;
  for (const word of words.toLowerCase().split(/[ -]/)) {
    if (word === 'thousand') {
      thousands = (remainder || 1) * 1000;
      remainder = 0;
    } else if (word === 'hundred') {
      remainder = (remainder || 1) * 100;
    } else {
      remainder += getWordValue(word);
    }
  }
  return thousands + remainder;
}

/** Reads both "two five" and "twenty five". */
function parseDecimals(words: string): string {
  const parts =
    words.match(new RegExp(`${BELOW_HUNDRED}|${ANY_DIGIT}`, 'gi')) ?? [];
  return parts.map(parseInteger).join('');
}

/**
 * Writes spoken numbers as digits. "One" alone is often a pronoun, so it is
 * converted only where the text after it matches quantityPattern.
 */
export function convertNumberWords(
  text: string,
  quantityPattern: RegExp,
): string {
  return text.replace(
    NUMBER_PATTERN,
    (
      words: string,
      integer: string,
      decimals: string | undefined,
      index: number,
    ) => {
      const followingText = text.slice(index + words.length);
      const isPronoun =
        words.toLowerCase() === 'one' &&
        !quantityPattern.test(followingText) &&
        followingText.search(NUMBER_PATTERN) !== 1;
      if (
        isPronoun ||
        VAGUE_COUNT_PATTERN.test(
          text.slice(0, index).slice(-VAGUE_COUNT_LENGTH) + words,
        )
      ) {
        return words;
      }
      return (
        parseInteger(integer) + (decimals ? `.${parseDecimals(decimals)}` : '')
      );
    },
  );
}
