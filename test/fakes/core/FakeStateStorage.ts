import type {StateStorage} from '../../../services/StateStorage';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;
const SQLITE_VARIABLE_LIMIT = 999;

/** Behaves as async-storage does on Android: an oversized row is written, and then cannot be read. */
export function createFakeStateStorage(): StateStorage & {
  rows: Map<string, string>;
} {
  const rows = new Map<string, string>();

  function readRow(key: string): string | null {
    const row = rows.get(key) ?? null;
    if (row && Buffer.byteLength(row) > ANDROID_ROW_LIMIT_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return row;
  }

  return {
    rows,
    getAllKeys: async () => [...rows.keys()],
    async getMany(keys) {
      if (keys.length > SQLITE_VARIABLE_LIMIT) {
        throw new Error('too many SQL variables');
      }
      return Object.fromEntries(keys.map(key => [key, readRow(key)]));
    },
    async setMany(entries) {
      for (const [key, row] of Object.entries(entries)) {
        // The database stores UTF-8, which has no lone surrogates.
        rows.set(key, Buffer.from(row).toString());
      }
    },
    async removeMany(keys) {
      keys.forEach(key => rows.delete(key));
    },
  };
}
