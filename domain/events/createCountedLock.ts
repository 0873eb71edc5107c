import once from 'lodash-es/once';
import {createObservable} from './Observable';

/** Returns a lock that is held until every release function from acquire has been called. */
export function createCountedLock() {
  const lock = {
    holderCount: 0,
    isHeld: createObservable(false),
    acquire() {
      addHolders(1);
      return once(() => addHolders(-1));
    },
  };

  function addHolders(count: number): void {
    lock.holderCount += count;
    lock.isHeld.setValue(lock.holderCount > 0);
  }

  return lock;
}
