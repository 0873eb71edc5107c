import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {CoreServices} from '../services/CoreServices';
import type {Navigator} from '../services/Navigator';
import type {Services} from '../services/Services';
import {systemClock} from '../services/systemClock';
import {createAudioServices} from './audio';
import {createBillingServices} from './billing';
import {deviceInfo} from './device/deviceInfo';
import {haptics} from './device/haptics';
import {createLifecycle} from './device/lifecycle';
import {links} from './device/links';
import {permissions} from './device/permissions';
import {secretStore} from './device/secretStore';
import {createWakeLock} from './device/wakeLock';
import {createFilePicker} from './files/filePicker';
import {fileStore} from './files/fileStore';
import {sharing} from './files/sharing';
import {createFixtureLibraryServices} from './fixture-library';
import {createInboxServices} from './inbox';
import {createMediaServices} from './media';
import {createNetworkServices} from './network';
import {createPlotServices} from './plot';
import {createSyncServices} from './sync';
import {createWebViewServices} from './web-view';

export function createPhoneServices(navigator: Navigator): Services {
  const core: CoreServices = {
    clock: systemClock,
    deviceInfo,
    filePicker: createFilePicker(fileStore),
    fileStore,
    haptics,
    lifecycle: createLifecycle(),
    links,
    navigator,
    permissions,
    secretStore,
    sharing,
    stateStorage: createAsyncStorage('trimheight'),
    wakeLock: createWakeLock(),
  };
  return {
    ...core,
    ...createAudioServices(),
    ...createBillingServices(core),
    ...createFixtureLibraryServices(core),
    ...createInboxServices(core),
    ...createMediaServices(core),
    ...createNetworkServices(core),
    ...createPlotServices(core),
    ...createSyncServices(core),
    ...createWebViewServices(core),
  };
}
