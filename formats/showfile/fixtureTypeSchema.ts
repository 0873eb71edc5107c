import * as v from 'valibot';
import type {
  ChannelDefinition,
  FixtureMode,
  FixtureSource,
  FixtureType,
} from '../../domain/fixtures/FixtureType';
import {
  createIntegerSchema,
  finiteSchema,
  nullableNumberSchema,
  recordFields,
} from './schemaParts';

const SOURCES: FixtureSource[] = [
  'manufacturer',
  'userUpload',
  'file',
  'generic',
  'custom',
  'placeholder',
];

const indexSchema = createIntegerSchema(0);
const ordinalSchema = createIntegerSchema(1);

const definitionSchema: v.GenericSchema<ChannelDefinition> = v.object({
  attribute: v.string(),
  byteCount: createIntegerSchema(1, 4),
  defaultValue: indexSchema,
  highlightValue: nullableNumberSchema,
  isSnap: v.boolean(),
  ranges: v.array(
    v.object({
      name: v.string(),
      from: indexSchema,
      to: indexSchema,
      isProtected: v.optional(v.literal(true)),
    }),
  ),
});

const modeSchema: v.GenericSchema<FixtureMode> = v.object({
  name: v.string(),
  breaks: v.array(
    v.object({
      dmxBreak: ordinalSchema,
      firstOffset: ordinalSchema,
      footprint: indexSchema,
    }),
  ),
  channels: v.array(
    v.object({
      definitionIndex: indexSchema,
      dmxBreak: ordinalSchema,
      offsets: v.array(ordinalSchema),
      geometry: v.string(),
      cell: v.string(),
      followerIndexes: v.optional(v.array(indexSchema)),
    }),
  ),
  strictFootprint: v.optional(indexSchema),
});

const fieldsSchema: v.GenericSchema<FixtureType> = v.object({
  ...recordFields,
  gdtfUuid: v.nullable(v.string()),
  libraryRevisionId: nullableNumberSchema,
  manufacturer: v.string(),
  name: v.string(),
  longName: v.string(),
  revision: v.string(),
  source: v.picklist(SOURCES),
  modes: v.array(modeSchema),
  channelDefinitions: v.array(definitionSchema),
  weightKg: nullableNumberSchema,
  powerWatts: nullableNumberSchema,
  beam: v.nullable(
    v.object({
      beamAngleDeg: nullableNumberSchema,
      fieldAngleDeg: nullableNumberSchema,
      luminousFluxLumens: nullableNumberSchema,
      colorTemperatureKelvin: nullableNumberSchema,
    }),
  ),
  filePath: v.nullable(v.string()),
  favorite: v.boolean(),
  downloadedAt: finiteSchema,
});

/** True when every index of every channel resolves. */
function hasValidIndexes({modes, channelDefinitions}: FixtureType): boolean {
  return modes.every(({channels}) =>
    channels.every(
      ({definitionIndex, followerIndexes = []}) =>
        definitionIndex < channelDefinitions.length &&
        followerIndexes.every(index => index < channels.length),
    ),
  );
}

export const fixtureTypeSchema = v.pipe(
  fieldsSchema,
  v.check(hasValidIndexes, 'a channel index does not resolve'),
);
