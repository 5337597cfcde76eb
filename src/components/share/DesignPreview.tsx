import { StyleSheet, View } from 'react-native';

import { ProjectPicture } from '@/components/project';
import { Card, Text } from '@/components/ui';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, radii, spacing } from '@core/theme';
import type { ProjectContent } from '@core/types';

const THUMBNAIL_WIDTH = 96;
const MAX_PICTURE_HEIGHT = 280;
/** The large picture's height, as a share of the window's. */
const PICTURE_HEIGHT_RATIO = 0.27;

interface DesignPreviewProps {
  content: ProjectContent;
  /** Shows a thumbnail beside the text on a phone. */
  compact: boolean;
}

export function DesignPreview({ content, compact }: DesignPreviewProps) {
  const { isTablet, height } = useWindowLayout();
  const isRow = compact && !isTablet;
  const pictureHeight = Math.min(height * PICTURE_HEIGHT_RATIO, MAX_PICTURE_HEIGHT);
  return (
    <Card style={[styles.card, isRow && styles.row]}>
      <View style={[styles.picture, isRow ? styles.thumbnail : { height: pictureHeight }]}>
        <ProjectPicture content={content} />
      </View>
      <View accessible style={styles.text}>
        <Text variant="subheading" numberOfLines={3}>
          {content.name}
        </Text>
        <Text variant="caption" color="textMuted">
          Your client sees the model, sizes and finishes. Never your costs.
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  picture: { overflow: 'hidden', borderRadius: radii.control, backgroundColor: colors.inset },
  thumbnail: { width: THUMBNAIL_WIDTH, aspectRatio: 1.1 },
  text: { flexShrink: 1, padding: spacing.sm },
});
