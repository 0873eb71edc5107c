import clamp from 'lodash-es/clamp';
import minBy from 'lodash-es/minBy';
import {MAX_UNIVERSE, SLOT_COUNT, type DmxAddress} from './address';
import type {PatchFixture} from './PatchFixture';
import {
  countSlots,
  groupFixturesByUniverse,
  listUniverseSpans,
  type SlotRange,
  type SlotSpan,
} from './slotSpans';

/**
 * Returns the unused ranges of a universe. spans are ordered by first slot.
 * The slots after a fixture of unknown footprint do not count as unused.
 */
export function listFreeRanges(spans: readonly SlotSpan[]): SlotRange[] {
  const ranges: SlotRange[] = [];
  let firstSlot = 1;
  let isKnownFree = true;

  function closeRange(lastSlot: number) {
    if (isKnownFree && firstSlot <= lastSlot) {
      ranges.push({firstSlot, lastSlot});
    }
  }

  for (const span of spans) {
    closeRange(Math.min(span.firstSlot - 1, SLOT_COUNT));
    isKnownFree =
      span.footprint !== null && (isKnownFree || span.firstSlot >= firstSlot);
    firstSlot = Math.max(firstSlot, span.lastSlot + 1);
  }
  closeRange(SLOT_COUNT);
  return ranges;
}

/** Returns the slot after the last fixture, or else the first unused slot. Null when there is none. */
export function findNextFreeSlot(spans: readonly SlotSpan[]): number | null {
  const ranges = listFreeRanges(spans);
  return (
    (ranges.find(range => range.lastSlot === SLOT_COUNT) ?? ranges[0])
      ?.firstSlot ?? null
  );
}

/**
 * Returns the start of slotCount unused slots: the closest to near in its
 * universe, or else the first in a later universe. A count above SLOT_COUNT
 * starts after the last universe in use.
 */
export function findNearestFreeAddress(
  fixtures: readonly PatchFixture[],
  near: DmxAddress,
  slotCount: number,
): DmxAddress | null {
  const fixturesByUniverse = groupFixturesByUniverse(fixtures);
  if (slotCount > SLOT_COUNT) {
    const universe = [...fixturesByUniverse.keys()].reduce(
      (first, used) => Math.max(first, used + 1),
      near.universe,
    );
    return universe <= MAX_UNIVERSE ? {universe, address: 1} : null;
  }
  for (let universe = near.universe; universe <= MAX_UNIVERSE; universe++) {
    const target = universe === near.universe ? near.address : 1;
    const candidates = listFreeRanges(
      listUniverseSpans(fixturesByUniverse, universe),
    )
      .filter(range => countSlots(range) >= slotCount)
      .map(range =>
        clamp(target, range.firstSlot, range.lastSlot - slotCount + 1),
      );
    const address = minBy(candidates, candidate =>
      Math.abs(candidate - target),
    );
    if (address !== undefined) {
      return {universe, address};
    }
  }
  return null;
}

/** Returns the address after the last fixture of firstUniverse, or of the next universe with room for slotCount. */
export function findNextFreeAddress(
  fixtures: readonly PatchFixture[],
  firstUniverse: number,
  slotCount: number,
): DmxAddress | null {
  const fixturesByUniverse = groupFixturesByUniverse(fixtures);
  for (let universe = firstUniverse; universe <= MAX_UNIVERSE; universe++) {
    const range = listFreeRanges(
      listUniverseSpans(fixturesByUniverse, universe),
    ).at(-1);
    if (
      range?.lastSlot === SLOT_COUNT &&
      countSlots(range) >= Math.min(slotCount, SLOT_COUNT)
    ) {
      return {universe, address: range.firstSlot};
    }
  }
  return null;
}
