import {getFramesPerSecond, type FrameRate} from './frameRates';

const MINUTES_PER_DAY = 24 * 60;
/** Drop frame skips this many labels at the start of each minute not divisible by ten. */
const DROPPED_LABEL_COUNT = 2;

export interface Timecode {
  hours: number;
  minutes: number;
  seconds: number;
  frames: number;
}

type TimecodeProblem = 'timeOutOfRange' | 'framesOutOfRange' | 'droppedLabel';

export function findTimecodeProblem(
  {hours, minutes, seconds, frames}: Timecode,
  frameRate: FrameRate,
): TimecodeProblem | null {
  if (hours > 23 || minutes > 59 || seconds > 59) {
    return 'timeOutOfRange';
  }
  if (frames >= frameRate.labelCount) {
    return 'framesOutOfRange';
  }
  const isDropped =
    frameRate.isDropFrame &&
    minutes % 10 !== 0 &&
    seconds === 0 &&
    frames < DROPPED_LABEL_COUNT;
  return isDropped ? 'droppedLabel' : null;
}

/** Returns the frame index that label 00:00 of a minute has, or would have if it were not dropped. */
function getMinuteFrameIndex(
  minuteOfDay: number,
  frameRate: FrameRate,
): number {
  const dropCount = frameRate.isDropFrame
    ? minuteOfDay - Math.floor(minuteOfDay / 10)
    : 0;
  return (
    minuteOfDay * 60 * frameRate.labelCount - dropCount * DROPPED_LABEL_COUNT
  );
}

export function getFramesPerDay(frameRate: FrameRate): number {
  return getMinuteFrameIndex(MINUTES_PER_DAY, frameRate);
}

/** Wraps a frame count, which may be negative or fractional, at midnight. */
export function wrapFramePosition(
  framePosition: number,
  frameRate: FrameRate,
): number {
  const framesPerDay = getFramesPerDay(frameRate);
  return (
    framePosition - Math.floor(framePosition / framesPerDay) * framesPerDay
  );
}

/** Returns the number of frames between 00:00:00:00 and a label. */
export function getFrameIndex(
  {hours, minutes, seconds, frames}: Timecode,
  frameRate: FrameRate,
): number {
  return (
    getMinuteFrameIndex(hours * 60 + minutes, frameRate) +
    seconds * frameRate.labelCount +
    frames
  );
}

/** Returns the label of the frame that contains framePosition. */
export function getTimecode(
  framePosition: number,
  frameRate: FrameRate,
): Timecode {
  const frameIndex = wrapFramePosition(Math.floor(framePosition), frameRate);
  const framesPerTenMinutes = getMinuteFrameIndex(10, frameRate);
  const firstMinuteExcess = frameRate.isDropFrame ? DROPPED_LABEL_COUNT : 0;
  const remainder = Math.max(
    0,
    (frameIndex % framesPerTenMinutes) - firstMinuteExcess,
  );
  const minuteOfDay =
    10 * Math.floor(frameIndex / framesPerTenMinutes) +
    Math.floor(remainder / getMinuteFrameIndex(1, frameRate));
  const labelOfMinute =
    frameIndex - getMinuteFrameIndex(minuteOfDay, frameRate);
  return {
    hours: Math.floor(minuteOfDay / 60),
    minutes: minuteOfDay % 60,
    seconds: Math.floor(labelOfMinute / frameRate.labelCount),
    frames: labelOfMinute % frameRate.labelCount,
  };
}

/** Returns the fractional frame position whose label reads as the local time of date. */
export function getTimeOfDayPosition(date: Date, frameRate: FrameRate): number {
  const secondOfDay =
    date.getHours() * 3600 +
    date.getMinutes() * 60 +
    date.getSeconds() +
    date.getMilliseconds() / 1000;
  return (
    secondOfDay *
    (frameRate.isDropFrame
      ? getFramesPerSecond(frameRate)
      : frameRate.labelCount)
  );
}
