import {getFilePaths} from '../records/filePaths';
import type {StoredRecord} from '../records/StoredRecord';
import {
  listTableRecords,
  type RecordTables,
  type TableRecord,
} from '../records/tables';

// Records are immutable, and every sync scans them all.
const pathsByRecord = new WeakMap<StoredRecord, string[]>();

/** Includes the files of deleted records and of the losing versions of conflicts. */
export function listReferencedPaths(
  tables: RecordTables,
  conflicts: readonly TableRecord[],
): Set<string> {
  const referencedPaths = new Set<string>();
  for (const {record} of [...listTableRecords(tables), ...conflicts]) {
    let paths = pathsByRecord.get(record);
    if (!paths) {
      paths = getFilePaths(record);
      pathsByRecord.set(record, paths);
    }
    for (const path of paths) {
      referencedPaths.add(path);
    }
  }
  return referencedPaths;
}
