import {
  clip,
  endPath,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
} from '@cantoo/pdf-lib';
import {fitAspectRatio} from '../../domain/scout/fitSize';
import {createStrokePaths} from '../../domain/scout/markup/drawList';
import type {Box, Mark} from '../../domain/scout/markup/Mark';
import {createPictureSurface} from '../../domain/scout/markup/surface';
import {inks} from '../pdf/inks';
import {wrapText} from '../pdf/text';
import {type PageFlow, type Printable} from './PageFlow';

/** Two pictures and a heading fit on a page. */
const MAX_PICTURE_HEIGHT = 300;
const PICTURE_GAP = 14;
const CAPTION_LINE_HEIGHT = 12;
const CAPTION_TOP_MARGIN = 4;

export interface Picture {
  aspectRatio: number;
  caption: string;
  markup: Mark[];
  draw(box: Box): Promise<void>;
}

function drawMarkup(flow: PageFlow, markup: Mark[], box: Box) {
  const {x, y, width, height} = flow.convertToPdfBox(box);
  flow.page.pushOperators(
    pushGraphicsState(),
    rectangle(x, y, width, height),
    clip(),
    endPath(),
  );
  flow.drawPaths(createStrokePaths(markup, createPictureSurface(width)), box);
  flow.page.pushOperators(popGraphicsState());
}

/** Pictures side by side above their captions, all on one page. */
export function preparePictureRow(
  flow: PageFlow,
  pictures: Picture[],
): Printable {
  const captionStyle = {
    typeface: flow.pdf.regular,
    size: 9.5,
    color: inks.muted,
  };
  const maxWidth = (flow.width + PICTURE_GAP) / pictures.length - PICTURE_GAP;
  const cells = pictures.map((picture, index) => {
    const size = fitAspectRatio(picture.aspectRatio, {
      width: maxWidth,
      height: MAX_PICTURE_HEIGHT,
    });
    const captionLines = wrapText(picture.caption, captionStyle, maxWidth);
    return {
      picture,
      size,
      captionLines,
      x: flow.left + index * (maxWidth + PICTURE_GAP),
      height:
        size.height +
        CAPTION_TOP_MARGIN +
        captionLines.length * CAPTION_LINE_HEIGHT,
    };
  });
  const height = Math.max(...cells.map(cell => cell.height));

  return {
    minHeight: height,
    async print() {
      for (const {picture, size, captionLines, x} of cells) {
        const box = {...size, x, y: flow.y};
        await picture.draw(box);
        drawMarkup(flow, picture.markup, box);
        const captionTop = flow.y + size.height + CAPTION_TOP_MARGIN;
        captionLines.forEach((line, index) =>
          flow.drawLabel(line, {
            ...captionStyle,
            x,
            y: captionTop + (index + 0.5) * CAPTION_LINE_HEIGHT,
          }),
        );
      }
      flow.y += height;
    },
  };
}
