import {millisecondsInDay} from 'date-fns/constants';
import {createEmitter} from '../domain/events/Observable';
import {
  TRIAL_DURATION_MS,
  type Entitlement,
} from '../domain/subscription/Entitlement';
import {PRODUCT_IDS} from '../domain/subscription/products';
import type {Billing, PurchaseOutcome} from '../services/billing/Billing';
import type {Clock} from '../services/device';

const PRODUCTS = [
  {id: PRODUCT_IDS.yearly, displayPrice: '£59.99', priceMicros: 59_990_000},
  {id: PRODUCT_IDS.monthly, displayPrice: '£7.99', priceMicros: 7_990_000},
];

interface FakeBilling extends Billing {
  /** A slow store never answers. */
  connection: 'reachable' | 'unreachable' | 'slow';
  purchaseOutcome: PurchaseOutcome;
  /** Whether restore finds a subscription. */
  hasRestorablePurchase: boolean;
  setEntitlement(entitlement: Entitlement): void;
  /** Sets an entitlement with plausible dates. */
  setStatus(status: Entitlement['status']): void;
}

/** A store that keeps one entitlement in memory. */
export function createFakeBilling(clock: Clock): FakeBilling {
  const changes = createEmitter<Entitlement>();
  let entitlement = createEntitlement('trial');

  function createEntitlement(status: Entitlement['status']): Entitlement {
    const timeMs = clock.getTimeMs();
    return {
      status,
      trialEndsAt:
        timeMs + (status === 'trial' ? TRIAL_DURATION_MS : -millisecondsInDay),
      renewsAt: status === 'active' ? timeMs + 30 * millisecondsInDay : null,
    };
  }

  async function connectToStore() {
    if (billing.connection === 'slow') {
      await new Promise(() => {});
    }
    if (billing.connection === 'unreachable') {
      throw new Error('The store is unreachable');
    }
  }

  const billing: FakeBilling = {
    storeName: 'appStore',
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    connection: 'reachable',
    purchaseOutcome: 'purchased',
    hasRestorablePurchase: false,
    setEntitlement(nextEntitlement) {
      entitlement = nextEntitlement;
      changes.emit(entitlement);
    },
    setStatus: status => billing.setEntitlement(createEntitlement(status)),
    getTrialEndsAt: async () =>
      entitlement.trialEndsAt ?? clock.getTimeMs() + TRIAL_DURATION_MS,
    async getEntitlement() {
      await connectToStore();
      return entitlement;
    },
    async listProducts() {
      await connectToStore();
      return PRODUCTS;
    },
    async purchase() {
      await connectToStore();
      if (billing.purchaseOutcome === 'purchased') {
        billing.setStatus('active');
      }
      return billing.purchaseOutcome;
    },
    async restore() {
      await connectToStore();
      if (billing.hasRestorablePurchase) {
        billing.setStatus('active');
      }
      return entitlement;
    },
    onChange: changes.subscribe,
  };
  return billing;
}
