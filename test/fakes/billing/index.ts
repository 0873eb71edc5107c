import {createFakeBilling} from '../../../dev/FakeBilling';
import type {BillingServices} from '../../../services/billing';
import type {CoreServices} from '../../../services/CoreServices';

export function createBillingFakes({clock}: CoreServices) {
  return {billing: createFakeBilling(clock)} satisfies BillingServices;
}
