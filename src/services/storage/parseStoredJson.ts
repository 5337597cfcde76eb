import type * as z from 'zod';

/** Returns undefined unless `text` is JSON that satisfies `schema`. */
export function parseStoredJson<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
