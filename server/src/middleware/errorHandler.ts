import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';

import { ApiError } from '../errors';

export const rejectUnknownRoute: RequestHandler = () => {
  throw new ApiError('route_not_found');
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message } = convertToApiError(error);
    if (status >= 500) logger.error({ err: error }, 'request failed');
    response.status(status).json({ code, message });
  };
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Express and its body parser mark the client's mistakes with a 4xx `status`.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError('body_too_large');
  return new ApiError(status < 500 ? 'invalid_request' : 'internal_error');
}
