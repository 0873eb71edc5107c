import {utils, write} from 'xlsx';
import {
  getSpreadsheetRows,
  type Report,
  type ReportCell,
} from '../../domain/report/Report';

const MAX_SHEET_NAME_LENGTH = 31;
const RESERVED_SHEET_NAME_PATTERN = /[:\\/?*[\]'&<>"]/g;
const MAX_COLUMN_CHARACTER_COUNT = 50;
/** Leaves room for the filter button in a heading. */
const COLUMN_PADDING_CHARACTER_COUNT = 3;

function getColumnWidth(rows: ReportCell[][], columnIndex: number): number {
  const maxLength = rows.reduce(
    (length, row) => Math.max(length, String(row[columnIndex] ?? '').length),
    0,
  );
  return (
    Math.min(maxLength, MAX_COLUMN_CHARACTER_COUNT) +
    COLUMN_PADDING_CHARACTER_COUNT
  );
}

/** Text becomes string cells, which a spreadsheet never evaluates or converts. */
export function writeReportXlsx(report: Report): Uint8Array {
  const rows = getSpreadsheetRows(report);
  const sheet = utils.aoa_to_sheet(
    rows.map(row => row.map(cell => (cell === '' ? null : cell))),
  );
  sheet['!cols'] = rows[0].map((_, index) => ({
    wch: getColumnWidth(rows, index),
  }));
  sheet['!autofilter'] = {ref: sheet['!ref']!};

  const workbook = utils.book_new();
  const sheetName = report.title
    .replace(RESERVED_SHEET_NAME_PATTERN, ' ')
    .slice(0, MAX_SHEET_NAME_LENGTH);
  utils.book_append_sheet(workbook, sheet, sheetName);
  // Numbers on iOS needs the shared string table.
  return new Uint8Array(
    write(workbook, {type: 'array', bookType: 'xlsx', bookSST: true}),
  );
}
