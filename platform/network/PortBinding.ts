import {rejectAfterTimeout} from '../../domain/tasks/rejectAfterTimeout';
import {getErrorMessage} from '../../domain/text/getErrorMessage';
import type {
  PacketListener,
  SocketFailure,
} from '../../services/network/Transport';
import {createDuplicateFilter} from './createDuplicateFilter';
import {openNativeSocket, type NativeSocket} from './NativeSocket';

/** Linux refuses the next join with ENOBUFS. */
const MAX_GROUPS_PER_SOCKET = 20;
const FLUSH_TIMEOUT_MS = 500;

/** The native sockets of one port on one interface. It is never reopened. */
export interface PortBinding {
  /** Resolves to null once the port is bound and exactly these groups are joined. */
  setGroups(groups: ReadonlySet<string>): Promise<SocketFailure | null>;
  send(bytes: Uint8Array, address: string): Promise<void>;
  close(): Promise<void>;
}

interface PortBindingOptions {
  port: number;
  interfaceName: string;
  onPacket: PacketListener;
  onClosed(failure: SocketFailure): void;
}

export function bindPort({
  port,
  interfaceName,
  onPacket,
  onClosed,
}: PortBindingOptions): PortBinding {
  // Android delivers a group only to the socket that joined it, so every socket is read.
  const sockets: NativeSocket[] = [];
  const pendingSends = new Set<Promise<void>>();
  const isDuplicate = createDuplicateFilter();
  const firstSocket = addSocket();
  const bindFailure = firstSocket.then(
    () => null,
    error => createFailure('bind', error),
  );
  // Joins, leaves and the final close run one after another.
  let lastOperation = bindFailure;

  function createFailure(kind: SocketFailure['kind'], error: unknown) {
    return {kind, port, reason: getErrorMessage(error)};
  }

  async function addSocket(): Promise<NativeSocket> {
    const socketIndex = sockets.length;
    const socket = await openNativeSocket({
      port,
      interfaceName,
      onPacket(bytes, address) {
        if (sockets.length <= 1 || !isDuplicate(bytes, address, socketIndex)) {
          onPacket(bytes, address);
        }
      },
      onClosed: error => onClosed(createFailure('closed', error)),
    });
    sockets.push(socket);
    return socket;
  }

  async function joinGroup(group: string) {
    const availableSocket =
      sockets.find(socket => socket.groups.size < MAX_GROUPS_PER_SOCKET) ??
      (await addSocket());
    await availableSocket.joinGroup(group);
  }

  /** A group that fails does not stop the others. Returns the first failure. */
  async function updateMemberships(groups: ReadonlySet<string>) {
    const errors: unknown[] = [];
    const recordError = (error: unknown) => errors.push(error);
    for (const socket of sockets) {
      for (const group of socket.groups) {
        if (!groups.has(group)) {
          await socket.leaveGroup(group).catch(recordError);
        }
      }
    }
    for (const group of groups) {
      if (!sockets.some(socket => socket.groups.has(group))) {
        await joinGroup(group).catch(recordError);
      }
    }
    return errors.length > 0 ? createFailure('join', errors[0]) : null;
  }

  return {
    setGroups(groups) {
      lastOperation = lastOperation.then(
        async () => (await bindFailure) ?? updateMemberships(groups),
      );
      return lastOperation;
    },
    send(bytes, address) {
      const sending = firstSocket.then(socket => socket.send(bytes, address));
      pendingSends.add(sending);
      return sending.finally(() => pendingSends.delete(sending));
    },
    async close() {
      // The library discards queued packets on close, and those may end a stream.
      const flushed = Promise.allSettled([...pendingSends]);
      await Promise.allSettled([rejectAfterTimeout(flushed, FLUSH_TIMEOUT_MS)]);
      await lastOperation;
      sockets.forEach(socket => socket.close());
    },
  };
}
