import range from 'lodash-es/range';
import uniq from 'lodash-es/uniq';
import {SLOT_COUNT} from '../patch/address';
import {MAX_SLOT_VALUE} from './ConsoleState';

export type LevelUnit = 'percent' | 'decimal';

export type KeypadOperator = 'thru' | 'plus' | 'minus' | 'at' | 'full';

/** A command line such as [1, 'thru', 12, 'at', 50]. */
export type KeypadLine = readonly (number | KeypadOperator)[];

export type KeypadError = 'incomplete' | 'channelRange' | 'levelRange';

export type KeypadResult =
  {addresses: number[]; value: number} | {error: KeypadError};

const MAX_TYPED_NUMBER = 999;
const SPAN = '\\d+(?: thru \\d+)?';
const LINE_PATTERN = new RegExp(
  `^(${SPAN}(?: (?:plus|minus) ${SPAN})*) (?:at (\\d+)|(?:at )?full)$`,
);
const TERM_PATTERN = /(minus )?(\d+)(?: thru (\d+))?/g;

/** key is a digit or an operator. */
export function appendKey(
  line: KeypadLine,
  key: number | KeypadOperator,
): KeypadLine {
  const last = line[line.length - 1];
  if (typeof key !== 'number' || typeof last !== 'number') {
    return [...line, key];
  }
  const number = last * 10 + key;
  return number > MAX_TYPED_NUMBER ? line : [...line.slice(0, -1), number];
}

export function deleteLastKey(line: KeypadLine): KeypadLine {
  const last = line[line.length - 1];
  return typeof last === 'number' && last >= 10
    ? [...line.slice(0, -1), Math.floor(last / 10)]
    : line.slice(0, -1);
}

/** Returns the channels of a line, without its level. */
export function getChannelKeys(line: KeypadLine): KeypadLine {
  const levelIndex = line.findIndex(key => key === 'at' || key === 'full');
  return levelIndex < 0 ? line : line.slice(0, levelIndex);
}

export function getMaxTypedLevel(unit: LevelUnit): number {
  return unit === 'percent' ? 100 : MAX_SLOT_VALUE;
}

/** Returns the addresses in 1..SLOT_COUNT, and the DMX value that the line gives them. */
export function parseKeypadLine(
  line: KeypadLine,
  unit: LevelUnit,
): KeypadResult {
  const match = LINE_PATTERN.exec(line.join(' '));
  if (!match) {
    return {error: 'incomplete'};
  }
  let addresses: number[] = [];
  for (const [, minus, from, to = from] of match[1].matchAll(TERM_PATTERN)) {
    const first = Math.min(Number(from), Number(to));
    const last = Math.max(Number(from), Number(to));
    if (first < 1 || last > SLOT_COUNT) {
      return {error: 'channelRange'};
    }
    addresses = minus
      ? addresses.filter(address => address < first || address > last)
      : uniq([...addresses, ...range(first, last + 1)]);
  }
  const maxLevel = getMaxTypedLevel(unit);
  const level = Number(match[2] ?? maxLevel);
  return level > maxLevel
    ? {error: 'levelRange'}
    : {addresses, value: Math.round((level * MAX_SLOT_VALUE) / maxLevel)};
}
