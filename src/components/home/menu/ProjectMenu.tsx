import { useState, type ComponentType } from 'react';

import { ModalSheet } from '@/components/ui';
import { useProject } from '@/hooks/useProjects';

import { ActionsPage } from './ActionsPage';
import { DeletePage } from './DeletePage';
import { ExportPage } from './ExportPage';
import type { MenuPageName, MenuPageProps } from './menuPage';
import { PhotoPage } from './PhotoPage';
import { RenamePage } from './RenamePage';

const PAGES: Record<MenuPageName, { title?: string; Page: ComponentType<MenuPageProps> }> = {
  actions: { Page: ActionsPage },
  rename: { title: 'Rename project', Page: RenamePage },
  photo: { title: 'Project photo', Page: PhotoPage },
  export: { title: 'Export project', Page: ExportPage },
  delete: { title: 'Delete this project?', Page: DeletePage },
};

/** Its pages share one modal, because iOS cannot present a modal while another is dismissed. */
export function ProjectMenu({ projectId, onClose }: { projectId: string; onClose: () => void }) {
  const project = useProject(projectId);
  const [pageName, setPageName] = useState<MenuPageName>('actions');
  if (!project) return null;
  const { title = project.content.name, Page } = PAGES[pageName];
  return (
    <ModalSheet title={title} onClose={onClose}>
      <Page project={project} onOpenPage={setPageName} onClose={onClose} />
    </ModalSheet>
  );
}
