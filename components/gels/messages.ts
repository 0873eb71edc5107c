import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('gels', {
  search: 'Name or number',
  remove: 'Remove {name}',
  stops: '{stops, plural, one {# stop} other {# stops}}',
  miredShift: '{shift} mired',
  blue: 'CTB',
  orange: 'CTO',
  straw: 'CTS',
  orangeNeutral: 'CTO with ND',
  plusGreen: 'Plus green',
  minusGreen: 'Minus green',
  neutral: 'ND',
  diffusion: 'Diffusion',
  scrim: 'Scrim',
  custom: 'Custom',
});
