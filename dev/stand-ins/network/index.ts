import {createShowNetwork} from '../../../domain/network/createShowNetwork';
import type {CoreServices} from '../../../services/CoreServices';
import type {NetworkServices} from '../../../services/network';
import {defineControl} from '../../preview/controls';
import {ETHERNET_INTERFACE, WIFI_INTERFACE} from './interfaces';
import {createMemoryTransport} from './MemoryTransport';

const INTERFACES = {
  wifi: [WIFI_INTERFACE],
  ethernet: [ETHERNET_INTERFACE],
  both: [WIFI_INTERFACE, ETHERNET_INTERFACE],
  none: [],
};

const networkControl = defineControl({
  name: 'network',
  label: 'Network',
  values: ['wifi', 'ethernet', 'both', 'none'],
});

export function createNetworkStandIns(_core: CoreServices): NetworkServices {
  const showNetwork = createShowNetwork();
  const updateInterfaces = () =>
    showNetwork.setInterfaces(INTERFACES[networkControl.getValue()]);
  networkControl.subscribe(updateInterfaces);
  updateInterfaces();
  return {showNetwork, transport: createMemoryTransport(showNetwork)};
}
