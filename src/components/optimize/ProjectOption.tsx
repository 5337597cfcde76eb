import { StyleSheet, View } from 'react-native';

import { ProjectPicture, useProjectSubtitle } from '@/components/project';
import { Icon, Text, Touchable } from '@/components/ui';
import { useCommittedDraft } from '@/hooks/useCommittedDraft';
import type { ProjectSummary } from '@/stores/projects/projectSummary';
import { colors, radii, sizes, spacing } from '@core/theme';

interface ProjectOptionProps {
  project: ProjectSummary;
  checked: boolean;
  onPress: () => void;
}

/** A project's picture, name and date, as one choice of the picker. */
export function ProjectOption({ project, checked, onPress }: ProjectOptionProps) {
  const { id, content, photoSource } = project;
  const subtitle = useProjectSubtitle(project);
  const hasUnsavedChanges = useCommittedDraft(id)?.hasUnsavedChanges;
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      feedback="fade"
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.picture}>
        <ProjectPicture content={content} photoSource={photoSource} />
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong" color={checked ? 'accentText' : 'text'} numberOfLines={2}>
          {content.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {hasUnsavedChanges ? `${subtitle} · With unsaved changes` : subtitle}
        </Text>
      </View>
      <Icon
        name={checked ? 'checkmark-circle' : 'ellipse-outline'}
        size={spacing.xl}
        color={checked ? 'accent' : 'fieldBorder'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  picture: {
    width: sizes.button + spacing.sm,
    height: sizes.button,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  text: { flex: 1 },
});
