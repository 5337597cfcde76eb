import type { QueryClient } from '@tanstack/react-query';

import type { Services } from '@/services/services';

import { createConnectivityStore, type ConnectivityStore } from './connectivityStore';
import { createAccountStores } from './createAccountStores';
import { createQueryClient } from './queryClient';
import { createSessionStore, type SessionStore } from './session/sessionStore';
import { createToastStore, type ToastStore } from './toastStore';

/** The stores that live as long as the app. */
export interface Stores {
  session: SessionStore;
  connectivity: ConnectivityStore;
  toast: ToastStore;
  /** Serves the signed-out screens. Each account has its own. */
  queryClient: QueryClient;
}

export function createStores(services: Services): Stores {
  const toast = createToastStore();
  const showWarning = (message: string) => toast.getState().showToast(message, 'danger');
  const sessionStore = createSessionStore({
    services,
    createAccount: (session) => createAccountStores(services, session, showWarning),
    onWriteError: (error) => showWarning(error.message),
  });

  // A toast can name a project of the account that has just signed out.
  sessionStore.subscribe(({ status }) => {
    if (status === 'signedOut') toast.getState().dismissToast();
  });

  return {
    session: sessionStore,
    connectivity: createConnectivityStore(services.connectivity),
    toast,
    queryClient: createQueryClient(services).queryClient,
  };
}
