import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('shows', {
  title: 'Shows',
  search: 'Search shows',
  current: 'Current',
  emptyTitle: 'No shows yet',
  emptyMessage:
    'Import an MVR, a showfile or a patch list, or create a show and patch it here.',
});
