import isPlainObject from 'lodash-es/isPlainObject';
import {getFilePaths} from '../records/filePaths';
import {TABLE_NAMES} from '../records/tables';
import type {RecordVersion} from './RecordVersion';
import {isStoredPath} from './remoteNames';

/** Equals the format version of the stored state, because records are transferred as they are stored. */
export const SYNC_FORMAT_VERSION = 1;

/** One upload. Every later format keeps formatVersion, and tableName and id in each version. */
export interface ChangeSet {
  formatVersion: number;
  deviceName: string;
  versions: RecordVersion[];
  resolvedConflictIds: string[];
}

function isValidVersion({
  tableName,
  id,
  deviceId,
  updatedAt,
  vector,
  record,
}: RecordVersion): boolean {
  const hasValidKey =
    TABLE_NAMES.includes(tableName) &&
    typeof id === 'string' &&
    !(id in Object.prototype);
  const hasValidStamp =
    Number.isFinite(updatedAt) && vector?.[deviceId] === updatedAt;
  const hasValidRecord =
    record === null ||
    (record?.id === id &&
      record.updatedAt === updatedAt &&
      getFilePaths(record).every(isStoredPath));
  return hasValidKey && hasValidStamp && hasValidRecord;
}

function isValidChangeSet(changeSet: ChangeSet): boolean {
  if (
    !Array.isArray(changeSet?.versions) ||
    !changeSet.versions.every(isPlainObject)
  ) {
    return false;
  }
  return (
    changeSet.formatVersion > SYNC_FORMAT_VERSION ||
    (changeSet.formatVersion === SYNC_FORMAT_VERSION &&
      typeof changeSet.deviceName === 'string' &&
      Array.isArray(changeSet.resolvedConflictIds) &&
      changeSet.versions.every(isValidVersion))
  );
}

/** Throws SyntaxError for a damaged change set. One in a newer format is returned unchecked. */
export function parseChangeSet(text: string): ChangeSet {
  const changeSet: ChangeSet = JSON.parse(text);
  if (!isValidChangeSet(changeSet)) {
    throw new SyntaxError('The change set has missing or invalid fields');
  }
  return changeSet;
}
