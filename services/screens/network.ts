import type {NoProps} from './NoProps';

export interface NetworkScreenProps {
  NetworkDevices: NoProps;
  DmxViewer: {protocol?: 'sacn' | 'artnet'; universe?: number};
  ProtocolDetector: NoProps;
}
