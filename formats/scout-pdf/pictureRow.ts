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
import type {MarkupSurface} from '../../domain/scout/markup/surface';
import {inks} from '../pdf/inks';
import {wrapText} from '../pdf/text';
import {type PageFlow, type Printable} from './PageFlow';

/** Two pictures and a heading fit on a page. */
const MAX_PICTURE_HEIGHT = 330;
/** A picture shrinks this far before it moves to the next page. */
const MIN_PICTURE_SCALE = 0.65;
const PICTURE_GAP = 14;
const CAPTION_LINE_HEIGHT = 12;
const CAPTION_TOP_MARGIN = 4;

export interface Picture {
  aspectRatio: number;
  caption: string;
  markup: Mark[];
  createSurface(width: number): MarkupSurface | null;
  draw(box: Box): Promise<void>;
}

function drawMarkup(flow: PageFlow, picture: Picture, box: Box) {
  const surface = picture.createSurface(box.width);
  if (!surface) {
    return;
  }
  const {x, y, width, height} = flow.convertToPdfBox(box);
  flow.page.pushOperators(
    pushGraphicsState(),
    rectangle(x, y, width, height),
    clip(),
    endPath(),
  );
  flow.drawPaths(createStrokePaths(picture.markup, surface), box);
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
  const captions = pictures.map(({caption}) =>
    wrapText(caption, captionStyle, maxWidth),
  );
  const captionHeight =
    CAPTION_TOP_MARGIN +
    Math.max(...captions.map(lines => lines.length)) * CAPTION_LINE_HEIGHT;
  const fullHeight = Math.min(
    MAX_PICTURE_HEIGHT,
    Math.max(...pictures.map(({aspectRatio}) => maxWidth / aspectRatio)),
  );

  return {
    minHeight: fullHeight * MIN_PICTURE_SCALE + captionHeight,
    async print() {
      const height = Math.min(fullHeight, flow.bottom - flow.y - captionHeight);
      for (const [index, picture] of pictures.entries()) {
        const x = flow.left + index * (maxWidth + PICTURE_GAP);
        const box = {
          ...fitAspectRatio(picture.aspectRatio, {width: maxWidth, height}),
          x,
          y: flow.y,
        };
        await picture.draw(box);
        drawMarkup(flow, picture, box);
        const captionTop = box.y + box.height + CAPTION_TOP_MARGIN;
        captions[index].forEach((line, lineIndex) =>
          flow.drawLabel(line, {
            ...captionStyle,
            x,
            y: captionTop + (lineIndex + 0.5) * CAPTION_LINE_HEIGHT,
          }),
        );
      }
      flow.y += height + captionHeight;
    },
  };
}
