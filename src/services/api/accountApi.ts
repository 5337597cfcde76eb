import { getAuthorizationHeaders, type Api } from './api';
import { ApiError } from './apiError';

/** An expo-image `source`. */
export interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
}

/** The API as one signed-in user. */
export interface AccountApi extends Pick<Api, 'baseUrl' | 'request'> {
  /** `path` is relative to `baseUrl`, so the token is sent to no other host. */
  getImageSource(path: string): ImageSource;
}

interface AccountApiOptions {
  /** Returns null while this account has no valid session. */
  getToken(): string | null;
  onTokenRejected(): void;
}

export function createAccountApi(
  api: Api,
  { getToken, onTokenRejected }: AccountApiOptions,
): AccountApi {
  return {
    baseUrl: api.baseUrl,

    async request(call, options) {
      const token = getToken();
      if (token === null) throw new ApiError('unauthenticated', 'Sign in again to continue.', 401);
      try {
        return await api.withToken(token).request(call, options);
      } catch (error) {
        const isRejected = error instanceof ApiError && error.code === 'unauthenticated';
        if (isRejected && token === getToken()) onTokenRejected();
        throw error;
      }
    },

    getImageSource(path) {
      const token = getToken();
      return { uri: api.baseUrl + path, headers: token ? getAuthorizationHeaders(token) : {} };
    },
  };
}
