import {createLtcSamples, decodeLtc} from '../../../test/timecode/signals';
import {FRAME_RATES} from '../frameRates';
import {parseTimecode} from '../timecodeText';
import {encodeFrameBits} from './frameBits';

function formatBits(bits: Uint8Array): string {
  const bytes = Buffer.alloc(10);
  bits.forEach((bit, index) => (bytes[index >> 3] |= bit << (index % 8)));
  return bytes.toString('hex');
}

test.each([
  ['00:00:59;00', '29.97DF', 0, '0004090500000000fcbf'],
  ['01:02:03:04', '25', 0x12345678, '8470635042302118fcbf'],
  ['12:34:56:15', '30', 0, '0501060d04030201fcbf'],
] as const)(
  'encodes %s at %s as libltc does',
  (label, rateName, userBits, expectedHex) => {
    expect(
      formatBits(
        encodeFrameBits(parseTimecode(label)!, FRAME_RATES[rateName], userBits),
      ),
    ).toBe(expectedHex);
  },
);

test('renders the same samples wherever a buffer starts', () => {
  const options = {
    rateName: '29.97DF',
    sampleRate: 44100,
    durationSeconds: 0.1,
  } as const;
  const firstBuffer = createLtcSamples(options);

  const laterBuffer = createLtcSamples({...options, firstSampleIndex: 1473});

  expect([...laterBuffer.subarray(0, -1473)]).toEqual([
    ...firstBuffer.subarray(1473),
  ]);
});

// 87,087 s is the first multiple of 1,001 s after 24 hours, where every rate is at a frame boundary.
describe.each([44100, 48000])('after 87,087 seconds at %i Hz', sampleRate => {
  test.each([
    ['23.976', '00:10:00:00'],
    ['24', '00:11:27:00'],
    ['25', '00:11:27:00'],
    ['29.97DF', '00:11:27;02'],
    ['29.97', '00:10:00:00'],
    ['30', '00:11:27:00'],
  ] as const)(
    '%s fps starts %s within three samples of its exact time',
    (rateName, expectedLabel) => {
      const samples = createLtcSamples({
        rateName,
        sampleRate,
        start: '00:00:00:00',
        firstSampleIndex: 87087 * sampleRate,
        durationSeconds: 0.2,
      });

      const {labels, frames} = decodeLtc(samples, sampleRate);

      expect(labels[0]).toBe(expectedLabel);
      expect(Math.abs(frames[0].startPosition)).toBeLessThan(3);
    },
  );
});
