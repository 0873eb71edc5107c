import isPlainObject from 'lodash-es/isPlainObject';
import {array, mixed, number, object, string, type ObjectSchema} from 'yup';
import {
  EFFECT_TARGETS,
  MAX_CYCLES_PER_MINUTE,
  MAX_FADE_SECONDS,
  MIN_CYCLES_PER_MINUTE,
  PALETTE_KINDS,
  WAVEFORMS,
  type ConsoleRecords,
  type Cue,
  type Effect,
  type LookLevels,
  type Palette,
  type Preset,
} from './records';

function isRecordOf(value: unknown, isItem: (item: unknown) => boolean) {
  return isPlainObject(value) && Object.values(value as object).every(isItem);
}

function isLevel(value: unknown): boolean {
  return typeof value === 'number' && value >= 0 && value <= 1;
}

function isLookLevels(value: unknown): value is LookLevels {
  return isRecordOf(value, levels => isRecordOf(levels, isLevel));
}

const levelsSchema = mixed(isLookLevels)
  .typeError('${path} must hold levels in 0..1 by fixture and attribute')
  .required();
const idsSchema = array(string().required()).required();
const fractionSchema = number().min(0).max(1).required();

const commonFields = {
  id: string().required(),
  updatedAt: number().required(),
  deletedAt: number().nullable().defined(),
  showId: string().required(),
  name: string().defined(),
  sortIndex: number().required(),
};
const lookFields = {levels: levelsSchema, effectIds: idsSchema};

const paletteSchema: ObjectSchema<Palette> = object({
  ...commonFields,
  kind: string().oneOf(PALETTE_KINDS).required(),
  levels: levelsSchema,
});

const presetSchema: ObjectSchema<Preset> = object({
  ...commonFields,
  ...lookFields,
});

const cueSchema: ObjectSchema<Cue> = object({
  ...commonFields,
  ...lookFields,
  fadeSeconds: number().min(0).max(MAX_FADE_SECONDS).required(),
});

const effectSchema: ObjectSchema<Effect> = object({
  ...commonFields,
  waveform: string().oneOf(WAVEFORMS).required(),
  target: string().oneOf(EFFECT_TARGETS).required(),
  cyclesPerMinute: number()
    .min(MIN_CYCLES_PER_MINUTE)
    .max(MAX_CYCLES_PER_MINUTE)
    .required(),
  size: fractionSchema,
  spread: fractionSchema,
  patchEntryIds: idsSchema,
});

const recordsSchema = object({
  palettes: array(paletteSchema.required()).required(),
  presets: array(presetSchema.required()).required(),
  effects: array(effectSchema.required()).required(),
  cues: array(cueSchema.required()).required(),
}).required();

/** Validates untrusted JSON. Throws a ValidationError whose message names the field. */
export function parseConsoleRecords(value: unknown): ConsoleRecords {
  const {palettes, presets, effects, cues} = recordsSchema.validateSync(value, {
    strict: true,
  });
  return {palettes, presets, effects, cues};
}
