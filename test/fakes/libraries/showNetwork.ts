import type {NativeInterface} from '@trimheight/show-network';
import {createObservable} from '../../../domain/events/Observable';

export const nativeInterfaces = createObservable<NativeInterface[]>([]);
export const localNetworkPermission = {isDenied: false};

export default {
  listInterfaces: async () => nativeInterfaces.getValue(),
  isLocalNetworkDenied: async () => localNetworkPermission.isDenied,
  onInterfacesChanged: (listener: () => void) => ({
    remove: nativeInterfaces.subscribe(listener),
  }),
};
