import sortBy from 'lodash-es/sortBy';
import {isInSubnet} from '../ipv4';
import {isWarning, type Finding, type RigCheckInput} from './Finding';
import {compareWithPatch} from './patchFindings';
import {findPacketLoss, findTies} from './sourceFindings';

/** Compares a scan with the show. Warnings come first, the most disruptive at the top. */
export function checkRig(input: RigCheckInput): Finding[] {
  const {conflicts, devices, sources, networkInterface} = input;
  // Two senders with one CID interleave their sequence numbers, which would read as loss.
  const cloneAddresses = conflicts.flatMap(conflict =>
    conflict.kind === 'duplicateCid' ? conflict.ips : [],
  );
  const findings: Finding[] = [
    ...conflicts,
    ...compareWithPatch(input),
    ...findTies(sources),
    ...findPacketLoss(
      sources.filter(({address}) => !cloneAddresses.includes(address)),
    ),
    ...devices
      .filter(({ip}) => !isInSubnet(ip, networkInterface))
      .map(device => ({kind: 'otherSubnet' as const, device})),
  ];
  return sortBy(findings, finding => !isWarning(finding));
}
