import groupBy from 'lodash-es/groupBy';
import round from 'lodash-es/round';
import sortBy from 'lodash-es/sortBy';
import times from 'lodash-es/times';
import {getModeFootprint} from '../../domain/fixtures/FixtureType';
import {parseAddress} from '../../domain/patch/address';
import {
  createPatchEntry,
  createShow,
  type PatchEntry,
} from '../../domain/patch/records';
import type {RecordBatch} from '../../domain/records/tables';
import {SAMPLE_FIXTURE_TYPES} from './sampleFixtureTypes';

type Point = [xMeters: number, yMeters: number];

const UNITS_PER_CIRCUIT = 3;

/** X runs towards stage left, and Y upstage. */
const POSITIONS = {
  'FOH truss': {code: 'FOH', from: [-7, -5], to: [7, -5], zMeters: 8},
  'Downstage truss': {code: 'DS', from: [-8, 0], to: [8, 0], zMeters: 7},
  'Mid truss': {code: 'MID', from: [-8, 3.5], to: [8, 3.5], zMeters: 7.5},
  'Upstage truss': {code: 'US', from: [-8, 7], to: [8, 7], zMeters: 8},
  'SR truss': {code: 'SR', from: [-9.5, -1], to: [-9.5, 9], zMeters: 6},
  'SL truss': {code: 'SL', from: [9.5, -1], to: [9.5, 9], zMeters: 6},
  'Upstage floor': {code: 'UF', from: [-8, 9], to: [8, 9], zMeters: 0},
  'Cyc floor': {code: 'CYC', from: [-8, 11], to: [8, 11], zMeters: 0},
  Apron: {code: 'AP', from: [-7, -2.5], to: [7, -2.5], zMeters: 0},
} satisfies Record<
  string,
  {code: string; from: Point; to: Point; zMeters: number}
>;

type FixtureRun = [
  firstNumber: number,
  count: number,
  typeKey: keyof typeof SAMPLE_FIXTURE_TYPES,
  startAddress: string,
  label: string,
  positionName: keyof typeof POSITIONS,
];

const RUNS: FixtureRun[] = [
  [101, 10, 'profile', '1/1', 'Spot Mid', 'Mid truss'],
  [111, 10, 'profile', '1/161', 'Spot DS', 'Downstage truss'],
  [201, 12, 'wash', '2/1', 'Wash US', 'Upstage truss'],
  [213, 12, 'wash', '2/169', 'Wash Mid', 'Mid truss'],
  [301, 8, 'beam', '3/1', 'Beam US', 'Upstage truss'],
  [309, 8, 'beam', '3/97', 'Beam Floor', 'Upstage floor'],
  [401, 12, 'bar', '4/1', 'Cyc', 'Cyc floor'],
  [501, 12, 'par', '5/1', 'Side SR', 'SR truss'],
  [513, 12, 'par', '5/101', 'Side SL', 'SL truss'],
  [525, 16, 'par', '5/201', 'Footlight', 'Apron'],
  [601, 18, 'tungsten', '6/1', 'Front', 'FOH truss'],
  [621, 10, 'blinder', '6/25', 'Blinder DS', 'Downstage truss'],
  [631, 6, 'blinder', '6/37', 'Blinder Floor', 'Upstage floor'],
  [901, 2, 'hazer', '6/501', 'Haze', 'Upstage floor'],
];

const CHANGES_BY_NUMBER: Record<number, Partial<PatchEntry>> = {
  101: {label: 'Spot SR'},
  102: {label: 'Spot SL'},
  103: {label: 'Spot DSR'},
  // Four slots early, which makes the show's one overlap.
  104: {
    label: 'Spot DSL',
    addresses: [{dmxBreak: 1, universe: 1, address: 45}],
  },
  105: {label: 'Drum Special', notes: 'Keep clear of the video wall'},
  106: {label: 'Keys Special'},
  107: {label: 'Backline 1', fixtureCheckStatus: 'pass'},
  108: {label: 'Backline 2', fixtureCheckStatus: 'pass'},
  109: {
    label: 'Backline 3',
    fixtureCheckStatus: 'fault',
    fixtureCheckNote: 'Gobo wheel sticks',
  },
  110: {label: 'Backline 4', fixtureCheckStatus: 'pass'},
};

/** Each entry comes with its fraction along the run. */
function createRunEntries([
  firstNumber,
  count,
  typeKey,
  startAddress,
  label,
  positionName,
]: FixtureRun) {
  const {id, modes} = SAMPLE_FIXTURE_TYPES[typeKey];
  const {universe, address} = parseAddress(startAddress)!;
  return times(count, index => {
    const number = firstNumber + index;
    const entry = createPatchEntry({
      id: `sample-fixture-${number}`,
      showId: SAMPLE_SHOW.id,
      fixtureTypeId: id,
      modeName: modes[0].name,
      addresses: [
        {
          dmxBreak: 1,
          universe,
          address: address + index * getModeFootprint(modes[0]),
        },
      ],
      fixtureNumber: String(number),
      label: `${label} ${index + 1}`,
      positionName,
      color: typeKey === 'tungsten' ? ['L202', 'R02'][index % 2] : '',
      sortIndex: number,
      ...CHANGES_BY_NUMBER[number],
    });
    return {entry, fraction: (index + 0.5) / count};
  });
}

/** Interleaves the runs of one position, and spaces their fixtures evenly along it. */
function createPositionEntries(runs: FixtureRun[]): PatchEntry[] {
  const units = sortBy(runs.flatMap(createRunEntries), 'fraction');
  return units.map(({entry}, index) => {
    const {code, from, to, zMeters} =
      POSITIONS[entry.positionName as keyof typeof POSITIONS];
    const [xMeters, yMeters] = from.map((start, axis) =>
      round(start + ((to[axis] - start) * (index + 0.5)) / units.length, 2),
    );
    return {
      ...entry,
      unitNumber: String(index + 1),
      circuit: `${code} ${Math.floor(index / UNITS_PER_CIRCUIT) + 1}`,
      placement: {
        xMeters,
        yMeters,
        zMeters,
        rotationDeg: 0,
        layerName: zMeters > 0 ? 'Flown' : 'Floor',
      },
    };
  });
}

export const SAMPLE_SHOW = createShow({
  id: 'sample-show',
  name: 'Winter Tour',
  venue: 'Riverside Hall',
  revision: 'C',
});

/** Ordered by fixture number. The id of fixture 101 is sample-fixture-101. */
export const SAMPLE_PATCH_ENTRIES = sortBy(
  Object.values(groupBy(RUNS, run => run.at(-1))).flatMap(
    createPositionEntries,
  ),
  'sortIndex',
);

export function createSample(): RecordBatch {
  return {
    shows: [SAMPLE_SHOW],
    fixtureTypes: Object.values(SAMPLE_FIXTURE_TYPES),
    patchEntries: SAMPLE_PATCH_ENTRIES,
  };
}
