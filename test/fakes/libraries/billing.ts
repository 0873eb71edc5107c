// Replaces @trimheight/billing.
import type {NativePurchase, Spec} from '@trimheight/billing';
import {DeviceEventEmitter} from 'react-native';

const CHANGE_EVENT_NAME = 'fakePurchasesChanged';

/** Like both stores, it lists purchases from a cache while offline, and no products. */
export function createFakeBillingModule() {
  const state = {
    isOnline: true,
    purchases: [] as NativePurchase[],
    purchaseResult: 'completed',
  };

  function assertOnline() {
    if (!state.isOnline) {
      throw new Error('The Internet connection appears to be offline');
    }
  }

  const module: Spec = {
    async queryProducts(productIds) {
      assertOnline();
      return [...productIds]
        .reverse()
        .map(id => ({id, displayPrice: '9,99 €', priceMicros: 9_990_000}));
    },
    queryPurchases: async () => state.purchases,
    async startPurchase() {
      assertOnline();
      return state.purchaseResult;
    },
    async acknowledgePurchase(token) {
      assertOnline();
      state.purchases = state.purchases.map(purchase =>
        purchase.token === token
          ? {...purchase, isAcknowledged: true}
          : purchase,
      );
    },
    syncPurchases: jest.fn(async () => assertOnline()),
    onPurchasesChanged: listener =>
      DeviceEventEmitter.addListener(CHANGE_EVENT_NAME, listener),
  };
  return {
    state,
    module,
    emitChange: () => DeviceEventEmitter.emit(CHANGE_EVENT_NAME),
  };
}

export default createFakeBillingModule().module;
