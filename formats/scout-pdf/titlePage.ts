import {formatLongDate} from '../../domain/scout/dates';
import {fitAspectRatio} from '../../domain/scout/fitSize';
import type {MediaBlock, Scout} from '../../domain/scout/records';
import {formatCoordinates} from '../../domain/scout/sun/parseCoordinates';
import {inks} from '../pdf/inks';
import {truncateText} from '../pdf/text';
import {type PageFlow} from './PageFlow';
import type {PhotoPainter} from './photoPainter';

const MAX_COVER_HEIGHT = 350;
const MAX_TITLE_LINE_COUNT = 3;
const MAX_LOCATION_LINE_COUNT = 2;
const CONTENTS_ROW_HEIGHT = 22;
const CONTENTS_COLUMN_GAP = 24;
const PAGE_NUMBER_WIDTH = 24;

export interface ContentsEntry {
  title: string;
  pageNumber: number;
}

interface TitlePageOptions {
  scout: Scout;
  cover: MediaBlock | undefined;
  paintPhoto: PhotoPainter;
  sectionCount: number;
}

function drawContents(flow: PageFlow, top: number, entries: ContentsEntry[]) {
  const maxRowCount = Math.floor((flow.bottom - top) / CONTENTS_ROW_HEIGHT);
  const columnCount = Math.ceil(entries.length / maxRowCount);
  const rowCount = Math.ceil(entries.length / columnCount);
  const width =
    (flow.width + CONTENTS_COLUMN_GAP) / columnCount - CONTENTS_COLUMN_GAP;
  entries.forEach(({title, pageNumber}, index) => {
    const x =
      flow.left + Math.floor(index / rowCount) * (width + CONTENTS_COLUMN_GAP);
    const rowTop = top + (index % rowCount) * CONTENTS_ROW_HEIGHT;
    const style = {
      typeface: flow.pdf.regular,
      size: 11,
      y: rowTop + CONTENTS_ROW_HEIGHT / 2,
    };
    flow.drawLabel(truncateText(title, style, width - PAGE_NUMBER_WIDTH), {
      ...style,
      x,
    });
    flow.drawLabel(String(pageNumber), {
      ...style,
      x: x + width,
      align: 'right',
      color: inks.muted,
    });
    flow.fillBox(
      {x, y: rowTop + CONTENTS_ROW_HEIGHT, width, height: 0.5},
      inks.rule,
    );
  });
}

/** Prints the title page. Call the returned function last, when the page numbers are known. */
export async function printTitlePage(
  flow: PageFlow,
  {scout, cover, paintPhoto, sectionCount}: TitlePageOptions,
): Promise<(entries: ContentsEntry[]) => void> {
  const {bold, regular} = flow.pdf;
  flow.y += 20;
  flow.fillBox({x: flow.left, y: flow.y, width: 44, height: 4}, inks.accent);
  flow.y += 16;
  flow.printParagraph('Location scout', {
    typeface: bold,
    size: 11,
    color: inks.muted,
  });
  flow.printParagraph(
    scout.title,
    {typeface: bold, size: 30},
    MAX_TITLE_LINE_COUNT,
  );
  if (scout.location) {
    flow.printParagraph(
      scout.location,
      {typeface: regular, size: 13},
      MAX_LOCATION_LINE_COUNT,
    );
  }
  const details = [
    formatLongDate(scout.date),
    scout.coordinates && formatCoordinates(scout.coordinates),
  ];
  flow.y += 2;
  flow.printParagraph(details.filter(Boolean).join(' · '), {
    typeface: regular,
    size: 11,
    color: inks.muted,
  });
  flow.y += 20;

  if (cover) {
    const freeHeight = flow.bottom - flow.y;
    const contentsHeight = Math.min(
      (sectionCount + 1) * CONTENTS_ROW_HEIGHT,
      freeHeight / 2,
    );
    const size = fitAspectRatio(cover.aspectRatio, {
      width: flow.width,
      height: Math.min(MAX_COVER_HEIGHT, freeHeight - contentsHeight),
    });
    await paintPhoto(cover, {...size, x: flow.left, y: flow.y});
    flow.y += size.height + 18;
  }

  const {page, y: contentsTop} = flow;
  return entries => {
    flow.page = page;
    drawContents(flow, contentsTop, entries);
  };
}
