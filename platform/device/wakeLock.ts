import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {createCountedLock} from '../../domain/events/createCountedLock';
import type {WakeLock} from '../../services/device';

/** The library has one flag, so overlapping holders are counted here. */
export function createWakeLock(): WakeLock {
  const lock = createCountedLock();
  lock.isHeld.subscribe(isHeld =>
    isHeld ? activateKeepAwake() : deactivateKeepAwake(),
  );
  return lock;
}
