import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('forms', {
  closeForm: 'Close form',
  discardTitle: 'Discard changes?',
  discardMessage: 'What you entered here hasn’t been saved.',
  discard: 'Discard',
  fixErrors: 'Some fields need correcting',
  nameRequired: 'Enter a name',
  nameTooLong: 'Use at most {max} characters',
  numberRequired: 'Enter a number',
  numberMalformed: 'Use a number, such as 12 or 3.5',
  numberNotInteger: 'Use a whole number, digits only',
  numberOutOfRange: 'Use {min} to {max}',
  addressInvalid:
    'Use universe/address, such as 2/5. Addresses run from 1 to 512, and universes from 1 to 63999.',
});
