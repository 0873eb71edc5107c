import groupBy from 'lodash-es/groupBy';
import sortBy from 'lodash-es/sortBy';
import {getAddressNumber, isInSubnet} from '../../domain/network/ipv4';
import {
  DEVICE_TYPES,
  type Device,
  type DeviceType,
} from '../../domain/network/records';
import {matchDevices} from '../../domain/network/survey/matchDevices';
import type {Scan} from '../../domain/network/survey/startScan';
import {filterByQuery} from '../../domain/text/search';

const GROUP_NAMES = ['online', 'offline', 'unscanned', 'manual'] as const;

export type GroupName = (typeof GROUP_NAMES)[number];

export type AddressWarning = 'duplicateAddress' | 'otherSubnet';

export interface DeviceFilter {
  query: string;
  type: DeviceType | null;
  protocol: string | null;
}

export const NO_FILTER: DeviceFilter = {query: '', type: null, protocol: null};

/** Returns the matching devices by type, and then by address. */
export function filterDevices(
  devices: readonly Device[],
  {query, type, protocol}: DeviceFilter,
): Device[] {
  const matches = filterByQuery(devices, query, ({name, ip, mac, notes}) =>
    [name, ip, mac, notes].join(' '),
  ).filter(
    device =>
      (!type || device.type === type) &&
      (!protocol || device.protocols.includes(protocol)),
  );
  return sortBy(
    matches,
    device => DEVICE_TYPES.indexOf(device.type),
    ({ip}) => getAddressNumber(ip),
  );
}

/** Only a complete scan shows that a device is offline. Empty groups are omitted. */
export function groupDevices(
  shownDevices: Device[],
  allDevices: Device[],
  scan: Scan | null,
) {
  const onlineDevices = new Set(
    matchDevices(allDevices, scan?.devices ?? []).values(),
  );

  function getGroupName(device: Device): GroupName {
    if (onlineDevices.has(device)) {
      return 'online';
    }
    if (device.lastSeen === null) {
      return 'manual';
    }
    return scan?.isComplete ? 'offline' : 'unscanned';
  }

  const groups = groupBy(shownDevices, getGroupName);
  return GROUP_NAMES.filter(name => name in groups).map(name => ({
    name,
    devices: groups[name],
  }));
}

export function findAddressWarning(
  {ip}: Device,
  {conflicts, networkInterface}: Scan,
): AddressWarning | null {
  const isDuplicate = conflicts.some(
    conflict => conflict.kind === 'duplicateAddress' && conflict.ip === ip,
  );
  if (isDuplicate) {
    return 'duplicateAddress';
  }
  return isInSubnet(ip, networkInterface) ? null : 'otherSubnet';
}
