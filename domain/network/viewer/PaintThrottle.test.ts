import {createPaintThrottle} from './PaintThrottle';

function listPaintTimes(tickTimesMs: number[]): number[] {
  return tickTimesMs.filter(createPaintThrottle().shouldPaint);
}

test('paints on every tick that is on time', () => {
  expect(listPaintTimes([0, 67, 150, 217])).toEqual([0, 67, 150, 217]);
});

test('waits 120 ms after a paint of 120 ms', () => {
  expect(listPaintTimes([0, 120, 187, 254])).toEqual([0, 254]);
});

test('still paints when every tick is late', () => {
  expect(listPaintTimes([0, 3000, 3500, 6500, 7000])).toEqual([0, 3500, 7000]);
});
