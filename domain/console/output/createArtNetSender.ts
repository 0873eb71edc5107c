import {
  encodeArtDmx,
  encodeArtPoll,
  getNextSequence,
} from '../../artnet/encode';
import {getNetworkUniverse, isValidUniverse} from '../../network/universes';
import type {DmxSender, SendPacket} from './DmxSender';
import type {OutputConfig} from './OutputSettings';
import {createIntervalSchedule, createSendSchedule} from './sendSchedule';

const POLL_INTERVAL_MS = 2750;

interface ArtNetRoutes {
  broadcastAddress: string;
  /** Returns the addresses of the nodes that have an output on a show universe. */
  listNodeAddresses(universe: number): string[];
}

function createStream() {
  return {sequence: 0, shouldSend: createSendSchedule()};
}

export function createArtNetSender(
  config: OutputConfig,
  sendPacket: SendPacket,
  {broadcastAddress, listNodeAddresses}: ArtNetRoutes,
): DmxSender {
  const streams = new Map<number, ReturnType<typeof createStream>>();
  const isPollDue = createIntervalSchedule(POLL_INTERVAL_MS);
  const getArtNetUniverse = (universe: number) =>
    getNetworkUniverse('artnet', universe, config.firstArtNetUniverse);

  function listDestinations(universe: number): string[] {
    if (!isValidUniverse(getArtNetUniverse(universe))) {
      return [];
    }
    switch (config.artNetDestination) {
      case 'nodes':
        return listNodeAddresses(universe);
      case 'unicast':
        return [config.unicastAddress];
      case 'broadcast':
        return [broadcastAddress];
    }
  }

  return {
    sendDiscovery(timeMs) {
      if (config.artNetDestination === 'nodes' && isPollDue(timeMs)) {
        sendPacket(encodeArtPoll(), broadcastAddress);
      }
    },

    sendUniverse(universe, {values}, timeMs) {
      const stream = streams.get(universe) ?? createStream();
      streams.set(universe, stream);
      const destinations = listDestinations(universe);
      if (destinations.length > 0 && stream.shouldSend(values, timeMs)) {
        stream.sequence = getNextSequence(stream.sequence);
        const packet = encodeArtDmx({
          portAddress: getArtNetUniverse(universe).universe,
          sequence: stream.sequence,
          slots: values,
        });
        destinations.forEach(address => sendPacket(packet, address));
      }
    },

    // Art-Net has no termination: a node forgets a silent source.
    endUniverse(universe) {
      streams.delete(universe);
    },

    hasDestination: universe => listDestinations(universe).length > 0,
  };
}
