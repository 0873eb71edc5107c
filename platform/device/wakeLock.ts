import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import once from 'lodash-es/once';
import type {WakeLock} from '../../services/device';

/** The library has one flag, so overlapping holders are counted here. */
export function createWakeLock(): WakeLock {
  let holderCount = 0;
  return {
    acquire() {
      holderCount += 1;
      activateKeepAwake();
      return once(() => {
        holderCount -= 1;
        if (holderCount === 0) {
          deactivateKeepAwake();
        }
      });
    },
  };
}
