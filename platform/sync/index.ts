import NativeDriveAuth from '@trimheight/drive-auth';
import NativeICloud from '@trimheight/icloud';
import {Platform} from 'react-native';
import type {CoreServices} from '../../services/CoreServices';
import type {SyncServices} from '../../services/sync';
import {createDriveStore} from './driveStore';
import {createICloudStore} from './iCloudStore';

export function createSyncServices({fileStore}: CoreServices): SyncServices {
  return {
    syncStore:
      Platform.OS === 'ios'
        ? createICloudStore(NativeICloud!)
        : createDriveStore(NativeDriveAuth!, fileStore),
  };
}
