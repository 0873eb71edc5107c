import {continueList, removeBrokenPrefix, toggleStyleAt} from './editing';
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

test.each([
  ['starts the next bullet', '• a', '• a\n', '• a\n• '],
  [
    'starts an item between two others',
    '• a\n• b',
    '• a\n\n• b',
    '• a\n• \n• b',
  ],
  ['splits an item', '• ab', '• a\nb', '• a\n• b'],
  [
    'follows a checked item with an unchecked one',
    '[x] a',
    '[x] a\n',
    '[x] a\n☐ ',
  ],
  ['ends the list on an empty item', '• a\n• ', '• a\n• \n', '• a\n'],
  ['adds a blank line after a list', '• a\n', '• a\n\n', '• a\n\n'],
  ['does not continue a heading', '# a', '# a\n', '# a\n'],
])('Return %s', (_description, oldBody, newBody, expected) => {
  expect(continueList(oldBody, newBody)).toBe(expected);
});

test('styles only the line at the cursor', () => {
  expect(toggleStyleAt('one\n• two\nthree', 7, 'heading')).toBe(
    'one\n# two\nthree',
  );
});

test('removes a style that the line already has', () => {
  expect(toggleStyleAt('[x] one', 0, 'unchecked')).toBe('one');
});

test('starts an excerpt four words before the match', () => {
  expect(getExcerpt('a b c d e f Panel g', 'panel')).toBe('…c d e f Panel g');
});

test('removes the whole marker on Backspace at the start of an item', () => {
  expect(removeBrokenPrefix('• one\n☐ two', '• one\n☐two')).toBe('• one\ntwo');
});

test('keeps the marker on Backspace inside an item', () => {
  expect(removeBrokenPrefix('• a b', '• ab')).toBe('• ab');
});
