import {strToU8} from 'fflate';

const HEADER_LENGTH = 44;
const SAMPLE_LENGTH = 2;
const MAX_SAMPLE_VALUE = 2 ** 15 - 1;

/** Writes samples in -1..1 as a mono, 16-bit PCM file. */
export function writeWav(
  samples: Float32Array,
  sampleRate: number,
): Uint8Array {
  const dataLength = samples.length * SAMPLE_LENGTH;
  const bytes = new Uint8Array(HEADER_LENGTH + dataLength);
  const view = new DataView(bytes.buffer);
  bytes.set(strToU8('RIFF'), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(strToU8('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // fmt chunk length
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // channel count
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * SAMPLE_LENGTH, true); // bytes per second
  view.setUint16(32, SAMPLE_LENGTH, true); // block length
  view.setUint16(34, SAMPLE_LENGTH * 8, true); // bit depth
  bytes.set(strToU8('data'), 36);
  view.setUint32(40, dataLength, true);
  samples.forEach((sample, index) => {
    const value = Math.round(
      Math.max(-1, Math.min(1, sample)) * MAX_SAMPLE_VALUE,
    );
    view.setInt16(HEADER_LENGTH + index * SAMPLE_LENGTH, value, true);
  });
  return bytes;
}
