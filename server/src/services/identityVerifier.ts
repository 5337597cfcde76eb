import { createRemoteJWKSet, customFetch, errors, jwtVerify } from 'jose';
import * as z from 'zod';

import { emailSchema, IDENTITY_PROVIDERS, type IdentityProvider } from '../../../core/accounts';
import type { Config } from '../config';
import type { PlatformCredential } from '../endpoints/account';
import { APPLE_ORIGIN, revokeAppleToken } from './appleTokens';
import { computeSha256 } from './sha256';

export interface Identity {
  subject: string;
  /** Absent unless the provider has verified it. */
  email?: string;
}

export interface IdentityVerifier {
  /** The providers that are configured. */
  providers: IdentityProvider[];
  /** Resolves to null for an invalid token, and rejects if the provider is unreachable. */
  verifyCredential: (credential: PlatformCredential) => Promise<Identity | null>;
  /** Tells the provider that the user's account is deleted. */
  revokeCredential: (credential: PlatformCredential) => Promise<void>;
}

/** jose's errors for a key set that could not be fetched. The others describe the token. */
const KEY_SET_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string().optional(),
  email: emailSchema.optional(),
  // Apple sends a boolean or a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});

export function createIdentityVerifier(config: Config, fetchUrl: typeof fetch): IdentityVerifier {
  const createKeySet = (url: string) =>
    createRemoteJWKSet(new URL(url), { [customFetch]: fetchUrl });
  const providerSettings = {
    apple: {
      keySet: createKeySet(`${APPLE_ORIGIN}/auth/keys`),
      issuer: [APPLE_ORIGIN],
      audience: config.APPLE_CLIENT_ID ? [config.APPLE_CLIENT_ID] : [],
    },
    google: {
      keySet: createKeySet('https://www.googleapis.com/oauth2/v3/certs'),
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: config.GOOGLE_CLIENT_IDS ?? [],
    },
  };

  async function verifyClaims({ provider, idToken }: PlatformCredential) {
    const { keySet, issuer, audience } = providerSettings[provider];
    try {
      const { payload } = await jwtVerify(idToken, keySet, {
        issuer,
        audience,
        algorithms: ['RS256'],
        requiredClaims: ['exp'],
        maxTokenAge: '1 hour',
        clockTolerance: '1 minute',
      });
      return claimsSchema.safeParse(payload).data;
    } catch (error) {
      if (error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code)) {
        return undefined;
      }
      throw error;
    }
  }

  return {
    providers: IDENTITY_PROVIDERS.filter(
      (provider) => providerSettings[provider].audience.length > 0,
    ),

    async verifyCredential(credential) {
      const claims = await verifyClaims(credential);
      if (!claims) return null;
      if (credential.provider === 'apple' && !isNonceValid(credential.nonce, claims.nonce))
        return null;
      return { subject: claims.sub, email: claims.email_verified ? claims.email : undefined };
    },

    async revokeCredential({ provider, authorizationCode }) {
      if (provider === 'apple' && authorizationCode) {
        await revokeAppleToken(config, authorizationCode, fetchUrl);
      }
    },
  };
}

function isNonceValid(nonce: string | undefined, nonceClaim: string | undefined): boolean {
  return nonce !== undefined && computeSha256(nonce).toString('hex') === nonceClaim;
}
