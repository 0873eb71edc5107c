import uniq from 'lodash-es/uniq';
import {LAST_SEEN_RESOLUTION_MS, type Device} from '../records';
import {getReportedName, listCids} from './matchDevices';

/** Two records that may describe one physical device. */
export interface DuplicatePair {
  older: Device;
  newer: Device;
}

/** A name is no proof of identity: units of one model share their factory name. */
function getIdentityKey({mac, report}: Device): string | undefined {
  return report && (mac ?? listCids(report).at(0) ?? report.name);
}

/**
 * A second record appears when a device with neither MAC nor CID changes its
 * address, or when two synced phones scan one rig. Returns null unless exactly
 * two records share an identity and were last seen in different scans.
 */
export function findDuplicatePair(
  device: Device,
  devices: readonly Device[],
): DuplicatePair | null {
  const key = getIdentityKey(device);
  const candidates = devices.filter(other => getIdentityKey(other) === key);
  if (key === undefined || candidates.length !== 2) {
    return null;
  }
  const [first, second] = candidates;
  const differenceMs = (second.lastSeen ?? 0) - (first.lastSeen ?? 0);
  if (Math.abs(differenceMs) < LAST_SEEN_RESOLUTION_MS) {
    return null;
  }
  return differenceMs > 0
    ? {older: first, newer: second}
    : {older: second, newer: first};
}

function getEditedName({name, report}: Device): string | undefined {
  return report && name === getReportedName(report) ? undefined : name;
}

function getEditedType({type, report}: Device): Device['type'] | undefined {
  return type === report?.type ? undefined : type;
}

/** Combines the newer report with the edits of both. It keeps the older id. */
export function combineDevices({older, newer}: DuplicatePair): Device {
  return {
    ...newer,
    id: older.id,
    name: getEditedName(newer) ?? getEditedName(older) ?? newer.name,
    type: getEditedType(newer) ?? getEditedType(older) ?? newer.type,
    notes: uniq([older.notes, newer.notes]).filter(Boolean).join('\n'),
  };
}
