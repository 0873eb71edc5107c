import {getTrialEntitlement} from '../../domain/subscription/Entitlement';
import type {Product} from '../../domain/subscription/products';
import {rejectAfterTimeout} from '../../domain/tasks/rejectAfterTimeout';
import type {AppThunk} from '../rootReducer';
import {entitlementChanged, selectEntitlement} from './slice';

export const STORE_TIMEOUT_MS = 10_000;

/** The trial needs no store, so it also starts and ends offline. */
function refreshTrial(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {billing, clock}) => {
    const trialEndsAt = await billing.getTrialEndsAt();
    if (selectEntitlement(getState()).status !== 'active') {
      dispatch(
        entitlementChanged(getTrialEntitlement(trialEndsAt, clock.getTimeMs())),
      );
    }
  };
}

/** Resolves false, and keeps a cached subscription, when the store is slow or unreachable. A late response still applies. */
export function refreshEntitlement(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {billing}) => {
    const update = billing
      .getEntitlement()
      .then(entitlement => dispatch(entitlementChanged(entitlement)));
    const [result] = await Promise.allSettled([
      rejectAfterTimeout(update, STORE_TIMEOUT_MS),
    ]);
    if (result.status === 'fulfilled') {
      return true;
    }
    // An unreadable keychain leaves the cached trial as it is.
    await Promise.allSettled([dispatch(refreshTrial())]);
    return false;
  };
}

/** No timer checks the entitlement, so a trial never ends in the middle of live output. */
export function watchEntitlement(): AppThunk {
  return (dispatch, _getState, {billing, lifecycle}) => {
    billing.onChange(entitlement => dispatch(entitlementChanged(entitlement)));
    lifecycle.isForeground.subscribe(isForeground => {
      if (isForeground) {
        dispatch(refreshEntitlement());
      }
    });
    dispatch(refreshEntitlement());
  };
}

export function loadProducts(): AppThunk<Promise<Product[]>> {
  return (_dispatch, _getState, {billing}) =>
    rejectAfterTimeout(billing.listProducts(), STORE_TIMEOUT_MS);
}

/** Resolves true when the store account has a subscription. */
export function restorePurchases(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {billing}) => {
    const entitlement = await billing.restore();
    dispatch(entitlementChanged(entitlement));
    return entitlement.status === 'active';
  };
}
