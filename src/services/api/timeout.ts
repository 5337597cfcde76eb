import { createUnreachableError } from './apiError';

export const REQUEST_TIMEOUT_MS = 10_000;
/** For background transfers, which must also complete on a slow connection. */
export const TRANSFER_TIMEOUT_MS = 45_000;

/** Rejects with the `unreachable` ApiError unless `promise` settles within `timeoutMs`. */
export function rejectOnTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(createUnreachableError()), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
