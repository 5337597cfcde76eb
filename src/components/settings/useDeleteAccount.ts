import { Image } from 'expo-image';

import { useSession } from '@/hooks/useSession';
import type { SessionState } from '@/stores/session/sessionStore';

/** Deletes the account, and then the copies of its photos that expo-image keeps on the device. */
export function useDeleteAccount(): SessionState['deleteAccount'] {
  const deleteAccount = useSession((session) => session.deleteAccount);
  return async (confirmation) => {
    await deleteAccount(confirmation);
    await Image.clearDiskCache();
  };
}
