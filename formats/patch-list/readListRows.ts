import isEqual from 'lodash-es/isEqual';
import truncate from 'lodash-es/truncate';
import uniq from 'lodash-es/uniq';
import {SLOT_COUNT, type DmxAddress} from '../../domain/patch/address';
import {mapInSteps} from '../../domain/tasks/mapInSteps';
import type {Task} from '../../domain/tasks/Task';
import {cleanCell, normalizeNumber} from './cells';
import {
  recognizeFurtherBreaks,
  type BreakColumns,
  type ColumnMapping,
  type ListField,
} from './columns';
import {parseListAddresses} from './parseListAddresses';
import type {Table, TableRow} from './readTable';

const TOTAL_PATTERN = /^(sub|grand )?totals?\b/i;
const EXAMPLE_ROW_COUNT = 50;
const EXAMPLE_COUNT = 2;

/** How a list describes a fixture type. */
export interface ListedType {
  manufacturer: string;
  typeName: string;
  modeName: string;
  footprint: number | null;
}

export interface ListRow {
  rowNumber: number;
  listedType: ListedType;
  addresses: DmxAddress[];
  /** The text of an address that could not be read. The fixture is then unpatched. */
  invalidAddress: string | null;
  fields: Record<
    | 'fixtureNumber'
    | 'label'
    | 'positionName'
    | 'unitNumber'
    | 'color'
    | 'circuit'
    | 'notes',
    string
  >;
}

export interface PatchList {
  rows: ListRow[];
  /** Subheadings, totals and other rows that hold no fixture. */
  skippedRowNumbers: number[];
}

function parseFootprint(text: string): number | null {
  const footprint = Number(normalizeNumber(text));
  return Number.isInteger(footprint) &&
    footprint >= 1 &&
    footprint <= SLOT_COUNT
    ? footprint
    : null;
}

function getCellText(cells: string[], columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : cleanCell(cells[columnIndex]);
}

function readAddresses(
  cells: string[],
  breaks: BreakColumns[],
): Pick<ListRow, 'addresses' | 'invalidAddress'> {
  const addresses: DmxAddress[] = [];
  for (const columns of breaks) {
    const universeText = getCellText(cells, columns.universe);
    const addressText = getCellText(cells, columns.address);
    const parsed = parseListAddresses(addressText, universeText);
    if (!parsed) {
      return {
        addresses: [],
        invalidAddress: [universeText, addressText].filter(Boolean).join(' / '),
      };
    }
    addresses.push(...parsed);
  }
  return {addresses, invalidAddress: null};
}

function convertRow(
  {rowNumber, cells}: TableRow,
  mapping: ColumnMapping,
  breaks: BreakColumns[],
): ListRow {
  const getText = (field: ListField) => getCellText(cells, mapping[field]);
  const {addresses, invalidAddress} = readAddresses(cells, breaks);
  return {
    rowNumber,
    listedType: {
      manufacturer: getText('manufacturer'),
      typeName: getText('typeName'),
      modeName: getText('modeName'),
      // A total over several breaks gives the size of none of them.
      footprint:
        addresses.length > 1 ? null : parseFootprint(getText('footprint')),
    },
    addresses,
    invalidAddress,
    fields: {
      fixtureNumber: normalizeNumber(getText('fixtureNumber')),
      label: getText('label'),
      positionName: getText('positionName'),
      unitNumber: normalizeNumber(getText('unitNumber')),
      color: getText('color'),
      circuit: getText('circuit'),
      notes: getText('notes'),
    },
  };
}

function isFixtureRow(
  row: ListRow,
  {cells}: TableRow,
  headings: string[],
): boolean {
  if (row.addresses.length > 0) {
    return true;
  }
  const texts = cells.map(cleanCell).filter(Boolean);
  return (
    (texts.length > 1 || /^\d+$/.test(row.fields.fixtureNumber)) &&
    !TOTAL_PATTERN.test(texts[0]) &&
    !isEqual(texts, headings.filter(Boolean))
  );
}

/** Reads the fixtures of a table, in file order. */
export async function readListRows(
  table: Table,
  mapping: ColumnMapping,
  task: Task,
): Promise<PatchList> {
  const list: PatchList = {rows: [], skippedRowNumbers: []};
  const breaks =
    mapping.address === undefined
      ? []
      : [mapping, ...recognizeFurtherBreaks(table.headings)];
  await mapInSteps(table.rows, task, tableRow => {
    const row = convertRow(tableRow, mapping, breaks);
    if (isFixtureRow(row, tableRow, table.headings)) {
      list.rows.push(row);
    } else {
      list.skippedRowNumbers.push(row.rowNumber);
    }
  });
  return list;
}

/** Returns the first few distinct values of a column, so that the user can recognize it. */
export function listColumnExamples(
  {rows}: Table,
  columnIndex: number,
): string[] {
  const texts = rows
    .slice(0, EXAMPLE_ROW_COUNT)
    .map(({cells}) => cleanCell(cells[columnIndex]));
  return uniq(texts)
    .filter(Boolean)
    .slice(0, EXAMPLE_COUNT)
    .map(text => truncate(text, {omission: '…'}));
}
