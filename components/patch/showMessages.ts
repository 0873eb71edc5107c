import {defineScopedMessages} from '../../helpers/intl';

export const showMessages = defineScopedMessages('showActions', {
  makeCurrent: 'Make current show',
  makeCurrentHint: 'The viewer and the console use the current show',
  madeCurrent: '“{name}” is now the current show',
  details: 'Show details',
  detailsHint: 'Venue, designer and revision for the paperwork',
  venue: 'Venue',
  designer: 'Designer',
  revision: 'Revision',
  copyName: '{name} copy',
  duplicating: 'Duplicating the show',
  duplicateFailed: 'Couldn’t duplicate the show',
  duplicated: 'Created “{name}”',
});
