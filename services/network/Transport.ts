import type {Observable} from '../../domain/events/Observable';

/** The listener may keep bytes: they are never reused. */
export type PacketListener = (bytes: Uint8Array, senderAddress: string) => void;

export interface SocketFailure {
  /** closed: the system closed a socket that was open. */
  kind: 'bind' | 'join' | 'closed';
  port: number;
  /** The system's own message. */
  reason: string;
}

export interface Socket {
  /** Null while the socket works. The transport keeps retrying after a failure. */
  failure: Observable<SocketFailure | null>;
  /** Joins these multicast groups and leaves the others. */
  setGroups(groups: readonly string[]): void;
  /** Sends from and to the socket's port, in call order, once the socket is bound. */
  send(bytes: Uint8Array, address: string): Promise<void>;
  /** Stops reception at once. Packets already passed to send still go out. */
  close(): void;
}

/**
 * UDP on the active show network interface. A socket follows a change of
 * interface, and never receives the phone's own packets.
 */
export interface Transport {
  openSocket(port: number, onPacket?: PacketListener): Socket;
}
