import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Entitlement} from '../../domain/subscription/Entitlement';

interface SubscriptionState {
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
      state.entitlement = payload;
    },
  },
  selectors: {selectIsLocked: state => state.entitlement.status === 'expired'},
});

export const {entitlementChanged} = subscriptionSlice.actions;
export const {selectIsLocked} = subscriptionSlice.selectors;
