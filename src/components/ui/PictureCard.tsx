import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@core/theme';

import { Badge, type BadgeProps } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PICTURE_ASPECT_RATIO = 1.14;

interface PictureCardProps {
  title: string;
  subtitle: string;
  picture: ReactNode;
  badges?: readonly BadgeProps[];
  /** A control over the picture's top right corner. */
  action?: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
}

/** A cell of `CardGrid`: a plan or a project. */
export function PictureCard({
  title,
  subtitle,
  picture,
  badges = [],
  action,
  onPress,
  onLongPress,
}: PictureCardProps) {
  const accessibilityLabel = [title, subtitle, ...badges.map(({ label }) => label)].join(', ');
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={accessibilityLabel}
        onPress={onPress}
        onLongPress={onLongPress}
        style={styles.card}
      >
        <View style={styles.picture}>
          {picture}
          <View style={[styles.badges, Boolean(action) && styles.badgesBesideAction]}>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        </View>
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" numeric>
            {subtitle}
          </Text>
        </View>
      </Touchable>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  picture: {
    aspectRatio: PICTURE_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.card - spacing.sm,
    backgroundColor: colors.inset,
  },
  badges: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    right: spacing.xs,
    alignItems: 'flex-start',
    gap: spacing.xs,
  },
  badgesBesideAction: { right: spacing.xxl },
  text: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  action: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
