import * as v from 'valibot';
import {DEVICE_TYPES, type Device} from '../../domain/network/records';
import {MAX_UNIVERSE, SLOT_COUNT} from '../../domain/patch/address';
import {
  FIXTURE_CHECK_STATUSES,
  type PatchEntry,
  type Show,
} from '../../domain/patch/records';
import {
  createIntegerSchema,
  finiteSchema,
  idSchema,
  nullableNumberSchema,
  recordFields,
} from './schemaParts';

export const showSchema: v.GenericSchema<Show> = v.object({
  ...recordFields,
  name: v.string(),
  createdAt: finiteSchema,
  venue: v.string(),
  designer: v.string(),
  revision: v.string(),
});

const addressSchema = v.object({
  dmxBreak: createIntegerSchema(1),
  universe: createIntegerSchema(1, MAX_UNIVERSE),
  address: createIntegerSchema(1, SLOT_COUNT),
});

const axisSchema = v.pipe(v.array(finiteSchema), v.length(3));

const placementSchema = v.object({
  xMeters: finiteSchema,
  yMeters: finiteSchema,
  zMeters: finiteSchema,
  rotationDeg: finiteSchema,
  layerName: v.string(),
  source: v.optional(
    v.object({
      uuid: v.string(),
      axes: v.pipe(v.array(axisSchema), v.length(3)),
    }),
  ),
});

export const patchEntrySchema: v.GenericSchema<PatchEntry> = v.object({
  ...recordFields,
  showId: v.string(),
  fixtureTypeId: v.nullable(idSchema),
  missingTypeName: v.string(),
  modeName: v.string(),
  addresses: v.array(addressSchema),
  fixtureNumber: v.string(),
  label: v.string(),
  positionName: v.string(),
  unitNumber: v.string(),
  color: v.string(),
  circuit: v.string(),
  notes: v.string(),
  fixtureCheckStatus: v.picklist(FIXTURE_CHECK_STATUSES),
  fixtureCheckNote: v.string(),
  placement: v.nullable(placementSchema),
  sortIndex: finiteSchema,
});

/** A showfile holds what a plot shows of a device, and not its scan report. */
export const deviceSchema: v.GenericSchema<Omit<Device, 'report'>> =
  v.strictObject({
    ...recordFields,
    name: v.string(),
    ip: v.string(),
    mac: v.nullable(v.string()),
    type: v.picklist(DEVICE_TYPES),
    protocols: v.array(v.string()),
    notes: v.string(),
    lastSeen: nullableNumberSchema,
  });
