import {buildPatch} from '../../test/patchBuilders';
import {findSlotOwners} from './slotOwners';

test.each([
  ['missingType', {fixtureTypeId: null}],
  ['missingType', {fixtureTypeId: 'purged'}],
  ['unmatchedMode', {modeName: 'basic'}],
  ['placeholder', {fixtureTypeId: 'placeholder'}],
])(
  'leaves the footprint unknown with the issue %s for %j',
  (typeIssue, fields) => {
    expect(buildPatch(['1/1', fields]).fixtures[0]).toMatchObject({
      typeIssue,
      footprint: null,
    });
  },
);

test('sums the footprint over all breaks', () => {
  expect(
    buildPatch(['', {fixtureTypeId: 'twoBreak'}]).fixtures[0].footprint,
  ).toBe(40);
});

test('lists the universes in numeric order', () => {
  expect(buildPatch('10/1', '2/1', '2/17', '').universes).toEqual([2, 10]);
});

describe('findSlotOwners', () => {
  const {fixtures} = buildPatch('1/1', '2/101', [
    '3/1',
    {fixtureTypeId: 'placeholder'},
  ]);

  test('finds the fixture, attribute and byte of a slot', () => {
    expect(findSlotOwners(fixtures, {universe: 2, address: 102})).toMatchObject(
      [
        {
          fixture: {entry: {id: '2'}},
          definition: {attribute: 'Pan'},
          byteIndex: 1,
        },
      ],
    );
  });

  test('finds nothing after the last slot of a fixture', () => {
    expect(findSlotOwners(fixtures, {universe: 1, address: 17})).toEqual([]);
  });

  test('gives a placeholder no attribute', () => {
    expect(findSlotOwners(fixtures, {universe: 3, address: 1})).toMatchObject([
      {definition: undefined},
    ]);
  });
});
