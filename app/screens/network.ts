import type {NetworkScreenProps} from '../../services/screens/network';
import {DmxViewer} from '../../views/dmx-viewer/DmxViewer';
import {DeviceForm} from '../../views/network-devices/DeviceForm';
import {NetworkDevice} from '../../views/network-devices/NetworkDevice';
import {NetworkDevices} from '../../views/network-devices/NetworkDevices';
import {RigCheck} from '../../views/network-devices/RigCheck';
import {ProtocolDetector} from '../../views/protocol-detector/ProtocolDetector';
import type {ScreenList} from './ScreenList';

export const networkScreens: ScreenList<NetworkScreenProps> = {
  NetworkDevices: {getComponent: () => NetworkDevices},
  NetworkDevice: {getComponent: () => NetworkDevice},
  DeviceForm: {getComponent: () => DeviceForm, isModal: true},
  RigCheck: {getComponent: () => RigCheck},
  DmxViewer: {getComponent: () => DmxViewer},
  ProtocolDetector: {getComponent: () => ProtocolDetector},
};
