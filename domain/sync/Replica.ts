import {findRecord} from '../records/relations';
import type {StoredRecord} from '../records/StoredRecord';
import {
  getRecordKey,
  TABLE_NAMES,
  type RecordReference,
  type RecordTables,
  type Tombstone,
} from '../records/tables';
import type {
  Conflict,
  RecordVersion,
  RemoteVersion,
  VersionStamp,
} from './RecordVersion';

export interface IndexEntry extends VersionStamp {
  changeSetName: string;
}

/** What this device knows about the cloud. It is stored in the same transaction as the records. */
export interface SyncIndex {
  /** The last synced version of each record, by record key. */
  entries: Record<string, IndexEntry>;
  /** The cloud's change sets by name. A partial one has versions that still wait for their files. */
  changeSets: Record<string, 'applied' | 'partial'>;
  conflicts: Conflict[];
  /** For each resolved conflict id, the change set that says so. Empty before the upload. */
  resolutions: Record<string, string>;
  /** The stored files that were in use at the last sync. */
  filePaths: string[];
  deviceNames: Record<string, string>;
}

export const EMPTY_SYNC_INDEX: SyncIndex = {
  entries: {},
  changeSets: {},
  conflicts: [],
  resolutions: {},
  filePaths: [],
  deviceNames: {},
};

export interface Snapshot {
  tables: RecordTables;
  tombstones: Record<string, Tombstone>;
  index: SyncIndex;
}

/** This device's copy of the data. */
export interface Replica {
  deviceId: string;
  deviceName: string;
  getSnapshot(): Snapshot;
  /** Stores versions verbatim, atomically with the index changes. */
  applyUpdate(
    indexChanges: Partial<SyncIndex>,
    versions?: readonly RecordVersion[],
  ): void;
  /** Resolves once the current state is durable. */
  flush(): Promise<void>;
}

export function getLocalVersion(
  {tables, tombstones, index}: Snapshot,
  {tableName, id}: RecordReference,
  deviceId: string,
): RecordVersion | undefined {
  const key = getRecordKey({tableName, id});
  const record = findRecord(tables, {tableName, id}) ?? null;
  const updatedAt = (record ?? tombstones[key])?.updatedAt;
  if (updatedAt === undefined) {
    return undefined;
  }
  const entry: IndexEntry | undefined = index.entries[key];
  const origin =
    entry?.updatedAt === updatedAt
      ? {deviceId: entry.deviceId, vector: entry.vector}
      : {deviceId, vector: {...entry?.vector, [deviceId]: updatedAt}};
  return {...tombstones[key], tableName, id, updatedAt, ...origin, record};
}

/**
 * Lists the records and tombstones that the cloud lacks. This is the upload
 * queue: it follows from the stored state, so it survives a restart, and it
 * refills when the cloud's files are erased or the account changes.
 */
export function listPendingReferences({
  tables,
  tombstones,
  index,
}: Snapshot): RecordReference[] {
  const pending: RecordReference[] = [];

  function addIfPending(reference: RecordReference, updatedAt: number) {
    const entry = index.entries[getRecordKey(reference)];
    if (
      entry?.updatedAt !== updatedAt ||
      !index.changeSets[entry.changeSetName]
    ) {
      pending.push(reference);
    }
  }

  for (const tableName of TABLE_NAMES) {
    for (const {id, updatedAt} of Object.values<StoredRecord>(
      tables[tableName],
    )) {
      addIfPending({tableName, id}, updatedAt);
    }
  }
  for (const tombstone of Object.values(tombstones)) {
    addIfPending(tombstone, tombstone.updatedAt);
  }
  return pending;
}

export function addIndexEntries(
  entries: SyncIndex['entries'],
  versions: readonly RemoteVersion[],
): SyncIndex['entries'] {
  const nextEntries = {...entries};
  for (const version of versions) {
    const {deviceId, updatedAt, vector, changeSetName} = version;
    nextEntries[getRecordKey(version)] = {
      deviceId,
      updatedAt,
      vector,
      changeSetName,
    };
  }
  return nextEntries;
}
