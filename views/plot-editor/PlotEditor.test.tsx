import {act} from '@testing-library/react-native';
import {createLargePlot} from '../../dev/samples/plots/largePlot';
import {
  createRun,
  createSymbol,
  isCable,
  isSymbol,
} from '../../domain/plot/elements';
import {createPlot} from '../../domain/plot/records';
import {
  fillField,
  getVisibleScreen,
  press,
  pressBack,
} from '../../test/launchApp';
import {connectPorts, matchPoint} from '../../test/plotBuilders';
import {
  commitField,
  dragOnCanvas,
  layOutCanvas,
  openPlotEditor,
  pinchCanvas,
  tapCanvas,
} from '../../test/plotCanvas';

const pipe = createRun({
  text: 'LX1',
  points: [
    {x: -128, y: -100},
    {x: 128, y: -100},
  ],
});
const fixture = createSymbol({symbolId: 'par', x: 0, y: 0});

function countCanvasNodes(): number {
  return getVisibleScreen()
    .getByLabelText('Plot canvas')
    .findAll(({type}) => typeof type === 'string' && type.startsWith('RNSVG'))
    .length;
}

test('undoes and redoes a drag as one step', async () => {
  const {getPlot} = await openPlotEditor([fixture]);
  await dragOnCanvas([0, 0], [50, 60]);

  await press('Undo');
  expect(getPlot().elements).toEqual([matchPoint(0, 0)]);
  await press('Redo');
  expect(getPlot().elements).toEqual([matchPoint(50, 60)]);
});

test('plugs a dragged cable into two ports with a haptic tick', async () => {
  const node = createSymbol({symbolId: 'node', x: 100, y: 100});
  const {getPlot, services} = await openPlotEditor([fixture, node]);
  await press('Cable');

  await dragOnCanvas([100, 100], [3, 3]);

  expect(
    getPlot()
      .elements.find(isCable)
      ?.points.map(end => end.port?.elementId),
  ).toEqual([node.id, fixture.id]);
  expect(services.haptics.play).toHaveBeenCalledWith('tick');
});

test('saves typed text when the selection changes before the field loses focus', async () => {
  const {getPlot} = await openPlotEditor([fixture]);
  await tapCanvas([0, 0]);
  await press('Show details');
  await fillField('Colour', 'L201');

  await tapCanvas([150, 150]);

  expect(getPlot().elements.find(isSymbol)?.fixture?.color).toBe('L201');
});

test('aligns the symbols inside a dragged box', async () => {
  const {getPlot} = await openPlotEditor([
    fixture,
    createSymbol({symbolId: 'par', x: 60, y: 30}),
  ]);
  await press('Select several');
  await dragOnCanvas([-60, -60], [120, 90]);
  await press('Show details');

  await press('Align bottom');

  expect(getPlot().elements).toEqual([matchPoint(0, 30), matchPoint(60, 30)]);
});

test('deletes the fixtures of a channel range that Find selected', async () => {
  const {getPlot} = await openPlotEditor(
    ['1', '2', '12'].map(fixtureNumber =>
      createSymbol({symbolId: 'par', x: 0, y: 0, fixture: {fixtureNumber}}),
    ),
  );
  await press('Find');
  await fillField('Channel, address or name', '1-2');
  await press('Select all 2');

  await press('Delete');

  expect(getPlot().elements).toMatchObject([{fixture: {fixtureNumber: '12'}}]);
});

test.each([
  ['Paste', ['Copy']],
  ['Patch', []],
  ['Draw symbol', ['Show details', 'Drawn as']],
  ['Import SVG', ['Show details', 'Drawn as']],
])(
  '%s opens the paywall after expiry',
  async (buttonName, precedingButtonNames) => {
    const {services} = await openPlotEditor([fixture]);
    await act(async () => services.billing.setStatus('expired'));
    await tapCanvas([0, 0]);
    for (const name of precedingButtonNames) {
      await press(name);
    }

    await press(buttonName);

    expect(services.navigator.visibleScreenId.getValue()).toMatch('Paywall');
  },
);

test('moves a run to a typed distance upstage', async () => {
  const {getPlot} = await openPlotEditor([pipe]);
  await tapCanvas([0, -100]);
  await press('Show details');

  await commitField('Upstage', '2 m');

  expect(getPlot().elements).toMatchObject([
    {points: [matchPoint(-128, -64), matchPoint(128, -64)]},
  ]);
});

test('leaves a locked layer untouched by a drag', async () => {
  const {getPlot} = await openPlotEditor([fixture]);
  await press('Layers');
  await press('Lock Fixtures');
  await press('Close');

  await dragOnCanvas([0, 0], [50, 60]);

  expect(getPlot().elements).toEqual([matchPoint(0, 0)]);
});

test('pastes into another plot', async () => {
  const otherPlot = createPlot({name: 'Other'});
  const {getTables, openScreen} = await openPlotEditor([fixture], {
    plots: [otherPlot],
  });
  await tapCanvas([0, 0]);
  await press('Copy');
  await pressBack();
  await openScreen('PlotEditor', {plotId: otherPlot.id});
  await layOutCanvas();

  await press('Paste');

  expect(getTables().plots[otherPlot.id].elements).toMatchObject([
    {symbolId: 'par'},
  ]);
});

test('warns when a source is loaded above 80% of its breaker', async () => {
  const outlet = createSymbol({
    symbolId: 'wallOutlet',
    x: 100,
    y: 100,
    supply: {volts: 120},
  });
  const load = {...fixture, powerWatts: 2000};
  await openPlotEditor([
    outlet,
    load,
    connectPorts([outlet, 'outlet1'], [load, 'power'], {cableType: 'power'}),
  ]);
  await tapCanvas([100, 100]);
  await press('Show details');

  await commitField('Breaker', '20');

  expect(
    getVisibleScreen().getByText(/Above 80%: 83% of the 20 A breaker/),
  ).toBeOnTheScreen();
});

test('mounts fewer than 500 SVG nodes for 2,000 elements at every zoom', async () => {
  await openPlotEditor(createLargePlot().elements);
  const nodeCounts = [countCanvasNodes()];

  for (const scale of [0.1, 4, 1.75, 2.3, 3]) {
    await pinchCanvas(scale);
    nodeCounts.push(countCanvasNodes());
  }

  expect(new Set(nodeCounts).size).toBeGreaterThan(3);
  expect(Math.max(...nodeCounts)).toBeLessThan(500);
});
