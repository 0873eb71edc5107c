import noop from 'lodash-es/noop';
import {createCountedLock} from '../../../domain/events/createCountedLock';
import {createObservable} from '../../../domain/events/Observable';
import {version} from '../../../package.json';
import type {CoreServices} from '../../../services/CoreServices';
import type {Navigator} from '../../../services/Navigator';
import {systemClock} from '../../../services/systemClock';
import {defineControl} from '../../preview/controls';
import {
  browserSecretStore,
  browserStateStorage,
  openBrowserFileStore,
} from './browserDatabase';
import {createBrowserFilePicker, createBrowserSharing} from './browserFiles';

const permissionsControl = defineControl({
  name: 'permissions',
  label: 'Permissions',
  values: ['granted', 'denied'],
});
const appStateControl = defineControl({
  name: 'appState',
  label: 'App state',
  values: ['foreground', 'background'],
});

export async function createCoreStandIns(
  navigator: Navigator,
): Promise<CoreServices> {
  const fileStore = await openBrowserFileStore();
  const isForeground = createObservable(
    appStateControl.getValue() === 'foreground',
  );
  appStateControl.subscribe(state =>
    isForeground.setValue(state === 'foreground'),
  );
  const getPermissionStatus = async () => permissionsControl.getValue();
  const explainSettings = async () =>
    window.alert(
      'A phone opens its Settings here. In the preview, use the Simulation panel.',
    );

  return {
    clock: systemClock,
    deviceInfo: {getDeviceName: () => 'Preview', getAppVersion: () => version},
    filePicker: createBrowserFilePicker(fileStore),
    fileStore,
    haptics: {play: noop},
    lifecycle: {isForeground},
    links: {
      async openUrl(url) {
        window.open(url, '_blank', 'noopener');
      },
      openAppSettings: explainSettings,
      openNetworkSettings: explainSettings,
    },
    navigator,
    permissions: {check: getPermissionStatus, request: getPermissionStatus},
    secretStore: browserSecretStore,
    sharing: createBrowserSharing(fileStore),
    stateStorage: browserStateStorage,
    wakeLock: createCountedLock(),
  };
}
