import type { Purchase } from '../db/entitlements';

export interface PurchaseVerifier {
  /**
   * Asks the store for the current state of the receipt's subscription. Resolves to null if the
   * store refuses the receipt, and rejects if the store is unreachable.
   */
  verifyReceipt: (receipt: string) => Promise<Purchase | null>;
}
