import fc from 'fast-check';
import {
  appendKey,
  deleteLastKey,
  parseKeypadLine,
  type KeypadLine,
  type KeypadOperator,
  type KeypadResult,
} from './keypad';

test.each<[KeypadLine, KeypadResult]>([
  [[1, 'thru', 3, 'at', 50], {addresses: [1, 2, 3], value: 128}],
  [[3, 'thru', 1, 'full'], {addresses: [1, 2, 3], value: 255}],
  [[512, 'at', 'full'], {addresses: [512], value: 255}],
  [
    [1, 'thru', 3, 'minus', 2, 'plus', 9, 'at', 0],
    {addresses: [1, 3, 9], value: 0},
  ],
  [[0, 'full'], {error: 'channelRange'}],
  [[1, 'thru', 513, 'full'], {error: 'channelRange'}],
  [[1, 'at', 101], {error: 'levelRange'}],
  [[1, 'thru', 'at', 5], {error: 'incomplete'}],
  [[], {error: 'incomplete'}],
])('parses %j in percent', (line, expected) => {
  expect(parseKeypadLine(line, 'percent')).toEqual(expected);
});

test('takes a DMX value when the unit is decimal', () => {
  expect(parseKeypadLine([7, 'at', 200], 'decimal')).toEqual({
    addresses: [7],
    value: 200,
  });
});

test('joins digits into one number', () => {
  expect(appendKey([1, 'thru', 1], 2)).toEqual([1, 'thru', 12]);
});

test('deletes one digit at a time', () => {
  expect(deleteLastKey([1, 'thru', 12])).toEqual([1, 'thru', 1]);
});

test('gives valid slots or an error for any keys', () => {
  const operators: KeypadOperator[] = ['thru', 'plus', 'minus', 'at', 'full'];
  const key = fc.oneof(fc.nat(9), fc.nat(9), fc.constantFrom(...operators));

  fc.assert(
    fc.property(fc.array(key), keys => {
      const result = parseKeypadLine(
        keys.reduce<KeypadLine>(appendKey, []),
        'percent',
      );
      return (
        'error' in result ||
        (result.value <= 255 &&
          result.addresses.every(slot => slot >= 1 && slot <= 512))
      );
    }),
    {seed: 1, numRuns: 1000},
  );
});
