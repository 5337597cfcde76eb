import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { sizes, spacing, type Tone } from '@core/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Left out with large text, which needs the width. */
  icon?: IconName;
  /** Colours the icon tile. `danger` colours the title too. */
  tone?: Tone;
  leading?: ReactNode;
  /** Must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Whether a pressable row shows that it leads elsewhere. */
  chevron?: boolean;
  /** Removes the side padding, inside a container that has its own. */
  flush?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  chevron = true,
  flush = false,
  disabled,
}: ListRowProps) {
  const { isCompact } = useWindowLayout();
  const rowStyle = [styles.row, flush && styles.flush];
  const content = (
    <>
      {icon && !isCompact ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable feedback="fade" disabled={disabled} onPress={() => onPress()} style={rowStyle}>
      {content}
      {chevron && <Icon name="chevron-forward" size={sizes.iconSmall} color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  flush: { minHeight: sizes.touchTarget, paddingHorizontal: 0, paddingVertical: 0 },
  text: { flex: 1 },
});
