import sortBy from 'lodash-es/sortBy';
import {isInSubnet} from '../ipv4';
import {listNamedSources} from '../survey/listNamedSources';
import {isWarning, type Finding, type RigCheckInput} from './Finding';
import {compareWithPatch} from './patchFindings';
import {findPacketLoss, findTies} from './sourceFindings';

function findOtherSubnets({
  devices,
  networkInterface,
}: RigCheckInput): Finding[] {
  const outside = devices.filter(({ip}) => !isInSubnet(ip, networkInterface));
  return outside.length > 1 && outside.length === devices.length
    ? [{kind: 'phoneSubnet', devices}]
    : outside.map(device => ({kind: 'otherSubnet', device}));
}

/** Compares a scan with the show. Warnings come first, the most disruptive at the top. */
export function checkRig(input: RigCheckInput): Finding[] {
  const {conflicts} = input;
  const sources = listNamedSources(input);
  // Two senders with one CID interleave their sequence numbers, which would read as loss.
  const duplicateCidAddresses = conflicts.flatMap(conflict =>
    conflict.kind === 'duplicateCid' ? conflict.ips : [],
  );
  const findings: Finding[] = [
    ...conflicts,
    ...compareWithPatch(input),
    ...findTies(sources),
    ...findPacketLoss(
      sources.filter(({address}) => !duplicateCidAddresses.includes(address)),
    ),
    ...findOtherSubnets(input),
  ];
  return sortBy(findings, finding => !isWarning(finding));
}
