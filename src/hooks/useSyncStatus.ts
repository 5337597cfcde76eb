import { useStore } from 'zustand';

import type { SyncState } from '@/services/sync/syncEngine';
import { useAccountStores } from '@/stores/StoresProvider';

import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

export interface SyncStatus extends Pick<SyncState, 'errorMessage' | 'lastSyncedAt'> {
  /** `refused`: the last run succeeded, but the server refused a project or its photo. */
  status: 'synced' | 'syncing' | 'offline' | 'expired' | 'error' | 'refused';
  unsyncedCount: number;
}

export function useSyncStatus(): SyncStatus {
  const isOnline = useIsOnline();
  const isExpired = useSession((session) => session.isExpired);
  const { sync, unsyncedCount, projects } = useStore(useAccountStores().projects);
  const { errorMessage, lastSyncedAt } = sync;

  // A routine poll with nothing to push stays `synced`, so the label does not flicker.
  function getStatus(): SyncStatus['status'] {
    if (!isOnline) return 'offline';
    if (isExpired) return 'expired';
    if (errorMessage !== null) return 'error';
    if (projects.some((project) => project.syncState === 'refused')) return 'refused';
    return unsyncedCount > 0 || lastSyncedAt === null ? 'syncing' : 'synced';
  }

  return { status: getStatus(), unsyncedCount, errorMessage, lastSyncedAt };
}
