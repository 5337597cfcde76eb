import { StyleSheet, View } from 'react-native';

import { ProjectPicture } from '@/components/project';
import { Badge, Text, Touchable } from '@/components/ui';
import { useIsPro } from '@/hooks/useAccess';
import { colors, radii, spacing } from '@core/theme';

import type { AddEntry } from './addEntries';

const PICTURE_ASPECT_RATIO = 1.2;

export function AddTile({ entry, onPress }: { entry: AddEntry; onPress: () => void }) {
  const isPro = useIsPro();
  const isLocked = !isPro && entry.template?.isFree === false;
  return (
    <Touchable
      aria-label={isLocked ? `Add ${entry.name}, Pro` : `Add ${entry.name}`}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.picture}>
        <ProjectPicture content={entry.pictureContent} />
        {isLocked && (
          <View style={styles.badge}>
            <Badge label="Pro" />
          </View>
        )}
      </View>
      <Text variant="caption" align="center" numberOfLines={2}>
        {entry.name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.xs, padding: spacing.xs, paddingBottom: spacing.sm },
  badge: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  picture: {
    aspectRatio: PICTURE_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
});
