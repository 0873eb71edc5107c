import {
  attachToRun,
  buildContext,
  buildPlot,
  connectPorts,
} from '../../test/plotBuilders';
import {
  createCable,
  createRun,
  createSymbol,
  type PowerSupply,
} from './elements';
import {ORIGIN} from './geometry/point';
import {
  getCableLengthMeters,
  getPowerLoad,
  getRunLoad,
  isOverloaded,
} from './loads';
import {formatRunLoad} from './loadText';

const POWER = {cableType: 'power'} as const;

function createLoad(powerWatts?: number) {
  return createSymbol({symbolId: 'par', ...ORIGIN, powerWatts});
}

function getSingleLoad(supply: PowerSupply, watts: number) {
  const source = createSymbol({symbolId: 'distribution', ...ORIGIN, supply});
  const load = createLoad(watts);
  return getPowerLoad(
    buildPlot([
      source,
      load,
      connectPorts([source, 'outlet1'], [load, 'power'], POWER),
    ]),
    source,
    buildContext(),
  );
}

test('the weight of a run says how many items it leaves out', () => {
  const truss = createRun({points: [ORIGIN, {x: 1000, y: 0}], kgPerMeter: 6});
  const fixtures = [28, undefined].map(weightKg =>
    attachToRun({...createLoad(), weightKg}, truss),
  );

  expect(
    formatRunLoad(
      getRunLoad(buildPlot([truss, ...fixtures]), truss, buildContext()),
      'meters',
    ),
  ).toBe('88 kg + 1 unknown');
});

test.each([
  [1920, false],
  [1921, true],
])('%d W on a 20 A, 120 V circuit is above 80%%: %s', (watts, expected) => {
  expect(
    isOverloaded(getSingleLoad({volts: 120, breakerAmps: 20}, watts)),
  ).toBe(expected);
});

test('3,000 W balanced on 208 V three phase draws 8.33 A a line', () => {
  expect(
    getSingleLoad({volts: 208, isThreePhase: true}, 3000).amps,
  ).toBeCloseTo(8.33);
});

test('amps stay unknown without a voltage', () => {
  expect(getSingleLoad({breakerAmps: 20}, 3000)).toMatchObject({
    amps: null,
    breakerFraction: null,
  });
});

describe('a generator that feeds a distro and a light', () => {
  const generator = createSymbol({symbolId: 'generator', ...ORIGIN});
  const distro = createSymbol({symbolId: 'distribution', ...ORIGIN});
  const [direct, first, chained, unknown, dataOnly] = [
    4000,
    500,
    250,
    undefined,
    90,
  ].map(createLoad);
  const plot = buildPlot([
    ...[generator, distro, direct, first, chained, unknown, dataOnly],
    connectPorts([generator, 'outlet1'], [direct, 'power'], POWER),
    connectPorts([distro, 'power'], [generator, 'outlet2'], POWER),
    connectPorts([distro, 'outlet1'], [first, 'power'], POWER),
    connectPorts([first, 'power'], [chained, 'power'], POWER),
    connectPorts([chained, 'power'], [unknown, 'power'], POWER),
    connectPorts([unknown, 'power'], [first, 'power'], POWER),
    connectPorts([first, 'dataOut'], [dataOnly, 'dataIn']),
  ]);

  test('the distro counts each downstream load once', () => {
    expect(getPowerLoad(plot, distro, buildContext())).toMatchObject({
      watts: 750,
      consumerCount: 3,
      unknownCount: 1,
    });
  });

  test('the generator counts what the distro passes on', () => {
    expect(getPowerLoad(plot, generator, buildContext()).watts).toBe(4750);
  });
});

test('a cable is its plan length plus its vertical runs', () => {
  expect(
    getCableLengthMeters(
      buildPlot([]),
      createCable({points: [ORIGIN, {x: 300, y: 400}], verticalMeters: 7}),
    ),
  ).toBe(12);
});
