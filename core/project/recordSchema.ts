import * as z from 'zod';

/** Counts the keys first, so that an oversize record is refused before any entry is parsed. */
export function limitKeyCount<Schema extends z.ZodType>(recordSchema: Schema, maxKeyCount: number) {
  return z.preprocess((value, context) => {
    const keyCount = typeof value === 'object' && value !== null ? Object.keys(value).length : 0;
    if (keyCount > maxKeyCount) {
      context.addIssue(`a record must have at most ${maxKeyCount} keys, got ${keyCount}`);
    }
    return value;
  }, recordSchema);
}
