import {
  getAdjacentAddress,
  getMaxDipValue,
  getRequiredSwitchCount,
  isDmxAddress,
  listOnSwitches,
  toggleSwitch,
} from './dipSwitches';

test.each([
  [0, []],
  [5, [1, 3]],
  [256, [9]],
  [511, [1, 2, 3, 4, 5, 6, 7, 8, 9]],
  [512, [10]],
])('lists the on switches of %i', (value, expectedSwitches) => {
  expect(listOnSwitches(value)).toEqual(expectedSwitches);
});

test('restores every value from its switches', () => {
  const values = Array.from({length: 1024}, (_, value) => value);

  expect(
    values.map(value => listOnSwitches(value).reduce(toggleSwitch, 0)),
  ).toEqual(values);
});

test('limits nine switches to 511 and ten to 1023', () => {
  expect([getMaxDipValue(9), getMaxDipValue(10)]).toEqual([511, 1023]);
});

test('requires the tenth switch from 512', () => {
  expect([511, 512].map(getRequiredSwitchCount)).toEqual([9, 10]);
});

test('accepts only 1..512 as a DMX address', () => {
  expect([0, 1, 512, 513].filter(isDmxAddress)).toEqual([1, 512]);
});

test.each([
  [481, 1, 497],
  [482, 1, null],
  [17, -1, 1],
  [16, -1, null],
] as const)(
  'steps a 16-slot fixture from %i by %i to %p',
  (address, direction, expectedAddress) => {
    expect(getAdjacentAddress(address, 16, direction)).toBe(expectedAddress);
  },
);
