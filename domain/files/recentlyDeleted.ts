import {millisecondsInDay} from 'date-fns/constants';
import groupBy from 'lodash-es/groupBy';
import orderBy from 'lodash-es/orderBy';
import uniqBy from 'lodash-es/uniqBy';
import {
  findStoredVersions,
  listAncestors,
  listDependencies,
} from '../records/relations';
import {
  getRecordKey,
  listTableRecords,
  type RecordTables,
  type TableRecord,
} from '../records/tables';

export const RETENTION_DAY_COUNT = 30;

/** The records of one table that one action deleted. */
export interface Deletion {
  key: string;
  deletedAt: number;
  records: TableRecord[];
}

function getKey({tableName, record}: TableRecord): string {
  return getRecordKey({tableName, id: record.id});
}

/** Returns the newest first. */
export function listDeletions(tables: RecordTables): Deletion[] {
  const groups = groupBy(
    listTableRecords(tables).filter(({record}) => record.deletedAt !== null),
    ({tableName, record}) => `${tableName}/${record.deletedAt}`,
  );
  const deletions = Object.entries(groups).map(([key, records]) => ({
    key,
    deletedAt: records[0].record.deletedAt!,
    records,
  }));
  return orderBy(deletions, 'deletedAt', 'desc');
}

/** Returns 0 once the deletion is due to be purged. */
export function countDaysLeft({deletedAt}: Deletion, timeMs: number): number {
  const elapsedDayCount = Math.floor(
    Math.max(0, timeMs - deletedAt) / millisecondsInDay,
  );
  return Math.max(0, RETENTION_DAY_COUNT - elapsedDayCount);
}

export function clearDeletedAt({tableName, record}: TableRecord): TableRecord {
  return {tableName, record: {...record, deletedAt: null}};
}

/** Returns the deleted ones among the stored versions of roots and the shows, scouts and folders around them. */
export function collectDeletedRecords(
  tables: RecordTables,
  roots: readonly TableRecord[],
): TableRecord[] {
  const deleted = findStoredVersions(tables, roots)
    .flatMap(root => [root, ...listAncestors(tables, root)])
    .filter(({record}) => record.deletedAt !== null);
  return uniqBy(deleted, getKey);
}

/** Returns roots with everything inside them, except fixture types and symbols that another record still uses. */
export function collectPurgedRecords(
  tables: RecordTables,
  roots: readonly TableRecord[],
): TableRecord[] {
  const allRecords = listTableRecords(tables);
  const rootKeys = new Set(roots.map(getKey));
  const contents = allRecords.filter(tableRecord =>
    listAncestors(tables, tableRecord).some(ancestor =>
      rootKeys.has(getKey(ancestor)),
    ),
  );
  const collected = new Map(
    [...roots, ...contents].map(item => [getKey(item), item]),
  );
  for (const tableRecord of allRecords) {
    if (!collected.has(getKey(tableRecord))) {
      for (const dependency of listDependencies(tableRecord)) {
        collected.delete(getRecordKey(dependency));
      }
    }
  }
  return [...collected.values()];
}
