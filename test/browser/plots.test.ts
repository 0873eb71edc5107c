import type {Preview} from '../../dev/browser/openPreview';
import {getCanvas, openNewPlot} from '../../dev/browser/plotCanvas';
import {setUpBrowser} from './setUpBrowser';

const openPreview = setUpBrowser();

async function openEmptyPlot() {
  const preview = await openPreview({query: {data: 'empty'}});
  await openNewPlot(preview);
  return {...preview, canvas: getCanvas(preview)};
}

/** Returns the center of a text on the canvas, in points from the canvas's top left. */
async function locateText(preview: Preview, text: string) {
  const {element} = getCanvas(preview);
  const box = (await element
    .getByText(text, {exact: true})
    .first()
    .boundingBox())!;
  const origin = (await element.boundingBox())!;
  return {
    x: box.x + box.width / 2 - origin.x,
    y: box.y + box.height / 2 - origin.y,
  };
}

test('a 200 unit truss reads 10 m after a 100 unit line is set to 5 m', async () => {
  const {canvas, tap, fillField} = await openEmptyPlot();
  await tap('Scale');
  await canvas.drag([
    [60, 100],
    [160, 100],
  ]);
  await fillField('Real length', '5 m');
  await tap('Set scale');

  await tap('Truss');
  await canvas.drag([
    [60, 200],
    [260, 200],
  ]);

  expect(await canvas.element.locator('tspan').textContent()).toBe('10 m');
});

test('a fixture dragged near a pipe snaps to it and moves with it', async () => {
  const preview = await openEmptyPlot();
  const {canvas, screen, tap, fillField} = preview;
  await tap('Truss');
  await tap('Type');
  await tap('Steel pipe');
  await canvas.drag([
    [60, 200],
    [316, 200],
  ]);
  await tap('Symbol');
  await tap('Fresnel');
  await canvas.tap([200, 80]);
  await tap('Select');
  await tap('Show details');
  await fillField('Channel', '42');
  await tap('Hide details');

  await canvas.drag([
    [200, 80],
    [220, 191],
  ]);
  expect(await screen.getByText(/ along$/).textContent()).toBe(
    'Steel pipe · 5 m along',
  );

  const before = await locateText(preview, '42');
  await canvas.drag([
    [130, 200],
    [150, 120],
  ]);
  expect(await locateText(preview, '42')).toEqual({
    x: expect.closeTo(before.x + 20, 0),
    y: expect.closeTo(before.y - 80, 0),
  });
});

test('a pinch zooms about the fingers, and the drawing changes only when they lift', async () => {
  const preview = await openEmptyPlot();
  const {canvas, screen, tap, fillField} = preview;
  await tap('Label');
  await canvas.tap([150, 200]);
  await fillField('Text', 'Mark');
  await tap('Add');
  await tap('Select');
  await canvas.tap([300, 60]);
  const redraws = await canvas.element
    .locator('svg')
    .first()
    .evaluateHandle(svg => {
      const counter = {count: 0};
      new MutationObserver(() => counter.count++).observe(svg, {
        attributes: true,
        childList: true,
        subtree: true,
      });
      return counter;
    });

  await canvas.drag(
    [
      [110, 200],
      [10, 200],
    ],
    [
      [190, 200],
      [290, 200],
    ],
  );

  await screen.getByText('2 m', {exact: true}).waitFor({state: 'detached'});
  const {x, y} = await locateText(preview, 'Mark');
  expect(Math.hypot(x - 150, y - 200)).toBeLessThan(12);
  expect(await redraws.jsonValue()).toEqual({count: 1});
});
