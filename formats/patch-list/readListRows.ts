import isEqual from 'lodash-es/isEqual';
import truncate from 'lodash-es/truncate';
import uniq from 'lodash-es/uniq';
import {SLOT_COUNT} from '../../domain/patch/address';
import {mapInSteps} from '../../domain/tasks/mapInSteps';
import type {Task} from '../../domain/tasks/Task';
import {cleanCell, getCellText, normalizeNumber} from './cells';
import type {ColumnMapping, ListField} from './columns';
import {createAddressReader, type RowAddresses} from './createAddressReader';
import type {Table, TableRow} from './Table';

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

export interface ListRow extends RowAddresses {
  rowNumber: number;
  listedType: ListedType;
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
  const footprint = Number(normalizeNumber(text.replace(/\s*ch[a-z.]*$/i, '')));
  return Number.isInteger(footprint) &&
    footprint >= 1 &&
    footprint <= SLOT_COUNT
    ? footprint
    : null;
}

/** Lightwright prints a channel as "(101)". */
function parseFixtureNumber(text: string): string {
  return normalizeNumber(text.replace(/^\((.*)\)$/, '$1'));
}

function convertRow(
  {rowNumber, cells}: TableRow,
  mapping: ColumnMapping,
  {addresses, invalidAddress}: RowAddresses,
): ListRow {
  const getText = (field: ListField) => getCellText(cells, mapping[field]);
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
      fixtureNumber: parseFixtureNumber(getText('fixtureNumber')),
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
  const isPatched = row.addresses.length > 0;
  // The count in a row of totals can lie in the address column, but such a row has no type.
  if (isPatched && row.listedType.typeName) {
    return true;
  }
  const texts = cells.map(cleanCell).filter(Boolean);
  return (
    (isPatched || texts.length > 1 || /^\d+$/.test(row.fields.fixtureNumber)) &&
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
  const {readAddresses, readSubheading} = createAddressReader(table, mapping);
  await mapInSteps(table.rows, task, tableRow => {
    const row = convertRow(tableRow, mapping, readAddresses(tableRow));
    if (isFixtureRow(row, tableRow, table.headings)) {
      list.rows.push(row);
    } else {
      list.skippedRowNumbers.push(row.rowNumber);
      readSubheading(tableRow);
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
