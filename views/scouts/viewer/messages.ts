import {defineScopedMessages} from '../../../helpers/intl';

export const messages = defineScopedMessages('scouts.viewer', {
  position: '{number} of {count}',
  previous: 'Previous',
  next: 'Next',
  markup: 'Markup',
  markupHint: 'Two fingers zoom and pan',
  editCaption: 'Edit caption',
  caption: 'Caption',
  failedTitle: 'This can’t be shown',
  failedMessage:
    'The file is still syncing, is damaged, or is in a format that this device can’t read.',
});
