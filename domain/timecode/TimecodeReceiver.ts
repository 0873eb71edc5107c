import type {LtcFrame} from './ltc/FrameAssembler';
import {SPEED_TOLERANCE, type Motion} from './ltc/FrameSequence';
import {LtcDecoder} from './ltc/LtcDecoder';
import {StreamStartEstimator} from './StreamStartEstimator';
import {getFrameIndex} from './timecode';
import type {TimecodeClock} from './TimecodeClock';

const LOCK_TIMEOUT_MS = 300;
const LEVEL_INTERVAL_MS = 100;
const MIN_LEVEL_DBFS = -70;

export interface Reception extends Motion {
  isLocked: boolean;
  /** The last frame read from the signal. */
  frameIndex: number;
  userBits: number;
  /** The source's clock. Null unless it is locked, and running forward at a known, nominal rate. */
  sourceClock: TimecodeClock | null;
}

function getPeak(samples: Float32Array): number {
  const sampleCount = samples.length;
  let maxSquare = 0;
  for (let index = 0; index < sampleCount; index++) {
    const square = samples[index] * samples[index];
    if (square > maxSquare) {
      maxSquare = square;
    }
  }
  return Math.sqrt(maxSquare);
}

/** Follows one input stream: its level, its timecode, and when each frame arrived. */
export class TimecodeReceiver {
  private readonly decoder: LtcDecoder;
  private readonly startEstimator = new StreamStartEstimator();
  private sampleCount = 0;
  private lastFrame: LtcFrame | null = null;
  private lastFrameTimeMs = 0;
  private userBits = 0;
  private pendingPeak = 0;
  private level = {peak: 0, timeMs: -Infinity};

  constructor(readonly sampleRate: number) {
    this.decoder = new LtcDecoder(sampleRate);
  }

  /** timeMs is when the buffer was delivered. */
  receiveSamples(samples: Float32Array, timeMs: number): void {
    this.sampleCount += samples.length;
    this.startEstimator.addObservation(
      timeMs,
      this.convertToMs(this.sampleCount),
    );

    this.pendingPeak = Math.max(this.pendingPeak, getPeak(samples));
    if (timeMs - this.level.timeMs >= LEVEL_INTERVAL_MS) {
      this.level = {peak: this.pendingPeak, timeMs};
      this.pendingPeak = 0;
    }

    for (const frame of this.decoder.decodeSamples(samples)) {
      // The decoder confirms only labels, so user bits must arrive twice.
      if (frame.userBits === this.lastFrame?.userBits) {
        this.userBits = frame.userBits;
      }
      this.lastFrame = frame;
      this.lastFrameTimeMs = timeMs;
    }
  }

  /** Returns the recent peak, or null for silence. */
  getLevelDbfs(timeMs: number): number | null {
    const levelDbfs = 20 * Math.log10(this.level.peak);
    const isCurrent = timeMs - this.level.timeMs <= LOCK_TIMEOUT_MS;
    return isCurrent && levelDbfs >= MIN_LEVEL_DBFS
      ? Math.min(0, levelDbfs)
      : null;
  }

  /** Returns null until a frame has been read. */
  getReception(timeMs: number): Reception | null {
    const {lastFrame, userBits} = this;
    const motion = this.decoder.getMotion();
    if (!lastFrame || !motion) {
      return null;
    }
    const {frameRate, direction, isRateCertain, speed} = motion;
    const frameIndex = getFrameIndex(lastFrame.timecode, frameRate);
    const isLocked = timeMs - this.lastFrameTimeMs <= LOCK_TIMEOUT_MS;
    const isSteady =
      isLocked &&
      isRateCertain &&
      direction === 'forward' &&
      Math.abs(speed - 1) < SPEED_TOLERANCE;
    const sourceClock = {
      frameRate,
      userBits,
      // A label names the start of its frame, and is read at the end.
      framePosition: frameIndex + 1,
      timeMs:
        this.startEstimator.getStartTimeMs() +
        this.convertToMs(lastFrame.endPosition),
    };
    return {
      ...motion,
      isLocked,
      frameIndex,
      userBits,
      sourceClock: isSteady ? sourceClock : null,
    };
  }

  private convertToMs(sampleCount: number): number {
    return (sampleCount / this.sampleRate) * 1000;
  }
}
