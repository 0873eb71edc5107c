const RANGE_OPERATOR_PATTERN = /\s*(?:[-–>]|thru|to)\s*/gi;
const LIST_SEPARATOR_PATTERN = /[\s,;+]+/;
const RANGE_PATTERN = /^\d+(-\d*)?$/;

/** Includes both ends. */
type NumberRange = [min: number, max: number];

/** Parses `1-12, 20` or `1 thru 12 + 20`. A range without an end is its start. Returns null for other text. */
export function parseNumberRanges(text: string): NumberRange[] | null {
  const terms = text
    .replace(RANGE_OPERATOR_PATTERN, '-')
    .split(LIST_SEPARATOR_PATTERN)
    .filter(Boolean);
  if (terms.length === 0 || !terms.every(term => RANGE_PATTERN.test(term))) {
    return null;
  }
  return terms.map(term => {
    const ends = term.split('-').filter(Boolean).map(Number);
    return [Math.min(...ends), Math.max(...ends)];
  });
}
