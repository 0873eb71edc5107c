import {Platform} from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../services/Permissions';
import {
  checkLocalNetwork,
  requestLocalNetwork,
} from '../network/localNetworkPermission';

/** A permission that is absent here needs no runtime grant on that platform. */
function getSystemPermission(name: PermissionName): Permission | undefined {
  const systemPermissions: Partial<Record<PermissionName, Permission>> =
    Platform.OS === 'ios'
      ? {
          camera: PERMISSIONS.IOS.CAMERA,
          microphone: PERMISSIONS.IOS.MICROPHONE,
          speechRecognition: PERMISSIONS.IOS.SPEECH_RECOGNITION,
        }
      : {
          camera: PERMISSIONS.ANDROID.CAMERA,
          microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
        };
  return systemPermissions[name];
}

async function getStatus(
  name: PermissionName,
  query: typeof check,
): Promise<PermissionStatus> {
  const permission = getSystemPermission(name);
  const isGranted =
    !permission || (await query(permission)) === RESULTS.GRANTED;
  return isGranted ? 'granted' : 'denied';
}

export const permissions: Permissions = {
  check: name =>
    name === 'localNetwork' ? checkLocalNetwork() : getStatus(name, check),
  request: name =>
    name === 'localNetwork' ? requestLocalNetwork() : getStatus(name, request),
};
