import {Platform} from 'react-native';
import {parseDecimal} from '../../domain/text/parseDecimal';
import {defineScopedMessages, intl} from '../../helpers/intl';
import {getNumberError, type NumberRule} from './schemas';

/** "1,535" is 1535 on a datasheet, and 1.535 with a decimal comma. */
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2}(,\d{3})+$/;

/** The decimal keypad of iOS has no minus key. */
export const SIGNED_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const messages = defineScopedMessages('numberField', {
  ambiguousComma: 'For {digits}, leave out the comma',
});

/** Exactly one of value and error is set, unless an optional field is empty. */
export interface NumberField {
  value: number | null;
  error?: string;
}

/** Reads a field whose result is shown as the user types. */
export function readNumberField(text: string, rule: NumberRule): NumberField {
  const digits = text.replace(/\D/g, '');
  const isAmbiguous =
    AMBIGUOUS_COMMA_PATTERN.test(text.trim()) && Number(digits) <= rule.max;
  const error = isAmbiguous
    ? intl.formatMessage(messages.ambiguousComma, {digits})
    : getNumberError(text, rule);
  return {value: error ? null : parseDecimal(text), error};
}
