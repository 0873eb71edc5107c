import {SLOT_COUNT} from '../../patch/address';
import {NOT_DRIVEN} from '../merge';

export const HISTORY_INTERVAL_MS = 250;
export const HISTORY_DURATION_MS = 30_000;
const FRAME_COUNT = HISTORY_DURATION_MS / HISTORY_INTERVAL_MS + 1;

/** The last 30 s of a universe. A frame keeps each slot's widest excursion, so one stray packet shows. */
export function createLevelHistory() {
  let latestFrame = new Int16Array(SLOT_COUNT).fill(NOT_DRIVEN);
  let frames: readonly Int16Array[] = Array(FRAME_COUNT).fill(latestFrame);
  let latestFrameIndex: number | null = null;
  const excursions = latestFrame.slice();

  return {
    /** Oldest first. Neither the list nor a frame changes after it is returned. */
    getFrames: () => frames,
    recordChange(slotIndex: number, level: number) {
      const origin = latestFrame[slotIndex];
      if (Math.abs(level - origin) > Math.abs(excursions[slotIndex] - origin)) {
        excursions[slotIndex] = level;
      }
    },
    /** Appends one frame for each interval that has ended by timeMs. */
    advanceTo(timeMs: number, levels: Int16Array) {
      const frameIndex = Math.floor(timeMs / HISTORY_INTERVAL_MS);
      const elapsedCount = frameIndex - (latestFrameIndex ?? frameIndex);
      latestFrameIndex = frameIndex;
      for (
        let count = Math.min(elapsedCount, FRAME_COUNT);
        count > 0;
        count--
      ) {
        latestFrame = excursions.slice();
        frames = [...frames.slice(1), latestFrame];
        excursions.set(levels);
      }
    },
  };
}
