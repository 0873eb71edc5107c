import {createSearchKey} from '../../domain/text/search';

/** The headings of each field, best first, without case, spaces or punctuation. */
const FIELD_HEADINGS = {
  fixtureNumber: [
    'fixturenumber',
    'fixtureno',
    'channel',
    'chan',
    'channelnumber',
    'ch',
    'fixtureid',
    'fid',
    'headno',
    'usernumber',
    'number',
    'no',
    'id',
  ],
  label: ['label', 'purpose', 'use', 'fixturename', 'name'],
  universe: ['universe', 'dmxuniverse', 'univ', 'uni', 'dmxline'],
  address: [
    'universeaddress',
    'address',
    'dmxaddress',
    'startaddress',
    'dmxstart',
    'addr',
    'patch',
    'dmxpatch',
    'dmx',
    'dmxchannel',
    'absoluteaddress',
    'start',
  ],
  manufacturer: ['manufacturer', 'make', 'brand'],
  typeName: [
    'fixturetype',
    'instrumenttype',
    'type',
    'model',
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

export function recognizeColumns(headings: readonly string[]): ColumnMapping {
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

/** The columns of one DMX break. */
export type BreakColumns = Pick<ColumnMapping, 'universe' | 'address'>;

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
