import type { Offer } from '@/services/billing/billing';
import { formatCount } from '@core/cutList';
import { createMoneyFormatter } from '@core/quote';

const MONTHS_PER_YEAR = 12;
const PERIOD_NAMES = { month: 'Monthly', year: 'Annual' };

export function describeOffer(offer: Offer, languageTag: string) {
  const { period, priceMinor, currencyCode, trialDayCount } = offer;
  const formatAmount = createMoneyFormatter(currencyCode, languageTag);
  const price = `${formatAmount(priceMinor)} a ${period}`;
  const hasTrial = trialDayCount > 0;
  const summary = hasTrial ? `${formatCount(trialDayCount, 'day')} free, then ${price}` : price;
  return {
    name: PERIOD_NAMES[period],
    summary,
    purchaseLabel: hasTrial ? `Start ${trialDayCount}-day free trial` : 'Purchase Pro',
    terms: `${hasTrial ? 'Then' : 'Renews at'} ${price} until you cancel.`,
  };
}

/** How much less `offer` costs than paying monthly, rounded down so that it never overstates. */
export function getSavingPct(offer: Offer, offers: readonly Offer[]): number {
  const monthlyOffer = offers.find(({ period }) => period === 'month');
  if (offer.period !== 'year' || !monthlyOffer) return 0;
  return Math.floor(100 - (100 * offer.priceMinor) / (MONTHS_PER_YEAR * monthlyOffer.priceMinor));
}
