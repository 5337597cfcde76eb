import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldMessage, Icon, NumericInput, Text, Touchable, usePendingText } from '@/components/ui';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { NumberInputResult } from '@core/quote';
import { sizes, spacing, typography } from '@core/theme';

const MIN_DESCRIPTION_WIDTH = 96;

interface AmountRowProps {
  title: string;
  /** Names the input for screen readers. Default: `title`. */
  label?: string;
  /** Tells apart products of one title: "18 mm · 2440 × 1220". */
  subtitle?: string;
  /** Such as a quantity and what it costs. */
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
  const { title, label = title, subtitle, detail, warning, leading, unitName, disabled } = props;
  const { isCompact, isNarrow } = useWindowLayout();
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
      {subtitle ? (
        <Text variant="caption" color="textMuted" numeric>
          {subtitle}
        </Text>
      ) : null}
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
        {!isNarrow && !isCompact && leading && <View style={styles.leading}>{leading}</View>}
        {action ? (
          <Touchable
            feedback="fade"
            aria-label={action.label}
            accessibilityHint={[subtitle, detail, warning].filter(Boolean).join('. ')}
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
            label={unitName ? `${label}, ${unitName}` : label}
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
  description: {
    flex: 1,
    justifyContent: 'center',
    minWidth: MIN_DESCRIPTION_WIDTH,
    minHeight: sizes.touchTarget,
  },
  leading: { width: sizes.touchTarget, alignItems: 'center' },
  fullWidth: { minWidth: '100%' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  captionText: { flexShrink: 1 },
  input: { alignItems: 'flex-end', gap: spacing.xs / 2 },
  unitName: { paddingRight: spacing.md },
});
