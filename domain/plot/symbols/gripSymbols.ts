import {
  drawBox,
  drawCircle,
  drawRays,
  drawRoundedBox,
  drawRow,
} from './artwork';
import {defineSymbols, type SymbolSource} from './SymbolDefinition';

const MILLIMETERS_PER_FOOT = 304.8;

function defineFrame(sideFeet: number): SymbolSource {
  const side = sideFeet * MILLIMETERS_PER_FOOT;
  return {
    id: `frame${sideFeet}`,
    name: `${sideFeet} × ${sideFeet} diffusion`,
    keywords: `frame silk grid cloth ${sideFeet}x${sideFeet}`,
    artwork: {
      dashed: drawBox(side, 60),
      solid: drawRow(2, side - 100, x => drawBox(100, 100, x)),
    },
  };
}

function defineOverhead(sideFeet: number): SymbolSource {
  const side = sideFeet * MILLIMETERS_PER_FOOT;
  return {
    id: `overhead${sideFeet}`,
    name: `${sideFeet} × ${sideFeet} overhead`,
    keywords: `frame butterfly silk diffusion ${sideFeet}x${sideFeet}`,
    artwork: {dashed: drawBox(side, side) + drawBox(side - 200, side - 200)},
  };
}

export const GRIP_SYMBOLS = defineSymbols({category: 'grip'}, [
  {
    id: 'camera',
    name: 'Camera',
    artwork: {
      dashed: 'M-130 370L-400 900M130 370L400 900',
      body: drawRoundedBox(260, 400, 30) + 'M-55 200H55L130 370H-130z',
      detail: drawBox(70, 240),
    },
  },
  {
    id: 'actor',
    name: 'Actor',
    keywords: 'person talent performer',
    artwork: {
      body: drawCircle(230),
      detail: drawCircle(110),
      solid: 'M-85 214H85L0 360z',
    },
  },
  ...[4, 6, 8, 12].map(defineFrame),
  ...[12, 20].map(defineOverhead),
  {
    id: 'bounce',
    name: 'Bounce',
    keywords: 'poly board reflector',
    artwork: {
      body: drawBox(1220, 60),
      detail: 'M-240 330L0 50L240 330M130 300L240 330L228 215',
    },
  },
  {
    id: 'flag',
    name: 'Flag 24 × 36',
    keywords: 'cutter solid',
    artwork: {solid: drawBox(914, 55)},
  },
  {
    id: 'floppy',
    name: 'Floppy 4 × 4',
    keywords: 'flag negative fill solid',
    artwork: {solid: drawBox(1220, 90)},
  },
  {
    id: 'net',
    name: 'Net',
    keywords: 'scrim single double',
    artwork: {
      body: drawBox(914, 80),
      detail: drawRow(9, 98, x => `M${x - 35} 40l70-80`),
    },
  },
  {
    id: 'stand',
    name: 'Stand',
    keywords: 'c-stand combo tripod boom',
    artwork: {body: drawCircle(45) + drawRays(3, 45, 420)},
  },
  {
    id: 'dolly',
    name: 'Dolly',
    artwork: {
      body: drawRoundedBox(560, 1000, 60),
      solid: drawRow(2, 660, y => drawRow(2, 640, x => drawBox(80, 220, x, y))),
    },
  },
  {
    id: 'lift',
    name: 'Boom lift',
    keywords: 'condor cherry picker',
    artwork: {
      body:
        drawRoundedBox(1700, 2800, 150) +
        drawBox(300, 2600, 0, 2700) +
        drawBox(1800, 800, 0, 4400),
      detail: drawCircle(550) + 'M-150 0V1400M150 0V1400',
      solid: drawRow(2, 1900, y =>
        drawRow(2, 2000, x => drawBox(300, 800, x, y)),
      ),
    },
  },
  {
    id: 'sun',
    name: 'Sun',
    artwork: {body: drawCircle(240), detail: drawRays(12, 320, 500)},
  },
]);
