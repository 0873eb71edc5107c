import type {Socket} from '../../../services/network/Transport';
import {decodeArtNetPacket} from '../../artnet/decode';
import {ARTNET_PORT} from '../../artnet/layout';
import {decodeSacnPacket} from '../../sacn/decode';
import {getMulticastGroup, SACN_PORT} from '../../sacn/layout';
import type {LiveServices} from '../LiveServices';
import type {Receiver} from '../Receiver';
import {isValidUniverse, type NetworkUniverse} from '../universes';

function listGroups(universes: number[]): string[] {
  return universes
    .filter(universe => isValidUniverse({protocol: 'sacn', universe}))
    .map(getMulticastGroup);
}

/** Feeds receiver with the packets of one universe. setSearching joins the groups. */
export function openViewerSockets(
  {clock, transport}: LiveServices,
  receiver: Receiver,
  {protocol, universe}: NetworkUniverse,
) {
  const isSacn = protocol === 'sacn';
  /** The socket of the other protocol. It is open only during a search. */
  let searchSocket: Socket | null = null;
  const ownSocket = isSacn ? openSacnSocket() : openArtNetSocket();

  function isTracked(packetUniverse: number): boolean {
    return packetUniverse === universe || searchSocket !== null;
  }

  function openSacnSocket() {
    return transport.openSocket(SACN_PORT, (bytes, address) => {
      const packet = decodeSacnPacket(bytes);
      if (packet?.kind === 'data' && isTracked(packet.universe)) {
        receiver.receiveSacn(packet, address, clock.getMonotonicTimeMs());
      }
    });
  }

  function openArtNetSocket() {
    return transport.openSocket(ARTNET_PORT, (bytes, address) => {
      const packet = decodeArtNetPacket(bytes);
      if (packet?.kind !== 'dmx') {
        return;
      }
      if (isTracked(packet.portAddress)) {
        receiver.receiveArtDmx(packet, address, clock.getMonotonicTimeMs());
      } else {
        receiver.skipArtDmx(address);
      }
    });
  }

  /** A search adds the other protocol and the neighboring universes, for a universe with no source. */
  function setSearching(isSearching: boolean) {
    const openSearchSocket = isSacn ? openArtNetSocket : openSacnSocket;
    searchSocket?.close();
    searchSocket = isSearching ? openSearchSocket() : null;
    const sacnSocket = isSacn ? ownSocket : searchSocket;
    sacnSocket?.setGroups(
      listGroups(
        isSearching ? [universe - 1, universe, universe + 1] : [universe],
      ),
    );
  }

  return {
    failure: ownSocket.failure,
    setSearching,
    close() {
      ownSocket.close();
      searchSocket?.close();
    },
  };
}
