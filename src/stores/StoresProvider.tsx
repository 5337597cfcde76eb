import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/services/services';

import type { AccountStores } from './createAccountStores';
import type { Stores } from './createStores';

interface StoresContextValue {
  services: Services;
  stores: Stores;
}

const StoresContext = createContext<StoresContextValue | null>(null);

export function StoresProvider({
  services,
  stores,
  children,
}: StoresContextValue & { children: ReactNode }) {
  const value = useMemo(() => ({ services, stores }), [services, stores]);
  const queryClient = useStore(stores.session, ({ status, account }) =>
    status === 'signedIn' && account ? account.queryClient : stores.queryClient,
  );
  return (
    <StoresContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </StoresContext>
  );
}

function useStoresContext(): StoresContextValue {
  const value = useContext(StoresContext);
  if (!value) throw new Error('useServices and useStores require a StoresProvider ancestor');
  return value;
}

export function useServices(): Services {
  return useStoresContext().services;
}

export function useStores(): Stores {
  return useStoresContext().stores;
}

/** For signed-in screens. While they unmount after a sign-out, it returns the disposed stores. */
export function useAccountStores(): AccountStores {
  const account = useStore(useStores().session, (session) => session.account);
  if (!account) throw new Error('useAccountStores was called before any sign-in');
  return account;
}
