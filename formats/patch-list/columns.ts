import partition from 'lodash-es/partition';
import {createSearchKey} from '../../domain/text/search';
import {getCellText} from './cells';
import type {Table} from './Table';

const SAMPLE_ROW_COUNT = 50;

/** The headings of each field, best first, without case, spaces or punctuation. */
const FIELD_HEADINGS = {
  fixtureNumber: [
    'fixturenumber',
    'fixtureno',
    'channel',
    'chan',
    'channelnumber',
    'channelno',
    'channumber',
    'ch',
    'chnumber',
    'fixtureid',
    'fixid',
    'fixnumber',
    'fid',
    'channelid',
    'headno',
    'headnumber',
    'head',
    'usernumber',
    'number',
    'no',
    'id',
  ],
  label: ['label', 'purpose', 'use', 'fixturename', 'name'],
  universe: [
    'universe',
    'dmxuniverse',
    'universenumber',
    'univ',
    'uni',
    'dmxline',
  ],
  address: [
    'universeaddress',
    'address',
    'dmxaddress',
    'startaddress',
    'dmxstartaddress',
    'addressnumber',
    'dmxstart',
    'addr',
    'dmxaddr',
    'startaddr',
    'uaddr',
    'uniaddr',
    'univaddr',
    'patchaddress',
    'patch',
    'dmxpatch',
    'dmx',
    'dmxchannel',
    'startchannel',
    'absoluteaddress',
    'absaddress',
    'start',
  ],
  manufacturer: ['manufacturer', 'make', 'brand'],
  typeName: [
    'fixturetype',
    'instrumenttype',
    'insttype',
    'instrtype',
    'fixturemodel',
    'model',
    'type',
    'instrument',
    'luminaire',
    'fixture',
  ],
  modeName: [
    'gdtffixturemode',
    'mode',
    'dmxmode',
    'fixturemode',
    'personality',
  ],
  footprint: [
    'footprint',
    'dmxfootprint',
    'dmxchannels',
    'channels',
    'channelcount',
    'dmxqty',
  ],
  positionName: ['position', 'hangingposition', 'location'],
  unitNumber: ['unitnumber', 'unit', 'unitno'],
  color: ['colour', 'color', 'gel', 'filter'],
  circuit: ['circuit', 'circuitnumber', 'ckt', 'circuitname'],
  notes: ['notes', 'note', 'comments', 'comment', 'remarks', 'description'],
};

export type ListField = keyof typeof FIELD_HEADINGS;

export const LIST_FIELDS = Object.keys(FIELD_HEADINGS) as ListField[];

/** The column index of each field that is imported. */
export type ColumnMapping = Partial<Record<ListField, number>>;

function createHeadingKey(heading: string): string {
  return createSearchKey(heading.replace('#', 'number'));
}

/** Maps fields to columns by their headings alone. */
export function matchHeadings(headings: readonly string[]): ColumnMapping {
  const keys = headings.map(createHeadingKey);
  const mapping: ColumnMapping = {};
  for (const field of LIST_FIELDS) {
    const key = FIELD_HEADINGS[field].find(heading => keys.includes(heading));
    if (key) {
      mapping[field] = keys.indexOf(key);
    }
  }
  return mapping;
}

function listSampleTexts({rows}: Table, columnIndex: number): string[] {
  return rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({cells}) => getCellText(cells, columnIndex))
    .filter(Boolean);
}

/** As matchHeadings, and also resolves the headings whose meaning depends on the rest of the table. */
export function recognizeColumns(table: Table): ColumnMapping {
  const {universe, address} = matchHeadings(table.headings);

  function resolveKey(key: string, index: number): string {
    // In "Universe, Channel" with no address column, the channel is the DMX slot.
    if (/^(channel|chan|ch)$/.test(key) && address === undefined) {
      return universe === index - 1 ? 'address' : key;
    }
    // A dimmer number is an address only where it is written as one.
    if (key === 'dimmer' && address === undefined) {
      const isAddress = listSampleTexts(table, index).some(text =>
        /^\d+\/\d+$/.test(text),
      );
      return isAddress ? 'address' : key;
    }
    if (key === 'fixture') {
      const [numbers, names] = partition(listSampleTexts(table, index), text =>
        /^[\d.]+$/.test(text),
      );
      return numbers.length > names.length ? 'id' : key;
    }
    return key;
  }

  return matchHeadings(table.headings.map(createHeadingKey).map(resolveKey));
}

/** The columns of one DMX break. */
type BreakColumns = Pick<ColumnMapping, 'universe' | 'address'>;

/** Finds "Break 2 universe", "Break 2 address" and so on, as the app's own patch sheet names them. */
export function recognizeFurtherBreaks(
  headings: readonly string[],
): BreakColumns[] {
  const keys = headings.map(createHeadingKey);
  return keys.flatMap((key, index) =>
    /^break\d+address$/.test(key)
      ? {
          address: index,
          universe: keys.indexOf(key.replace('address', 'universe')),
        }
      : [],
  );
}
