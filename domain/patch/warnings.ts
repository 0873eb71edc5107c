import {SLOT_COUNT} from './address';
import type {SlotSpan} from './PatchFixture';

/**
 * A span is compared with at most this many earlier spans, so that thousands of
 * fixtures on one address cost linear time. Each of them still gets a warning.
 */
const MAX_OPEN_SPAN_COUNT = 2;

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

/** spans belong to one universe and are ordered by first slot. */
function appendUniverseWarnings(
  spans: readonly SlotSpan[],
  warnings: PatchWarning[],
): void {
  // The earlier spans that reach the current slot, by descending last slot.
  const openSpans: SlotSpan[] = [];
  for (const span of spans) {
    const {entryId, universe, firstSlot, lastSlot} = span;
    if (lastSlot > SLOT_COUNT) {
      warnings.push({kind: 'overflow', entryId, endAddress: lastSlot});
    }
    let insertionIndex = 0;
    for (const other of openSpans) {
      const lastSharedSlot = Math.min(lastSlot, other.lastSlot, SLOT_COUNT);
      if (lastSharedSlot < firstSlot) {
        break;
      }
      warnings.push({
        kind: 'overlap',
        entryId,
        otherEntryId: other.entryId,
        universe,
        firstSlot,
        lastSlot: lastSharedSlot,
      });
      if (other.lastSlot > lastSlot) {
        insertionIndex += 1;
      }
    }
    openSpans.splice(insertionIndex, 0, span);
    if (openSpans.length > MAX_OPEN_SPAN_COUNT) {
      openSpans.pop();
    }
  }
}

/** Returns one warning for each overflow, and one for each overlapping pair up to MAX_OPEN_SPAN_COUNT. */
export function findPatchWarnings(
  spansByUniverse: ReadonlyMap<number, readonly SlotSpan[]>,
): PatchWarning[] {
  const warnings: PatchWarning[] = [];
  spansByUniverse.forEach(spans => appendUniverseWarnings(spans, warnings));
  return warnings;
}

/** Lists an overlap under both of its fixtures, each time with that fixture as entryId. */
export function groupWarningsByEntry(
  warnings: readonly PatchWarning[],
): Map<string, PatchWarning[]> {
  const groups = new Map<string, PatchWarning[]>();

  function addWarning(warning: PatchWarning) {
    const group = groups.get(warning.entryId);
    if (group) {
      group.push(warning);
    } else {
      groups.set(warning.entryId, [warning]);
    }
  }

  for (const warning of warnings) {
    addWarning(warning);
    if (
      warning.kind === 'overlap' &&
      warning.otherEntryId !== warning.entryId
    ) {
      const {kind, entryId, otherEntryId, universe, firstSlot, lastSlot} =
        warning;
      addWarning({
        kind,
        entryId: otherEntryId,
        otherEntryId: entryId,
        universe,
        firstSlot,
        lastSlot,
      });
    }
  }
  return groups;
}
