import {
  colorString,
  LineCapStyle,
  LineJoinStyle,
  popGraphicsState,
  pushGraphicsState,
  setLineJoin,
  type Color,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type {Point} from '../../domain/plot/geometry/point';
import type {StrokePath} from '../../domain/scout/markup/drawList';
import type {Box} from '../../domain/scout/markup/Mark';
import {FOOTER_TOP, PAGE_MARGIN} from '../pdf/footer';
import type {Pdf} from '../pdf/Pdf';
import {
  drawText,
  truncateText,
  wrapText,
  type TextPlacement,
  type TextStyle,
} from '../pdf/text';

/** The distance from the middle of a line down to its baseline, as a fraction of the font size. */
const BASELINE_RATIO = 0.35;

/** Adds pages as content fills them. Coordinates are points from the top left corner of the page. */
export class PageFlow {
  readonly left = PAGE_MARGIN;
  readonly width: number;
  readonly bottom: number;
  page!: PDFPage;
  /** The top of the free space. */
  y = PAGE_MARGIN;

  constructor(
    readonly pdf: Pdf,
    private readonly pageSize: [number, number],
  ) {
    this.width = pageSize[0] - 2 * PAGE_MARGIN;
    this.bottom = pageSize[1] - FOOTER_TOP;
    this.addPage();
  }

  addPage(): void {
    this.page = this.pdf.document.addPage(this.pageSize);
    this.y = PAGE_MARGIN;
  }

  /** Starts a new page unless height fits on this one. */
  reserveHeight(height: number): void {
    if (this.y + height > this.bottom && this.y > PAGE_MARGIN) {
      this.addPage();
    }
  }

  /** Returns box as the PDF library takes it, with x and y at its lower left corner. */
  convertToPdfBox({x, y, width, height}: Box): Box {
    return {x, y: this.pageSize[1] - y - height, width, height};
  }

  fillBox(box: Box, color: Color, opacity?: number): void {
    this.page.drawRectangle({...this.convertToPdfBox(box), color, opacity});
  }

  drawCircle(
    {x, y}: Point,
    radius: number,
    paint: {color?: Color; borderColor?: Color},
  ): void {
    this.page.drawCircle({
      ...paint,
      x,
      y: this.pageSize[1] - y,
      size: radius,
      borderWidth: paint.borderColor ? 0.5 : 0,
    });
  }

  /** options.y is the middle of the line. */
  drawLabel(text: string, options: TextStyle & TextPlacement): void {
    drawText(this.page, text, {
      ...options,
      y: this.pageSize[1] - options.y - options.size * BASELINE_RATIO,
    });
  }

  /** Prints text at the left margin, and moves below it. */
  printParagraph(
    text: string,
    style: TextStyle,
    maxLineCount = Infinity,
  ): void {
    const lineHeight = style.size * 1.3;
    const lines = wrapText(text, style, this.width);
    const overflow = lines.splice(maxLineCount - 1).join(' ');
    for (const line of overflow
      ? [...lines, truncateText(overflow, style, this.width)]
      : lines) {
      this.reserveHeight(lineHeight);
      this.drawLabel(line, {
        ...style,
        x: this.left,
        y: this.y + lineHeight / 2,
      });
      this.y += lineHeight;
    }
  }

  drawPaths(paths: StrokePath[], origin: Point, page = this.page): void {
    page.pushOperators(pushGraphicsState(), setLineJoin(LineJoinStyle.Round));
    for (const {pathData, color, width, opacity} of paths) {
      page.drawSvgPath(pathData, {
        x: origin.x,
        y: this.pageSize[1] - origin.y,
        borderColor: colorString(color).rgb,
        borderWidth: width,
        borderOpacity: opacity,
        borderLineCap: LineCapStyle.Round,
      });
    }
    page.pushOperators(popGraphicsState());
  }
}

/** Content that has been measured, so that a heading can stay with it. */
export interface Printable {
  /** The height that must fit on the page where it starts. */
  minHeight: number;
  print(): void | Promise<void>;
}
