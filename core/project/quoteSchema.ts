import * as z from 'zod';

import type { Quote } from '../types';

export const quoteSchema = z.object({
  currencyCode: z.string().regex(/^[A-Z]{3}$/),
}) satisfies z.ZodType<Quote>;
