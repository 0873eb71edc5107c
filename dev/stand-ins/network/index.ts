import {ARTNET_PORT} from '../../../domain/artnet/layout';
import {createShowNetwork} from '../../../domain/network/createShowNetwork';
import {SACN_PORT} from '../../../domain/sacn/layout';
import type {NetworkServices} from '../../../services/network';
import {defineControl} from '../../preview/controls';
import {ETHERNET_INTERFACE, WIFI_INTERFACE} from './interfaces';
import {createMemoryTransport} from './MemoryTransport';
import {SCENARIOS, type ScenarioName} from './rig/scenarios';
import {startSimulatedRig} from './rig/startSimulatedRig';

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

const rigControl = defineControl({
  name: 'rig',
  label: 'Simulated rig',
  values: Object.keys(SCENARIOS) as ScenarioName[],
});
const socketsControl = defineControl({
  name: 'sockets',
  label: 'Sockets',
  values: ['working', 'failing'],
});

export function createNetworkStandIns(): NetworkServices {
  const showNetwork = createShowNetwork();
  const updateInterfaces = () =>
    showNetwork.setInterfaces(INTERFACES[networkControl.getValue()]);
  networkControl.subscribe(updateInterfaces);
  updateInterfaces();

  const transport = createMemoryTransport(showNetwork);
  function updateFailures() {
    const kind = socketsControl.getValue() === 'failing' ? 'bind' : null;
    for (const port of [SACN_PORT, ARTNET_PORT]) {
      transport.setFailure(port, kind, 'Address already in use');
    }
  }
  socketsControl.subscribe(updateFailures);
  updateFailures();

  startSimulatedRig(transport, () => SCENARIOS[rigControl.getValue()]);
  return {showNetwork, transport};
}
