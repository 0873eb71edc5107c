import {
  attachToRun,
  buildContext,
  buildPlot,
  connectPorts,
} from '../../../test/plotBuilders';
import {createPatchEntry} from '../../patch/records';
import {createRun, createSymbol, isRun} from '../elements';
import {ORIGIN} from '../geometry/point';
import {getRunLengthMeters} from '../loads';
import {addElements} from './addElements';
import {copyElements, createPastedElements} from './clipboard';
import {moveToLayer} from './layers';

const pipe = createRun({points: [ORIGIN, {x: 1000, y: 0}]});
const fixture = attachToRun(
  createSymbol({symbolId: 'par', x: 500, y: 0}),
  pipe,
);
const node = createSymbol({symbolId: 'node', x: 0, y: 300});
const cable = connectPorts([node, 'uplink'], [fixture, 'dataIn']);
const plot = buildPlot([pipe, fixture, node, cable]);

test('keeps the real length of a run in a plot of another scale', () => {
  const target = buildPlot([], {scaleMetersPerUnit: 0.05});

  const copies = createPastedElements(
    target,
    {clipboard: copyElements(plot, [pipe.id]), center: ORIGIN},
    buildContext(),
  );

  expect(getRunLengthMeters(target, copies.find(isRun)!)).toBeCloseTo(10);
  expect(copies[1]).toMatchObject({
    attachedRunId: copies[0].id,
    runOffsetUnits: expect.closeTo(100),
  });
});

test('never links a second symbol to one patch entry', () => {
  const entry = createPatchEntry({
    showId: 'show',
    fixtureNumber: '7',
    color: 'R02',
  });
  const source = buildPlot([{...node, patchEntryId: entry.id}]);

  const copies = createPastedElements(
    source,
    {clipboard: copyElements(source, [node.id]), center: ORIGIN},
    buildContext({patchEntries: [entry]}),
  );

  expect(copies).toMatchObject([
    {patchEntryId: undefined, fixture: {fixtureNumber: '', color: 'R02'}},
  ]);
});

test('puts a copy on the layer of its original', () => {
  const layerId = plot.layers[0].id;
  const source = moveToLayer(plot, [node.id], layerId);

  const copies = createPastedElements(
    source,
    {clipboard: copyElements(source, [node.id]), center: ORIGIN},
    buildContext(),
  );

  expect(addElements(source, copies).elements.pop()?.layerId).toBe(layerId);
});
