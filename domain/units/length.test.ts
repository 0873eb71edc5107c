import fc from 'fast-check';
import {formatLength, parseLength} from './length';

test.each([
  `12'6"`,
  `12'-6"`,
  `12' 6`,
  '12’6”',
  '12′ 6″',
  `12'6''`,
  `12.5'`,
  '12,5 ft',
  '12 feet 6 inches',
  '150"',
  '150 in',
  '3.81m',
  '3,81 m',
  ' 3.81 Metres ',
  '3,81',
  '381 cm',
  '3810mm',
  '3,810 mm',
])('parses %p as 3.81 m', text => {
  expect(parseLength(text, 'meters')).toBeCloseTo(3.81, 9);
});

test.each([`12' 6 1/2"`, `12'-6-1/2"`, `12'6½"`, '150.5"'])(
  'parses the fraction in %p',
  text => {
    expect(parseLength(text, 'meters')).toBeCloseTo(150.5 * 0.0254, 9);
  },
);

test('reads a bare number in the default unit', () => {
  expect(parseLength('10', 'feet')).toBeCloseTo(3.048, 9);
});

test('applies a minus sign to feet and inches together', () => {
  expect(parseLength(`-1'6"`, 'feet')).toBeCloseTo(-0.4572, 9);
});

test.each([
  '',
  'm',
  '3 4',
  '1.2.3',
  `6"12'`,
  '1/0"',
  '1/2',
  '3 km',
  '1e3',
  `5' x`,
])('rejects %p', text => {
  expect(parseLength(text, 'meters')).toBeNull();
});

test.each([
  [3.81, 'feet', `12'-6"`],
  [0.3047, 'feet', `1'-0"`],
  [-0.0127, 'feet', `-0'-0 1/2"`],
  [10, 'meters', '10 m'],
  [4.7312, 'meters', '4.73 m'],
] as const)('formats %p m in %s as %s', (meters, unit, expectedText) => {
  expect(formatLength(meters, unit)).toBe(expectedText);
});

test('parses every formatted length to within its rounding', () => {
  fc.assert(
    fc.property(
      fc.integer({min: -500_000, max: 500_000}),
      fc.constantFrom('meters', 'feet'),
      (millimeters, unit) => {
        const meters = parseLength(
          formatLength(millimeters / 1000, unit),
          unit,
        );
        expect(Math.abs(meters! * 1000 - millimeters)).toBeLessThan(5.001);
      },
    ),
    {seed: 6},
  );
});
