import partition from 'lodash-es/partition';
import type {ChannelRange} from '../../domain/fixtures/FixtureType';
import {listChildren} from '../xml/XmlElement';
import {areCompatible, type ChannelFunction} from './channelFunctions';
import {parseDmxValue} from './dmxValue';

const COMMAND_ATTRIBUTE_PATTERN = /Reset|^LampControl$|^FixtureCalibration$/;
const COMMAND_NAME_PATTERN =
  /(^|[^p])reset|reboot|shut ?down|calibrate\b|lamp[ _-]*(on|off|strike|douse|reset)\b/i;
const IDLE_NAME_PATTERN =
  /unused|not used|no ?(func|feature|effect|action|reset)|idle|reserved|^(none|normal|null|empty|safe)$/i;

/** Splits a function into the spans of its sets. A span without a set name has an empty name. */
function listSpans(
  {element, from, to}: ChannelFunction,
  byteCount: number,
): ChannelRange[] {
  const spans = [{name: '', from, to}];
  for (const {attributes} of listChildren(element, 'ChannelSet')) {
    const name = attributes.Name?.trim() ?? '';
    const setFrom = parseDmxValue(attributes.DMXFrom, byteCount) ?? from;
    const previous = spans[spans.length - 1];
    if (setFrom <= previous.from) {
      previous.name ||= name;
    } else if (setFrom <= to && name !== previous.name) {
      previous.to = setFrom - 1;
      spans.push({name, from: setFrom, to});
    }
  }
  return spans;
}

function isCommand(channelFunction: ChannelFunction, setName: string): boolean {
  // A function that starts at 0 can name a whole channel, as in "Control / Reset".
  const inheritsName = setName === '' || channelFunction.from > 0;
  return (
    (COMMAND_ATTRIBUTE_PATTERN.test(channelFunction.attribute) ||
      COMMAND_NAME_PATTERN.test(setName) ||
      (inheritsName && COMMAND_NAME_PATTERN.test(channelFunction.name))) &&
    !IDLE_NAME_PATTERN.test(setName || channelFunction.name)
  );
}

/** Keeps the functions that apply beside the initial one, then those that overlap none of them. */
function selectVisibleFunctions(
  functions: ChannelFunction[],
  initialFunction: ChannelFunction,
): ChannelFunction[] {
  const candidates = partition(functions, candidate =>
    areCompatible(candidate, initialFunction),
  ).flat();
  const visible = [initialFunction];
  for (const candidate of candidates) {
    if (
      visible.every(({from, to}) => candidate.to < from || candidate.from > to)
    ) {
      visible.push(candidate);
    }
  }
  return visible;
}

/**
 * Returns the named spans of a channel in ascending order. Of functions that
 * overlap under different mode masters one is listed, but every command is.
 */
export function readChannelRanges(
  functions: ChannelFunction[],
  initialFunction: ChannelFunction,
  byteCount: number,
): ChannelRange[] {
  const visibleFunctions = new Set(
    selectVisibleFunctions(functions, initialFunction),
  );
  const spans = functions.flatMap(owner =>
    listSpans(owner, byteCount)
      .map(span => ({owner, span, isProtected: isCommand(owner, span.name)}))
      .filter(({isProtected}) => isProtected || visibleFunctions.has(owner)),
  );

  // A set name such as "Slow" needs its function's name when another function has it too.
  const ownersByName = new Map<string, ChannelFunction>();
  const ambiguousNames = new Set<string>();
  for (const {owner, span} of spans) {
    if ((ownersByName.get(span.name) ?? owner).name !== owner.name) {
      ambiguousNames.add(span.name);
    }
    ownersByName.set(span.name, owner);
  }

  return spans
    .filter(
      ({span, isProtected}) =>
        span.name || isProtected || visibleFunctions.size > 1,
    )
    .map(({owner, span, isProtected}): ChannelRange => {
      const setName = ambiguousNames.has(span.name)
        ? `${owner.name}: ${span.name}`
        : span.name;
      const range = {
        name: span.name ? setName : owner.name,
        from: span.from,
        to: span.to,
      };
      return isProtected ? {...range, isProtected} : range;
    })
    .filter(({name}) => name !== 'NoFeature')
    .sort((first, second) => first.from - second.from);
}
