import sortBy from 'lodash-es/sortBy';
import {array, object, string} from 'yup';
import {
  readNumberField,
  type NumberField,
} from '../../../components/forms/readNumberField';
import {
  createNameSchema,
  createNumberSchema,
} from '../../../components/forms/schemas';
import {MAX_KELVIN, MIN_KELVIN} from '../../../domain/cct/colorTemperature';
import {contradictsReadings} from '../../../domain/photometrics/illuminance';
import type {
  LightOutput,
  Reading,
} from '../../../domain/photometrics/LightOutput';
import type {PhotometricProfile} from '../../../domain/photometrics/records';
import {parseDecimal} from '../../../domain/text/parseDecimal';
import {intl} from '../../../helpers/intl';
import {ANGLE_RULE, LEVEL_RULE, readFieldAngle} from '../fieldRules';
import {formatFieldText} from '../figureText';
import {messages} from '../messages';
import type {Units} from '../useUnits';

export const EMPTY_READING = {distance: '', level: ''};

export function createMeterValues(
  profile: PhotometricProfile | undefined,
  units: Units,
) {
  const output = profile?.output;
  return {
    name: profile?.name ?? '',
    detail: profile?.detail ?? '',
    readings:
      output && 'readings' in output
        ? output.readings.map(({distanceMeters, lux}) => ({
            distance: formatFieldText(distanceMeters / units.metersPerUnit),
            level: formatFieldText(lux / units.luxPerUnit),
          }))
        : [EMPTY_READING],
    beamAngle: String(output?.beamAngleDeg ?? ''),
    fieldAngle: String(output?.fieldAngleDeg ?? ''),
    kelvin: String(output?.kelvin ?? ''),
  };
}

export type MeterValues = ReturnType<typeof createMeterValues>;

function parseReading(
  {distance = '', level = ''},
  units: Units,
): Reading | null {
  const distanceMeters = units.readDistanceField(distance).value;
  const levelValue = readNumberField(level, LEVEL_RULE).value;
  return distanceMeters && levelValue
    ? {distanceMeters, lux: levelValue * units.luxPerUnit}
    : null;
}

function createFieldSchema(
  readField: (text: string, siblings: Partial<MeterValues>) => NumberField,
) {
  return string().test('field', (text, {createError, parent}) => {
    const {error} = readField(text ?? '', parent);
    return error === undefined || createError({message: error});
  });
}

export function createMeterSchema(units: Units) {
  const readingSchema = object({
    distance: createFieldSchema(units.readDistanceField),
    level: createFieldSchema(text => readNumberField(text, LEVEL_RULE)),
  });
  return object({
    name: createNameSchema(),
    readings: array(readingSchema).test('falloff', (rows, {createError}) => {
      const readings = (rows ?? []).map(row => parseReading(row, units));
      const validReadings = readings.filter(reading => reading !== null);
      const index = readings.findIndex(
        reading =>
          reading &&
          contradictsReadings(
            reading,
            validReadings.filter(other => other !== reading),
          ),
      );
      return (
        index < 0 ||
        createError({
          path: `readings[${index}].level`,
          message: intl.formatMessage(messages.readingContradicts),
        })
      );
    }),
    beamAngle: createNumberSchema(ANGLE_RULE),
    fieldAngle: createFieldSchema((text, {beamAngle = ''}) =>
      readFieldAngle(text, parseDecimal(beamAngle)),
    ),
    kelvin: createNumberSchema({
      min: MIN_KELVIN,
      max: MAX_KELVIN,
      isOptional: true,
    }),
  });
}

/** values must satisfy createMeterSchema. */
export function parseMeterOutput(
  values: MeterValues,
  units: Units,
): LightOutput {
  return {
    readings: sortBy(
      values.readings.flatMap(row => parseReading(row, units) ?? []),
      reading => reading.distanceMeters,
    ),
    beamAngleDeg: parseDecimal(values.beamAngle) ?? undefined,
    fieldAngleDeg: parseDecimal(values.fieldAngle) ?? undefined,
    kelvin: parseDecimal(values.kelvin) ?? undefined,
  };
}
