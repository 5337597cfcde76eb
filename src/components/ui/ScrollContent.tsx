import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@core/theme';

import { useColumnStyle, type ColumnWidth } from './useColumnStyle';
import { useScrollToFocus } from './useScrollToFocus';

interface ScrollContentProps extends ScrollViewProps {
  width?: ColumnWidth;
}

/** A screen's scrolling body. */
export function ScrollContent({
  width,
  contentContainerStyle,
  ...scrollProps
}: ScrollContentProps) {
  const { bottom } = useSafeAreaInsets();
  const columnStyle = useColumnStyle(width);
  const focusScrollProps = useScrollToFocus();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...focusScrollProps}
      {...scrollProps}
      contentContainerStyle={[
        columnStyle,
        styles.content,
        { paddingBottom: bottom + spacing.xl },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
});
