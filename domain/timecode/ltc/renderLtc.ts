import {getFramesPerSecond, type FrameRate} from '../frameRates';
import {getTimecode} from '../timecode';
import {encodeFrameBits, HALF_BITS_PER_FRAME} from './frameBits';

/** A linear ramp of this length has the 40 µs rise time (10% to 90%) of SMPTE ST 12-1. */
const RAMP_DURATION_SECONDS = 50e-6;

interface LtcSignal {
  frameRate: FrameRate;
  sampleRate: number;
  userBits: number;
  /** The frame position at sample index 0. It may be fractional. */
  startFramePosition: number;
}

/** Returns the level, 1 or -1, of each half bit in biphase mark code. The last is always -1. */
function getHalfBitLevels(
  {frameRate, userBits}: LtcSignal,
  frameIndex: number,
): Int8Array {
  const levels = new Int8Array(HALF_BITS_PER_FRAME);
  let level = -1;
  encodeFrameBits(
    getTimecode(frameIndex, frameRate),
    frameRate,
    userBits,
  ).forEach((bit, index) => {
    level = -level;
    levels[2 * index] = level;
    level = bit ? -level : level;
    levels[2 * index + 1] = level;
  });
  return levels;
}

/**
 * Fills output with the full-scale signal from firstSampleIndex on. Each sample
 * is an exact integer function of its index, so no error accumulates.
 */
export function renderLtc(
  signal: LtcSignal,
  firstSampleIndex: number,
  output: Float32Array,
): void {
  const {frameRate, sampleRate, startFramePosition} = signal;
  // A tick is the unit of time in which samples and half bits both have whole lengths.
  const ticksPerSample = HALF_BITS_PER_FRAME * frameRate.numerator;
  const ticksPerHalfBit = sampleRate * frameRate.denominator;
  const rampTicks = RAMP_DURATION_SECONDS * sampleRate * ticksPerSample;

  const sampleOfDay =
    firstSampleIndex +
    Math.round(
      (startFramePosition * sampleRate) / getFramesPerSecond(frameRate),
    );
  // Whole frames are removed first, because a day in ticks exceeds 2^53.
  const scaledPosition = sampleOfDay * frameRate.numerator;
  let frameIndex = Math.floor(scaledPosition / ticksPerHalfBit);
  const ticksIntoFrame =
    (scaledPosition - frameIndex * ticksPerHalfBit) * HALF_BITS_PER_FRAME;
  let halfBitIndex = Math.floor(ticksIntoFrame / ticksPerHalfBit);
  let ticks = ticksIntoFrame % ticksPerHalfBit;

  let levels = getHalfBitLevels(signal, frameIndex);
  let level = levels[halfBitIndex];
  let previousLevel = halfBitIndex === 0 ? -1 : levels[halfBitIndex - 1];
  const sampleCount = output.length;
  for (let index = 0; index < sampleCount; index++) {
    output[index] =
      ticks < rampTicks
        ? previousLevel + ((level - previousLevel) * ticks) / rampTicks
        : level;
    ticks += ticksPerSample;
    if (ticks >= ticksPerHalfBit) {
      ticks -= ticksPerHalfBit;
      halfBitIndex += 1;
      if (halfBitIndex === HALF_BITS_PER_FRAME) {
        halfBitIndex = 0;
        frameIndex += 1;
        levels = getHalfBitLevels(signal, frameIndex);
      }
      previousLevel = level;
      level = levels[halfBitIndex];
    }
  }
}
