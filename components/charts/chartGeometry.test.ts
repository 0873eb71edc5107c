import {createLinePath, createScale, resolveAxis} from './chartGeometry';

test('extends a missing bound to a round number', () => {
  expect(resolveAxis({min: 0}, [12, 930])).toEqual({
    min: 0,
    max: 1000,
    ticks: [0, 200, 400, 600, 800, 1000],
  });
});

test('keeps ticks inside fixed bounds', () => {
  expect(resolveAxis({min: 0, max: 255}, []).ticks).toEqual([0, 100, 200]);
});

test.each([[[]], [[7, 7]]])('gives the values %j a positive span', values => {
  const {min, max} = resolveAxis({}, values);

  expect(max - min).toBe(1);
});

test('draws a higher value nearer the top', () => {
  const scaleX = createScale({min: 0, max: 1}, 0, 100);
  const scaleY = createScale({min: 0, max: 10}, 50, 0);

  expect(
    createLinePath(
      [
        {x: 0, y: 0},
        {x: 1, y: 10},
      ],
      scaleX,
      scaleY,
    ),
  ).toBe('M0.0 50.0L100.0 0.0');
});
