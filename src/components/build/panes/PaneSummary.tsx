import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, MaxFontScaleContext, Text, type ButtonProps } from '@/components/ui';
import { sizes, spacing } from '@core/theme';

/** Two lines of text must fit a collapsed sheet. */
const MAX_FONT_SCALE = 1.2;

interface PaneSummaryProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** Buttons on the right. */
  children?: ReactNode;
}

/** The row that a collapsed sheet still shows. */
export function PaneSummary({ leading, title, subtitle, children }: PaneSummaryProps) {
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View style={styles.row}>
        {leading}
        <View accessible aria-live="polite" style={styles.text}>
          <Text role="heading" variant="subheading" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1} numeric>
            {subtitle}
          </Text>
        </View>
        {children}
      </View>
    </MaxFontScaleContext>
  );
}

export function SummaryButton(props: Pick<ButtonProps, 'label' | 'variant' | 'onPress'>) {
  return <Button {...props} size="small" />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1, paddingLeft: spacing.xs },
});
