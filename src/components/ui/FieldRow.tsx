import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { spacing } from '@core/theme';

import { FieldMessage } from './FieldMessage';
import { Text } from './Text';

const LABEL_COLUMN_WIDTH = 84;
/** From this text scale, `accessory` no longer fits between the label and the control. */
const STACKED_FONT_SCALE = 1.25;

export interface FieldRowProps {
  label: string;
  /** A short line under the label, such as the field's limits. */
  hint?: string;
  error?: string | null;
  /** Fills the space between the label and the control, such as a slider. */
  accessory?: ReactNode;
  /** Puts `accessory` on a line of its own, as large text does. */
  stacksAccessory?: boolean;
  /** Shown under the row, such as fraction keys. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A label on the left, its control on the right and its error underneath. */
export function FieldRow({
  label,
  hint,
  error,
  accessory,
  stacksAccessory,
  footer,
  children,
}: FieldRowProps) {
  const { fontScale, isCompact } = useWindowLayout();
  const hasInlineAccessory =
    Boolean(accessory) && !stacksAccessory && fontScale < STACKED_FONT_SCALE && !isCompact;
  const labelStyle = isCompact ? styles.wrappingLabel : styles.label;
  return (
    <View style={styles.field}>
      <View style={[styles.row, isCompact && styles.wrappingRow]}>
        <View style={hasInlineAccessory ? { width: LABEL_COLUMN_WIDTH * fontScale } : labelStyle}>
          <Text variant="bodyStrong" aria-hidden>
            {label}
          </Text>
          {hint ? (
            <Text variant={hasInlineAccessory ? 'micro' : 'caption'} color="textMuted" numeric>
              {hint}
            </Text>
          ) : null}
        </View>
        {hasInlineAccessory && <View style={styles.accessory}>{accessory}</View>}
        {children}
      </View>
      <FieldMessage error={error} />
      {footer}
      {!hasInlineAccessory && accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexWrap: 'wrap' },
  label: { flexGrow: 1, flexShrink: 1 },
  // Yoga gives a row's only child that grows and shrinks a basis of 0, so the row would not wrap.
  wrappingLabel: { flexGrow: 1, maxWidth: '100%' },
  accessory: { flex: 1 },
});
