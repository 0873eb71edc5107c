import {
  attachToRun,
  buildScene,
  getCurrent,
  matchPoint,
} from '../../test/plotBuilders';
import {dragElements} from './edits/dragElements';
import {createRun, createSymbol} from './elements';
import {ORIGIN} from './geometry/point';
import {findElementAt} from './hitTest';
import {
  constrainSegment,
  createTouch,
  snapCableEnds,
  snapToPort,
  snapToRun,
} from './snapping';

const PIPE_RADIUS_UNITS = 2.415;
const pipe = createRun({points: [ORIGIN, {x: 1000, y: 0}]});

describe.each([0.25, 1, 4])('at zoom %d', zoom => {
  const {tolerance} = createTouch(ORIGIN, zoom);

  test.each([
    [11.9, pipe.id],
    [12.1, undefined],
  ])(
    'a fixture %d points from a pipe snaps only within 12 points',
    (distance, expectedRunId) => {
      const symbol = createSymbol({
        symbolId: 'par',
        x: 500,
        y: PIPE_RADIUS_UNITS + distance / zoom,
      });

      expect(
        snapToRun(buildScene([pipe]), symbol, tolerance).attachedRunId,
      ).toBe(expectedRunId);
    },
  );

  test('the end of a dragged run snaps to another run end', () => {
    const other = createRun({
      points: [
        {x: 1000, y: 500},
        {x: 1500, y: 500},
      ],
    });

    const {plot} = dragElements(buildScene([pipe, other]), {
      elementIds: [other.id],
      anchorElement: other,
      offset: {x: 11 / zoom, y: -500},
      tolerance,
    });

    expect(getCurrent(plot, other).points[0]).toEqual(matchPoint(1000, 0));
  });
});

test.each([
  ['door', {x: expect.closeTo(0), rotationDeg: 90}],
  ['par', {x: 8, attachedRunId: undefined}],
])('a wall holds a %s only if it is an opening', (symbolId, expectedFields) => {
  const wall = createRun({profileId: 'wall', points: [ORIGIN, {x: 0, y: 500}]});

  expect(
    snapToRun(buildScene([wall]), createSymbol({symbolId, x: 8, y: 200}), 12),
  ).toMatchObject(expectedFields);
});

test.each([
  ['data', 'uplink'],
  ['power', 'power'],
] as const)(
  'a %s cable takes only a port of its signal',
  (signal, expectedPortId) => {
    const scene = buildScene([createSymbol({symbolId: 'node', ...ORIGIN})]);

    expect(
      snapToPort(scene, createTouch({x: 0, y: -8}, 1), {signal}).port?.portId,
    ).toBe(expectedPortId);
  },
);

test('squares a nearly level segment and rounds its length', () => {
  expect(
    constrainSegment(
      buildScene([]),
      ORIGIN,
      createTouch({x: 998, y: 20}, 0.32),
    ),
  ).toEqual(matchPoint(1000, 0));
});

test('a touch on a fixture picks it over the pipe that it hangs on', () => {
  const fixture = attachToRun(
    createSymbol({symbolId: 'par', x: 500, y: 0}),
    pipe,
  );

  expect(
    findElementAt(buildScene([fixture, pipe]), createTouch({x: 510, y: 0}, 1))
      ?.id,
  ).toBe(fixture.id);
});

test.each([
  ['distribution', 'par', [/^outlet/, /^power$/]],
  ['par', 'distribution', [/^power$/, /^outlet/]],
  ['distribution', 'dimmerRack', [/^outlet/, /^power$/]],
  ['distribution', 'generator', [/^power$/, /^outlet/]],
])(
  'a power cable from a %s to a %s joins an outlet to an inlet, wherever they are touched',
  (startId, endId, expectedPortIds) => {
    const scene = buildScene([
      createSymbol({symbolId: startId, ...ORIGIN}),
      createSymbol({symbolId: endId, x: 500, y: 0}),
    ]);

    for (const y of [-10, 10]) {
      const ends = snapCableEnds(
        scene,
        [createTouch({x: 0, y}, 1), createTouch({x: 500, y}, 1)],
        'power',
      );

      expect(ends.map(end => end.port?.portId)).toEqual(
        expectedPortIds.map(pattern => expect.stringMatching(pattern)),
      );
    }
  },
);
