import {measureLevel, resampleWaveform} from './waveform';

test.each([
  [0, 0],
  [-0.1, 0.6],
  [1, 1],
])('measures a peak sample of %d as level %d', (sample, expected) => {
  expect(measureLevel(Float32Array.of(0, sample))).toBe(expected);
});

test('keeps the peak of each bucket when it downsamples a waveform', () => {
  expect(resampleWaveform([0.1, 0.9, 0.3, 0.2], 2)).toEqual([0.9, 0.3]);
});

test('repeats levels when it upsamples a waveform', () => {
  expect(resampleWaveform([0.1, 0.9], 4)).toEqual([0.1, 0.1, 0.9, 0.9]);
});
