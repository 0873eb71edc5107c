import {Platform} from 'react-native';
import UdpSockets from 'react-native-udp';
import type {PacketListener} from '../../services/network/Transport';

/** The default size loses packets when many universes arrive in one burst. */
const RECEIVE_BUFFER_SIZE = 2 * 1024 * 1024;

/** One bound react-native-udp socket. */
export interface NativeSocket {
  groups: ReadonlySet<string>;
  joinGroup(group: string): Promise<void>;
  leaveGroup(group: string): Promise<void>;
  send(bytes: Uint8Array, address: string): Promise<void>;
  close(): void;
}

interface NativeSocketOptions {
  port: number;
  interfaceName: string;
  onPacket: PacketListener;
  /** The system closed the socket after it was bound. */
  onClosed(error: Error): void;
}

function awaitCallback(
  start: (callback: (error?: Error) => void) => void,
): Promise<void> {
  return new Promise((resolve, reject) =>
    start(error => (error ? reject(error) : resolve())),
  );
}

export async function openNativeSocket({
  port,
  interfaceName,
  onPacket,
  onClosed,
}: NativeSocketOptions): Promise<NativeSocket> {
  const groups = new Set<string>();
  let isOpen = false;
  const socket = UdpSockets.createSocket({
    type: 'udp4',
    reusePort: true,
    interfaceName,
    recvBufferSize: RECEIVE_BUFFER_SIZE,
  });
  socket.on('message', (bytes, {address}) => onPacket(bytes, address));
  // A failed bind reports its error twice: here, and to its callback.
  socket.on('error', error => isOpen && onClosed(error));

  try {
    // Only the wildcard address receives broadcast and multicast.
    await awaitCallback(callback => socket.bind(port, '0.0.0.0', callback));
  } catch (error) {
    socket.close();
    throw error;
  }
  isOpen = true;
  // Android allows broadcast by default. There the call would block every socket,
  // because it waits for a lock that DatagramSocket.receive holds until a packet arrives.
  if (Platform.OS === 'ios') {
    socket.setBroadcast(true);
  }

  return {
    groups,
    async joinGroup(group) {
      await awaitCallback(callback => socket.addMembership(group, callback));
      groups.add(group);
    },
    leaveGroup(group) {
      groups.delete(group);
      return awaitCallback(callback => socket.dropMembership(group, callback));
    },
    send: (bytes, address) =>
      awaitCallback(callback =>
        socket.send(bytes, 0, bytes.length, port, address, callback),
      ),
    close() {
      isOpen = false;
      socket.close();
    },
  };
}
