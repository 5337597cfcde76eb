import { useState, type ComponentProps } from 'react';

import { CardGrid } from '@/components/ui';
import type { ProjectSummary } from '@/stores/projects/projectSummary';

import { ProjectMenu } from './menu/ProjectMenu';
import { ProjectCard } from './ProjectCard';
import { useOpenProject } from './useOpenProject';

interface ProjectGridProps extends Pick<
  ComponentProps<typeof CardGrid>,
  'header' | 'emptyState' | 'refreshing' | 'onRefresh'
> {
  projects: ProjectSummary[];
}

/** Project cards, each of which opens its editor or its menu. */
export function ProjectGrid({ projects, ...gridProps }: ProjectGridProps) {
  const openProject = useOpenProject();
  const [menuProjectId, setMenuProjectId] = useState<string | null>(null);
  return (
    <>
      <CardGrid
        {...gridProps}
        data={projects}
        keyExtractor={(project) => project.id}
        renderCard={(project) => (
          <ProjectCard project={project} onOpen={openProject} onOpenMenu={setMenuProjectId} />
        )}
      />
      {menuProjectId && (
        <ProjectMenu
          key={menuProjectId}
          projectId={menuProjectId}
          onClose={() => setMenuProjectId(null)}
        />
      )}
    </>
  );
}
