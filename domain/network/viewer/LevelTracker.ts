import {SLOT_COUNT} from '../../patch/address';
import {createMerge, mergeSources} from '../merge';
import type {SourceSummary} from '../Source';
import {createLevelHistory} from './LevelHistory';

const HIGHLIGHT_DURATION_MS = 2000;

export interface LevelGrid {
  /** 0..255, or NOT_DRIVEN. */
  levels: Int16Array;
  /** 1 for a slot that changed in the last 2 s. */
  highlights: Uint8Array;
}

/** Merges one universe and detects its changes. Times are monotonic. */
export function createLevelTracker(
  onChange: (slotIndex: number, level: number) => void,
) {
  const merge = createMerge();
  const levels = merge.levels.slice();
  const highlightEndsMs = new Float64Array(SLOT_COUNT).fill(-Infinity);
  const history = createLevelHistory();
  let grid: LevelGrid;
  let gridExpiryMs = -Infinity;

  function applyChange(slotIndex: number, level: number, timeMs: number) {
    // A slot that gains or loses a source at level 0 has not visibly changed.
    if (level > 0 || levels[slotIndex] > 0) {
      highlightEndsMs[slotIndex] = timeMs + HIGHLIGHT_DURATION_MS;
    }
    levels[slotIndex] = level;
    gridExpiryMs = timeMs;
    history.recordChange(slotIndex, level);
    onChange(slotIndex, level);
  }

  function rebuildGrid(timeMs: number) {
    const highlights = new Uint8Array(SLOT_COUNT);
    gridExpiryMs = Infinity;
    for (let index = 0; index < SLOT_COUNT; index++) {
      if (highlightEndsMs[index] > timeMs) {
        highlights[index] = 1;
        gridExpiryMs = Math.min(gridExpiryMs, highlightEndsMs[index]);
      }
    }
    grid = {levels: levels.slice(), highlights};
  }

  return {
    /** Call it for every packet, so that no change falls between two paints. */
    updateLevels(sources: readonly SourceSummary[], timeMs: number) {
      const merged = mergeSources(sources, merge).levels;
      for (let index = 0; index < merged.length; index++) {
        if (merged[index] !== levels[index]) {
          applyChange(index, merged[index], timeMs);
        }
      }
    },
    /** The result is the same object until a level or a highlight changes. */
    getGrid(timeMs: number): LevelGrid {
      if (timeMs >= gridExpiryMs) {
        rebuildGrid(timeMs);
      }
      return grid;
    },
    resumeHistory: (timeMs: number) => history.skipTo(timeMs, levels),
    getHistory(timeMs: number) {
      history.advanceTo(timeMs, levels);
      return history.getFrames();
    },
  };
}
