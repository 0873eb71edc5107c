import {filterByQuery} from './search';

const NAMES = [
  'ARRI SkyPanel S60-C',
  'Robert Juliat Cricket',
  'Théâtre',
  'Свет',
];

test.each([
  ['punctuation', 'skypanel s60c', NAMES[0]],
  ['word order', 's60 arri', NAMES[0]],
  ['a space inside a name', 'sky panel', NAMES[0]],
  ['accents', 'theatre', NAMES[2]],
  ['case outside ASCII', 'СВЕТ', NAMES[3]],
])('ignores %s', (_difference, query, expectedName) => {
  expect(filterByQuery(NAMES, query, name => name)).toEqual([expectedName]);
});

test('keeps every item for a blank query', () => {
  expect(filterByQuery(NAMES, '  ', name => name)).toEqual(NAMES);
});
