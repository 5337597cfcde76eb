import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { sizes, spacing, type Tone } from '@core/theme';

import { Entrance } from './Entrance';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const PICTURE_HEIGHT_FRACTION = 0.25;

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** A drawing that fills its parent, in place of `icon`. A short window shows neither. */
  picture?: ReactNode;
  /** Buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, tone, picture, children }: EmptyStateProps) {
  const { height, isShort } = useWindowLayout();
  const illustration = icon ? (
    <IconTile icon={icon} tone={tone} size={sizes.heroTile} />
  ) : (
    <View style={[styles.block, { height: height * PICTURE_HEIGHT_FRACTION }]}>{picture}</View>
  );
  return (
    <Entrance style={styles.container}>
      {!isShort && illustration}
      <View style={styles.block}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      <View style={styles.block}>{children}</View>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    padding: spacing.xl,
  },
  block: { alignSelf: 'stretch', gap: spacing.sm },
});
