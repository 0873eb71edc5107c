export interface TableRow {
  /** From 1, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  /** The rows above the headings. */
  titleRows: TableRow[];
  /** One per column. All are empty when the file has no heading row. */
  headings: string[];
  /** The rows below the headings, without the blank ones. */
  rows: TableRow[];
}
