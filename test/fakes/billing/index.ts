import type {BillingServices} from '../../../services/billing';
import type {CoreServices} from '../../../services/CoreServices';

export function createBillingFakes(_core: CoreServices) {
  return {} satisfies BillingServices;
}
