import Papa from 'papaparse';
import {
  getSpreadsheetRows,
  type Report,
  type ReportCell,
} from '../../domain/report/Report';

/** Without it, Excel reads the file in the system code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** The library's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

/** Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function writeCsv(rows: ReportCell[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, {escapeFormulae: FORMULA_PATTERN})}\r\n`;
}

export function writeReportCsv(report: Report): string {
  return writeCsv(getSpreadsheetRows(report));
}
