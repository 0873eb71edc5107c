import type {Unsubscribe} from '../../domain/events/Observable';
import type {Entitlement} from '../../domain/subscription/Entitlement';
import type {Product} from '../../domain/subscription/products';

/** A pending purchase completes later, through onChange. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'canceled' | 'refused';

/** The app store. Every call but getTrialEndsAt rejects when it is unreachable. */
export interface Billing {
  storeName: 'appStore' | 'googlePlay';
  /** The store's page for changing or canceling the subscription. */
  managementUrl: string;
  /** The first call on a device starts the trial. */
  getTrialEndsAt(): Promise<number>;
  getEntitlement(): Promise<Entitlement>;
  listProducts(): Promise<Product[]>;
  /** Reports the new entitlement through onChange before it resolves 'purchased'. */
  purchase(productId: string): Promise<PurchaseOutcome>;
  /** May ask for the store account's credentials. */
  restore(): Promise<Entitlement>;
  onChange(listener: (entitlement: Entitlement) => void): Unsubscribe;
}
