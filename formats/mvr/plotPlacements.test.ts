import {createMemoryFileStore} from '../../dev/stand-ins/core/MemoryFileStore';
import {createShowContents} from '../../domain/imports/ShowContents';
import type {FixturePlacement} from '../../domain/patch/records';
import {
  createRun,
  createSymbol,
  type SymbolElement,
} from '../../domain/plot/elements';
import {createPlot, type Plot} from '../../domain/plot/records';
import {createTask} from '../../domain/tasks/Task';
import {openTestArchive} from '../../test/builders/archives';
import {buildEntries, TEST_SHOW} from '../../test/patchBuilders';
import {readMvr} from './readMvr';
import {writeMvr} from './writeMvr';

/** Tilted by 90 degrees about X. */
const IMPORTED_PLACEMENT: FixturePlacement = {
  xMeters: 1,
  yMeters: 2,
  zMeters: 7,
  rotationDeg: 0,
  layerName: 'Truss',
  source: {
    uuid: '',
    axes: [
      [1, 0, 0],
      [0, 0, 1],
      [0, -1, 0],
    ],
  },
};

/** Draws the first entry at 3 m right of the origin and 4 m downstage. */
function drawFirstEntry(fields: Partial<SymbolElement> = {}): Plot {
  return createPlot({
    name: 'Stage',
    scaleMetersPerUnit: 0.1,
    elements: [
      createRun({
        id: 'pipe',
        trimMeters: 6.5,
        points: [
          {x: 0, y: 40},
          {x: 100, y: 40},
        ],
      }),
      createSymbol({
        symbolId: 'spot',
        patchEntryId: '1',
        x: 30,
        y: 40,
        ...fields,
      }),
    ],
  });
}

/** Exports one entry for each of placements, and returns the placement that the first reads back with. */
async function exportFirstPlacement(
  plot: Plot,
  placements: (FixturePlacement | null)[],
) {
  const fileStore = createMemoryFileStore();
  const contents = createShowContents({
    show: TEST_SHOW,
    patchEntries: buildEntries(placements.map(placement => ['', {placement}])),
    plots: [plot],
  });
  await writeMvr(
    fileStore,
    'tmp/a.mvr',
    {contents, appVersion: '1'},
    createTask(),
  );
  const archive = await openTestArchive(
    await fileStore.readFile('tmp/a.mvr'),
    fileStore,
  );
  const imported = await readMvr(archive, 'Tour', createTask());
  return imported.contents.patchEntries[0].placement;
}

test('a fixture hung on a plot is exported at the trim of its pipe', async () => {
  const plot = drawFirstEntry({attachedRunId: 'pipe'});

  expect(await exportFirstPlacement(plot, [null])).toMatchObject({
    xMeters: 3,
    yMeters: -4,
    zMeters: 6.5,
  });
});

test('an imported fixture that was moved keeps its height and layer', async () => {
  expect(
    await exportFirstPlacement(drawFirstEntry(), [IMPORTED_PLACEMENT]),
  ).toMatchObject({xMeters: 3, yMeters: -4, zMeters: 7, layerName: 'Truss'});
});

test('an imported fixture that was turned keeps its tilt', async () => {
  const placement = await exportFirstPlacement(
    drawFirstEntry({rotationDeg: 90}),
    [IMPORTED_PLACEMENT],
  );

  expect(placement?.source?.axes).toEqual([
    [0, -1, 0],
    [0, 0, 1],
    [-1, 0, 0],
  ]);
});

test('a plot of a minority of the imported fixtures moves none', async () => {
  const placements = [
    IMPORTED_PLACEMENT,
    IMPORTED_PLACEMENT,
    IMPORTED_PLACEMENT,
  ];

  expect(
    await exportFirstPlacement(drawFirstEntry(), placements),
  ).toMatchObject({xMeters: 1, yMeters: 2});
});

test('a plot without a scale moves no fixture', async () => {
  const plot = {
    ...drawFirstEntry(),
    scaleMetersPerUnit: null,
    isUnscaledTracing: true,
  };

  expect(await exportFirstPlacement(plot, [IMPORTED_PLACEMENT])).toMatchObject({
    xMeters: 1,
    yMeters: 2,
  });
});
