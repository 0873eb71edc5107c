import {drawBox, drawCircle, drawRoundedBox, drawRow} from './artwork';
import {defineSymbols} from './SymbolDefinition';

/** Exceeds the thickness of a wall, so that the mask cuts through it. */
const OPENING_DEPTH = 150;

export const SET_SYMBOLS = defineSymbols({category: 'set'}, [
  {
    id: 'flat',
    name: 'Wall flat',
    keywords: 'scenery',
    artwork: {solid: drawBox(2440, 100)},
  },
  {
    id: 'door',
    name: 'Door',
    mount: 'wall',
    artwork: {
      mask: drawBox(900, OPENING_DEPTH),
      body: drawBox(40, 900, -430, 450),
      detail: 'M450 0A900 900 0 0 1-410 899',
    },
  },
  {
    id: 'mirroredDoor',
    name: 'Door, other hand',
    mount: 'wall',
    artwork: {
      mask: drawBox(900, OPENING_DEPTH),
      body: drawBox(40, 900, 430, 450),
      detail: 'M-450 0A900 900 0 0 0 410 899',
    },
  },
  {
    id: 'window',
    name: 'Window',
    mount: 'wall',
    artwork: {
      mask: drawBox(1200, OPENING_DEPTH),
      detail: drawBox(1200, 100) + 'M-600 0H600',
    },
  },
  {
    id: 'opening',
    name: 'Opening',
    keywords: 'arch doorway',
    mount: 'wall',
    artwork: {mask: drawBox(1000, OPENING_DEPTH), dashed: drawBox(1000, 100)},
  },
  {
    id: 'table',
    name: 'Table',
    keywords: 'desk',
    artwork: {body: drawRoundedBox(1600, 900, 40)},
  },
  {id: 'roundTable', name: 'Round table', artwork: {body: drawCircle(600)}},
  {
    id: 'chair',
    name: 'Chair',
    artwork: {body: drawRoundedBox(460, 480, 70), detail: 'M-230-130H230'},
  },
  {
    id: 'sofa',
    name: 'Sofa',
    keywords: 'couch',
    artwork: {
      body: drawRoundedBox(2000, 900, 90),
      detail: 'M-800 450V-230H800V450M0-230V450',
    },
  },
  {
    id: 'bed',
    name: 'Bed',
    artwork: {
      body: drawRoundedBox(1500, 2000, 50),
      detail:
        drawRow(2, 680, x => drawBox(560, 320, x, -740)) + 'M-750-450H750',
    },
  },
  {
    id: 'cabinet',
    name: 'Cabinet',
    keywords: 'furniture storage box',
    artwork: {body: drawBox(1000, 500), detail: 'M-500 190H500'},
  },
  {
    id: 'riser',
    name: 'Riser',
    keywords: 'deck rostrum platform',
    artwork: {
      body: drawBox(2000, 1000),
      detail: 'M-1000-500L1000 500M1000-500L-1000 500',
    },
  },
  {
    id: 'stairs',
    name: 'Stairs',
    keywords: 'treads steps',
    artwork: {
      body: drawBox(1000, 1120),
      detail: drawRow(3, 280, y => `M-500 ${y}H500`),
    },
  },
  {
    id: 'drape',
    name: 'Drape',
    keywords: 'curtain leg masking tab',
    artwork: {detail: 'M-1000 0q62.5-120 125 0' + 't125 0'.repeat(15)},
  },
  {
    id: 'hoist',
    name: 'Hoist',
    keywords: 'motor rigging point',
    artwork: {
      body: drawCircle(170),
      solid: 'M0 0V-170A170 170 0 0 1 170 0zM0 0V170A170 170 0 0 1-170 0z',
    },
  },
  {
    id: 'north',
    name: 'North arrow',
    keywords: 'compass',
    artwork: {
      detail: drawCircle(400) + 'M-80-480V-700L80-480V-700',
      solid: 'M0-400L180 280L0 150L-180 280z',
    },
  },
]);
