import {
  deleteBeforeSegment,
  replaceSegmentText,
  splitSegments,
  toggleStyle,
  type EditorState,
} from './editing';
import {getExcerpt} from './excerpt';
import {parseLines} from './lines';

test('reads typed and pasted line prefixes', () => {
  const lines = parseLines('## Power\n- 200 A\n* [X] Tie in\n[] Ramps\n-5 dB');

  expect(lines.map(({style, text}) => [style, text])).toEqual([
    ['heading', 'Power'],
    ['bullet', '200 A'],
    ['checked', 'Tie in'],
    ['unchecked', 'Ramps'],
    ['paragraph', '-5 dB'],
  ]);
});

function markCursor({body, cursorIndex}: EditorState): string {
  return `${body.slice(0, cursorIndex)}|${body.slice(cursorIndex)}`;
}

test('groups consecutive paragraphs into one segment', () => {
  const segments = splitSegments('# a\nb\n\nc\n• d\n• e');

  expect(segments.map(({text}) => text)).toEqual(['a', 'b\n\nc', 'd', 'e']);
});

test.each([
  ['starts the next bullet', '• a', 'a\n', '• a\n• |'],
  ['starts an item between two others', '• a\n• b', 'a\n', '• a\n• |\n• b'],
  ['splits an item', '• ab', 'a\nb', '• a\n• |b'],
  ['starts an unchecked item after a checked one', '✓ a', 'a\n', '✓ a\n☐ |'],
  ['continues a list after an autocorrection', '• teh', 'the\n', '• the\n• |'],
  ['ends the list on an empty item', '• ', '\n', '|'],
  ['starts a paragraph after a heading', '# a', 'a\n', '# a\n|'],
  [
    'keeps the check mark of the item that it precedes',
    '✓ a',
    '\na',
    '☐ \n✓ |a',
  ],
  ['keeps the heading that it precedes', '# a', '\na', '\n# |a'],
  ['adds a line to a paragraph', 'a', 'a\n', 'a\n|'],
])('Return %s', (_description, body, text, expected) => {
  const [segment] = splitSegments(body);

  expect(markCursor(replaceSegmentText(body, segment, text))).toBe(expected);
});

test.each([
  ['removes the style of a list item', '• a\n☐ b', '• a\n|b'],
  ['joins a paragraph to the line above', '• a\nb', '• a|b'],
  ['changes nothing on the first paragraph', 'a', '|a'],
])('Backspace at the start %s', (_description, body, expected) => {
  const segment = splitSegments(body).at(-1)!;

  expect(markCursor(deleteBeforeSegment(body, segment))).toBe(expected);
});

test('styles only the line at the cursor', () => {
  const state = {body: 'one\ntwo\nthree', cursorIndex: 5};

  expect(markCursor(toggleStyle(state, 'heading'))).toBe('one\n# t|wo\nthree');
});

test('removes a style that the line already has', () => {
  const state = {body: '[x] one', cursorIndex: Infinity};

  expect(markCursor(toggleStyle(state, 'unchecked'))).toBe('one|');
});

test('starts an excerpt four words before the match', () => {
  expect(getExcerpt('a b c d e f Panel g', 'panel')).toBe('…c d e f Panel g');
});
