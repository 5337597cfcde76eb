import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { SyncState } from '@/services/sync/syncEngine';
import { useAccountStores } from '@/stores/StoresProvider';

import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

export interface SyncStatus extends Pick<SyncState, 'lastSyncedAt'> {
  /** `refused`: the last run succeeded, but the server refused a project or its photo. */
  status: 'synced' | 'syncing' | 'offline' | 'expired' | 'error' | 'refused';
  unsyncedCount: number;
}

export function useSyncStatus(): SyncStatus {
  const isOnline = useIsOnline();
  const isExpired = useSession((session) => session.isExpired);
  const { unsyncedCount, lastSyncedAt, hasFailed, hasRefusal } = useStore(
    useAccountStores().projects,
    useShallow((state) => ({
      unsyncedCount: state.unsyncedCount,
      lastSyncedAt: state.sync.lastSyncedAt,
      hasFailed: state.sync.errorMessage !== null,
      hasRefusal: state.projects.some((project) => project.syncState === 'refused'),
    })),
  );

  // A routine poll with nothing to push stays `synced`, so the label does not flicker.
  function getStatus(): SyncStatus['status'] {
    if (!isOnline) return 'offline';
    if (isExpired) return 'expired';
    if (hasFailed) return 'error';
    if (hasRefusal) return 'refused';
    return unsyncedCount > 0 || lastSyncedAt === null ? 'syncing' : 'synced';
  }

  return { status: getStatus(), unsyncedCount, lastSyncedAt };
}
