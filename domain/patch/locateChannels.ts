import type {ModeChannel} from '../fixtures/FixtureType';
import type {BreakAddress} from './records';

interface ChannelLocation<Channel> {
  channel: Channel;
  /** The start address of the channel's break. */
  address: number;
  /** From 0, most significant byte first. An index is SLOT_COUNT or more on overflow. */
  slotIndexes: number[];
}

/** Returns the slots that a fixture's channels use on one universe. Virtual channels are omitted. */
export function locateChannels<
  Channel extends Pick<ModeChannel, 'dmxBreak' | 'offsets'>,
>(
  channels: readonly Channel[],
  addresses: readonly BreakAddress[],
  universe: number,
): ChannelLocation<Channel>[] {
  return addresses
    .filter(start => start.universe === universe)
    .flatMap(({dmxBreak, address}) =>
      channels
        .filter(
          channel =>
            channel.dmxBreak === dmxBreak && channel.offsets.length > 0,
        )
        .map(channel => ({
          channel,
          address,
          // address and offset both count from 1.
          slotIndexes: channel.offsets.map(offset => address + offset - 2),
        })),
    );
}
