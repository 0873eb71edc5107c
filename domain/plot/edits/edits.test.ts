import times from 'lodash-es/times';
import {
  attachToRun,
  buildContext,
  buildPlot,
  buildScene,
  connectPorts,
  getCurrent,
  matchPoint,
} from '../../../test/plotBuilders';
import {getElementBounds} from '../elementGeometry';
import {createRun, createSymbol} from '../elements';
import {getSize} from '../geometry/bounds';
import {ORIGIN} from '../geometry/point';
import {getRunLengthMeters, getRunLoad} from '../loads';
import {isToScale} from '../scale';
import {createTouch} from '../snapping';
import {addElements} from './addElements';
import {alignElements} from './alignElements';
import {removeBackground, setBackground} from './background';
import {deleteElements} from './deleteElements';
import {cycleDoorSwing} from './doorSwing';
import {drawRun} from './drawRun';
import {listRunOffsets} from './fillRun';
import {removeLayer, updateLayer} from './layers';
import {reshapeRun, setRunLength, setRunProfile} from './reshapeRun';
import {setScale} from './setScale';
import {moveElements, rotateElements} from './transformElements';

const pipe = createRun({points: [ORIGIN, {x: 1000, y: 0}]});
const fixture = attachToRun(
  createSymbol({symbolId: 'par', x: 500, y: 0}),
  pipe,
);
const node = createSymbol({symbolId: 'node', x: 0, y: 300});
const cable = connectPorts([node, 'uplink'], [fixture, 'dataIn']);
const plot = buildPlot([pipe, fixture, node, cable]);
const run = getCurrent(plot, pipe);

describe('a fixture on a run', () => {
  test('turns with the run', () => {
    const result = rotateElements(plot, [pipe.id], {
      center: ORIGIN,
      angleDeg: 90,
    });

    expect(getCurrent(result, fixture)).toMatchObject({
      x: expect.closeTo(0),
      y: 500,
      rotationDeg: 90,
      attachedRunId: pipe.id,
    });
  });

  test('follows the run into a curve', () => {
    const result = reshapeRun(plot, run, {
      runShape: 'curved',
      points: [ORIGIN, {x: 500, y: 500}, {x: 1000, y: 0}],
    });

    expect(getCurrent(result, fixture)).toEqual(matchPoint(500, 500));
  });

  test.each([
    [
      'start',
      [
        {x: -300, y: 0},
        {x: 1000, y: 0},
      ],
    ],
    ['end', [ORIGIN, {x: 1400, y: 0}]],
  ])('stays in place when the %s of the run is extended', (_end, points) => {
    expect(getCurrent(reshapeRun(plot, run, {points}), fixture)).toEqual(
      matchPoint(500, 0),
    );
  });

  test('keeps its fraction of a run that becomes too short for it', () => {
    expect(getCurrent(setRunLength(plot, run, 4), fixture)).toEqual(
      matchPoint(200, 0),
    );
  });

  test('stays attached when it turns on the spot', () => {
    const result = rotateElements(plot, [fixture.id], {
      center: fixture,
      angleDeg: 45,
    });

    expect(getCurrent(result, fixture).attachedRunId).toBe(pipe.id);
  });

  test.each([
    ['box30', pipe.id],
    ['wall', undefined],
  ] as const)(
    'is attached only if a %s can hold it',
    (profileId, expectedRunId) => {
      const result = setRunProfile(plot, run, profileId);

      expect(getCurrent(result, fixture).attachedRunId).toBe(expectedRunId);
    },
  );

  test('stays on the plot when the run is deleted', () => {
    expect(getCurrent(deleteElements(plot, [pipe.id]), fixture)).toMatchObject({
      x: 500,
      y: 0,
      attachedRunId: undefined,
    });
  });
});

test('a cable follows its port', () => {
  const result = moveElements(plot, [node.id], {x: 40, y: 0});

  // The uplink is in the middle of the rear edge of a box 22 cm deep.
  expect(getCurrent(result, cable).points[0]).toEqual(matchPoint(40, 289));
});

test.each([500, -500])(
  'a semicircle through y = %d is pi times its radius long',
  y => {
    const arc = createRun({
      runShape: 'curved',
      points: [ORIGIN, {x: 500, y}, {x: 1000, y: 0}],
    });

    expect(getRunLengthMeters(plot, arc)).toBeCloseTo(5 * Math.PI, 6);
  },
);

test('a bent drag from the end of a run adds a section to it', () => {
  const style = {
    id: 'new',
    profileId: 'pipe',
    runShape: 'bent',
    lengthMeters: null,
  } as const;

  const preview = drawRun(buildScene([pipe]), style, [
    createTouch({x: 1005, y: 4}, 1),
    createTouch({x: 1003, y: 300}, 1),
  ]);

  expect(preview.plot?.elements).toMatchObject([
    {runShape: 'bent', points: [...pipe.points, matchPoint(1000, 300)]},
  ]);
});

describe('setScale', () => {
  test('resizes symbols and leaves positions alone', () => {
    const result = setScale(plot, {lengthUnits: 100, lengthMeters: 5});

    expect(getCurrent(result, fixture)).toEqual(matchPoint(500, 0));
    expect(
      getSize(getElementBounds(fixture, result.scaleMetersPerUnit!)).width,
    ).toBeCloseTo(0.27 / 0.05);
  });

  test('rejects a reference line of no length', () => {
    expect(() => setScale(plot, {lengthUnits: 0, lengthMeters: 5})).toThrow(
      RangeError,
    );
  });
});

test.each([
  [
    'evenly from stage left',
    {count: 4, spacingMeters: null, isReversed: false},
    [875, 625, 375, 125],
  ],
  [
    'at a spacing from stage right',
    {count: 3, spacingMeters: 0.5, isReversed: true},
    [450, 500, 550],
  ],
  [
    'nowhere when they do not fit',
    {count: 12, spacingMeters: 1, isReversed: false},
    null,
  ],
])('places fixtures along a run %s', (_name, spacing, expectedOffsets) => {
  expect(listRunOffsets(buildPlot([run]), run, spacing)).toEqual(
    expectedOffsets,
  );
});

test('spaces symbols evenly between the outer two', () => {
  const symbols = [0, 10, 300].map(x =>
    createSymbol({symbolId: 'par', x, y: x}),
  );

  const result = alignElements(
    buildPlot(symbols),
    symbols.map(({id}) => id),
    {axis: 'x', mode: 'distribute'},
  );

  expect(result.elements[1]).toEqual(matchPoint(150, 10));
});

test('a 10 m pipe with a typed self-weight weighs 150 kg as 52 cm truss', () => {
  const result = setRunProfile(plot, {...run, kgPerMeter: 3}, 'box52');

  expect(
    getRunLoad(result, getCurrent(result, run), buildContext()).structureKg,
  ).toBe(150);
});

test('a door has four swings', () => {
  let door = createSymbol({symbolId: 'door', x: 0, y: 0});

  const swings = times(4, () => {
    door = cycleDoorSwing(door);
    return `${door.symbolId} ${door.rotationDeg}`;
  });

  expect(swings).toEqual([
    'mirroredDoor 0',
    'door 180',
    'mirroredDoor 180',
    'door 0',
  ]);
});

test('removing a layer keeps its elements', () => {
  expect(removeLayer(plot, run.layerId).elements).toHaveLength(4);
});

test('removing a layer keeps its elements off a hidden neighbor', () => {
  const [venueLayer, , cableLayer] = plot.layers;

  const result = removeLayer(
    updateLayer(plot, venueLayer.id, {isHidden: true}),
    run.layerId,
  );

  expect(getCurrent(result, run).layerId).toBe(cableLayer.id);
});

test('adding to a hidden layer shows it', () => {
  const result = addElements(updateLayer(plot, run.layerId, {isHidden: true}), [
    createRun({points: pipe.points}),
  ]);

  expect(result.layers.filter(layer => layer.isHidden)).toEqual([]);
});

test('spaces new fixtures clear of one that is already on the run', () => {
  const offsets = listRunOffsets(buildPlot([pipe, fixture]), pipe, {
    count: 3,
    spacingMeters: 2,
    isReversed: true,
  });

  expect(offsets).toEqual([400, 600, 800]);
});

test.each([
  ['keeps the scale of a plot with a run', [pipe], true],
  ['leaves an empty plot without a scale', [], false],
])('a background %s', (_title, elements, expectedIsToScale) => {
  const nextPlot = setBackground(
    buildPlot(elements, {scaleMetersPerUnit: null}),
    {filePath: 'plan.jpg', width: 40, height: 30},
    {left: 0, top: 0, right: 400, bottom: 300},
  );

  expect(isToScale(nextPlot)).toBe(expectedIsToScale);
});

test('a tracing has no scale after its background is removed', () => {
  const {background} = setBackground(
    buildPlot([]),
    {filePath: 'plan.jpg', width: 40, height: 30},
    {left: 0, top: 0, right: 400, bottom: 300},
  );
  const tracing = buildPlot([pipe], {scaleMetersPerUnit: null, background});

  expect(isToScale(removeBackground(tracing))).toBe(false);
});
