import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';

import type { AccountApi } from '@/services/api/accountApi';
import { isRefusal } from '@/services/api/apiError';
import { rejectOnTimeout } from '@/services/api/timeout';
import type { Billing } from '@/services/billing/billing';
import { entitlementSchema, usageCounterSchema } from '@core/access';

import type { AccessRecord } from './accessRecord';
import type { PersistedStore } from '../persistedStore';

/** Exchanges `record` with the server. Run each function in the sync queue, to keep their order. */
export function createAccessTransfer(
  record: PersistedStore<AccessRecord>,
  api: AccountApi,
  billing: Billing,
) {
  const getRecord = () => record.getState().value;
  /** The last receipt that the server accepted or refused since launch. */
  let processedReceipt: string | null = null;

  function updateRecord(changes: Partial<AccessRecord>): void {
    if (isEqual(getRecord(), { ...getRecord(), ...changes })) return;
    void record.getState().updateValue((value) => ({ ...value, ...changes }));
  }

  async function sendReceipt(receipt: string): Promise<void> {
    try {
      const body = { receipt };
      const response = await api.request((client) => client.POST('/entitlement', { body }));
      processedReceipt = receipt;
      updateRecord({ entitlement: entitlementSchema.parse(response), unsentReceipt: null });
    } catch (error) {
      if (isRefusal(error)) {
        processedReceipt = receipt;
        updateRecord({ unsentReceipt: null });
      }
      throw error;
    }
  }

  async function readStoreReceipt(): Promise<string | null> {
    const purchase = await rejectOnTimeout(billing.getEntitlement()).catch(() => null);
    return purchase && purchase.receipt !== processedReceipt ? purchase.receipt : null;
  }

  /** Sends an interrupted purchase or a renewal. The store's receipt may be another account's. */
  async function pushReceipt(): Promise<void> {
    const receipt = getRecord().unsentReceipt ?? (await readStoreReceipt());
    if (receipt === null) return;
    await sendReceipt(receipt).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
    });
  }

  async function pullEntitlement(): Promise<void> {
    const response = await api.request((client) => client.GET('/entitlement'));
    updateRecord({ entitlement: entitlementSchema.parse(response) });
  }

  async function syncUsage(): Promise<void> {
    const events = getRecord().unsentEvents;
    const response = await api.request((client) => client.POST('/usage', { body: { events } }));
    updateRecord({
      usageCounter: usageCounterSchema.parse(response),
      unsentEvents: differenceBy(getRecord().unsentEvents, events, 'id'),
    });
  }

  return { sendReceipt, pushReceipt, pullEntitlement, syncUsage };
}
