import {createObservable} from '../../../domain/events/Observable';
import type {CoreServices} from '../../../services/CoreServices';
import type {NetworkServices} from '../../../services/network';
import type {NetworkInterface} from '../../../services/network/ShowNetwork';

export function createNetworkFakes(_core: CoreServices) {
  return {
    showNetwork: {
      activeInterface: createObservable<NetworkInterface | null>({
        name: 'en0',
        kind: 'wifi',
        address: '10.101.50.12',
        prefixLength: 16,
      }),
    },
  } satisfies NetworkServices;
}
