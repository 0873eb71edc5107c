import {
  concatTransformationMatrix,
  popGraphicsState,
  pushGraphicsState,
  type PDFDocument,
  type PDFImage,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type {Box} from '../../domain/scout/markup/Mark';
import {readOrientation, type Orientation} from './orientation';

type Matrix = [number, number, number, number, number, number];

/** Each maps the unit square of the stored image onto that of the upright image, with y pointing up. */
const UPRIGHT_MATRICES: Record<Orientation, Matrix> = {
  1: [1, 0, 0, 1, 0, 0],
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, -1, -1, 0, 1, 1],
  6: [0, -1, 1, 0, 0, 1],
  7: [0, 1, 1, 0, 0, 0],
  8: [0, 1, -1, 0, 1, 0],
};

interface OrientedImage {
  image: PDFImage;
  orientation: Orientation;
}

export async function embedOrientedJpeg(
  pdf: PDFDocument,
  jpeg: Uint8Array,
): Promise<OrientedImage> {
  return {image: await pdf.embedJpg(jpeg), orientation: readOrientation(jpeg)};
}

/** Fills box, whose x and y are its lower left corner. PDF viewers ignore EXIF. */
export function drawUprightImage(
  page: PDFPage,
  {image, orientation}: OrientedImage,
  box: Box,
): void {
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(box.width, 0, 0, box.height, box.x, box.y),
    concatTransformationMatrix(...UPRIGHT_MATRICES[orientation]),
  );
  page.drawImage(image, {x: 0, y: 0, width: 1, height: 1});
  page.pushOperators(popGraphicsState());
}
