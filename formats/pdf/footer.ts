import {format} from 'date-fns/format';
import {inks} from './inks';
import type {Pdf} from './Pdf';
import {drawText, measureText, truncateText} from './text';

export const PAGE_MARGIN = 36;
/** Content stays above this height, in points. */
export const FOOTER_TOP = 46;
const FOOTER_BASELINE = 28;
const FOOTER_GAP = 24;

function formatPrintDate(timeMs: number): string {
  return format(timeMs, 'd MMM yyyy, HH:mm');
}

/** Prints caption, the date and "Page n of m" on every page. Call it after the last page is added. */
export function drawFooters(
  pdf: Pdf,
  {caption, timeMs}: {caption: string; timeMs: number},
): void {
  const style = {
    typeface: pdf.regular,
    size: 8,
    color: inks.muted,
    y: FOOTER_BASELINE,
  };
  const date = formatPrintDate(timeMs);
  const pages = pdf.document.getPages();
  pages.forEach((page, index) => {
    const right = page.getWidth() - PAGE_MARGIN;
    const pageLabel = `${date} · Page ${index + 1} of ${pages.length}`;
    const captionWidth =
      right - PAGE_MARGIN - measureText(pageLabel, style) - FOOTER_GAP;
    drawText(page, truncateText(caption, style, captionWidth), {
      ...style,
      x: PAGE_MARGIN,
    });
    drawText(page, pageLabel, {...style, x: right, align: 'right'});
  });
}
