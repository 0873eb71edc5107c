import {createObservable} from '../../domain/events/Observable';
import type {CoreServices} from '../../services/CoreServices';
import type {NetworkServices} from '../../services/network';
import type {NetworkInterface} from '../../services/network/ShowNetwork';

export function createNetworkServices(_core: CoreServices): NetworkServices {
  return {
    showNetwork: {
      activeInterface: createObservable<NetworkInterface | null>(null),
    },
  };
}
