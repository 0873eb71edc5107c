import fc from 'fast-check';
import {createTestRig, SPOT_TYPE} from '../../test/console/testRig';
import {INITIAL_CONSOLE_STATE} from '../console/ConsoleState';
import {renderFrame} from '../console/renderFrame';
import type {FixtureType} from '../fixtures/FixtureType';
import {GENERIC_FIXTURES} from '../fixtures/genericFixtures';
import {analyzeCurve} from './correction';
import {createLevelSource, listGuideLevels} from './levelSource';
import {
  createCurve,
  setReading,
  type CurvePoint,
  type CurveTarget,
} from './records';

/** readings is by DMX level. */
function analyzeReadings(
  readings: Record<number, number>,
  target: CurveTarget = 'linear',
) {
  const points = Object.entries(readings).map(([dmx, reading]) => ({
    dmx: Number(dmx),
    reading,
  }));
  return analyzeCurve({points, target});
}

describe('correction', () => {
  test.each([
    ['a rising response', {0: 0, 128: 250, 255: 1000}],
    ['a response above ambient light', {0: 40, 128: 290, 255: 1040}],
    ['a falling response', {0: 1000, 128: 750, 255: 0}],
    [
      'a response with a mistyped reading',
      {0: 0, 64: 9000, 128: 250, 255: 1000},
    ],
  ])('puts half of %s at DMX 170', (_name, readings) => {
    expect(analyzeReadings(readings).steps[127].outputDmx).toBe(170);
  });

  test.each([
    ['linear', 51],
    ['squareLaw', 10],
    ['sCurve', 27],
  ] as const)('shapes a linear fixture to %s', (target, expected) => {
    expect(analyzeReadings({0: 0, 255: 100}, target).steps[51].outputDmx).toBe(
      expected,
    );
  });

  test('skips a dead zone, but keeps zero at zero', () => {
    const {steps} = analyzeReadings({0: 0, 51: 0, 255: 100});

    expect([steps[0].outputDmx, steps[1].outputDmx]).toEqual([0, 52]);
  });

  test('flags only the reading that goes the wrong way', () => {
    const {wrongWayPoints} = analyzeReadings({
      0: 0,
      64: 250,
      128: 240,
      255: 1000,
    });

    expect(wrongWayPoints).toEqual([{dmx: 128, reading: 240}]);
  });

  test.each([
    [0, {0: 2000, 64: 250, 128: 500, 191: 750, 255: 1000}],
    [255, {0: 40, 64: 250, 128: 500, 191: 750, 255: 10}],
  ])(
    'keeps its direction when the reading at %d is mistyped',
    (dmx, readings) => {
      expect(analyzeReadings(readings)).toMatchObject({
        isFalling: false,
        wrongWayPoints: [{dmx}],
      });
    },
  );

  test.each<Record<number, number>>([{}, {0: 5}, {0: 5, 255: 5}])(
    'has no correction for %j',
    readings => {
      expect(analyzeReadings(readings).steps).toEqual([]);
    },
  );

  test('gives an ascending table of DMX levels for any readings', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(255), fc.nat(20))), pairs => {
        const points = pairs.reduce<CurvePoint[]>(
          (list, pair) => setReading(list, ...pair),
          [],
        );
        const table = analyzeCurve({points, target: 'sCurve'}).steps.map(
          step => step.outputDmx,
        );
        return table.every(
          (dmx, index) => dmx >= (table[index - 1] ?? 0) && dmx <= 255,
        );
      }),
      {seed: 1},
    );
  });
});

describe('sending levels', () => {
  function renderLevel(type: FixtureType, parameter: string, dmx: number) {
    const address = {universe: 1, address: 1};
    const {show, setLevel} = createLevelSource(
      {
        fixtureTypeId: type.id,
        modeName: type.modes[0].name,
        parameter,
        address,
      },
      type,
      [],
    )!;
    const state = setLevel(dmx)(INITIAL_CONSOLE_STATE, {
      rig: show.rig,
      timeMs: 0,
    });
    return [...renderFrame(show, state, 0).get(1)!.values];
  }

  test('opens the shutter while it measures a dimmer', () => {
    expect(renderLevel(SPOT_TYPE, 'Dimmer', 77).slice(0, 5)).toEqual([
      77, 128, 0, 128, 32,
    ]);
  });

  test('measures an emitter alone', () => {
    expect(
      renderLevel(GENERIC_FIXTURES.rgb, 'ColorAdd_G', 77).slice(0, 3),
    ).toEqual([0, 77, 0]);
  });

  test('knows the protected levels of a slot in the current show', () => {
    const curve = createCurve({name: '', address: {universe: 1, address: 7}});
    const {fixtures} = createTestRig({spot: [SPOT_TYPE, '1/1']});

    const {isProtected} = createLevelSource(curve, undefined, fixtures)!;

    expect(listGuideLevels(5).filter(isProtected)).toEqual([128, 255]);
  });
});
