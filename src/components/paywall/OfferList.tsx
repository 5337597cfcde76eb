import { StyleSheet, View } from 'react-native';

import { Badge, Icon, OptionCard, Skeleton } from '@/components/ui';
import { useServices } from '@/stores/StoresProvider';
import { radii, sizes, spacing } from '@core/theme';

import { describeOffer, getSavingPct } from './describeOffer';
import type { Checkout } from './useCheckout';

export function OfferList({ checkout }: { checkout: Checkout }) {
  const { offers, selectedOffer } = checkout;
  const { locale } = useServices();
  if (checkout.isLoadingOffers) {
    return (
      <View style={styles.list}>
        <Skeleton style={styles.skeleton} />
        <Skeleton style={styles.skeleton} />
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label="Subscription" style={styles.list}>
      {offers.map((offer) => {
        const { name, summary } = describeOffer(offer, locale.languageTag);
        const savingPct = getSavingPct(offer, offers);
        const checked = offer === selectedOffer;
        return (
          <View key={offer.productId}>
            <OptionCard
              title={name}
              subtitle={summary}
              checked={checked}
              disabled={checkout.runningCall !== null}
              onPress={() => checkout.selectOffer(offer.productId)}
              leading={
                <Icon
                  name={checked ? 'checkmark-circle' : 'ellipse-outline'}
                  color={checked ? 'accent' : 'fieldBorder'}
                />
              }
            />
            {savingPct > 0 && (
              <View style={styles.saving}>
                <Badge label={`Save ${savingPct}%`} tone="success" />
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingTop: spacing.sm },
  skeleton: { height: sizes.button + spacing.md, borderRadius: radii.control },
  saving: { position: 'absolute', top: -spacing.md, right: spacing.lg, pointerEvents: 'none' },
});
