import {buildChannelDefinition} from '../fixtures/buildFixtureType';
import type {ChannelDefinition, ModeChannel} from '../fixtures/FixtureType';
import {getAttributeGroup, isEmitter} from './attributeGroups';

export interface DefinedChannel extends Omit<ModeChannel, 'definitionIndex'> {
  definition: ChannelDefinition;
}

function isDimmer({definition}: DefinedChannel): boolean {
  return getAttributeGroup(definition.attribute) === 'intensity';
}

export function isVirtual({offsets}: Pick<ModeChannel, 'offsets'>): boolean {
  return offsets.length === 0;
}

/** Returns, for each channel, the indexes of the channels that it directly follows. */
export function listLeaderIndexes(channels: DefinedChannel[]): number[][] {
  const leaderIndexes = channels.map((): number[] => []);
  channels.forEach(({followerIndexes = []}, index) => {
    for (const followerIndex of followerIndexes) {
      if (followerIndex !== index) {
        leaderIndexes[followerIndex]?.push(index);
      }
    }
  });
  return leaderIndexes;
}

/**
 * Returns the virtual channels that scale the channel at index, through any
 * chain. The fixture itself applies a leader that has a slot.
 */
export function findMultiplierIndexes(
  channels: DefinedChannel[],
  leaderIndexes: number[][],
  index: number,
): number[] {
  const chain = [index];
  for (let position = 0; position < chain.length; position++) {
    for (const leaderIndex of leaderIndexes[chain[position]]) {
      if (isVirtual(channels[leaderIndex]) && !chain.includes(leaderIndex)) {
        chain.push(leaderIndex);
      }
    }
  }
  return chain.slice(1);
}

/** Appends a virtual dimmer over the emitters that no dimmer covers, so that they start dark and black out. */
export function addMissingDimmer(channels: DefinedChannel[]): DefinedChannel[] {
  const dimmers = channels.filter(isDimmer);
  const physicalDimmers = dimmers.filter(dimmer => !isVirtual(dimmer));
  const followedIndexes = new Set(
    dimmers.flatMap(dimmer => dimmer.followerIndexes ?? []),
  );
  const followerIndexes = channels.flatMap(({definition, cell}, index) =>
    isEmitter(definition.attribute) &&
    !followedIndexes.has(index) &&
    !physicalDimmers.some(dimmer => cell.startsWith(dimmer.cell))
      ? [index]
      : [],
  );
  if (followerIndexes.length === 0) {
    return channels;
  }
  const dimmer: DefinedChannel = {
    definition: buildChannelDefinition('Dimmer'),
    dmxBreak: 1,
    offsets: [],
    geometry: '',
    cell: '',
    followerIndexes,
  };
  return [...channels, dimmer];
}

/** Returns the dimmers that sit under another dimmer. The result is empty when none would be left above them. */
export function findCellDimmers(
  channels: DefinedChannel[],
  leaderIndexes: number[][],
): Set<DefinedChannel> {
  const dimmers = new Set(channels.filter(isDimmer));
  const hasPhysicalMaster = channels.some(
    channel => dimmers.has(channel) && !isVirtual(channel) && !channel.cell,
  );
  const cellDimmers = channels.filter(
    (channel, index) =>
      dimmers.has(channel) &&
      ((hasPhysicalMaster && channel.cell !== '') ||
        leaderIndexes[index].some(leader => dimmers.has(channels[leader]))),
  );
  return new Set(cellDimmers.length < dimmers.size ? cellDimmers : []);
}
