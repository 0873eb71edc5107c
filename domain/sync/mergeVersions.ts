import compact from 'lodash-es/compact';
import groupBy from 'lodash-es/groupBy';
import {
  findRecord,
  getParentReference,
  listDependencies,
} from '../records/relations';
import {
  getRecordKey,
  listTableRecords,
  type RecordReference,
} from '../records/tables';
import {
  compareVersions,
  createConflicts,
  hasSameContent,
  includesVersion,
  type Conflict,
  type RecordVersion,
  type RemoteVersion,
} from './RecordVersion';
import {getLocalVersion, type Snapshot} from './Replica';

interface Merge {
  /** Remote versions that replace the local ones. */
  winners: RemoteVersion[];
  /** Remote copies of the local versions. */
  duplicates: RemoteVersion[];
  conflicts: Conflict[];
}

/** Returns the versions that no later one builds on, apart from the winner and its equals. */
function findLosers(sortedVersions: RecordVersion[]): RecordVersion[] {
  return sortedVersions.filter(
    (version, index) =>
      index > 0 &&
      !sortedVersions
        .slice(0, index)
        .some(later => includesVersion(later, version)) &&
      !hasSameContent(version.record, sortedVersions[0].record),
  );
}

/**
 * One device can purge a show that another has restored or added to. The
 * tombstones of its unedited contents then conflict with nothing, so this finds
 * the removed records that this device still needs.
 */
function findNeededRemovals(
  {tables}: Snapshot,
  removals: RecordVersion[],
  losers: RecordVersion[],
): RecordVersion[] {
  if (removals.length === 0) {
    return [];
  }
  const removedKeys = new Set(removals.map(getRecordKey));
  losers.forEach(loser => removedKeys.delete(getRecordKey(loser)));
  const neededKeys = new Set(
    listTableRecords(tables)
      .filter(
        ({tableName, record}) =>
          !removedKeys.has(getRecordKey({tableName, id: record.id})),
      )
      .flatMap(survivor =>
        compact([
          getParentReference(survivor.record),
          ...listDependencies(survivor),
        ]),
      )
      .map(getRecordKey),
  );

  function isNeeded(removal: RecordVersion): boolean {
    const parent = getParentReference(removal.record!);
    const hasSurvivingParent =
      parent !== undefined &&
      getRecordKey(parent) === removal.parentKey &&
      findRecord(tables, parent) !== undefined &&
      !removedKeys.has(removal.parentKey);
    return hasSurvivingParent || neededKeys.has(getRecordKey(removal));
  }

  return removals.filter(
    removal => removedKeys.has(getRecordKey(removal)) && isNeeded(removal),
  );
}

/**
 * A pending edit builds only on the last synced version. After a restore from a
 * backup, the cloud can hold edits by this same device that it has not seen.
 */
function getVersionToMerge(
  snapshot: Snapshot,
  reference: RecordReference,
  deviceId: string,
): RecordVersion | undefined {
  const local = getLocalVersion(snapshot, reference, deviceId);
  const vector = snapshot.index.entries[getRecordKey(reference)]?.vector ?? {};
  return local && {...local, vector};
}

/** The latest updatedAt wins. A version that loses without having been seen becomes a conflict. */
export function mergeVersions(
  snapshot: Snapshot,
  remoteVersions: readonly RemoteVersion[],
  deviceId: string,
): Merge {
  const winners: RemoteVersion[] = [];
  const duplicates: RemoteVersion[] = [];
  const losers: RecordVersion[] = [];
  const removals: RecordVersion[] = [];

  for (const versions of Object.values(groupBy(remoteVersions, getRecordKey))) {
    const [latest] = versions.sort(compareVersions);
    const local = getVersionToMerge(snapshot, latest, deviceId);
    const order = local ? compareVersions(latest, local) : -1;
    if (order < 0) {
      winners.push(latest);
      if (local?.record && !latest.record) {
        removals.push({...local, parentKey: latest.parentKey});
      }
    } else if (order === 0) {
      duplicates.push(latest);
    }
    losers.push(
      ...findLosers(compact([local, ...versions]).sort(compareVersions)),
    );
  }

  // A kept folder can in turn need the folders around it and inside it.
  let neededRemovals: RecordVersion[];
  do {
    neededRemovals = findNeededRemovals(snapshot, removals, losers);
    neededRemovals.forEach(removal => losers.push(removal));
  } while (neededRemovals.length > 0);

  const conflicts = createConflicts(losers).filter(
    ({id}) => !(id in snapshot.index.resolutions),
  );
  return {winners, duplicates, conflicts};
}
