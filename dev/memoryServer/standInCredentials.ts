/**
 * The ID tokens and receipts that the dev server and the in-memory server accept in place of
 * Apple's, Google's and a store's. The production server accepts neither.
 *
 *   stand-in-id-token|<provider>|<subject>|<email>
 *   stand-in-receipt|<purchaseId>|<productId>|<expiresAt, ISO 8601>|<trial or paid>
 */
const ID_TOKEN_PREFIX = 'stand-in-id-token';
const RECEIPT_PREFIX = 'stand-in-receipt';

export interface StandInIdentity {
  subject: string;
  email: string;
}

export interface StandInPurchase {
  /** Constant across the renewals of one subscription. It serves one account. */
  purchaseId: string;
  productId: string;
  expiresAt: Date;
  inTrial: boolean;
}

export function createStandInIdToken(provider: string, identity: StandInIdentity): string {
  return [ID_TOKEN_PREFIX, provider, identity.subject, identity.email].join('|');
}

/** Returns null unless `idToken` was created for `provider`. */
export function parseStandInIdToken(provider: string, idToken: string): StandInIdentity | null {
  const [prefix, issuer, subject, email] = idToken.split('|');
  if (prefix !== ID_TOKEN_PREFIX || issuer !== provider || !subject || !email) return null;
  return { subject, email: email.toLowerCase() };
}

export function createStandInReceipt(purchase: StandInPurchase): string {
  const { purchaseId, productId, expiresAt, inTrial } = purchase;
  const period = inTrial ? 'trial' : 'paid';
  return [RECEIPT_PREFIX, purchaseId, productId, expiresAt.toISOString(), period].join('|');
}

export function parseStandInReceipt(receipt: string): StandInPurchase | null {
  const [prefix, purchaseId, productId, expiry = '', period] = receipt.split('|');
  const expiresAt = new Date(expiry);
  if (prefix !== RECEIPT_PREFIX || !purchaseId || !productId || Number.isNaN(expiresAt.getTime())) {
    return null;
  }
  return { purchaseId, productId, expiresAt, inTrial: period === 'trial' };
}
