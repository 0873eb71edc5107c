import {SLOT_COUNT} from '../../patch/address';
import {mergeSources} from '../merge';
import type {SourceSummary} from '../Source';
import {createLevelHistory} from './LevelHistory';

const HIGHLIGHT_DURATION_MS = 2000;

export interface LevelGrid {
  /** 0..255, or NOT_DRIVEN. */
  levels: Int16Array;
  /** 1 for a slot that changed in the last 2 s. */
  highlights: Uint8Array;
}

/** Merges one universe and detects its changes from initialSources on. Times are monotonic. */
export function createLevelTracker(initialSources: readonly SourceSummary[]) {
  const merge = mergeSources(initialSources);
  const levels = merge.levels.slice();
  const highlightEndsMs = new Float64Array(SLOT_COUNT).fill(-Infinity);
  const history = createLevelHistory();
  let grid: LevelGrid;
  let gridExpiryMs = -Infinity;

  /** Returns true when any slot differs. */
  function highlightChanges(nextLevels: Int16Array, endMs: number): boolean {
    let hasChanged = false;
    for (let index = levels.length - 1; index >= 0; index--) {
      const level = nextLevels[index];
      if (level !== levels[index]) {
        hasChanged = true;
        // A slot that gains or loses a source at level 0 has not visibly changed.
        if (level > 0 || levels[index] > 0) {
          highlightEndsMs[index] = endMs;
        }
      }
    }
    return hasChanged;
  }

  function rebuildGrid(timeMs: number) {
    const highlights = new Uint8Array(SLOT_COUNT);
    gridExpiryMs = Infinity;
    for (let index = SLOT_COUNT - 1; index >= 0; index--) {
      const endMs = highlightEndsMs[index];
      if (endMs > timeMs) {
        highlights[index] = 1;
        gridExpiryMs = Math.min(gridExpiryMs, endMs);
      }
    }
    grid = {levels: levels.slice(), highlights};
  }

  return {
    /** The present merge. updateLevels overwrites it. */
    levels,
    /** Call it for every packet, so that no change falls between two paints. */
    updateLevels(sources: readonly SourceSummary[], timeMs: number) {
      const merged = mergeSources(sources, merge).levels;
      if (highlightChanges(merged, timeMs + HIGHLIGHT_DURATION_MS)) {
        levels.set(merged);
        gridExpiryMs = timeMs;
        history.recordLevels(levels);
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
    advanceHistory: (timeMs: number) => history.advanceTo(timeMs, levels),
    getHistory: history.getFrames,
  };
}
