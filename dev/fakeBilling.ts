import { BillingError, type Billing, type Offer, type Purchase } from '@/services/billing/billing';
import type { Services } from '@/services/services';

import { createStandInReceipt } from './memoryServer/standInCredentials';

export const SLOW_STORE_DELAY_MS = 8_000;

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_DAY_COUNTS = { month: 30, year: 365 };
const ANNUAL_OFFER: Offer = {
  productId: 'pro_annual',
  period: 'year',
  priceMinor: 7999,
  currencyCode: 'USD',
  trialDayCount: 14,
};
const MONTHLY_OFFER: Offer = {
  productId: 'pro_monthly',
  period: 'month',
  priceMinor: 999,
  currencyCode: 'USD',
  trialDayCount: 7,
};

/** The first four name the subscription that the store holds, the others how its calls end. */
const STATES = [
  'none',
  'trial',
  'active',
  'expired',
  'failing',
  'cancelled',
  'slow',
  'unreachable',
] as const;
export type FakeBillingState = (typeof STATES)[number];

export interface FakeBilling extends Billing {
  setState(state: FakeBillingState): void;
}

export function parseFakeBillingState(text: string | null | undefined): FakeBillingState {
  const state = STATES.find((name) => name === (text || 'none'));
  if (!state) throw new Error(`billing state must be one of ${STATES.join(', ')}, got "${text}"`);
  return state;
}

export function createFakeBilling(
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
  initialState: FakeBillingState = 'none',
): FakeBilling {
  const purchaseId = createId();
  let state = initialState;
  let subscription = createSubscription();

  function createPurchase(productId: string, dayCount: number, inTrial: boolean): Purchase {
    const expiresAt = new Date(clock.now().getTime() + dayCount * DAY_MS);
    return { receipt: createStandInReceipt({ purchaseId, productId, expiresAt, inTrial }) };
  }

  function createSubscription(): Purchase | null {
    const { productId, trialDayCount } = ANNUAL_OFFER;
    if (state === 'trial') return createPurchase(productId, trialDayCount, true);
    if (state === 'active') return createPurchase(productId, PERIOD_DAY_COUNTS.year, false);
    return state === 'expired' ? createPurchase(productId, -1, false) : null;
  }

  function listOffers(): Offer[] {
    const offers = [ANNUAL_OFFER, MONTHLY_OFFER];
    return subscription ? offers.map((offer) => ({ ...offer, trialDayCount: 0 })) : offers;
  }

  function assertReachable(): void {
    if (state === 'unreachable') throw new BillingError('unreachable');
  }

  async function waitForStore(): Promise<void> {
    assertReachable();
    if (state !== 'slow') return;
    await new Promise<void>((resolve) => clock.startTimer(resolve, SLOW_STORE_DELAY_MS));
  }

  return {
    setState(newState) {
      state = newState;
      subscription = createSubscription();
    },
    async getOffers() {
      assertReachable();
      return listOffers();
    },
    async purchase(productId) {
      await waitForStore();
      const offer = listOffers().find((candidate) => candidate.productId === productId);
      if (state === 'cancelled') throw new BillingError('cancelled');
      if (state === 'failing' || !offer) throw new BillingError('declined');
      const inTrial = offer.trialDayCount > 0;
      const dayCount = inTrial ? offer.trialDayCount : PERIOD_DAY_COUNTS[offer.period];
      subscription = createPurchase(productId, dayCount, inTrial);
      return subscription;
    },
    async restore() {
      await waitForStore();
      return subscription;
    },
    async getEntitlement() {
      assertReachable();
      return subscription;
    },
  };
}
