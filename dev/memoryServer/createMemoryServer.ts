import { createTombstone } from '@core/sync';

import { addAccount, createAccountHandlers, startSession } from './accountHandlers';
import { createEntitlementHandlers } from './entitlementHandlers';
import { createProjectHandlers } from './projectHandlers';
import { storeRow } from './projectRows';
import { routeRequest } from './router';
import { createShareHandlers } from './shareHandlers';
import type { Handlers, Schemas, ServerState } from './state';

export const DEFAULT_PASSWORD = 'sawdust-dev';

const DEFAULT_GRANT_EXPIRY = new Date('2099-01-01T00:00:00Z');

export type MemoryServerOptions = Partial<Pick<ServerState, 'getNow' | 'providers' | 'pageSize'>>;
export type MemoryServer = ReturnType<typeof createMemoryServer>;

/**
 * The API as a `fetch` function, for the app's tests. It answers under any origin. It has no rate
 * limits, nothing expires by itself, and a photo has a URL but no content.
 */
export function createMemoryServer(options: MemoryServerOptions = {}) {
  let idCount = 0;
  const state: ServerState = {
    getNow: options.getNow ?? (() => new Date()),
    providers: options.providers ?? ['apple', 'google'],
    pageSize: options.pageSize ?? 200,
    createId: () => `ffffffff-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    accounts: new Map(),
    sessions: new Map(),
    sentMail: [],
  };
  const handlers: Handlers = {
    getHealth: () => ({ status: 'ok' }),
    ...createAccountHandlers(state),
    ...createProjectHandlers(state),
    ...createShareHandlers(state),
    ...createEntitlementHandlers(state),
  };

  return {
    fetch: (input: string | URL | Request, init?: RequestInit) =>
      routeRequest(new Request(input, init), handlers, state),

    /** Password reset codes, oldest first. */
    sentMail: state.sentMail,

    createAccount(account: { email: string; password?: string; defaultUnit?: Schemas['Unit'] }) {
      const { password = DEFAULT_PASSWORD } = account;
      return startSession(
        state,
        addAccount(state, { ...account, password, signInMethod: 'password' }),
      );
    },

    grantPro(email: string, { expiresAt = DEFAULT_GRANT_EXPIRY, inTrial = false } = {}) {
      const account = state.accounts.get(email);
      if (!account) throw new Error(`no account has email "${email}"`);
      account.purchases.set(`grant:${account.user.id}`, { productId: null, expiresAt, inTrial });
    },

    expireSessions: () => state.sessions.clear(),

    /** Replaces every deleted project with a tombstone, whatever its age. */
    purgeDeletedProjects() {
      for (const account of state.accounts.values()) {
        for (const { row } of account.projects.values()) {
          if (row.deleted && !row.purged) storeRow(account, createTombstone(row.id));
        }
      }
    },
  };
}
