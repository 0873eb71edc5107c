import groupBy from 'lodash-es/groupBy';
import uniq from 'lodash-es/uniq';
import {areConcurrent, type ReceiveInterval, type Host} from './HostTable';

export type Conflict =
  | {kind: 'duplicateAddress'; ip: string; macs: string[]}
  | {kind: 'duplicateCid'; sourceName: string; ips: string[]};

/** A replaced node or a changed address gives consecutive intervals, not overlapping ones. */
function filterConcurrent<Span extends ReceiveInterval>(spans: Span[]): Span[] {
  return spans.filter(span =>
    spans.some(other => other !== span && areConcurrent(span, other)),
  );
}

function findAddressConflicts({address, replies}: Host): Conflict[] {
  const identified = [...replies.values()].filter(({packet}) => packet.mac);
  const macs = Object.values(groupBy(identified, 'packet.bindIndex'))
    .flatMap(filterConcurrent)
    .flatMap(({packet}) => packet.mac ?? []);
  return macs.length > 0
    ? [{kind: 'duplicateAddress', ip: address, macs: uniq(macs)}]
    : [];
}

function findCidConflicts(hosts: readonly Host[]): Conflict[] {
  const senders = hosts.flatMap(host =>
    host.senders.map(sender => ({...sender, address: host.address})),
  );
  return Object.values(groupBy(senders, 'cid'))
    .map(filterConcurrent)
    .filter(group => group.length > 0)
    .map(group => ({
      kind: 'duplicateCid',
      sourceName: group[0].name,
      ips: group.map(({address}) => address),
    }));
}

export function findConflicts(hosts: readonly Host[]): Conflict[] {
  return [...hosts.flatMap(findAddressConflicts), ...findCidConflicts(hosts)];
}
