import partition from 'lodash-es/partition';
import {getFilePaths} from '../records/filePaths';
import {listDependencies} from '../records/relations';
import {getRecordKey} from '../records/tables';
import type {RecordVersion} from './RecordVersion';

export function listVersionPaths({record}: RecordVersion): string[] {
  return record ? getFilePaths(record) : [];
}

/** A version is blocked when its record, or a fixture type that it uses, has a file that fails hasFile. */
export function partitionByFiles<Version extends RecordVersion>(
  versions: Version[],
  hasFile: (path: string) => boolean,
): [ready: Version[], blocked: Version[]] {
  const blockedKeys = new Set(
    versions
      .filter(version => !listVersionPaths(version).every(hasFile))
      .map(getRecordKey),
  );
  if (blockedKeys.size === 0) {
    return [versions, []];
  }
  return partition(versions, ({tableName, id, record}) =>
    [
      {tableName, id},
      ...(record ? listDependencies({tableName, record}) : []),
    ].every(reference => !blockedKeys.has(getRecordKey(reference))),
  );
}
