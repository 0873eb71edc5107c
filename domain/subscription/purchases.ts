import {addMonths} from 'date-fns/addMonths';
import {getTrialEntitlement, type Entitlement} from './Entitlement';
import {getBillingPeriod} from './products';

const MONTHS_PER_PERIOD = {monthly: 1, yearly: 12};

/** A subscription as either store reports it. Times are Unix milliseconds. */
interface Purchase {
  productId: string;
  state: string;
  purchasedAt: number;
  expiresAt?: number;
  willRenew: boolean;
}

/**
 * Access follows the store's state, never a date. A lapsed purchase that is
 * still set to renew has a renewal that this device has not received yet.
 */
export function grantsAccess({state, willRenew}: Purchase): boolean {
  return state === 'purchased' || (state === 'lapsed' && willRenew);
}

function estimateRenewalTime(purchase: Purchase, timeMs: number): number {
  const step = MONTHS_PER_PERIOD[getBillingPeriod(purchase.productId)];
  let monthCount = step;
  while (addMonths(purchase.purchasedAt, monthCount).getTime() <= timeMs) {
    monthCount += step;
  }
  return addMonths(purchase.purchasedAt, monthCount).getTime();
}

/** Throws when no purchase grants access, and a renewal or trialEndsAt is unknown. */
export function decideEntitlement(
  purchases: readonly Purchase[],
  trialEndsAt: number | null,
  timeMs: number,
): Entitlement {
  const granting = purchases.filter(grantsAccess);
  if (granting.length === 0) {
    if (purchases.some(({state}) => state === 'unknown')) {
      throw new Error(
        'The store reports no renewal status for an expired purchase',
      );
    }
    if (trialEndsAt === null) {
      throw new Error('trialEndsAt is required when no purchase grants access');
    }
    return getTrialEntitlement(trialEndsAt, timeMs);
  }
  const renewing = granting.find(purchase => purchase.willRenew);
  return {
    status: 'active',
    trialEndsAt,
    renewsAt: renewing
      ? (renewing.expiresAt ?? estimateRenewalTime(renewing, timeMs))
      : null,
  };
}
