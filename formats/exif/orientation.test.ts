import fc from 'fast-check';
import {createTestPhoto} from '../../test/fakes/media/testPhoto';
import {readOrientation} from './orientation';

test.each([1, 2, 3, 4, 5, 6, 7, 8] as const)(
  'reads the inserted orientation %i',
  orientation => {
    expect(readOrientation(createTestPhoto(orientation))).toBe(orientation);
  },
);

test('reads a little-endian tag that follows a JFIF segment and another tag', () => {
  const segments = [
    'ffd8',
    'ffe0 0010 4a46494600 0101 00 0001 0001 0000',
    'ffe1 002e 457869660000 4949 2a00 08000000 0200',
    '0001 0300 01000000 c00f0000',
    '1201 0300 01000000 06000000 00000000',
  ];

  expect(
    readOrientation(Buffer.from(segments.join('').replace(/ /g, ''), 'hex')),
  ).toBe(6);
});

test('treats another format as upright', () => {
  expect(readOrientation(Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'))).toBe(1);
});

test('returns a valid orientation for any truncated or damaged header', () => {
  fc.assert(
    fc.property(fc.nat(60), fc.nat(40), fc.nat(255), (length, index, value) => {
      const jpeg = createTestPhoto(6);
      jpeg[index] = value;

      expect([1, 2, 3, 4, 5, 6, 7, 8]).toContain(
        readOrientation(jpeg.subarray(0, length)),
      );
    }),
    {seed: 7, numRuns: 1000},
  );
});
