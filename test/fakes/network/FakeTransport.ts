import {createMemoryTransport} from '../../../dev/stand-ins/network/MemoryTransport';
import type {TimedPacket} from '../../../dev/stand-ins/network/parseCapture';
import type {ShowNetwork} from '../../../services/network/ShowNetwork';

export type FakeTransport = ReturnType<typeof createFakeTransport>;

export function createFakeTransport(showNetwork: ShowNetwork) {
  const transport = createMemoryTransport(showNetwork);
  /** Everything that the app has sent, with its Unix time. */
  const sentPackets: TimedPacket[] = [];
  transport.onSend(packet => sentPackets.push({...packet, timeMs: Date.now()}));
  return {
    ...transport,
    sentPackets,
    /** Delivers each recorded packet timeMs from now. */
    replay(packets: readonly TimedPacket[]) {
      for (const packet of packets) {
        setTimeout(() => transport.deliver(packet), packet.timeMs);
      }
    },
  };
}
