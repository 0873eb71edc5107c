import {FRAME_RATES, type FrameRate} from '../frameRates';
import {findTimecodeProblem, type Timecode} from '../timecode';

// The SMPTE ST 12-1 frame. Each array element is one bit, in order of transmission.

export const FRAME_BIT_COUNT = 80;
export const HALF_BITS_PER_FRAME = 2 * FRAME_BIT_COUNT;
export const DATA_BIT_COUNT = 64;

const SYNC_BITS = [0, 0, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 0, 1];
const DROP_FRAME_OFFSET = 10;
const PARITY_OFFSET = 27;
const PARITY_OFFSET_AT_25_FPS = 59;
const USER_GROUP_OFFSETS = [4, 12, 20, 28, 36, 44, 52, 60];
const DIGIT_BIT_COUNT = 4;

const BCD_FIELDS = [
  {name: 'frames', unitsOffset: 0, tensOffset: 8, tensBitCount: 2},
  {name: 'seconds', unitsOffset: 16, tensOffset: 24, tensBitCount: 3},
  {name: 'minutes', unitsOffset: 32, tensOffset: 40, tensBitCount: 3},
  {name: 'hours', unitsOffset: 48, tensOffset: 56, tensBitCount: 2},
] as const;

export interface FrameContent {
  timecode: Timecode;
  isDropFrame: boolean;
  /** 32 bits. Binary group 1 is the least significant digit. */
  userBits: number;
}

function writeField(
  bits: Uint8Array,
  offset: number,
  bitCount: number,
  value: number,
) {
  for (let index = 0; index < bitCount; index++) {
    bits[offset + index] = (value >>> index) & 1;
  }
}

function readField(bits: Uint8Array, offset: number, bitCount: number): number {
  let value = 0;
  for (let index = 0; index < bitCount; index++) {
    value |= bits[offset + index] << index;
  }
  return value;
}

/** The count of ones is even, so that every frame starts with the same polarity. */
export function encodeFrameBits(
  timecode: Timecode,
  frameRate: FrameRate,
  userBits: number,
): Uint8Array {
  const bits = new Uint8Array(FRAME_BIT_COUNT);
  for (const {name, unitsOffset, tensOffset, tensBitCount} of BCD_FIELDS) {
    writeField(bits, unitsOffset, DIGIT_BIT_COUNT, timecode[name] % 10);
    writeField(bits, tensOffset, tensBitCount, Math.floor(timecode[name] / 10));
  }
  USER_GROUP_OFFSETS.forEach((offset, index) =>
    writeField(
      bits,
      offset,
      DIGIT_BIT_COUNT,
      userBits >>> (index * DIGIT_BIT_COUNT),
    ),
  );
  bits[DROP_FRAME_OFFSET] = Number(frameRate.isDropFrame);
  bits.set(SYNC_BITS, DATA_BIT_COUNT);
  const parityOffset =
    frameRate.labelCount === 25 ? PARITY_OFFSET_AT_25_FPS : PARITY_OFFSET;
  bits[parityOffset] = bits.reduce((parity, bit) => parity ^ bit);
  return bits;
}

/** Returns null for an impossible label. Parity is ignored, because many sources do not set it. */
export function decodeFrameBits(bits: Uint8Array): FrameContent | null {
  const timecode = {hours: 0, minutes: 0, seconds: 0, frames: 0};
  for (const {name, unitsOffset, tensOffset, tensBitCount} of BCD_FIELDS) {
    const units = readField(bits, unitsOffset, DIGIT_BIT_COUNT);
    if (units > 9) {
      return null;
    }
    timecode[name] = 10 * readField(bits, tensOffset, tensBitCount) + units;
  }
  const isDropFrame = bits[DROP_FRAME_OFFSET] === 1;
  if (
    findTimecodeProblem(timecode, FRAME_RATES[isDropFrame ? '29.97DF' : '30'])
  ) {
    return null;
  }
  const userBits = USER_GROUP_OFFSETS.reduceRight(
    (value, offset) => value * 16 + readField(bits, offset, DIGIT_BIT_COUNT),
    0,
  );
  return {timecode, isDropFrame, userBits};
}
