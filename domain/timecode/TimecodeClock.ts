import {getFramesPerSecond, type FrameRate} from './frameRates';

/** Timecode that runs at its nominal rate, and reads framePosition at timeMs. */
export interface TimecodeClock {
  frameRate: FrameRate;
  userBits: number;
  framePosition: number;
  timeMs: number;
}

export function getClockPosition(clock: TimecodeClock, timeMs: number): number {
  return (
    clock.framePosition +
    ((timeMs - clock.timeMs) / 1000) * getFramesPerSecond(clock.frameRate)
  );
}
