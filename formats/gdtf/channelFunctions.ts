import {getMaxValue} from '../../domain/fixtures/FixtureType';
import {listChildren, type XmlElement} from '../xml/XmlElement';
import {parseDmxValue} from './dmxValue';

export interface ChannelFunction {
  element: XmlElement;
  attribute: string;
  name: string;
  /** The end of a link to this function: `.LogicalChannel.Function`. */
  linkSuffix: string;
  /** The mode master state in which the function applies. Empty when it always does. */
  condition: string;
  from: number;
  to: number;
}

function readFunction(
  element: XmlElement,
  index: number,
  logicalChannel: XmlElement,
  byteCount: number,
): ChannelFunction {
  const {Name, DMXFrom, ModeMaster, ModeFrom, ModeTo} = element.attributes;
  const attribute = element.attributes.Attribute ?? 'NoFeature';
  const linkName = Name || `${attribute} ${index + 1}`;
  const isGeneratedName = linkName.replace(/ \d+$/, '') === attribute;
  return {
    element,
    attribute,
    name: isGeneratedName ? attribute : linkName.trim(),
    linkSuffix: `.${logicalChannel.attributes.Attribute}.${linkName}`,
    condition: ModeMaster ? `${ModeMaster} ${ModeFrom} ${ModeTo}` : '',
    from: parseDmxValue(DMXFrom, byteCount) ?? 0,
    to: getMaxValue(byteCount),
  };
}

/** True when both functions can apply at the same time. */
export function areCompatible(
  first: ChannelFunction,
  second: ChannelFunction,
): boolean {
  return (
    !first.condition ||
    !second.condition ||
    first.condition === second.condition
  );
}

/** Lists the functions of every logical channel of a DMXChannel, with their spans. */
export function readChannelFunctions(
  channel: XmlElement,
  byteCount: number,
): ChannelFunction[] {
  return listChildren(channel, 'LogicalChannel').flatMap(logicalChannel => {
    const functions = listChildren(logicalChannel, 'ChannelFunction').map(
      (element, index) =>
        readFunction(element, index, logicalChannel, byteCount),
    );
    functions.forEach((current, index) => {
      for (
        let nextIndex = index + 1;
        nextIndex < functions.length;
        nextIndex++
      ) {
        const next = functions[nextIndex];
        if (next.from > current.from && areCompatible(current, next)) {
          current.to = next.from - 1;
          break;
        }
      }
    });
    return functions;
  });
}
