import * as z from 'zod';

import { timestampSchema, uuidSchema } from '../../../core/sync';
import type { Endpoints } from './endpoint';

const entitlementSchema = z
  .object({
    userId: uuidSchema,
    isPro: z.boolean().describe('Whether expiresAt was in the future at the time of the request.'),
    productId: z.string().nullable(),
    expiresAt: timestampSchema.nullable().describe('null if the user never had Pro.'),
    inTrial: z.boolean(),
  })
  .meta({ id: 'Entitlement' });
export type Entitlement = z.infer<typeof entitlementSchema>;

export const entitlementEndpoints = {
  getEntitlement: {
    method: 'get',
    path: '/entitlement',
    summary: "Get the user's subscription state",
    status: 200,
    response: entitlementSchema,
  },
  redeemReceipt: {
    method: 'post',
    path: '/entitlement',
    summary: "Verify a store's receipt and record its subscription",
    body: z.object({ receipt: z.string().min(1).max(100_000) }).meta({ id: 'ReceiptRequest' }),
    status: 200,
    response: entitlementSchema,
    errors: ['invalid_receipt', 'receipt_in_use', 'store_unavailable'],
  },
} satisfies Endpoints;
