import {createRecordFields, type StoredRecord} from '../records/StoredRecord';
import type {DmxAddress} from './address';

export interface Show extends StoredRecord {
  name: string;
  createdAt: number;
  venue: string;
  designer: string;
  revision: string;
}

/** The start address of one DMX break. GDTF numbers breaks from 1. */
export interface BreakAddress extends DmxAddress {
  dmxBreak: number;
}

/** MVR world coordinates: right-handed, Z up. */
export interface FixturePlacement {
  xMeters: number;
  yMeters: number;
  zMeters: number;
  /** Counterclockwise about Z, seen from above. */
  rotationDeg: number;
  layerName: string;
  /** The imported fixture's UUID and its X, Y and Z axes in world space, so that an MVR export keeps its identity and tilt. */
  source?: {uuid: string; axes: number[][]};
}

export const FIXTURE_CHECK_STATUSES = ['unchecked', 'pass', 'fault'] as const;

export type FixtureCheckStatus = (typeof FIXTURE_CHECK_STATUSES)[number];

/** One physical fixture. The patch, plot, console and viewer share it. */
export interface PatchEntry extends StoredRecord {
  showId: string;
  /** Null when an import names a type whose file is missing. */
  fixtureTypeId: string | null;
  /** The imported type name. Empty unless fixtureTypeId is null. */
  missingTypeName: string;
  /** Verbatim. The footprint is unknown when it matches no mode of the type. */
  modeName: string;
  /** Ordered by break. Empty when the fixture is unpatched. */
  addresses: BreakAddress[];
  /** The number that the operator types. It can be empty or repeated. */
  fixtureNumber: string;
  label: string;
  positionName: string;
  unitNumber: string;
  color: string;
  circuit: string;
  notes: string;
  fixtureCheckStatus: FixtureCheckStatus;
  fixtureCheckNote: string;
  placement: FixturePlacement | null;
  /** Order of import or creation within the show. */
  sortIndex: number;
}

export function createShow(fields: Pick<Show, 'name'> & Partial<Show>): Show {
  return {
    ...createRecordFields(),
    createdAt: Date.now(),
    venue: '',
    designer: '',
    revision: '',
    ...fields,
  };
}

export function createPatchEntry(
  fields: Pick<PatchEntry, 'showId'> & Partial<PatchEntry>,
): PatchEntry {
  return {
    ...createRecordFields(),
    fixtureTypeId: null,
    missingTypeName: '',
    modeName: '',
    addresses: [],
    fixtureNumber: '',
    label: '',
    positionName: '',
    unitNumber: '',
    color: '',
    circuit: '',
    notes: '',
    fixtureCheckStatus: 'unchecked',
    fixtureCheckNote: '',
    placement: null,
    sortIndex: 0,
    ...fields,
  };
}
