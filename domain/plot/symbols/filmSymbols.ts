import {
  drawBox,
  drawCircle,
  drawRays,
  drawRoundedBox,
  drawRow,
} from './artwork';
import {
  defineSymbols,
  FIXTURE_FIELDS,
  type SymbolArtwork,
} from './SymbolDefinition';

/** A square head with barn doors. */
function drawHardSource(size: number): SymbolArtwork {
  const half = size / 2;
  const doorX = size * 0.36;
  return {
    body:
      drawRoundedBox(size, size, size / 8) +
      `M${-doorX} ${half}l${-size / 4} ${half}M${doorX} ${half}l${size / 4} ${half}`,
    detail: `M${-doorX} ${half}q${doorX} ${size / 4} ${2 * doorX} 0`,
  };
}

/** A box with ticks on its emitting face. */
function drawPanel(width: number, length: number): SymbolArtwork {
  return {
    body: drawBox(width, length),
    detail: drawRow(5, width / 5, x => `M${x} ${length / 2 + 30}v70`),
  };
}

export const FILM_SYMBOLS = defineSymbols(
  {category: 'film', ...FIXTURE_FIELDS},
  [
    {
      id: 'smallHardLight',
      name: 'Small Fresnel',
      keywords: 'tungsten 650 1k baby hard',
      unitNumberY: 0,
      artwork: drawHardSource(230),
    },
    {
      id: 'hardLight',
      name: 'Studio Fresnel',
      keywords: 'tungsten 2k 5k junior led hard',
      unitNumberY: 0,
      artwork: drawHardSource(340),
    },
    {
      id: 'hmi',
      name: 'HMI',
      keywords: 'daylight m18 m40 hard',
      unitNumberY: 20,
      artwork: {...drawHardSource(420), solid: drawBox(300, 50, 0, -165)},
    },
    {
      id: 'largeHmi',
      name: 'Large HMI',
      keywords: 'daylight 9k 12k 18k hard',
      unitNumberY: 20,
      artwork: {...drawHardSource(780), solid: drawBox(560, 80, 0, -310)},
    },
    {
      id: 'pointSourceLed',
      name: 'Point-source LED',
      keywords: 'cob monolight 600d',
      unitNumberY: 0,
      artwork: {body: drawBox(155, 310) + 'M-50 155H50L110 310H-110z'},
    },
    {
      id: 'softPanel',
      name: 'Soft panel',
      keywords: 'led skypanel 2x1',
      artwork: drawPanel(690, 135),
    },
    {
      id: 'largeSoftPanel',
      name: 'Large soft panel',
      keywords: 'led skypanel 360',
      artwork: drawPanel(1330, 185),
    },
    {
      id: 'ledMat',
      name: 'LED mat',
      keywords: 'litemat flexible overhead',
      unitNumberY: 0,
      artwork: {body: drawBox(1015, 535), detail: drawBox(895, 415)},
    },
    {
      id: 'pixelTube',
      name: 'Pixel tube',
      keywords: 'led titan fluorescent',
      artwork: {
        body: drawBox(1035, 42),
        solid: drawRow(2, 975, x => drawBox(60, 42, x)),
      },
    },
    {
      id: 'softbox',
      name: 'Softbox',
      keywords: 'octa dome',
      unitNumberY: 400,
      artwork: {
        body: drawBox(180, 280) + 'M-90 140H90L450 620H-450z',
        detail: 'M-405 560H405',
      },
    },
    {
      id: 'lantern',
      name: 'Lantern',
      keywords: 'china ball space light',
      unitNumberY: 0,
      artwork: {body: drawCircle(330), detail: drawRays(12, 200, 330)},
    },
    {
      id: 'balloon',
      name: 'Balloon',
      keywords: 'helium moon',
      unitNumberY: 0,
      artwork: {
        body: drawCircle(1000),
        detail: drawCircle(300) + drawRays(8, 300, 1000),
      },
    },
    {
      id: 'bulb',
      name: 'Practical bulb',
      keywords: 'lamp',
      artwork: {body: drawCircle(90), detail: drawRays(8, 130, 210)},
    },
  ],
);
