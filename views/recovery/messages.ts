import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('recovery', {
  title: 'Couldn’t open your data',
  unreadable:
    'Nothing has been changed or deleted. Free some storage or restart the device, then try again.',
  damaged:
    '{count, plural, one {One saved item is} other {# saved items are}} damaged. Nothing has been changed or deleted, and the rest of your work can still be opened.',
  newerFormat:
    'It was saved by a newer version of Trimheight. Update the app to open it. Nothing has been changed or deleted.',
  openUndamaged: 'Open the rest',
  shareCopy: 'Share a copy of the data',
  shareFailed: 'Couldn’t share the data. {reason}',
  copyFileName: 'Trimheight data.json',
  writeFailedTitle: 'Your latest changes aren’t saved',
  writeFailedMessage:
    'Free some storage and keep the app open. It keeps trying.',
});
