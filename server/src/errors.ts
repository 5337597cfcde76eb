import { API_ERRORS, type ErrorCode } from '../../core/sync';

/** A refusal that the error handler sends as `{ code, message }`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    options: { message?: string; cause?: unknown } = {},
  ) {
    super(options.message ?? API_ERRORS[code].message, { cause: options.cause });
  }

  get status(): number {
    return API_ERRORS[this.code].status;
  }
}
