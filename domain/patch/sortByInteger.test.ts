import fc from 'fast-check';
import sortBy from 'lodash-es/sortBy';
import {sortByInteger} from './sortByInteger';

test('gives the order of a stable comparison sort', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.nat(3), fc.nat())), keys => {
      const items = keys.map((key, index) => ({key, index}));

      expect(sortByInteger(items, item => item.key)).toEqual(
        sortBy(items, 'key'),
      );
    }),
    {seed: 1},
  );
});
