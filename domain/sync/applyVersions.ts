import uniqBy from 'lodash-es/uniqBy';
import {getRecordKey} from '../records/tables';
import {findDeletionConflicts} from './findDeletionConflicts';
import {mergeVersions} from './mergeVersions';
import type {RemoteVersion} from './RecordVersion';
import {addIndexEntries, type Replica} from './Replica';

/** Synchronous, so that no edit falls between the merge and its result. */
export function applyVersions(
  replica: Replica,
  versions: RemoteVersion[],
): void {
  const snapshot = replica.getSnapshot();
  const {index} = snapshot;
  const {winners, duplicates, conflicts} = mergeVersions(
    snapshot,
    versions,
    replica.deviceId,
  );
  // A valid entry keeps its change set. Two devices would otherwise each delete their own copy.
  const confirmations = duplicates.filter(version => {
    const entry = index.entries[getRecordKey(version)];
    return (
      entry?.updatedAt !== version.updatedAt ||
      !index.changeSets[entry.changeSetName]
    );
  });
  replica.applyUpdate(
    {
      entries: addIndexEntries(index.entries, [...winners, ...confirmations]),
      conflicts: uniqBy([...index.conflicts, ...conflicts], 'id'),
    },
    winners,
  );

  const merged = replica.getSnapshot();
  const deletionConflicts = findDeletionConflicts(merged, replica.deviceId);
  if (deletionConflicts.length > 0) {
    replica.applyUpdate({
      conflicts: [...merged.index.conflicts, ...deletionConflicts],
    });
  }
}

/** Marks the change sets in names as applied, except those that hold one of remainingVersions. */
export function completeChangeSets(
  replica: Replica,
  names: string[],
  remainingVersions: RemoteVersion[],
): void {
  const changeSets = {...replica.getSnapshot().index.changeSets};
  for (const name of names) {
    changeSets[name] = 'applied';
  }
  for (const {changeSetName} of remainingVersions) {
    changeSets[changeSetName] = 'partial';
  }
  replica.applyUpdate({changeSets});
}
