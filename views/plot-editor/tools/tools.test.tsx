import {createLabel, createRun} from '../../../domain/plot/elements';
import {fillField, getVisibleScreen, press} from '../../../test/launchApp';
import {matchPoint} from '../../../test/plotBuilders';
import {
  dragOnCanvas,
  openPlotEditor,
  tapCanvas,
} from '../../../test/plotCanvas';

/** 8 m long. */
const pipe = createRun({
  text: 'LX1',
  points: [
    {x: -128, y: -100},
    {x: 128, y: -100},
  ],
});

test('the label tool moves the label of an unselected run', async () => {
  const {getPlot} = await openPlotEditor([pipe]);
  await press('Label');

  await dragOnCanvas([-110, -90], [-110, 0]);

  expect(getPlot().elements[0]).toMatchObject({
    points: pipe.points,
    labelOffset: {y: expect.closeTo(100, -1)},
  });
});

test('the label tool edits the text that is tapped', async () => {
  const {getPlot} = await openPlotEditor([
    createLabel({text: 'Cyc', x: 0, y: 0}),
  ]);
  await press('Label');
  await tapCanvas([0, 0]);
  await fillField('Text', 'Gauze');

  await press('Save');

  expect(getPlot().elements).toMatchObject([{text: 'Gauze'}]);
});

test('the reference line snaps to the ends of a run', async () => {
  const {getPlot} = await openPlotEditor([pipe]);
  await press('Scale');
  await dragOnCanvas([-122, -95], [121, -104]);
  await fillField('Real length', '16');

  await press('Set scale');

  expect(getPlot().scaleMetersPerUnit).toBe(16 / 256);
});

describe('a run of a typed length', () => {
  async function placeRun(lengthText: string) {
    const app = await openPlotEditor([pipe]);
    await press('Truss');
    await fillField('Length', lengthText);
    await tapCanvas([9, 0]);
    return app;
  }

  test('is centered on the run above it', async () => {
    const {getPlot} = await placeRun('4');

    expect(getPlot().elements[1]).toMatchObject({
      points: [matchPoint(-64, 0), matchPoint(64, 0)],
    });
  });

  test('zooms the view out to a 10 m scale bar when it is 60 m long', async () => {
    await placeRun('60');

    expect(getVisibleScreen().getByText('10 m')).toBeOnTheScreen();
  });
});
