import {buildPatch, type EntrySpec} from '../../test/patchBuilders';
import {isInScope, searchFixtures} from './filterFixtures';
import type {PatchFixture} from './PatchFixture';
import {sortFixtures} from './sortFixtures';

const listNumbers = (fixtures: readonly PatchFixture[]) =>
  fixtures.map(({entry}) => entry.fixtureNumber);

test.each([
  ['truss cafe', ['1']],
  ['2/40', ['2']],
  ['2.40', ['2']],
  ['7.1', ['7.1']],
  ['acme', ['1', '2', '7.1']],
  ['1cafe', []],
])('the query %p finds the fixtures %j', (query, expected) => {
  const {fixtures} = buildPatch(
    ['1/1', {label: 'Café', positionName: 'Mid truss'}],
    '2/33',
    ['', {fixtureNumber: '7.1'}],
  );

  expect(listNumbers(searchFixtures(fixtures, query))).toEqual(expected);
});

test('lists the fixture with the typed number before other matches', () => {
  const {fixtures} = buildPatch(['1/1', {positionName: 'LX 2'}], '1/17');

  expect(listNumbers(searchFixtures(fixtures, '2'))).toEqual(['2', '1']);
});

test('searches the text for a list of numbers that no fixture has', () => {
  const {fixtures} = buildPatch('1/1', ['1/17', {color: 'L201 + L251'}]);

  expect(listNumbers(searchFixtures(fixtures, '201 251'))).toEqual(['2']);
});

test('sorts fixture numbers naturally, with an empty one last', () => {
  const {fixtures} = buildPatch(
    ...['', '10', '7A', '7', '2'].map((fixtureNumber): EntrySpec => [
      '',
      {fixtureNumber},
    ]),
  );

  expect(listNumbers(sortFixtures(fixtures, {key: 'number'}))).toEqual([
    '2',
    '7',
    '7A',
    '10',
    '',
  ]);
});

test('keeps unpatched fixtures last in descending order of address', () => {
  const {fixtures} = buildPatch('', '2/1', '10/1', '1/400');

  expect(
    listNumbers(sortFixtures(fixtures, {key: 'address', isDescending: true})),
  ).toEqual(['3', '2', '4', '1']);
});

test.each(['2-3, 5', '2 thru 3 + 5'])(
  '%p finds a list of fixture numbers',
  query => {
    const patch = buildPatch('', '', '', '', '', ['', {fixtureNumber: '235'}]);

    expect(
      searchFixtures(patch.fixtures, query).map(
        ({entry}) => entry.fixtureNumber,
      ),
    ).toEqual(['2', '3', '5']);
  },
);

test('the faults scope holds only the fixtures that failed their check', () => {
  const patch = buildPatch(
    '1/1',
    ['1/17', {fixtureCheckStatus: 'fault'}],
    ['1/33', {fixtureCheckStatus: 'pass'}],
  );

  expect(
    listNumbers(
      patch.fixtures.filter(fixture => isInScope(patch, fixture, 'faults')),
    ),
  ).toEqual(['2']);
});
