import {buffer} from 'node:stream/consumers';
import {
  getDocument,
  OPS,
  Util,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type {Drawings} from './readPdfPictures';

// Reads a PDF from standard input, and prints its pictures and stroked paths as JSON.

const QUADRANT_CENTERS = [
  [0.25, 0.75],
  [0.75, 0.75],
  [0.25, 0.25],
  [0.75, 0.25],
];

interface DecodedImage {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

function describePicture(
  {width, height, data}: DecodedImage,
  matrix: number[],
) {
  const [left, bottom, right, top] = Util.getAxialAlignedBoundingBox(
    [0, 0, 1, 1],
    matrix,
  );
  const quadrantColors = QUADRANT_CENTERS.map(([x, y]) => {
    const pagePoint = [left + x * (right - left), bottom + y * (top - bottom)];
    const [imageX, imageY] = Util.applyInverseTransform(pagePoint, matrix);
    const pixelIndex =
      Math.floor((1 - imageY) * height) * width + Math.floor(imageX * width);
    const offset = (pixelIndex * data.length) / (width * height);
    return [...data.subarray(offset, offset + 3)];
  });
  return {left, bottom, right, top, quadrantColors};
}

async function collectDrawings(
  page: PDFPageProxy,
  {pictures, strokes}: Drawings,
) {
  const {pageNumber} = page;
  const {fnArray, argsArray} = await page.getOperatorList();
  let state = {matrix: [1, 0, 0, 1, 0, 0], color: [0, 0, 0]};
  const savedStates: (typeof state)[] = [];
  for (const [index, operator] of fnArray.entries()) {
    const operands = argsArray[index];
    if (operator === OPS.save) {
      savedStates.push({...state});
    } else if (operator === OPS.restore) {
      state = savedStates.pop()!;
    } else if (operator === OPS.transform) {
      state.matrix = Util.transform(state.matrix, operands);
    } else if (operator === OPS.setStrokeRGBColor) {
      state.color = [...operands];
    } else if (operator === OPS.paintImageXObject) {
      const objects = operands[0].startsWith('g_')
        ? page.commonObjs
        : page.objs;
      const image = await new Promise<DecodedImage>(resolve =>
        objects.get(operands[0], resolve),
      );
      pictures.push({pageNumber, ...describePicture(image, state.matrix)});
    } else if (
      operator === OPS.constructPath &&
      fnArray[index + 1] === OPS.stroke
    ) {
      const [, coordinates] = operands;
      const points = Array.from(
        {length: coordinates.length / 2},
        (_, pointIndex) =>
          Util.applyTransform(coordinates.slice(2 * pointIndex), state.matrix),
      );
      strokes.push({pageNumber, color: state.color, points});
    }
  }
}

async function printDrawings() {
  const pdf = await getDocument({
    data: new Uint8Array(await buffer(process.stdin)),
  }).promise;
  const drawings: Drawings = {pictures: [], strokes: []};
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    await collectDrawings(await pdf.getPage(pageNumber), drawings);
  }
  console.log(JSON.stringify(drawings));
}

printDrawings();
