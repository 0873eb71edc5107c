import type {Finding} from '../../domain/network/rig-check/Finding';
import {getReportedName} from '../../domain/network/survey/matchDevices';
import type {Scan} from '../../domain/network/survey/startScan';
import {PROTOCOL_NAMES} from '../../domain/network/universes';
import {formatNumberRanges} from '../../domain/text/formatNumberRanges';
import {intl} from '../../helpers/intl';
import {describeUniversesByProtocol} from './deviceText';
import {rigCheckMessages as messages} from './messages';
import type {TimedScan} from './useScan';

const MAX_LISTED_COUNT = 3;

type MessageName = keyof typeof messages;

/** Returns "A, B and C", or "A, B and 5 others". Hermes has no Intl.ListFormat. */
function joinNames(names: string[]): string {
  const keptCount = MAX_LISTED_COUNT - 1;
  const parts =
    names.length > MAX_LISTED_COUNT
      ? [
          ...names.slice(0, keptCount),
          intl.formatMessage(messages.others, {
            count: names.length - keptCount,
          }),
        ]
      : names;
  return parts.length === 1
    ? parts[0]
    : intl.formatMessage(messages.list, {
        head: parts.slice(0, -1).join(', '),
        last: parts.at(-1),
      });
}

function formatTexts(
  title: MessageName,
  hint: MessageName,
  values: Record<string, string | number>,
) {
  return {
    title: intl.formatMessage(messages[title], values),
    hint: intl.formatMessage(messages[hint], values),
  };
}

export function describeFinding(finding: Finding, {networkInterface}: Scan) {
  const subnet = `${networkInterface.address}/${networkInterface.prefixLength}`;
  switch (finding.kind) {
    case 'noData':
    case 'idleOutputs':
    case 'unchecked':
      return formatTexts(finding.kind, `${finding.kind}Hint`, {
        device: 'device' in finding ? getReportedName(finding.device) : '',
        count: finding.showUniverses.length,
        universes: formatNumberRanges(finding.showUniverses),
      });
    case 'idleNodes':
      return formatTexts('idleNodes', 'idleNodesHint', {
        count: finding.devices.length,
        devices: joinNames(finding.devices.map(getReportedName)),
      });
    case 'tie':
      return formatTexts(
        `tie.${finding.protocol}`,
        `tie.${finding.protocol}Hint`,
        {
          sources: joinNames(finding.sourceTitles),
          priority: finding.priority,
          universes: formatNumberRanges(finding.universes),
        },
      );
    case 'unpatchedPorts':
      return formatTexts('unpatchedPorts', 'unpatchedPortsHint', {
        device: getReportedName(finding.device),
        count: finding.ports.length,
        ports: formatNumberRanges(
          finding.ports.map(({portNumber}) => portNumber),
        ),
        universes: describeUniversesByProtocol(finding.ports),
      });
    case 'offByOne':
      return formatTexts('offByOne', 'offByOneHint', {
        protocol: PROTOCOL_NAMES[finding.protocol],
        count: finding.devices.length,
        devices: joinNames(finding.devices.map(getReportedName)),
        universes: formatNumberRanges(finding.universes),
        expectedUniverses: formatNumberRanges(finding.expectedUniverses),
      });
    case 'duplicateAddress':
      return formatTexts('duplicateAddress', 'duplicateAddressHint', {
        ip: finding.ip,
        macs: joinNames(finding.macs),
      });
    case 'duplicateCid':
      return formatTexts('duplicateCid', 'duplicateCidHint', {
        ips: joinNames(finding.ips),
      });
    case 'otherSubnet':
      return formatTexts('otherSubnet', 'otherSubnetHint', {
        device: getReportedName(finding.device),
        ip: finding.device.ip,
        subnet,
      });
    case 'phoneSubnet':
      return formatTexts('phoneSubnet', 'phoneSubnetHint', {
        ip: finding.devices[0].ip,
        subnet,
      });
    case 'packetLoss':
      return formatTexts(
        'packetLoss',
        `packetLossHint.${networkInterface.kind}`,
        {
          source: finding.sourceTitle,
          lostFraction: finding.lostFraction,
        },
      );
  }
}

export function describeCoverage(scan: TimedScan): string {
  return intl.formatMessage(messages.coverage, {
    deviceCount: scan.devices.length,
    time: scan.timeMs,
  });
}
