import {getDeviceNameSync, getVersion} from 'react-native-device-info';
import type {DeviceInfo} from '../../services/device';

export const deviceInfo: DeviceInfo = {
  getDeviceName: () => getDeviceNameSync(),
  getAppVersion: () => getVersion(),
};
