import {mapInSteps} from '../tasks/mapInSteps';
import type {Task} from '../tasks/Task';

/** Null is an unknown or absent value, and stays an empty cell. */
export type ReportCell = string | number | null;

export type ReportMedium = 'print' | 'spreadsheet';

export interface ReportColumn {
  heading: string;
  /** Prints the column in bold. */
  isKey?: boolean;
  /** Prints numbers with this many decimal places, so that they line up. */
  decimalCount?: number;
  /** Limits the column to PDF, or to CSV and XLSX. */
  medium?: ReportMedium;
}

export interface ReportRow {
  /** One for each column. */
  cells: ReportCell[];
  /** Printed below the cells. A spreadsheet needs the same words in a column. */
  warning?: string;
}

/** A PDF prints title and summary above the rows. Spreadsheets take only the rows. */
export interface ReportSection {
  title?: string;
  summary?: string;
  rows: ReportRow[];
}

/** One table, which the CSV, XLSX and PDF writers all render. */
export interface Report {
  /** The kind of report, such as "Patch sheet". */
  title: string;
  /** What the report is about, such as the show's name. */
  subject: string;
  revision?: string;
  /** Short facts for the PDF's heading, such as the venue. */
  details?: string[];
  columns: ReportColumn[];
  sections: ReportSection[];
  /** Paragraphs that a PDF prints after the table. */
  notes?: string[];
}

/** A report that is too long to build in one step. */
export interface DeferredReport extends Pick<Report, 'title' | 'subject'> {
  createReport(task: Task): Promise<Report>;
}

/** Returns report with only the columns that satisfy predicate. */
export async function filterColumns(
  report: Report,
  task: Task,
  predicate: (column: ReportColumn, index: number) => boolean,
): Promise<Report> {
  const indexes = report.columns.flatMap((column, index) =>
    predicate(column, index) ? index : [],
  );
  const sections: ReportSection[] = [];
  for (const section of report.sections) {
    const rows = await mapInSteps(section.rows, task, ({cells, warning}) => ({
      cells: indexes.map(index => cells[index]),
      warning,
    }));
    sections.push({...section, rows});
  }
  return {
    ...report,
    columns: indexes.map(index => report.columns[index]),
    sections,
  };
}

export function listRows(report: Report): ReportRow[] {
  return report.sections.flatMap(section => section.rows);
}

/** Returns one heading row and the data rows, with no group or total rows. */
export async function getSpreadsheetRows(
  report: Report,
  task: Task,
): Promise<ReportCell[][]> {
  const table = await filterColumns(
    report,
    task,
    column => column.medium !== 'print',
  );
  return [
    table.columns.map(column => column.heading),
    ...listRows(table).map(row => row.cells),
  ];
}
