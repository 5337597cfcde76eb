import { getUsageMonth } from '@core/access';
import { uuidSchema } from '@core/sync';

import { parseStandInReceipt } from './standInCredentials';
import {
  RequestRefusal,
  type Account,
  type Handlers,
  type Schemas,
  type ServerState,
} from './state';

export function createEntitlementHandlers({ accounts, getNow }: ServerState) {
  function getEntitlement({ user, purchases }: Account): Schemas['Entitlement'] {
    const [purchase] = [...purchases.values()].sort(
      (left, right) => right.expiresAt.getTime() - left.expiresAt.getTime(),
    );
    const isPro = purchase !== undefined && purchase.expiresAt > getNow();
    return {
      userId: user.id,
      isPro,
      productId: purchase?.productId ?? null,
      expiresAt: purchase?.expiresAt.toISOString() ?? null,
      inTrial: isPro && purchase.inTrial,
    };
  }

  return {
    getEntitlement: ({ getAccount }) => getEntitlement(getAccount()),

    redeemReceipt({ getAccount, body }) {
      const account = getAccount();
      const purchase = parseStandInReceipt(body.receipt);
      if (!purchase) throw new RequestRefusal('invalid_receipt');
      const owner = [...accounts.values()].find(({ purchases }) =>
        purchases.has(purchase.purchaseId),
      );
      if (owner && owner !== account) throw new RequestRefusal('receipt_in_use');
      account.purchases.set(purchase.purchaseId, purchase);
      return getEntitlement(account);
    },

    recordUsage({ getAccount, body }) {
      const { user, usageEvents } = getAccount();
      for (const event of body.events) usageEvents.set(uuidSchema.parse(event.id), event);

      const month = getUsageMonth(getNow());
      const events = [...usageEvents.values()].filter((event) => event.month === month);
      return {
        userId: user.id,
        month,
        paramEdits: events.filter(({ kind }) => kind === 'paramEdit').length,
        optimizeRuns: events.filter(({ kind }) => kind === 'optimizeRun').length,
      };
    },
  } satisfies Partial<Handlers>;
}
