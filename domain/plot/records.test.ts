import {buildContext, buildPlot, matchPoint} from '../../test/plotBuilders';
import {createDevice} from '../network/records';
import {createPatchEntry, createShow} from '../patch/records';
import {createTask} from '../tasks/Task';
import {copyPlots} from './copyPlots';
import {createNetworkPlot} from './createNetworkPlot';
import {createPlotFromPatch} from './createPlotFromPatch';
import {createSymbol, isSymbol} from './elements';
import {scalePoint} from './geometry/point';
import {setPlotShow} from './patchLinks';
import {BUILT_IN_SYMBOLS} from './symbols/catalog';
import {chooseSymbolId} from './symbols/chooseSymbolId';

const show = createShow({name: 'Tour'});
const entry = createPatchEntry({
  showId: show.id,
  fixtureNumber: '7',
  label: 'Key',
});
const linkedPlot = buildPlot(
  [createSymbol({symbolId: 'par', x: 0, y: 0, patchEntryId: entry.id})],
  {showId: show.id},
);

function placeEntry(xMeters: number, yMeters: number, layerName: string) {
  return createPatchEntry({
    showId: show.id,
    placement: {xMeters, yMeters, zMeters: 6, rotationDeg: 0, layerName},
  });
}

test('the catalog has at least 50 symbols, each with its own id', () => {
  expect(BUILT_IN_SYMBOLS.length).toBeGreaterThanOrEqual(50);
  expect(new Set(BUILT_IN_SYMBOLS.map(({id}) => id)).size).toBe(
    BUILT_IN_SYMBOLS.length,
  );
});

test.each([
  ['Source Four 19°', 'profile19'],
  ['Source Four PAR', 'par'],
  ['Source Four Fresnel', 'fresnel'],
  ['SkyPanel S60-C', 'softPanel'],
  ['Titan Tube', 'pixelTube'],
])('draws %s as %s', (name, expectedSymbolId) => {
  expect(chooseSymbolId({name, channelDefinitions: []})).toBe(expectedSymbolId);
});

test('an imported rig keeps its layers, with upstage at the top of the page', async () => {
  const plot = (await createPlotFromPatch(
    show,
    [placeEntry(2, 5, 'Flown'), placeEntry(-1, 0, 'Floor')],
    [],
    createTask(),
  ))!;

  expect(plot.layers.map(layer => layer.name)).toEqual(['Flown', 'Floor']);
  expect(
    plot.elements
      .filter(isSymbol)
      .map(symbol => scalePoint(symbol, plot.scaleMetersPerUnit!)),
  ).toEqual([matchPoint(2, -5), matchPoint(-1, 0)]);
});

test('fixtures that were never positioned make no plot', async () => {
  expect(
    await createPlotFromPatch(
      show,
      [placeEntry(0, 0, ''), placeEntry(0, 0, '')],
      [],
      createTask(),
    ),
  ).toBeNull();
});

test('a network layout has one linked symbol per device and no cables', () => {
  const devices = [
    createDevice({name: 'B', type: 'node', ip: '10.0.0.10'}),
    createDevice({name: 'A', type: 'node', ip: '10.0.0.9'}),
    createDevice({name: 'Desk', type: 'console'}),
  ];

  expect(createNetworkPlot(devices).elements).toMatchObject(
    devices.map(({id}) => ({type: 'symbol', deviceId: id})).reverse(),
  );
});

test('a copied plot links to the copied patch', () => {
  const [copy] = copyPlots([linkedPlot], {
    showId: 'copy',
    patchEntryIds: new Map([[entry.id, 'copied entry']]),
  });

  expect(copy.id).not.toBe(linkedPlot.id);
  expect(copy).toMatchObject({
    showId: 'copy',
    elements: [{patchEntryId: 'copied entry'}],
  });
});

test('a plot that leaves its show keeps its labels and drops its links', () => {
  expect(
    setPlotShow(linkedPlot, null, buildContext({patchEntries: [entry]}))
      .elements,
  ).toMatchObject([
    {patchEntryId: undefined, text: 'Key', fixture: {fixtureNumber: '7'}},
  ]);
});
