import memoize from 'lodash-es/memoize';
import uniq from 'lodash-es/uniq';
import type {FixtureMode, FixtureType} from '../fixtures/FixtureType';
import {SLOT_COUNT, splitAbsoluteAddress} from '../patch/address';
import {locateChannels} from '../patch/locateChannels';
import type {PatchFixture} from '../patch/PatchFixture';
import {listSpans, type SlotSpan} from '../patch/slotSpans';
import {getModeLayout, type ModeLayout, type Parameter} from './ModeLayout';

/** A patch entry that has an address and a known mode. */
export interface RigFixture extends PatchFixture {
  spans: SlotSpan[];
  id: string;
  fixtureType: FixtureType;
  mode: FixtureMode;
  layout: ModeLayout;
}

export interface PatchedChannel {
  fixture: RigFixture;
  parameter: Parameter;
  /** The start address of the channel's break. */
  address: number;
  /** From 0, most significant byte first. An index is SLOT_COUNT or more on overflow. */
  slotIndexes: number[];
}

interface UniversePatch {
  /** By slot index. Where fixtures overlap, the first one is listed. */
  channels: (PatchedChannel | undefined)[];
  /** Every channel with a reset or lamp range, overlapped or not. */
  protectedChannels: PatchedChannel[];
}

export interface Rig {
  fixtures: RigFixture[];
  fixturesById: Map<string, RigFixture>;
  /** Ascending. */
  universes: number[];
  getUniversePatch(universe: number): UniversePatch;
}

export function getFixtureUniverses({entry}: RigFixture): number[] {
  return uniq(entry.addresses.map(({universe}) => universe));
}

function listPatchedChannels(
  fixture: RigFixture,
  universe: number,
): PatchedChannel[] {
  return locateChannels(
    fixture.layout.outputParameters,
    fixture.entry.addresses,
    universe,
  ).map(({channel: parameter, address, slotIndexes}) => ({
    fixture,
    parameter,
    address,
    slotIndexes,
  }));
}

function buildUniversePatch(
  fixtures: RigFixture[],
  universe: number,
): UniversePatch {
  const patched = fixtures.flatMap(fixture =>
    listPatchedChannels(fixture, universe),
  );
  const channels = new Array<PatchedChannel | undefined>(SLOT_COUNT);
  for (const channel of patched) {
    for (const slotIndex of channel.slotIndexes) {
      channels[slotIndex] ??= channel;
    }
  }
  return {
    channels,
    protectedChannels: patched.filter(
      ({parameter}) => parameter.protectedSpans.length > 0,
    ),
  };
}

/** Keeps the order of patchFixtures, and leaves out those that cannot be controlled. */
export function buildRig(patchFixtures: readonly PatchFixture[]): Rig {
  const fixtures = patchFixtures.flatMap((fixture): RigFixture[] => {
    const {entry, fixtureType, mode} = fixture;
    const spans = listSpans(fixture);
    if (!fixtureType || !mode || spans.length === 0) {
      return [];
    }
    const layout = getModeLayout(fixtureType, mode);
    return [{...fixture, spans, id: entry.id, fixtureType, mode, layout}];
  });
  const fixturesByUniverse = new Map<number, RigFixture[]>();
  for (const fixture of fixtures) {
    for (const universe of getFixtureUniverses(fixture)) {
      const members = fixturesByUniverse.get(universe) ?? [];
      members.push(fixture);
      fixturesByUniverse.set(universe, members);
    }
  }
  return {
    fixtures,
    fixturesById: new Map(fixtures.map(fixture => [fixture.id, fixture])),
    universes: [...fixturesByUniverse.keys()].sort((a, b) => a - b),
    getUniversePatch: memoize((universe: number) =>
      buildUniversePatch(fixturesByUniverse.get(universe) ?? [], universe),
    ),
  };
}

export function findFixtures(rig: Rig, ids: readonly string[]): RigFixture[] {
  return ids.flatMap(id => rig.fixturesById.get(id) ?? []);
}

export function findPatchedChannel(
  rig: Rig,
  absoluteAddress: number,
): PatchedChannel | undefined {
  const {universe, address} = splitAbsoluteAddress(absoluteAddress);
  return rig.getUniversePatch(universe).channels[address - 1];
}

/** Returns the channel with a reset or lamp range that uses the slot. */
export function findProtectedChannel(
  rig: Rig,
  absoluteAddress: number,
): PatchedChannel | undefined {
  const {universe, address} = splitAbsoluteAddress(absoluteAddress);
  return rig
    .getUniversePatch(universe)
    .protectedChannels.find(({slotIndexes}) =>
      slotIndexes.includes(address - 1),
    );
}
