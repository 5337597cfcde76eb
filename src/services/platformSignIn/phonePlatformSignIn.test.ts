import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { createPhonePlatformSignIn } from './phonePlatformSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
  randomUUID: () => 'random',
}));

const CONFIG = { usesAppleSignIn: true, googleIosClientId: 'ios-id', googleWebClientId: 'web-id' };
const { requestCredential } = createPhonePlatformSignIn(CONFIG);

describe('providers', () => {
  it.each([
    ['every setting', CONFIG, { ios: ['apple', 'google'], android: ['google'] }],
    [
      'googleWebClientId alone',
      { usesAppleSignIn: false, googleWebClientId: 'web-id' },
      { ios: [], android: ['google'] },
    ],
    ['no setting', { usesAppleSignIn: false }, { ios: [], android: [] }],
  ])('lists those that work with %s', (_description, config, expectedByPlatform) => {
    expect(createPhonePlatformSignIn(config).providers).toEqual(expectedByPlatform[Platform.OS]);
  });
});

describe('Apple', () => {
  it('sends Apple the hash of the nonce that it returns', async () => {
    signInAsync.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code' });
    expect(await requestCredential('apple')).toEqual({
      provider: 'apple',
      idToken: 'token',
      nonce: 'random',
      authorizationCode: 'code',
    });
    expect(signInAsync).toHaveBeenCalledWith({ requestedScopes: [1], nonce: 'SHA-256(random)' });
  });

  it('returns null when the dialog is cancelled', async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));
    expect(await requestCredential('apple')).toBeNull();
  });

  it('rejects with a message for the user on a native error', async () => {
    signInAsync.mockRejectedValue(new Error('ASAuthorizationError 1000'));
    await expect(requestCredential('apple')).rejects.toThrow("Couldn't sign in with Apple.");
  });
});

describe('Google', () => {
  it('returns an ID token for the configured client ids', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });
    expect(await requestCredential('google')).toEqual({ provider: 'google', idToken: 'token' });
    expect(GoogleSignin.configure).toHaveBeenCalledWith({
      webClientId: 'web-id',
      iosClientId: 'ios-id',
    });
  });

  it('returns null when the dialog is cancelled', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
    expect(await requestCredential('google')).toBeNull();
  });

  it('rejects with a message for the user when idToken is null', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: null } });
    await expect(requestCredential('google')).rejects.toThrow("Couldn't sign in with Google.");
  });
});
