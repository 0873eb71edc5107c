import {defineScopedMessages} from '../../../helpers/intl';

export const layerMessages = defineScopedMessages('plotLayers', {
  add: 'Add layer',
  hide: 'Hide {name}',
  show: 'Show {name}',
  lock: 'Lock {name}',
  unlock: 'Unlock {name}',
  activate: 'Draw on this layer',
  activateDescription:
    'Otherwise each new item goes to the layer for its kind.',
  deactivate: 'Stop drawing on this layer',
  active: 'New items go here',
  moveSelection: 'Move the selection here',
  bringForward: 'Bring forward',
  sendBack: 'Send back',
  remove: 'Remove layer',
  removeDescription: 'Its items move to the next layer.',
});
