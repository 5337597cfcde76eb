import type { ProjectRepository } from '@/services/projects/projectRepository';

/**
 * Tells the maker when a save from this device has become a conflict copy. Without it, an open
 * editor would change to the other device's design with no explanation.
 */
export function watchLostConflicts(
  repository: ProjectRepository,
  showWarning: (message: string) => void,
): void {
  const supersededIds = new Set<string | null>();
  repository.subscribe((changes) => {
    for (const { projectId, previous, current } of changes) {
      const wasPushed = previous?.isDirty && !previous.row.deleted && !current?.isDirty;
      if (wasPushed && current?.row.revisionId !== previous.row.revisionId) {
        supersededIds.add(projectId);
      }
      const isNewCopy = !previous && current?.row.isConflictCopy;
      if (isNewCopy && supersededIds.delete(current.row.sourceProjectId)) {
        showWarning(`Another device changed this project too. Yours is in “${current.row.name}”.`);
      }
    }
  });
}
