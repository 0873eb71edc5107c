import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('dipSwitchBlock', {
  on: 'ON',
  pattern: 'DIP switches on: {switchNumbers}',
});
