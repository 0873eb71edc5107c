import {strFromU8} from 'fflate';

const RIFF_HEADER_LENGTH = 12;
const CHUNK_HEADER_LENGTH = 8;
const MIN_FORMAT_CHUNK_LENGTH = 16;
const CHANNEL_COUNT_OFFSET = 2;
const SAMPLE_RATE_OFFSET = 4;
const BIT_DEPTH_OFFSET = 14;
const SUBFORMAT_OFFSET = 24;
const PCM_FORMAT = 1;
const FLOAT_FORMAT = 3;
const EXTENSIBLE_FORMAT = 0xfffe;

export class WavError extends Error {
  name = 'WavError';
}

interface WavHeader {
  formatCode: number;
  sampleRate: number;
  channelCount: number;
  bitDepth: number;
  dataOffset: number;
  /** As declared. A truncated file holds fewer bytes. */
  dataLength: number;
}

interface WavAudio {
  sampleRate: number;
  /** Samples in -1..1. */
  channels: Float32Array[];
}

type SampleReader = (view: DataView, offset: number) => number;

/** By format code, then by bit depth. */
const SAMPLE_READERS: Record<number, Record<number, SampleReader> | undefined> =
  {
    [PCM_FORMAT]: {
      8: (view, offset) => view.getUint8(offset) / 2 ** 7 - 1,
      16: (view, offset) => view.getInt16(offset, true) / 2 ** 15,
      24: (view, offset) =>
        ((view.getInt8(offset + 2) << 16) | view.getUint16(offset, true)) /
        2 ** 23,
      32: (view, offset) => view.getInt32(offset, true) / 2 ** 31,
    },
    [FLOAT_FORMAT]: {
      32: (view, offset) => view.getFloat32(offset, true),
      64: (view, offset) => view.getFloat64(offset, true),
    },
  };

function readTag(bytes: Uint8Array, offset: number): string {
  return strFromU8(bytes.subarray(offset, offset + 4), true);
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function isWav(bytes: Uint8Array): boolean {
  return readTag(bytes, 0) === 'RIFF' && readTag(bytes, 8) === 'WAVE';
}

function readFormatChunk(chunk: Uint8Array) {
  if (chunk.length < MIN_FORMAT_CHUNK_LENGTH) {
    throw new WavError(
      `fmt chunk must have ${MIN_FORMAT_CHUNK_LENGTH} bytes or more, got ${chunk.length}`,
    );
  }
  const view = createView(chunk);
  const hasSubformat =
    view.getUint16(0, true) === EXTENSIBLE_FORMAT &&
    chunk.length >= SUBFORMAT_OFFSET + 2;
  const channelCount = view.getUint16(CHANNEL_COUNT_OFFSET, true);
  const sampleRate = view.getUint32(SAMPLE_RATE_OFFSET, true);
  if (channelCount === 0 || sampleRate === 0) {
    throw new WavError(
      `channel count and sample rate must be positive, got ${channelCount} and ${sampleRate}`,
    );
  }
  return {
    formatCode: view.getUint16(hasSubformat ? SUBFORMAT_OFFSET : 0, true),
    channelCount,
    sampleRate,
    bitDepth: view.getUint16(BIT_DEPTH_OFFSET, true),
  };
}

/** bytes may end anywhere after the start of the samples. */
export function readWavHeader(bytes: Uint8Array): WavHeader {
  if (!isWav(bytes)) {
    throw new WavError('file has no RIFF WAVE signature');
  }
  const view = createView(bytes);
  let format;
  let offset = RIFF_HEADER_LENGTH;
  while (offset + CHUNK_HEADER_LENGTH <= bytes.length) {
    const tag = readTag(bytes, offset);
    const length = view.getUint32(offset + 4, true);
    offset += CHUNK_HEADER_LENGTH;
    if (tag === 'fmt ') {
      format = readFormatChunk(bytes.subarray(offset, offset + length));
    } else if (tag === 'data' && format) {
      return {...format, dataOffset: offset, dataLength: length};
    }
    // Chunks are padded to an even length.
    offset += length + (length % 2);
  }
  throw new WavError('file has no fmt chunk followed by a data chunk');
}

/** Reads integer PCM of 8 to 32 bits, or floating point. */
export function readWav(bytes: Uint8Array): WavAudio {
  const {
    formatCode,
    sampleRate,
    channelCount,
    bitDepth,
    dataOffset,
    dataLength,
  } = readWavHeader(bytes);
  const readSample = SAMPLE_READERS[formatCode]?.[bitDepth];
  if (!readSample) {
    throw new WavError(
      `format ${formatCode} at ${bitDepth} bits is not PCM or floating point audio`,
    );
  }
  const view = createView(bytes.subarray(dataOffset, dataOffset + dataLength));
  const sampleLength = bitDepth / 8;
  const blockLength = sampleLength * channelCount;
  const channels = Array.from({length: channelCount}, (_, channelIndex) => {
    const samples = new Float32Array(Math.floor(view.byteLength / blockLength));
    for (let index = 0; index < samples.length; index++) {
      samples[index] = readSample(
        view,
        index * blockLength + channelIndex * sampleLength,
      );
    }
    return samples;
  });
  return {sampleRate, channels};
}
