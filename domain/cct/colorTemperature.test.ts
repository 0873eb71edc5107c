import {
  findGels,
  getStopLoss,
  getTotalMiredShift,
  getTotalTransmission,
  type Gel,
} from '../gels/gels';
import {
  applyMiredShift,
  convertKelvinToMired,
  getMiredShift,
} from './colorTemperature';
import {findGelMatches} from './gelMatches';

const listIds = (stack: Gel[]) => stack.map(gel => gel.id);

test('converts 3200 K to 312.5 mired', () => {
  expect(convertKelvinToMired(3200)).toBe(312.5);
});

test('gives a cooler target a negative shift', () => {
  expect(getMiredShift(3200, 5600)).toBeCloseTo(-133.93);
});

test('turns 3200 K into 5698 K with LEE 201', () => {
  expect(
    applyMiredShift(3200, getTotalMiredShift(findGels(['L201']))),
  ).toBeCloseTo(5698, 0);
});

test('rejects a stack that reaches zero mired', () => {
  expect(applyMiredShift(5000, -200)).toBeNull();
});

test('converts 36% transmission to 1.47 stops', () => {
  expect(getStopLoss(0.36)).toBeCloseTo(1.47);
});

test('multiplies the transmission of stacked sheets', () => {
  expect(
    getTotalTransmission(findGels(['L216', 'L216', 'wire-scrim-double'])),
  ).toBeCloseTo(0.36 * 0.36 * 0.5, 6);
});

test.each([
  ['LEE', 'L201'],
  ['Rosco', 'R3202'],
] as const)(
  'matches tungsten to daylight with the full blue of %s',
  (brand, expectedId) => {
    expect(listIds(findGelMatches(-134, brand).singles[0])).toEqual([
      expectedId,
    ]);
  },
);

test('offers a pair that is nearer than any single sheet', () => {
  expect(listIds(findGelMatches(-53, 'LEE').pairs[0])).toEqual([
    'L203',
    'L218',
  ]);
});

test('offers no pair when one sheet is exact', () => {
  expect(findGelMatches(-137, 'LEE').pairs).toEqual([]);
});

test('offers no gel for a negligible shift', () => {
  expect(findGelMatches(3, 'LEE').singles).toEqual([]);
});
