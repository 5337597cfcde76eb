import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, spacing } from '@core/theme';

import { ButtonRow } from './ButtonRow';
import { useColumnStyle } from './useColumnStyle';

interface ActionBarProps {
  /** Shown above the buttons: progress, an error or a remaining allowance. */
  header?: ReactNode;
  children: ReactNode;
}

/** A screen's main buttons, pinned at the bottom. */
export function ActionBar({ header, children }: ActionBarProps) {
  const { bottom, left, right } = useSafeAreaInsets();
  const columnStyle = useColumnStyle('form');
  const paddingVertical = useWindowLayout().isShort ? spacing.sm : spacing.md;
  // The background extends under the side insets that `Screen` pads.
  const insetStyle = {
    marginLeft: -left,
    marginRight: -right,
    paddingLeft: left,
    paddingRight: right,
    paddingTop: paddingVertical,
    paddingBottom: Math.max(bottom, paddingVertical),
  };
  return (
    <View style={[styles.bar, insetStyle]}>
      <View style={[columnStyle, styles.content]}>
        {header}
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm },
});
