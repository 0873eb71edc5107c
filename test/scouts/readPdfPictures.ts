import round from 'lodash-es/round';
import {execFileSync} from 'node:child_process';
import path from 'node:path';

export interface Drawings {
  pictures: {
    pageNumber: number;
    left: number;
    bottom: number;
    right: number;
    top: number;
    quadrantColors: number[][];
  }[];
  strokes: {pageNumber: number; color: number[]; points: number[][]}[];
}

const COLOR_LETTERS: Record<string, string> = {
  '100': 'R',
  '010': 'G',
  '001': 'B',
  '111': 'W',
};

/** Reads a PDF with pdf.js, in its own process because Jest cannot load it. */
export function readPdfDrawings(bytes: Uint8Array): Drawings {
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'listPdfDrawings.mts')],
    {input: bytes, encoding: 'utf8'},
  );
  return JSON.parse(output.slice(output.indexOf('{"pictures"')));
}

/** Lists the pictures after the title page, as a reader sees them. */
export function readPdfPictures(bytes: Uint8Array) {
  const {pictures, strokes} = readPdfDrawings(bytes);
  return pictures
    .filter(picture => picture.pageNumber > 1)
    .map(({pageNumber, left, bottom, right, top, quadrantColors}) => ({
      bottom,
      top,
      aspectRatio: round((right - left) / (top - bottom), 3),
      /** The initials of the colors at top left, top right, bottom left and bottom right. */
      quadrants: quadrantColors
        .map(
          color =>
            COLOR_LETTERS[color.map(value => Math.round(value / 255)).join('')],
        )
        .join(''),
      /** Each point is a fraction of the width and of the height, from the top left corner. */
      strokes: strokes
        .filter(stroke => stroke.pageNumber === pageNumber)
        .map(({points}) =>
          points.map(([x, y]) => [
            round((x - left) / (right - left), 2),
            round((top - y) / (top - bottom), 2),
          ]),
        )
        .filter(points =>
          points.flat().every(fraction => fraction >= 0 && fraction <= 1),
        ),
    }));
}
