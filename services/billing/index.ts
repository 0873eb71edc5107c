import type {Billing} from './Billing';

export interface BillingServices {
  billing: Billing;
}
