import uniq from 'lodash-es/uniq';
import {decodeArtNetPacket} from '../../artnet/decode';
import {SOURCE_TIMEOUTS_MS} from '../../network/sourceLoss';
import {MAX_TRACKED_COUNT} from '../../network/SourceTable';
import {getShowUniverse} from '../../network/universes';
import {
  decodeSacnPacket,
  readCid,
  readSourceName,
  type SacnDataPacket,
} from '../../sacn/decode';
import {LEVELS_START_CODE, PRIORITIES_START_CODE} from '../../sacn/layout';
import type {OtherSource} from './otherSources';

/** About ten polls, so that replies lost on Wi-Fi do not cut a node's levels. */
const NODE_TIMEOUT_MS = 30_000;

interface TrackedSource extends OtherSource {
  expiryTimeMs: number;
  /** Until then, priorities comes from start code 0xDD. */
  slotPriorityExpiryTimeMs: number;
}

interface TrackedNode {
  address: string;
  outputUniverses: number[];
  expiryTimeMs: number;
}

function setBounded<Entry>(map: Map<string, Entry>, key: string, entry: Entry) {
  if (map.size < MAX_TRACKED_COUNT || map.has(key)) {
    map.set(key, entry);
  }
}

function readSlotPriorities({slots}: SacnDataPacket) {
  const priorities = slots.filter(priority => priority > 0);
  const max = Math.max(0, ...priorities);
  return {min: Math.min(max, ...priorities), max};
}

/** Tracks who else sends on each show universe, and which Art-Net nodes output it. It keeps no levels. */
export function createPeerTracker(firstArtNetUniverse: number) {
  const sources = new Map<string, TrackedSource>();
  const nodes = new Map<string, TrackedNode>();
  // ArtDmx carries no name, so its sender is named from its other packets.
  const namesByAddress = new Map<string, string>();
  const convertPortAddress = (universe: number) =>
    getShowUniverse({protocol: 'artnet', universe}, firstArtNetUniverse);

  function receiveSacn(bytes: Uint8Array, address: string, timeMs: number) {
    const packet = decodeSacnPacket(bytes);
    if (packet?.kind !== 'data' || packet.isPreview) {
      return;
    }
    const {universe, priority, startCode} = packet;
    const key = `${readCid(packet)}/${address}/${universe}`;
    if (packet.isTerminated) {
      sources.delete(key);
      return;
    }
    const source = sources.get(key) ?? {
      universe,
      protocol: 'sacn',
      name: readSourceName(packet),
      address,
      priorities: {min: priority, max: priority},
      hasSlotPriorities: false,
      expiryTimeMs: 0,
      slotPriorityExpiryTimeMs: -Infinity,
    };
    source.expiryTimeMs = timeMs + SOURCE_TIMEOUTS_MS.sacn;
    if (startCode === PRIORITIES_START_CODE) {
      source.priorities = readSlotPriorities(packet);
      source.hasSlotPriorities = true;
      source.slotPriorityExpiryTimeMs = source.expiryTimeMs;
    } else if (startCode !== LEVELS_START_CODE) {
      return;
    } else if (timeMs > source.slotPriorityExpiryTimeMs) {
      source.priorities = {min: priority, max: priority};
      source.hasSlotPriorities = false;
    }
    setBounded(sources, key, source);
    setBounded(namesByAddress, address, source.name);
  }

  function receiveArtNet(bytes: Uint8Array, address: string, timeMs: number) {
    const packet = decodeArtNetPacket(bytes);
    if (packet?.kind === 'dmx') {
      const universe = convertPortAddress(packet.portAddress);
      setBounded(sources, `${address}/${universe}`, {
        universe,
        protocol: 'artnet',
        name: '',
        address,
        priorities: null,
        hasSlotPriorities: false,
        expiryTimeMs: timeMs + SOURCE_TIMEOUTS_MS.artnet,
        slotPriorityExpiryTimeMs: -Infinity,
      });
    } else if (packet?.kind === 'pollReply') {
      setBounded(namesByAddress, address, packet.longName || packet.shortName);
      setBounded(nodes, `${address}/${packet.bindIndex}`, {
        address,
        outputUniverses: packet.ports
          .filter(port => port.direction === 'output')
          .map(port => convertPortAddress(port.portAddress)),
        expiryTimeMs: timeMs + NODE_TIMEOUT_MS,
      });
    }
  }

  return {
    receiveSacn,
    receiveArtNet,

    removeExpired(timeMs: number) {
      for (const entries of [sources, nodes]) {
        entries.forEach(({expiryTimeMs}, key) => {
          if (timeMs > expiryTimeMs) {
            entries.delete(key);
          }
        });
      }
    },

    listSources: (universes: readonly number[]): OtherSource[] =>
      [...sources.values()]
        .filter(source => universes.includes(source.universe))
        .map(source => ({
          universe: source.universe,
          protocol: source.protocol,
          name: source.name || (namesByAddress.get(source.address) ?? ''),
          address: source.address,
          priorities: source.priorities,
          hasSlotPriorities: source.hasSlotPriorities,
        })),

    listNodeAddresses: (universe: number): string[] =>
      uniq(
        [...nodes.values()]
          .filter(node => node.outputUniverses.includes(universe))
          .map(node => node.address),
      ),
  };
}
