import isEqual from 'lodash-es/isEqual';
import sortBy from 'lodash-es/sortBy';
import type {
  NetworkInterface,
  ShowNetwork,
} from '../../services/network/ShowNetwork';
import {createObservable, type WritableObservable} from '../events/Observable';

interface WritableShowNetwork extends ShowNetwork {
  activeInterface: WritableObservable<NetworkInterface | null>;
  setInterfaces(interfaces: NetworkInterface[]): void;
}

/** A cable to a computer, or an adapter with no DHCP server, has such an address. */
function isSelfAssigned({address}: NetworkInterface): boolean {
  return address.startsWith('169.254.');
}

/** Until the user chooses, it prefers a configured address, and then Ethernet. */
export function createShowNetwork(): WritableShowNetwork {
  const interfaces = createObservable<NetworkInterface[]>([]);
  const activeInterface = createObservable<NetworkInterface | null>(null);
  let selectedName: string | undefined;

  function updateActiveInterface() {
    const candidates = interfaces.getValue();
    const preferred =
      candidates.find(({name}) => name === selectedName) ??
      sortBy(candidates, isSelfAssigned, ({kind}) => kind === 'wifi')[0] ??
      null;
    // Every change reopens the sockets, so an equal interface must not count as one.
    if (!isEqual(preferred, activeInterface.getValue())) {
      activeInterface.setValue(preferred);
    }
  }

  return {
    interfaces,
    activeInterface,
    selectInterface(name) {
      selectedName = name;
      updateActiveInterface();
    },
    setInterfaces(nextInterfaces) {
      interfaces.setValue(nextInterfaces);
      updateActiveInterface();
    },
  };
}
