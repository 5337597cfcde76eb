import {
  IDENTITY_PROVIDER_NAMES,
  RESET_CODE_LIFETIME_MINUTES,
  type IdentityProvider,
} from '../../../core/accounts';
import type { Mail } from './mailer';

const UNREQUESTED_NOTE = "If you didn't ask for this, ignore this e-mail. Nothing has changed.";

export function createResetCodeMail(to: string, code: string): Mail {
  return {
    to,
    subject: 'Reset your Kerfbench password',
    text: [
      `Your code is ${code}`,
      `Enter it in Kerfbench within ${RESET_CODE_LIFETIME_MINUTES} minutes to choose a new password.`,
      UNREQUESTED_NOTE,
    ].join('\n\n'),
  };
}

export function createPlatformReminderMail(to: string, provider: IdentityProvider): Mail {
  const providerName = IDENTITY_PROVIDER_NAMES[provider];
  return {
    to,
    subject: 'Signing in to Kerfbench',
    text: [
      `Your account has no password to reset. Open Kerfbench and sign in with ${providerName}.`,
      UNREQUESTED_NOTE,
    ].join('\n\n'),
  };
}
