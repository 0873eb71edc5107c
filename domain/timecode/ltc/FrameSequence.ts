import meanBy from 'lodash-es/meanBy';
import minBy from 'lodash-es/minBy';
import sumBy from 'lodash-es/sumBy';
import {FRAME_RATES, getFramesPerSecond, type FrameRate} from '../frameRates';
import {getFrameIndex, wrapFramePosition} from '../timecode';
import type {LtcFrame} from './FrameAssembler';

/** One rate for each way of counting labels. */
const COUNTING_RATES = [
  FRAME_RATES['24'],
  FRAME_RATES['25'],
  FRAME_RATES['29.97DF'],
  FRAME_RATES['30'],
];
/** Half of the 0.1% between 24 and 23.976 fps. */
export const SPEED_TOLERANCE = 0.0005;
const MAX_GAP_FRAME_COUNT = 10;
/** A gap must be within this many frames of a whole number. */
const MAX_GAP_ERROR = 0.25;
const RECENT_FRAME_COUNT = 60;
/** Timing separates 24 from 23.976 fps reliably after this many frames. */
const SETTLED_FRAME_COUNT = 12;

// LTC has no checksum. A sequence is wrong only if all of its frames share one
// error, so their confidences add.
const REQUIRED_CONFIDENCE = 20;
const MAX_PENDING_FRAME_COUNT = 8;
const MIN_RUNNING_FRAME_COUNT = 2;
/** A single bit error can make two consecutive labels equal. */
const MIN_PAUSED_FRAME_COUNT = 3;
/** What a frame needs by itself to start a sequence just before a second rolls over. */
const ROLLOVER_CONFIDENCE = 6;

export interface Motion {
  frameRate: FrameRate;
  /** False until a second has rolled over, or the labels have otherwise excluded the other rates. */
  isRateCertain: boolean;
  /** A paused source repeats one label. */
  direction: 'forward' | 'reverse' | 'paused';
  /** 1 at the nominal speed. */
  speed: number;
}

function canLabelFrame(frameRate: FrameRate, frame: LtcFrame): boolean {
  return (
    frameRate.isDropFrame === frame.isDropFrame &&
    frame.timecode.frames < frameRate.labelCount
  );
}

/** Returns how many labels next lies beyond previous, in the direction of play. */
function countLabelSteps(
  previous: LtcFrame,
  next: LtcFrame,
  frameRate: FrameRate,
): number {
  const difference =
    getFrameIndex(next.timecode, frameRate) -
    getFrameIndex(previous.timecode, frameRate);
  return wrapFramePosition(
    next.isReversed ? -difference : difference,
    frameRate,
  );
}

function getFrameLength(frame: LtcFrame): number {
  return frame.endPosition - frame.startPosition;
}

/** Returns null when the gap is too long or too uneven to count. */
function countElapsedFrames(previous: LtcFrame, next: LtcFrame): number | null {
  const gap = (next.endPosition - previous.endPosition) / getFrameLength(next);
  const frameCount = Math.round(gap);
  const isCountable =
    frameCount >= 1 &&
    frameCount <= MAX_GAP_FRAME_COUNT &&
    Math.abs(gap - frameCount) <= MAX_GAP_ERROR;
  return isCountable ? frameCount : null;
}

/** Frames whose labels agree with the time between them. */
export class FrameSequence {
  private recentFrames: LtcFrame[];
  private pendingFrames: LtcFrame[];
  private countingRates: FrameRate[];
  private hasAdjacentFrames = false;
  private isPaused = false;
  private isConfirmed = false;

  constructor(private lastFrame: LtcFrame) {
    this.recentFrames = [lastFrame];
    this.pendingFrames = [lastFrame];
    this.countingRates = COUNTING_RATES.filter(rate =>
      canLabelFrame(rate, lastFrame),
    );
  }

  /** Returns false, and changes nothing, when frame does not continue the sequence. */
  appendFrame(frame: LtcFrame): boolean {
    const {lastFrame} = this;
    const elapsedFrameCount = countElapsedFrames(lastFrame, frame);
    if (
      frame.isReversed !== lastFrame.isReversed ||
      elapsedFrameCount === null
    ) {
      return false;
    }
    // Frame 00 may follow 23, 24 or 29, so it cannot confirm a low-confidence first frame.
    const isFirstPair = this.recentFrames.length === 1;
    const isRollover = frame.timecode.seconds !== lastFrame.timecode.seconds;
    const hasLowConfidence =
      lastFrame.hasConflict || lastFrame.confidence < ROLLOVER_CONFIDENCE;
    if (
      isFirstPair &&
      isRollover &&
      (hasLowConfidence || elapsedFrameCount > 1)
    ) {
      return false;
    }
    const isPaused = isFirstPair
      ? countLabelSteps(lastFrame, frame, FRAME_RATES['30']) === 0
      : this.isPaused;
    const expectedStepCount = isPaused ? 0 : elapsedFrameCount;
    const countingRates = this.countingRates.filter(
      rate =>
        canLabelFrame(rate, frame) &&
        countLabelSteps(lastFrame, frame, rate) === expectedStepCount,
    );
    if (countingRates.length === 0) {
      return false;
    }
    this.countingRates = countingRates;
    this.hasAdjacentFrames ||= elapsedFrameCount === 1;
    this.isPaused = isPaused;
    this.lastFrame = frame;
    this.recentFrames = this.recentFrames
      .concat(frame)
      .slice(-RECENT_FRAME_COUNT);
    this.pendingFrames = this.pendingFrames
      .concat(frame)
      .slice(-MAX_PENDING_FRAME_COUNT);
    return true;
  }

  /** Returns each frame once, as soon as the sequence is confirmed. */
  takeConfirmedFrames(): LtcFrame[] {
    const {pendingFrames} = this;
    const minFrameCount = this.isPaused
      ? MIN_PAUSED_FRAME_COUNT
      : MIN_RUNNING_FRAME_COUNT;
    this.isConfirmed ||=
      this.hasAdjacentFrames &&
      pendingFrames.filter(frame => !frame.hasConflict).length >=
        minFrameCount &&
      sumBy(pendingFrames, frame => frame.confidence) >= REQUIRED_CONFIDENCE;
    return this.isConfirmed ? pendingFrames.splice(0) : [];
  }

  /** The rate is not transmitted: labels limit it, and timing decides among the rest. */
  getMotion(sampleRate: number): Motion {
    const framesPerSecond =
      sampleRate / meanBy(this.recentFrames, getFrameLength);
    const getSpeed = (rate: FrameRate) =>
      framesPerSecond / getFramesPerSecond(rate);
    const getSpeedError = (rate: FrameRate) => Math.abs(getSpeed(rate) - 1);
    const countingRate = minBy(this.countingRates, getSpeedError)!;
    const frameRate =
      Object.values(FRAME_RATES).find(
        rate =>
          rate.labelCount === countingRate.labelCount &&
          rate.isDropFrame === countingRate.isDropFrame &&
          getSpeedError(rate) < SPEED_TOLERANCE,
      ) ?? countingRate;
    const playDirection = this.lastFrame.isReversed ? 'reverse' : 'forward';
    return {
      frameRate,
      isRateCertain:
        this.countingRates.length === 1 &&
        this.recentFrames.length >= SETTLED_FRAME_COUNT,
      direction: this.isPaused ? 'paused' : playDirection,
      speed: getSpeed(frameRate),
    };
  }
}
