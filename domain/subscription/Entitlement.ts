import {millisecondsInDay} from 'date-fns/constants';

export const TRIAL_DAY_COUNT = 14;
export const TRIAL_DURATION_MS = TRIAL_DAY_COUNT * millisecondsInDay;

export interface Entitlement {
  status: 'trial' | 'active' | 'expired';
  /** Unix milliseconds, or null when unknown. */
  trialEndsAt: number | null;
  /** Null unless the subscription is active and set to renew. */
  renewsAt: number | null;
}

/** Returns the entitlement of a user who has no subscription. */
export function getTrialEntitlement(
  trialEndsAt: number,
  timeMs: number,
): Entitlement {
  return {
    status: timeMs < trialEndsAt ? 'trial' : 'expired',
    trialEndsAt,
    renewsAt: null,
  };
}

/** Counts a started day as a whole one. */
export function countTrialDaysLeft(
  {trialEndsAt}: Entitlement,
  timeMs: number,
): number {
  return trialEndsAt === null
    ? TRIAL_DAY_COUNT
    : Math.max(0, Math.ceil((trialEndsAt - timeMs) / millisecondsInDay));
}
