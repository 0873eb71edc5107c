import * as v from 'valibot';
import {CABLE_TYPES} from '../../domain/plot/cableTypes';
import {
  CABLE_ROUTES,
  LABEL_SIZES,
  RUN_SHAPES,
  type PlotElement,
} from '../../domain/plot/elements';
import {
  LABEL_FIELDS,
  PLOT_KINDS,
  type CustomSymbol,
  type Plot,
} from '../../domain/plot/records';
import {RUN_PROFILE_IDS} from '../../domain/plot/runProfiles';
import {MAX_CUSTOM_SYMBOL_BYTES} from '../../domain/plot/symbols/createCustomSymbol';
import {createRangeSchema, recordFields} from './schemaParts';

const MAX_MAGNITUDE = 1e9;

const referenceSchema = v.pipe(v.string(), v.nonEmpty());
const optionalTextSchema = v.optional(v.string());
const coordinateSchema = createRangeSchema(-MAX_MAGNITUDE, MAX_MAGNITUDE);
const optionalQuantitySchema = v.optional(createRangeSchema(0, MAX_MAGNITUDE));
const sizeSchema = v.pipe(v.number(), v.gtValue(0), v.maxValue(MAX_MAGNITUDE));
const pointFields = {x: coordinateSchema, y: coordinateSchema};
const pointSchema = v.object(pointFields);
const elementFields = {
  id: referenceSchema,
  layerId: referenceSchema,
  text: v.string(),
  labelOffset: v.optional(pointSchema),
};

const symbolSchema = v.object({
  ...elementFields,
  ...pointFields,
  type: v.literal('symbol'),
  symbolId: referenceSchema,
  rotationDeg: coordinateSchema,
  widthMeters: v.optional(sizeSchema),
  lengthMeters: v.optional(sizeSchema),
  attachedRunId: optionalTextSchema,
  runOffsetUnits: optionalQuantitySchema,
  patchEntryId: optionalTextSchema,
  deviceId: optionalTextSchema,
  weightKg: optionalQuantitySchema,
  powerWatts: optionalQuantitySchema,
  fixture: v.optional(
    v.object({
      fixtureTypeId: optionalTextSchema,
      modeName: optionalTextSchema,
      fixtureNumber: optionalTextSchema,
      unitNumber: optionalTextSchema,
      color: optionalTextSchema,
      circuit: optionalTextSchema,
    }),
  ),
  supply: v.optional(
    v.object({
      volts: v.optional(sizeSchema),
      breakerAmps: v.optional(sizeSchema),
      isThreePhase: v.optional(v.boolean()),
    }),
  ),
});

const runSchema = v.pipe(
  v.object({
    ...elementFields,
    type: v.literal('run'),
    profileId: v.picklist(RUN_PROFILE_IDS),
    runShape: v.picklist(RUN_SHAPES),
    points: v.pipe(v.array(pointSchema), v.minLength(2)),
    trimMeters: optionalQuantitySchema,
    kgPerMeter: optionalQuantitySchema,
  }),
  v.check(
    ({runShape, points}) => runShape !== 'curved' || points.length === 3,
    'a curved run must have 3 points',
  ),
);

const cableEndSchema = v.object({
  ...pointFields,
  port: v.optional(
    v.object({elementId: referenceSchema, portId: referenceSchema}),
  ),
});

const cableSchema = v.object({
  ...elementFields,
  type: v.literal('cable'),
  cableType: v.picklist(CABLE_TYPES),
  route: v.picklist(CABLE_ROUTES),
  points: v.strictTuple([cableEndSchema, cableEndSchema]),
  bendOffset: v.optional(pointSchema),
  verticalMeters: optionalQuantitySchema,
});

const labelSchema = v.object({
  ...elementFields,
  ...pointFields,
  type: v.literal('label'),
  size: v.picklist(LABEL_SIZES),
});

export const elementSchema: v.GenericSchema<PlotElement> = v.variant('type', [
  symbolSchema,
  runSchema,
  cableSchema,
  labelSchema,
]);

/** Leaves the elements to elementSchema, since a plot can have too many for one step. */
export const plotSchema: v.GenericSchema<
  Omit<Plot, 'elements'> & {elements: unknown[]}
> = v.object({
  ...recordFields,
  name: v.string(),
  kind: v.picklist(PLOT_KINDS),
  showId: v.nullable(v.string()),
  scaleMetersPerUnit: v.nullable(sizeSchema),
  hasRealUnits: v.boolean(),
  layers: v.pipe(
    v.array(
      v.object({
        id: referenceSchema,
        name: v.string(),
        isHidden: v.boolean(),
        isLocked: v.boolean(),
      }),
    ),
    v.nonEmpty(),
  ),
  elements: v.custom<unknown[]>(Array.isArray, 'must be an array'),
  labelFields: v.array(v.picklist(LABEL_FIELDS)),
  isUnscaledTracing: v.optional(v.boolean()),
  backgroundFilePath: v.nullable(v.string()),
  background: v.nullable(
    v.object({
      ...pointFields,
      width: sizeSchema,
      height: sizeSchema,
      opacity: createRangeSchema(0, 1),
      isLocked: v.boolean(),
    }),
  ),
  drafter: v.string(),
  contact: v.string(),
  notes: v.string(),
});

export const customSymbolSchema: v.GenericSchema<CustomSymbol> = v.object({
  ...recordFields,
  name: v.string(),
  svg: v.pipe(
    v.string(),
    v.maxLength(MAX_CUSTOM_SYMBOL_BYTES),
    v.regex(/^M[MLCZ\d .-]+$/, 'must be SVG path data'),
  ),
  widthMeters: sizeSchema,
  lengthMeters: sizeSchema,
});
