import { StyleSheet, View } from 'react-native';

import { IconTile, Text, Touchable, type IconName } from '@/components/ui';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, radii, spacing, type Tone } from '@core/theme';

export interface TileAction {
  label: string;
  /** Shown where a tile is wide enough for it. */
  description: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
  disabled?: boolean;
}

/** One row of tiles, or one tile a row with large text. */
export function ActionTiles({ actions }: { actions: readonly TileAction[] }) {
  const { isTablet, isCompact, isNarrow } = useWindowLayout();
  const isWide = isTablet || isCompact;
  const phoneLabelVariant = isNarrow ? 'caption' : 'label';
  return (
    <View style={[styles.tiles, !isCompact && styles.row]}>
      {actions.map(({ label, description, icon, tone, onPress, disabled }) => (
        <Touchable
          key={label}
          aria-label={label}
          accessibilityHint={description}
          disabled={disabled}
          onPress={() => onPress()}
          style={[styles.tile, isWide && styles.wideTile, !isCompact && styles.fill]}
        >
          <IconTile icon={icon} tone={tone} />
          <View style={isWide && styles.fill}>
            <Text
              variant={isTablet ? 'bodyStrong' : phoneLabelVariant}
              align={isWide ? 'left' : 'center'}
            >
              {label}
            </Text>
            {isTablet && (
              <Text variant="caption" color="textMuted">
                {description}
              </Text>
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.md },
  row: { flexDirection: 'row' },
  tile: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  wideTile: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md },
  fill: { flex: 1 },
});
