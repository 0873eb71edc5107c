import type {
  ChannelDefinition,
  ChannelRange,
} from '../../domain/fixtures/FixtureType';
import {findChild, type XmlElement} from '../xml/XmlElement';
import {readChannelFunctions} from './channelFunctions';
import {readChannelRanges} from './channelRanges';
import {parseDmxValue} from './dmxValue';

/** Most files leave Snap at "No" even on wheels, where a fade would run through every slot. */
const SNAP_ATTRIBUTE_PATTERN =
  /^(Color|Gobo|Prism|Shutter|Control|AnimationWheel|Effects)\d*$|Mode$|Macro\d*$|^(Function|DimmerCurve)$/;

export function getChannelAttribute(channel: XmlElement): string {
  return (
    findChild(channel, 'LogicalChannel')?.attributes.Attribute || 'NoFeature'
  );
}

/** Output rests at the default, so no command may cover it. */
function separateDefault(
  ranges: ChannelRange[],
  declaredDefault: number,
): Pick<ChannelDefinition, 'ranges' | 'defaultValue'> {
  const isCommand = ranges.some(
    ({isProtected, from, to}) =>
      isProtected && from <= declaredDefault && declaredDefault <= to,
  );
  if (!isCommand) {
    return {ranges, defaultValue: declaredDefault};
  }
  return {
    ranges: ranges
      .map(range =>
        range.isProtected && range.from === 0 ? {...range, from: 1} : range,
      )
      .filter(({from, to}) => from <= to),
    defaultValue: 0,
  };
}

/** Reads what a DMXChannel element does, at the resolution of byteCount. */
export function readChannelDefinition(
  channel: XmlElement,
  byteCount: number,
): ChannelDefinition {
  const {InitialFunction, Default, Highlight} = channel.attributes;
  const attribute = getChannelAttribute(channel);
  const functions = readChannelFunctions(channel, byteCount);
  const initialFunction =
    functions.find(({linkSuffix}) => InitialFunction?.endsWith(linkSuffix)) ??
    functions.at(0);
  const {ranges, defaultValue} = separateDefault(
    initialFunction
      ? readChannelRanges(functions, initialFunction, byteCount)
      : [],
    // GDTF 1.0 has the default on the channel.
    parseDmxValue(initialFunction?.element.attributes.Default, byteCount) ??
      parseDmxValue(Default, byteCount) ??
      0,
  );
  const snap = findChild(channel, 'LogicalChannel')?.attributes.Snap;
  return {
    attribute,
    byteCount,
    defaultValue,
    highlightValue: parseDmxValue(Highlight, byteCount),
    isSnap:
      snap === 'Yes' ||
      snap === 'On' ||
      SNAP_ATTRIBUTE_PATTERN.test(attribute) ||
      ranges.some(range => range.isProtected),
    ranges,
  };
}
