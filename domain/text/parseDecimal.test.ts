import fc from 'fast-check';
import {parseDecimal} from './parseDecimal';

test.each([
  ['3.81', 3.81],
  ['3,81', 3.81],
  [' 12 ', 12],
  ['.5', 0.5],
  ['5.', 5],
  ['−2', -2],
])('parses %p as %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', '.', '1,2,3', '1.000,5', '0x10', '1e3', 'Infinity'])(
  'rejects %p',
  text => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('never returns NaN', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\d.,+ -]*$/), text => {
      expect(parseDecimal(text)).not.toBeNaN();
    }),
    {seed: 1},
  );
});
