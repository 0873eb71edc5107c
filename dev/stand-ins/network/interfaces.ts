import type {NetworkInterface} from '../../../services/network/ShowNetwork';

export const WIFI_INTERFACE: NetworkInterface = {
  name: 'en0',
  kind: 'wifi',
  address: '10.101.50.12',
  prefixLength: 16,
};

export const ETHERNET_INTERFACE: NetworkInterface = {
  name: 'en3',
  kind: 'ethernet',
  address: '10.101.50.13',
  prefixLength: 16,
};
