import type {BillingServices} from '../../../services/billing';
import type {CoreServices} from '../../../services/CoreServices';

export function createBillingStandIns(_core: CoreServices): BillingServices {
  return {};
}
