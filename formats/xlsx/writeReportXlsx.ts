import {strFromU8, unzipSync} from 'fflate';
import mapValues from 'lodash-es/mapValues';
import {utils, write} from 'xlsx';
import {getSpreadsheetRows, type Report} from '../../domain/report/Report';
import {createSubtask, type Task} from '../../domain/tasks/Task';
import type {FileStore} from '../../services/FileStore';
import {writeArchive} from '../archive/writeArchive';
import {formatRange, formatSheetParts} from './sheetParts';

const MAX_SHEET_NAME_LENGTH = 31;
const RESERVED_SHEET_NAME_PATTERN = /[:\\/?*[\]'&<>"]/g;
/** The share of the progress bar for the cells. Compression takes the rest. */
const CELL_FRACTION = 0.4;

/** Returns the XML parts of a workbook with one empty sheet, by entry name. */
function createEmptyWorkbook(title: string, filterRange: string) {
  const workbook = utils.book_new();
  utils.book_append_sheet(
    workbook,
    {'!ref': 'A1', '!autofilter': {ref: filterRange}, A1: {t: 's', v: ''}},
    title
      .replace(RESERVED_SHEET_NAME_PATTERN, ' ')
      .slice(0, MAX_SHEET_NAME_LENGTH),
  );
  // The string cell and bookSST make the library declare the shared strings part.
  const buffer = write(workbook, {
    type: 'array',
    bookType: 'xlsx',
    bookSST: true,
  });
  return mapValues(unzipSync(new Uint8Array(buffer)), part => strFromU8(part));
}

/**
 * The library writes a workbook in one call that cannot yield, so it supplies only
 * the parts of fixed size. The cells are formatted and compressed in steps.
 */
export async function writeReportXlsx(
  fileStore: FileStore,
  path: string,
  report: Report,
  task: Task,
): Promise<void> {
  const rows = await getSpreadsheetRows(report, task);
  const {sheetXml, stringsXml} = await formatSheetParts(
    rows,
    createSubtask(task, 0, CELL_FRACTION),
  );
  const parts = {
    ...createEmptyWorkbook(report.title, formatRange(rows)),
    'xl/worksheets/sheet1.xml': sheetXml,
    'xl/sharedStrings.xml': stringsXml,
  };
  await writeArchive(
    fileStore,
    path,
    Object.entries(parts).map(([name, text]) => ({name, text})),
    createSubtask(task, CELL_FRACTION, 1),
  );
}
