import {SLOT_COUNT} from '../patch/address';
import type {SourceSummary} from './Source';

/** The level and the priority of a slot that no source drives. */
export const NOT_DRIVEN = -1;

type MergeInput = Pick<SourceSummary, 'levels' | 'priority' | 'slotPriorities'>;

interface Merge {
  levels: Int16Array;
  priorities: Int16Array;
}

function createMerge(): Merge {
  return {
    levels: new Int16Array(SLOT_COUNT).fill(NOT_DRIVEN),
    priorities: new Int16Array(SLOT_COUNT).fill(NOT_DRIVEN),
  };
}

/** Per slot, the highest priority wins and the highest level breaks a tie. It overwrites and returns output. */
export function mergeSources(
  sources: readonly MergeInput[],
  output = createMerge(),
): Merge {
  const levels = output.levels.fill(NOT_DRIVEN);
  const priorities = output.priorities.fill(NOT_DRIVEN);
  for (const source of sources) {
    const {levels: sourceLevels, slotPriorities} = source;
    const slotCount = sourceLevels.length;
    let {priority} = source;
    for (let index = 0; index < slotCount; index++) {
      if (slotPriorities !== null) {
        priority = slotPriorities[index];
        if (!priority) {
          continue;
        }
      }
      const bestPriority = priorities[index];
      if (
        priority > bestPriority ||
        (priority === bestPriority && sourceLevels[index] > levels[index])
      ) {
        priorities[index] = priority;
        levels[index] = sourceLevels[index];
      }
    }
  }
  return output;
}

/** winning: alone at the top priority. tied: shares it. outranked: below it, or not driving. */
type MergeStatus = 'winning' | 'tied' | 'outranked';

export interface Contribution<Item> extends Merge {
  source: Item;
  /** The slots on which the source has the top priority. */
  topIndexes: number[];
  /** The subset of topIndexes that it shares with another source. */
  tiedIndexes: number[];
}

/** Explains a merge: each source's levels and priorities, and the slots on which they apply. */
export function listContributions<Item extends MergeInput>(
  sources: readonly Item[],
): Contribution<Item>[] {
  const {priorities: topPriorities} = mergeSources(sources);
  const topCounts = new Uint8Array(SLOT_COUNT);
  const candidates = sources.map(source => {
    const candidate = mergeSources([source]);
    const topIndexes: number[] = [];
    candidate.priorities.forEach((priority, index) => {
      if (priority !== NOT_DRIVEN && priority === topPriorities[index]) {
        topIndexes.push(index);
        topCounts[index] += 1;
      }
    });
    return {...candidate, source, topIndexes};
  });
  return candidates.map(candidate => ({
    ...candidate,
    tiedIndexes: candidate.topIndexes.filter(index => topCounts[index] > 1),
  }));
}

/** Returns the status on one slot, or over the universe when slotIndex is omitted. */
export function getMergeStatus(
  {topIndexes, tiedIndexes}: Contribution<unknown>,
  slotIndex?: number,
): MergeStatus {
  const isIncluded = (indexes: number[]) =>
    slotIndex === undefined ? indexes.length > 0 : indexes.includes(slotIndex);
  if (isIncluded(tiedIndexes)) {
    return 'tied';
  }
  return isIncluded(topIndexes) ? 'winning' : 'outranked';
}
