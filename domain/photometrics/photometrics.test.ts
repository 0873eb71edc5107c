import fc from 'fast-check';
import {GENERIC_FIXTURES} from '../fixtures/genericFixtures';
import {
  getExposureSeconds,
  getFNumber,
  getMeterStop,
  getRequiredLux,
} from './exposure';
import {
  getBasis,
  getCandela,
  getFarFieldMeters,
  getIlluminance,
  getThrowDistance,
  LUX_PER_FOOT_CANDLE,
} from './illuminance';
import {createFixtureProfile, listCatalogProfiles} from './profiles';
import {
  getBeamDiameter,
  getDimmerTransmission,
  getPoolLength,
  solveProblem,
} from './solver';

const SKYPANEL = {readings: [{distanceMeters: 3, lux: 1535}]};
const TABLE = {
  readings: [
    {distanceMeters: 1, lux: 8000},
    {distanceMeters: 4, lux: 1000},
  ],
};
const NO_LOSSES = {incidenceDeg: 0, transmission: 1};
const CINEMA = {
  iso: 800,
  framesPerSecond: 24,
  shutterAngleDeg: 180,
  meterConstant: 250,
};

describe('illuminance', () => {
  test('derives 13,815 cd from 1,535 lx at 3 m', () => {
    expect(getCandela(SKYPANEL)).toBe(13815);
  });

  test("reproduces ARRI's table for the SkyPanel S60-C", () => {
    expect(
      [5, 7, 9].map(meters => Math.round(getIlluminance(SKYPANEL, meters))),
    ).toEqual([553, 282, 171]);
  });

  test('converts 1,535 lx to 143 fc', () => {
    expect(1535 / LUX_PER_FOOT_CANDLE).toBeCloseTo(143, 0);
  });

  test('interpolates a table on logarithmic axes', () => {
    expect(getIlluminance(TABLE, 2)).toBeCloseTo(Math.sqrt(8000 * 1000));
  });

  test('follows inverse square outside a table', () => {
    expect([getIlluminance(TABLE, 0.5), getIlluminance(TABLE, 8)]).toEqual([
      32000, 250,
    ]);
  });

  test('puts the far field of the S60-C at 3.6 m', () => {
    const {output} = listCatalogProfiles().find(
      ({name, origin}) => name.includes('S60-C') && origin === 'manufacturer',
    )!;

    expect(getFarFieldMeters(output)).toBeCloseTo(3.6, 1);
  });

  test('marks one diameter from a diffuse disc, where the true level is 80%, as too near', () => {
    const disc = {candela: 1000, sizeMeters: 2};
    const trueLux = 1000 / (2 ** 2 + 1 ** 2);

    expect([trueLux / getIlluminance(disc, 2), getBasis(disc, 2)]).toEqual([
      0.8,
      'tooNear',
    ]);
  });

  test.each([
    [0.5, 'tooNear'],
    [2, 'measured'],
    [9, 'inverseSquare'],
  ])('gives a table at %d m the basis %s', (distanceMeters, expectedBasis) => {
    expect(getBasis(TABLE, distanceMeters)).toBe(expectedBasis);
  });

  test.each([
    [19, 'tooNear'],
    [110, 'inverseSquare'],
  ])(
    'gives a 15 cm source with a %d degree beam the basis %s at 1 m',
    (beamAngleDeg, expectedBasis) => {
      expect(getBasis({candela: 1000, sizeMeters: 0.15, beamAngleDeg}, 1)).toBe(
        expectedBasis,
      );
    },
  );

  test('distrusts extrapolation from a reading at 1 m', () => {
    expect(getBasis({readings: [TABLE.readings[0]]}, 9)).toBe(
      'measuredTooNear',
    );
  });
});

describe('solver', () => {
  test('lights a floor 4 m below and 3 m across', () => {
    const incidenceDeg = (Math.atan(3 / 4) * 180) / Math.PI;

    expect(
      solveProblem({
        ...NO_LOSSES,
        incidenceDeg,
        output: SKYPANEL,
        distanceMeters: 5,
        lux: null,
      })?.lux,
    ).toBeCloseTo(442.08);
  });

  test('finds the throw for 500 lx', () => {
    expect(
      solveProblem({
        ...NO_LOSSES,
        output: SKYPANEL,
        distanceMeters: null,
        lux: 500,
      })?.distanceMeters,
    ).toBeCloseTo(5.256, 3);
  });

  test('finds the intensity needed before modifiers and incidence', () => {
    const solution = solveProblem({
      incidenceDeg: 60,
      transmission: 0.5,
      output: null,
      distanceMeters: 5,
      lux: 100,
    });

    expect(solution?.output).toEqual({candela: expect.closeTo(10000)});
  });

  test('gives a 10° beam a diameter of 4.37 ft at 25 ft', () => {
    expect(getBeamDiameter(10, 25)).toBeCloseTo(4.37);
  });

  test('gives a 180° beam no diameter', () => {
    expect(getBeamDiameter(180, 5)).toBeNull();
  });

  test('stretches the pool on an inclined surface', () => {
    expect(getPoolLength(30, Math.SQRT2, 45)).toBeCloseTo(
      Math.sqrt(3) - 1 / Math.sqrt(3),
    );
  });

  test('passes a quarter of the light at half on a square law dimmer', () => {
    expect(getDimmerTransmission(50, 'squareLaw')).toBe(0.25);
  });
});

describe('exposure', () => {
  test('exposes for 1/48 s at 180° and 24 fps', () => {
    expect(getExposureSeconds(CINEMA)).toBe(1 / 48);
  });

  test('gives f/6.07 for 553 lx at ISO 800', () => {
    expect(getFNumber(553, CINEMA)).toBeCloseTo(6.07);
  });

  test.each([
    [250, 2.99],
    [269.1, 2.89],
    [340, 2.57],
  ])(
    'with a meter constant of %d, gives f/%d for 100 fc at ISO 100',
    (meterConstant, expectedFNumber) => {
      expect(
        getFNumber(100 * LUX_PER_FOOT_CANDLE, {
          ...CINEMA,
          iso: 100,
          meterConstant,
        }),
      ).toBeCloseTo(expectedFNumber);
    },
  );

  test('needs 1,120 fc for T4 at ISO 1100 and 1/3080 s', () => {
    const lux = getRequiredLux(4, {
      iso: 1100,
      framesPerSecond: 1540,
      shutterAngleDeg: 180,
      meterConstant: 269.1,
    });

    expect(lux / LUX_PER_FOOT_CANDLE).toBeCloseTo(1120, 0);
  });

  test.each([
    [6.07, {mark: 5.6, tenths: 2}],
    [7.99, {mark: 8, tenths: 0}],
    [0.5, null],
    [200, null],
  ])('reads f/%d as %j', (fNumber, expectedStop) => {
    expect(getMeterStop(fNumber)).toEqual(expectedStop);
  });
});

describe('profiles', () => {
  const profiles = listCatalogProfiles();

  test('gives every catalog entry a source and an id of its own', () => {
    const ids = profiles
      .filter(({sourceUrl}) => sourceUrl?.startsWith('https://'))
      .map(({id}) => id);

    expect(new Set(ids).size).toBe(profiles.length);
  });

  test("names the maker's document for every checked entry", () => {
    expect(
      profiles.filter(
        ({origin, citedDocument}) =>
          origin === 'manufacturer' && !citedDocument,
      ),
    ).toEqual([]);
  });

  test('solves distance and illuminance as inverses for every entry', () => {
    fc.assert(
      fc.property(fc.double({min: 0.1, max: 30, noNaN: true}), meters =>
        profiles.every(
          ({output}) =>
            Math.abs(
              getThrowDistance(output, getIlluminance(output, meters)) - meters,
            ) < 1e-9,
        ),
      ),
      {seed: 1},
    );
  });

  test("spreads a fixture's flux over its beam", () => {
    const beam = {
      beamAngleDeg: 120,
      fieldAngleDeg: null,
      luminousFluxLumens: 1000 * Math.PI,
      colorTemperatureKelvin: null,
    };

    expect(
      createFixtureProfile({...GENERIC_FIXTURES.dimmer, beam})?.output,
    ).toMatchObject({candela: expect.closeTo(1000)});
  });
});
