/** What exporters write in a cell that has no value. */
const EMPTY_MARKERS = new Set(['-', '–', '—', '(-)', 'null', 'NULL']);
/** The apostrophe that keeps a spreadsheet from running text as a formula. */
const FORMULA_GUARD_PATTERN = /^'(?=\s*[=+\-@]|[\t\n])/;
/** The wrapper that keeps a spreadsheet from turning 1/12 into a date. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;
const NO_BREAK_SPACE_PATTERN = /\u00a0/g;
const FORMATTED_INTEGER_PATTERN = /^\d+([.,]0+|([.,]\d+)?e\+\d+)$/i;

export function cleanCell(cell: string | undefined): string {
  const text = cell?.trim();
  return !text || EMPTY_MARKERS.has(text)
    ? ''
    : text
        .replace(TEXT_FORMULA_PATTERN, '$1')
        .replace(FORMULA_GUARD_PATTERN, '')
        .replace(NO_BREAK_SPACE_PATTERN, ' ');
}

export function getCellText(
  cells: string[],
  columnIndex: number | undefined,
): string {
  return columnIndex === undefined ? '' : cleanCell(cells[columnIndex]);
}

/** Turns 17.0, 1.7E+01 and full-width digits into 17. Other text, such as 1.10, stays. */
export function normalizeNumber(text: string): string {
  const asciiText = text.normalize('NFKC');
  return FORMATTED_INTEGER_PATTERN.test(asciiText)
    ? `${Number(asciiText.replace(',', '.'))}`
    : asciiText;
}
