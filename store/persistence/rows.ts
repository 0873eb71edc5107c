import chunk from 'lodash-es/chunk';
import type {StateStorage} from '../../services/StateStorage';

// A value is JSON in one or more rows. The row `key` holds
// `<row count>:<first part>`, and the rows `key#1`, `key#2`, ... hold the rest.

/** Android cannot read a row over about 2 MB. This is at most 480 KB of UTF-8. */
const MAX_ROW_LENGTH = 160_000;
/** SQLite before 3.32 binds at most 999 variables in a statement. */
export const KEYS_PER_QUERY = 500;
const PART_SEPARATOR = '#';
const HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]/;

export type Rows = Record<string, string>;

export function getRowKey(key: string, partIndex: number): string {
  return partIndex === 0 ? key : `${key}${PART_SEPARATOR}${partIndex}`;
}

export function getValueKey(rowKey: string): string {
  return rowKey.split(PART_SEPARATOR)[0];
}

export function isFirstRow(rowKey: string): boolean {
  return !rowKey.includes(PART_SEPARATOR);
}

/** Returns the content of each row of value, in order. */
export function encodeValue(value: unknown): string[] {
  const json = JSON.stringify(value);
  const parts: string[] = [];
  for (let start = 0; start < json.length;) {
    let end = start + MAX_ROW_LENGTH;
    // Half a surrogate pair does not survive conversion to UTF-8.
    if (HIGH_SURROGATE_PATTERN.test(json.charAt(end - 1))) {
      end -= 1;
    }
    parts.push(json.slice(start, end));
    start = end;
  }
  parts[0] = `${parts.length}:${parts[0]}`;
  return parts;
}

/** Throws SyntaxError when a row of the value is missing or damaged. */
export function decodeValue(rows: Rows, key: string): unknown {
  const firstRow = rows[key];
  const colonIndex = firstRow.indexOf(':');
  const rowCount = Number(firstRow.slice(0, colonIndex));
  let json = firstRow.slice(colonIndex + 1);
  for (let partIndex = 1; partIndex < rowCount; partIndex++) {
    const part = rows[getRowKey(key, partIndex)];
    if (part === undefined) {
      throw new SyntaxError(`${key} lacks row ${partIndex} of ${rowCount}`);
    }
    json += part;
  }
  return JSON.parse(json);
}

export async function readAllRows(storage: StateStorage): Promise<Rows> {
  const rows: Rows = {};
  for (const keys of chunk(await storage.getAllKeys(), KEYS_PER_QUERY)) {
    const values = await storage.getMany(keys);
    for (const key of keys) {
      const value = values[key];
      if (typeof value !== 'string') {
        throw new Error(`Storage lists the key ${key} but returns no value`);
      }
      rows[key] = value;
    }
  }
  return rows;
}
