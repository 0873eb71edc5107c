import {string} from 'yup';
import {parseAddress} from '../../domain/patch/address';
import {intl} from '../../helpers/intl';
import {messages} from './messages';

/** Validates the text of a DMX address field. Read its value with parseAddress. */
export function createAddressSchema({isOptional = false} = {}) {
  return string().test(
    'address',
    intl.formatMessage(messages.addressInvalid),
    (text = '') =>
      (isOptional && text.trim() === '') || parseAddress(text) !== null,
  );
}
