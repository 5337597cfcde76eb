import { findLastExpiringPurchase, upsertPurchase } from '../db/entitlements';
import type { Pool } from '../db/pool';
import type { Dependencies } from '../dependencies';
import type { Entitlement } from '../endpoints/entitlement';
import { ApiError } from '../errors';

export async function getEntitlement(
  { pool, clock }: Dependencies,
  userId: string,
): Promise<Entitlement> {
  const purchase = await findLastExpiringPurchase(pool, userId);
  if (!purchase) return { userId, isPro: false, productId: null, expiresAt: null, inTrial: false };

  const isPro = purchase.expiresAt > clock.getNow();
  return {
    userId,
    isPro,
    productId: purchase.productId,
    expiresAt: purchase.expiresAt.toISOString(),
    inTrial: isPro && purchase.inTrial,
  };
}

export async function redeemReceipt(
  dependencies: Dependencies,
  userId: string,
  receipt: string,
): Promise<Entitlement> {
  const { pool, purchaseVerifier } = dependencies;
  if (!purchaseVerifier) throw new ApiError('store_unavailable');

  const purchase = await purchaseVerifier.verifyReceipt(receipt).catch((cause: unknown) => {
    throw new ApiError('store_unavailable', { cause });
  });
  if (!purchase) throw new ApiError('invalid_receipt');

  const isStored = await upsertPurchase(pool, userId, purchase);
  if (!isStored) throw new ApiError('receipt_in_use');
  return getEntitlement(dependencies, userId);
}

/** Replaces the user's previous grant. It does not affect a subscription from a store. */
export async function grantPro(pool: Pool, userId: string, expiresAt: Date): Promise<void> {
  const grant = { purchaseId: `grant:${userId}`, productId: null, expiresAt, inTrial: false };
  await upsertPurchase(pool, userId, grant);
}
