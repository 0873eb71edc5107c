import sumBy from 'lodash-es/sumBy';
import type {
  FixtureMode,
  FixtureType,
  ModeBreak,
} from '../fixtures/FixtureType';
import {
  getEndAddress,
  isValidAddress,
  SLOT_COUNT,
  type DmxAddress,
} from './address';
import {resolveFixture, type PatchFixture} from './PatchFixture';
import type {BreakAddress, PatchEntry} from './records';

const DEFAULT_BREAK = 1;

export interface AddressingRule {
  /** The first fixture takes this address even when it does not fit there. */
  start: DmxAddress;
  /** From one start address to the next. Null uses each fixture's footprint. */
  step: number | null;
  /** Moves a fixture that does not fit to the next universe. */
  wrapsUniverse: boolean;
}

/** Returns the breaks that take an address. An unknown footprint counts as one slot. */
export function listBreaks({
  mode,
  entry,
}: PatchFixture): Pick<ModeBreak, 'dmxBreak' | 'footprint'>[] {
  if (mode && mode.breaks.length > 0) {
    return mode.breaks;
  }
  const breaks =
    entry.addresses.length > 0 ? entry.addresses : [{dmxBreak: DEFAULT_BREAK}];
  return breaks.map(({dmxBreak}) => ({dmxBreak, footprint: 1}));
}

function countFixtureSlots(fixture: PatchFixture): number {
  return Math.max(1, sumBy(listBreaks(fixture), 'footprint'));
}

/** Gives the breaks their starts by index. A break with no start follows the one before it. */
function addressBreaks(
  fixture: PatchFixture,
  starts: readonly DmxAddress[],
): BreakAddress[] {
  let next = starts[0];
  return listBreaks(fixture)
    .map(({dmxBreak, footprint}, index) => {
      if (index > 0 && getEndAddress(next.address, footprint) > SLOT_COUNT) {
        next = {universe: next.universe + 1, address: 1};
      }
      const {universe, address} = starts[index] ?? next;
      next = {universe, address: address + footprint};
      return {dmxBreak, universe, address};
    })
    .filter(isValidAddress);
}

/** Addresses fixtures in order. One that would start past the last slot is left unpatched. */
export function assignAddresses(
  fixtures: readonly PatchFixture[],
  {start, step, wrapsUniverse}: AddressingRule,
): PatchEntry[] {
  let next = start;
  return fixtures.map((fixture, index) => {
    if (
      index > 0 &&
      wrapsUniverse &&
      getEndAddress(next.address, countFixtureSlots(fixture)) > SLOT_COUNT
    ) {
      next = {universe: next.universe + 1, address: 1};
    }
    if (!isValidAddress(next)) {
      return {...fixture.entry, addresses: []};
    }
    const addresses = addressBreaks(fixture, [next]);
    const last = addresses.at(-1)!;
    const address =
      last.universe === next.universe
        ? next.address + (step ?? countFixtureSlots(fixture))
        : last.address + listBreaks(fixture).at(-1)!.footprint;
    next = {universe: last.universe, address};
    return {...fixture.entry, addresses};
  });
}

/** Returns the length of the range that assignAddresses fills, ignoring universe boundaries. Null when it is unknown. */
export function countRunSlots(
  fixtures: readonly PatchFixture[],
  step: number | null,
): number | null {
  if (fixtures.some(({footprint}) => footprint === null)) {
    return step === null ? null : step * fixtures.length;
  }
  return step === null
    ? sumBy(fixtures, countFixtureSlots)
    : step * (fixtures.length - 1) + countFixtureSlots(fixtures.at(-1)!);
}

/** Sets the type and mode. The start addresses stay, under the new mode's break numbers. */
export function applyMode(
  entry: PatchEntry,
  fixtureType: FixtureType,
  mode: FixtureMode,
): PatchEntry {
  const changedEntry = {
    ...entry,
    fixtureTypeId: fixtureType.id,
    missingTypeName: '',
    modeName: mode.name,
  };
  if (entry.addresses.length === 0) {
    return changedEntry;
  }
  const fixture = resolveFixture(changedEntry, {[fixtureType.id]: fixtureType});
  return {...changedEntry, addresses: addressBreaks(fixture, entry.addresses)};
}
