import type {LtcFrame} from './ltc/FrameAssembler';
import {SPEED_TOLERANCE, type Motion} from './ltc/FrameSequence';
import {LtcDecoder} from './ltc/LtcDecoder';
import {StreamStartEstimator} from './StreamStartEstimator';
import {getFrameIndex} from './timecode';
import type {TimecodeClock} from './TimecodeClock';

const LOCK_TIMEOUT_MS = 300;
/** A channel that gives no frame for this long yields to the next one. */
const CHANNEL_TIMEOUT_MS = 400;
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

/** Follows one input stream: its level, the timecode on any one of its channels, and when each frame arrived. */
export class TimecodeReceiver {
  private readonly decoder: LtcDecoder;
  private readonly startEstimator = new StreamStartEstimator();
  private sampleCount = 0;
  private channelSwitchCount = 0;
  /** The duration of audio since the last frame or channel switch. */
  private channelIdleMs = 0;
  private lastFrame: LtcFrame | null = null;
  private lastFrameTimeMs = -Infinity;
  private userBits = 0;
  private pendingPeak = 0;
  private level = {peak: 0, timeMs: -Infinity};

  constructor(readonly sampleRate: number) {
    this.decoder = new LtcDecoder(sampleRate);
  }

  /** timeMs is when the buffer was delivered. */
  receiveSamples(channels: Float32Array[], timeMs: number): void {
    const samples = channels[this.channelSwitchCount % channels.length];
    this.sampleCount += samples.length;
    this.startEstimator.addObservation(
      timeMs,
      this.convertToMs(this.sampleCount),
    );
    this.measureLevel(this.isLocked(timeMs) ? [samples] : channels, timeMs);

    this.channelIdleMs += this.convertToMs(samples.length);
    for (const frame of this.decoder.decodeSamples(samples)) {
      // The decoder confirms only labels, so user bits must arrive twice.
      if (frame.userBits === this.lastFrame?.userBits) {
        this.userBits = frame.userBits;
      }
      this.lastFrame = frame;
      this.lastFrameTimeMs = timeMs;
      this.channelIdleMs = 0;
    }
    if (this.channelIdleMs >= CHANNEL_TIMEOUT_MS) {
      this.channelSwitchCount += 1;
      this.channelIdleMs = 0;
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
    const isLocked = this.isLocked(timeMs);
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

  private isLocked(timeMs: number): boolean {
    return timeMs - this.lastFrameTimeMs <= LOCK_TIMEOUT_MS;
  }

  private measureLevel(channels: Float32Array[], timeMs: number): void {
    this.pendingPeak = Math.max(this.pendingPeak, ...channels.map(getPeak));
    if (timeMs - this.level.timeMs >= LEVEL_INTERVAL_MS) {
      this.level = {peak: this.pendingPeak, timeMs};
      this.pendingPeak = 0;
    }
  }

  private convertToMs(sampleCount: number): number {
    return (sampleCount / this.sampleRate) * 1000;
  }
}
