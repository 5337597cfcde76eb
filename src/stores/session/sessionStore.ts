import noop from 'lodash/noop';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiCall, ApiSchemas } from '@/services/api/api';
import type { Unsubscribe } from '@/services/device/emitter';
import type { Services } from '@/services/services';
import { parseStoredJson } from '@/services/storage/parseStoredJson';
import { createSerialQueue } from '@/services/storage/serialQueue';
import { StorageWriteError } from '@/services/storage/storage';
import { UserFacingError } from '@/services/userFacingError';

import type { AccountStores } from '../createAccountStores';
import {
  storedSessionSchema,
  type AccountSession,
  type StoredSession,
  type User,
} from './accountSession';

/** Each action rejects with a `UserFacingError`. */
export interface SessionState {
  /** It becomes `signedIn` after the account's projects and drafts have been read. */
  status: 'loading' | 'signedOut' | 'signedIn';
  user: User | null;
  /** True after a 401. The user keeps working, and sync waits for a new sign-in. */
  isExpired: boolean;
  /** It outlives the sign-out, disposed, for the screens that are still mounted. */
  account: AccountStores | null;
  signIn(credentials: ApiSchemas['LoginRequest']): Promise<void>;
  signUp(credentials: ApiSchemas['SignUpRequest']): Promise<void>;
  signInWithPlatform(credential: ApiSchemas['PlatformCredential']): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  /** Sets the new password and signs in. */
  resetPassword(reset: ApiSchemas['ConfirmPasswordResetRequest']): Promise<void>;
  /** Works offline. The user's data stays on the device, under that user. */
  signOut(): Promise<void>;
  deleteAccount(confirmation: ApiSchemas['DeleteAccountRequest']): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

type SessionOrigin = 'storage' | 'signIn' | 'signUp';

interface SessionStoreOptions {
  services: Services;
  createAccount(session: AccountSession): AccountStores;
  onWriteError(error: Error): void;
}

/** Starts in `loading`, and restores the stored session without the network. */
export function createSessionStore(options: SessionStoreOptions): SessionStore {
  const { createAccount, onWriteError } = options;
  const { api, tokenStorage, crashReporter, locale } = options.services;
  /** Orders session writes against the sign-out, so that none restores a cleared session. */
  const writeQueue = createSerialQueue();
  let active: { account: AccountStores; unsubscribe: Unsubscribe } | null = null;

  const recordError = (error: unknown) => crashReporter.recordError(error);

  async function writeSession(session: StoredSession): Promise<void> {
    try {
      await tokenStorage.writeSession(JSON.stringify(session));
    } catch (cause) {
      throw new StorageWriteError(cause);
    }
  }

  async function openAccount(storedSession: StoredSession, origin: SessionOrigin): Promise<void> {
    if (active) closeAccount();
    const session = createStore(() => storedSession);
    const account = createAccount(session);
    const unsubscribe = session.subscribe((state) => {
      store.setState(getSessionFields(state));
      void writeQueue.enqueue(async () => {
        if (active?.account === account) await writeSession(state).catch(onWriteError);
      });
    });
    active = { account, unsubscribe };
    // An unknown entitlement locks nothing, so no screen is shown before this.
    if (origin !== 'storage') {
      await account.access.getState().loadEntitlement({ isNewAccount: origin === 'signUp' });
    }
    await account.loadData();
    if (active?.account !== account) return;
    store.setState({ ...getSessionFields(session.getState()), status: 'signedIn', account });
  }

  function closeAccount(): void {
    active?.unsubscribe();
    active?.account.dispose();
    active = null;
    store.setState({ status: 'signedOut', user: null, isExpired: false });
  }

  async function restoreSession(): Promise<void> {
    const text = await tokenStorage.readSession().catch(recordError);
    const storedSession = text ? parseStoredJson(text, storedSessionSchema) : undefined;
    if (storedSession) await openAccount(storedSession, 'storage');
    else store.setState({ status: 'signedOut' });
  }

  async function startSession(
    call: ApiCall<ApiSchemas['Session']>,
    origin: SessionOrigin = 'signIn',
  ): Promise<void> {
    const { token, user } = await api.request(call);
    if (active?.account.userId === user.id) {
      active.account.session.setState({ token });
      return;
    }
    const storedSession = { token, user, isUserDirty: false };
    await writeSession(storedSession);
    await openAccount(storedSession, origin);
  }

  async function endSession(): Promise<void> {
    try {
      await tokenStorage.clearSession();
    } catch (cause) {
      throw new UserFacingError("Couldn't sign out. Try again.", { cause });
    }
    // If this request fails, the server's session ends when it expires.
    active?.account.api.request((client) => client.POST('/auth/logout')).catch(noop);
    closeAccount();
  }

  const store: SessionStore = createStore<SessionState>()(() => ({
    status: 'loading',
    user: null,
    isExpired: false,
    account: null,

    signIn: (body) => startSession((client) => client.POST('/auth/login', { body })),

    signUp({ defaultUnit = locale.defaultUnit, ...credentials }) {
      const body = { ...credentials, defaultUnit };
      return startSession((client) => client.POST('/auth/signup', { body }), 'signUp');
    },

    signInWithPlatform(credential) {
      const body = { ...credential, defaultUnit: locale.defaultUnit };
      return startSession((client) => client.POST('/auth/platform', { body }));
    },

    async requestPasswordReset(email) {
      await api.request((client) => client.POST('/auth/password-reset', { body: { email } }));
    },

    resetPassword: (body) =>
      startSession((client) => client.POST('/auth/password-reset/confirm', { body })),

    signOut: () => writeQueue.enqueue(endSession),

    async deleteAccount(body) {
      const account = active?.account;
      if (!account) return;
      await account.api.request((client) => client.DELETE('/account', { body }));
      closeAccount();
      await tokenStorage.clearSession().catch(recordError);
      await account.eraseData().catch(recordError);
    },
  }));

  void restoreSession();
  return store;
}

function getSessionFields({ user, token }: StoredSession) {
  return { user, isExpired: token === null };
}
