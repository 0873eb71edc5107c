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

/** Returns report with only the columns that satisfy predicate. */
export function filterColumns(
  report: Report,
  predicate: (column: ReportColumn, index: number) => boolean,
): Report {
  const isKept = report.columns.map(predicate);
  return {
    ...report,
    columns: report.columns.filter((_, index) => isKept[index]),
    sections: report.sections.map(section => ({
      ...section,
      rows: section.rows.map(row => ({
        ...row,
        cells: row.cells.filter((_, index) => isKept[index]),
      })),
    })),
  };
}

export function listRows(report: Report): ReportRow[] {
  return report.sections.flatMap(section => section.rows);
}

/** Returns one heading row and the data rows, with no group or total rows. */
export function getSpreadsheetRows(report: Report): ReportCell[][] {
  const table = filterColumns(report, column => column.medium !== 'print');
  return [
    table.columns.map(column => column.heading),
    ...listRows(table).map(row => row.cells),
  ];
}
