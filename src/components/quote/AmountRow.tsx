import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldMessage, Icon, NumericInput, Text, Touchable, usePendingText } from '@/components/ui';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { NumberInputResult } from '@core/quote';
import { sizes, spacing, typography } from '@core/theme';

/** The least window width at which `leading` leaves the title enough room. */
const MIN_LEADING_WIDTH = 350;

interface AmountRowProps {
  title: string;
  /** The line under the title, such as a quantity and what it costs. */
  detail?: string;
  /** Flags the row as missing a value. */
  warning?: string | null;
  leading?: ReactNode;
  /** Makes the title and the detail a button. */
  action?: { label: string; onPress: () => void };
  /** The stored value, formatted. */
  text: string;
  suffix: string;
  /** Under the input: "per sheet". */
  unitName?: string;
  disabled: boolean;
  parseText: (text: string) => NumberInputResult;
  /** Receives null when the field was emptied. */
  onChange: (value: number | null) => void;
}

/** One line of a quote with its input: a price, a quantity or a percentage. */
export function AmountRow(props: AmountRowProps) {
  const { title, detail, warning, leading, unitName, disabled } = props;
  const { width, isCompact } = useWindowLayout();
  const field = usePendingText({
    displayText: props.text,
    commitText(text) {
      const result = props.parseText(text);
      return result.ok ? props.onChange(result.value) : result.message;
    },
    live: false,
  });
  const action = disabled ? undefined : props.action;

  const description = (
    <>
      <Text variant="bodyStrong" numberOfLines={4}>
        {title}
      </Text>
      {detail ? (
        <View style={styles.caption}>
          <Text
            variant="caption"
            color={action ? 'accentText' : 'textMuted'}
            numeric
            style={styles.captionText}
          >
            {detail}
          </Text>
          {action && (
            <Icon name="chevron-forward" size={typography.caption.fontSize} color="accentText" />
          )}
        </View>
      ) : null}
      {warning ? (
        <View style={styles.caption}>
          <Icon name="alert-circle" size={typography.label.fontSize} color="warning" />
          <Text variant="caption" color="warning" style={styles.captionText}>
            {warning}
          </Text>
        </View>
      ) : null}
    </>
  );
  const descriptionStyle = [styles.description, isCompact && styles.fullWidth];

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        {width >= MIN_LEADING_WIDTH && !isCompact && leading}
        {action ? (
          <Touchable
            feedback="fade"
            aria-label={action.label}
            accessibilityHint={[detail, warning].filter(Boolean).join('. ')}
            onPress={action.onPress}
            style={descriptionStyle}
          >
            {description}
          </Touchable>
        ) : (
          <View accessible style={descriptionStyle}>
            {description}
          </View>
        )}
        <View style={styles.input}>
          <NumericInput
            label={unitName ? `${title}, ${unitName}` : title}
            field={field}
            invalid={Boolean(field.error)}
            suffix={props.suffix}
            disabled={disabled}
          />
          {unitName ? (
            <Text variant="micro" color="textMuted" aria-hidden style={styles.unitName}>
              {unitName}
            </Text>
          ) : null}
        </View>
      </View>
      <FieldMessage error={field.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  description: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  fullWidth: { minWidth: '100%' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  captionText: { flexShrink: 1 },
  input: { alignItems: 'flex-end', gap: spacing.xs / 2 },
  unitName: { paddingRight: spacing.md },
});
