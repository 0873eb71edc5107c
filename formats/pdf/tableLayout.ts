import sum from 'lodash-es/sum';
import {
  listRows,
  type Report,
  type ReportCell,
  type ReportColumn,
} from '../../domain/report/Report';
import type {Task} from '../../domain/tasks/Task';
import {PAGE_MARGIN} from './footer';
import {getPageSize, type PaperName} from './paperSizes';
import type {Pdf} from './Pdf';
import {measureText, type TextStyle} from './text';

export const CELL_PADDING = 4;
export const BODY_FONT_SIZE = 8.5;
export const HEADING_FONT_SIZE = 7.5;

export interface ColumnLayout extends ReportColumn {
  /** x is the left edge of the text, or its right edge in a column of numbers. */
  style: TextStyle & {x: number; align: 'left' | 'right'};
  textWidth: number;
}

export interface TableLayout {
  pageSize: [number, number];
  width: number;
  columns: ColumnLayout[];
}

export function formatCell(
  cell: ReportCell,
  {decimalCount}: ReportColumn,
): string {
  return typeof cell === 'number' && decimalCount !== undefined
    ? cell.toFixed(decimalCount)
    : String(cell ?? '');
}

/** Spreads spare room evenly. Without enough room, only the widest columns shrink. */
export function fitColumnWidths(
  naturalWidths: number[],
  tableWidth: number,
): number[] {
  const spareWidth = tableWidth - sum(naturalWidths);
  if (spareWidth >= 0) {
    return naturalWidths.map(
      width => width + spareWidth / naturalWidths.length,
    );
  }
  const ascendingWidths = [...naturalWidths].sort(
    (first, second) => first - second,
  );
  let remainingWidth = tableWidth;
  while (ascendingWidths[0] * ascendingWidths.length < remainingWidth) {
    remainingWidth -= ascendingWidths.shift()!;
  }
  return naturalWidths.map(width =>
    Math.min(width, remainingWidth / ascendingWidths.length),
  );
}

/** Sizes the columns to their content. The page turns to landscape when they exceed a portrait one. */
export async function layOutTable(
  report: Report,
  {pdf, paperName, task}: {pdf: Pdf; paperName: PaperName; task: Task},
): Promise<TableLayout> {
  const rows = listRows(report);
  const styles = report.columns.map(({isKey}) => ({
    typeface: isKey ? pdf.bold : pdf.regular,
    size: BODY_FONT_SIZE,
  }));
  const naturalWidths: number[] = [];
  for (const [index, column] of report.columns.entries()) {
    let textWidth = measureText(column.heading, {
      typeface: pdf.bold,
      size: HEADING_FONT_SIZE,
    });
    for (const cell of new Set(rows.map(row => row.cells[index]))) {
      textWidth = Math.max(
        textWidth,
        measureText(formatCell(cell, column), styles[index]),
      );
    }
    naturalWidths.push(textWidth + 2 * CELL_PADDING);
    await task.yieldIfDue();
  }

  const fitsPortrait =
    sum(naturalWidths) <= getPageSize(paperName)[0] - 2 * PAGE_MARGIN;
  const pageSize = getPageSize(
    paperName,
    fitsPortrait ? 'portrait' : 'landscape',
  );
  const width = pageSize[0] - 2 * PAGE_MARGIN;
  const widths = fitColumnWidths(naturalWidths, width);
  const columns = report.columns.map((column, index): ColumnLayout => {
    const left = PAGE_MARGIN + sum(widths.slice(0, index)) + CELL_PADDING;
    const textWidth =
      Math.min(widths[index], naturalWidths[index]) - 2 * CELL_PADDING;
    const isNumeric = rows.some(row => typeof row.cells[index] === 'number');
    return {
      ...column,
      textWidth,
      style: isNumeric
        ? {...styles[index], x: left + textWidth, align: 'right'}
        : {...styles[index], x: left, align: 'left'},
    };
  });
  return {pageSize, width, columns};
}
