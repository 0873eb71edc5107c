import type {StreamStop} from '../../services/audio/AudioStreams';
import {getFramesPerDay, getTimecode, wrapFramePosition} from './timecode';
import {getClockPosition, type TimecodeClock} from './TimecodeClock';
import type {Reception} from './TimecodeReceiver';
import {formatTimecode} from './timecodeText';

export type SessionNotice = StreamStop | {reason: 'suspended'};

export interface SessionSnapshot {
  /** The time at which to read the clocks. It includes the latency offset. */
  timeMs: number;
  /** The generated or jammed clock. */
  localClock: TimecodeClock | null;
  reception: Reception | null;
  /** The input's peak. Null for silence. */
  levelDbfs: number | null;
  outputLevelDbfs: number;
  isInputOpen: boolean;
  isOutputOpen: boolean;
  isJamArmed: boolean;
  notice: SessionNotice | null;
}

export const IDLE_SNAPSHOT: SessionSnapshot = {
  timeMs: 0,
  localClock: null,
  reception: null,
  levelDbfs: null,
  outputLevelDbfs: -12,
  isInputOpen: false,
  isOutputOpen: false,
  isJamArmed: false,
  notice: null,
};

function formatClock(clock: TimecodeClock, timeMs: number): string {
  const {frameRate} = clock;
  return formatTimecode(
    getTimecode(getClockPosition(clock, timeMs), frameRate),
    frameRate,
  );
}

/** A generator that is about to start reads as its start time. */
export function formatLocalTimecode({
  localClock,
  timeMs,
}: SessionSnapshot): string | null {
  return (
    localClock && formatClock(localClock, Math.max(timeMs, localClock.timeMs))
  );
}

/** Returns the frame now arriving from a steady source, and otherwise the last frame read. */
export function formatIncomingTimecode({
  reception,
  timeMs,
}: SessionSnapshot): string | null {
  if (!reception) {
    return null;
  }
  const {sourceClock, frameIndex, frameRate} = reception;
  return sourceClock
    ? formatClock(sourceClock, timeMs)
    : formatTimecode(getTimecode(frameIndex, frameRate), frameRate);
}

/** Returns how many frames the local clock is ahead of the source, when both run at one rate. */
export function getDifferenceFrames({
  localClock,
  reception,
}: SessionSnapshot): number | null {
  const sourceClock = reception?.sourceClock;
  if (!sourceClock || localClock?.frameRate !== sourceClock.frameRate) {
    return null;
  }
  const difference =
    getClockPosition(localClock, sourceClock.timeMs) -
    sourceClock.framePosition;
  const halfDay = getFramesPerDay(localClock.frameRate) / 2;
  return (
    wrapFramePosition(difference + halfDay, localClock.frameRate) - halfDay
  );
}

export function getJamAgeSeconds({
  localClock,
  timeMs,
}: SessionSnapshot): number | null {
  return (
    localClock && Math.max(0, Math.floor((timeMs - localClock.timeMs) / 1000))
  );
}
