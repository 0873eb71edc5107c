import type {ArtNetPacket, ArtPollReplyPacket} from '../../artnet/decode';
import {
  getCidBytes,
  hasCid,
  readCid,
  readSourceName,
  type SacnDataPacket,
  type SacnDiscoveryPacket,
} from '../../sacn/decode';
import {MAX_TRACKED_COUNT} from '../SourceTable';

const MAX_SENDERS_PER_HOST = 16;
const MAX_REPLIES_PER_HOST = 256;

/** The monotonic times of the first and the latest packet. */
export interface ReceiveInterval {
  firstReceivedMs: number;
  lastReceivedMs: number;
}

export interface ReceivedReply extends ReceiveInterval {
  packet: ArtPollReplyPacket;
}

export interface SacnSender extends ReceiveInterval {
  cid: string;
  cidBytes: Uint8Array;
  name: string;
  /** The universes of each discovery page, and when it arrived. */
  pages: Map<number, {universes: number[]; receivedMs: number}>;
}

/** Everything received from one IP address. */
export interface Host {
  address: string;
  hasArtNet: boolean;
  /** One per MAC address and bind index. */
  replies: Map<string, ReceivedReply>;
  senders: SacnSender[];
}

/** True when the spans interleave, which proves that two senders were present at once. */
export function areConcurrent(
  first: ReceiveInterval,
  second: ReceiveInterval,
): boolean {
  return (
    first.firstReceivedMs < second.lastReceivedMs &&
    second.firstReceivedMs < first.lastReceivedMs
  );
}

export function createHostTable() {
  const hosts = new Map<string, Host>();
  let hasRefusedHost = false;

  function findOrAddHost(address: string): Host | undefined {
    if (!hosts.has(address) && hosts.size < MAX_TRACKED_COUNT) {
      hosts.set(address, {
        address,
        hasArtNet: false,
        replies: new Map(),
        senders: [],
      });
    }
    hasRefusedHost ||= !hosts.has(address);
    return hosts.get(address);
  }

  function recordSacn(
    packet: SacnDataPacket | SacnDiscoveryPacket,
    address: string,
    timeMs: number,
  ) {
    const senders = findOrAddHost(address)?.senders;
    let sender = senders?.find(({cidBytes}) => hasCid(packet, cidBytes));
    if (senders && !sender && senders.length < MAX_SENDERS_PER_HOST) {
      sender = {
        cid: readCid(packet),
        cidBytes: getCidBytes(packet),
        name: readSourceName(packet),
        pages: new Map(),
        firstReceivedMs: timeMs,
        lastReceivedMs: timeMs,
      };
      senders.push(sender);
    }
    if (sender) {
      sender.lastReceivedMs = timeMs;
      if (packet.kind === 'discovery') {
        sender.pages.set(packet.page, {
          universes: packet.universes,
          receivedMs: timeMs,
        });
      }
    }
  }

  function recordArtNet(packet: ArtNetPacket, address: string, timeMs: number) {
    // Polls and RDM traffic say nothing about their sender.
    const isInformative = packet.kind === 'dmx' || packet.kind === 'pollReply';
    const host = isInformative ? findOrAddHost(address) : undefined;
    if (!host) {
      return;
    }
    host.hasArtNet = true;
    if (packet.kind === 'pollReply') {
      const key = `${packet.mac}/${packet.bindIndex}`;
      const previous = host.replies.get(key);
      if (previous || host.replies.size < MAX_REPLIES_PER_HOST) {
        const firstReceivedMs = previous?.firstReceivedMs ?? timeMs;
        host.replies.set(key, {
          packet,
          firstReceivedMs,
          lastReceivedMs: timeMs,
        });
      }
    }
  }

  return {
    recordSacn,
    recordArtNet,
    listHosts: () => [...hosts.values()],
    isLimitReached: () => hasRefusedHost,
  };
}
