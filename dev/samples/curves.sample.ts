import {listGuideLevels} from '../../domain/curves/levelSource';
import {createCurve} from '../../domain/curves/records';
import type {RecordBatch} from '../../domain/records/tables';
import {SAMPLE_FIXTURE_TYPES} from './sampleFixtureTypes';

function createPoints(readings: number[]) {
  return listGuideLevels(readings.length).map((dmx, index) => ({
    dmx,
    reading: readings[index],
  }));
}

export function createSample(): RecordBatch {
  const {par, profile} = SAMPLE_FIXTURE_TYPES;
  return {
    curves: [
      createCurve({
        name: 'Par dimmer match',
        fixtureTypeId: par.id,
        modeName: par.modes[0].name,
        address: {universe: 9, address: 1},
        points: createPoints([
          4, 11, 46, 128, 262, 455, 700, 985, 940, 1590, 1840,
        ]),
      }),
      createCurve({
        name: 'Profile cyan flag',
        fixtureTypeId: profile.id,
        modeName: profile.modes[0].name,
        parameter: 'ColorSub_C',
        points: createPoints([5200, 4900, 3700, 1900, 1150]),
      }),
    ],
  };
}
