const LINE_BREAK_PATTERN = /\r\n?|\n/;
const ELLIPSIS = '…';
/** Absorbs rounding, so that text fits a box of its own measured width. */
const WIDTH_TOLERANCE = 0.01;

/** maxWidth is in the unit that measureWidth returns. */
export interface LineBox {
  maxWidth: number;
  measureWidth: (text: string) => number;
}

function fitsBox(text: string, {maxWidth, measureWidth}: LineBox): boolean {
  return measureWidth(text) <= maxWidth + WIDTH_TOLERANCE;
}

/** Joins pieces into lines of at most maxWidth. A wider piece gets its own line. */
function packLines(
  pieces: string[],
  {maxWidth, measureWidth}: LineBox,
): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const piece of pieces) {
    const width = measureWidth(piece);
    // A space may hang past the end of a line.
    if (
      line !== '' &&
      piece !== ' ' &&
      lineWidth + width > maxWidth + WIDTH_TOLERANCE
    ) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += piece;
    lineWidth += width;
  }
  return [...lines, line.trimEnd()];
}

/** Breaks text at line breaks and spaces, and inside a word that is wider than box. */
export function breakLines(text: string, box: LineBox): string[] {
  if (!LINE_BREAK_PATTERN.test(text) && fitsBox(text, box)) {
    return [text];
  }
  return text.split(LINE_BREAK_PATTERN).flatMap(paragraph => {
    const pieces = paragraph
      .split(/( )/)
      .filter(Boolean)
      .flatMap(word =>
        fitsBox(word, box) ? word : packLines(Array.from(word), box),
      );
    return packLines(pieces, box);
  });
}

/** Shortens text that is wider than box, and ends it with an ellipsis. */
export function truncateLine(text: string, box: LineBox): string {
  if (fitsBox(text, box)) {
    return text;
  }
  const [line] = packLines(Array.from(text), {
    ...box,
    maxWidth: box.maxWidth - box.measureWidth(ELLIPSIS),
  });
  return line + ELLIPSIS;
}
