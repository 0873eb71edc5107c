import {useCallback} from 'react';
import {useAppSelector} from '../store/hooks';
import {selectIsLocked} from '../store/subscription/slice';
import {useNavigation} from './navigation';

/**
 * Returns a wrapper for every action that creates a document or starts live
 * output. After expiry the wrapped action opens the paywall instead.
 */
export function useEntitlementGuard() {
  const isLocked = useAppSelector(selectIsLocked);
  const {openScreen} = useNavigation();
  return useCallback(
    <Arguments extends unknown[]>(action: (...args: Arguments) => unknown) =>
      (...args: Arguments) => {
        if (isLocked) {
          openScreen('Paywall');
        } else {
          action(...args);
        }
      },
    [isLocked, openScreen],
  );
}
