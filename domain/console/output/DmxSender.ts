import type {UniverseFrame} from '../Frame';

export type SendPacket = (bytes: Uint8Array, address: string) => void;

/** One protocol's rules for sending. Universes are show universes, and times are monotonic. */
export interface DmxSender {
  /** Call it on every frame, also while listening first. It sends no levels. */
  sendDiscovery(timeMs: number): void;
  /** Call it on every frame. It sends a change at once, and otherwise only keep-alives. */
  sendUniverse(universe: number, frame: UniverseFrame, timeMs: number): void;
  endUniverse(universe: number): void;
  hasDestination(universe: number): boolean;
}
