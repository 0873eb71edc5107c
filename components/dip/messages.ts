import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('dipSwitchBlock', {
  on: 'ON',
  switch: 'Switch {switchNumber}',
  pattern: 'DIP switches on: {switchNumbers}',
});
