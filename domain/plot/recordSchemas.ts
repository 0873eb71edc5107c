import {
  array,
  boolean,
  lazy,
  mixed,
  number,
  object,
  string,
  ValidationError,
  type Schema,
} from 'yup';
import {CABLE_TYPES} from './cableTypes';
import {CABLE_ROUTES, LABEL_SIZES, RUN_SHAPES} from './elements';
import {findDanglingReferences} from './findDanglingReferences';
import {
  LABEL_FIELDS,
  PLOT_KINDS,
  type CustomSymbol,
  type Plot,
} from './records';
import {RUN_PROFILE_IDS} from './runProfiles';
import {MAX_CUSTOM_SYMBOL_BYTES} from './symbols/createCustomSymbol';

const MAX_MAGNITUDE = 1e9;

const idSchema = string().required();
const textSchema = string().defined();
const flagSchema = boolean().required();
const coordinateSchema = number()
  .required()
  .min(-MAX_MAGNITUDE)
  .max(MAX_MAGNITUDE);
const quantitySchema = number().min(0).max(MAX_MAGNITUDE);
const sizeSchema = number().positive().max(MAX_MAGNITUDE);
const pointFields = {x: coordinateSchema, y: coordinateSchema};
const recordFields = {
  id: idSchema,
  updatedAt: number().required(),
  deletedAt: number().nullable().defined(),
  name: textSchema,
};
const elementFields = {
  id: idSchema,
  layerId: idSchema,
  text: textSchema,
  labelOffset: object(pointFields),
};

const symbolSchema = object({
  ...elementFields,
  ...pointFields,
  symbolId: idSchema,
  rotationDeg: coordinateSchema,
  widthMeters: sizeSchema,
  lengthMeters: sizeSchema,
  attachedRunId: string(),
  runOffsetUnits: quantitySchema,
  patchEntryId: string(),
  deviceId: string(),
  weightKg: quantitySchema,
  powerWatts: quantitySchema,
  fixture: object({
    fixtureTypeId: string(),
    modeName: string(),
    fixtureNumber: string(),
    unitNumber: string(),
    color: string(),
    circuit: string(),
  }),
  supply: object({
    volts: sizeSchema,
    breakerAmps: sizeSchema,
    isThreePhase: boolean(),
  }),
});

const runSchema = object({
  ...elementFields,
  profileId: idSchema.oneOf(RUN_PROFILE_IDS),
  runShape: idSchema.oneOf(RUN_SHAPES),
  points: array(object(pointFields).required())
    .required()
    .min(2)
    .when('runShape', {is: 'curved', then: schema => schema.length(3)}),
  trimMeters: quantitySchema,
  kgPerMeter: quantitySchema,
});

const cableSchema = object({
  ...elementFields,
  cableType: idSchema.oneOf(CABLE_TYPES),
  route: idSchema.oneOf(CABLE_ROUTES),
  points: array(
    object({
      ...pointFields,
      port: object({elementId: idSchema, portId: idSchema}),
    }).required(),
  )
    .required()
    .length(2),
  bendOffset: object(pointFields),
  verticalMeters: quantitySchema,
});

const labelSchema = object({
  ...elementFields,
  ...pointFields,
  size: idSchema.oneOf(LABEL_SIZES),
});

const elementSchemas = new Map<unknown, Schema>([
  ['symbol', symbolSchema],
  ['run', runSchema],
  ['cable', cableSchema],
  ['label', labelSchema],
]);
const unknownElementSchema = object({
  type: mixed()
    .required()
    .oneOf([...elementSchemas.keys()] as string[]),
}).required();

const plotSchema = object({
  ...recordFields,
  kind: idSchema.oneOf(PLOT_KINDS),
  showId: string().nullable().defined(),
  scaleMetersPerUnit: sizeSchema.nullable().defined(),
  hasRealUnits: flagSchema,
  layers: array(
    object({
      id: idSchema,
      name: textSchema,
      isHidden: flagSchema,
      isLocked: flagSchema,
    }).required(),
  )
    .required()
    .min(1),
  elements: array(
    lazy(element => elementSchemas.get(element?.type) ?? unknownElementSchema),
  ).required(),
  labelFields: array(idSchema.oneOf(LABEL_FIELDS)).required(),
  backgroundFilePath: string().nullable().defined(),
  background: object({
    ...pointFields,
    width: sizeSchema.required(),
    height: sizeSchema.required(),
    opacity: number().required().min(0).max(1),
    isLocked: flagSchema,
  })
    .nullable()
    .defined(),
  drafter: textSchema,
  contact: textSchema,
  notes: textSchema,
});

const customSymbolSchema = object({
  ...recordFields,
  svg: string()
    .required()
    .max(MAX_CUSTOM_SYMBOL_BYTES)
    .matches(/^M[MLCZ\d .-]+$/, '${path} must be SVG path data'),
  widthMeters: sizeSchema.required(),
  lengthMeters: sizeSchema.required(),
});

const recordsSchema = object({
  plots: array(plotSchema.required()).required(),
  customSymbols: array(customSymbolSchema.required()).required(),
}).required();

export interface PlotRecords {
  plots: Plot[];
  customSymbols: CustomSymbol[];
}

/** Validates the plots and customSymbols of untrusted JSON. Throws a yup ValidationError. */
export function parsePlotRecords(json: unknown): PlotRecords {
  const {plots, customSymbols} = recordsSchema.validateSync(json, {
    strict: true,
  }) as PlotRecords;
  const [problem] = plots.flatMap(findDanglingReferences);
  if (problem) {
    throw new ValidationError(problem);
  }
  return {plots, customSymbols};
}
