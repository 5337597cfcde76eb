import type { PlatformSignIn } from '@/services/platformSignIn/platformSignIn';

import { createStandInIdToken } from './memoryServer/standInCredentials';

/**
 * Signs in at once as apple-maker@example.com or google-maker@example.com, with a token that only
 * the dev server and the in-memory server accept. Apple's button exists on iOS only.
 */
export function createFakePlatformSignIn(platform: string): PlatformSignIn {
  return {
    providers: platform === 'ios' ? ['apple', 'google'] : ['google'],
    async requestCredential(provider) {
      const subject = `${provider}-maker`;
      const idToken = createStandInIdToken(provider, { subject, email: `${subject}@example.com` });
      return { provider, idToken };
    },
  };
}
