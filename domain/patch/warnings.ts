import {SLOT_COUNT} from './address';
import type {SlotSpan} from './PatchFixture';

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

/** span starts inside earlierSpan. */
function createOverlap(
  span: SlotSpan,
  earlierSpan: SlotSpan,
  maxSlot: number,
): OverlapWarning {
  return {
    kind: 'overlap',
    entryId: span.entryId,
    otherEntryId: earlierSpan.entryId,
    universe: span.universe,
    firstSlot: span.firstSlot,
    lastSlot: Math.min(earlierSpan.lastSlot, maxSlot),
  };
}

/**
 * spans belong to one universe and are ordered by first slot. Each is compared
 * with the two earlier spans that end last, so thousands of fixtures on one
 * address cost linear time, and each of them still gets a warning.
 */
function appendUniverseWarnings(
  spans: readonly SlotSpan[],
  warnings: PatchWarning[],
): void {
  let furthest: SlotSpan | undefined;
  let secondFurthest: SlotSpan | undefined;
  for (const span of spans) {
    const {entryId, firstSlot, lastSlot} = span;
    const lastValidSlot = Math.min(lastSlot, SLOT_COUNT);
    if (lastSlot > lastValidSlot) {
      warnings.push({kind: 'overflow', entryId, endAddress: lastSlot});
    }
    if (firstSlot > lastValidSlot) {
      continue;
    }
    if (furthest && furthest.lastSlot >= firstSlot) {
      warnings.push(createOverlap(span, furthest, lastValidSlot));
    }
    if (secondFurthest && secondFurthest.lastSlot >= firstSlot) {
      warnings.push(createOverlap(span, secondFurthest, lastValidSlot));
    }
    if (!furthest || lastSlot > furthest.lastSlot) {
      secondFurthest = furthest;
      furthest = span;
    } else if (!secondFurthest || lastSlot > secondFurthest.lastSlot) {
      secondFurthest = span;
    }
  }
}

/** Returns one warning for each overflow, and one for each overlapping pair that is compared. */
export function findPatchWarnings(
  spansByUniverse: ReadonlyMap<number, readonly SlotSpan[]>,
): PatchWarning[] {
  const warnings: PatchWarning[] = [];
  spansByUniverse.forEach(spans => appendUniverseWarnings(spans, warnings));
  return warnings;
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
