import {
  parseAddress,
  SLOT_COUNT,
  type DmxAddress,
} from '../../domain/patch/address';
import {normalizeNumber} from './cells';

const UNPATCHED_PATTERN = /^(|0+|\d+\s*\/\s*0+|n\/a|none|unpatched)$/i;
/** Separates the addresses of a fixture with several breaks. */
const BREAK_SEPARATOR_PATTERN = /\s*;\s*|,\s+|\s\+\s/;
/** Eos writes a range as 3/278<282. */
const RANGE_END_PATTERN = /\s*[-–<]\s*\d+([/.]\d+)?$/;
const UNIVERSE_PREFIX_PATTERN = /^(universe|univ?|u|dmx)\s*/i;
const INTEGER_PATTERN = /^\d+$/;
/** "1,025" can be absolute address 1025, or 1/25. "1-49" can be a range, or 1/49. */
const AMBIGUOUS_PATTERN = /^\d+(,\d{3}$|\s*[-–])/;

function removeRangeEnd(text: string): string {
  return text.replace(RANGE_END_PATTERN, '');
}

/** True for an address such as "17", which can lie in any universe. */
export function isBareSlot(text: string): boolean {
  const startText = removeRangeEnd(normalizeNumber(text));
  return INTEGER_PATTERN.test(startText) && Number(startText) <= SLOT_COUNT;
}

function parseWithoutUniverse(text: string): DmxAddress | null {
  return AMBIGUOUS_PATTERN.test(text)
    ? null
    : parseAddress(removeRangeEnd(text));
}

function parseWithUniverse(
  text: string,
  universeText: string,
): DmxAddress | null {
  const startText = removeRangeEnd(text);
  const address = parseAddress(
    isBareSlot(text) ? `${universeText}/${startText}` : startText,
  );
  return address?.universe === Number(universeText) ? address : null;
}

/**
 * Parses the address cell of a row, with its universe cell if there is one.
 * Returns one address per break, none for an unpatched fixture, and null when
 * the cells are malformed, ambiguous or in disagreement.
 */
export function parseListAddresses(
  addressText: string,
  universeText: string,
): DmxAddress[] | null {
  if (UNPATCHED_PATTERN.test(normalizeNumber(addressText))) {
    return [];
  }
  const splitBreaks = (text: string) =>
    text.split(BREAK_SEPARATOR_PATTERN).map(normalizeNumber);
  const universeTexts = splitBreaks(
    universeText.replace(UNIVERSE_PREFIX_PATTERN, ''),
  );
  const addresses = splitBreaks(addressText).map((text, index) =>
    universeText
      ? parseWithUniverse(text, universeTexts[index] ?? universeTexts[0])
      : parseWithoutUniverse(text),
  );
  return addresses.every(address => address !== null) ? addresses : null;
}
