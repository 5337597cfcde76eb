import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ListGroup, ListSheet } from '@/components/ui';
import type { ProjectSummary } from '@/stores/projects/projectSummary';
import { spacing } from '@core/theme';

import { ProjectOption } from './ProjectOption';

const RECENT_PROJECT_COUNT = 3;

interface ProjectPickerProps {
  /** Newest first. */
  projects: readonly ProjectSummary[];
  selectedProject: ProjectSummary;
  onSelect: (projectId: string) => void;
}

/** The newest projects and the selected one. The others are one tap away. */
export function ProjectPicker({ projects, selectedProject, onSelect }: ProjectPickerProps) {
  const [isListOpen, setIsListOpen] = useState(false);
  const recentProjects = projects.slice(0, RECENT_PROJECT_COUNT);
  const visibleProjects = recentProjects.includes(selectedProject)
    ? recentProjects
    : [selectedProject, ...recentProjects.slice(0, -1)];

  const renderOption = (project: ProjectSummary) => (
    <ProjectOption
      project={project}
      checked={project === selectedProject}
      onPress={() => {
        onSelect(project.id);
        setIsListOpen(false);
      }}
    />
  );

  return (
    <View role="radiogroup" aria-label="Project">
      <ListGroup>
        {visibleProjects.map((project) => (
          <View key={project.id}>{renderOption(project)}</View>
        ))}
        {projects.length > RECENT_PROJECT_COUNT && (
          <Button
            label={`All ${projects.length} projects`}
            variant="plain"
            size="small"
            onPress={() => setIsListOpen(true)}
          />
        )}
      </ListGroup>
      {isListOpen && (
        <ListSheet
          title="Choose a project"
          items={projects}
          renderRow={(project) => <View style={styles.sheetRow}>{renderOption(project)}</View>}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sheetRow: { paddingHorizontal: spacing.sm },
});
