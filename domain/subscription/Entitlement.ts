export interface Entitlement {
  status: 'trial' | 'active' | 'expired';
  /** Unix milliseconds, or null when unknown. */
  trialEndsAt: number | null;
  renewsAt: number | null;
}
