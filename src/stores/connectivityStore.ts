import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Connectivity } from '@/services/device/device';

export type ConnectivityStore = StoreApi<{ isOnline: boolean }>;

export function createConnectivityStore(connectivity: Connectivity): ConnectivityStore {
  const store = createStore(() => ({ isOnline: connectivity.isOnline() }));
  connectivity.subscribe((isOnline) => store.setState({ isOnline }));
  return store;
}
