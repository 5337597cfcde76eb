import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit, type Options } from 'express-rate-limit';
import * as z from 'zod';

import { emailSchema } from '../../../core/accounts';
import { MINUTE_MS } from '../clock';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { createRateLimitStore } from '../services/rateLimitStore';

const WINDOW_MS = 15 * MINUTE_MS;
/** Not configurable: the length of a reset code is chosen for this number of guesses. */
const MAX_RESET_ATTEMPT_COUNT = 5;

const emailBodySchema = z.object({ email: emailSchema });

function getEmail(request: Request): string {
  return emailBodySchema.safeParse(request.body).data?.email ?? '';
}

/** Counts known and unknown addresses alike. Validation refuses a request without one. */
const PER_EMAIL: Partial<Options> = {
  keyGenerator: getEmail,
  skip: (request) => !getEmail(request),
};

export function createRateLimiters(dependencies: Dependencies) {
  const { RATE_LIMIT_PER_IP, RATE_LIMIT_PER_EMAIL } = dependencies.config;

  function createLimiter(prefix: string, options: Partial<Options>): RequestHandler {
    return rateLimit({
      ...options,
      windowMs: WINDOW_MS,
      standardHeaders: true,
      legacyHeaders: false,
      store: createRateLimitStore(dependencies, { prefix, windowMs: WINDOW_MS }),
      handler: (_request, _response, next) => next(new ApiError('rate_limited')),
    });
  }

  return {
    limitAuthRequests: createLimiter('authRequests', {
      limit: RATE_LIMIT_PER_IP,
      keyGenerator: (request) => ipKeyGenerator(request.ip ?? ''),
    }),
    limitFailedLogins: createLimiter('failedLogins', {
      ...PER_EMAIL,
      limit: RATE_LIMIT_PER_EMAIL,
      skipSuccessfulRequests: true,
    }),
    limitResetMails: createLimiter('resetMails', { ...PER_EMAIL, limit: RATE_LIMIT_PER_EMAIL }),
    limitResetAttempts: createLimiter('resetAttempts', {
      ...PER_EMAIL,
      limit: MAX_RESET_ATTEMPT_COUNT,
    }),
    limitDeletionAttempts: createLimiter('deletionAttempts', {
      limit: RATE_LIMIT_PER_EMAIL,
      keyGenerator: (_request, response) => response.locals.session?.user.id ?? '',
    }),
  };
}

export type RateLimiters = ReturnType<typeof createRateLimiters>;
