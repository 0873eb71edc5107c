import type {TextRange} from '../markup/Mark';
import {LINE_PREFIXES, parseLines, type Line, type LineStyle} from './lines';

/** The range is that of the replaced characters in the old text. */
interface TextEdit extends TextRange {
  insertedText: string;
}

export interface EditorState {
  body: string;
  cursorIndex: number;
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

function setLineStyle(body: string, line: Line, style: LineStyle): string {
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

/** Gives the line at the cursor that style, or removes it from a line that has it. */
export function toggleStyle(
  {body, cursorIndex}: EditorState,
  style: LineStyle,
): EditorState {
  const line = findLineAt(body, cursorIndex);
  const isRemoved = getStyleAt(body, cursorIndex) === style;
  const nextBody = setLineStyle(body, line, isRemoved ? 'paragraph' : style);
  return {
    body: nextBody,
    cursorIndex:
      Math.min(cursorIndex, line.end) + nextBody.length - body.length,
  };
}

/** Returns the text of each input of the note editor: one styled line, or consecutive paragraphs. */
export function splitSegments(body: string): Line[] {
  const segments: Line[] = [];
  for (const line of parseLines(body)) {
    const previous = segments[segments.length - 1];
    if (line.style === 'paragraph' && previous?.style === 'paragraph') {
      previous.text += `\n${line.text}`;
      previous.end = line.end;
    } else {
      segments.push(line);
    }
  }
  return segments;
}

/** Return in a list starts the next item, and Return on an empty styled line removes its style. */
export function replaceSegmentText(
  body: string,
  segment: Line,
  text: string,
): EditorState {
  const {start, end, insertedText} = findTextEdit(segment.text, text);
  if (text === '\n' && segment.style !== 'paragraph') {
    return {
      body: body.slice(0, segment.prefixStart) + body.slice(segment.end),
      cursorIndex: segment.prefixStart,
    };
  }
  const style = getStyleAt(body, segment.start);
  const newLinePrefix = style === 'heading' ? '' : LINE_PREFIXES[style];
  if (text === `\n${segment.text}` && style !== 'paragraph') {
    // The new line goes above, so that the text keeps its heading style or check mark.
    const newLine = `${newLinePrefix}\n`;
    const {prefixStart} = segment;
    return {
      body: body.slice(0, prefixStart) + newLine + body.slice(prefixStart),
      cursorIndex: segment.start + newLine.length,
    };
  }
  // Autocorrection can replace the last word in the same change as Return.
  const head =
    body.slice(0, segment.start + start) +
    insertedText +
    (insertedText.endsWith('\n') ? newLinePrefix : '');
  return {
    body: head + body.slice(segment.start + end),
    cursorIndex: head.length,
  };
}

/** Backspace at the start of a segment removes its style, or else joins it to the line above. */
export function deleteBeforeSegment(body: string, segment: Line): EditorState {
  const cursorIndex =
    segment.style === 'paragraph'
      ? Math.max(0, segment.start - 1)
      : segment.prefixStart;
  return {
    body: body.slice(0, cursorIndex) + body.slice(segment.start),
    cursorIndex,
  };
}

export function toggleChecked(body: string, line: Line): string {
  return setLineStyle(
    body,
    line,
    line.style === 'checked' ? 'unchecked' : 'checked',
  );
}
