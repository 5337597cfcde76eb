import { StyleSheet, View } from 'react-native';

import { ProjectPicture } from '@/components/project';
import { Text, Touchable } from '@/components/ui';
import { colors, radii, spacing } from '@core/theme';

import type { AddEntry } from './addEntries';

const PICTURE_ASPECT_RATIO = 1.2;

export function AddTile({ entry, onPress }: { entry: AddEntry; onPress: () => void }) {
  return (
    <Touchable aria-label={`Add ${entry.name}`} onPress={onPress} style={styles.tile}>
      <View style={styles.picture}>
        <ProjectPicture content={entry.pictureContent} />
      </View>
      <Text variant="caption" align="center" numberOfLines={2}>
        {entry.name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.xs, padding: spacing.xs, paddingBottom: spacing.sm },
  picture: {
    aspectRatio: PICTURE_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
});
