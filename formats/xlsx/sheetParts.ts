import {utils} from 'xlsx';
import type {ReportCell} from '../../domain/report/Report';
import {mapInSteps} from '../../domain/tasks/mapInSteps';
import type {Task} from '../../domain/tasks/Task';
import {createElement, formatXmlInSteps} from '../xml/writeXml';

const NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const FROZEN_HEADING_XML =
  '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';
const MAX_COLUMN_CHARACTER_COUNT = 50;
/** Leaves room for the filter button in a heading. */
const COLUMN_PADDING_CHARACTER_COUNT = 3;
/** Excel refuses a workbook that has a longer text. */
const MAX_TEXT_LENGTH = 32_767;
/** Excel reads _x0041_ as the letter A, unless the underscore is itself escaped. */
const ESCAPE_START_PATTERN = /_(?=x[\da-fA-F]{4}_)/g;

/** Returns a range such as A1:F20. */
export function formatRange(rows: readonly ReportCell[][]): string {
  return `A1:${utils.encode_col(rows[0].length - 1)}${rows.length}`;
}

function formatColumn(maxLength: number, index: number): string {
  const width =
    Math.min(maxLength, MAX_COLUMN_CHARACTER_COUNT) +
    COLUMN_PADDING_CHARACTER_COUNT;
  return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;
}

async function formatSharedStrings(texts: string[], task: Task) {
  const items = await mapInSteps(texts, task, text =>
    createElement('si', {}, [
      createElement(
        't',
        text === text.trim() ? {} : {'xml:space': 'preserve'},
        text.slice(0, MAX_TEXT_LENGTH).replace(ESCAPE_START_PATTERN, '_x005F_'),
      ),
    ]),
  );
  return formatXmlInSteps(
    createElement('sst', {xmlns: NAMESPACE}, items),
    task,
  );
}

/**
 * Returns the two XML parts that hold a sheet's cells. The first row is the headings.
 * Text becomes shared strings, which a spreadsheet never evaluates or converts.
 */
export async function formatSheetParts(
  rows: readonly ReportCell[][],
  task: Task,
): Promise<{sheetXml: string; stringsXml: string}> {
  const columnNames = rows[0].map((_, index) => utils.encode_col(index));
  const maxLengths = rows[0].map(() => 0);
  const indexesByText = new Map<string, number>();

  function getTextIndex(text: string): number {
    let index = indexesByText.get(text);
    if (index === undefined) {
      index = indexesByText.size;
      indexesByText.set(text, index);
    }
    return index;
  }

  function formatRow(cells: ReportCell[], rowIndex: number): string {
    const rowNumber = String(rowIndex + 1);
    const cellXmls = cells.map((cell, index) => {
      if (cell === null || cell === '') {
        return '';
      }
      maxLengths[index] = Math.max(maxLengths[index], String(cell).length);
      const reference = columnNames[index] + rowNumber;
      return typeof cell === 'number'
        ? `<c r="${reference}"><v>${cell}</v></c>`
        : `<c r="${reference}" t="s"><v>${getTextIndex(cell)}</v></c>`;
    });
    task.reportProgress(rowIndex / rows.length);
    return `<row r="${rowNumber}">${cellXmls.join('')}</row>`;
  }

  const rowXmls = await mapInSteps(rows, task, formatRow);
  return {
    sheetXml: [
      '<?xml version="1.0" encoding="UTF-8"?>',
      `<worksheet xmlns="${NAMESPACE}">`,
      `<dimension ref="${formatRange(rows)}"/>`,
      FROZEN_HEADING_XML,
      `<cols>${maxLengths.map(formatColumn).join('')}</cols>`,
      `<sheetData>${rowXmls.join('')}</sheetData>`,
      `<autoFilter ref="${formatRange(rows)}"/>`,
      '</worksheet>',
    ].join(''),
    stringsXml: await formatSharedStrings([...indexesByText.keys()], task),
  };
}
