import { useStore } from 'zustand';

import type { PreferencesState } from '@/stores/preferencesStore';
import { useAccountStores } from '@/stores/StoresProvider';

export function usePreferences(): PreferencesState {
  return useStore(useAccountStores().preferences);
}
