import type {NetworkUniverse} from '../../domain/network/universes';
import type {NoProps} from './NoProps';

export interface NetworkScreenProps {
  NetworkDevices: NoProps;
  NetworkDevice: {deviceId: string};
  /** Without deviceId, it adds a device. */
  DeviceForm: {deviceId?: string};
  RigCheck: NoProps;
  /** universe is the number on the wire, of sACN unless protocol is given. Without it, the last one viewed opens. */
  DmxViewer: Partial<NetworkUniverse>;
  ProtocolDetector: NoProps;
}
