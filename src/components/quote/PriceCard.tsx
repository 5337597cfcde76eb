import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DesignPicture } from '@/components/drawing';
import { Card, Text } from '@/components/ui';
import { generateDesign } from '@core/project';
import { describeMissingTotal } from '@core/quote';
import { colors, radii, spacing } from '@core/theme';

import type { QuoteEditor } from './useQuoteEditor';

const PICTURE_SIZE = 120;

/** The design and what the client pays for it. */
export function PriceCard({ editor }: { editor: QuoteEditor }) {
  const { totals, formatAmount } = editor;
  const { items, settings } = editor.content;
  const design = useMemo(() => generateDesign({ items, settings }), [items, settings]);

  function describePrice(): string {
    if (!totals) return describeMissingTotal(editor);
    const { taxPct, subtotalMinor } = totals.price;
    return taxPct > 0 ? `${formatAmount(subtotalMinor)} before tax` : 'No tax added';
  }

  return (
    <Card style={styles.card}>
      <View style={styles.picture}>
        <DesignPicture design={design} />
      </View>
      <View accessible style={styles.price}>
        <Text variant="label" color="textSecondary">
          Your client pays
        </Text>
        <Text variant={totals ? 'title' : 'heading'} color={totals ? 'accentText' : 'text'} numeric>
          {totals ? formatAmount(totals.price.totalMinor) : 'No total yet'}
        </Text>
        <Text variant="caption" color={totals ? 'textMuted' : 'warning'} numeric>
          {describePrice()}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: spacing.md },
  picture: {
    flexGrow: 1,
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  price: { flexGrow: 4, maxWidth: '100%', paddingHorizontal: spacing.xs },
});
