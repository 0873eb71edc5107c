import groupBy from 'lodash-es/groupBy';
import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import type {ArtNetStyle, ArtPollReplyPacket} from '../../artnet/decode';
import type {DevicePort, DeviceReport, DeviceType} from '../records';
import {
  getUniverseKey,
  PROTOCOL_NAMES,
  type NetworkUniverse,
} from '../universes';
import type {Host} from './HostTable';

const STYLE_TYPES: Partial<Record<ArtNetStyle, DeviceType>> = {
  node: 'node',
  controller: 'console',
  backup: 'console',
};

/** A universe that an address sends or announces. */
export interface SentUniverse extends NetworkUniverse {
  address: string;
}

function listPorts(replies: ArtPollReplyPacket[]): DevicePort[] {
  let portNumber = 0;
  return replies.flatMap(({ports}) =>
    ports.map(({index, portAddress, isSacn, ...status}, position) => {
      // The input and the output of one connector share a number.
      if (index !== ports[position - 1]?.index) {
        portNumber += 1;
      }
      const protocol = isSacn ? 'sacn' : 'artnet';
      return {...status, portNumber, protocol, universe: portAddress};
    }),
  );
}

/** Replies with different bind indexes are one device. Two MACs on one index are two. */
function groupRepliesByDevice(host: Host): ArtPollReplyPacket[][] {
  const replies = sortBy(
    [...host.replies.values()].map(({packet}) => packet),
    'bindIndex',
  );
  const hasRepeatedIndex = uniqBy(replies, 'bindIndex').length < replies.length;
  return hasRepeatedIndex ? Object.values(groupBy(replies, 'mac')) : [replies];
}

function createReport(
  {address, hasArtNet, senders}: Host,
  replies: ArtPollReplyPacket[],
  sentUniverses: NetworkUniverse[],
): DeviceReport {
  const root = replies.at(0);
  const replyType = (root?.style && STYLE_TYPES[root.style]) || 'other';
  return {
    ip: address,
    mac: root?.mac ?? null,
    // Many nodes use the short name for a port label.
    name: root?.longName || root?.shortName || senders.at(0)?.name || '',
    type: root ? replyType : 'console',
    protocols: [
      ...(senders.length > 0 ? [PROTOCOL_NAMES.sacn] : []),
      ...(hasArtNet ? [PROTOCOL_NAMES.artnet] : []),
    ],
    cids: senders.map(({cid}) => cid),
    style: root?.style ?? null,
    firmware: root?.firmware
      ? `${root.firmware >> 8}.${root.firmware & 255}`
      : '',
    nodeReport: root?.nodeReport ?? '',
    usesDhcp: root?.usesDhcp ?? null,
    ports: listPorts(replies),
    sentUniverses: sortBy(
      uniqBy(sentUniverses, getUniverseKey),
      getUniverseKey,
    ).map(({protocol, universe}) => ({protocol, universe})),
  };
}

/** Returns one report per physical device, across protocols, bind indexes and addresses. */
export function listDeviceReports(
  hosts: readonly Host[],
  sentUniverses: readonly SentUniverse[],
): DeviceReport[] {
  const universesByAddress = groupBy(sentUniverses, 'address');
  const reports = hosts.flatMap(host =>
    groupRepliesByDevice(host).map(replies =>
      createReport(host, replies, universesByAddress[host.address] ?? []),
    ),
  );
  // Some nodes ship with one MAC, so two addresses are one device only when all else agrees.
  return uniqBy(
    sortBy(reports, ({protocols}) => -protocols.length),
    ({ip, mac, name, ports}) => JSON.stringify([mac ?? ip, name, ports]),
  );
}
