import {array, object, string, type ObjectSchema} from 'yup';
import {DEVICE_TYPES, type Device} from '../../domain/network/records';
import {MAX_UNIVERSE, SLOT_COUNT} from '../../domain/patch/address';
import type {PatchEntry, Show} from '../../domain/patch/records';
import {
  createIntegerSchema,
  finiteSchema,
  idSchema,
  optionalNumberSchema,
  recordFields,
  textSchema,
} from './schemaParts';

export const showSchema: ObjectSchema<Show> = object({
  ...recordFields,
  name: textSchema,
  createdAt: finiteSchema,
  venue: textSchema,
  designer: textSchema,
  revision: textSchema,
});

const addressSchema = object({
  dmxBreak: createIntegerSchema(1),
  universe: createIntegerSchema(1, MAX_UNIVERSE),
  address: createIntegerSchema(1, SLOT_COUNT),
});

const placementSchema = object({
  xMeters: finiteSchema,
  yMeters: finiteSchema,
  zMeters: finiteSchema,
  rotationDeg: finiteSchema,
  layerName: textSchema,
  source: object({
    uuid: textSchema,
    axes: array(array(finiteSchema).required().length(3)).required().length(3),
  }).optional(),
});

export const patchEntrySchema: ObjectSchema<PatchEntry> = object({
  ...recordFields,
  showId: textSchema,
  fixtureTypeId: idSchema.nullable(),
  missingTypeName: textSchema,
  modeName: textSchema,
  addresses: array(addressSchema.required()).required(),
  fixtureNumber: textSchema,
  label: textSchema,
  positionName: textSchema,
  unitNumber: textSchema,
  color: textSchema,
  circuit: textSchema,
  notes: textSchema,
  fixtureCheckStatus: textSchema.oneOf(['unchecked', 'pass', 'fault'] as const),
  fixtureCheckNote: textSchema,
  placement: placementSchema.nullable().defined(),
  sortIndex: finiteSchema,
});

/** A showfile holds what a plot shows of a device, and not its scan report. */
export const deviceSchema: ObjectSchema<Omit<Device, 'report'>> = object({
  ...recordFields,
  name: textSchema,
  ip: textSchema,
  mac: string().nullable().defined(),
  type: textSchema.oneOf(DEVICE_TYPES),
  protocols: array(textSchema).required(),
  notes: textSchema,
  lastSeen: optionalNumberSchema,
}).noUnknown();
