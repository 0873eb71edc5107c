import type {BillingServices} from '../../../services/billing';
import type {CoreServices} from '../../../services/CoreServices';
import {createFakeBilling} from '../../FakeBilling';
import {defineControl} from '../../preview/controls';

const entitlementControl = defineControl({
  name: 'entitlement',
  label: 'Subscription',
  values: ['trial', 'active', 'expired'],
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

  applyStoreBehavior();
  appStoreControl.subscribe(applyStoreBehavior);
  billing.setStatus(entitlementControl.getValue());
  entitlementControl.subscribe(billing.setStatus);
  return {billing};
}
