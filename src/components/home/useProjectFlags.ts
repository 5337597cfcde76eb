import { useStore } from 'zustand';

import { useShareFlag } from '@/components/share/useShareState';
import type { BadgeProps } from '@/components/ui';
import { useCanAccess } from '@/hooks/useAccess';
import { NEEDS_PRO_MESSAGE } from '@/hooks/useReadOnlyMessage';
import { NEWER_APP_MESSAGE } from '@/services/projects/projectContent';
import type { ProjectSummary } from '@/stores/projects/projectSummary';
import { useAccountStores } from '@/stores/StoresProvider';

/** A state that needs the maker's attention. The card shows `badge`, and its menu `explanation`. */
export interface ProjectFlag {
  badge: BadgeProps;
  explanation: string;
}

function describeConflictCopy(sourceName: string | undefined): string {
  if (sourceName === undefined) {
    return 'These changes belong to a project that has been deleted, and were kept so that nothing is lost. Rename this copy to keep it, or delete it.';
  }
  return `“${sourceName}” was changed on two devices before they could sync. Nothing is lost: this copy holds the other version. Rename it to keep it, or delete it.`;
}

export function useProjectFlags(project: ProjectSummary): ProjectFlag[] {
  const { id, content, refusalMessage, conflictSourceId, readOnlyReason } = project;
  const { drafts, projects } = useAccountStores();
  const hasUnsavedChanges = useStore(drafts, (state) => id in state.editedDrafts);
  const conflictSourceName = useStore(projects, (state) =>
    conflictSourceId === null ? undefined : state.projectsById[conflictSourceId]?.content.name,
  );
  const canEdit = useCanAccess({ kind: 'editProject', content, isSaved: true });
  const shareFlag = useShareFlag(id);

  const flags: ProjectFlag[] = shareFlag ? [shareFlag] : [];
  if (refusalMessage !== null) {
    flags.push({
      badge: { label: 'Not synced', tone: 'danger' },
      explanation: `${refusalMessage} Your latest changes are on this device only.`,
    });
  }
  if (conflictSourceId !== null) {
    flags.push({
      badge: { label: 'Conflict', tone: 'warning' },
      explanation: describeConflictCopy(conflictSourceName),
    });
  }
  if (readOnlyReason !== null || !canEdit) {
    const explanation = readOnlyReason === null ? NEEDS_PRO_MESSAGE : NEWER_APP_MESSAGE;
    flags.push({ badge: { label: 'View only', tone: 'neutral' }, explanation });
  }
  if (hasUnsavedChanges) {
    flags.push({
      badge: { label: 'Unsaved', tone: 'accent' },
      explanation:
        "This project has changes that you haven't saved. Open it and save to include them in copies, exports and on your other devices.",
    });
  }
  return flags;
}
