import NativeShowNetwork from '@trimheight/show-network';
import {AppState} from 'react-native';
import {getNeighborAddress} from '../../domain/network/ipv4';
import type {PermissionStatus} from '../../services/Permissions';

/** The time that iOS is given to present its alert. */
const ALERT_DELAY_MS = 1000;

/** With no interface there is nothing to deny, and NetworkGuard explains that case. */
export async function checkLocalNetwork(): Promise<PermissionStatus> {
  const [subnet] = await NativeShowNetwork.listInterfaces();
  const isDenied =
    subnet !== undefined &&
    (await NativeShowNetwork.isLocalNetworkDenied(getNeighborAddress(subnet)));
  return isDenied ? 'denied' : 'granted';
}

function waitUntilActive(): Promise<void> {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

/** iOS denies access while its alert is open, and the app is inactive for that time. */
export async function requestLocalNetwork(): Promise<PermissionStatus> {
  if ((await checkLocalNetwork()) === 'granted') {
    return 'granted';
  }
  await new Promise<void>(resolve => setTimeout(resolve, ALERT_DELAY_MS));
  if (AppState.currentState === 'inactive') {
    await waitUntilActive();
  }
  return checkLocalNetwork();
}
