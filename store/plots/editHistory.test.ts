import fc from 'fast-check';
import {createStudioPlot} from '../../dev/samples/plots/studio';
import {addElements} from '../../domain/plot/edits/addElements';
import {alignElements} from '../../domain/plot/edits/alignElements';
import {
  copyElements,
  createPastedElements,
} from '../../domain/plot/edits/clipboard';
import {deleteElements} from '../../domain/plot/edits/deleteElements';
import {dragElements} from '../../domain/plot/edits/dragElements';
import {
  moveLayer,
  moveToLayer,
  removeLayer,
} from '../../domain/plot/edits/layers';
import {updateElements} from '../../domain/plot/edits/replaceElements';
import {setRunLength, setRunShape} from '../../domain/plot/edits/reshapeRun';
import {setScale} from '../../domain/plot/edits/setScale';
import {getCenterline} from '../../domain/plot/elementGeometry';
import {
  createSymbol,
  isRun,
  isSymbol,
  RUN_SHAPES,
} from '../../domain/plot/elements';
import {findDanglingReferences} from '../../domain/plot/findDanglingReferences';
import {getPose} from '../../domain/plot/geometry/centerline';
import {getDistance, type Point} from '../../domain/plot/geometry/point';
import {listHandles} from '../../domain/plot/handles';
import {findAttachedRun, listElements} from '../../domain/plot/plotIndex';
import type {Plot} from '../../domain/plot/records';
import {createScene} from '../../domain/plot/Scene';
import {snapToRun} from '../../domain/plot/snapping';
import {openTestStore} from '../../test/openTestStore';
import {buildContext} from '../../test/plotBuilders';
import {saveRecords, updateRecord} from '../records/thunks';
import {createEditHistory} from './editHistory';
import {editPlot, patchPlotSymbols} from './thunks';

interface RandomStep {
  editIndex: number;
  indexes: number[];
  point: Point;
}

const coordinate = fc.integer({min: -300, max: 300});
const randomStep = fc.record({
  editIndex: fc.nat(1000),
  indexes: fc.array(fc.nat(1000), {minLength: 1, maxLength: 3}),
  point: fc.record({x: coordinate, y: coordinate}),
});

function applyRandomStep(
  plot: Plot,
  {editIndex, indexes, point}: RandomStep,
): Plot {
  const pickItem = <Item>(
    items: readonly Item[],
    index = indexes[0],
  ): Item | undefined => items[index % items.length];
  const scene = createScene(plot, buildContext());
  const ids = [
    ...new Set(
      indexes.flatMap(index => pickItem(plot.elements, index)?.id ?? []),
    ),
  ];
  const selection = listElements(plot, ids);
  const run = pickItem(plot.elements.filter(isRun));
  const layerId = pickItem(plot.layers)!.id;
  const edits = [
    () =>
      addElements(plot, [
        snapToRun(scene, createSymbol({symbolId: 'par', ...point}), 100),
      ]),
    () => deleteElements(plot, ids),
    () =>
      dragElements(scene, {
        elementIds: ids,
        anchorElement: selection[0],
        offset: point,
        tolerance: 40,
      }).plot,
    () =>
      pickItem(listHandles(scene, selection, 1), editIndex)?.drag({
        point,
        tolerance: 40,
      }).plot,
    () => alignElements(plot, ids, {axis: 'x', mode: 'center'}),
    () =>
      addElements(
        plot,
        createPastedElements(
          plot,
          {clipboard: copyElements(plot, ids), center: point},
          scene.context,
        ),
      ),
    () =>
      updateElements(plot, selection.filter(isSymbol), {symbolId: 'camera'}),
    () => run && setRunLength(plot, run, 1 + (indexes[0] % 20)),
    () => run && setRunShape(plot, run, pickItem(RUN_SHAPES)!),
    () =>
      setScale(plot, {lengthUnits: 100, lengthMeters: 1 + (indexes[0] % 9)}),
    () => moveToLayer(plot, ids, layerId),
    () => moveLayer(plot, layerId, 1),
    () => removeLayer(plot, layerId),
  ];
  return (ids.length > 0 && pickItem(edits, editIndex)!()) || plot;
}

function listSymbolsOffTheirRun(plot: Plot) {
  return plot.elements.filter(isSymbol).filter(symbol => {
    const run = findAttachedRun(plot, symbol);
    return (
      run &&
      !(
        getDistance(
          getPose(getCenterline(run), symbol.runOffsetUnits!),
          symbol,
        ) < 1e-3
      )
    );
  });
}

async function openHistory() {
  const {store} = await openTestStore();
  const plot = createStudioPlot();
  store.dispatch(saveRecords({plots: [plot]}));
  const history = store.dispatch(createEditHistory());
  return {
    store,
    history,
    plot,
    getPlot: () => ({
      ...store.getState().records.tables.plots[plot.id],
      updatedAt: 0,
    }),
    edit: (change: (latestPlot: Plot) => Plot) =>
      store.dispatch(editPlot(history, plot.id, change)),
  };
}

test('any sequence of edits leaves no dangling reference, and undoes to the starting plot', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(randomStep, {minLength: 8, maxLength: 25}),
      async steps => {
        const {history, plot, getPlot, edit} = await openHistory();
        const startingJson = JSON.stringify(plot);

        for (const step of steps) {
          edit(latestPlot => applyRandomStep(latestPlot, step));
          expect(findDanglingReferences(getPlot())).toEqual([]);
          expect(listSymbolsOffTheirRun(getPlot())).toEqual([]);
        }
        steps.forEach(() => history.undo());

        expect(JSON.stringify(getPlot())).toBe(startingJson);
      },
    ),
    {seed: 6, numRuns: 60},
  );
});

test('an edit that changes nothing is no undo step', async () => {
  const {history, edit} = await openHistory();

  edit(plot => plot);

  expect(history.status.getValue().canUndo).toBe(false);
});

test('a new edit discards the steps that could be redone', async () => {
  const {history, edit} = await openHistory();
  edit(plot => ({...plot, notes: 'First'}));
  history.undo();

  edit(plot => ({...plot, notes: 'Second'}));

  expect(history.status.getValue()).toEqual({canUndo: true, canRedo: false});
});

test('undo never overwrites a change that was made elsewhere', async () => {
  const {store, history, getPlot, edit} = await openHistory();
  edit(plot => ({...plot, notes: 'Local'}));
  store.dispatch(updateRecord('plots', getPlot().id, {name: 'Synced'}));

  expect(history.undo()).toBe(false);
  expect(getPlot()).toMatchObject({name: 'Synced', notes: 'Local'});
});

test('undoing a patch keeps the show that it created', async () => {
  const {store, history, plot} = await openHistory();
  const {entries} = store.dispatch(
    patchPlotSymbols(history, plot, {
      showId: null,
      fixtureTypeId: null,
      modeName: '',
      symbols: plot.elements.filter(isSymbol).slice(0, 1),
      start: null,
    }),
  );

  history.undo();

  expect(store.getState().records.tables.shows).toHaveProperty([
    entries[0].showId,
  ]);
});
