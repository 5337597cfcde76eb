import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, LIMITED_FONT_SCALE, MaxFontScaleContext, Text } from '@/components/ui';
import { spacing } from '@core/theme';

interface PaneTitleProps {
  title: string;
  leading?: ReactNode;
  onClose: () => void;
  /** Buttons before the close button. */
  children?: ReactNode;
}

/** The header of a pane that temporarily replaces the tabs. */
export function PaneTitle({ title, leading, onClose, children }: PaneTitleProps) {
  return (
    <View style={styles.row}>
      {leading}
      <Text
        role="heading"
        aria-live="polite"
        variant="subheading"
        numberOfLines={2}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <MaxFontScaleContext value={LIMITED_FONT_SCALE}>{children}</MaxFontScaleContext>
      <IconButton icon="close" label="Close details" variant="plain" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
