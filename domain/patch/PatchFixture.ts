import keyBy from 'lodash-es/keyBy';
import {
  findMode,
  getModeFootprint,
  type FixtureMode,
  type FixtureType,
  type ModeBreak,
} from '../fixtures/FixtureType';
import {formatAddress} from './address';
import type {BreakAddress, PatchEntry} from './records';
import {sortByInteger} from './sortByInteger';

export type FixtureTypesById = Readonly<
  Record<string, FixtureType | undefined>
>;

/** Why the footprint of a fixture is unknown. */
export type TypeIssue = 'missingType' | 'unmatchedMode' | 'placeholder';

/** The slots that one break of a fixture occupies. */
export interface SlotSpan extends BreakAddress {
  entryId: string;
  /** Above address when the lowest offset of the break is above 1. */
  firstSlot: number;
  /** Exceeds SLOT_COUNT on overflow. */
  lastSlot: number;
  /** Null when unknown. The span then covers only the start address. */
  footprint: number | null;
}

/** A patch entry with its type and mode resolved. */
export interface PatchFixture {
  entry: PatchEntry;
  fixtureType: FixtureType | undefined;
  /** Undefined whenever typeIssue is set. */
  mode: FixtureMode | undefined;
  typeIssue: TypeIssue | null;
  /** Summed over all breaks. Null whenever typeIssue is set. */
  footprint: number | null;
  /** Empty when the fixture is unpatched or its mode has no slots. */
  spans: SlotSpan[];
}

interface ResolvedMode extends Pick<
  PatchFixture,
  'mode' | 'typeIssue' | 'footprint'
> {
  breaksByNumber: Record<number, ModeBreak | undefined>;
}

function createUnknownMode(typeIssue: TypeIssue): ResolvedMode {
  return {typeIssue, mode: undefined, footprint: null, breaksByNumber: {}};
}

function resolveMode(
  fixtureType: FixtureType | undefined,
  modeName: string,
): ResolvedMode {
  if (!fixtureType) {
    return createUnknownMode('missingType');
  }
  if (fixtureType.source === 'placeholder') {
    return createUnknownMode('placeholder');
  }
  const mode = findMode(fixtureType, modeName);
  return mode
    ? {
        typeIssue: null,
        mode,
        footprint: getModeFootprint(mode),
        breaksByNumber: keyBy(mode.breaks, 'dmxBreak'),
      }
    : createUnknownMode('unmatchedMode');
}

function createSpan(
  entryId: string,
  {dmxBreak, universe, address}: BreakAddress,
  {breaksByNumber}: ResolvedMode,
): SlotSpan {
  const modeBreak = breaksByNumber[dmxBreak];
  const slotBefore = address - 1;
  return {
    entryId,
    dmxBreak,
    universe,
    address,
    firstSlot: slotBefore + (modeBreak?.firstOffset ?? 1),
    lastSlot: slotBefore + (modeBreak?.footprint ?? 1),
    footprint: modeBreak?.footprint ?? null,
  };
}

function createSpans(
  {id, addresses}: PatchEntry,
  resolvedMode: ResolvedMode,
): SlotSpan[] {
  // Most fixtures have one break, and on Hermes map costs as much as the span.
  return addresses.length === 1
    ? [createSpan(id, addresses[0], resolvedMode)]
    : addresses.map(start => createSpan(id, start, resolvedMode));
}

function createFixture(
  entry: PatchEntry,
  fixtureType: FixtureType | undefined,
  resolvedMode: ResolvedMode,
): PatchFixture {
  const {mode, typeIssue, footprint} = resolvedMode;
  const spans = footprint === 0 ? [] : createSpans(entry, resolvedMode);
  return {entry, fixtureType, mode, typeIssue, footprint, spans};
}

export function resolveFixture(
  entry: PatchEntry,
  fixtureTypes: FixtureTypesById,
): PatchFixture {
  const fixtureType = fixtureTypes[entry.fixtureTypeId ?? ''];
  return createFixture(
    entry,
    fixtureType,
    resolveMode(fixtureType, entry.modeName),
  );
}

/** Returns the fixtures in order of import or creation. */
export function resolvePatch(
  entries: readonly PatchEntry[],
  fixtureTypes: FixtureTypesById,
): PatchFixture[] {
  const modesByType = new Map<FixtureType | undefined, ResolvedMode>();
  return sortByInteger(entries, entry => entry.sortIndex).map(entry => {
    const fixtureType = fixtureTypes[entry.fixtureTypeId ?? ''];
    // The fixtures of one type usually share a mode, so the last one is kept.
    let resolvedMode = modesByType.get(fixtureType);
    if (resolvedMode?.mode?.name !== entry.modeName) {
      resolvedMode = resolveMode(fixtureType, entry.modeName);
      modesByType.set(fixtureType, resolvedMode);
    }
    return createFixture(entry, fixtureType, resolvedMode);
  });
}

/** Returns each universe's spans, ordered by first slot. */
export function groupSpansByUniverse(
  fixtures: readonly PatchFixture[],
): Map<number, SlotSpan[]> {
  const groups = new Map<number, SlotSpan[]>();
  for (const {spans} of fixtures) {
    for (const span of spans) {
      const group = groups.get(span.universe);
      if (group) {
        group.push(span);
      } else {
        groups.set(span.universe, [span]);
      }
    }
  }
  groups.forEach((group, universe) =>
    groups.set(
      universe,
      sortByInteger(group, span => span.firstSlot),
    ),
  );
  return groups;
}

export function getTypeName({entry, fixtureType}: PatchFixture): string {
  return fixtureType?.name ?? entry.missingTypeName;
}

/** Returns "102 Spot SL". The type name replaces an empty label. */
export function getFixtureTitle(fixture: PatchFixture): string {
  const {fixtureNumber, label} = fixture.entry;
  return `${fixtureNumber} ${label || getTypeName(fixture)}`.trim();
}

/** Returns the shortest text that identifies a fixture, usually its number. */
export function getShortName(fixture: PatchFixture): string {
  return fixture.entry.fixtureNumber || getFixtureTitle(fixture);
}

/** Returns "1/17", or "1/17, 2/1" for two breaks. Empty when unpatched. */
export function formatAddresses(entry: PatchEntry): string {
  return entry.addresses.map(formatAddress).join(', ');
}

export function formatSlotRange({
  firstSlot,
  lastSlot,
}: Pick<SlotSpan, 'firstSlot' | 'lastSlot'>): string {
  return firstSlot === lastSlot ? `${firstSlot}` : `${firstSlot}–${lastSlot}`;
}
