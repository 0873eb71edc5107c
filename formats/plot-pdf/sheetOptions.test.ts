import {
  createLabel,
  createRun,
  type PlotElement,
} from '../../domain/plot/elements';
import {measurePlan} from '../../domain/plot/sheet/Plan';
import {createTask} from '../../domain/tasks/Task';
import {buildScene} from '../../test/plotBuilders';
import {chooseSheet} from './sheetOptions';

function createDiagonal(widthMeters: number, depthMeters: number) {
  return createRun({
    profileId: 'outline',
    points: [
      {x: 0, y: 0},
      {x: widthMeters * 100, y: depthMeters * 100},
    ],
  });
}

function buildPlan(...elements: PlotElement[]) {
  return measurePlan(buildScene(elements), createTask());
}

test.each([
  [4, 6, 'A3', 'landscape', 25],
  [20, 5, 'A2', 'landscape', 50],
  [8, 17, 'A3', 'portrait', 50],
  [90, 60, 'A0', 'landscape', 100],
])(
  'a plot of %d by %d m defaults to %s %s at 1:%d',
  async (widthMeters, depthMeters, paperName, orientation, denominator) => {
    const plan = await buildPlan(createDiagonal(widthMeters, depthMeters));

    expect(chooseSheet(plan)).toMatchObject({
      paperName,
      orientation,
      denominator,
    });
  },
);

test('a requested orientation is kept at a smaller scale', async () => {
  const plan = await buildPlan(createDiagonal(8, 17));

  expect(
    chooseSheet(plan, {paperName: 'A3', orientation: 'landscape'}),
  ).toMatchObject({orientation: 'landscape', denominator: 75});
});

test('a scale fits only if the labels at the edge fit', async () => {
  const outline = createDiagonal(16, 5);
  const label = createLabel({
    text: 'Stage left wing, keep clear',
    x: 1600,
    y: 0,
  });

  expect(chooseSheet(await buildPlan(outline)).paperName).toBe('A3');
  expect(chooseSheet(await buildPlan(outline, label)).paperName).toBe('A2');
});
