import type {CoreServices} from '../../services/CoreServices';
import type {NetworkServices} from '../../services/network';
import {createPhoneShowNetwork} from './createPhoneShowNetwork';
import {createPhoneTransport} from './createPhoneTransport';

export function createNetworkServices({
  lifecycle,
}: Pick<CoreServices, 'lifecycle'>): NetworkServices {
  const showNetwork = createPhoneShowNetwork(lifecycle);
  return {showNetwork, transport: createPhoneTransport(showNetwork, lifecycle)};
}
