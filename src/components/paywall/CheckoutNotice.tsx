import { Notice } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { BillingError } from '@/services/billing/billing';
import { useAccountStores } from '@/stores/StoresProvider';

import type { Checkout } from './useCheckout';

/** Why checkout is unavailable, or why its last call failed. */
export function CheckoutNotice({ checkout }: { checkout: Checkout }) {
  const isOnline = useIsOnline();
  const syncing = useAsyncAction(useAccountStores().syncEngine.requestSync);

  if (checkout.isAwaitingServer) {
    return (
      <Notice
        tone="warning"
        title="Your purchase is safe"
        message="Pro starts as soon as we can confirm it. You won't be charged twice."
        action={{
          label: 'Retry',
          onPress: syncing.run,
          busy: syncing.isRunning,
          disabled: !isOnline,
        }}
      />
    );
  }
  if (!isOnline) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline"
        message="Connect to the internet to purchase or restore."
      />
    );
  }
  if (!checkout.failure) return null;

  const { error, message, retry } = checkout.failure;
  const code = error instanceof BillingError ? error.code : null;
  return (
    <Notice
      tone={code === 'cancelled' ? 'neutral' : 'danger'}
      message={message}
      action={code === 'unreachable' ? { label: 'Retry', onPress: retry } : undefined}
    />
  );
}
