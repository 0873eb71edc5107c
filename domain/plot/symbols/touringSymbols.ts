import {drawBox, drawCircle, drawRoundedBox, drawRow} from './artwork';
import {defineSymbols, FIXTURE_FIELDS} from './SymbolDefinition';

function drawYoke(headWidth: number, armWidth: number, armLength: number) {
  return drawRow(2, headWidth + armWidth, x => drawBox(armWidth, armLength, x));
}

// The dashed circle of a moving light is the clearance that it needs.
export const TOURING_SYMBOLS = defineSymbols(
  {category: 'touring', ...FIXTURE_FIELDS},
  [
    {
      id: 'movingProfile',
      name: 'Moving profile',
      keywords: 'mover head spot',
      unitNumberY: -15,
      artwork: {
        dashed: drawCircle(330),
        body:
          'M-125-240H125L170-140V120L115 250H-115L-170 120V-140z' +
          drawYoke(340, 70, 220),
        detail: 'M-136 200H136',
      },
    },
    {
      id: 'largeMovingProfile',
      name: 'Large moving profile',
      keywords: 'mover head spot',
      unitNumberY: -20,
      artwork: {
        dashed: drawCircle(400),
        body:
          'M-135-300H135L185-170V140L125 330H-125L-185 140V-170z' +
          drawYoke(370, 70, 260),
        detail: 'M-141 280H141M-157 230H157',
      },
    },
    {
      id: 'movingWash',
      name: 'Moving wash',
      keywords: 'mover head led',
      unitNumberY: -5,
      artwork: {
        dashed: drawCircle(230),
        body: 'M-125 135V-15a125 125 0 0 1 250 0V135z' + drawYoke(250, 40, 130),
        detail: 'M-125 100H125',
      },
    },
    {
      id: 'movingBeam',
      name: 'Moving beam',
      keywords: 'mover head hybrid',
      unitNumberY: -20,
      artwork: {
        dashed: drawCircle(280),
        body:
          'M-70-210H70L130-100V100L90 190q-90 70-180 0L-130 100V-100z' +
          drawYoke(260, 55, 180),
      },
    },
    {
      id: 'ledPar',
      name: 'LED PAR',
      keywords: 'wash uplighter rgb',
      unitNumberY: -35,
      artwork: {
        body: 'M-105 130V-70l50-60h110l50 60V130z',
        solid: drawRow(3, 60, x => drawCircle(19, x, 88)),
      },
    },
    {
      id: 'ledBatten',
      name: 'LED batten',
      keywords: 'bar strip cyc',
      artwork: {
        body: drawBox(1760, 165),
        detail: drawRow(12, 142, x => drawCircle(42, x)),
      },
    },
    {
      id: 'tiltingBar',
      name: 'Tilting bar',
      keywords: 'moving batten pixel',
      artwork: {
        dashed: drawBox(1060, 300),
        body: drawBox(1000, 130),
        detail: drawRow(10, 96, x => drawBox(60, 60, x)),
      },
    },
    {
      id: 'strobe',
      name: 'Strobe',
      artwork: {
        body: drawBox(390, 155),
        solid: 'M-150 15L20-50L5-5L150-15L-20 50L-5 5z',
      },
    },
    {
      id: 'blinder2',
      name: '2-cell blinder',
      keywords: 'audience',
      artwork: {
        body: drawRoundedBox(420, 210, 30),
        detail: drawRow(2, 195, x => drawCircle(72, x)),
      },
    },
    {
      id: 'blinder4',
      name: '4-cell blinder',
      keywords: 'audience',
      artwork: {
        body: drawRoundedBox(420, 420, 30),
        detail: drawRow(2, 195, y =>
          drawRow(2, 195, x => drawCircle(72, x, y)),
        ),
      },
    },
    {
      id: 'hazer',
      name: 'Hazer',
      keywords: 'smoke fog atmosphere',
      unitNumberY: -120,
      artwork: {
        body: drawBox(180, 600, 0, -42) + drawBox(80, 85, 0, 300),
        detail: drawRow(3, 60, y => `M-55 ${y + 130}q27-35 55 0t55 0`),
      },
    },
    {
      id: 'mirrorBall',
      name: 'Mirror ball',
      keywords: 'disco',
      artwork: {
        body: drawCircle(250),
        detail:
          'M-250 0H250M-216-125H216M-216 125H216M0-250V250M0-250q-240 250 0 500M0-250q240 250 0 500',
      },
    },
  ],
);
