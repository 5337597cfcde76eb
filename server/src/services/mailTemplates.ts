import {
  IDENTITY_PROVIDER_NAMES,
  RESET_CODE_LIFETIME_MINUTES,
  type IdentityProvider,
} from '../../../core/accounts';
import type { ClientResponse } from '../../../core/share';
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

const RESPONSE_TEXTS = {
  approved: {
    subject: 'Approved',
    action: 'approved',
    nextStep: 'If you change the design, the link asks for their approval again.',
  },
  changes_requested: {
    subject: 'Changes requested',
    action: 'asked for changes to',
    nextStep: 'Save your changes in Kerfbench, and the same link shows the new design.',
  },
};

export function createResponseMail(
  to: string,
  projectName: string,
  { status, clientComment }: ClientResponse,
): Mail {
  const { subject, action, nextStep } = RESPONSE_TEXTS[status];
  return {
    to,
    subject: `${subject}: ${projectName}`,
    text: [
      `Your client ${action} “${projectName}”.`,
      // Every line is quoted, so that no part of the comment reads as Kerfbench's own words.
      clientComment
        ? `They wrote:\n${clientComment.replace(/^/gm, '> ')}`
        : 'They left no comment.',
      nextStep,
    ].join('\n\n'),
  };
}
