import {drawBox, drawCircle, drawRow} from './artwork';
import {
  defineSymbols,
  FIXTURE_FIELDS,
  type SymbolSource,
} from './SymbolDefinition';

const PAR_BODY =
  'M-125 170V-85a125 125 0 0 1 250 0V170z' + drawBox(270, 40, 0, 190);
const FRESNEL_BODY =
  'M-140 105V-85q0-80 80-80h120q80 0 80 80V105z' + drawBox(210, 60, 0, 135);

/** A lamp housing, a narrow gate and a lens barrel that ends at frontY. */
function drawProfileBody(frontY: number, lensRadius: number): string {
  return (
    `M-65 30L-135-70V-165a135 135 0 0 1 270 0V-70L65 30L100 100` +
    `L${lensRadius} ${frontY}H${-lensRadius}L-100 100z`
  );
}

function defineProfile(
  id: string,
  name: string,
  artwork: SymbolSource['artwork'],
): SymbolSource {
  return {
    id,
    name,
    keywords: 'ellipsoidal ers leko spot',
    unitNumberY: -140,
    artwork: {body: drawProfileBody(300, 100), ...artwork},
  };
}

export const THEATRE_SYMBOLS = defineSymbols(
  {category: 'theatre', ...FIXTURE_FIELDS},
  [
    defineProfile('profile26', 'Profile 26°', {detail: 'M-100 100L100 300'}),
    defineProfile('profile19', 'Profile 19°', {
      detail: 'M-100 100L100 300M100 100L-100 300',
    }),
    defineProfile('profile36', 'Profile 36°', {}),
    defineProfile('profile50', 'Profile 50°', {
      detail: 'M-100 300L0 120L100 300',
    }),
    defineProfile('profile10', 'Profile 10°', {
      body: drawProfileBody(520, 150),
    }),
    defineProfile('profileZoom', 'Zoom profile', {
      detail: 'M-50 145H50L-50 255H50',
    }),
    defineProfile('ledProfile', 'LED profile', {
      body: 'M-70 40L-170-30V-275l60-60h220l60 60V-30L70 40L105 110V335H-105V110z',
      solid: drawRow(3, 62, x => drawCircle(22, x, 250)),
    }),
    {
      id: 'fresnel',
      name: 'Fresnel',
      keywords: 'wash',
      unitNumberY: -25,
      artwork: {body: FRESNEL_BODY},
    },
    {
      id: 'planoConvex',
      name: 'PC',
      keywords: 'plano pebble convex',
      unitNumberY: -25,
      artwork: {body: FRESNEL_BODY + 'M90 165q-90 110-180 0z'},
    },
    {
      id: 'par',
      name: 'PAR 64',
      keywords: 'can',
      unitNumberY: -50,
      artwork: {body: PAR_BODY, detail: 'M-70 170L0 90L70 170'},
    },
    {
      id: 'cyc',
      name: 'Cyc light',
      keywords: 'flood cyclorama groundrow',
      artwork: {
        body: drawBox(900, 300),
        detail: 'M-150-150V150M150-150V150M0 150V300M-50 240L0 300L50 240',
      },
    },
    {
      id: 'flood',
      name: 'Flood',
      keywords: 'scoop work light',
      unitNumberY: 10,
      artwork: {body: 'M-200 130L-110-130H110L200 130z'},
    },
    {
      id: 'striplight',
      name: 'Striplight',
      keywords: 'batten border',
      artwork: {
        body: drawBox(1830, 170),
        detail: drawRow(8, 203, x => `M${x} -85V85`),
      },
    },
    {
      id: 'followspot',
      name: 'Followspot',
      unitNumberY: -380,
      artwork: {
        body: 'M-200-650H200V-100H150V300H115V650H-115V300H-150V-100H-200z',
        detail: 'M-150-100H150M-115 300H115',
      },
    },
    {
      id: 'practical',
      name: 'Practical',
      keywords: 'lamp',
      unitNumberY: 30,
      artwork: {body: 'M0-190L180 130H-180z'},
    },
  ],
);
