import {filterColumns, listRows, type Report} from '../../domain/report/Report';
import type {Task} from '../../domain/tasks/Task';
import {drawFooters} from './footer';
import type {PaperName} from './paperSizes';
import {createPdf, savePdf, type PdfFile} from './Pdf';
import {ReportPrinter} from './ReportPrinter';
import {formatCell, layOutTable} from './tableLayout';

/** The share of the progress bar for drawing. Saving takes the rest. */
const DRAWING_FRACTION = 0.8;

interface ReportPdfOptions {
  paperName: PaperName;
  /** The date to print. */
  timeMs: number;
  task: Task;
}

/** Leaves out the columns that are empty in every row. */
function keepPrintedColumns(report: Report, task: Task): Promise<Report> {
  const rows = listRows(report);
  return filterColumns(
    report,
    task,
    (column, index) =>
      column.medium !== 'spreadsheet' &&
      (rows.length === 0 ||
        rows.some(row => formatCell(row.cells[index], column) !== '')),
  );
}

export async function writeReportPdf(
  fullReport: Report,
  {paperName, timeMs, task}: ReportPdfOptions,
): Promise<PdfFile> {
  const report = await keepPrintedColumns(fullReport, task);
  const caption = [report.subject, report.title].filter(Boolean).join(' · ');
  const pdf = await createPdf(caption, task);
  const layout = await layOutTable(report, {pdf, paperName, task});
  const printer = new ReportPrinter(pdf, report, layout);
  const rowCount = listRows(report).length;
  let drawnRowCount = 0;

  printer.addPage();
  for (const section of report.sections) {
    printer.startSection(section);
    for (const row of section.rows) {
      printer.drawRow(row);
      drawnRowCount += 1;
      task.reportProgress((DRAWING_FRACTION * drawnRowCount) / rowCount);
      await task.yieldIfDue();
    }
  }
  report.notes?.forEach(note => printer.drawNote(note));
  await task.yieldIfDue();
  drawFooters(pdf, {caption, timeMs});
  await task.yieldIfDue();
  return savePdf(pdf);
}
