import chunk from 'lodash/chunk';
import { StyleSheet, View } from 'react-native';

import { Button, useFinishTyping, type ButtonProps } from '@/components/ui';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { radii, spacing } from '@core/theme';

const COMPACT_COLUMN_COUNT = 2;

interface ActionGridProps {
  actions: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'icon' | 'onPress'>[];
  columnCount: number;
  disabled: boolean;
}

/** Equally wide buttons. Each first commits what is being typed. */
export function ActionGrid({ actions, columnCount, disabled }: ActionGridProps) {
  const { isCompact } = useWindowLayout();
  const finishTyping = useFinishTyping();
  return chunk(actions, isCompact ? COMPACT_COLUMN_COUNT : columnCount).map(
    (rowActions, rowIndex) => (
      <View key={rowIndex} style={styles.row}>
        {rowActions.map(({ onPress, ...buttonProps }) => (
          <Button
            key={buttonProps.label}
            {...buttonProps}
            variant="neutral"
            size="small"
            disabled={disabled}
            onPress={() => {
              finishTyping();
              onPress();
            }}
            style={styles.button}
          />
        ))}
      </View>
    ),
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.xs, borderRadius: radii.control },
});
