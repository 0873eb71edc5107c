import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

// react-native-udp's own JavaScript, on a native module with the limits of both platforms.

const MAX_GROUP_COUNT = 20;
const FIRST_UNPRIVILEGED_PORT = 1024;

type Callback = (error?: {message: string} | null, result?: object) => void;

interface FakeSocket {
  port?: number;
  interfaceName?: string;
  groups: Set<string>;
}

const broadcastingSockets = new WeakSet<FakeSocket>();
let isNativeThreadBlocked = false;

export const udpNetwork = {
  sockets: new Map<number, FakeSocket>(),
  sentPackets: [] as {bytes: number[]; address: string; port: number}[],
  /** Joins of and sends to these addresses fail. */
  unreachableAddresses: new Set<string>(),

  /** A null group is a broadcast, which every socket on the port receives. */
  deliver(
    port: number,
    group: string | null,
    bytes: ArrayLike<number>,
    address = '10.0.0.9',
  ) {
    udpNetwork.sockets.forEach((socket, id) => {
      if (socket.port === port && (!group || socket.groups.has(group))) {
        const data = Buffer.from(Array.from(bytes)).toString('base64');
        DeviceEventEmitter.emit(`udp-${id}-data`, {data, address, port});
      }
    });
  },

  closeFromSystem(message: string) {
    udpNetwork.sockets.forEach((socket, id) => {
      socket.port = undefined;
      DeviceEventEmitter.emit(`udp-${id}-error`, message);
    });
  },

  reset() {
    udpNetwork.sockets.clear();
    udpNetwork.sentPackets = [];
    udpNetwork.unreachableAddresses.clear();
    isNativeThreadBlocked = false;
  },
};

/** Runs an operation later, as the native thread does. It returns an error message, or nothing. */
function runOperation(
  id: number,
  callback: Callback,
  operate: (socket: FakeSocket) => string | void,
) {
  setTimeout(() => {
    const socket = udpNetwork.sockets.get(id);
    // Closing a socket discards its queued work without calling back.
    if (socket && !isNativeThreadBlocked) {
      const message = operate(socket);
      callback(message ? {message} : null, {port: socket.port});
    }
  }, 0);
}

NativeModules.UdpSockets = {
  createSocket: (id: number) => udpNetwork.sockets.set(id, {groups: new Set()}),
  bind: (
    id: number,
    port: number,
    _address: string,
    {interfaceName}: {interfaceName: string},
    callback: Callback,
  ) =>
    runOperation(id, callback, socket => {
      if (port < FIRST_UNPRIVILEGED_PORT) {
        return 'EACCES';
      }
      Object.assign(socket, {port, interfaceName});
    }),
  setBroadcast(id: number, _flag: boolean, callback: Callback) {
    // DatagramSocket.setBroadcast and a pending receive synchronize on the socket.
    isNativeThreadBlocked = Platform.OS === 'android';
    runOperation(id, callback, socket => {
      broadcastingSockets.add(socket);
    });
  },
  addMembership: (id: number, group: string, callback: Callback) =>
    runOperation(id, callback, ({groups}) => {
      if (udpNetwork.unreachableAddresses.has(group)) {
        return 'ENODEV';
      }
      if (groups.size === MAX_GROUP_COUNT) {
        return 'ENOBUFS';
      }
      groups.add(group);
    }),
  dropMembership: (id: number, group: string, callback: Callback) =>
    runOperation(id, callback, ({groups}) =>
      groups.delete(group) ? undefined : 'EADDRNOTAVAIL',
    ),
  send: (
    id: number,
    base64: string,
    port: number,
    address: string,
    callback: Callback,
  ) =>
    runOperation(id, callback, socket => {
      if (udpNetwork.unreachableAddresses.has(address)) {
        return 'EHOSTUNREACH';
      }
      const canBroadcast =
        Platform.OS === 'android' || broadcastingSockets.has(socket);
      if (address.endsWith('.255') && !canBroadcast) {
        return 'EACCES';
      }
      const bytes = [...Buffer.from(base64, 'base64')];
      udpNetwork.sentPackets.push({bytes, address, port});
    }),
  close(id: number, callback: Callback) {
    udpNetwork.sockets.delete(id);
    callback();
  },
};

export default jest.requireActual('react-native-udp');
