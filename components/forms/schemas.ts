import {string} from 'yup';
import {parseDecimal} from '../../domain/text/parseDecimal';
import {intl} from '../../helpers/intl';
import {messages} from './messages';

const MAX_NAME_LENGTH = 200;

export interface NumberRule {
  min: number;
  max: number;
  isInteger?: boolean;
  isOptional?: boolean;
}

/** Returns what is wrong with a typed number, or undefined when parseDecimal(text) satisfies rule. */
export function getNumberError(
  text: string,
  rule: NumberRule,
): string | undefined {
  if (text.trim() === '') {
    return rule.isOptional
      ? undefined
      : intl.formatMessage(messages.numberRequired);
  }
  const value = parseDecimal(text);
  // "1,000" would otherwise pass as the integer 1.
  if (rule.isInteger && (value === null || /[.,]/.test(text))) {
    return intl.formatMessage(messages.numberNotInteger);
  }
  if (value === null) {
    return intl.formatMessage(messages.numberMalformed);
  }
  if (value < rule.min || value > rule.max) {
    return intl.formatMessage(messages.numberOutOfRange, {
      min: rule.min,
      max: rule.max,
    });
  }
  return undefined;
}

/** Validates the text of a number field. Read its value with parseDecimal. */
export function createNumberSchema(rule: NumberRule) {
  return string().test('number', (text, context) => {
    const message = getNumberError(text ?? '', rule);
    return message === undefined || context.createError({message});
  });
}

export function createNameSchema() {
  return string()
    .trim()
    .required(intl.formatMessage(messages.nameRequired))
    .max(
      MAX_NAME_LENGTH,
      intl.formatMessage(messages.nameTooLong, {max: MAX_NAME_LENGTH}),
    );
}
