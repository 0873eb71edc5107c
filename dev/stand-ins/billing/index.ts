import {millisecondsInDay} from 'date-fns/constants';
import type {BillingServices} from '../../../services/billing';
import type {CoreServices} from '../../../services/CoreServices';
import {createFakeBilling} from '../../FakeBilling';
import {defineControl} from '../../preview/controls';

const entitlementControl = defineControl({
  name: 'entitlement',
  label: 'Subscription',
  values: ['trial', 'trialEnding', 'active', 'expired'],
});
const appStoreControl = defineControl({
  name: 'appStore',
  label: 'App store',
  values: [
    'purchased',
    'pending',
    'canceled',
    'refused',
    'unreachable',
    'slow',
  ],
});

export function createBillingStandIns({clock}: CoreServices): BillingServices {
  const billing = createFakeBilling(clock);

  function applyStoreBehavior() {
    const behavior = appStoreControl.getValue();
    if (behavior === 'unreachable' || behavior === 'slow') {
      billing.connection = behavior;
    } else {
      billing.connection = 'reachable';
      billing.purchaseOutcome = behavior;
    }
  }

  function applyEntitlement() {
    const status = entitlementControl.getValue();
    if (status === 'trialEnding') {
      billing.setEntitlement({
        status: 'trial',
        trialEndsAt: clock.getTimeMs() + millisecondsInDay,
        renewsAt: null,
      });
    } else {
      billing.setStatus(status);
    }
  }

  applyStoreBehavior();
  appStoreControl.subscribe(applyStoreBehavior);
  applyEntitlement();
  entitlementControl.subscribe(applyEntitlement);
  return {billing};
}
