import * as z from 'zod';

import { IDENTITY_PROVIDERS, passwordSchema, SIGN_IN_METHODS } from '../../../core/accounts';
import { timestampSchema, uuidSchema } from '../../../core/sync';
import { UNITS } from '../../../core/types';
import type { Endpoints } from './endpoint';

export const unitSchema = z.enum(UNITS).meta({ id: 'Unit' });
export const providerSchema = z.enum(IDENTITY_PROVIDERS).meta({ id: 'IdentityProvider' });

export const userSchema = z
  .object({
    id: uuidSchema,
    email: z.string(),
    defaultUnit: unitSchema,
    signInMethod: z.enum(SIGN_IN_METHODS),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const platformCredentialSchema = z
  .object({
    provider: providerSchema,
    idToken: z.string().min(1).max(8192),
    nonce: z
      .string()
      .max(256)
      .optional()
      .describe('Required for Apple: the random value whose SHA-256, in hex, was sent to Apple.'),
    authorizationCode: z
      .string()
      .max(2048)
      .optional()
      .describe("Apple only. Account deletion uses it to revoke Apple's token."),
  })
  .meta({ id: 'PlatformCredential' });
export type PlatformCredential = z.infer<typeof platformCredentialSchema>;

const deleteAccountRequestSchema = z
  .object({ password: passwordSchema.optional(), platform: platformCredentialSchema.optional() })
  .meta({ id: 'DeleteAccountRequest', description: "Send the field for the user's signInMethod." });
export type DeleteAccountRequest = z.infer<typeof deleteAccountRequestSchema>;

export const accountEndpoints = {
  getAccount: {
    method: 'get',
    path: '/account',
    summary: 'Get the signed-in user',
    status: 200,
    response: userSchema,
  },
  updateAccount: {
    method: 'patch',
    path: '/account',
    summary: "Change the user's default unit",
    body: z.object({ defaultUnit: unitSchema }).meta({ id: 'UpdateAccountRequest' }),
    status: 200,
    response: userSchema,
  },
  deleteAccount: {
    method: 'delete',
    path: '/account',
    summary: 'Delete the user and all of their records',
    body: deleteAccountRequestSchema,
    status: 204,
    errors: ['wrong_password', 'wrong_identity', 'provider_not_configured', 'rate_limited'],
  },
} satisfies Endpoints;
