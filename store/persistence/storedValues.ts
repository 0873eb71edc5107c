import isPlainObject from 'lodash-es/isPlainObject';
import type {StoredRecord} from '../../domain/records/StoredRecord';
import {
  createEmptyTables,
  getRecordKey,
  TABLE_NAMES,
  type TableName,
  type Tombstone,
} from '../../domain/records/tables';
import type {RecordsState} from '../records/slice';

export const FORMAT_VERSION_KEY = 'formatVersion';
const SLICE_PREFIX = 'slice/';
const RECORD_PREFIX = 'record/';
/** redux-persist adds this key to the state. */
const PERSIST_METADATA_KEY = '_persist';

/** Decoded values by storage key. */
export type StoredValues = Map<string, unknown>;

export interface StoredState {
  records: RecordsState;
  [sliceName: string]: unknown;
}

// A tombstone takes its record's key, so one transaction replaces one with the other.
type RecordValue =
  {tableName: TableName; record: StoredRecord} | {tombstone: Tombstone};

function isValidValue(key: string, value: unknown): boolean {
  if (key === FORMAT_VERSION_KEY) {
    return Number.isInteger(value) && Number(value) >= 1;
  }
  if (key.startsWith(RECORD_PREFIX)) {
    const {tombstone, tableName, record} = Object(value);
    const reference = tombstone ?? {tableName, id: record?.id};
    return key === RECORD_PREFIX + getRecordKey(reference);
  }
  return !key.startsWith(SLICE_PREFIX) || isPlainObject(value);
}

/** Throws TypeError for JSON that cannot be the value of key. */
export function assertValidValue(key: string, value: unknown): void {
  if (!isValidValue(key, value)) {
    throw new TypeError(`The value of ${key} does not match its key`);
  }
}

export function buildState(values: StoredValues): StoredState {
  const records: RecordsState = {tables: createEmptyTables(), tombstones: {}};
  const state: StoredState = {records};
  values.forEach((value, key) => {
    if (key.startsWith(SLICE_PREFIX)) {
      state[key.slice(SLICE_PREFIX.length)] = value;
    } else if (key.startsWith(RECORD_PREFIX)) {
      addRecordValue(records, value as RecordValue);
    }
  });
  return state;
}

function addRecordValue(records: RecordsState, value: RecordValue) {
  if ('tombstone' in value) {
    records.tombstones[getRecordKey(value.tombstone)] = value.tombstone;
  } else {
    const table: Record<string, StoredRecord> = records.tables[value.tableName];
    table[value.record.id] = value.record;
  }
}

function listChangedKeys(
  previous: Record<string, unknown>,
  next: Record<string, unknown>,
): string[] {
  return previous === next
    ? []
    : Object.keys(next).filter(key => next[key] !== previous[key]);
}

/** Compares by reference, and returns the values of next that must be written. */
export function findChangedValues(
  previous: StoredState,
  next: StoredState,
): StoredValues {
  const values: StoredValues = new Map();
  for (const sliceName of listChangedKeys(previous, next)) {
    if (sliceName !== 'records' && sliceName !== PERSIST_METADATA_KEY) {
      values.set(SLICE_PREFIX + sliceName, next[sliceName]);
    }
  }
  const {tables, tombstones} = next.records;
  for (const tableName of TABLE_NAMES) {
    for (const id of listChangedKeys(
      previous.records.tables[tableName],
      tables[tableName],
    )) {
      const value: RecordValue = {tableName, record: tables[tableName][id]};
      values.set(RECORD_PREFIX + getRecordKey({tableName, id}), value);
    }
  }
  for (const key of listChangedKeys(previous.records.tombstones, tombstones)) {
    const value: RecordValue = {tombstone: tombstones[key]};
    values.set(RECORD_PREFIX + key, value);
  }
  return values;
}
