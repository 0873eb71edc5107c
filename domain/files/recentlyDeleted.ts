import {millisecondsInDay} from 'date-fns/constants';
import groupBy from 'lodash-es/groupBy';
import orderBy from 'lodash-es/orderBy';
import {
  findRecord,
  getParentReference,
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

/** Returns roots with every deleted show, scout or folder around them, which would still hide them. */
export function collectRestoredRecords(
  tables: RecordTables,
  roots: readonly TableRecord[],
): TableRecord[] {
  const collected = new Map(roots.map(root => [getKey(root), root]));
  // A Map's iterator also visits the entries that the loop adds.
  for (const {record} of collected.values()) {
    const reference = getParentReference(record);
    const parent = reference && findRecord(tables, reference);
    if (parent) {
      collected.set(getRecordKey(reference), {
        tableName: reference.tableName,
        record: parent,
      });
    }
  }
  return [...collected.values()].filter(
    ({record}) => record.deletedAt !== null,
  );
}

/** Returns roots with everything inside them, except fixture types and symbols that another record still uses. */
export function collectPurgedRecords(
  tables: RecordTables,
  roots: readonly TableRecord[],
): TableRecord[] {
  const allRecords = listTableRecords(tables);
  const childrenByKey = groupBy(allRecords, ({record}) => {
    const parent = getParentReference(record);
    return parent ? getRecordKey(parent) : '';
  });
  const collected = new Map(roots.map(root => [getKey(root), root]));
  for (const key of collected.keys()) {
    childrenByKey[key]?.forEach(child => collected.set(getKey(child), child));
  }
  for (const tableRecord of allRecords) {
    if (!collected.has(getKey(tableRecord))) {
      for (const dependency of listDependencies(tableRecord)) {
        collected.delete(getRecordKey(dependency));
      }
    }
  }
  return [...collected.values()];
}
