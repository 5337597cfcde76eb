import { UserFacingError } from '../userFacingError';

export interface Offer {
  productId: string;
  period: 'month' | 'year';
  /** For one period, in the currency's minor unit. */
  priceMinor: number;
  currencyCode: string;
  /** 0 when the store's user has had the trial. */
  trialDayCount: number;
}

export interface Purchase {
  /** Opaque to the app. The server verifies it with the store. */
  receipt: string;
}

const ERROR_MESSAGES = {
  cancelled: "Purchase cancelled. You haven't been charged.",
  declined: 'The store declined the payment. Check your payment method and try again.',
  unreachable: "Can't reach the store.",
};

export class BillingError extends UserFacingError {
  readonly code: keyof typeof ERROR_MESSAGES;

  constructor(code: BillingError['code']) {
    super(ERROR_MESSAGES[code]);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** An app store. Every method can reject with a `BillingError`. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(productId: string): Promise<Purchase>;
  /** Asks the store for its user's subscription, which may show the store's sign-in. */
  restore(): Promise<Purchase | null>;
  /** The subscription that this device already knows, renewals included. It shows nothing. */
  getEntitlement(): Promise<Purchase | null>;
}
