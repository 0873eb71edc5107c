import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Entitlement} from '../../domain/subscription/Entitlement';

interface SubscriptionState {
  /** The store's last response. It stays valid while the store is unreachable. */
  entitlement: Entitlement;
}

const initialState: SubscriptionState = {
  entitlement: {status: 'trial', trialEndsAt: null, renewsAt: null},
};

export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState,
  reducers: {
    entitlementChanged(state, {payload}: PayloadAction<Entitlement>) {
      // An equal entitlement keeps its reference, so nothing is written.
      Object.assign(state.entitlement, payload);
    },
  },
  selectors: {
    selectEntitlement: state => state.entitlement,
    selectIsLocked: state => state.entitlement.status === 'expired',
  },
});

export const {entitlementChanged} = subscriptionSlice.actions;
export const {selectEntitlement, selectIsLocked} = subscriptionSlice.selectors;
