import * as z from 'zod';

import { entitlementSchema, usageCounterSchema, usageEventSchema } from '@core/access';

import type { PersistedValueDefinition } from '../persistedStore';

const accessRecordSchema = z.object({
  entitlement: entitlementSchema.nullable(),
  usageCounter: usageCounterSchema.nullable(),
  /** The events that `usageCounter` does not include. */
  unsentEvents: z.array(usageEventSchema),
  /** A purchase that the server has neither accepted nor refused. */
  unsentReceipt: z.string().nullable(),
});
export type AccessRecord = z.infer<typeof accessRecordSchema>;

/** The server's last answers, and what this device has yet to send. */
export const ACCESS_RECORD: PersistedValueDefinition<AccessRecord> = {
  key: 'access',
  schema: accessRecordSchema,
  initialValue: { entitlement: null, usageCounter: null, unsentEvents: [], unsentReceipt: null },
};
