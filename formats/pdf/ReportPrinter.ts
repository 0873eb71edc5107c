import {
  fill,
  rectangle,
  setFillingColor,
  type Color,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type {
  Report,
  ReportRow,
  ReportSection,
} from '../../domain/report/Report';
import {FOOTER_TOP, PAGE_MARGIN} from './footer';
import {inks} from './inks';
import type {Pdf} from './Pdf';
import {
  BODY_FONT_SIZE,
  CELL_PADDING,
  formatCell,
  HEADING_FONT_SIZE,
  type TableLayout,
} from './tableLayout';
import {
  drawText,
  drawTextRow,
  measureText,
  truncateText,
  wrapText,
  type TextStyle,
} from './text';

const LINE_HEIGHT = 11;
/** From the top of a line to its baseline. */
const BASELINE_OFFSET = 8.5;
const ROW_PADDING = 2.5;
const SECTION_GAP = 8;
const SECTION_BAND_HEIGHT = 18;
/** A section starts on a new page unless its band and about two rows fit. */
const MIN_SECTION_HEIGHT = 70;
/** A taller row may continue on the next page. */
const MAX_UNBROKEN_ROW_HEIGHT = 150;

interface StyledText extends TextStyle {
  text: string;
}

/** Draws a report from top to bottom, and adds pages as they fill. */
export class ReportPrinter {
  private page!: PDFPage;
  /** The top of the free space, in points from the bottom of the page. */
  private y = 0;
  private section: ReportSection | undefined;

  constructor(
    private readonly pdf: Pdf,
    private readonly report: Report,
    private readonly layout: TableLayout,
  ) {}

  addPage(): void {
    this.page = this.pdf.document.addPage(this.layout.pageSize);
    this.y = this.page.getHeight() - PAGE_MARGIN;
    this.drawPageHeading();
    this.drawColumnHeadings();
    if (this.section?.title) {
      this.drawSectionBand(this.section.title, 'continued');
    }
  }

  startSection(section: ReportSection): void {
    const isFirstSection = this.section === undefined;
    this.section = undefined;
    if (section.title) {
      this.y -= isFirstSection ? 0 : SECTION_GAP;
      this.reserveHeight(MIN_SECTION_HEIGHT);
      this.drawSectionBand(section.title, section.summary ?? '');
    }
    this.section = section;
  }

  drawRow({cells, warning}: ReportRow): void {
    const {columns, width} = this.layout;
    const cellLines = columns.map((column, index) =>
      wrapText(
        formatCell(cells[index], column),
        column.style,
        column.textWidth,
      ),
    );
    const cellLineCount = Math.max(...cellLines.map(lines => lines.length));
    const warningStyle = {
      typeface: this.pdf.bold,
      size: HEADING_FONT_SIZE,
      color: inks.warning,
    };
    const warningLines = warning
      ? wrapText(warning, warningStyle, width - 2 * CELL_PADDING)
      : [];
    const background = warning ? inks.warningBand : undefined;
    const height =
      (cellLineCount + warningLines.length) * LINE_HEIGHT + 2 * ROW_PADDING;

    this.reserveHeight(Math.min(height, MAX_UNBROKEN_ROW_HEIGHT));
    this.drawBand(ROW_PADDING, background);
    for (let lineIndex = 0; lineIndex < cellLineCount; lineIndex++) {
      const y = this.startLine(background);
      const texts = columns
        .map(({style}, index) => ({text: cellLines[index][lineIndex], style}))
        .filter(({text}) => text);
      drawTextRow(this.page, texts, y);
    }
    this.drawLines(warningLines, warningStyle, background);
    this.drawBand(ROW_PADDING, background);
    this.drawBand(0.5, inks.rule);
  }

  drawNote(note: string): void {
    const style = {
      typeface: this.pdf.regular,
      size: BODY_FONT_SIZE,
      color: inks.muted,
    };
    this.section = undefined;
    this.y -= SECTION_GAP;
    this.drawLines(
      wrapText(note, style, this.layout.width - 2 * CELL_PADDING),
      style,
    );
  }

  private drawLines(lines: string[], style: TextStyle, background?: Color) {
    for (const line of lines) {
      const y = this.startLine(background);
      drawText(this.page, line, {...style, x: PAGE_MARGIN + CELL_PADDING, y});
    }
  }

  private reserveHeight(height: number) {
    if (this.y - height < FOOTER_TOP) {
      this.addPage();
    }
  }

  /** Takes the space of one line of text, and returns its baseline. */
  private startLine(background?: Color): number {
    this.reserveHeight(LINE_HEIGHT);
    const baseline = this.y - BASELINE_OFFSET;
    this.drawBand(LINE_HEIGHT, background);
    return baseline;
  }

  /** Takes height across the table, filled with color if there is one. */
  private drawBand(height: number, color?: Color) {
    this.y -= height;
    if (color) {
      this.page.pushOperators(
        setFillingColor(color)!,
        rectangle(PAGE_MARGIN, this.y, this.layout.width, height),
        fill(),
      );
    }
  }

  /** Draws two texts at the ends of one baseline. The right one gets at most 60% of it. */
  private drawTextPair(left: StyledText, right: StyledText, y: number) {
    const x = PAGE_MARGIN + CELL_PADDING;
    const width = this.layout.width - 2 * CELL_PADDING;
    const rightText = truncateText(right.text, right, width * 0.6);
    const leftWidth = width - measureText(rightText, right) - 4 * CELL_PADDING;
    drawText(this.page, truncateText(left.text, left, leftWidth), {
      ...left,
      x,
      y,
    });
    drawText(this.page, rightText, {...right, x: x + width, y, align: 'right'});
  }

  private drawPageHeading() {
    const {bold, regular} = this.pdf;
    const {subject, title, revision, details = []} = this.report;
    const detailStyle = {typeface: regular, size: 9, color: inks.muted};
    this.y -= 14;
    this.drawTextPair(
      {text: subject, typeface: bold, size: 17},
      {text: title, typeface: bold, size: 12},
      this.y,
    );
    this.y -= 15;
    this.drawTextPair(
      {...detailStyle, text: details.filter(Boolean).join(' · ')},
      {...detailStyle, text: revision ? `Revision ${revision}` : ''},
      this.y,
    );
    this.y -= 9;
    this.drawBand(2, inks.accent);
  }

  private drawColumnHeadings() {
    const headingStyle = {
      typeface: this.pdf.bold,
      size: HEADING_FONT_SIZE,
      color: inks.muted,
    };
    this.y -= 15;
    for (const {heading, style, textWidth} of this.layout.columns) {
      drawText(this.page, truncateText(heading, headingStyle, textWidth), {
        ...style,
        ...headingStyle,
        y: this.y,
      });
    }
    this.y -= 6;
    this.drawBand(0.75, inks.muted);
  }

  private drawSectionBand(title: string, summary: string) {
    this.drawBand(SECTION_BAND_HEIGHT, inks.band);
    this.drawTextPair(
      {text: title, typeface: this.pdf.bold, size: 9.5},
      {text: summary, typeface: this.pdf.regular, size: 8, color: inks.muted},
      this.y + 5.5,
    );
  }
}
