import type {TextRange} from '../markup/Mark';
import type {ScoutBlock} from '../records';

export type LineStyle =
  'paragraph' | 'heading' | 'bullet' | 'unchecked' | 'checked';

export const LINE_PREFIXES: Record<LineStyle, string> = {
  paragraph: '',
  heading: '# ',
  bullet: '• ',
  unchecked: '☐ ',
  checked: '✓ ',
};

/** These also accept pasted Markdown. */
const PREFIX_PATTERNS: [LineStyle, RegExp][] = [
  ['heading', /^#{1,3} /],
  ['unchecked', /^(?:☐|(?:[-*] )?\[ ?\]) /],
  ['checked', /^(?:✓|(?:[-*] )?\[x\]) /i],
  ['bullet', /^[-*•] /],
];

export interface TextSpan extends TextRange {
  text: string;
}

/** The span excludes the line's prefix. */
export interface Line extends TextSpan {
  style: LineStyle;
  prefixStart: number;
}

function splitPlainLines(body: string): Line[] {
  let nextStart = 0;
  return body.split('\n').map(text => {
    const start = nextStart;
    nextStart += text.length + 1;
    return {
      style: 'paragraph',
      text,
      prefixStart: start,
      start,
      end: start + text.length,
    };
  });
}

function applyPrefix(line: Line): Line {
  for (const [style, pattern] of PREFIX_PATTERNS) {
    const prefix = pattern.exec(line.text)?.[0];
    if (prefix) {
      return {
        ...line,
        style,
        text: line.text.slice(prefix.length),
        start: line.start + prefix.length,
      };
    }
  }
  return line;
}

export function parseLines(body: string): Line[] {
  return splitPlainLines(body).map(applyPrefix);
}

/** Only a text block has headings and lists. */
export function getBlockLines({
  kind,
  body,
}: Pick<ScoutBlock, 'kind' | 'body'>): Line[] {
  return kind === 'text' ? parseLines(body) : splitPlainLines(body);
}

export function splitWords(span: TextSpan): TextSpan[] {
  return [...span.text.matchAll(/\S+/g)].map(({0: text, index}) => ({
    text,
    start: span.start + index,
    end: span.start + index + text.length,
  }));
}

/** Returns a block's text on one line, without prefixes. */
export function getPlainText(block: Pick<ScoutBlock, 'kind' | 'body'>): string {
  return getBlockLines(block)
    .map(line => line.text.trim())
    .filter(Boolean)
    .join(' · ');
}
