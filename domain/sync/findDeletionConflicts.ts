import {listAncestors} from '../records/relations';
import {getRecordKey, listTableRecords} from '../records/tables';
import type {Conflict} from './RecordVersion';
import {getLocalVersion, type Snapshot} from './Replica';

/**
 * One device can keep working inside a show, scout or folder that another has
 * deleted. No single record conflicts then, so this offers the undeleted container.
 */
export function findDeletionConflicts(
  snapshot: Snapshot,
  deviceId: string,
): Conflict[] {
  const {tables, index} = snapshot;
  const conflictingIds = new Set(index.conflicts.map(({record}) => record.id));
  const conflicts: Conflict[] = [];
  for (const edit of listTableRecords(tables)) {
    const {id: editId, updatedAt, deletedAt} = edit.record;
    for (const {tableName, record} of listAncestors(tables, edit)) {
      if (
        deletedAt === null &&
        record.deletedAt !== null &&
        record.updatedAt < updatedAt &&
        !conflictingIds.has(record.id)
      ) {
        const editReference = {tableName: edit.tableName, id: editId};
        conflictingIds.add(record.id);
        conflicts.push({
          id: `${getRecordKey({tableName, id: record.id})}/${record.updatedAt}`,
          tableName,
          deviceId: getLocalVersion(snapshot, editReference, deviceId)!
            .deviceId,
          record: {...record, updatedAt, deletedAt: null},
        });
      }
    }
  }
  return conflicts.filter(({id}) => !(id in index.resolutions));
}
