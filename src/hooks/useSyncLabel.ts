import type { IconName } from '@/components/ui';
import { formatCount } from '@core/cutList';
import type { Tone } from '@core/theme';

import { useSyncStatus } from './useSyncStatus';

/** The sync status in the maker's words. */
export function useSyncLabel(): { text: string; icon: IconName; tone: Tone } {
  const { status, unsyncedCount } = useSyncStatus();
  const unsyncedText = `${formatCount(unsyncedCount, 'project')} not synced`;
  switch (status) {
    case 'synced':
      return { text: 'All changes synced', icon: 'cloud-done-outline', tone: 'neutral' };
    case 'syncing':
      return { text: 'Syncing…', icon: 'sync-outline', tone: 'neutral' };
    case 'offline':
      return {
        text: unsyncedCount > 0 ? unsyncedText : 'Offline',
        icon: 'cloud-offline-outline',
        tone: 'neutral',
      };
    case 'expired':
      return { text: 'Sync paused', icon: 'pause-circle-outline', tone: 'neutral' };
    case 'error':
      return { text: "Can't sync right now", icon: 'alert-circle-outline', tone: 'danger' };
    case 'refused':
      return { text: unsyncedText, icon: 'alert-circle-outline', tone: 'danger' };
  }
}
