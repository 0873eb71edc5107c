import isEqual from 'lodash-es/isEqual';
import type {Clock} from '../../../services/device';
import type {Transport} from '../../../services/network/Transport';
import {ARTNET_PORT} from '../../artnet/layout';
import {getBroadcastAddress, type Subnet} from '../../network/ipv4';
import {getMulticastGroup, SACN_PORT} from '../../sacn/layout';
import {getErrorMessage} from '../../text/getErrorMessage';
import {createArtNetSender} from './createArtNetSender';
import {createPeerTracker} from './createPeerTracker';
import {createSacnSender} from './createSacnSender';
import type {OutputConfig} from './OutputSettings';

/** An idle sACN source repeats within 1 s, and an idle Art-Net source within 4 s. */
export const LISTEN_DURATIONS_MS = {sacn: 1500, artnet: 4200};
/** Packets wait in the socket while JavaScript stalls, so a longer gap between frames counts only as this. */
const MAX_LISTEN_STEP_MS = 250;
/** By then a receiver has dropped the source anyway. */
const SEND_FAILURE_TIMEOUT_MS = 2500;

export type OutputLink = ReturnType<typeof openOutputLink>;

/** Opens the sockets for one run. It listens to both protocols, because many nodes merge them. */
export function openOutputLink(
  {transport, clock}: {transport: Transport; clock: Clock},
  config: OutputConfig,
  subnet: Subnet,
) {
  const peers = createPeerTracker(config.firstArtNetUniverse);
  const sockets = {
    sacn: transport.openSocket(SACN_PORT, (bytes, address) =>
      peers.receiveSacn(bytes, address, clock.getMonotonicTimeMs()),
    ),
    artnet: transport.openSocket(ARTNET_PORT, (bytes, address) =>
      peers.receiveArtNet(bytes, address, clock.getMonotonicTimeMs()),
    ),
  };
  const socket = sockets[config.protocol];
  let previousTimeMs = clock.getMonotonicTimeMs();
  let listenedMs = 0;
  /** The value of listenedMs when each universe was joined. */
  let joinTimesMs = new Map<number, number>();
  let sendFailure: {reason: string; startTimeMs: number} | null = null;

  function clearSendFailure() {
    sendFailure = null;
  }

  function recordSendFailure(error: unknown) {
    sendFailure ??= {
      reason: getErrorMessage(error),
      startTimeMs: clock.getMonotonicTimeMs(),
    };
  }

  function sendPacket(bytes: Uint8Array, address: string) {
    socket.send(bytes, address).then(clearSendFailure, recordSendFailure);
  }

  return {
    peers,
    sender:
      config.protocol === 'sacn'
        ? createSacnSender(config, sendPacket)
        : createArtNetSender(config, sendPacket, {
            broadcastAddress: getBroadcastAddress(subnet),
            listNodeAddresses: peers.listNodeAddresses,
          }),

    listenTo(universes: readonly number[], timeMs: number) {
      listenedMs += Math.min(timeMs - previousTimeMs, MAX_LISTEN_STEP_MS);
      previousTimeMs = timeMs;
      // Time during which the socket could not hear does not count as listening.
      if (socket.failure.getValue()) {
        joinTimesMs.forEach((_timeMs, universe) =>
          joinTimesMs.set(universe, listenedMs),
        );
      }
      if (!isEqual(universes, [...joinTimesMs.keys()])) {
        joinTimesMs = new Map(
          universes.map(universe => [
            universe,
            joinTimesMs.get(universe) ?? listenedMs,
          ]),
        );
        sockets.sacn.setGroups(universes.map(getMulticastGroup));
      }
    },

    /** True once any other source on universe would have been heard. */
    hasListened: (universe: number) =>
      socket.failure.getValue() === null &&
      listenedMs >= LISTEN_DURATIONS_MS[config.protocol] &&
      listenedMs - (joinTimesMs.get(universe) ?? listenedMs) >=
        LISTEN_DURATIONS_MS.sacn,

    /** Returns the system's reason when the socket cannot listen. */
    getListenFailure: () => socket.failure.getValue()?.reason ?? null,

    /** Returns the system's reason when no packet has left for SEND_FAILURE_TIMEOUT_MS. */
    getSendFailure: (timeMs: number) =>
      sendFailure && timeMs - sendFailure.startTimeMs >= SEND_FAILURE_TIMEOUT_MS
        ? sendFailure.reason
        : null,

    close() {
      sockets.sacn.close();
      sockets.artnet.close();
    },
  };
}
