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
  await tap('Truss', 'Type', 'Steel pipe');
  await canvas.drag([
    [60, 200],
    [316, 200],
  ]);
  await tap('Symbol', 'Fresnel');
  await canvas.tap([200, 80]);
  await tap('Select', 'Show details');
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

/** Runs in the page before React loads. React reports each commit to the hook of its developer tools. */
function installCommitCounter() {
  const commitCounts = {duringTouch: 0, total: 0};
  let isTouching = false;
  addEventListener('pointerdown', () => (isTouching = true), true);
  addEventListener('pointerup', () => (isTouching = false), true);
  Object.assign(window, {
    commitCounts,
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot() {
        commitCounts.total += 1;
        commitCounts.duringTouch += Number(isTouching);
      },
    },
  });
}

test('a pinch and a pan move the drawing with the fingers, and React commits only after they lift', async () => {
  const preview = await openPreview({query: {data: 'empty'}});
  const {page, screen, tap, fillField} = preview;
  await page.addInitScript(installCommitCounter);
  await page.reload();
  await openNewPlot(preview);
  const canvas = getCanvas(preview);
  await tap('Label');
  await canvas.tap([150, 200]);
  await fillField('Text', 'Mark');
  await tap('Add', 'Select');
  await canvas.tap([300, 60]);
  await screen.getByText('Select several').waitFor();
  await page.evaluate('commitCounts.duringTouch = commitCounts.total = 0');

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
  const zoomed = await locateText(preview, 'Mark');
  await canvas.drag([
    [300, 300],
    [300, 400],
  ]);
  const panned = await locateText(preview, 'Mark');

  expect(Math.hypot(zoomed.x - 150, zoomed.y - 200)).toBeLessThan(12);
  expect(panned.y - zoomed.y).toBeGreaterThan(75);
  expect(await page.evaluate('commitCounts.duringTouch')).toBe(0);
  expect(await page.evaluate('commitCounts.total')).toBeGreaterThan(0);
});
