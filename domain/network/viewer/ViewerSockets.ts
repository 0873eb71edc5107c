import type {Socket} from '../../../services/network/Transport';
import {decodeArtNetPacket} from '../../artnet/decode';
import {ARTNET_PORT} from '../../artnet/layout';
import {decodeSacnPacket} from '../../sacn/decode';
import {getMulticastGroup, SACN_PORT} from '../../sacn/layout';
import type {LiveServices} from '../LiveServices';
import type {Receiver} from '../Receiver';
import {isValidUniverse, type NetworkUniverse} from '../universes';

function openSacnSocket({clock, transport}: LiveServices, receiver: Receiver) {
  return transport.openSocket(SACN_PORT, (bytes, address) => {
    const packet = decodeSacnPacket(bytes);
    if (packet?.kind === 'data') {
      receiver.receiveSacn(packet, address, clock.getMonotonicTimeMs());
    }
  });
}

function openArtNetSocket(
  {clock, transport}: LiveServices,
  receiver: Receiver,
) {
  return transport.openSocket(ARTNET_PORT, (bytes, address) => {
    const packet = decodeArtNetPacket(bytes);
    if (packet?.kind === 'dmx') {
      receiver.receiveArtDmx(packet, address, clock.getMonotonicTimeMs());
    }
  });
}

function listGroups(universes: number[]): string[] {
  return universes
    .filter(universe => isValidUniverse({protocol: 'sacn', universe}))
    .map(getMulticastGroup);
}

/** Feeds receiver with the target's protocol. setSearching joins the groups. */
export function openViewerSockets(
  services: LiveServices,
  receiver: Receiver,
  {protocol, universe}: NetworkUniverse,
) {
  const isSacn = protocol === 'sacn';
  const [openOwnSocket, openOtherSocket] = isSacn
    ? [openSacnSocket, openArtNetSocket]
    : [openArtNetSocket, openSacnSocket];
  const ownSocket = openOwnSocket(services, receiver);
  let otherSocket: Socket | null = null;

  /** A search adds the other protocol and the neighboring universes, to explain a silence. */
  function setSearching(isSearching: boolean) {
    otherSocket?.close();
    otherSocket = isSearching ? openOtherSocket(services, receiver) : null;
    const sacnSocket = isSacn ? ownSocket : otherSocket;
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
      otherSocket?.close();
    },
  };
}
