import * as z from 'zod';

import { USAGE_KINDS } from '../../../core/access';
import { uuidSchema } from '../../../core/sync';
import type { Endpoints } from './endpoint';

const MAX_EVENT_COUNT = 1000;

const monthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
  .describe('YYYY-MM, in UTC.');

const usageEventSchema = z
  .object({ id: uuidSchema, kind: z.enum(USAGE_KINDS), month: monthSchema })
  .meta({ id: 'UsageEvent' });
export type UsageEvent = z.infer<typeof usageEventSchema>;

const usageCounterSchema = z
  .object({ userId: uuidSchema, month: monthSchema, paramEdits: z.int(), optimizeRuns: z.int() })
  .meta({ id: 'UsageCounter' });
export type UsageCounter = z.infer<typeof usageCounterSchema>;

export const usageEndpoints = {
  recordUsage: {
    method: 'post',
    path: '/usage',
    summary: "Count each event once and return the current month's totals; events may be empty",
    body: z
      .object({ events: z.array(usageEventSchema).max(MAX_EVENT_COUNT) })
      .meta({ id: 'UsageRequest' }),
    status: 200,
    response: usageCounterSchema,
  },
} satisfies Endpoints;
