import * as z from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MINUTES = 15;

const MAX_EMAIL_LENGTH = 254;
/** bcrypt ignores every byte after the 72nd. */
const MAX_PASSWORD_BYTES = 72;

/** Trims and lower-cases, so that one address has one spelling. */
export const emailSchema = z
  .string('Enter your e-mail address.')
  .trim()
  .toLowerCase()
  .min(1, { error: 'Enter your e-mail address.', abort: true })
  .max(MAX_EMAIL_LENGTH, { error: 'This e-mail address is too long.', abort: true })
  .check(z.email('Enter an e-mail address like name@example.com.'));

/** An existing password, typed to sign in or to confirm an action. */
export const passwordSchema = z
  .string('Enter your password.')
  .min(1, { error: 'Enter your password.', abort: true })
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    `This password is too long. Use at most ${MAX_PASSWORD_BYTES} letters, fewer with accents or emoji.`,
  );

/** A password chosen at sign-up or in a password reset. */
export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

const RESET_CODE_MESSAGE = `Enter the ${RESET_CODE_LENGTH}-digit code from the e-mail.`;

/** Ignores the spaces and hyphens that people type between groups of digits. */
export const resetCodeSchema = z
  .string(RESET_CODE_MESSAGE)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), RESET_CODE_MESSAGE);
