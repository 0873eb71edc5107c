import maxBy from 'lodash-es/maxBy';
import partition from 'lodash-es/partition';
import Papa from 'papaparse';
import {ImportError} from '../../domain/imports/ImportError';
import {MAX_TEXT_BYTES} from '../../domain/imports/limits';
import {MAX_FIXTURE_COUNT} from '../../domain/patch/Patch';
import type {Task} from '../../domain/tasks/Task';
import type {FileStore} from '../../services/FileStore';
import {matchHeadings} from './columns';
import type {TableRow, Table} from './Table';

const DELIMITERS = [',', '\t', ';', '|'];
/** The text that is parsed in one step. No row may be longer. */
const WINDOW_LENGTH = 32 * 1024;
const MAX_TITLE_ROW_COUNT = 20;
const MIN_HEADING_COUNT = 2;
const EOS_PATCH_START_PATTERN = /^START_CHANNELS[,;]*\n/m;
const EOS_SECTION_END_PATTERN = /^(END|START)_[A-Z_]+[,;]*$/m;
const UNUSED_QUOTE = '\0';
/** Decoding as UTF-8 leaves NUL in UTF-16 text, and U+FFFD in a legacy code page. */
const WRONG_ENCODING_CHARACTERS = ['\0', '\ufffd'];

interface TextSection {
  text: string;
  /** The rows of the file that lie above text. */
  skippedRowCount: number;
}

interface ParsedRow {
  cells: string[];
  endOffset: number;
  isMalformed: boolean;
}

function normalizeText(text: string): string {
  return text.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
}

/** An Eos export has a table per kind of record, and the patch is the one named CHANNELS. */
function findPatchSection(text: string): TextSection {
  const match = EOS_PATCH_START_PATTERN.exec(text);
  if (!match) {
    return {text, skippedRowCount: 0};
  }
  return {
    text: text
      .slice(match.index + match[0].length)
      .split(EOS_SECTION_END_PATTERN, 1)[0],
    skippedRowCount: text.slice(0, match.index).split('\n').length,
  };
}

function parseRows(
  text: string,
  delimiter: string,
  quoteChar = '"',
): ParsedRow[] {
  const rows: ParsedRow[] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    quoteChar,
    newline: '\n',
    step: ({data, errors, meta}) =>
      rows.push({
        cells: data,
        endOffset: meta.cursor,
        isMalformed: errors.length > 0,
      }),
  });
  return rows;
}

/** Finds the delimiter and the row with the most known headings, or else with the most cells. */
function findLayout(text: string) {
  const head = text
    .split('\n', MAX_TITLE_ROW_COUNT + 1)
    .join('\n')
    .slice(0, WINDOW_LENGTH);
  const candidates = DELIMITERS.flatMap(delimiter =>
    parseRows(head, delimiter).map(({cells}, rowIndex) => ({
      delimiter,
      rowIndex,
      cells,
      headingCount:
        cells.length > 1 ? Object.keys(matchHeadings(cells)).length : 0,
    })),
  );
  const best = maxBy(candidates, 'headingCount');
  if (best && best.headingCount >= MIN_HEADING_COUNT) {
    return {...best, isRecognized: true};
  }
  const widest = maxBy(candidates, ({cells}) => cells.filter(Boolean).length);
  return widest && {...widest, isRecognized: false};
}

/** True when the start of a text file has a row of patch list headings. */
export function hasPatchListHeadings(text: string): boolean {
  return findLayout(normalizeText(text))?.isRecognized ?? false;
}

async function readRows(
  {text, skippedRowCount}: TextSection,
  delimiter: string,
  task: Task,
): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  let rowNumber = skippedRowCount;
  let offset = 0;

  function addRow(cells: string[]) {
    rowNumber += 1;
    if (cells.some(cell => cell.trim())) {
      rows.push({rowNumber, cells});
    }
    if (rows.length > MAX_TITLE_ROW_COUNT + 1 + MAX_FIXTURE_COUNT) {
      throw new ImportError({kind: 'tooManyFixtures'});
    }
  }

  while (offset < text.length) {
    await task.yieldIfDue();
    const windowText = text.slice(offset, offset + WINDOW_LENGTH);
    // The last row of a window may continue in the next one.
    const isLastWindow = offset + WINDOW_LENGTH >= text.length;
    const parsed = parseRows(windowText, delimiter).slice(
      0,
      isLastWindow ? undefined : -1,
    );
    const malformedIndex = parsed.findIndex(row => row.isMalformed);
    let complete =
      malformedIndex < 0 ? parsed : parsed.slice(0, malformedIndex);
    if (complete.length === 0 && delimiter === '\t') {
      // Tab-separated exports quote nothing, so a cell can start with a quotation mark.
      complete = parseRows(
        windowText.slice(0, windowText.indexOf('\n') + 1 || undefined),
        delimiter,
        UNUSED_QUOTE,
      ).slice(0, 1);
    }
    if (complete.length === 0) {
      throw new ImportError({kind: 'unclosedQuote', rowNumber: rowNumber + 1});
    }
    complete.forEach(({cells}) => addRow(cells));
    offset += complete[complete.length - 1].endOffset;
    task.reportProgress(offset / text.length);
  }
  return rows;
}

/** Splits delimited text into headings and rows. Throws ImportError. */
export async function parseTable(rawText: string, task: Task): Promise<Table> {
  if (
    WRONG_ENCODING_CHARACTERS.some(character => rawText.includes(character))
  ) {
    throw new ImportError({kind: 'notUtf8'});
  }
  const text = normalizeText(rawText);
  await task.yieldIfDue();
  const section = findPatchSection(text);
  await task.yieldIfDue();
  const layout = findLayout(section.text);
  if (!layout) {
    throw new ImportError({kind: 'noRows'});
  }
  const {cells, delimiter, rowIndex, isRecognized} = layout;
  // Headings in another language are still words, whereas a fixture has a number or an address.
  const hasHeadings = isRecognized || !cells.some(cell => /^\s*\d/.test(cell));
  const headingRowNumber = hasHeadings
    ? section.skippedRowCount + rowIndex + 1
    : 0;
  const [rows, upperRows] = partition(
    await readRows(section, delimiter, task),
    ({rowNumber}) => rowNumber > headingRowNumber,
  );
  if (rows.length === 0) {
    throw new ImportError({kind: 'noRows'});
  }
  if (rows.length > MAX_FIXTURE_COUNT) {
    throw new ImportError({kind: 'tooManyFixtures'});
  }
  return {
    titleRows: upperRows.slice(0, -1),
    headings: cells.map(cell => (hasHeadings ? cell.trim() : '')),
    rows,
  };
}

export async function readTable(
  fileStore: FileStore,
  path: string,
  task: Task,
): Promise<Table> {
  if ((await fileStore.getSize(path)) > MAX_TEXT_BYTES) {
    throw new ImportError({kind: 'textTooLarge'});
  }
  return parseTable(await fileStore.readText(path), task);
}
