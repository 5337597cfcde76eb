import type { ProjectSummary } from '@/stores/projects/projectSummary';

export type MenuPageName = 'actions' | 'rename' | 'photo' | 'export' | 'delete';

export interface MenuPageProps {
  project: ProjectSummary;
  onOpenPage: (pageName: MenuPageName) => void;
  onClose: () => void;
}
