import type {TextRange} from '../markup/Mark';
import {LINE_PREFIXES, parseLines, type Line, type LineStyle} from './lines';

/** The range is that of the replaced characters in the old text. */
export interface TextEdit extends TextRange {
  insertedText: string;
}

/** Returns the single replacement that turns oldText into newText. */
export function findTextEdit(oldText: string, newText: string): TextEdit {
  const sharedLength = Math.min(oldText.length, newText.length);
  let start = 0;
  while (start < sharedLength && oldText[start] === newText[start]) {
    start += 1;
  }
  let suffixLength = 0;
  while (
    start + suffixLength < sharedLength &&
    oldText[oldText.length - suffixLength - 1] ===
      newText[newText.length - suffixLength - 1]
  ) {
    suffixLength += 1;
  }
  return {
    start,
    end: oldText.length - suffixLength,
    insertedText: newText.slice(start, newText.length - suffixLength),
  };
}

function findLineAt(body: string, index: number): Line {
  const lines = parseLines(body);
  return lines.find(line => index <= line.end) ?? lines[lines.length - 1];
}

export function setLineStyle(
  body: string,
  line: Line,
  style: LineStyle,
): string {
  return (
    body.slice(0, line.prefixStart) +
    LINE_PREFIXES[style] +
    body.slice(line.start)
  );
}

/** A checked item counts as an unchecked one, since both belong to a checklist. */
export function getStyleAt(body: string, index: number): LineStyle {
  const {style} = findLineAt(body, index);
  return style === 'checked' ? 'unchecked' : style;
}

/** Gives the line at index that style, or removes it from a line that has it. */
export function toggleStyleAt(
  body: string,
  index: number,
  style: LineStyle,
): string {
  const nextStyle = getStyleAt(body, index) === style ? 'paragraph' : style;
  return setLineStyle(body, findLineAt(body, index), nextStyle);
}

/** After Return in a list, starts the next item. Return on an empty item ends the list. */
export function continueList(oldBody: string, newBody: string): string {
  const {start, end, insertedText} = findTextEdit(oldBody, newBody);
  if (insertedText !== '\n' || start !== end) {
    return newBody;
  }
  // Beside existing line breaks, the new one is taken to be the first.
  const breakIndex = oldBody.slice(0, start).replace(/\n$/, '').length;
  const line = findLineAt(oldBody, breakIndex);
  const style = getStyleAt(oldBody, breakIndex);
  const isOnBlankLine =
    findLineAt(oldBody, start).prefixStart === findLineAt(oldBody, start).end;
  if (
    isOnBlankLine ||
    breakIndex < line.start ||
    (style !== 'bullet' && style !== 'unchecked')
  ) {
    return newBody;
  }
  return line.text === ''
    ? setLineStyle(oldBody, line, 'paragraph')
    : `${oldBody.slice(0, breakIndex)}\n${LINE_PREFIXES[style]}${oldBody.slice(breakIndex)}`;
}

/** After Backspace deletes the space that ends a line's prefix, removes the rest of that prefix. */
export function removeBrokenPrefix(oldBody: string, newBody: string): string {
  const {start, end, insertedText} = findTextEdit(oldBody, newBody);
  const line = findLineAt(oldBody, start);
  return insertedText === '' && end === start + 1 && end === line.start
    ? setLineStyle(oldBody, line, 'paragraph')
    : newBody;
}
