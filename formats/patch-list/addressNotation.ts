import {cleanCell} from './cells';

const ADDRESS_DIGIT_COUNT = 3;
/** MagicQ writes 2/5 as 02-005. The end of a range is never padded more than its start. */
const PADDED_HYPHEN_PATTERN = /^\s*\d{1,2}-0\d\d\s*$/;
const DOTTED_PATTERN = /^(\d+\.)(\d{1,3})$/;

/** A spreadsheet reads grandMA's 1.001, 1.040 and 1.100 as decimals, and saves 1.001, 1.04 and 1.1. */
function hasLostTrailingZeros(cells: string[]): boolean {
  if (!cells.some(cell => /\.0\d\d\s*$/.test(cell))) {
    return false;
  }
  return cells.every(cell => {
    const text = cleanCell(cell);
    return DOTTED_PATTERN.test(text)
      ? !text.endsWith('0')
      : !/[1-9]/.test(text);
  });
}

/** Returns a function that rewrites an address whose meaning only the whole column, cells, shows. */
export function createAddressNormalizer(
  cells: string[],
): (text: string) => string {
  if (cells.some(cell => PADDED_HYPHEN_PATTERN.test(cell))) {
    return text => text.replace(/^(\d+)-(\d+)$/, '$1/$2');
  }
  if (hasLostTrailingZeros(cells)) {
    return text =>
      text.replace(
        DOTTED_PATTERN,
        (_, prefix: string, digits: string) =>
          prefix + digits.padEnd(ADDRESS_DIGIT_COUNT, '0'),
      );
  }
  return text => text;
}
