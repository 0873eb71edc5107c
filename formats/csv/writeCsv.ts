import chunk from 'lodash-es/chunk';
import Papa from 'papaparse';
import {
  getSpreadsheetRows,
  type Report,
  type ReportCell,
} from '../../domain/report/Report';
import type {Task} from '../../domain/tasks/Task';

/** Without it, Excel reads the file in the system code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** The library's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;
const ROWS_PER_STEP = 50;

/** Text that a spreadsheet would evaluate gets a leading apostrophe. */
function formatCsvLines(rows: ReportCell[][]): string {
  return `${Papa.unparse(rows, {escapeFormulae: FORMULA_PATTERN})}\r\n`;
}

/** Writes a short table in one step. */
export function writeCsv(rows: ReportCell[][]): string {
  return BYTE_ORDER_MARK + formatCsvLines(rows);
}

export async function writeReportCsv(
  report: Report,
  task: Task,
): Promise<string> {
  const rowChunks = chunk(
    await getSpreadsheetRows(report, task),
    ROWS_PER_STEP,
  );
  const texts: string[] = [];
  for (const rows of rowChunks) {
    await task.yieldIfDue();
    texts.push(formatCsvLines(rows));
    task.reportProgress(texts.length / rowChunks.length);
  }
  return BYTE_ORDER_MARK + texts.join('');
}
