import type {NetworkScreenProps} from '../../services/screens/network';

import type {ScreenList} from './ScreenList';

export const networkScreens: ScreenList<NetworkScreenProps> = {
  NetworkDevices: {getComponent: () => () => null},
  DmxViewer: {getComponent: () => () => null},
  ProtocolDetector: {getComponent: () => () => null},
};
