import { useStore } from 'zustand';

import type { PersistedState, PersistedValueDefinition } from '@/stores/persistedStore';
import { useAccountStores } from '@/stores/StoresProvider';

import { useFocusedStore } from './useFocusedStore';

export function usePersistedValue<Value>(
  definition: PersistedValueDefinition<Value>,
): PersistedState<Value> {
  return useStore(useFocusedStore(useAccountStores().getPersistedStore(definition)));
}
