import {
  getMaxValue,
  type ChannelDefinition,
  type FixtureMode,
  type ModeChannel,
} from '../../domain/fixtures/FixtureType';
import {createElement} from '../xml/writeXml';
import type {XmlElement} from '../xml/XmlElement';

export const ROOT_GEOMETRY = 'Body';

/** A dot separates the parts of a link, so a linked name cannot hold one. */
export function formatLinkName(name: string): string {
  return name.replace(/\./g, '_');
}

/** Each cell is written as geometries of its own, without references. */
export function getGeometryName({cell, geometry}: ModeChannel): string {
  return formatLinkName(`${cell} ${geometry}`.trim()) || ROOT_GEOMETRY;
}

function createChannelSets({ranges, byteCount}: ChannelDefinition) {
  const createSet = (name: string, from: number) =>
    createElement('ChannelSet', {Name: name, DMXFrom: `${from}/${byteCount}`});
  return ranges.flatMap(({name, from, to}, index) => {
    const nextFrom = ranges[index + 1]?.from ?? getMaxValue(byteCount) + 1;
    // A set ends where the next one starts, so a gap needs a nameless set.
    return to + 1 < nextFrom
      ? [createSet(name, from), createSet('', to + 1)]
      : [createSet(name, from)];
  });
}

export function createModeElement(
  mode: FixtureMode,
  definitions: ChannelDefinition[],
): XmlElement {
  const getAttribute = ({definitionIndex}: ModeChannel) =>
    formatLinkName(definitions[definitionIndex].attribute);
  const getChannelLink = (channel: ModeChannel) =>
    `${getGeometryName(channel)}_${getAttribute(channel)}`;
  const getFunctionLink = (channel: ModeChannel) =>
    `${getChannelLink(channel)}.${getAttribute(channel)}.${getAttribute(channel)} 1`;

  function createChannelElement(channel: ModeChannel): XmlElement {
    const definition = definitions[channel.definitionIndex];
    const {byteCount, defaultValue, highlightValue, isSnap} = definition;
    const attribute = getAttribute(channel);
    const channelFunction = createElement(
      'ChannelFunction',
      {
        Name: `${attribute} 1`,
        Attribute: attribute,
        DMXFrom: `0/${byteCount}`,
        Default: `${defaultValue}/${byteCount}`,
      },
      createChannelSets(definition),
    );
    const logicalChannel = createElement(
      'LogicalChannel',
      {Attribute: attribute, Snap: isSnap ? 'Yes' : 'No'},
      [channelFunction],
    );
    return createElement(
      'DMXChannel',
      {
        DMXBreak: channel.dmxBreak,
        Offset: channel.offsets.join() || 'None',
        Geometry: getGeometryName(channel),
        InitialFunction: getFunctionLink(channel),
        Highlight:
          highlightValue === null ? 'None' : `${highlightValue}/${byteCount}`,
      },
      [logicalChannel],
    );
  }

  const relations = mode.channels.flatMap((master, masterIndex) =>
    (master.followerIndexes ?? []).map(followerIndex =>
      createElement('Relation', {
        Name: `Relation ${masterIndex + 1}-${followerIndex + 1}`,
        Master: getChannelLink(master),
        Follower: getFunctionLink(mode.channels[followerIndex]),
        Type: 'Multiply',
      }),
    ),
  );
  return createElement('DMXMode', {Name: mode.name, Geometry: ROOT_GEOMETRY}, [
    createElement('DMXChannels', {}, mode.channels.map(createChannelElement)),
    createElement('Relations', {}, relations),
  ]);
}
