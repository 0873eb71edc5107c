import NetInfo from '@react-native-community/netinfo';
import type {Spec} from '@trimheight/billing';
import sortBy from 'lodash-es/sortBy';
import {Platform} from 'react-native';
import {createEmitter} from '../../domain/events/Observable';
import {getOrCreateSecret} from '../../domain/secrets/getOrCreateSecret';
import {
  TRIAL_DURATION_MS,
  type Entitlement,
} from '../../domain/subscription/Entitlement';
import {PRODUCT_IDS} from '../../domain/subscription/products';
import {
  decideEntitlement,
  grantsAccess,
} from '../../domain/subscription/purchases';
import type {Billing, PurchaseOutcome} from '../../services/billing/Billing';
import type {CoreServices} from '../../services/CoreServices';

const TRIAL_START_KEY = 'trialStartedAt';
const ORDERED_PRODUCT_IDS = Object.values(PRODUCT_IDS);

const APP_STORE = {
  storeName: 'appStore',
  managementUrl: 'https://apps.apple.com/account/subscriptions',
} as const;
const GOOGLE_PLAY = {
  storeName: 'googlePlay',
  managementUrl: 'https://play.google.com/store/account/subscriptions',
} as const;

export function createStoreBilling(
  nativeModule: Spec,
  {clock, secretStore}: Pick<CoreServices, 'clock' | 'secretStore'>,
): Billing {
  const changes = createEmitter<Entitlement>();

  async function getTrialEndsAt() {
    const startedAt = await getOrCreateSecret(
      secretStore,
      TRIAL_START_KEY,
      () => String(clock.getTimeMs()),
    );
    return Number(startedAt) + TRIAL_DURATION_MS;
  }

  async function listProducts() {
    const products = await nativeModule.queryProducts(ORDERED_PRODUCT_IDS);
    if (products.length === 0) {
      throw new Error(
        `The store lists none of ${ORDERED_PRODUCT_IDS.join(', ')}`,
      );
    }
    return sortBy(products, ({id}) => ORDERED_PRODUCT_IDS.indexOf(id));
  }

  async function queryPurchases() {
    const purchases = await nativeModule.queryPurchases(ORDERED_PRODUCT_IDS);
    // Access never waits for these. The next query repeats one that failed.
    Promise.allSettled(
      purchases
        .filter(
          ({state, isAcknowledged}) => state !== 'pending' && !isAcknowledged,
        )
        .map(({token}) => nativeModule.acknowledgePurchase(token)),
    );
    return purchases;
  }

  async function assertStoreReachable() {
    // Google Play can list products from its cache. Android validates each network itself.
    if (
      Platform.OS === 'android' &&
      !(await NetInfo.fetch()).isInternetReachable
    ) {
      throw new Error('The active network has no internet access');
    }
    await listProducts();
  }

  async function getEntitlement() {
    // A subscription does not depend on the keychain.
    const [trial] = await Promise.allSettled([getTrialEndsAt()]);
    const trialEndsAt = trial.status === 'fulfilled' ? trial.value : null;
    let purchases = await queryPurchases();
    if (!purchases.some(grantsAccess)) {
      // Offline, both stores list purchases from a cache that can be stale or empty.
      await assertStoreReachable();
      // A purchase can complete during that request.
      purchases = await queryPurchases();
    }
    return decideEntitlement(purchases, trialEndsAt, clock.getTimeMs());
  }

  async function publishEntitlement() {
    const entitlement = await getEntitlement();
    changes.emit(entitlement);
    return entitlement;
  }

  return {
    ...(Platform.OS === 'ios' ? APP_STORE : GOOGLE_PLAY),
    getTrialEndsAt,
    getEntitlement,
    listProducts,

    async purchase(productId) {
      const result = await nativeModule.startPurchase(productId);
      if (result !== 'completed') {
        return result as PurchaseOutcome;
      }
      // Google Play also completes the flow for a payment that is still pending.
      const {status} = await publishEntitlement();
      return status === 'active' ? 'purchased' : 'pending';
    },

    async restore() {
      await nativeModule.syncPurchases();
      return getEntitlement();
    },

    onChange(listener) {
      const unsubscribe = changes.subscribe(listener);
      const subscription = nativeModule.onPurchasesChanged(() => {
        // After a failure the cached entitlement stands until the next refresh.
        Promise.allSettled([getEntitlement().then(listener)]);
      });
      return () => {
        unsubscribe();
        subscription.remove();
      };
    },
  };
}
