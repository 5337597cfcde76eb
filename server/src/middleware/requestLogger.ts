import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern. URLs, headers and bodies can hold tokens, and are never logged. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.on('finish', () => {
      const route = request.route as { path: string } | undefined;
      logger.info(
        {
          method: request.method,
          route: route?.path ?? null,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTimeMs),
        },
        'request',
      );
    });
    next();
  };
}
