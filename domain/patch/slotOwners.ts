import type {ChannelDefinition, ModeChannel} from '../fixtures/FixtureType';
import type {DmxAddress} from './address';
import type {PatchFixture} from './PatchFixture';
import {listSpans, type SlotSpan} from './slotSpans';

export interface SlotOwner {
  fixture: PatchFixture;
  /** The slot's position within the break, from 1. */
  offset: number;
  /** Undefined when the mode is unknown or leaves the slot unused. */
  channel: ModeChannel | undefined;
  definition: ChannelDefinition | undefined;
  /** 0 for the coarse byte, 1 for the fine byte. */
  byteIndex: number;
}

function createSlotOwner(
  fixture: PatchFixture,
  span: SlotSpan,
  slot: number,
): SlotOwner {
  const offset = slot - span.address + 1;
  const channel = fixture.mode?.channels.find(
    ({dmxBreak, offsets}) =>
      dmxBreak === span.dmxBreak && offsets.includes(offset),
  );
  return {
    fixture,
    offset,
    channel,
    definition:
      channel &&
      fixture.fixtureType?.channelDefinitions[channel.definitionIndex],
    byteIndex: channel?.offsets.indexOf(offset) ?? 0,
  };
}

/** Returns the fixtures that listen to one slot: several where the patch overlaps. */
export function findSlotOwners(
  fixtures: readonly PatchFixture[],
  {universe, address}: DmxAddress,
): SlotOwner[] {
  return fixtures.flatMap(fixture =>
    listSpans(fixture)
      .filter(
        span =>
          span.universe === universe &&
          span.firstSlot <= address &&
          address <= span.lastSlot,
      )
      .map(span => createSlotOwner(fixture, span, address)),
  );
}
