import fc from 'fast-check';
import {breakLines, truncateLine} from './lineBreaking';

const FIVE_CHARACTER_BOX = {
  maxWidth: 5,
  measureWidth: (text: string) => Array.from(text).length,
};

test.each([
  ['12 34 567', ['12 34', '567']],
  ['12345678', ['12345', '678']],
  ['1\r\n\n2', ['1', '', '2']],
  ['💡💡💡💡💡💡', ['💡💡💡💡💡', '💡']],
])('breaks %j into lines of five characters', (text, expected) => {
  expect(breakLines(text, FIVE_CHARACTER_BOX)).toEqual(expected);
});

test('keeps every visible character, in order', () => {
  fc.assert(
    fc.property(fc.string({maxLength: 40}), text => {
      const joinedLines = breakLines(text, FIVE_CHARACTER_BOX).join('');

      expect(joinedLines.replace(/ /g, '')).toBe(text.replace(/ /g, ''));
    }),
    {seed: 6},
  );
});

test.each([
  ['12345', '12345'],
  ['123456', '1234…'],
])('truncates %j to %j', (text, expected) => {
  expect(truncateLine(text, FIVE_CHARACTER_BOX)).toBe(expected);
});
