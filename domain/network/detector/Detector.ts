import type {Socket, SocketFailure} from '../../../services/network/Transport';
import {createObservable} from '../../events/Observable';
import type {LiveServices} from '../LiveServices';
import {MAX_TRACKED_COUNT} from '../SourceTable';
import {PROTOCOLS, type Protocol} from './protocols';

const UPDATE_INTERVAL_MS = 1000;
const RATE_HISTORY_LENGTH = 31;

export interface ProtocolActivity {
  protocol: Protocol;
  /** port: packets arrived on its port, and none had its signature. Null when nothing arrived. */
  match: 'signature' | 'port' | null;
  /** Packets per second from 30 s ago until now. */
  rates: readonly number[];
  packetCount: number;
  senders: {address: string; packetCount: number}[];
  /** Time since the latest packet, to the nearest update. */
  idleMs: number | null;
  failure: SocketFailure | null;
}

function createMeter(protocol: Protocol) {
  const countsBySender = new Map<string, number>();
  let match: ProtocolActivity['match'] = null;
  let rates: number[] = Array(RATE_HISTORY_LENGTH).fill(0);
  let packetCount = 0;
  let intervalCount = 0;
  let lastReceivedMs: number | null = null;

  return {
    protocol,
    countPacket(bytes: Uint8Array, address: string) {
      intervalCount += 1;
      if (match !== 'signature') {
        match = protocol.signature?.(bytes) ? 'signature' : 'port';
      }
      const senderCount = countsBySender.get(address) ?? 0;
      if (senderCount > 0 || countsBySender.size < MAX_TRACKED_COUNT) {
        countsBySender.set(address, senderCount + 1);
      }
    },
    endInterval(timeMs: number, durationMs: number) {
      rates = [...rates.slice(1), (intervalCount * 1000) / durationMs];
      lastReceivedMs = intervalCount > 0 ? timeMs : lastReceivedMs;
      packetCount += intervalCount;
      intervalCount = 0;
    },
    /** Call it after a gap in listening, so that older rates do not appear as recent ones. */
    clearRates() {
      rates = rates.map(() => 0);
    },
    getActivity: (timeMs: number, sockets: Socket[]): ProtocolActivity => ({
      protocol,
      match,
      rates,
      packetCount,
      senders: Array.from(countsBySender, ([address, count]) => ({
        address,
        packetCount: count,
      })),
      idleMs: lastReceivedMs === null ? null : timeMs - lastReceivedMs,
      failure:
        sockets.map(({failure}) => failure.getValue()).find(Boolean) ?? null,
    }),
  };
}

/** Counts the traffic of every known protocol. It never sends. */
export function createDetector({clock, transport}: LiveServices) {
  const meters = PROTOCOLS.map(createMeter);
  const activities = createObservable(
    meters.map(meter => meter.getActivity(0, [])),
  );

  function startListening() {
    meters.forEach(meter => meter.clearRates());
    const listeners = meters.map(meter => ({
      meter,
      sockets: meter.protocol.ports.map(port => {
        const socket = transport.openSocket(port, meter.countPacket);
        socket.setGroups(meter.protocol.groupsByPort?.[port] ?? []);
        return socket;
      }),
    }));
    let intervalStartMs = clock.getMonotonicTimeMs();
    const timer = setInterval(() => {
      const timeMs = clock.getMonotonicTimeMs();
      meters.forEach(meter =>
        meter.endInterval(timeMs, timeMs - intervalStartMs),
      );
      intervalStartMs = timeMs;
      activities.setValue(
        listeners.map(({meter, sockets}) => meter.getActivity(timeMs, sockets)),
      );
    }, UPDATE_INTERVAL_MS);

    return function stopListening() {
      clearInterval(timer);
      listeners
        .flatMap(({sockets}) => sockets)
        .forEach(socket => socket.close());
    };
  }

  return {activities, startListening};
}
