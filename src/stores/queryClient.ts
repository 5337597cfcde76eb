import { QueryClient } from '@tanstack/react-query';

import type { Services } from '@/services/services';

/** Requests fail at once when offline, and mounted queries refetch on reconnect and foreground. */
export function createQueryClient({ connectivity, appLifecycle }: Services) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const refetchQueries = () => {
    if (connectivity.isOnline()) void queryClient.invalidateQueries();
  };
  const subscriptions = [
    connectivity.subscribe(refetchQueries),
    appLifecycle.subscribeToForeground(refetchQueries),
  ];
  function disposeQueryClient(): void {
    for (const unsubscribe of subscriptions) unsubscribe();
    queryClient.clear();
  }
  return { queryClient, disposeQueryClient };
}
