import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('plotEditor', {
  plot: 'Plot',
  canvas: 'Plot canvas',
  layers: 'Layers',
  layersHint: 'Tap a layer to rename or reorder it.',
  redo: 'Redo',
  historyCleared:
    'That was changed elsewhere since, so there is nothing more to undo.',
  zoomToFit: 'Zoom to fit',
  notToScale: 'Not to scale',
  emptyTitle: 'An empty plot',
  emptyMessage:
    'Draw a truss and hang symbols on it, or start from a picture of the plan.',
  emptyNetworkMessage:
    'Place consoles, switches and nodes with Symbol, then join them with Cable.',
  emptyPowerMessage:
    'Place a supply and its loads with Symbol, then join them with Cable.',
});
