import { StyleSheet } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/stores/StoresProvider';
import { colors } from '@core/theme';

import { describeOffer } from './describeOffer';
import type { Checkout } from './useCheckout';

/** Buys the selected offer, whose terms it states. */
export function PurchaseButton({ checkout }: { checkout: Checkout }) {
  const { selectedOffer, runningCall, isAwaitingServer } = checkout;
  const { locale } = useServices();
  const isOnline = useIsOnline();
  if (isAwaitingServer) return null;

  const texts = selectedOffer && describeOffer(selectedOffer, locale.languageTag);
  return (
    <>
      <Button
        label={texts?.purchaseLabel ?? 'Purchase Pro'}
        busy={runningCall === 'purchase'}
        disabled={!selectedOffer || !isOnline || runningCall !== null}
        onPress={() => selectedOffer && checkout.purchaseOffer(selectedOffer.productId)}
      />
      {texts && (
        <Text variant="caption" color="textMuted" align="center">
          {texts.terms}
        </Text>
      )}
    </>
  );
}

export function RestoreButton({ checkout }: { checkout: Checkout }) {
  const isOnline = useIsOnline();
  return (
    <Button
      label="Restore"
      accessibilityLabel="Restore purchase"
      variant="plain"
      size="small"
      busy={checkout.runningCall === 'restore'}
      disabled={!isOnline || checkout.runningCall !== null}
      onPress={checkout.restorePurchase}
      style={styles.restore}
    />
  );
}

const styles = StyleSheet.create({
  restore: { backgroundColor: colors.card },
});
