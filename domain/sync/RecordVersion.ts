import type {StoredRecord} from '../records/StoredRecord';
import {
  getRecordKey,
  type TableRecord,
  type Tombstone,
} from '../records/tables';

export interface VersionStamp {
  /** The device that made the edit. */
  deviceId: string;
  updatedAt: number;
  /** A version vector: for each device, the updatedAt of its last edit that this version builds on. */
  vector: Record<string, number>;
}

export interface RecordVersion extends Tombstone, VersionStamp {
  /** Null in a tombstone. */
  record: StoredRecord | null;
}

export interface RemoteVersion extends RecordVersion {
  changeSetName: string;
}

/** A losing version, kept until the user restores or discards it. */
export interface Conflict extends TableRecord {
  /** The same on every device. */
  id: string;
  deviceId: string;
}

/** Sorts the latest first. The device id breaks a tie the same way on every device. */
export function compareVersions(
  first: VersionStamp,
  second: VersionStamp,
): number {
  if (
    first.updatedAt !== second.updatedAt ||
    first.deviceId === second.deviceId
  ) {
    return second.updatedAt - first.updatedAt;
  }
  return first.deviceId > second.deviceId ? -1 : 1;
}

/** True when version is other, or was edited from it. */
export function includesVersion(
  version: VersionStamp,
  other: VersionStamp,
): boolean {
  return (version.vector[other.deviceId] ?? -Infinity) >= other.updatedAt;
}

/** Ignores when the two were saved or deleted, and what every network scan rewrites in a device. */
export function hasSameContent(
  first: StoredRecord | null,
  second: StoredRecord | null,
): boolean {
  const serializeContent = (record: StoredRecord | null) =>
    JSON.stringify(
      record && {
        ...record,
        updatedAt: 0,
        lastSeen: undefined,
        report: undefined,
        deletedAt: record.deletedAt !== null,
      },
    );
  return serializeContent(first) === serializeContent(second);
}

/** A losing tombstone holds nothing to keep, and gives no conflict. */
export function createConflicts(losers: readonly RecordVersion[]): Conflict[] {
  return losers.flatMap(({tableName, id, deviceId, updatedAt, record}) =>
    record
      ? [
          {
            id: `${getRecordKey({tableName, id})}/${deviceId}/${updatedAt}`,
            tableName,
            deviceId,
            record,
          },
        ]
      : [],
  );
}
