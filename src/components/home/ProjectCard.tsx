import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProjectPicture, useProjectSubtitle } from '@/components/project';
import { Icon, PictureCard, Touchable } from '@/components/ui';
import type { ProjectSummary } from '@/stores/projects/projectSummary';
import { colors, radii, sizes, spacing } from '@core/theme';

import { useProjectFlags } from './useProjectFlags';

interface ProjectCardProps {
  project: ProjectSummary;
  onOpen: (project: ProjectSummary) => void;
  onOpenMenu: (projectId: string) => void;
}

export const ProjectCard = memo(function ProjectCard({
  project,
  onOpen,
  onOpenMenu,
}: ProjectCardProps) {
  const { id, content, photoSource } = project;
  const subtitle = useProjectSubtitle(project);
  const flags = useProjectFlags(project);
  return (
    <PictureCard
      title={content.name}
      subtitle={subtitle}
      picture={<ProjectPicture content={content} photoSource={photoSource} />}
      badges={flags.map(({ badge }) => badge)}
      onPress={() => onOpen(project)}
      onLongPress={() => onOpenMenu(id)}
      action={
        <Touchable
          aria-label={`Options for ${content.name}`}
          onPress={() => onOpenMenu(id)}
          style={styles.menuTarget}
        >
          <View style={styles.menuDisc}>
            <Icon name="ellipsis-horizontal" size={sizes.iconSmall} color="textSecondary" />
          </View>
        </Touchable>
      }
    />
  );
});

const styles = StyleSheet.create({
  menuTarget: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.sm },
  menuDisc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
});
