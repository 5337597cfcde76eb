import * as z from 'zod';

import { MAX_NAME_LENGTH } from './limits';

// With the u flag, a surrogate range matches unpaired surrogates only.
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

/** Trimmed user text of at most `maxLength` characters that PostgreSQL can store. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength} characters or fewer.`)
    .refine(
      (text) => !text.includes('\0') && !LONE_SURROGATE.test(text),
      "This text has a character that can't be saved.",
    );
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.');

/** Appends `suffix`, shortening `name` so that the result still satisfies `nameSchema`. */
export function appendNameSuffix(name: string, suffix: string): string {
  return name.slice(0, MAX_NAME_LENGTH - suffix.length).replace(LONE_SURROGATE, '') + suffix;
}
