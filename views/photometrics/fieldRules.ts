import {
  readNumberField,
  type NumberField,
} from '../../components/forms/readNumberField';
import {intl} from '../../helpers/intl';
import {messages} from './messages';

export const CANDELA_RULE = {min: 1, max: 1e9};
export const LEVEL_RULE = {min: 0.1, max: 1e7};
export const ANGLE_RULE = {min: 0.5, max: 179, isOptional: true};
export const INCIDENCE_RULE = {min: 0, max: 89};
export const ISO_RULE = {min: 1, max: 500000};
export const FRAME_RATE_RULE = {min: 0.1, max: 10000};
export const SHUTTER_ANGLE_RULE = {min: 1, max: 360};
export const DIMMER_RULE = {min: 1, max: 100};

export function readFieldAngle(
  text: string,
  beamAngleDeg: number | null,
): NumberField {
  const field = readNumberField(text, ANGLE_RULE);
  return field.value && beamAngleDeg && field.value < beamAngleDeg
    ? {value: null, error: intl.formatMessage(messages.fieldTooNarrow)}
    : field;
}
