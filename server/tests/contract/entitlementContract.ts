import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { describeError, signUp } from '../support/apiClient';
import { createReceipt, createUsageEvent } from '../support/fixtures';

export function describeEntitlementContract(server) {
  let maker;

  async function setUpAccount() {
    maker = await signUp(server);
  }

  describe('entitlement', () => {
    beforeEach(setUpAccount);
    const getEntitlement = async () => (await maker.get('/entitlement')).body;
    const redeemReceipt = (receipt) => maker.post('/entitlement', { receipt });

    it('is Free for a new account', async () => {
      expect(await getEntitlement()).toEqual({
        userId: maker.user.id,
        isPro: false,
        productId: null,
        expiresAt: null,
        inTrial: false,
      });
    });

    it('records a verified receipt', async () => {
      await redeemReceipt(createReceipt({ inTrial: true }));
      expect(await getEntitlement()).toMatchObject({
        isPro: true,
        productId: 'pro_monthly',
        expiresAt: '2030-07-15T12:00:00.000Z',
        inTrial: true,
      });
    });

    it('ends Pro and the trial at expiresAt', async () => {
      const { expiresAt } = (await redeemReceipt(createReceipt({ inTrial: true }))).body;
      server.clock.setNow(expiresAt);
      expect(await getEntitlement()).toMatchObject({ isPro: false, inTrial: false, expiresAt });
    });

    it('extends expiresAt on renewal', async () => {
      const purchaseId = randomUUID();
      await redeemReceipt(createReceipt({ purchaseId }));
      await redeemReceipt(createReceipt({ purchaseId, expiresAt: new Date('2030-08-15') }));
      expect((await getEntitlement()).expiresAt).toBe('2030-08-15T00:00:00.000Z');
    });

    it('stays Pro when an older, expired subscription is restored', async () => {
      await redeemReceipt(createReceipt());
      await redeemReceipt(createReceipt({ expiresAt: new Date('2029-01-01') }));
      expect((await getEntitlement()).isPro).toBe(true);
    });

    it('refuses a forged receipt, whatever isPro the request claims', async () => {
      const response = await maker.post('/entitlement', { receipt: 'forged', isPro: true });
      expect(response).toMatchObject(describeError(400, 'invalid_receipt'));
      expect((await getEntitlement()).isPro).toBe(false);
    });

    it('refuses a receipt that another account has used', async () => {
      const receipt = createReceipt();
      await (await signUp(server)).post('/entitlement', { receipt });
      expect(await redeemReceipt(receipt)).toMatchObject(describeError(409, 'receipt_in_use'));
      expect((await getEntitlement()).isPro).toBe(false);
    });
  });

  describe('usage', () => {
    beforeEach(setUpAccount);
    const recordUsage = async (...events) => (await maker.post('/usage', { events })).body;

    it('counts events by kind', async () => {
      const optimizeRun = createUsageEvent({ kind: 'optimizeRun' });
      expect(await recordUsage(createUsageEvent(), createUsageEvent(), optimizeRun)).toEqual({
        userId: maker.user.id,
        month: '2030-06',
        paramEdits: 2,
        optimizeRuns: 1,
      });
    });

    it('counts a retried event once', async () => {
      const event = createUsageEvent();
      await recordUsage(event);
      expect((await recordUsage(event, event)).paramEdits).toBe(1);
    });

    it('starts at zero in a new UTC month', async () => {
      await recordUsage(createUsageEvent());
      server.clock.setNow('2030-07-01T00:00:00Z');
      expect(await recordUsage()).toMatchObject({ month: '2030-07', paramEdits: 0 });
    });

    it("does not count an earlier month's event in the current month", async () => {
      expect((await recordUsage(createUsageEvent({ month: '2030-05' }))).paramEdits).toBe(0);
    });
  });
}
