import {
  createEmitter,
  createObservable,
  type WritableObservable,
} from '../../../domain/events/Observable';
import {isMulticastAddress} from '../../../domain/network/ipv4';
import type {ShowNetwork} from '../../../services/network/ShowNetwork';
import type {
  PacketListener,
  Socket,
  SocketFailure,
} from '../../../services/network/Transport';

export interface UdpPacket {
  bytes: Uint8Array;
  sourceAddress: string;
  destinationAddress: string;
  port: number;
}

interface OpenSocket {
  port: number;
  groups: readonly string[];
  failure: WritableObservable<SocketFailure | null>;
  onPacket?: PacketListener;
}

export type MemoryTransport = ReturnType<typeof createMemoryTransport>;

/** A Transport that opens no socket. It delivers only what a phone would receive. */
export function createMemoryTransport({activeInterface}: ShowNetwork) {
  const sockets = new Set<OpenSocket>();
  const failuresByPort = new Map<number, SocketFailure | null>();
  const sendEmitter = createEmitter<UdpPacket>();

  function isAddressedTo(socket: OpenSocket, address: string): boolean {
    return isMulticastAddress(address)
      ? socket.groups.includes(address)
      : address.endsWith('.255') ||
          address === activeInterface.getValue()?.address;
  }

  function openSocket(port: number, onPacket?: PacketListener): Socket {
    const failure = createObservable(failuresByPort.get(port) ?? null);
    const socket: OpenSocket = {port, groups: [], failure, onPacket};
    sockets.add(socket);
    return {
      failure,
      setGroups(groups) {
        socket.groups = groups;
      },
      async send(bytes, destinationAddress) {
        const sourceAddress = activeInterface.getValue()?.address;
        if (!sourceAddress || !sockets.has(socket) || failure.getValue()) {
          throw new Error(`UDP port ${port} is not open`);
        }
        sendEmitter.emit({
          bytes: bytes.slice(),
          sourceAddress,
          destinationAddress,
          port,
        });
      },
      close() {
        sockets.delete(socket);
      },
    };
  }

  return {
    openSocket,
    onSend: sendEmitter.subscribe,
    /** Puts a packet on the network. */
    deliver(packet: UdpPacket) {
      for (const socket of sockets) {
        if (
          socket.port === packet.port &&
          !socket.failure.getValue() &&
          isAddressedTo(socket, packet.destinationAddress)
        ) {
          socket.onPacket?.(packet.bytes, packet.sourceAddress);
        }
      }
    },
    /** Fails the open and future sockets of port. A null kind repairs them. */
    setFailure(port: number, kind: SocketFailure['kind'] | null, reason = '') {
      const failure = kind && {kind, port, reason};
      failuresByPort.set(port, failure);
      for (const socket of sockets) {
        if (socket.port === port) {
          socket.failure.setValue(failure);
        }
      }
    },
    listOpenPorts: () => [...sockets].map(({port}) => port),
    listJoinedGroups: () => [...sockets].flatMap(({groups}) => groups),
  };
}
