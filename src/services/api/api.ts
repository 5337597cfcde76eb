import createClient, { type Client } from 'openapi-fetch';

import { ApiError, createUnreachableError } from './apiError';
import type { components, paths } from './schema';
import { rejectOnTimeout } from './timeout';

export type ApiSchemas = components['schemas'];

interface CallResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

export type ApiCall<Data> = (client: Client<paths>) => Promise<CallResult<Data>>;

export interface Api {
  baseUrl: string;
  /**
   * Resolves with the response body, or rejects with an `ApiError`.
   *
   * @example const user = await api.request((client) => client.GET('/account'));
   */
  request<Data>(call: ApiCall<Data>, options?: { timeoutMs?: number }): Promise<Data>;
  /** Returns an `Api` that sends `token` as the bearer token. */
  withToken(token: string): Api;
}

interface ApiOptions {
  baseUrl: string;
  fetch?: (request: Request) => Promise<Response>;
  headers?: Record<string, string>;
}

export function getAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function createApi(options: ApiOptions): Api {
  return {
    baseUrl: options.baseUrl.replace(/\/$/, ''),

    async request(call, { timeoutMs } = {}) {
      const controller = new AbortController();
      const client = createClient<paths>({ ...options, signal: controller.signal });
      // expo/fetch has no timeout on Android, and its errors have no type that tells them apart.
      const result = await rejectOnTimeout(call(client), timeoutMs).catch(() => {
        controller.abort();
        throw createUnreachableError();
      });
      return unwrapResult(result);
    },

    withToken: (token) => createApi({ ...options, headers: getAuthorizationHeaders(token) }),
  };
}

function unwrapResult<Data>({ data, error, response }: CallResult<Data>): Data {
  if (response.ok) return data as Data;
  // Any other body comes from a proxy or a Wi-Fi sign-in page.
  if (!isErrorBody(error)) throw createUnreachableError();
  throw new ApiError(error.code, error.message, response.status);
}

function isErrorBody(body: unknown): body is ApiSchemas['ApiError'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}
