import {getMaxValue} from '../../domain/fixtures/FixtureType';

const DMX_VALUE_PATTERN = /^\s*(\d+)(?:\/([1-4])(s?))?\s*$/;

/**
 * Converts a GDTF value such as `255/1` to a channel of byteCount bytes.
 * Widening repeats the bytes, or shifts them after the suffix `s`.
 * Returns null for `None`, or for an absent or malformed value.
 */
export function parseDmxValue(
  text: string | undefined,
  byteCount: number,
): number | null {
  const match = DMX_VALUE_PATTERN.exec(text ?? '');
  if (!match) {
    return null;
  }
  const sourceByteCount = Number(match[2] ?? 1);
  const sourceValue = Math.min(Number(match[1]), getMaxValue(sourceByteCount));
  const fillValue = match[3] ? 0 : sourceValue;
  let value = sourceValue;
  let valueByteCount = sourceByteCount;
  while (valueByteCount < byteCount) {
    value = value * 256 ** sourceByteCount + fillValue;
    valueByteCount += sourceByteCount;
  }
  return Math.floor(value / 256 ** (valueByteCount - byteCount));
}
