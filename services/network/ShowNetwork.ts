import type {Observable} from '../../domain/events/Observable';

export interface NetworkInterface {
  /** The system name, such as en0 or wlan0. */
  name: string;
  kind: 'wifi' | 'ethernet';
  /** Dotted IPv4. */
  address: string;
  prefixLength: number;
}

/** Wi-Fi and Ethernet count as a show network, with or without internet. */
export interface ShowNetwork {
  interfaces: Observable<NetworkInterface[]>;
  /** The interface that sockets use. Null when there is none. */
  activeInterface: Observable<NetworkInterface | null>;
  /** Uses this interface whenever it is connected. */
  selectInterface(name: string): void;
}
