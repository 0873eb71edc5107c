import fc from 'fast-check';
import {
  addNoise,
  addTone,
  applyHighPass,
  applyLowPass,
  createLtcSamples,
  decodeLtc,
  SAMPLE_RATE,
} from '../../../test/timecode/signals';
import {FRAME_RATE_NAMES} from '../frameRates';
import {LtcDecoder} from './LtcDecoder';

const FRAME_LENGTH = SAMPLE_RATE / 25;
const CLEAN_SAMPLES = createLtcSamples();
const EXPECTED_LABELS = Array.from(
  {length: 25},
  (_, frame) => `10:00:00:${String(frame).padStart(2, '0')}`,
);

test.each<[string, (samples: Float32Array) => Float32Array]>([
  ['no degradation', samples => samples],
  [
    'inverted polarity at -60 dBFS',
    samples => samples.map(sample => sample / -1000),
  ],
  ['a DC offset', samples => samples.map(sample => sample + 0.5)],
  ['noise at 0 dB SNR', samples => addNoise(samples, 1)],
  ['hum 12 dB above it', samples => addTone(samples, 60, 4)],
  [
    'only a spike at each transition, as from a Zoom F6',
    samples => applyHighPass(samples, 8000),
  ],
  ['a 1 kHz low-pass', samples => applyLowPass(samples, 1000)],
  [
    'an echo',
    samples =>
      samples.map(
        (sample, index) => sample + 0.5 * (samples[index - 240] ?? 0),
      ),
  ],
])('reads every frame of a signal with %s', (_name, degrade) => {
  expect(decodeLtc(degrade(CLEAN_SAMPLES)).labels).toEqual(EXPECTED_LABELS);
});

test.each([0.5, 0.9, 1.2, 2])(
  'reads 25 fps played at %d times its speed',
  speed => {
    const {labels, motion} = decodeLtc(CLEAN_SAMPLES, SAMPLE_RATE * speed);

    expect(labels).toEqual(EXPECTED_LABELS);
    expect(motion!.speed * motion!.frameRate.labelCount).toBeCloseTo(
      25 * speed,
      1,
    );
  },
);

test.each(FRAME_RATE_NAMES)('detects %s fps', rateName => {
  const {motion} = decodeLtc(
    createLtcSamples({rateName, start: '10:00:00:10'}),
  );

  expect(motion).toMatchObject({
    frameRate: {name: rateName},
    isRateCertain: true,
    direction: 'forward',
  });
});

test('takes the rate from the rollover when the timing disagrees', () => {
  const {motion} = decodeLtc(
    createLtcSamples({start: '10:00:00:10'}),
    SAMPLE_RATE * 0.96,
  );

  expect(motion).toMatchObject({
    frameRate: {name: '25'},
    speed: expect.closeTo(0.96, 3),
  });
});

test('reads reverse play', () => {
  const {labels, motion} = decodeLtc(CLEAN_SAMPLES.slice().reverse());

  expect(labels).toEqual(EXPECTED_LABELS.slice(1).reverse());
  expect(motion?.direction).toBe('reverse');
});

test('reports a repeated frame as paused', () => {
  const {motion} = decodeLtc(
    CLEAN_SAMPLES.map((_, index) => CLEAN_SAMPLES[index % FRAME_LENGTH]),
  );

  expect(motion?.direction).toBe('paused');
});

test('reads user bits', () => {
  expect(
    decodeLtc(createLtcSamples({userBits: 0xf2345678})).frames[0].userBits,
  ).toBe(0xf2345678);
});

test('infers no frame across a dropout', () => {
  const samples = CLEAN_SAMPLES.slice().fill(
    0,
    10.5 * FRAME_LENGTH,
    15.5 * FRAME_LENGTH,
  );

  expect(decodeLtc(samples).labels).toEqual([
    ...EXPECTED_LABELS.slice(0, 10),
    ...EXPECTED_LABELS.slice(16),
  ]);
});

test.each([2.21, 2.27, 2.33, 2.37, 2.39])(
  'reads every frame of a signal that starts after %d s of silence',
  delaySeconds => {
    const offset = Math.round(delaySeconds * SAMPLE_RATE);
    const samples = new Float32Array(offset + CLEAN_SAMPLES.length);
    samples.set(CLEAN_SAMPLES, offset);

    expect(decodeLtc(samples).labels).toEqual(EXPECTED_LABELS);
  },
);

test('follows a jump without losing a frame', () => {
  const samples = createLtcSamples({start: '02:00:00:00'});
  samples.set(CLEAN_SAMPLES.subarray(0, 10 * FRAME_LENGTH));

  expect(decodeLtc(samples).labels.slice(9, 11)).toEqual([
    '10:00:00:09',
    '02:00:00:10',
  ]);
});

test('discards a well-formed frame that no neighbor confirms', () => {
  const samples = CLEAN_SAMPLES.slice();
  samples.set(
    createLtcSamples({start: '02:00:00:00', durationSeconds: 0.04}),
    10 * FRAME_LENGTH,
  );

  expect(decodeLtc(samples).labels).toEqual(
    EXPECTED_LABELS.filter(label => label !== '10:00:00:10'),
  );
});

test('reports no wrong frame when dimmer buzz inverts the same transition of every frame', () => {
  const hourBitOffset = (49 * FRAME_LENGTH) / 80;
  const samples = CLEAN_SAMPLES.map((sample, index) => {
    const offset = (index % FRAME_LENGTH) - hourBitOffset;
    return offset >= 2 && offset < 14 ? -3 * sample : sample;
  });

  expect(EXPECTED_LABELS).toEqual(
    expect.arrayContaining(decodeLtc(samples).labels),
  );
});

test('discards a frame 29 that replaces frame 24 before a rollover', () => {
  const samples = createLtcSamples({start: '10:00:00:14'});
  const misreadFrame = createLtcSamples({
    rateName: '30',
    start: '10:00:00:29',
    sampleRate: 30 * FRAME_LENGTH,
    durationSeconds: 1 / 30,
  });
  samples.set(misreadFrame, 10 * FRAME_LENGTH);

  expect(decodeLtc(samples).labels.slice(9, 11)).toEqual([
    '10:00:00:23',
    '10:00:01:00',
  ]);
});

test('recovers after a sample that is not a number', () => {
  const samples = CLEAN_SAMPLES.slice().fill(NaN, 5000, 5001);

  expect(decodeLtc(samples).labels.slice(-10)).toEqual(
    EXPECTED_LABELS.slice(-10),
  );
});

test('reports no wrong frame at any level of noise', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 10, max: 25}),
      fc.integer({min: 1, max: 1e6}),
      (tenths, seed) => {
        const {frames, labels} = decodeLtc(
          addNoise(CLEAN_SAMPLES, tenths / 10, seed),
        );

        expect(labels).toEqual(
          frames.map(
            frame =>
              EXPECTED_LABELS[
                Math.abs(Math.round(frame.startPosition / FRAME_LENGTH))
              ],
          ),
        );
      },
    ),
    {seed: 1, numRuns: 12},
  );
});

test.each([7, 128, 4801])(
  'reads the same frames from buffers of %i samples',
  bufferLength => {
    const decoder = new LtcDecoder(SAMPLE_RATE);
    const frames = [];

    for (
      let offset = 0;
      offset < CLEAN_SAMPLES.length;
      offset += bufferLength
    ) {
      frames.push(
        ...decoder.decodeSamples(
          CLEAN_SAMPLES.subarray(offset, offset + bufferLength),
        ),
      );
    }

    expect(frames).toEqual(decodeLtc(CLEAN_SAMPLES).frames);
  },
);
