import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('pdf', {
  label: 'PDF pages',
  failedTitle: 'Couldn’t show this PDF',
  failedMessage: 'Try again, or open it in another app. {reason}',
  passwordMessage: 'It’s protected by a password. Open it in another app.',
  damagedMessage: 'The file is damaged or incomplete. Ask for it again.',
});
