import { BillingError, type Billing } from './billing';

const rejectAsUnreachable = () => Promise.reject(new BillingError('unreachable'));

/** The `Billing` of a release without a store. See docs/free-and-pro.md. */
export const unconnectedBilling: Billing = {
  getOffers: rejectAsUnreachable,
  purchase: rejectAsUnreachable,
  restore: rejectAsUnreachable,
  getEntitlement: rejectAsUnreachable,
};
