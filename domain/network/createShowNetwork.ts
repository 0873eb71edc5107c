import isEqual from 'lodash-es/isEqual';
import type {
  NetworkInterface,
  ShowNetwork,
} from '../../services/network/ShowNetwork';
import {createObservable, type WritableObservable} from '../events/Observable';

export interface WritableShowNetwork extends ShowNetwork {
  activeInterface: WritableObservable<NetworkInterface | null>;
  setInterfaces(interfaces: NetworkInterface[]): void;
}

/** The active interface is the user's choice, else Ethernet, else Wi-Fi. */
export function createShowNetwork(): WritableShowNetwork {
  const interfaces = createObservable<NetworkInterface[]>([]);
  const activeInterface = createObservable<NetworkInterface | null>(null);
  let selectedName: string | undefined;

  function updateActiveInterface() {
    const candidates = interfaces.getValue();
    const preferred =
      candidates.find(({name}) => name === selectedName) ??
      candidates.find(({kind}) => kind === 'ethernet') ??
      candidates[0] ??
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
