import groupBy from 'lodash-es/groupBy';
import sortBy from 'lodash-es/sortBy';
import {getAttributeLabel} from '../../fixtures/attributes';
import {getMaxValue, type ChannelDefinition} from '../../fixtures/FixtureType';
import {locateChannels} from '../../patch/locateChannels';
import type {PatchFixture} from '../../patch/PatchFixture';
import {NOT_DRIVEN} from '../merge';

/** One channel of a patched fixture, located in a universe. */
export interface LabeledChannel {
  label: string;
  definition: ChannelDefinition;
  /** Most significant byte first. An index exceeds 511 when the fixture overflows. */
  slotIndexes: number[];
}

export interface ChannelValue {
  /** In the channel's full resolution. */
  value: number;
  /** 0..1 */
  fraction: number;
  /** Such as "Gobo 3". Null when the channel has a single range. */
  rangeName: string | null;
}

/** Returns the fixture's channels on a show universe, in slot order. Repeated labels are numbered. */
export function listLabeledChannels(
  {mode, fixtureType, entry}: PatchFixture,
  universe: number,
): LabeledChannel[] {
  if (!mode || !fixtureType) {
    return [];
  }
  const channels = locateChannels(mode.channels, entry.addresses, universe).map(
    ({channel, slotIndexes}) => {
      const definition =
        fixtureType.channelDefinitions[channel.definitionIndex];
      const label = getAttributeLabel(definition.attribute);
      return {label, definition, slotIndexes};
    },
  );
  const numbered = Object.values(groupBy(channels, 'label')).flatMap(group =>
    group.length === 1
      ? group
      : group.map((channel, index) => ({
          ...channel,
          label: `${channel.label} ${index + 1}`,
        })),
  );
  return sortBy(numbered, ({slotIndexes}) => slotIndexes[0]);
}

/** Returns null unless a source drives every slot of the channel. */
export function readChannelValue(
  {definition, slotIndexes}: LabeledChannel,
  levels: Int16Array,
): ChannelValue | null {
  const bytes = slotIndexes.map(index => levels[index] ?? NOT_DRIVEN);
  if (bytes.includes(NOT_DRIVEN)) {
    return null;
  }
  const value = bytes.reduce((total, byte) => total * 256 + byte, 0);
  const {ranges} = definition;
  const range = ranges.find(({from, to}) => from <= value && value <= to);
  return {
    value,
    fraction: value / getMaxValue(bytes.length),
    rangeName: (ranges.length > 1 && range?.name) || null,
  };
}
