import { useStore } from 'zustand';

import { useStores } from '@/stores/StoresProvider';

/** Returns `showToast(message, tone)`. */
export function useToast() {
  return useStore(useStores().toast, (state) => state.showToast);
}
