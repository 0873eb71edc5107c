import keyBy from 'lodash-es/keyBy';
import times from 'lodash-es/times';
import {buildFixtureType} from '../domain/fixtures/buildFixtureType';
import type {FixtureType} from '../domain/fixtures/FixtureType';
import {parseAddress} from '../domain/patch/address';
import {createPatch, type Patch} from '../domain/patch/Patch';
import {
  createPatchEntry,
  createShow,
  type PatchEntry,
} from '../domain/patch/records';
import type {RecordBatch} from '../domain/records/tables';

export const TEST_SHOW = createShow({id: 'show', name: 'Gala', revision: 'B'});

const SPOT_TYPE = buildFixtureType({
  id: 'spot',
  manufacturer: 'Acme',
  name: 'Spot 500',
  weightKg: 20,
  powerWatts: 500,
  modes: [
    {
      name: 'Basic',
      channels: [
        {attribute: 'Pan', byteCount: 2},
        ...times(14, () => 'Dimmer'),
      ],
    },
    {name: 'Extended', channels: times(20, () => 'Dimmer')},
  ],
});
const PLACEHOLDER_TYPE = buildFixtureType({
  id: 'placeholder',
  name: 'Dummy',
  source: 'placeholder',
  modes: [{name: 'Basic', channels: ['Dimmer']}],
});
/** Break 1 uses offsets 1..10, and break 2 uses offsets 11..30. */
const TWO_BREAK_TYPE: FixtureType = {
  ...buildFixtureType({id: 'twoBreak', name: 'Pixel Wash', modes: []}),
  modes: [
    {
      name: 'Basic',
      channels: [],
      breaks: [
        {dmxBreak: 1, firstOffset: 1, footprint: 10},
        {dmxBreak: 2, firstOffset: 11, footprint: 30},
      ],
    },
  ],
};

export const TEST_TYPES = keyBy(
  [SPOT_TYPE, PLACEHOLDER_TYPE, TWO_BREAK_TYPE],
  'id',
);

/** The address of each break, separated by spaces, with optional changes to a 16-channel spot. */
export type EntrySpec =
  string | [addresses: string, fields: Partial<PatchEntry>];

/** The ids and fixture numbers count from 1. */
export function buildEntries(specs: readonly EntrySpec[]): PatchEntry[] {
  return specs.map((spec, index) => {
    const [addresses, fields] = typeof spec === 'string' ? [spec, {}] : spec;
    return createPatchEntry({
      id: String(index + 1),
      showId: TEST_SHOW.id,
      fixtureTypeId: SPOT_TYPE.id,
      modeName: 'Basic',
      fixtureNumber: String(index + 1),
      label: `Light ${index + 1}`,
      sortIndex: index,
      addresses: addresses
        .split(' ')
        .filter(Boolean)
        .map((text, breakIndex) => ({
          dmxBreak: breakIndex + 1,
          ...parseAddress(text)!,
        })),
      ...fields,
    });
  });
}

export function buildPatch(...specs: EntrySpec[]): Patch {
  return createPatch(buildEntries(specs), TEST_TYPES);
}

export function buildShowRecords(...specs: EntrySpec[]): RecordBatch {
  return {
    shows: [TEST_SHOW],
    fixtureTypes: Object.values(TEST_TYPES),
    patchEntries: buildEntries(specs),
  };
}
