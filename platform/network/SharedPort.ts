import {createObservable} from '../../domain/events/Observable';
import type {
  NetworkInterface,
  ShowNetwork,
} from '../../services/network/ShowNetwork';
import type {
  PacketListener,
  Socket,
  SocketFailure,
} from '../../services/network/Transport';
import {bindPort, type PortBinding} from './PortBinding';

const RETRY_DELAY_MS = 2000;

interface Client {
  groups: readonly string[];
  onPacket?: PacketListener;
}

/** One UDP port. It stays bound while it has a client, and recovers from failures. */
export interface SharedPort {
  openSocket(onPacket?: PacketListener): Socket;
  rebind(): void;
}

export function createSharedPort(
  port: number,
  {activeInterface}: ShowNetwork,
): SharedPort {
  const failure = createObservable<SocketFailure | null>(null);
  let clients: Client[] = [];
  let binding: PortBinding | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function releaseBinding() {
    clearTimeout(retryTimer);
    binding?.close();
    binding = null;
  }

  function reportResult(source: PortBinding, result: SocketFailure | null) {
    if (source !== binding) {
      return;
    }
    clearTimeout(retryTimer);
    // After a failed join, the other groups and unicast still work.
    if (result && result.kind !== 'join') {
      releaseBinding();
    }
    if (result) {
      retryTimer = setTimeout(updateBinding, RETRY_DELAY_MS);
    }
    failure.setValue(result);
  }

  function createBinding(networkInterface: NetworkInterface): PortBinding {
    const created = bindPort({
      port,
      interfaceName: networkInterface.name,
      onPacket(bytes, address) {
        if (created === binding && address !== networkInterface.address) {
          clients.forEach(client => client.onPacket?.(bytes, address));
        }
      },
      onClosed: result => reportResult(created, result),
    });
    return created;
  }

  function updateBinding() {
    const networkInterface = activeInterface.getValue();
    if (clients.length === 0 || !networkInterface) {
      releaseBinding();
      failure.setValue(null);
      return;
    }
    const current = (binding ??= createBinding(networkInterface));
    current
      .setGroups(new Set(clients.flatMap(({groups}) => groups)))
      .then(result => reportResult(current, result));
  }

  return {
    openSocket(onPacket) {
      const client: Client = {groups: [], onPacket};
      clients = [...clients, client];
      updateBinding();
      return {
        failure,
        setGroups(groups) {
          client.groups = groups;
          updateBinding();
        },
        send: (bytes, address) =>
          binding && clients.includes(client)
            ? binding.send(bytes, address)
            : Promise.reject(new Error(`UDP port ${port} is not open`)),
        close() {
          clients = clients.filter(other => other !== client);
          updateBinding();
        },
      };
    },
    rebind() {
      releaseBinding();
      updateBinding();
    },
  };
}
