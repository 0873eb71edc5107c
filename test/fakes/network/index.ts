import {WIFI_INTERFACE} from '../../../dev/stand-ins/network/interfaces';
import {createShowNetwork} from '../../../domain/network/createShowNetwork';
import type {NetworkServices} from '../../../services/network';
import {createFakeTransport} from './FakeTransport';

export function createNetworkFakes() {
  const showNetwork = createShowNetwork();
  showNetwork.setInterfaces([WIFI_INTERFACE]);
  return {
    showNetwork,
    transport: createFakeTransport(showNetwork),
  } satisfies NetworkServices;
}
