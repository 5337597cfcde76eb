import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccess } from '@/hooks/useAccess';
import { useDescribeError } from '@/hooks/useDescribeError';
import { BillingError, type Purchase } from '@/services/billing/billing';
import { UserFacingError } from '@/services/userFacingError';
import { useAccountStores, useServices } from '@/stores/StoresProvider';
import { hasFreeLimits } from '@core/access';

type StoreCall = 'purchase' | 'restore';

interface Failure {
  error: unknown;
  message: string;
  retry(): void;
}

/** The store's offers, and the calls that turn a purchase into an entitlement. */
export function useCheckout() {
  const { billing } = useServices();
  const { access } = useAccountStores();
  const describeError = useDescribeError();
  const hasUnsentReceipt = useAccess((state) => state.hasUnsentReceipt);
  const offersQuery = useQuery({ queryKey: ['offers'], queryFn: () => billing.getOffers() });
  const [selectedId, selectOffer] = useState<string | null>(null);
  const [runningCall, setRunningCall] = useState<StoreCall | null>(null);
  const [callFailure, setCallFailure] = useState<Failure | null>(null);

  async function runCall(call: StoreCall, getPurchase: () => Promise<Purchase | null>) {
    setRunningCall(call);
    setCallFailure(null);
    try {
      const purchase = await getPurchase();
      if (purchase) await access.getState().redeemPurchase(purchase);
      if (hasFreeLimits(access.getState().status)) {
        throw new UserFacingError('The store has no active subscription for you.');
      }
    } catch (error) {
      setCallFailure({
        error,
        message: describeError(error),
        retry: () => void runCall(call, getPurchase),
      });
    }
    setRunningCall(null);
  }

  const offers = offersQuery.data ?? [];
  const offersFailure: Failure | null = offersQuery.error && {
    error: offersQuery.error,
    message:
      offersQuery.error instanceof BillingError
        ? offersQuery.error.message
        : "Couldn't load the prices.",
    retry: () => void offersQuery.refetch(),
  };
  return {
    offers,
    isLoadingOffers: offersQuery.isPending,
    selectedOffer: offers.find(({ productId }) => productId === selectedId) ?? offers[0],
    selectOffer,
    runningCall,
    failure: callFailure ?? offersFailure,
    /** The store has confirmed a purchase, and the server has yet to. */
    isAwaitingServer: hasUnsentReceipt && runningCall === null,
    purchaseOffer: (productId: string) => runCall('purchase', () => billing.purchase(productId)),
    restorePurchase: () => runCall('restore', () => billing.restore()),
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
