import type {BillingServices} from '../../services/billing';
import type {CoreServices} from '../../services/CoreServices';

export function createBillingServices(_core: CoreServices): BillingServices {
  return {};
}
