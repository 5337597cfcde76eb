import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, spacing } from '@core/theme';

import { PaneBody, PaneFooter, type PaneSlots } from './PaneBody';

export function SidePanel({ width, footer, ...bodySlots }: PaneSlots & { width: number }) {
  const { top, right } = useSafeAreaInsets();
  const { height: windowHeight } = useWindowLayout();
  const [height, setHeight] = useState(windowHeight);
  return (
    <View
      testID="side-panel"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.panel, { width, paddingTop: top + spacing.md, paddingRight: right }]}
    >
      {/* The keyboard may cover the footer: a phone in landscape has no room for both. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowHeight - height}
        style={styles.body}
      >
        <PaneBody {...bodySlots} />
      </KeyboardAvoidingView>
      <PaneFooter>{footer}</PaneFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignSelf: 'flex-end',
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
    backgroundColor: colors.card,
  },
  body: { flex: 1 },
});
