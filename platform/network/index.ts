import {createShowNetwork} from '../../domain/network/createShowNetwork';
import type {CoreServices} from '../../services/CoreServices';
import type {NetworkServices} from '../../services/network';

export function createNetworkServices(_core: CoreServices): NetworkServices {
  return {
    showNetwork: createShowNetwork(),
    transport: {
      openSocket(port) {
        throw new Error(`UDP port ${port} needs an active interface`);
      },
    },
  };
}
