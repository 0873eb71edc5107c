import times from 'lodash-es/times';
import {buildPatch, TEST_TYPES, type EntrySpec} from '../../test/patchBuilders';
import {formatAddress} from './address';
import {suggestAddresses, suggestRunStart} from './draftPatch';
import {findNextFreeAddress, findNextFreeSlot} from './freeAddresses';
import {listUniverseSpans} from './slotSpans';

const FULL_UNIVERSE = times(32, index => `1/${index * 16 + 1}`);
const UNKNOWN_TYPE = {fixtureTypeId: null};

test.each<[string, EntrySpec[], number | null]>([
  ['follows the last fixture', ['1/1', '1/101'], 117],
  ['is the first gap when the end is in use', ['1/1', '1/497'], 17],
  ['is null in a full universe', FULL_UNIVERSE, null],
  [
    'does not follow an unknown footprint',
    ['1/1', ['1/17', UNKNOWN_TYPE]],
    null,
  ],
])('the next free slot %s', (_name, specs, expected) => {
  expect(
    findNextFreeSlot(
      listUniverseSpans(buildPatch(...specs).fixturesByUniverse, 1),
    ),
  ).toBe(expected);
});

test('the next free address skips a universe with too little room', () => {
  expect(findNextFreeAddress(buildPatch('1/490').fixtures, 1, 16)).toEqual({
    universe: 2,
    address: 1,
  });
});

test.each<[string, EntrySpec[], string | undefined]>([
  ['the last start that fits', ['1/505'], '1/497'],
  ['the nearer side of an overlap', ['1/95', '1/101'], '1/85'],
  ['a gap of exactly the footprint', ['1/45', '1/33', '1/65'], '1/49'],
  ['the next universe when this one is full', ['1/5', ...FULL_UNIVERSE], '2/1'],
  [
    'no slot after an unknown footprint',
    ['1/1', ['1/10', UNKNOWN_TYPE], '1/101'],
    '1/117',
  ],
  [
    'an address for each break',
    [['1/1 2/500', {fixtureTypeId: 'twoBreak'}]],
    '1/1 2/483',
  ],
  [
    'nothing for an unknown footprint',
    [['1/5', UNKNOWN_TYPE], '1/1'],
    undefined,
  ],
])('suggests %s', (_name, specs, expected) => {
  const patch = buildPatch(...specs);

  const addresses = suggestAddresses(
    patch,
    patch.fixtures[0].entry,
    TEST_TYPES,
  );

  expect(addresses?.map(formatAddress).join(' ')).toBe(expected);
});

describe('suggestRunStart', () => {
  const patch = buildPatch('', '', '1/1', '1/40');
  const fixtures = patch.fixtures.slice(0, 2);
  const rule = {
    start: {universe: 1, address: 1},
    step: null,
    wrapsUniverse: true,
  };

  test('skips a gap that holds only part of the run', () => {
    expect(suggestRunStart(patch, {fixtures, rule}, TEST_TYPES)).toEqual({
      universe: 1,
      address: 56,
    });
  });

  test('suggests nothing when the step is below the footprint', () => {
    expect(
      suggestRunStart(patch, {fixtures, rule: {...rule, step: 10}}, TEST_TYPES),
    ).toBeNull();
  });
});
