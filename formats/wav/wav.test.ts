import fc from 'fast-check';
import {readWav, WavError} from './readWav';
import {writeWav} from './writeWav';

function createChunk(tag: string, content: Buffer): Buffer {
  const header = Buffer.alloc(8);
  header.write(tag);
  header.writeUInt32LE(content.length, 4);
  return Buffer.concat([header, content, Buffer.alloc(content.length % 2)]);
}

function createWav({
  formatCode = 1,
  bitDepth = 16,
  channelCount = 1,
  dataHex = '0040',
}) {
  const format = Buffer.alloc(40);
  format.writeUInt16LE(formatCode, 0);
  format.writeUInt16LE(channelCount, 2);
  format.writeUInt32LE(48000, 4);
  format.writeUInt16LE(bitDepth, 14);
  format.writeUInt16LE(1, 24);
  return createChunk(
    'RIFF',
    Buffer.concat([
      Buffer.from('WAVE'),
      createChunk('bext', Buffer.from('odd')),
      createChunk('fmt ', format),
      createChunk('data', Buffer.from(dataHex, 'hex')),
    ]),
  );
}

const readChannels = (bytes: Uint8Array) =>
  readWav(bytes).channels.map(channel => [...channel]);

test.each([
  {formatCode: 1, bitDepth: 8, dataHex: 'c040'},
  {formatCode: 1, bitDepth: 16, dataHex: '004000c0'},
  {formatCode: 1, bitDepth: 24, dataHex: '0000400000c0'},
  {formatCode: 1, bitDepth: 32, dataHex: '00000040000000c0'},
  {formatCode: 3, bitDepth: 32, dataHex: '0000003f000000bf'},
  {formatCode: 0xfffe, bitDepth: 24, dataHex: '0000400000c0'},
])('reads format $formatCode at $bitDepth bits', options => {
  expect(readChannels(createWav(options))).toEqual([[0.5, -0.5]]);
});

test('separates interleaved channels', () => {
  expect(
    readChannels(createWav({channelCount: 2, dataHex: '004000c0'})),
  ).toEqual([[0.5], [-0.5]]);
});

test('reads the whole samples of a truncated file', () => {
  expect(
    readChannels(createWav({dataHex: '004000c0'}).subarray(0, -1)),
  ).toEqual([[0.5]]);
});

test('rejects compressed audio', () => {
  expect(() => readWav(createWav({formatCode: 85}))).toThrow('format 85');
});

test('reads back a written file', () => {
  const {sampleRate, channels} = readWav(
    writeWav(Float32Array.of(0.25, -2), 16000),
  );

  expect([sampleRate, ...channels[0]]).toEqual([
    16000,
    0.25,
    expect.closeTo(-1, 4),
  ]);
});

test('throws only WavError for a damaged file', () => {
  const original = createWav({});
  const offsets = fc.nat(original.length - 1);
  fc.assert(
    fc.property(offsets, fc.nat(255), offsets, (offset, value, length) => {
      const bytes = Uint8Array.from(original).fill(value, offset, offset + 1);
      try {
        return readWav(bytes.subarray(0, length + 1)).channels.length > 0;
      } catch (error) {
        return error instanceof WavError;
      }
    }),
    {seed: 1, numRuns: 500},
  );
});
