import {GELS} from '../../domain/gels/gels';
import {searchGels} from './gelText';

test.each([
  ['1/4 ctb', ['L203', 'R3208']],
  ['3/4 cto', ['L285', 'R3411']],
  ['eighth cto', ['L223', 'R3410']],
])('finds "%s" in both brands', (query, expectedIds) => {
  expect(searchGels(GELS, query).map(gel => gel.id)).toEqual(expectedIds);
});
