import { useStore } from 'zustand';

import type { User } from '@/stores/session/accountSession';
import type { SessionState } from '@/stores/session/sessionStore';
import { useAccountStores, useStores } from '@/stores/StoresProvider';

export function useSession<Selection>(selector: (session: SessionState) => Selection): Selection {
  return useStore(useStores().session, selector);
}

/** For signed-in screens. Unlike `SessionState.user`, it is not null while they unmount. */
export function useUser(): User {
  return useStore(useAccountStores().session, (session) => session.user);
}
