import chunk from 'lodash-es/chunk';
import range from 'lodash-es/range';
import {createContext} from './canvas';

type Context = CanvasRenderingContext2D;
/** A color, or the colors of a vertical gradient. */
type Paint = string | [string, string];

const PIXELS_PER_UNIT = 3;

/** coordinates alternate x and y. */
function fillPolygon(context: Context, paint: Paint, coordinates: number[]) {
  const points = chunk(coordinates, 2);
  if (typeof paint === 'string') {
    context.fillStyle = paint;
  } else {
    const ys = points.map(([, y]) => y);
    const gradient = context.createLinearGradient(
      0,
      Math.min(...ys),
      0,
      Math.max(...ys),
    );
    paint.forEach((color, index) => gradient.addColorStop(index, color));
    context.fillStyle = gradient;
  }
  context.beginPath();
  points.forEach(([x, y]) => context.lineTo(x, y));
  context.fill();
}

function fillBox(
  context: Context,
  paint: Paint,
  [x, y, width, height]: number[],
) {
  const [right, bottom] = [x + width, y + height];
  fillPolygon(context, paint, [x, y, right, y, right, bottom, x, bottom]);
}

function drawBricks(context: Context, hue: string, height: number) {
  fillBox(context, `hsl(${hue} 19%)`, [0, 0, 400, height]);
  for (const row of range(height / 8)) {
    for (const column of range(-1, 20)) {
      const lightness = 27 + 4 * Math.sin(row * 12.9 + column * column * 7.3);
      const x = column * 22 + (row % 2) * 11;
      fillBox(context, `hsl(${hue} ${lightness}%)`, [x, row * 8, 21, 7]);
    }
  }
}

function drawWindow(context: Context, glass: Paint, box: number[]) {
  const [x, y, width, height] = box;
  fillBox(context, '#1d1b1a', [x - 3, y - 3, width + 6, height + 6]);
  fillBox(context, glass, box);
  for (const third of [1 / 3, 2 / 3]) {
    fillBox(context, '#2a2725', [x + width * third - 1, y, 2, height]);
    fillBox(context, '#2a2725', [x, y + height * third - 1, width, 2]);
  }
  fillBox(context, '#a89f92', [x - 6, y + height + 3, width + 12, 4]);
}

const SKY: Paint = ['#a9cdf0', '#f6f3e7'];
const SUNLIGHT: Paint = ['#ffe9bb66', '#ffe9bb11'];

function drawKitchen(context: Context) {
  drawBricks(context, '16 30%', 192);
  fillBox(context, ['#3a2a1e', '#6a4a30'], [0, 192, 400, 76]);
  for (const x of range(0, 420, 20)) {
    const nearX = 200 + (x - 200) * 1.9;
    fillPolygon(context, '#0004', [x, 192, nearX, 268, nearX + 1.5, 268]);
  }
  fillBox(context, '#201812', [0, 0, 400, 14]);
  for (const x of [50, 180]) {
    drawWindow(context, SKY, [x, 40, 88, 116]);
    fillPolygon(context, SUNLIGHT, [
      x + 8,
      198,
      x + 96,
      198,
      x + 160,
      268,
      x + 44,
      268,
    ]);
  }
  fillBox(context, ['#2f4544', '#1c2b2b'], [300, 148, 100, 62]);
  fillBox(context, '#d6d0c4', [296, 142, 104, 7]);
  fillBox(context, '#0006', [349, 152, 1.5, 54]);
  fillBox(context, '#8a6a48', [312, 96, 88, 4]);
  range(320, 392, 17).forEach(x =>
    fillBox(context, '#cfc8ba', [x, 82, 10, 14]),
  );
  fillBox(context, '#111', [339, 14, 1.5, 36]);
  fillPolygon(
    context,
    ['#ffd58a55', '#ffd58a00'],
    [324, 64, 356, 64, 392, 142, 288, 142],
  );
  fillPolygon(context, '#15171a', [334, 48, 346, 48, 357, 65, 323, 65]);
}

function drawStairwell(context: Context) {
  fillBox(context, ['#7d8683', '#2b3031'], [0, 0, 300, 400]);
  drawWindow(context, SKY, [112, 44, 76, 108]);
  fillPolygon(context, ['#565e5d', '#1b1f20'], [0, 0, 84, 20, 84, 190, 0, 400]);
  fillPolygon(
    context,
    ['#69716f', '#24292a'],
    [300, 0, 216, 20, 216, 190, 300, 400],
  );
  for (const step of range(10)) {
    const y = 190 + step * 12 + step * step;
    const inset = 84 - (y - 190) * 0.4;
    const width = 300 - 2 * inset;
    fillBox(context, ['#2d2823', '#453c33'], [inset, y, width, 13 + 2 * step]);
    fillBox(context, '#a8987f', [inset, y, width, 2 + step / 2]);
  }
  fillPolygon(context, '#14100d', [88, 140, 91, 140, 12, 306, 2, 306]);
  fillPolygon(context, SUNLIGHT, [112, 152, 188, 152, 270, 360, 140, 360]);
}

function drawPanel(context: Context) {
  drawBricks(context, '205 6%', 268);
  [130, 156, 182].forEach(x => fillBox(context, '#8b9196', [x, 0, 8, 44]));
  fillBox(context, '#0005', [106, 46, 132, 190]);
  fillBox(context, ['#b4babd', '#7d8488'], [100, 40, 132, 190]);
  fillBox(context, '#23272a', [118, 84, 96, 132]);
  for (const y of range(92, 208, 13)) {
    for (const x of [126, 170]) {
      fillBox(context, '#0d0e10', [x, y, 36, 10]);
      fillBox(context, '#d9dcdf', [x + 6, y + 2, 9, 6]);
    }
  }
  fillPolygon(context, '#f2c21b', [166, 50, 181, 76, 151, 76]);
  fillPolygon(
    context,
    '#111',
    [168, 57, 161, 68, 166, 68, 164, 75, 171, 65, 166, 65],
  );
  fillBox(context, '#8b9196', [232, 130, 40, 8]);
  fillBox(context, ['#9aa1a5', '#666d71'], [270, 100, 92, 84]);
  ['#2f9e55', '#e8e8e8', '#16171a', '#c9372c', '#2b68c9'].forEach(
    (color, index) => {
      fillBox(context, '#101113', [280 + index * 17, 180, 5, 88]);
      fillBox(context, color, [277 + index * 17, 160, 11, 36]);
    },
  );
}

function drawStreet(context: Context) {
  drawBricks(context, '14 42%', 224);
  fillBox(context, ['#5d9bdc', '#dbe8f0'], [316, 0, 84, 224]);
  fillPolygon(
    context,
    '#8794a3',
    [316, 120, 356, 120, 356, 150, 400, 150, 400, 224, 316, 224],
  );
  for (const x of [26, 124, 222]) {
    drawWindow(context, ['#86aed3', '#32475c'], [x, 18, 66, 78]);
  }
  fillBox(context, '#a89f92', [0, 118, 316, 6]);
  drawWindow(context, ['#5b7891', '#25313d'], [26, 142, 66, 52]);
  fillBox(context, '#22403a', [132, 146, 38, 78]);
  fillBox(context, '#79828a', [204, 140, 92, 84]);
  range(146, 224, 6).forEach(y => fillBox(context, '#0004', [204, y, 92, 1]));
  fillBox(context, '#8f8c86', [0, 224, 400, 12]);
  fillBox(context, ['#3d3f44', '#2b2c30'], [0, 236, 400, 32]);
}

const LOCATIONS = {
  kitchen: {width: 400, height: 268, draw: drawKitchen},
  stairwell: {width: 300, height: 400, draw: drawStairwell},
  panel: {width: 400, height: 268, draw: drawPanel},
  street: {width: 400, height: 268, draw: drawStreet},
};

export type LocationName = keyof typeof LOCATIONS;

/** Draws a picture that stands in for a photo. */
export function drawLocation(name: LocationName): HTMLCanvasElement {
  const {width, height, draw} = LOCATIONS[name];
  const context = createContext({
    width: width * PIXELS_PER_UNIT,
    height: height * PIXELS_PER_UNIT,
  });
  context.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
  draw(context);
  return context.canvas;
}
