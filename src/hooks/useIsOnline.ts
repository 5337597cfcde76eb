import { useStore } from 'zustand';

import { useStores } from '@/stores/StoresProvider';

export function useIsOnline(): boolean {
  return useStore(useStores().connectivity, (connectivity) => connectivity.isOnline);
}
