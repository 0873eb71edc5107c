import {SLOT_COUNT} from '../../patch/address';
import {NOT_DRIVEN} from '../merge';

export const HISTORY_INTERVAL_MS = 250;
export const HISTORY_DURATION_MS = 30_000;
const FRAME_COUNT = HISTORY_DURATION_MS / HISTORY_INTERVAL_MS + 1;
const UNKNOWN_LEVELS = new Int16Array(SLOT_COUNT).fill(NOT_DRIVEN);

/** The last 30 s of a universe. A frame keeps each slot's widest excursion, so a change of one packet shows. */
export function createLevelHistory() {
  let latestFrame = UNKNOWN_LEVELS;
  let frames: readonly Int16Array[] = Array(FRAME_COUNT).fill(latestFrame);
  let latestFrameIndex: number | null = null;
  const excursions = latestFrame.slice();

  /** Appends one frame for each interval that has ended by timeMs. */
  function advanceTo(timeMs: number, levels: Int16Array) {
    const frameIndex = Math.floor(timeMs / HISTORY_INTERVAL_MS);
    const elapsedCount = frameIndex - (latestFrameIndex ?? frameIndex);
    latestFrameIndex = frameIndex;
    for (let count = Math.min(elapsedCount, FRAME_COUNT); count > 0; count--) {
      latestFrame = excursions.slice();
      frames = [...frames.slice(1), latestFrame];
      excursions.set(levels);
    }
  }

  return {
    /** Oldest first. Neither the list nor a frame changes after it is returned. */
    getFrames: () => frames,
    recordLevels(levels: Int16Array) {
      for (let index = SLOT_COUNT - 1; index >= 0; index--) {
        const level = levels[index];
        const widestLevel = excursions[index];
        if (level !== widestLevel) {
          const origin = latestFrame[index];
          if (Math.abs(level - origin) > Math.abs(widestLevel - origin)) {
            excursions[index] = level;
          }
        }
      }
    },
    advanceTo,
    /** As advanceTo, for a time in which nothing was listening and the levels are unknown. */
    skipTo(timeMs: number, levels: Int16Array) {
      excursions.set(UNKNOWN_LEVELS);
      advanceTo(timeMs, UNKNOWN_LEVELS);
      excursions.set(levels);
    },
  };
}
