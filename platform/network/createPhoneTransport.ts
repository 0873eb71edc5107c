import type {Lifecycle} from '../../services/device';
import type {ShowNetwork} from '../../services/network/ShowNetwork';
import type {Transport} from '../../services/network/Transport';
import {createSharedPort, type SharedPort} from './SharedPort';

export function createPhoneTransport(
  showNetwork: ShowNetwork,
  lifecycle: Lifecycle,
): Transport {
  const sharedPorts = new Map<number, SharedPort>();
  const rebindPorts = () => sharedPorts.forEach(port => port.rebind());

  showNetwork.activeInterface.subscribe(rebindPorts);
  // iOS can invalidate the sockets of a suspended app without reporting it.
  lifecycle.isForeground.subscribe(
    isForeground => isForeground && rebindPorts(),
  );

  return {
    openSocket(port, onPacket) {
      const sharedPort =
        sharedPorts.get(port) ?? createSharedPort(port, showNetwork);
      sharedPorts.set(port, sharedPort);
      return sharedPort.openSocket(onPacket);
    },
  };
}
