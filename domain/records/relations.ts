import compact from 'lodash-es/compact';
import type {Plot} from '../plot/records';
import type {StoredRecord} from './StoredRecord';
import type {
  RecordReference,
  RecordTables,
  TableName,
  TableRecord,
} from './tables';

/** A record is inside the record that one of these fields names, and is deleted with it. */
const PARENT_FIELDS: [field: string, tableName: TableName][] = [
  ['showId', 'shows'],
  ['scoutId', 'scouts'],
  ['folderId', 'folders'],
  ['parentId', 'folders'],
];

function getReference(
  record: object,
  field: string,
  tableName: TableName,
): RecordReference | undefined {
  const id: unknown = Reflect.get(record, field);
  return typeof id === 'string' ? {tableName, id} : undefined;
}

export function getParentReference(
  record: StoredRecord,
): RecordReference | undefined {
  for (const [field, tableName] of PARENT_FIELDS) {
    const reference = getReference(record, field, tableName);
    if (reference) {
      return reference;
    }
  }
  return undefined;
}

/** Lists the fixture type and the plot symbols that a record cannot be shown without. */
export function listDependencies({
  tableName,
  record,
}: TableRecord): RecordReference[] {
  return compact(
    tableName === 'plots'
      ? (record as Plot).elements.map(element =>
          getReference(element, 'symbolId', 'customSymbols'),
        )
      : [getReference(record, 'fixtureTypeId', 'fixtureTypes')],
  );
}

export function findRecord(
  tables: RecordTables,
  {tableName, id}: RecordReference,
): StoredRecord | undefined {
  return tables[tableName][id];
}

/** Lists the records around start, nearest first. Synced moves can form a cycle, whose folders have no parent. */
export function listAncestors(
  tables: RecordTables,
  start: TableRecord,
): TableRecord[] {
  const chain = [start];
  // An array's iterator also visits the items that the loop adds.
  for (const {record} of chain) {
    const reference = getParentReference(record);
    const parent = reference && findRecord(tables, reference);
    const cycleIndex = chain.findIndex(item => item.record === parent);
    if (cycleIndex >= 0) {
      return chain.slice(1, cycleIndex + 1);
    }
    if (parent) {
      chain.push({tableName: reference.tableName, record: parent});
    }
  }
  return chain.slice(1);
}

/** Returns the stored version of each record, which an edit or a sync can have replaced. Purged records are omitted. */
export function findStoredVersions(
  tables: RecordTables,
  tableRecords: readonly TableRecord[],
): TableRecord[] {
  return tableRecords.flatMap(({tableName, record: {id}}) => {
    const record = findRecord(tables, {tableName, id});
    return record ? [{tableName, record}] : [];
  });
}
