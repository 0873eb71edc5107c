import sortBy from 'lodash-es/sortBy';
import {getMaxValue, type ChannelDefinition} from '../fixtures/FixtureType';

/** Inclusive, in the channel's full resolution. */
export interface ValueSpan {
  from: number;
  to: number;
}

/** Returns the reset and lamp values of a channel as ascending spans that do not touch. */
export function getProtectedSpans({ranges}: ChannelDefinition): ValueSpan[] {
  const spans: ValueSpan[] = [];
  const protectedRanges = ranges.filter(range => range.isProtected);
  for (const {from, to} of sortBy(protectedRanges, 'from')) {
    const previous = spans[spans.length - 1];
    if (previous && from <= previous.to + 1) {
      previous.to = Math.max(previous.to, to);
    } else {
      spans.push({from, to});
    }
  }
  return spans;
}

/**
 * Returns value, or the nearest value outside protectedSpans. A channel that
 * has no such value rests at its default.
 */
export function getSafeValue(
  channel: {definition: ChannelDefinition; protectedSpans: ValueSpan[]},
  value: number,
): number {
  const span = channel.protectedSpans.find(
    ({from, to}) => value >= from && value <= to,
  );
  if (!span) {
    return value;
  }
  const {byteCount, defaultValue} = channel.definition;
  const below = span.from - 1;
  const above = span.to + 1;
  if (above > getMaxValue(byteCount)) {
    return below < 0 ? defaultValue : below;
  }
  return below < 0 || above - value < value - below ? above : below;
}
