import {SLOT_COUNT} from './address';
import type {SlotSpan} from './slotSpans';
import {sortIndexesByKey} from './sortByInteger';

/** Screens and reports name this many warnings of a fixture, and then say that there are more. */
export const MAX_LISTED_WARNING_COUNT = 3;

export interface OverlapWarning {
  kind: 'overlap';
  entryId: string;
  /** Equal to entryId when two breaks of one fixture overlap. */
  otherEntryId: string;
  universe: number;
  firstSlot: number;
  lastSlot: number;
}

export interface OverflowWarning {
  kind: 'overflow';
  entryId: string;
  endAddress: number;
}

export type PatchWarning = OverlapWarning | OverflowWarning;

/**
 * Spans as parallel arrays, with slots as absolute addresses. Visiting thousands
 * of span objects in address order would miss the processor's cache on each one.
 */
interface SpanColumns {
  entryIds: string[];
  starts: number[];
  ends: number[];
  /** SLOT_COUNT, read once, since Metro turns each use of an import into a require call. */
  slotCount: number;
}

/** The span at index starts inside the one at earlierIndex. */
function createOverlap(
  {entryIds, starts, ends, slotCount}: SpanColumns,
  index: number,
  earlierIndex: number,
): OverlapWarning {
  const start = starts[index];
  const end =
    ends[index] < ends[earlierIndex] ? ends[index] : ends[earlierIndex];
  const universeOffset = start - 1 - ((start - 1) % slotCount);
  return {
    kind: 'overlap',
    entryId: entryIds[index],
    otherEntryId: entryIds[earlierIndex],
    universe: universeOffset / slotCount + 1,
    firstSlot: start - universeOffset,
    lastSlot: end - universeOffset,
  };
}

/**
 * Compares each span with the two earlier spans that end last, so thousands of
 * fixtures on one address cost linear time, and each of them still gets a warning.
 */
function findOverlaps(columns: SpanColumns): OverlapWarning[] {
  const {starts, ends} = columns;
  const indexes = sortIndexesByKey(new Uint32Array(starts));
  const spanCount = indexes.length;
  const overlaps: OverlapWarning[] = [];
  let furthestIndex = indexes[0];
  let secondIndex: number | undefined;
  for (let position = 1; position < spanCount; position++) {
    const index = indexes[position];
    if (ends[furthestIndex] >= starts[index]) {
      overlaps.push(createOverlap(columns, index, furthestIndex));
    }
    if (secondIndex !== undefined && ends[secondIndex] >= starts[index]) {
      overlaps.push(createOverlap(columns, index, secondIndex));
    }
    if (ends[index] > ends[furthestIndex]) {
      secondIndex = furthestIndex;
      furthestIndex = index;
    } else if (secondIndex === undefined || ends[index] > ends[secondIndex]) {
      secondIndex = index;
    }
  }
  return overlaps;
}

/** Takes the spans of a patch in any order. */
export function createWarningFinder() {
  const overflows: PatchWarning[] = [];
  const entryIds: string[] = [];
  const starts: number[] = [];
  const ends: number[] = [];
  const slotCount = SLOT_COUNT;

  function addSpan({entryId, universe, firstSlot, lastSlot}: SlotSpan): void {
    const isOverflow = lastSlot > slotCount;
    if (isOverflow) {
      overflows.push({kind: 'overflow', entryId, endAddress: lastSlot});
    }
    if (firstSlot <= slotCount) {
      const universeOffset = (universe - 1) * slotCount;
      entryIds.push(entryId);
      starts.push(universeOffset + firstSlot);
      ends.push(universeOffset + (isOverflow ? slotCount : lastSlot));
    }
  }

  /** Returns one warning for each overflow, and then one for each overlapping pair that is compared. */
  function findWarnings(): PatchWarning[] {
    return overflows.concat(findOverlaps({entryIds, starts, ends, slotCount}));
  }

  return {addSpan, findWarnings};
}

function swapEntries(overlap: OverlapWarning): OverlapWarning {
  const {kind, entryId, otherEntryId, universe, firstSlot, lastSlot} = overlap;
  return {
    kind,
    entryId: otherEntryId,
    otherEntryId: entryId,
    universe,
    firstSlot,
    lastSlot,
  };
}

/**
 * Lists an overlap under both of its fixtures, each time with that fixture as entryId.
 * A fixture that many later ones overlap keeps one more than MAX_LISTED_WARNING_COUNT.
 */
export function groupWarningsByEntry(
  warnings: readonly PatchWarning[],
): Map<string, PatchWarning[]> {
  const groups = new Map<string, PatchWarning[]>();

  function getGroup(entryId: string): PatchWarning[] {
    let group = groups.get(entryId);
    if (!group) {
      group = [];
      groups.set(entryId, group);
    }
    return group;
  }

  for (const warning of warnings) {
    getGroup(warning.entryId).push(warning);
    if (
      warning.kind === 'overlap' &&
      warning.otherEntryId !== warning.entryId
    ) {
      const otherGroup = getGroup(warning.otherEntryId);
      if (otherGroup.length <= MAX_LISTED_WARNING_COUNT) {
        otherGroup.push(swapEntries(warning));
      }
    }
  }
  return groups;
}
