import {array, boolean, mixed, object, string, type ObjectSchema} from 'yup';
import type {
  ChannelDefinition,
  FixtureMode,
  FixtureSource,
  FixtureType,
} from '../../domain/fixtures/FixtureType';
import {
  createIntegerSchema,
  finiteSchema,
  optionalNumberSchema,
  recordFields,
  textSchema,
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

const definitionSchema: ObjectSchema<ChannelDefinition> = object({
  attribute: textSchema,
  byteCount: createIntegerSchema(1, 4),
  defaultValue: indexSchema,
  highlightValue: optionalNumberSchema,
  isSnap: boolean().required(),
  ranges: array(
    object({
      name: textSchema,
      from: indexSchema,
      to: indexSchema,
      isProtected: mixed<true>().oneOf([true]),
    }).required(),
  ).required(),
});

const modeSchema: ObjectSchema<FixtureMode> = object({
  name: textSchema,
  breaks: array(
    object({
      dmxBreak: ordinalSchema,
      firstOffset: ordinalSchema,
      footprint: indexSchema,
    }).required(),
  ).required(),
  channels: array(
    object({
      definitionIndex: indexSchema,
      dmxBreak: ordinalSchema,
      offsets: array(ordinalSchema).required(),
      geometry: textSchema,
      cell: textSchema,
      followerIndexes: array(indexSchema),
    }).required(),
  ).required(),
});

export const fixtureTypeSchema: ObjectSchema<FixtureType> = object({
  ...recordFields,
  gdtfUuid: string().nullable().defined(),
  libraryRevisionId: optionalNumberSchema,
  manufacturer: textSchema,
  name: textSchema,
  longName: textSchema,
  revision: textSchema,
  source: string().required().oneOf(SOURCES),
  modes: array(modeSchema.required()).required(),
  channelDefinitions: array(definitionSchema.required()).required(),
  weightKg: optionalNumberSchema,
  powerWatts: optionalNumberSchema,
  beam: object({
    beamAngleDeg: optionalNumberSchema,
    fieldAngleDeg: optionalNumberSchema,
    luminousFluxLumens: optionalNumberSchema,
    colorTemperatureKelvin: optionalNumberSchema,
  })
    .nullable()
    .defined(),
  filePath: string().nullable().defined(),
  favorite: boolean().required(),
  downloadedAt: finiteSchema,
});

/** True when every index of every channel resolves. */
export function hasValidIndexes({
  modes,
  channelDefinitions,
}: FixtureType): boolean {
  return modes.every(({channels}) =>
    channels.every(
      ({definitionIndex, followerIndexes = []}) =>
        definitionIndex < channelDefinitions.length &&
        followerIndexes.every(index => index < channels.length),
    ),
  );
}
