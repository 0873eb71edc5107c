import type {FixtureMode, ModeBreak} from '../fixtures/FixtureType';
import type {PatchFixture} from './PatchFixture';
import type {BreakAddress} from './records';
import {sortByInteger} from './sortByInteger';

export interface SlotRange {
  firstSlot: number;
  lastSlot: number;
}

/**
 * The slots that one break of a fixture occupies. firstSlot is above address when
 * the break's lowest offset is above 1, and lastSlot exceeds SLOT_COUNT on overflow.
 */
export interface SlotSpan extends BreakAddress, SlotRange {
  entryId: string;
  /** Null when unknown. The span then covers only the start address. */
  footprint: number | null;
}

/** Each universe in which a fixture uses a slot, with those fixtures. */
export type FixturesByUniverse = ReadonlyMap<number, readonly PatchFixture[]>;

// On Hermes, Array.find would double the cost of a span.
function findBreak(mode: FixtureMode, dmxBreak: number): ModeBreak | undefined {
  for (const modeBreak of mode.breaks) {
    if (modeBreak.dmxBreak === dmxBreak) {
      return modeBreak;
    }
  }
  return undefined;
}

function createSpan(fixture: PatchFixture, start: BreakAddress): SlotSpan {
  const {dmxBreak, universe, address} = start;
  const modeBreak = fixture.mode && findBreak(fixture.mode, dmxBreak);
  const slotBefore = address - 1;
  return {
    entryId: fixture.entry.id,
    dmxBreak,
    universe,
    address,
    firstSlot: slotBefore + (modeBreak?.firstOffset ?? 1),
    lastSlot: slotBefore + (modeBreak?.footprint ?? 1),
    footprint: modeBreak?.footprint ?? null,
  };
}

/** Empty when the fixture is unpatched or its mode has no slots. */
function listOccupiedStarts(fixture: PatchFixture): BreakAddress[] {
  return fixture.footprint === 0 ? [] : fixture.entry.addresses;
}

// A patch keeps no spans, because they would take most of its memory and garbage collection time.
export function listSpans(fixture: PatchFixture): SlotSpan[] {
  const starts = listOccupiedStarts(fixture);
  // Most fixtures have one break, and on Hermes map costs more than the span.
  return starts.length === 1
    ? [createSpan(fixture, starts[0])]
    : starts.map(start => createSpan(fixture, start));
}

export function groupFixturesByUniverse(
  fixtures: readonly PatchFixture[],
): FixturesByUniverse {
  const groups = new Map<number, PatchFixture[]>();
  for (const fixture of fixtures) {
    for (const {universe} of listOccupiedStarts(fixture)) {
      const group = groups.get(universe);
      if (!group) {
        groups.set(universe, [fixture]);
      } else if (group[group.length - 1] !== fixture) {
        group.push(fixture);
      }
    }
  }
  return groups;
}

/** Returns the spans in universe, ordered by first slot. */
export function listUniverseSpans(
  fixturesByUniverse: FixturesByUniverse,
  universe: number,
): SlotSpan[] {
  const spans = (fixturesByUniverse.get(universe) ?? [])
    .flatMap(listSpans)
    .filter(span => span.universe === universe);
  return sortByInteger(spans, span => span.firstSlot);
}

export function countSlots({firstSlot, lastSlot}: SlotRange): number {
  return lastSlot - firstSlot + 1;
}

export function formatSlotRange({firstSlot, lastSlot}: SlotRange): string {
  return firstSlot === lastSlot ? `${firstSlot}` : `${firstSlot}–${lastSlot}`;
}
