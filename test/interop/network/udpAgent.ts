import {createSocket, type Socket} from 'node:dgram';
import {once} from 'node:events';
import {networkInterfaces} from 'node:os';
import {INTERFACE_NAME} from './namespaces';

// The native half of react-native-udp, on node:dgram. It runs as a child
// process inside the phone's namespace, and IPC takes the place of the bridge.

export interface AgentRequest {
  callId: number;
  method: string;
  parameters: unknown[];
}

export type AgentMessage =
  | {callId: number; error: string | null; result?: unknown}
  | {eventName: string; body: unknown};

interface BindOptions {
  interfaceName: string;
  recvBufferSize: number;
}

const LINK_POLL_INTERVAL_MS = 20;

const sockets = new Map<number, Socket>();
const interfaceAddresses = new Map<number, string>();
const getSocket = (id: number) => sockets.get(id)!;

function postMessage(message: AgentMessage) {
  process.send!(message);
}

const methods: Record<string, (...parameters: never[]) => unknown> = {
  createSocket(id: number) {
    const socket = createSocket({type: 'udp4', reuseAddr: true});
    socket.on('message', (bytes, {address, port}) =>
      postMessage({
        eventName: `udp-${id}-data`,
        body: {data: bytes.toString('base64'), address, port},
      }),
    );
    sockets.set(id, socket);
  },
  async bind(id: number, port: number, address: string, options: BindOptions) {
    const socket = getSocket(id);
    const interfaceAddress = networkInterfaces()[options.interfaceName]!.find(
      ({family}) => family === 'IPv4',
    )!.address;
    interfaceAddresses.set(id, interfaceAddress);
    await once(socket.bind(port, address), 'listening');
    socket.setMulticastInterface(interfaceAddress);
    socket.setRecvBufferSize(options.recvBufferSize);
    return socket.address();
  },
  setBroadcast: (id: number, flag: boolean) => getSocket(id).setBroadcast(flag),
  addMembership: (id: number, group: string) =>
    getSocket(id).addMembership(group, interfaceAddresses.get(id)),
  dropMembership: (id: number, group: string) =>
    getSocket(id).dropMembership(group, interfaceAddresses.get(id)),
  send: (id: number, base64: string, port: number, address: string) =>
    new Promise<void>((resolve, reject) =>
      getSocket(id).send(Buffer.from(base64, 'base64'), port, address, error =>
        error ? reject(error) : resolve(),
      ),
    ),
  close(id: number) {
    getSocket(id).close();
  },
};

process.on('message', async ({callId, method, parameters}: AgentRequest) => {
  try {
    const result = await methods[method](...(parameters as never[]));
    postMessage({callId, error: null, result});
  } catch (error) {
    postMessage({callId, error: String(error)});
  }
});
process.on('disconnect', () => process.exit());

// The kernel can take a second to mark a new link as running, and Node lists it only then.
const readyTimer = setInterval(() => {
  if (INTERFACE_NAME in networkInterfaces()) {
    clearInterval(readyTimer);
    postMessage({eventName: 'ready', body: null});
  }
}, LINK_POLL_INTERVAL_MS);
