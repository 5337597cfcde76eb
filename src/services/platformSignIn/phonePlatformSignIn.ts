import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { PlatformSignInConfig } from '@/config/platformSignIn';
import { IDENTITY_PROVIDER_NAMES, IDENTITY_PROVIDERS } from '@core/accounts';

import type { PlatformCredential, PlatformSignIn } from './platformSignIn';
import { hasErrorCode } from '../device/hasErrorCode';
import { UserFacingError } from '../userFacingError';

async function requestAppleCredential(): Promise<PlatformCredential | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      // The token then holds only the hash, so it cannot be replayed without `nonce`.
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('signInAsync returned no identityToken or no authorizationCode');
    }
    return { provider: 'apple', idToken: identityToken, nonce, authorizationCode };
  } catch (error) {
    if (hasErrorCode(error, 'ERR_REQUEST_CANCELED')) return null;
    throw error;
  }
}

async function requestGoogleCredential(
  config: PlatformSignInConfig,
): Promise<PlatformCredential | null> {
  GoogleSignin.configure({
    webClientId: config.googleWebClientId,
    iosClientId: config.googleIosClientId,
  });
  await GoogleSignin.hasPlayServices();
  // Android would otherwise reuse the previous Google account without showing the dialog.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  const { idToken } = response.data;
  if (!idToken) throw new Error('GoogleSignin.signIn returned no idToken; check googleWebClientId');
  return { provider: 'google', idToken };
}

/** Only the production entry may import this module: Expo Go lacks Google's native module. */
export function createPhonePlatformSignIn(config: PlatformSignInConfig): PlatformSignIn {
  const isIos = Platform.OS === 'ios';
  const isConfigured = {
    apple: isIos && config.usesAppleSignIn,
    google: Boolean(config.googleWebClientId && (!isIos || config.googleIosClientId)),
  };
  return {
    providers: IDENTITY_PROVIDERS.filter((provider) => isConfigured[provider]),
    requestCredential(provider) {
      const request =
        provider === 'apple' ? requestAppleCredential() : requestGoogleCredential(config);
      return request.catch((cause: unknown) => {
        const providerName = IDENTITY_PROVIDER_NAMES[provider];
        throw new UserFacingError(`Couldn't sign in with ${providerName}. Try again.`, { cause });
      });
    },
  };
}
