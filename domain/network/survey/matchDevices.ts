import pick from 'lodash-es/pick';
import {createDevice, type Device, type DeviceReport} from '../records';

/** Some software sends this CID from every machine. */
const ZERO_CID = '0'.repeat(32);

/** The fields that identify a device, common to a record and a report. */
type Identity = Pick<DeviceReport, 'ip' | 'mac' | 'name' | 'cids'>;

interface MatchRule {
  /** A record and a report are candidates when they share a key. */
  listKeys(identity: Identity): string[];
  acceptsPair?(device: Device, report: DeviceReport): boolean;
}

function getIdentity({ip, mac, report}: Device): Identity {
  return {ip, mac, name: report?.name ?? '', cids: report?.cids ?? []};
}

export function listCids({cids}: Identity): string[] {
  return cids.filter(cid => cid !== ZERO_CID);
}

function isAnonymous(identity: Identity): boolean {
  return !identity.mac && !identity.name && listCids(identity).length === 0;
}

/** Strongest evidence first. An address alone never overrides a MAC, a CID or a name. */
const MATCH_RULES: MatchRule[] = [
  {listKeys: ({mac, ip}) => (mac ? [`${mac} ${ip}`] : [])},
  {listKeys: ({mac}) => (mac ? [mac] : [])},
  {
    listKeys: identity =>
      listCids(identity).map(cid => `${cid} ${identity.ip}`),
  },
  {listKeys: listCids},
  {listKeys: ({ip, name}) => (name ? [`${ip} ${name}`] : [])},
  {
    listKeys: ({ip}) => [ip],
    acceptsPair: (device, report) =>
      device.report
        ? isAnonymous(report) || isAnonymous(getIdentity(device))
        : // A switch does not answer, so whatever does has taken its address.
          device.type !== 'switch',
  },
];

function indexByKey(devices: Set<Device>, {listKeys}: MatchRule) {
  const index = new Map<string, Device[]>();
  for (const device of devices) {
    for (const key of listKeys(getIdentity(device))) {
      index.set(key, [...(index.get(key) ?? []), device]);
    }
  }
  return index;
}

/** Pairs each report with at most one stored device. A new device has no entry. */
export function matchDevices(
  devices: readonly Device[],
  reports: readonly DeviceReport[],
): Map<DeviceReport, Device> {
  const matches = new Map<DeviceReport, Device>();
  const unmatched = new Set(devices);
  for (const rule of MATCH_RULES) {
    const index = indexByKey(unmatched, rule);
    for (const report of reports.filter(candidate => !matches.has(candidate))) {
      const match = rule
        .listKeys(report)
        .flatMap(key => index.get(key) ?? [])
        .find(
          device =>
            unmatched.has(device) &&
            (!device.mac || !report.mac || device.mac === report.mac) &&
            (rule.acceptsPair?.(device, report) ?? true),
        );
      if (match) {
        matches.set(report, match);
        unmatched.delete(match);
      }
    }
  }
  return matches;
}

export function getReportedName({name, ip}: DeviceReport): string {
  return name || ip;
}

/** A scan can miss a device's reply or its sACN, which must not change what it is known as. */
function fillMissingIdentity(
  report: DeviceReport,
  previous: DeviceReport | undefined,
): DeviceReport {
  if (!previous) {
    return report;
  }
  const isReplyMissing = report.usesDhcp === null && previous.usesDhcp !== null;
  return {
    ...report,
    ...(isReplyMissing &&
      pick(previous, 'name', 'type', 'style', 'firmware', 'usesDhcp')),
    cids: report.cids.length > 0 ? report.cids : previous.cids,
  };
}

/** Returns the device as seen at timeMs. It keeps the notes, and a name or type that the user set. */
export function applyReport(
  device: Device | undefined,
  receivedReport: DeviceReport,
  timeMs: number,
): Device {
  const previous = device?.report;
  const report = fillMissingIdentity(receivedReport, previous);
  const {ip, mac, type, protocols} = report;
  const name = getReportedName(report);
  const reportedFields = {ip, protocols, report, lastSeen: timeMs};
  if (!device) {
    return createDevice({...reportedFields, name, type, mac});
  }
  return {
    ...device,
    ...reportedFields,
    name:
      previous && device.name === getReportedName(previous)
        ? name
        : device.name,
    type: device.type === previous?.type ? type : device.type,
    mac: mac ?? device.mac,
  };
}

/** Returns the reports with the names and types that the user knows the devices by. */
export function applyUserEdits(
  devices: readonly Device[],
  reports: readonly DeviceReport[],
): DeviceReport[] {
  const matches = matchDevices(devices, reports);
  return reports.map(report => {
    const {name, type} = matches.get(report) ?? report;
    return {...report, name, type};
  });
}
