import { useStore } from 'zustand';

import type { PersistedState, PersistedValueDefinition } from '@/stores/persistedStore';
import { useAccountStores } from '@/stores/StoresProvider';

export function usePersistedValue<Value>(
  definition: PersistedValueDefinition<Value>,
): PersistedState<Value> {
  return useStore(useAccountStores().getPersistedStore(definition));
}
