import * as z from 'zod';

import {
  emailSchema,
  newPasswordSchema,
  passwordSchema,
  resetCodeSchema,
} from '../../../core/accounts';
import { platformCredentialSchema, providerSchema, unitSchema, userSchema } from './account';
import type { Endpoints } from './endpoint';

const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

const signUpRequestSchema = z
  .object({ email: emailSchema, password: newPasswordSchema, defaultUnit: unitSchema.optional() })
  .meta({ id: 'SignUpRequest' });
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;

const loginRequestSchema = z
  .object({ email: emailSchema, password: passwordSchema })
  .meta({ id: 'LoginRequest' });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

const platformLoginRequestSchema = z
  .object({ ...platformCredentialSchema.shape, defaultUnit: unitSchema.optional() })
  .meta({ id: 'PlatformLoginRequest', description: 'defaultUnit applies to a new account only.' });
export type PlatformLoginRequest = z.infer<typeof platformLoginRequestSchema>;

const confirmPasswordResetRequestSchema = z
  .object({ email: emailSchema, code: resetCodeSchema, password: newPasswordSchema })
  .meta({ id: 'ConfirmPasswordResetRequest' });
export type ConfirmPasswordResetRequest = z.infer<typeof confirmPasswordResetRequestSchema>;

export const authEndpoints = {
  signUp: {
    method: 'post',
    path: '/auth/signup',
    summary: 'Create an account with an e-mail address and a password',
    isPublic: true,
    body: signUpRequestSchema,
    status: 201,
    response: sessionSchema,
    errors: ['email_taken', 'rate_limited'],
  },
  logIn: {
    method: 'post',
    path: '/auth/login',
    summary: 'Start a session with an e-mail address and a password',
    isPublic: true,
    body: loginRequestSchema,
    status: 200,
    response: sessionSchema,
    errors: ['invalid_credentials', 'rate_limited'],
  },
  logOut: {
    method: 'post',
    path: '/auth/logout',
    summary: 'End the current session',
    status: 204,
  },
  listProviders: {
    method: 'get',
    path: '/auth/providers',
    summary: 'List the platform sign-ins that this server is configured for',
    isPublic: true,
    status: 200,
    response: z.object({ providers: z.array(providerSchema) }).meta({ id: 'ProviderList' }),
  },
  logInWithPlatform: {
    method: 'post',
    path: '/auth/platform',
    summary: 'Exchange an Apple or Google ID token for a session, creating the account if needed',
    isPublic: true,
    body: platformLoginRequestSchema,
    status: 200,
    response: sessionSchema,
    errors: [
      'provider_not_configured',
      'invalid_id_token',
      'sign_in_method_mismatch',
      'rate_limited',
    ],
  },
  requestPasswordReset: {
    method: 'post',
    path: '/auth/password-reset',
    summary: 'Mail a reset code; the response is the same for an unknown address',
    isPublic: true,
    body: z.object({ email: emailSchema }).meta({ id: 'PasswordResetRequest' }),
    status: 204,
    errors: ['rate_limited'],
  },
  confirmPasswordReset: {
    method: 'post',
    path: '/auth/password-reset/confirm',
    summary: 'Set a new password with the mailed code, end every session and start a new one',
    isPublic: true,
    body: confirmPasswordResetRequestSchema,
    status: 200,
    response: sessionSchema,
    errors: ['invalid_reset_code', 'rate_limited'],
  },
} satisfies Endpoints;
