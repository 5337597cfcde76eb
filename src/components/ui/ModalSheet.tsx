import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, radii, sizes, spacing } from '@core/theme';

import { useWindowInsets } from './ClearedEdges';
import { Entrance } from './Entrance';
import { IconButton } from './IconButton';
import { ModalWindow } from './ModalWindow';
import { LIMITED_FONT_SCALE, Text } from './Text';
import { useScrollToFocus } from './useScrollToFocus';

interface ModalSheetProps {
  title: string;
  subtitle?: string;
  /** Called by the close button, a tap outside and Android's back button. */
  onClose: () => void;
  /** Pinned under the content, such as a `ButtonRow`. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. The sheet then takes its full height. */
  scrolls?: boolean;
  children: ReactNode;
}

/**
 * A sheet at the bottom of a phone and a centred dialog on a tablet. It is open while mounted.
 * Mount one at a time, and put sheets that replace each other in one `ModalWindow`.
 */
export function ModalSheet({
  title,
  subtitle,
  onClose,
  footer,
  scrolls = true,
  children,
}: ModalSheetProps) {
  const { isTablet } = useWindowLayout();
  const { top, bottom } = useWindowInsets();
  const focusScrollProps = useScrollToFocus();
  return (
    <ModalWindow label={title} onRequestClose={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, isTablet && styles.centeredFrame, { paddingTop: top + spacing.sm }]}
      >
        <Entrance
          onAccessibilityEscape={onClose}
          // Focus events would otherwise reach the scroll view of the screen behind.
          onFocus={(event) => event.stopPropagation()}
          style={[
            styles.sheet,
            isTablet
              ? [styles.dialog, { marginBottom: Math.max(bottom, spacing.sm) }]
              : { paddingBottom: bottom + spacing.sm },
            !scrolls && styles.fullHeight,
          ]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text
                role="heading"
                variant="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text
                  variant="caption"
                  color="textMuted"
                  numberOfLines={2}
                  maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                >
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
          </View>
          {scrolls ? (
            <ScrollView
              {...focusScrollProps}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.content}>{footer}</View>}
        </Entrance>
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centeredFrame: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.formWidth,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  dialog: {
    padding: spacing.sm,
    paddingTop: 0,
    borderRadius: radii.sheet,
  },
  fullHeight: { flexGrow: 1, maxHeight: sizes.contentWidth },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  titles: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
