import noop from 'lodash/noop';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountApi } from '@/services/api/accountApi';
import type { Purchase } from '@/services/billing/billing';
import type { Unsubscribe } from '@/services/device/emitter';
import type { Services } from '@/services/services';
import type { SyncEngine } from '@/services/sync/syncEngine';
import {
  getRemainingCounts,
  getSubscriptionStatus,
  getUsageMonth,
  hasFreeLimits,
  type Access,
  type AccessRequest,
  type UsageKind,
} from '@core/access';

import { ACCESS_RECORD } from './accessRecord';
import { createAccessTransfer } from './accessTransfer';
import type { GetPersistedStore } from '../persistedStore';

/** An expiry and a new month take effect within this time, also offline. */
const ACCESS_REFRESH_INTERVAL_MS = 60_000;

const FREE_ENTITLEMENT = { expiresAt: null, inTrial: false };

interface BlockedAction {
  request: AccessRequest;
  /** Runs if the maker gets Pro before the Paywall closes. */
  run?: () => void;
}

export interface AccessState extends Access {
  expiresAt: string | null;
  hasUnsentReceipt: boolean;
  /** What opened the Paywall last. */
  blockedAction: BlockedAction;
  /** Uses one of the free allowance. It does nothing for a subscriber. */
  recordUsage(kind: UsageKind): void;
  /** Rejects with an `ApiError`. Unless that is a refusal, every sync sends the receipt again. */
  redeemPurchase(purchase: Purchase): Promise<void>;
  /** Gives a sign-in its entitlement. If the request fails, `status` waits for the next sync. */
  loadEntitlement(options: { isNewAccount: boolean }): Promise<void>;
  /** Resolves once the cached entitlement and usage are read. */
  start(): Promise<void>;
  stop(): void;
}

export type AccessStore = StoreApi<AccessState>;

interface AccessStoreOptions {
  services: Pick<Services, 'appLifecycle' | 'billing' | 'clock' | 'createId'>;
  api: AccountApi;
  syncEngine: SyncEngine;
  getPersistedStore: GetPersistedStore;
}

export function createAccessStore(options: AccessStoreOptions): AccessStore {
  const { api, syncEngine, getPersistedStore } = options;
  const { appLifecycle, billing, clock, createId } = options.services;
  const record = getPersistedStore(ACCESS_RECORD);
  const { updateValue, waitUntilLoaded } = record.getState();
  const transfer = createAccessTransfer(record, api, billing);
  let cancelTimer: Unsubscribe | undefined;
  let unsubscribeFromForeground: Unsubscribe | undefined;

  function deriveAccess() {
    const { entitlement, usageCounter, unsentEvents, unsentReceipt } = record.getState().value;
    return {
      status: getSubscriptionStatus(entitlement, clock.now()),
      remainingCounts: getRemainingCounts(usageCounter, unsentEvents, clock.now()),
      expiresAt: entitlement?.expiresAt ?? null,
      hasUnsentReceipt: unsentReceipt !== null,
    };
  }

  function refreshAccess(): void {
    store.setState(deriveAccess());
  }

  function refreshPeriodically(): void {
    refreshAccess();
    cancelTimer = clock.startTimer(refreshPeriodically, ACCESS_REFRESH_INTERVAL_MS);
  }

  const store: AccessStore = createStore<AccessState>()((_set, get) => ({
    ...deriveAccess(),
    blockedAction: { request: { kind: 'upgrade' } },

    recordUsage(kind) {
      if (!hasFreeLimits(get().status)) return;
      const event = { id: createId(), kind, month: getUsageMonth(clock.now()) };
      void updateValue((value) => ({ ...value, unsentEvents: [...value.unsentEvents, event] }));
      void syncEngine.requestSync();
    },

    async redeemPurchase({ receipt }) {
      await updateValue((value) => ({ ...value, unsentReceipt: receipt }));
      await syncEngine.enqueueTransfer(() => transfer.sendReceipt(receipt));
    },

    async loadEntitlement({ isNewAccount }) {
      if (isNewAccount) await updateValue((value) => ({ ...value, entitlement: FREE_ENTITLEMENT }));
      else await syncEngine.enqueueTransfer(transfer.pullEntitlement).catch(noop);
    },

    start() {
      get().stop();
      unsubscribeFromForeground = appLifecycle.subscribeToForeground(refreshAccess);
      refreshPeriodically();
      return waitUntilLoaded();
    },

    stop() {
      cancelTimer?.();
      unsubscribeFromForeground?.();
    },
  }));

  record.subscribe(refreshAccess);
  syncEngine.addTask(transfer.pushReceipt);
  syncEngine.addTask(transfer.pullEntitlement);
  syncEngine.addTask(async () => {
    if (hasFreeLimits(store.getState().status)) await transfer.syncUsage();
  });
  return store;
}
