import type { IdentityProvider } from '@core/accounts';

import type { ApiSchemas } from '../api/api';

export type PlatformCredential = ApiSchemas['PlatformCredential'];

export interface PlatformSignIn {
  /** The providers that this build has configured for this platform. */
  providers: readonly IdentityProvider[];
  /**
   * Opens the provider's own dialog. Resolves with null when the user cancels it, and rejects with
   * a `UserFacingError`.
   */
  requestCredential(provider: IdentityProvider): Promise<PlatformCredential | null>;
}
