import range from 'lodash-es/range';
import {createCid, createSacnPacket} from '../../test/fakes/network/packets';
import {
  decodeSacnPacket,
  readCid,
  readSourceName,
  type SacnDataPacket,
} from './decode';
import {encodeSacnDiscovery} from './encode';

const getHex = (bytes: Uint8Array, start: number, end: number) =>
  Buffer.from(bytes.subarray(start, end)).toString('hex');
const decodeData = (bytes: Uint8Array) =>
  decodeSacnPacket(bytes) as SacnDataPacket;

test('encodes the three layers of a full E1.31 data packet', () => {
  const {bytes} = createSacnPacket({
    universe: 258,
    priority: 150,
    sequence: 7,
    slots: new Uint8Array(512),
  });

  expect(bytes).toHaveLength(638);
  expect(getHex(bytes, 0, 22)).toBe(
    '001000004153432d45312e3137000000726e00000004',
  );
  expect(getHex(bytes, 38, 49)).toBe('7258000000024d61696e00');
  expect(getHex(bytes, 108, 126)).toBe('96000007000102720b02a100000001020100');
});

test('decodes every field that it encodes', () => {
  const fields = {
    universe: 63999,
    priority: 0,
    sequence: 255,
    startCode: 0xdd,
    isPreview: true,
    isTerminated: true,
    slots: Uint8Array.of(1, 2, 3),
  };

  const packet = decodeData(createSacnPacket(fields).bytes);

  expect(packet).toMatchObject(fields);
  expect(readCid(packet)).toBe('01'.repeat(16));
});

test('cuts a long source name between characters', () => {
  const {bytes} = createSacnPacket({sourceName: 'é'.repeat(40)});

  expect(readSourceName(decodeData(bytes))).toBe('é'.repeat(31));
});

test.each([
  {universe: 0},
  {universe: 64000},
  {priority: 201},
  {slots: {length: 513}},
])('refuses to encode %j', fields => {
  expect(() => createSacnPacket(fields)).toThrow(RangeError);
});

test('rejects every truncation of a data packet', () => {
  const {bytes} = createSacnPacket({slots: [1, 2, 3]});

  const decoded = range(bytes.length).filter(length =>
    decodeSacnPacket(bytes.subarray(0, length)),
  );

  expect(decoded).toEqual([]);
});

test('reads the draft format, where priority 0 means 100', () => {
  const bytes = new Uint8Array(92);
  bytes.set(createSacnPacket().bytes.subarray(0, 76));
  bytes[21] = 3;
  bytes.set([0, 9, 0, 5], 76);
  bytes.set([0, 2, 10, 20], 88);

  expect(decodeSacnPacket(bytes)).toMatchObject({
    priority: 100,
    sequence: 9,
    universe: 5,
    slots: Uint8Array.of(10, 20),
  });
});

test('splits discovery into ascending pages of 512 universes', () => {
  const pages = encodeSacnDiscovery(
    {cid: createCid(1), sourceName: 'Main'},
    range(513, 0),
  );

  expect(pages.map(decodeSacnPacket)).toMatchObject([
    {page: 0, lastPage: 1, universes: range(1, 513)},
    {page: 1, lastPage: 1, universes: [513]},
  ]);
});
