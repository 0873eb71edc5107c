import {
  splitWords,
  type Line,
  type LineStyle,
  type TextSpan,
} from '../../domain/scout/text/lines';
import type {Pdf} from '../pdf/Pdf';
import {measureText, wrapText, type TextStyle} from '../pdf/text';

export const BODY_LINE_HEIGHT = 16;
const BODY_SIZE = 11;
const HEADING_SIZE = 12.5;
const HEADING_TOP_MARGIN = 5;
const INDENTS: Record<LineStyle, number> = {
  paragraph: 0,
  heading: 0,
  bullet: 13,
  unchecked: 17,
  checked: 17,
};

/** x is measured from the left of the text. */
export interface PositionedWord extends TextSpan {
  x: number;
  width: number;
}

export interface TextRow {
  /** Set on the first row of a line. */
  marker?: LineStyle;
  style: TextStyle;
  topMargin: number;
  words: PositionedWord[];
}

function splitLongWord(
  word: TextSpan,
  style: TextStyle,
  maxWidth: number,
): TextSpan[] {
  let end = word.start;
  return wrapText(word.text, style, maxWidth).map(text => {
    end += text.length;
    return {text, start: end - text.length, end};
  });
}

function layOutLine(pdf: Pdf, line: Line, maxWidth: number): TextRow[] {
  const isHeading = line.style === 'heading';
  const style = isHeading
    ? {typeface: pdf.bold, size: HEADING_SIZE}
    : {typeface: pdf.regular, size: BODY_SIZE};
  const indent = INDENTS[line.style];
  const topMargin = isHeading && line.prefixStart > 0 ? HEADING_TOP_MARGIN : 0;
  const rows: TextRow[] = [{marker: line.style, style, topMargin, words: []}];
  let x = indent;
  for (const word of splitWords(line).flatMap(span =>
    splitLongWord(span, style, maxWidth - indent),
  )) {
    const width = measureText(word.text, style);
    if (x > indent && x + width > maxWidth) {
      rows.push({style, topMargin: 0, words: []});
      x = indent;
    }
    rows[rows.length - 1].words.push({...word, x, width});
    x += width + measureText(' ', style);
  }
  return rows;
}

/** Wraps lines into rows, and keeps each word's position so that markup can find it. */
export function layOutText(
  pdf: Pdf,
  lines: Line[],
  maxWidth: number,
): TextRow[] {
  return lines.flatMap(line => layOutLine(pdf, line, maxWidth));
}
