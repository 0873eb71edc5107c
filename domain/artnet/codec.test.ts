import {decodeArtNetPacket} from './decode';
import {
  encodeArtDmx,
  encodeArtPoll,
  encodeArtPollReply,
  getNextSequence,
} from './encode';
import {formatPortAddress, joinPortAddress} from './portAddress';

const HEADER_HEX = '4172742d4e657400';
const getHex = (bytes: Uint8Array) => Buffer.from(bytes).toString('hex');

test('encodes an ArtPoll that subscribes to nothing', () => {
  expect(getHex(encodeArtPoll())).toBe(`${HEADER_HEX}0020000e0000`);
});

test('encodes ArtDmx with a little-endian address and an even length', () => {
  const bytes = encodeArtDmx({
    portAddress: 0x1234,
    sequence: 9,
    slots: [1, 2, 3],
  });

  expect(getHex(bytes)).toBe(`${HEADER_HEX}0050000e09003412000401020300`);
});

test('accepts ArtDmx with an odd length', () => {
  const bytes = Uint8Array.from(
    Buffer.from(`${HEADER_HEX}0050000e000105000001ff`, 'hex'),
  );

  expect(decodeArtNetPacket(bytes)).toEqual({
    kind: 'dmx',
    sequence: 0,
    physical: 1,
    portAddress: 5,
    slots: Uint8Array.of(255),
  });
});

test('rejects ArtDmx that is shorter than its length field', () => {
  const bytes = encodeArtDmx({portAddress: 0, sequence: 0, slots: [1, 2]});

  expect(decodeArtNetPacket(bytes.subarray(0, -1))).toBeNull();
});

test('rejects a reply of fewer than 207 bytes', () => {
  expect(
    decodeArtNetPacket(
      encodeArtPollReply({address: '2.0.0.1'}).subarray(0, 206),
    ),
  ).toBeNull();
});

test('wraps the sequence from 255 to 1', () => {
  expect([0, 254, 255].map(getNextSequence)).toEqual([1, 255, 1]);
});

test('converts between a Port-Address and its net, subnet and universe', () => {
  expect(joinPortAddress({net: 1, subnet: 2, universe: 3})).toBe(291);
  expect(formatPortAddress(32767)).toBe('127:15:15');
});
