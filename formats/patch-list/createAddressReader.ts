import type {DmxAddress} from '../../domain/patch/address';
import {createAddressNormalizer} from './addressNotation';
import {cleanCell, getCellText} from './cells';
import {recognizeFurtherBreaks, type ColumnMapping} from './columns';
import {isBareSlot, parseListAddresses} from './parseListAddresses';
import type {Table, TableRow} from './Table';

/** Matches "Universe 2" and "Universe 2: FOH", and not "Universe 1-4". */
const UNIVERSE_HEADING_PATTERN =
  /^(?:dmx )?universe[\s:#]*(\d+)\s*(?:$|[(:–-]\s*[^\d\s])/i;

export interface RowAddresses {
  addresses: DmxAddress[];
  /** The text of an address that could not be read. The fixture is then unpatched. */
  invalidAddress: string | null;
}

/** Reads addresses in the context of their table. Pass it the rows in file order. */
export function createAddressReader(table: Table, mapping: ColumnMapping) {
  const breakColumns =
    mapping.address === undefined
      ? []
      : [mapping, ...recognizeFurtherBreaks(table.headings)];
  const breaks = breakColumns.map(columns => ({
    columns,
    normalizeAddress: createAddressNormalizer(
      table.rows.map(({cells}) => cells[columns.address!] ?? ''),
    ),
    // A merged cell is saved as one value and then blanks, which do not mean universe 1.
    isUniverseRequired: table.rows.some(
      ({cells}) => !['', '1'].includes(getCellText(cells, columns.universe)),
    ),
  }));
  let sectionUniverse = '';

  /** Takes a row that holds no fixture. It can name the universe of the rows below it. */
  function readSubheading({cells}: TableRow) {
    const match = UNIVERSE_HEADING_PATTERN.exec(
      cells.map(cleanCell).find(Boolean) ?? '',
    );
    sectionUniverse = match?.[1] ?? sectionUniverse;
  }

  function readAddresses({cells}: TableRow): RowAddresses {
    const addresses: DmxAddress[] = [];
    for (const {columns, normalizeAddress, isUniverseRequired} of breaks) {
      const addressText = normalizeAddress(getCellText(cells, columns.address));
      let universeText = getCellText(cells, columns.universe);
      if (!universeText && isBareSlot(addressText)) {
        universeText = sectionUniverse || (isUniverseRequired ? '?' : '');
      }
      const parsed = parseListAddresses(addressText, universeText);
      if (!parsed) {
        return {
          addresses: [],
          invalidAddress: [universeText, addressText]
            .filter(Boolean)
            .join(' / '),
        };
      }
      addresses.push(...parsed);
    }
    return {addresses, invalidAddress: null};
  }

  table.titleRows.forEach(readSubheading);
  return {readAddresses, readSubheading};
}
