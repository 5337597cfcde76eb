import type { Queryable } from './pool';

/** The current state of one subscription. */
export interface Purchase {
  /** Constant across renewals, like Apple's `originalTransactionId`. */
  purchaseId: string;
  /** null for an operator's grant. */
  productId: string | null;
  expiresAt: Date;
  inTrial: boolean;
}

/** Returns false, and changes nothing, if `purchase` belongs to another user. */
export async function upsertPurchase(
  db: Queryable,
  userId: string,
  purchase: Purchase,
): Promise<boolean> {
  const { rowCount } = await db.query(
    `INSERT INTO entitlements (purchase_id, user_id, product_id, expires_at, in_trial)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (purchase_id) DO UPDATE SET product_id = $3, expires_at = $4, in_trial = $5
     WHERE entitlements.user_id = $2`,
    [purchase.purchaseId, userId, purchase.productId, purchase.expiresAt, purchase.inTrial],
  );
  return rowCount === 1;
}

export async function findLastExpiringPurchase(
  db: Queryable,
  userId: string,
): Promise<Purchase | undefined> {
  const { rows } = await db.query<Purchase>(
    `SELECT purchase_id AS "purchaseId", product_id AS "productId", expires_at AS "expiresAt",
            in_trial AS "inTrial"
     FROM entitlements WHERE user_id = $1 ORDER BY expires_at DESC LIMIT 1`,
    [userId],
  );
  return rows[0];
}
