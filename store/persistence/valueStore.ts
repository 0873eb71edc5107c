import chunk from 'lodash-es/chunk';
import type {Task} from '../../domain/tasks/Task';
import {getErrorMessage} from '../../domain/text/getErrorMessage';
import type {StateStorage} from '../../services/StateStorage';
import {
  decodeValue,
  encodeValue,
  getRowKey,
  getValueKey,
  isFirstRow,
  KEYS_PER_QUERY,
  readAllRows,
  type Rows,
} from './rows';
import {assertValidValue, type StoredValues} from './storedValues';

const QUARANTINE_PREFIX = 'quarantine/';
/** A smaller write reaches the storage without any await. */
const VALUES_PER_STEP = 100;

export class DamagedRowsError extends Error {
  constructor(
    readonly keys: string[],
    firstCause: unknown,
  ) {
    super(`Cannot decode ${keys.join(', ')}: ${getErrorMessage(firstCause)}`);
    this.name = 'DamagedRowsError';
  }
}

export async function hasQuarantinedRows(
  storage: StateStorage,
): Promise<boolean> {
  const keys = await storage.getAllKeys();
  return keys.some(key => key.startsWith(QUARANTINE_PREFIX));
}

/** Stores JSON values of any size in rows that every platform can read back. */
export function createValueStore(storage: StateStorage) {
  let storedRowKeys = new Set<string>();

  async function removeRows(rowKeys: string[]) {
    for (const keys of chunk(rowKeys, KEYS_PER_QUERY)) {
      await storage.removeMany(keys);
      for (const key of keys) {
        storedRowKeys.delete(key);
      }
    }
  }

  function listStoredRowKeys(key: string, firstPartIndex: number): string[] {
    const rowKeys = [];
    for (
      let index = firstPartIndex;
      storedRowKeys.has(getRowKey(key, index));
      index++
    ) {
      rowKeys.push(getRowKey(key, index));
    }
    return rowKeys;
  }

  return {
    async readValues(): Promise<StoredValues> {
      const rows = await readAllRows(storage);
      const rowKeys = Object.keys(rows);
      storedRowKeys = new Set(rowKeys);
      const values: StoredValues = new Map();
      const failures: {key: string; error: unknown}[] = [];
      for (const key of rowKeys) {
        if (isFirstRow(key) && !key.startsWith(QUARANTINE_PREFIX)) {
          try {
            const value = decodeValue(rows, key);
            assertValidValue(key, value);
            values.set(key, value);
          } catch (error) {
            failures.push({key, error});
          }
        }
      }
      if (failures.length > 0) {
        throw new DamagedRowsError(
          failures.map(({key}) => key),
          failures[0].error,
        );
      }
      return values;
    },

    /** Writes values in one transaction, then drops the rows that they no longer use. */
    async writeValues(values: StoredValues, task: Task): Promise<void> {
      if (values.size === 0) {
        return;
      }
      const rows: Rows = {};
      const surplusRowKeys: string[] = [];
      let encodedCount = 0;
      for (const [key, value] of values) {
        const parts = encodeValue(value);
        parts.forEach((part, index) => {
          rows[getRowKey(key, index)] = part;
        });
        surplusRowKeys.push(...listStoredRowKeys(key, parts.length));
        encodedCount += 1;
        if (encodedCount % VALUES_PER_STEP === 0) {
          await task.yieldIfDue();
        }
      }
      await storage.setMany(rows);
      Object.keys(rows).forEach(rowKey => storedRowKeys.add(rowKey));
      await removeRows(surplusRowKeys);
    },

    removeValues(keys: string[]): Promise<void> {
      return removeRows(keys.flatMap(key => listStoredRowKeys(key, 0)));
    },

    async quarantineValues(keys: string[]): Promise<void> {
      const damagedRows = Object.entries(await readAllRows(storage)).filter(
        ([rowKey]) => keys.includes(getValueKey(rowKey)),
      );
      await storage.setMany(
        Object.fromEntries(
          damagedRows.map(([rowKey, row]) => [QUARANTINE_PREFIX + rowKey, row]),
        ),
      );
      await removeRows(damagedRows.map(([rowKey]) => rowKey));
    },
  };
}
