import type {ArtDmxPacket} from '../artnet/decode';
import {createEmitter} from '../events/Observable';
import {
  getCidBytes,
  hasCid,
  readCid,
  readSourceName,
  type SacnDataPacket,
} from '../sacn/decode';
import {LEVELS_START_CODE, PRIORITIES_START_CODE} from '../sacn/layout';
import {createRateMeter} from './RateMeter';
import {acceptArtNetSequence, acceptSacnSequence} from './sequence';
import {createSource, type Source} from './Source';
import {findLostSources, SOURCE_TIMEOUTS_MS} from './sourceLoss';
import {createSourceTable} from './SourceTable';
import type {NetworkUniverse} from './universes';

export type Receiver = ReturnType<typeof createReceiver>;

/** Tracks the sources of every universe that it is given. Times are monotonic. */
export function createReceiver() {
  const table = createSourceTable();
  /** ArtDmx packets by address. Only an address with a source has an entry. */
  const hostPacketCounts = new Map<string, number>();
  const statusEmitter = createEmitter<Source>();
  const updateEmitter = createEmitter<Source>();

  function addSource(source: Source): Source | undefined {
    if (!table.addSource(source)) {
      return undefined;
    }
    statusEmitter.emit(source);
    return source;
  }

  function endSource(source: Source, status: 'lost' | 'terminated') {
    source.status = status;
    source.sequence = null;
    source.slotPriorities = null;
    source.packetsPerSecond = null;
    source.rateMeter = createRateMeter();
    statusEmitter.emit(source);
  }

  function setLevels(source: Source, levels: Uint8Array) {
    source.levels = levels;
    if (source.status !== 'live') {
      source.status = 'live';
      statusEmitter.emit(source);
    }
  }

  function findSacnSource(packet: SacnDataPacket) {
    return table
      .getSources({protocol: 'sacn', universe: packet.universe})
      .find(source => hasCid(packet, source.cid));
  }

  function addSacnSource(
    packet: SacnDataPacket,
    address: string,
    timeMs: number,
  ) {
    const startsStream =
      !packet.isTerminated &&
      [LEVELS_START_CODE, PRIORITIES_START_CODE].includes(packet.startCode);
    if (!startsStream) {
      return undefined;
    }
    const fields = {
      universe: packet.universe,
      id: readCid(packet),
      cid: getCidBytes(packet),
      name: readSourceName(packet),
      priority: packet.priority,
    };
    return addSource(
      createSource({protocol: 'sacn', address, ...fields}, timeMs),
    );
  }

  function receiveSacn(
    packet: SacnDataPacket,
    address: string,
    timeMs: number,
  ) {
    const source =
      findSacnSource(packet) ?? addSacnSource(packet, address, timeMs);
    if (!source || (packet.isTerminated && source.status !== 'live')) {
      return;
    }
    if (packet.startCode === LEVELS_START_CODE) {
      source.lastReceivedMs = timeMs;
    }
    if (!acceptSacnSequence(source, packet.sequence, timeMs)) {
      return;
    }
    source.address = address;
    if (packet.isTerminated) {
      endSource(source, 'terminated');
    } else if (packet.startCode === PRIORITIES_START_CODE) {
      source.slotPriorities = packet.slots;
      source.slotPrioritiesReceivedMs = timeMs;
    } else if (packet.startCode === LEVELS_START_CODE) {
      source.priority = packet.priority;
      source.isPreview = packet.isPreview;
      const packetsPerSecond = source.rateMeter.countPacket(timeMs);
      if (packetsPerSecond !== null) {
        source.packetsPerSecond = packetsPerSecond;
        source.name = readSourceName(packet);
      }
      setLevels(source, packet.slots);
    }
    updateEmitter.emit(source);
  }

  /** Counts a packet of a universe that is not tracked, which may share its sequence counter. */
  function skipArtDmx(address: string) {
    const packetCount = hostPacketCounts.get(address);
    if (packetCount !== undefined) {
      hostPacketCounts.set(address, packetCount + 1);
    }
  }

  function receiveArtDmx(
    packet: ArtDmxPacket,
    address: string,
    timeMs: number,
  ) {
    const universe = {
      protocol: 'artnet',
      universe: packet.portAddress,
    } as const;
    const id = `${address}/${packet.physical}`;
    const source =
      table.getSources(universe).find(candidate => candidate.id === id) ??
      addSource(createSource({...universe, id, address}, timeMs));
    if (!source) {
      skipArtDmx(address);
      return;
    }
    const packetCount = (hostPacketCounts.get(address) ?? 0) + 1;
    hostPacketCounts.set(address, packetCount);
    if (acceptArtNetSequence(source, packet.sequence, packetCount, timeMs)) {
      source.lastReceivedMs = timeMs;
      source.packetsPerSecond =
        source.rateMeter.countPacket(timeMs) ?? source.packetsPerSecond;
      setLevels(source, packet.slots);
      updateEmitter.emit(source);
    }
  }

  function expireUniverse(sources: readonly Source[], timeMs: number) {
    const lostSources = findLostSources(sources, timeMs);
    lostSources.forEach(source => endSource(source, 'lost'));
    const revertedSources = sources.filter(
      source =>
        source.slotPriorities &&
        // Measured to the latest levels, so that an outage does not change the merge first.
        (source.status === 'live' ? source.lastReceivedMs : timeMs) -
          source.slotPrioritiesReceivedMs >=
          SOURCE_TIMEOUTS_MS.sacn,
    );
    revertedSources.forEach(source => (source.slotPriorities = null));
    if (lostSources.length > 0 || revertedSources.length > 0) {
      updateEmitter.emit(lostSources[0] ?? revertedSources[0]);
    }
  }

  return {
    table,
    receiveSacn,
    receiveArtDmx,
    skipArtDmx,
    /** Applies the timeouts to the universes being listened to. Call it several times a second. */
    expireSources(
      timeMs: number,
      isListening: (universe: NetworkUniverse) => boolean = () => true,
    ) {
      for (const sources of table.listUniverses()) {
        if (isListening(sources[0])) {
          expireUniverse(sources, timeMs);
        }
      }
    },
    /** Call it after a gap in listening, which must count as neither packet loss nor source loss. */
    resumeUniverse(universe: NetworkUniverse, timeMs: number) {
      for (const source of table.getSources(universe)) {
        source.sequence = null;
        source.rateMeter = createRateMeter();
        source.lastReceivedMs = timeMs;
        source.slotPrioritiesReceivedMs = timeMs;
      }
    },
    /** A source has arrived, returned, been lost or terminated. */
    onStatusChange: statusEmitter.subscribe,
    /** The merge of the source's universe may have changed. */
    onUpdate: updateEmitter.subscribe,
  };
}
