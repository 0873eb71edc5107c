import {formatNumberRanges} from './formatNumberRanges';

test('joins consecutive numbers into ranges', () => {
  expect(formatNumberRanges([0, 1, 2, 4, 6, 7])).toBe('0–2, 4, 6–7');
});

test('ignores order and repeats', () => {
  expect(formatNumberRanges([10, 2, 1, 2])).toBe('1–2, 10');
});
