import {defineScopedMessages} from '../helpers/intl';

export const messages = defineScopedMessages('components', {
  clearSearch: 'Clear search',
  rowActions: 'Actions for {name}',
});
