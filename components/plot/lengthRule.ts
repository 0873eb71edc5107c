import {Platform} from 'react-native';
import {string} from 'yup';
import {
  formatLength,
  parseLength,
  type LengthUnit,
} from '../../domain/units/length';
import {intl} from '../../helpers/intl';
import {plotMessages} from './messages';

const MIN_LENGTH_METERS = 0.01;
export const MAX_LENGTH_METERS = 2000;

/** A length can hold feet and inch marks, which a decimal keypad lacks. */
export const LENGTH_INPUT_PROPS = {
  keyboardType:
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password',
  autoCapitalize: 'none',
} as const;

interface LengthRule {
  unit: LengthUnit;
  minMeters?: number;
  isOptional?: boolean;
}

/** Returns what is wrong with a typed length, or undefined when parseLength accepts it within the rule. */
export function getLengthError(
  text: string,
  {unit, minMeters = MIN_LENGTH_METERS, isOptional}: LengthRule,
): string | undefined {
  if (text.trim() === '') {
    return isOptional
      ? undefined
      : intl.formatMessage(plotMessages.lengthRequired);
  }
  const meters = parseLength(text, unit);
  if (meters === null) {
    return intl.formatMessage(plotMessages.lengthMalformed);
  }
  if (meters < minMeters || meters > MAX_LENGTH_METERS) {
    return intl.formatMessage(plotMessages.lengthOutOfRange, {
      min: formatLength(minMeters, unit),
      max: formatLength(MAX_LENGTH_METERS, unit),
    });
  }
  return undefined;
}

export function createLengthSchema(rule: LengthRule) {
  return string().test('length', (text = '', {createError}) => {
    const message = getLengthError(text, rule);
    return message === undefined || createError({message});
  });
}
