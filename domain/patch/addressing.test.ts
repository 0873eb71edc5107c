import {
  buildEntries,
  buildPatch,
  TEST_TYPES,
  type EntrySpec,
} from '../../test/patchBuilders';
import {parseAddress} from './address';
import {applyMode, assignAddresses, type AddressingRule} from './addressing';
import {createLabels, getNextFixtureNumber} from './numbering';
import {formatAddresses} from './PatchFixture';

const THREE_SPOTS = ['', '', ''];
const TWO_BREAKS: EntrySpec = ['', {fixtureTypeId: 'twoBreak'}];

function listAssignedAddresses(
  specs: EntrySpec[],
  start: string,
  rule: Partial<AddressingRule> = {},
) {
  return assignAddresses(buildPatch(...specs).fixtures, {
    start: parseAddress(start)!,
    step: null,
    wrapsUniverse: true,
    ...rule,
  }).map(formatAddresses);
}

describe('assignAddresses', () => {
  test('steps by the footprint of each fixture', () => {
    expect(
      listAssignedAddresses([['', {modeName: 'Extended'}], '', ''], '1/1'),
    ).toEqual(['1/1', '1/21', '1/37']);
  });

  test('uses an explicit step', () => {
    expect(listAssignedAddresses(THREE_SPOTS, '1/1', {step: 50})).toEqual([
      '1/1',
      '1/51',
      '1/101',
    ]);
  });

  test('wraps a fixture that does not fit', () => {
    expect(listAssignedAddresses(THREE_SPOTS, '1/490')).toEqual([
      '1/490',
      '2/1',
      '2/17',
    ]);
  });

  test('keeps a typed start address that overflows', () => {
    expect(listAssignedAddresses([''], '1/505')).toEqual(['1/505']);
  });

  test('leaves a fixture past 512 unpatched without wrapping', () => {
    expect(
      listAssignedAddresses(THREE_SPOTS, '1/490', {wrapsUniverse: false}),
    ).toEqual(['1/490', '1/506', '']);
  });

  test('leaves a fixture past the last universe unpatched', () => {
    expect(listAssignedAddresses(['', ''], '63999/497')).toEqual([
      '63999/497',
      '',
    ]);
  });

  test('puts the breaks of a fixture one after the other', () => {
    expect(listAssignedAddresses([TWO_BREAKS, TWO_BREAKS], '1/1')).toEqual([
      '1/1, 1/11',
      '1/41, 1/51',
    ]);
  });

  test('continues after a break that moved to the next universe', () => {
    expect(listAssignedAddresses([TWO_BREAKS, ''], '1/500')).toEqual([
      '1/500, 2/1',
      '2/31',
    ]);
  });
});

describe('applyMode', () => {
  test.each([
    ['keeps the start address', '1/40', 'spot', '1/40'],
    ['leaves an unpatched fixture unpatched', '', 'spot', ''],
    ['addresses an added break', '1/40', 'twoBreak', '1/40, 1/50'],
    ['drops the address of a removed break', '1/40 2/1', 'spot', '1/40'],
  ])('%s', (_name, addresses, typeId, expected) => {
    const type = TEST_TYPES[typeId];

    expect(
      formatAddresses(
        applyMode(buildEntries([addresses])[0], type, type.modes[0]),
      ),
    ).toBe(expected);
  });
});

test.each([
  ['Spot', ['Spot 1', 'Spot 2']],
  ['Spot 9', ['Spot 9', 'Spot 10']],
  ['LX1-08', ['LX1-08', 'LX1-09']],
  ['2K fresnel', ['2K fresnel 1', '2K fresnel 2']],
  ['', ['', '']],
  ['Key', ['Key']],
])('numbers the label %p as %j', (label, expected) => {
  expect(createLabels(label, expected.length)).toEqual(expected);
});

test('continues after the highest whole fixture number', () => {
  const {fixtures} = buildPatch(
    ['', {fixtureNumber: '40'}],
    ['', {fixtureNumber: '900A'}],
    '',
  );

  expect(getNextFixtureNumber(fixtures)).toBe(41);
});
