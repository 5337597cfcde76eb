import type { components } from './schema';
import { UserFacingError } from '../userFacingError';

/** `unreachable` covers no connection, a timeout and a response that is not from our server. */
export type ApiErrorCode = components['schemas']['ErrorCode'] | 'unreachable';

/** A failed request. */
export class ApiError extends UserFacingError {
  readonly code: ApiErrorCode;
  /** The HTTP status, or null when `code` is `unreachable`. */
  readonly status: number | null;

  constructor(code: ApiErrorCode, message: string, status: number | null) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

export function createUnreachableError(): ApiError {
  return new ApiError('unreachable', "Can't reach the server, try again", null);
}

/** Whether the server rejected the request itself, so that sending it again cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null) return false;
  return error.status < 500 && error.status !== 401 && error.status !== 429;
}

export function isServerError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status !== null && error.status >= 500;
}
