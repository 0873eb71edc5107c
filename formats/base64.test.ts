import fc from 'fast-check';
import {decodeBase64, encodeBase64} from './base64';

test('encodes across chunk boundaries as Node does', () => {
  const bytes = Uint8Array.from({length: 20_000}, (_, index) => index * 7);

  expect(encodeBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
});

test('decodes every encoded byte array', () => {
  fc.assert(
    fc.property(fc.uint8Array(), bytes => {
      expect(decodeBase64(encodeBase64(bytes))).toEqual(bytes);
    }),
    {seed: 1},
  );
});
