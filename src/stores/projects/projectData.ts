import type { AccountStorage } from '@/services/storage/accountStorage';

const KEY_PREFIX = 'projectData/';

/** The key of a persisted value that is removed at the first launch after its project is gone. */
export function getProjectDataKey(projectId: string, name: string): string {
  return `${KEY_PREFIX}${projectId}/${name}`;
}

export async function removeOrphanedProjectData(
  storage: AccountStorage,
  hasProject: (projectId: string) => boolean,
): Promise<void> {
  const keys = await storage.getKeys(KEY_PREFIX);
  const orphanedKeys = keys.filter((key) => !hasProject(key.split('/')[1] ?? ''));
  if (orphanedKeys.length > 0) await storage.removeValues(orphanedKeys);
}
