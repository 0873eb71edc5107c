import {
  FRAME_RATES,
  type FrameRateName,
} from '../../domain/timecode/frameRates';
import {LtcDecoder} from '../../domain/timecode/ltc/LtcDecoder';
import {renderLtc} from '../../domain/timecode/ltc/renderLtc';
import {getFrameIndex} from '../../domain/timecode/timecode';
import {
  formatTimecode,
  parseTimecode,
} from '../../domain/timecode/timecodeText';

export const SAMPLE_RATE = 48000;

interface SignalOptions {
  rateName?: FrameRateName;
  start?: string;
  userBits?: number;
  sampleRate?: number;
  firstSampleIndex?: number;
  /** The default leaves room for the transition that ends the last frame of one second. */
  durationSeconds?: number;
}

export function createLtcSamples({
  rateName = '25',
  start = '10:00:00:00',
  userBits = 0,
  sampleRate = SAMPLE_RATE,
  firstSampleIndex = 0,
  durationSeconds = 1.01,
}: SignalOptions = {}): Float32Array {
  const frameRate = FRAME_RATES[rateName];
  const startFramePosition = getFrameIndex(parseTimecode(start)!, frameRate);
  const samples = new Float32Array(Math.round(durationSeconds * sampleRate));
  renderLtc(
    {frameRate, sampleRate, userBits, startFramePosition},
    firstSampleIndex,
    samples,
  );
  return samples;
}

export function decodeLtc(samples: Float32Array, sampleRate = SAMPLE_RATE) {
  const decoder = new LtcDecoder(sampleRate);
  const frames = decoder.decodeSamples(samples);
  return {
    frames,
    labels: frames.map(frame => formatTimecode(frame.timecode, frame)),
    motion: decoder.getMotion(),
  };
}

/** Returns a seeded source of roughly Gaussian noise with unit variance. */
function createNoise(seed: number): () => number {
  let state = seed;
  function getUniform() {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  }
  return () => 2 * (getUniform() + getUniform() + getUniform() - 1.5);
}

export function applyLowPass(
  samples: Float32Array,
  cutoffHz: number,
): Float32Array {
  const smoothing = 1 - Math.exp((-2 * Math.PI * cutoffHz) / SAMPLE_RATE);
  let output = 0;
  return samples.map(sample => (output += (sample - output) * smoothing));
}

export function applyHighPass(
  samples: Float32Array,
  cutoffHz: number,
): Float32Array {
  return applyLowPass(samples, cutoffHz).map(
    (low, index) => samples[index] - low,
  );
}

export function addNoise(
  samples: Float32Array,
  deviation: number,
  seed = 1,
): Float32Array {
  const getNoise = createNoise(seed);
  return samples.map(sample => sample + deviation * getNoise());
}

export function addTone(
  samples: Float32Array,
  frequencyHz: number,
  amplitude: number,
): Float32Array {
  return samples.map(
    (sample, index) =>
      sample +
      amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE),
  );
}
