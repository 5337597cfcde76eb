import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';

import { Icon, LIMITED_FONT_SCALE, Text, Touchable } from '@/components/ui';
import { usePersistedValue } from '@/hooks/usePersistedValue';
import type { PersistedValueDefinition } from '@/stores/persistedStore';
import type { ScreenInsets } from '@core/drawing';
import { colors, radii, sizes, spacing } from '@core/theme';

const IS_HINT_DISMISSED: PersistedValueDefinition<boolean> = {
  key: 'isHoldHintDismissed',
  schema: z.boolean(),
  initialValue: false,
};

/** Teaches the hold until the maker has grabbed an item or dismissed the hint. */
export function HoldHint({ insets, isDragging }: { insets: ScreenInsets; isDragging: boolean }) {
  const { value: isDismissed, isLoaded, updateValue } = usePersistedValue(IS_HINT_DISMISSED);
  useEffect(() => {
    if (isDragging && !isDismissed) void updateValue(() => true);
  }, [isDismissed, isDragging, updateValue]);
  if (!isLoaded || isDismissed) return null;

  return (
    <View style={[styles.frame, insets]}>
      <Touchable
        accessibilityHint="Dismisses this tip"
        onPress={() => void updateValue(() => true)}
        style={styles.hint}
      >
        <Icon name="finger-print" color="onAccent" />
        <Text
          variant="label"
          color="onAccent"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.text}
        >
          Hold an item, then drag it
        </Text>
        <Icon name="close" size={sizes.iconSmall} color="grabber" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
  text: { flexShrink: 1 },
});
