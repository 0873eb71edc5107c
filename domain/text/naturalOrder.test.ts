import {sortNaturally} from './naturalOrder';

test('orders digit runs by value, ignoring case', () => {
  expect(sortNaturally(['lx10', 'LX2', '7A', '10', '7'], text => text)).toEqual(
    ['7', '7A', '10', 'LX2', 'lx10'],
  );
});
