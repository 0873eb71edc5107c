import fc from 'fast-check';
import {formatAddress, getAbsoluteAddress, parseAddress} from './address';

const anyAddress = fc.record({
  universe: fc.integer({min: 1, max: 63999}),
  address: fc.integer({min: 1, max: 512}),
});

test.each(['2/5', '2.5', '2,5', '2:5', ' 2 / 005 ', '517'])(
  'parses %p as universe 2, address 5',
  text => {
    expect(parseAddress(text)).toEqual({universe: 2, address: 5});
  },
);

test('parses the dotted form as text, not as a decimal', () => {
  expect(parseAddress('2.10')).toEqual({universe: 2, address: 10});
});

test('keeps absolute address 512 in universe 1', () => {
  expect(parseAddress('512')).toEqual({universe: 1, address: 512});
});

test.each(['', '0', '0/0', '1/513', '64000/1', '-1', '1/2/3', 'A1'])(
  'rejects %p',
  text => {
    expect(parseAddress(text)).toBeNull();
  },
);

test('parses every formatted address', () => {
  fc.assert(
    fc.property(anyAddress, address => {
      expect(parseAddress(formatAddress(address))).toEqual(address);
    }),
    {seed: 1},
  );
});

test('parses every absolute address', () => {
  fc.assert(
    fc.property(anyAddress, address => {
      expect(parseAddress(String(getAbsoluteAddress(address)))).toEqual(
        address,
      );
    }),
    {seed: 1},
  );
});
