import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@core/theme';

import { IconButton } from './IconButton';
import { LIMITED_FONT_SCALE, MaxFontScaleContext, Text } from './Text';
import { useColumnStyle, type ColumnWidth } from './useColumnStyle';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Without it the screen is a tab's root, and has a large title. */
  onBack?: () => void;
  width?: ColumnWidth;
  /** Buttons on the right. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, width, children }: ScreenHeaderProps) {
  const columnStyle = useColumnStyle(width);
  return (
    <MaxFontScaleContext value={LIMITED_FONT_SCALE}>
      <View style={[columnStyle, styles.header]}>
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
        <View style={styles.titles}>
          <Text role="heading" variant={onBack ? 'subheading' : 'display'} numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={styles.actions}>{children}</View>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget + 2 * spacing.md,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
