import NativeBilling from '@trimheight/billing';
import type {BillingServices} from '../../services/billing';
import type {CoreServices} from '../../services/CoreServices';
import {createStoreBilling} from './storeBilling';

export function createBillingServices(core: CoreServices): BillingServices {
  return {billing: createStoreBilling(NativeBilling, core)};
}
